import { expect, test } from "bun:test";
import { crc32 } from "node:zlib";
import * as fc from "fast-check";
import { eraseGps } from "./gps";

const LATITUDE = Buffer.from("the latitude's 24 bytes.");
/** Header, orientation 6, and a GPS directory at 38 whose latitude lies at 56. */
const EXIF = {
  little:
    "49492a0008000000 0200 120103000100000006000000 258804000100000026000000 00000000 0100 020005000300000038000000 00000000",
  big: "4d4d002a00000008 0002 011200030000000100060000 882500040000000100000026 00000000 0001 000200050000000300000038 00000000",
};
const exif = (order: keyof typeof EXIF): Buffer =>
  Buffer.concat([Buffer.from(EXIF[order].replaceAll(" ", ""), "hex"), LATITUDE]);

function erased(...parts: (Buffer | string)[]): Buffer {
  const bytes = Buffer.concat(parts.map((part) => Buffer.from(part)));
  eraseGps(bytes);
  return bytes;
}

test.each(["little", "big"] as const)(
  "blanks the GPS directory and nothing else (%s-endian)",
  (order) => {
    const kept = exif(order).fill(0, 38);
    expect(erased("Exif\0\0", exif(order), "pixels")).toEqual(
      Buffer.concat([Buffer.from("Exif\0\0"), kept, Buffer.from("pixels")]),
    );
  },
);

test("blanks the position in XMP", () => {
  const xmp = `<d exif:GPSLatitude="38,41.5N" tiff:Make="Acme"><exif:GPSLongitude>9,12.9W</exif:GPSLongitude></d>`;
  expect(erased(xmp).toString()).toBe(
    xmp.replace("38,41.5N", "        ").replace("9,12.9W", "       "),
  );
});

test("a PNG's checksum still holds", () => {
  const start = Buffer.from("89504e470d0a1a0a00000050", "hex");
  const png = erased(start, "eXIf", exif("big"), "sum!");
  expect(png.includes(LATITUDE)).toBe(false);
  expect(png.readUInt32BE(96)).toBe(crc32(png.subarray(12, 96)));
});

test("a header that occurs by chance changes nothing", async () => {
  const property = fc.property(fc.uint8Array({ maxLength: 200 }), (noise) => {
    const bytes = Buffer.concat([Buffer.from("II*\0\b\0\0\0"), noise]);
    expect(erased(bytes)).toEqual(bytes);
  });
  await fc.assert(property, { seed: 1 });
});
