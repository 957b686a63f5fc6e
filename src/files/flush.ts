import { open } from "node:fs/promises";

/** Makes a file's bytes, or a folder's list of names, outlive a power cut. */
export async function flush(path: string): Promise<void> {
  await using handle = await open(path, "r");
  await handle.sync();
}
