import type { EditableBytes } from "./fileShelf";
import { isPicture } from "./fileTypes";
import { eraseGps, placesOf, textAt } from "./gps";

/** MP4, MOV, 3GP and M4A files are trees of boxes, each starting with its size and type. */
interface Box {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

const LONGEST_HEADER = 16;
const SPACE = 0x20;
/** Android and older iPhones write the first; 3GP and ffmpeg the second. */
const PLACE_TYPES = ["©xyz", "loci"];

const numberAt = (bytes: Uint8Array, at: number): number =>
  bytes.subarray(at, at + 4).reduce((sum, byte) => sum * 256 + byte, 0);

/** Null where `header` isn't one. A box of a file that was cut short ends with the file. */
function boxFrom(header: Uint8Array, start: number, limit: number): Box | null {
  const stated = numberAt(header, 0);
  const isLarge = stated === 1;
  const size = isLarge ? numberAt(header, 8) * 2 ** 32 + numberAt(header, 12) : stated;
  const bodyStart = start + (isLarge ? 16 : 8);
  const end = stated === 0 ? limit : Math.min(limit, start + size);
  return bodyStart > end ? null : { type: textAt(header, 4, 4), start, bodyStart, end };
}

function boxesIn(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  for (let box = boxFrom(bytes, 0, bytes.length); box;) {
    boxes.push(box);
    box = boxFrom(bytes.subarray(box.end), box.end, bytes.length);
  }
  return boxes;
}

const bodyOf = (bytes: Uint8Array, box: Box): Uint8Array => bytes.subarray(box.bodyStart, box.end);

const bodiesOf = (bytes: Uint8Array, type: string): Uint8Array[] =>
  boxesIn(bytes).flatMap((box) => (box.type === type ? [bodyOf(bytes, box)] : []));

/** Apple lists names such as `com.apple.quicktime.location.ISO6709`, and items cite them by rank. */
function eraseListedPlaces(meta: Uint8Array): void {
  // MP4 puts a version before the children, and QuickTime doesn't.
  const children = meta.subarray(numberAt(meta, 0) === 0 ? 4 : 0);
  const keys = bodiesOf(children, "keys")[0]?.subarray(8) ?? new Uint8Array();
  const isPlace = boxesIn(keys).map((key) => /location/i.test(textAt(bodyOf(keys, key), 0, 200)));
  for (const list of bodiesOf(children, "ilst")) {
    for (const item of boxesIn(list)) {
      if (!PLACE_TYPES.includes(item.type) && !isPlace[numberAt(list, item.start + 4) - 1])
        continue;
      // A value follows its type and its locale.
      for (const data of bodiesOf(bodyOf(list, item), "data")) data.fill(SPACE, 8);
    }
  }
}

function eraseInBoxes(bytes: Uint8Array, containers: string[]): void {
  for (const box of boxesIn(bytes)) {
    const body = bodyOf(bytes, box);
    if (PLACE_TYPES.includes(box.type)) {
      body.fill(0);
      bytes.set([0x66, 0x72, 0x65, 0x65], box.start + 4); // "free", which players skip
    }
    if (box.type === "meta") eraseListedPlaces(body);
    // These can hold XMP, or a preview picture with its own Exif block.
    if (box.type === "uuid" || box.type === "udta") eraseGps(body);
    const level = containers.indexOf(box.type);
    if (level !== -1) eraseInBoxes(body, containers.slice(level + 1));
  }
}

const CONTAINERS = ["moov", "trak", "udta"];

/** Blanks where a video was taken, in place, reading its description but none of its frames. */
async function eraseVideoPlace(file: EditableBytes): Promise<void> {
  for (let at = 0; at < file.size;) {
    const box = boxFrom(await file.read(at, LONGEST_HEADER), at, file.size);
    if (!box) return;
    if (["moov", "meta", "udta", "uuid"].includes(box.type)) {
      const bytes = await file.read(at, box.end - at);
      eraseInBoxes(bytes, CONTAINERS);
      file.write(at, bytes);
    }
    at = box.end;
  }
}

/** An Android motion photo carries a short video, with a position of its own. */
async function erasePicturePlace(file: EditableBytes): Promise<void> {
  const bytes = await file.read(0, file.size);
  eraseGps(bytes);
  for (const at of placesOf(bytes, "ftyp")) {
    eraseInBoxes(bytes.subarray(Math.max(0, at - 4)), CONTAINERS);
  }
  file.write(0, bytes);
}

/** Undefined for a type of file that holds no position. */
export function placeEraserFor(mime: string): ((file: EditableBytes) => Promise<void>) | undefined {
  if (isPicture(mime)) return erasePicturePlace;
  return /^(video|audio)\//.test(mime) ? eraseVideoPlace : undefined;
}
