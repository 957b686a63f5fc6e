import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { LinkMetadata } from "@finds/core/metadata/linkMetadata";
import type { PageJob } from "./pageWorker";

const WORKERS = 2;
/** Real pages take a tenth of this, so one that runs past it only keeps others waiting. */
const PAGE_TIME_MS = 4000;
/** Bun finds the `.ts` source by this name, and the bundle has the file beside the server's. */
const WORKER_FILE = new URL("./pageWorker.js", import.meta.url);

interface Slot {
  worker?: Worker;
}

const freeSlots: Slot[] = Array.from({ length: WORKERS }, () => ({}));
const waiting = new Set<(slot: Slot) => void>();

async function takeSlot(signal: AbortSignal): Promise<Slot> {
  signal.throwIfAborted();
  return (
    freeSlots.pop() ??
    new Promise((resolve, reject) => {
      waiting.add(resolve);
      signal.addEventListener("abort", () => {
        waiting.delete(resolve);
        reject(signal.reason);
      });
    })
  );
}

function release(slot: Slot): void {
  const [next] = waiting;
  if (!next) return void freeSlots.push(slot);
  waiting.delete(next);
  next(slot);
}

/** Parsing can't be interrupted, so it runs in a thread that can be ended instead. */
export async function readInWorker(job: PageJob, deadline: AbortSignal): Promise<LinkMetadata> {
  const slot = await takeSlot(deadline);
  try {
    slot.worker ??= new Worker(WORKER_FILE).on("error", () => {});
    slot.worker.unref();
    slot.worker.postMessage(job);
    const signal = AbortSignal.any([deadline, AbortSignal.timeout(PAGE_TIME_MS)]);
    const [metadata] = await once(slot.worker, "message", { signal });
    return metadata as LinkMetadata;
  } catch (error) {
    void slot.worker?.terminate();
    slot.worker = undefined;
    throw error;
  } finally {
    release(slot);
  }
}
