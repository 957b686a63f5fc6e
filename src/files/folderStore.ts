import { mkdir, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { FileStore } from "./fileStore";
import { flush } from "./flush";

/** Far longer than the server lets a request be silent, and than two machines' clocks differ. */
const LEFT_OVER_AFTER_MS = 60 * 60_000;

async function isLongUntouched(path: string): Promise<boolean> {
  // Its upload may have ended since the folder was listed.
  const file = await stat(path).catch(() => null);
  return file !== null && Date.now() - file.mtimeMs > LEFT_OVER_AFTER_MS;
}

export function filesFolder(dataDir: string): string {
  return join(dataDir, "files");
}

/** `isShared` says that other processes may be uploading into the same folder. */
export function folderStore(dataDir: string, { isShared = false } = {}): FileStore {
  const folder = filesFolder(dataDir);
  // Inside the folder, so that a rename works when the folder is a disk of its own.
  const incoming = join(folder, "incoming");
  const thisRun = crypto.randomUUID();
  let uploads = 0;
  const makeIncoming = (): Promise<unknown> => mkdir(incoming, { recursive: true, mode: 0o700 });

  return {
    async stage({ id }, bytes) {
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
        async keep() {
          await rename(path, join(folder, id));
          await flush(folder);
        },
        [Symbol.asyncDispose]: drop,
      };
    },
    async open(id) {
      const file = Bun.file(join(folder, id));
      if (!(await file.exists())) return null;
      return {
        size: file.size,
        read: async (range) => (range ? file.slice(range.start, range.end) : file),
      };
    },
    remove: (id) => rm(join(folder, id), { force: true }),
    async dropLeftovers() {
      await makeIncoming();
      for (const name of await readdir(incoming)) {
        const path = join(incoming, name);
        if (name.startsWith(thisRun) || (isShared && !(await isLongUntouched(path)))) continue;
        await rm(path, { force: true });
      }
    },
    check: async () => {},
  };
}
