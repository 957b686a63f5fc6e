import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { editableBytes } from "../testing/editableBytes";
import { placeEraserFor } from "./erasePlace";

const PLACE = "+38.6916-009.2160/";
const BLANK = " ".repeat(PLACE.length);

const number = (value: number): string =>
  Buffer.from(value.toString(16).padStart(8, "0"), "hex").toString("latin1");
const box = (type: string, ...parts: string[]): string =>
  number(8 + parts.join("").length) + type + parts.join("");
const value = (text: string): string => box("data", number(1), number(0), text);
const HEAD = box("ftyp", "isom");

async function erased(file: string, mime = "video/mp4"): Promise<string> {
  const bytes = Buffer.from(file, "latin1");
  await placeEraserFor(mime)?.(editableBytes(bytes));
  return bytes.toString("latin1");
}

const appleMeta = (version: string, place: string): string =>
  box(
    "meta",
    version,
    box("hdlr", number(0), number(0), "mdta"),
    box(
      "keys",
      number(0),
      number(2),
      box("mdta", "com.apple.quicktime.make"),
      box("mdta", "com.apple.quicktime.location.ISO6709"),
    ),
    box("ilst", box(number(1), value("Apple")), box(number(2), value(place))),
  );

test.each(["©xyz", "loci"])("%s becomes free space, in the movie and in a track", async (type) => {
  const movie = (place: string): string =>
    HEAD +
    box("mdat", "frames") +
    box("moov", box("udta", box("©nam", "Tram"), place), box("trak", box("udta", place)));
  expect(await erased(movie(box(type, PLACE)))).toBe(movie(box("free", "\0".repeat(PLACE.length))));
});

test.each<[string, (place: string) => string]>([
  ["an iPhone's list", (place) => box("moov", appleMeta("", place))],
  ["the same list in an MP4", (place) => box("moov", box("udta", appleMeta(number(0), place)))],
  [
    "an iTunes list",
    (place) =>
      box("moov", box("udta", box("meta", number(0), box("ilst", box("©xyz", value(place)))))),
  ],
  ["XMP", (place) => box("uuid", `<d exif:GPSLatitude="${place}"/>`)],
  [
    "a movie after a 64-bit box",
    (place) => `${number(1)}mdat${number(0)}${number(18)}..${box("moov", appleMeta("", place))}`,
  ],
  ["a movie that runs to the end", (place) => `${number(0)}moov${appleMeta("", place)}`],
])("blanks the place in %s, and nothing else", async (_name, holding) => {
  expect(await erased(HEAD + holding(PLACE))).toBe(HEAD + holding(BLANK));
});

test("blanks the video inside a motion photo", async () => {
  const photo = (place: string): string => `pixels${HEAD}${box("moov", appleMeta("", place))}`;
  expect(await erased(photo(PLACE), "image/jpeg")).toBe(photo(BLANK));
});

test("reads none of the frames", async () => {
  const video = HEAD + box("mdat", "f".repeat(1_000_000)) + box("moov", appleMeta("", PLACE));
  const file = editableBytes(Buffer.from(video, "latin1"));
  let read = 0;
  await placeEraserFor("video/mp4")?.({
    ...file,
    read: (at, size) => ((read += size), file.read(at, size)),
  });
  expect(read).toBeWithin(1, 1000);
});

test("a damaged file, or one of another format, stays as it is", async () => {
  const starts = fc.constantFrom("", HEAD, `${HEAD}${number(99)}moov`, `${number(1)}moov`);
  const property = fc.property(starts, fc.uint8Array({ maxLength: 200 }), async (start, noise) => {
    const file = start + Buffer.from(noise).toString("latin1");
    expect(await erased(file)).toBe(file);
  });
  await fc.assert(property, { seed: 1 });
});
