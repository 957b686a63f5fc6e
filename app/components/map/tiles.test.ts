import { inflateSync } from "node:zlib";
import tiles from "@/assets/map/tiles.generated.json";

const SHADES = ["sea", "shore", "land", "border"];

/** A tile is a two-bit PNG with one IDAT chunk and unfiltered rows. */
function shadeAt(zoom: number, lat: number, lng: number): string | undefined {
  const width = 256 * 2 ** zoom;
  const x = Math.floor((width * (lng + 180)) / 360);
  const y = Math.floor(width * (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)));
  const png = Buffer.from(
    tiles.pictures[tiles.zooms[zoom]![(y >> 8) * 2 ** zoom + (x >> 8)]!]!,
    "base64",
  );
  const rows = inflateSync(png.subarray(png.indexOf("IDAT") + 4));
  return SHADES[(rows[(y % 256) * 65 + 1 + ((x % 256) >> 2)]! >> (6 - 2 * (x % 4))) & 3];
}

test.each([0, 1, 2, 3, 4, 5])("at zoom %d Australia is land and the Atlantic is sea", (zoom) => {
  expect([shadeAt(zoom, -25, 134), shadeAt(zoom, 30, -40)]).toEqual(["land", "sea"]);
});
