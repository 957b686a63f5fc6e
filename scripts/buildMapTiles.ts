// Draws the bundled map tiles from Natural Earth. Run `bun scripts/buildMapTiles.ts` after a change.
import { crc32, deflateSync } from "node:zlib";
import { Resvg } from "@resvg/resvg-js";
import { geoArea, geoMercator, geoPath } from "d3-geo";
import { feature, mesh } from "topojson-client";

const OUTPUT = new URL("../app/assets/map/tiles.generated.json", import.meta.url);
const DEEPEST_ZOOM = 5;
const TILE = 256;
const SHEET = 2048;
/** Sea, shore, land and border, in two bits a pixel. */
const PALETTE = Buffer.from("c9dfe6" + "dfe6e0" + "f5eedd" + "cdbfa3", "hex");

type Topology = Parameters<typeof feature>[0];
type Shapes = Extract<Parameters<typeof mesh>[1], { type: "GeometryCollection" }>;

async function readWorld(scale: string) {
  const path = Bun.resolveSync(`world-atlas/countries-${scale}.json`, import.meta.dir);
  const atlas = (await Bun.file(path).json()) as Topology;
  const { land, countries } = atlas.objects as Record<"land" | "countries", Shapes>;
  const polygons = feature(atlas, land).features.flatMap(({ geometry }) =>
    geometry.type === "MultiPolygon" ? geometry.coordinates : [],
  );
  // A few islets are wound the wrong way round, which makes them the whole globe but themselves.
  const coordinates = polygons.filter(
    (rings) => geoArea({ type: "Polygon", coordinates: rings }) < 2 * Math.PI,
  );
  return {
    land: { type: "MultiPolygon" as const, coordinates },
    borders: mesh(atlas, countries, (a, b) => a !== b),
  };
}

const worlds = { coarse: await readWorld("50m"), fine: await readWorld("10m") };

/** RGBA pixels, where red is land and green is a border. */
function drawSheet(zoom: number, left: number, top: number, size: number): Buffer {
  const { land, borders } = zoom < 4 ? worlds.coarse : worlds.fine;
  const width = TILE * 2 ** zoom;
  const projection = geoMercator()
    .scale(width / (2 * Math.PI))
    .translate([width / 2 - left, width / 2 - top])
    .clipExtent([
      [-2, -2],
      [size + 2, size + 2],
    ]);
  const path = geoPath(projection).digits(1);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <path d="${path(land) ?? ""}" fill="#f00" fill-rule="evenodd"/>
    <path d="${path(borders) ?? ""}" fill="none" stroke="#ff0"/></svg>`;
  return new Resvg(svg, { background: "#000", font: { loadSystemFonts: false } }).render().pixels;
}

function chunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  const framed = Buffer.alloc(body.length + 8);
  framed.writeUInt32BE(data.length);
  body.copy(framed, 4);
  framed.writeUInt32BE(crc32(body), body.length + 4);
  return framed;
}

/** resvg writes only 32-bit PNGs, which are several times larger. */
function cutTile(sheet: Buffer, size: number, left: number, top: number): string {
  const rowBytes = 1 + TILE / 4;
  const rows = Buffer.alloc(TILE * rowBytes);
  for (let y = 0; y < TILE; y++) {
    for (let x = 0; x < TILE; x++) {
      const pixel = 4 * ((top + y) * size + left + x);
      const colour =
        sheet.readUInt8(pixel + 1) > 110 ? 3 : Math.round(sheet.readUInt8(pixel) / 128);
      const at = y * rowBytes + 1 + (x >> 2);
      rows[at] = rows.readUInt8(at) | (colour << (6 - 2 * (x % 4)));
    }
  }
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    chunk("IHDR", Buffer.from([0, 0, 1, 0, 0, 0, 1, 0, 2, 3, 0, 0, 0])),
    chunk("PLTE", PALETTE),
    chunk("IDAT", deflateSync(rows, { level: 9 })),
    chunk("IEND", Buffer.alloc(0)),
  ]).toString("base64");
}

// Most tiles are all sea or all land, so each distinct picture is stored once.
const pictures = new Map<string, number>();
const zooms: number[][] = [];
for (let zoom = 0; zoom <= DEEPEST_ZOOM; zoom++) {
  const width = TILE * 2 ** zoom;
  const size = Math.min(SHEET, width);
  const grid: number[] = [];
  for (let top = 0; top < width; top += size) {
    for (let left = 0; left < width; left += size) {
      const sheet = drawSheet(zoom, left, top, size);
      for (let y = 0; y < size; y += TILE) {
        for (let x = 0; x < size; x += TILE) {
          const picture = cutTile(sheet, size, x, y);
          const index = pictures.get(picture) ?? pictures.size;
          pictures.set(picture, index);
          grid[((top + y) / TILE) * 2 ** zoom + (left + x) / TILE] = index;
        }
      }
    }
  }
  zooms.push(grid);
}
const bytes = await Bun.write(OUTPUT, JSON.stringify({ zooms, pictures: [...pictures.keys()] }));
console.log(`${zooms.flat().length} tiles, ${pictures.size} distinct, ${bytes} bytes`);
