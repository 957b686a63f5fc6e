import { cut } from "../records/fields";
import { LIMITS } from "../records/limits";
import type { FindType } from "../records/types";
import { Refusal } from "../refusal";
import type { PickedFile } from "./fileShelf";

const UNKNOWN = "application/octet-stream";

/** For when a picker names no type, as browsers do for HEIC. */
const MIME_BY_EXTENSION = new Map(
  Object.entries({
    jpg: "image/jpeg",
    jpeg: "image/jpeg",
    png: "image/png",
    gif: "image/gif",
    webp: "image/webp",
    avif: "image/avif",
    heic: "image/heic",
    heif: "image/heif",
    tif: "image/tiff",
    tiff: "image/tiff",
    dng: "image/x-adobe-dng",
    mp4: "video/mp4",
    m4v: "video/mp4",
    "3gp": "video/3gpp",
    mov: "video/quicktime",
    m4a: "audio/mp4",
    mp3: "audio/mpeg",
    wav: "audio/wav",
    pdf: "application/pdf",
    txt: "text/plain",
  }),
);

const DOCUMENT =
  /^text\/|pdf|msword|officedocument|opendocument|ms-(excel|powerpoint)|rtf|epub|iwork/;

/** Types that no browser runs as a page. Every `+xml` type can be one, SVG included. */
const INERT =
  /^(image\/(jpeg|png|gif|webp|avif|bmp|tiff|hei[cf])|(audio|video)\/[\w.-]+|application\/pdf|text\/(plain|csv|vcard))$/;

export const isPicture = (mime: string): boolean => mime.startsWith("image/");

/** The type to open someone's file with: its own if that can't run, else plain bytes. */
export function inertMime(mime: string): string {
  const bare = mime.replace(/;.*/s, "").trim().toLowerCase();
  return INERT.test(bare) ? bare : UNKNOWN;
}

export function findTypeFor(mime: string): FindType {
  if (isPicture(mime)) return "photo";
  if (mime.startsWith("video/")) return "video";
  if (mime.startsWith("audio/")) return "audio";
  return DOCUMENT.test(mime) ? "document" : "file";
}

export interface OfferedFile {
  uri: string;
  name?: string | null;
  mime?: string | null;
  sizeBytes: number;
}

/** Fills in what a picker left out, and refuses a file over the limit before any of it is read. */
export function acceptFile({ uri, name, mime, sizeBytes }: OfferedFile): PickedFile {
  if (sizeBytes > LIMITS.fileBytes) throw new Refusal("file_too_large", "File too large");
  const fullName = name?.trim() || uri.slice(uri.lastIndexOf("/") + 1);
  const [, stem = fullName, extension = ""] = /^(.*)(\.\w{1,10})$/s.exec(fullName) ?? [];
  const guessed = MIME_BY_EXTENSION.get(extension.slice(1).toLowerCase()) ?? UNKNOWN;
  return {
    uri,
    name: cut(stem, LIMITS.fileName - extension.length) + extension,
    mime: mime && mime !== UNKNOWN ? mime.toLowerCase() : guessed,
    sizeBytes,
  };
}

/** A name that every file system and multipart header takes, with its extension kept. */
export function storableName(name: string | null): string {
  const plain = (name ?? "").replace(/[^\p{L}\p{N} ._()-]/gu, "_").replace(/^[. ]+/, "");
  return Array.from(plain).slice(-60).join("") || "file";
}

export function formatSize(bytes: number): string {
  if (bytes < 1024) return bytes === 1 ? "1 byte" : `${bytes} bytes`;
  if (bytes < 1024 * 1024) return `${Math.round(bytes / 1024)} KB`;
  return `${Number((bytes / 1024 / 1024).toFixed(1))} MB`;
}
