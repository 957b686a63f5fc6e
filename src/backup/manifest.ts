import { join } from "node:path";
import { parseOrRefuse } from "@finds/core/refusal";
import { z } from "zod";
import { describeFailure } from "../cli/failure";
import { flush } from "../files/flush";

const MANIFEST_FILE = "manifest.json";

const sha256 = z.hash("sha256");

const manifestShape = z.object({
  release: z.string(),
  madeAt: z.string(),
  database: sha256,
  /** By file id. */
  files: z.record(z.guid(), sha256),
});

/** Written last, so a backup that has one is complete. */
export type Manifest = z.output<typeof manifestShape>;

export async function checksum(path: string): Promise<string> {
  const hasher = new Bun.CryptoHasher("sha256");
  for await (const chunk of Bun.file(path).stream()) hasher.update(chunk);
  return hasher.digest("hex");
}

export async function writeManifest(folder: string, manifest: Manifest): Promise<void> {
  const path = join(folder, MANIFEST_FILE);
  await Bun.write(path, JSON.stringify(manifest, null, 2));
  await flush(path);
  await flush(folder);
}

export async function readManifest(folder: string): Promise<Manifest> {
  const file = Bun.file(join(folder, MANIFEST_FILE));
  if (!(await file.exists())) {
    throw new Error(`${folder} isn't a complete backup: it has no ${MANIFEST_FILE}.`);
  }
  try {
    return parseOrRefuse(manifestShape, await file.json());
  } catch (error) {
    const fault = `${file.name} can't be read (${describeFailure(error)})`;
    throw new Error(`The backup is damaged, so nothing was restored: ${fault}.`, { cause: error });
  }
}
