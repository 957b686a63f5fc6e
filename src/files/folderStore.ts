import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { FileStore } from "./fileStore";
import { flush } from "./flush";

export function filesFolder(dataDir: string): string {
  return join(dataDir, "files");
}

export function folderStore(dataDir: string): FileStore {
  const folder = filesFolder(dataDir);
  // Inside the folder, so that a rename works when the folder is a disk of its own.
  const incoming = join(folder, "incoming");
  const thisRun = crypto.randomUUID();
  let uploads = 0;
  const makeIncoming = (): Promise<unknown> => mkdir(incoming, { recursive: true, mode: 0o700 });

  return {
    async stage(bytes) {
      const path = join(incoming, `${thisRun}-${uploads++}`);
      const drop = (): Promise<void> => rm(path, { force: true });
      try {
        await makeIncoming();
        await writeFile(path, bytes, { mode: 0o600 });
        await flush(path);
      } catch (error) {
        await drop();
        throw error;
      }
      return {
        async keepAs(id) {
          await rename(path, join(folder, id));
          await flush(folder);
        },
        [Symbol.asyncDispose]: drop,
      };
    },
    async open(id) {
      const file = Bun.file(join(folder, id));
      return (await file.exists()) ? file : null;
    },
    remove: (id) => rm(join(folder, id), { force: true }),
    async dropLeftovers() {
      await makeIncoming();
      for (const name of await readdir(incoming)) {
        if (!name.startsWith(thisRun)) await rm(join(incoming, name), { force: true });
      }
    },
  };
}
