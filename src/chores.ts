import { setTimeout as sleep } from "node:timers/promises";
import { tidySearchIndex } from "@finds/core/search/indexer";
import { sweepExpired } from "./db/sweepExpired";
import type { Parts } from "./parts";

const MINUTE = 60_000;
const QUIET_MS = 2000;
const BETWEEN_STEPS_MS = 50;

interface Chore {
  name: string;
  everyMs: number;
  /** Resolving to true asks for another step soon. */
  step: () => Promise<boolean | void> | void;
}

/** Merges the search index after writes, but only once they have paused. */
export function tidyWhenQuiet({ db, signals, now }: Parts): () => Promise<boolean> {
  let lastWriteAt = 0;
  let tidiedUpTo: number | undefined;
  signals.subscribe(({ type }) => {
    if (type === "changed") lastWriteAt = now();
  });
  return async () => {
    const upTo = lastWriteAt;
    if (tidiedUpTo === upTo || now() - upTo < QUIET_MS) return false;
    const hasMore = await tidySearchIndex(db);
    if (!hasMore) tidiedUpTo = upTo;
    return hasMore;
  };
}

/** Starts the background work, and returns the function that stops it after any step under way. */
export function startChores(parts: Parts): () => Promise<void> {
  const chores: Chore[] = [
    { name: "tidy the search index", everyMs: QUIET_MS, step: tidyWhenQuiet(parts) },
    { name: "sweep rate limits", everyMs: MINUTE, step: () => parts.limiter.sweep() },
    { name: "sweep expired rows", everyMs: 15 * MINUTE, step: () => sweepExpired(parts) },
  ];
  const stopping = new AbortController();
  const wait = (ms: number): Promise<boolean> =>
    sleep(ms, true, { signal: stopping.signal }).catch(() => false);

  async function repeat({ name, everyMs, step }: Chore): Promise<void> {
    let pauseMs = everyMs;
    while (await wait(pauseMs)) {
      try {
        pauseMs = (await step()) ? BETWEEN_STEPS_MS : everyMs;
      } catch (error) {
        parts.log.error({ chore: name, err: error }, "chore failed");
        pauseMs = Math.max(everyMs, MINUTE);
      }
    }
  }

  const running = chores.map(repeat);
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
