import { splitSharedText } from "../links/sharedText";
import { cut } from "../records/fields";
import { LIMITS } from "../records/limits";
import type { OfferedFile } from "../uploads/fileTypes";
import type { FindFormValues } from "./form";

/** One thing that another app handed over. */
export interface Share {
  url?: string;
  text?: string;
  title?: string;
  file?: OfferedFile;
}

/** Equal for two deliveries of one share. A file's `uri` differs between them. */
export function shareKeyOf({ url, text, file }: Share): string {
  return JSON.stringify([url, text, file?.name, file?.sizeBytes]);
}

/** Text without a link becomes a document that is only its note. */
export function prefillFrom(share: Share): Partial<FindFormValues> {
  const given = share.url?.trim();
  const { url: found, prose } = splitSharedText(share.text ?? "");
  const url = given || found;
  // With a link of its own, the text keeps any other link that it mentions.
  const note = given && found && found !== given ? (share.text ?? "").trim() : prose;
  const named = share.title?.trim() ?? "";
  const title = cut(url || share.file ? named : named || (note.split("\n")[0] ?? ""), LIMITS.title);
  if (!url) return { type: "document", title, note };
  return { type: "link", url, title: named === url ? "" : title, note: note === named ? "" : note };
}
