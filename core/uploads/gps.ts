import { buf as crc32 } from "crc-32";

const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
/** Bytes per value, by TIFF type number. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];

export const textAt = (bytes: Uint8Array, start: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(start, start + length));

export function placesOf(bytes: Uint8Array, text: string): number[] {
  const codes = Array.from(text, (character) => character.charCodeAt(0));
  const first = text.charCodeAt(0);
  const places: number[] = [];
  for (let at = bytes.indexOf(first); at !== -1; at = bytes.indexOf(first, at + 1)) {
    if (codes.every((code, offset) => bytes[at + offset] === code)) places.push(at);
  }
  return places;
}

/** `tiff` starts at an Exif block's header, which its offsets count from. */
function eraseGpsDirectory(tiff: Uint8Array, littleEndian: boolean): void {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.byteLength);
  const short = (at: number): number =>
    at + 2 > tiff.length ? 0 : view.getUint16(at, littleEndian);
  const long = (at: number): number =>
    at + 4 > tiff.length ? 0 : view.getUint32(at, littleEndian);
  const entriesOf = (directory: number): number[] =>
    Array.from({ length: short(directory) }, (_, index) => directory + 2 + index * ENTRY_BYTES);

  const pointer = entriesOf(long(4)).find(
    (entry) => short(entry) === GPS_DIRECTORY_TAG && long(entry + 4) === 1,
  );
  const directory = pointer === undefined ? 0 : long(pointer + 8);
  if (directory < 8) return;
  const entries = entriesOf(directory);
  for (const entry of entries) {
    const size = (VALUE_BYTES[short(entry + 2)] ?? 0) * long(entry + 4);
    // Up to four bytes are held in the entry itself.
    if (size > 4) tiff.fill(0, long(entry + 8), long(entry + 8) + size);
  }
  tiff.fill(0, directory, directory + 2 + entries.length * ENTRY_BYTES);
}

/** XMP repeats the position as text, in an attribute or an element. */
function eraseXmpPosition(bytes: Uint8Array): void {
  for (const at of [...placesOf(bytes, ":GPS"), ...placesOf(bytes, ":Gps")]) {
    const [, name = "", value = ""] =
      /^(:gps\w*itude(?:=["']|>))([^"'<]*)/i.exec(textAt(bytes, at, 120)) ?? [];
    bytes.fill(0x20, at + name.length, at + name.length + value.length);
  }
}

function mendPngChecksums(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  for (let chunk = 8; chunk + 12 <= bytes.length;) {
    const end = chunk + 8 + view.getUint32(chunk);
    if (end + 4 <= bytes.length && /eXIf|iTXt/.test(textAt(bytes, chunk + 4, 4))) {
      view.setInt32(end, crc32(bytes.subarray(chunk + 4, end)));
    }
    chunk = end + 4;
  }
}

/**
 * Blanks where a picture was taken, in place. JPEG, HEIC, WebP, PNG and raw files all embed the
 * same Exif block, so nothing is decoded: quality, size and orientation stay as they were.
 */
export function eraseGps(bytes: Uint8Array): void {
  for (const at of placesOf(bytes, "II*\0")) eraseGpsDirectory(bytes.subarray(at), true);
  for (const at of placesOf(bytes, "MM\0*")) eraseGpsDirectory(bytes.subarray(at), false);
  eraseXmpPosition(bytes);
  if (textAt(bytes, 1, 3) === "PNG") mendPngChecksums(bytes);
}
