import type { Share } from "@finds/core/finds/shares";
import { jsonIn } from "@finds/core/json";
import { LIMITS } from "@finds/core/records/limits";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { z } from "zod";

const text = z.string().optional().catch(undefined);
const meta = z.object({ title: text }).catch({});
const fileShape = z.object({
  path: text,
  contentUri: text,
  fileName: text,
  mimeType: text,
  fileSize: z.coerce.number().catch(0),
});
const deliveryShape = z.object({
  text,
  meta,
  weburls: z.array(z.object({ url: z.string(), meta: z.string() })).catch([]),
  // Android puts a stray value after a single file.
  files: z.array(fileShape.nullable().catch(null)).catch([]),
});

/** Android lends a file only while the share's task lives, so it is copied at once. */
async function lastingUri(contentUri: string, sizeBytes: number): Promise<string> {
  if (sizeBytes > LIMITS.fileBytes) return contentUri;
  const copy = new File(Paths.cache, `share-${randomUUID()}`);
  return new File(contentUri).copy(copy).then(
    () => copy.uri,
    // Add Find then says that this one can't be read, and the others go on.
    () => contentUri,
  );
}

/**
 * Reads what expo-share-intent's native half sends. Its own parser cuts addresses at a comma or an
 * accent, and on Android prefers a path that is unescaped and may be closed to this app.
 */
export async function sharesIn(delivered: unknown): Promise<Share[]> {
  const delivery = deliveryShape.parse(
    typeof delivered === "string" ? jsonIn(delivered) : delivered,
  );
  const shares: Share[] = delivery.weburls.map((page) => ({
    url: page.url,
    title: meta.parse(jsonIn(page.meta)).title,
  }));
  if (delivery.text?.trim()) shares.push({ text: delivery.text, title: delivery.meta.title });
  for (const file of delivery.files) {
    if (!file) continue;
    const { path, contentUri, fileName, mimeType, fileSize } = file;
    const uri = contentUri ? await lastingUri(contentUri, fileSize) : path;
    if (uri) shares.push({ file: { uri, name: fileName, mime: mimeType, sizeBytes: fileSize } });
  }
  return shares;
}
