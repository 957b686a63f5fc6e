import type { DeviceDatabase } from "./deviceDatabase";
import { folderOf, WORKER_PATH } from "./workerMessages";
import type { WorkerReply, WorkerRequest } from "./workerMessages";

interface SqliteWorker {
  ask(request: WorkerRequest): Promise<unknown[]>;
  stop(): void;
}

function startWorker(): SqliteWorker {
  const worker = new Worker(WORKER_PATH, { type: "module" });
  const waiting: ((reply: WorkerReply) => void)[] = [];
  let failure: string | undefined;

  function fail(error: string): void {
    failure = error;
    worker.terminate();
    for (const settle of waiting.splice(0)) settle({ error });
  }

  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => waiting.shift()?.(data);
  worker.onerror = () => fail("The browser couldn't start the local database");
  return {
    ask: (request) =>
      new Promise((resolve, reject) => {
        if (failure) throw new Error(failure);
        worker.postMessage(request);
        waiting.push((reply) =>
          "rows" in reply ? resolve(reply.rows) : reject(new Error(reply.error)),
        );
      }),
    stop: () => fail("The local database is closed"),
  };
}

/** Without a name, the database is in memory. */
export async function openDatabase(name: string | null): Promise<DeviceDatabase> {
  const worker = startWorker();
  await worker.ask({ type: "open", name }).catch((error: unknown) => {
    worker.stop();
    throw error;
  });
  return {
    query: (sql, parameters) => worker.ask({ type: "query", sql, parameters }),
    async close() {
      await worker.ask({ type: "close" }).finally(() => worker.stop());
    },
    async erase() {
      if (name === null) return;
      const root = await navigator.storage.getDirectory();
      await root.removeEntry(folderOf(name), { recursive: true });
    },
  };
}
