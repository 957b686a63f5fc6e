// Draws the app's pictures from app/assets/icon.svg. Run it after changing that file.
import { join } from "node:path";
import { Resvg } from "@resvg/resvg-js";

const ASSETS = join(import.meta.dir, "../app/assets");
const square = await Bun.file(join(ASSETS, "icon.svg")).text();
const rounded = square.replace('id="ground"', 'rx="230"');
// Android shows only the middle two thirds of an adaptive icon.
const mark = square
  .replace(/<rect id="ground"[^>]*>/, "")
  .replace('viewBox="0 0 1024 1024"', 'viewBox="-256 -256 1536 1536"');

const pictures = [
  ["icon.png", square, 1024],
  ["adaptiveIcon.png", mark, 1024],
  ["logo.png", rounded, 512],
] as const;

for (const [name, svg, value] of pictures) {
  const picture = new Resvg(svg, { fitTo: { mode: "width", value } }).render();
  await Bun.write(join(ASSETS, name), picture.asPng());
}
