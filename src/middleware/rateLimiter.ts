import type { Db } from "@finds/core/db/schema";
import { RateLimited, secondsUntilRoom, stillUsed } from "./rate";
import type { Rate, Usage } from "./rate";
import { createSharedLimiter } from "./sharedLimiter";
import type { SharedLimiter } from "./sharedLimiter";

/** Each `Rate` object has its own counts, so declare it once, as a constant. */
export interface RateLimiter {
  /** Counts one use in this process's memory, or throws `RateLimited`. */
  take(rate: Rate, key: string): void;
  /** For what can be guessed at or costs money: counted once for all processes. */
  shared: SharedLimiter;
  /** Forgets the keys that have earned everything back. */
  sweep(): Promise<void>;
}

export const noRateLimits: RateLimiter = {
  take() {},
  shared: { async take() {}, async giveBack() {}, async sweep() {} },
  async sweep() {},
};

export function createRateLimiter(db: Db, now: () => number): RateLimiter {
  const usages = new Map<Rate, Map<string, Usage>>();
  const shared = createSharedLimiter(db, now);

  function usageOf(rate: Rate, key: string): Usage {
    const keys = usages.getOrInsertComputed(rate, () => new Map());
    const usage = keys.getOrInsertComputed(key, () => ({ used: 0, at: 0 }));
    const time = now();
    usage.used = stillUsed(rate, usage, time);
    usage.at = time;
    return usage;
  }

  return {
    shared,
    take(rate, key) {
      const usage = usageOf(rate, key);
      const wait = secondsUntilRoom(rate, usage.used);
      if (wait > 0) throw new RateLimited(wait);
      usage.used++;
    },
    sweep() {
      for (const [rate, keys] of usages) {
        for (const key of keys.keys()) if (usageOf(rate, key).used === 0) keys.delete(key);
      }
      return shared.sweep();
    },
  };
}
