import type { Position } from "../records/types";
import { fold } from "../search/text/fold";

export interface Town extends Position {
  name: string;
  /** ISO 3166 code. */
  country: string;
  /** Where it is, in words: "Portugal", "OH, United States". */
  region: string;
  /** Whether one of its names is the whole of what was asked for. */
  exact: boolean;
}

/** Three texts of tab-separated lines, searched as they are: nothing is built when they load. */
export interface Gazetteer {
  /** Name, country, region, lat and lng, most inhabitants first. */
  towns: string;
  /** Sorted keys, each with the offset of its town in base 36. A lower offset is a larger town. */
  mainNames: string;
  otherNames: string;
}

export type TownEntry = Omit<Town, "exact"> & { otherNames: readonly string[] };

const MOST_TOWNS = 10;
export const LONGEST_PLACE_QUERY = 200;

/** Case, accents and punctuation aside: "saint etienne" is Saint-Étienne. */
export function placeKey(name: string): string {
  return fold(name)
    .replace(/['.]/g, "")
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, " ")
    .trim();
}

export function buildGazetteer(byPopulation: readonly TownEntry[]): Gazetteer {
  let towns = "";
  const main: string[] = [];
  const other: string[] = [];
  for (const { name, country, region, lat, lng, otherNames } of byPopulation) {
    const keys = new Set([name, ...otherNames].map(placeKey).filter(Boolean));
    const [first = "", ...rest] = [...keys].map((key) => `${key}\t${towns.length.toString(36)}\n`);
    main.push(first);
    other.push(...rest);
    towns += `${[name, country, region, lat, lng].join("\t")}\n`;
  }
  return { towns, mainNames: main.sort().join(""), otherNames: other.sort().join("") };
}

const lineAt = (text: string, start: number): string =>
  text.slice(start, text.indexOf("\n", start));

/** The towns of the lines that begin with `prefix`, largest first. */
function offsetsOf(names: string, prefix: string): Uint32Array {
  let [low, high] = [0, names.length];
  while (low < high) {
    const start = names.lastIndexOf("\n", ((low + high) >>> 1) - 1) + 1;
    const line = lineAt(names, start);
    if (line < prefix) low = start + line.length + 1;
    else high = start;
  }
  const offsets: number[] = [];
  while (names.startsWith(prefix, low)) {
    const line = lineAt(names, low);
    offsets.push(parseInt(line.slice(line.indexOf("\t") + 1), 36));
    low += line.length + 1;
  }
  return Uint32Array.from(offsets).sort();
}

/** Bounds the work for a country that few of the matches are in. */
const MOST_CANDIDATES = 2000;

function ranked({ towns, mainNames, otherNames }: Gazetteer, name: string, within: string): Town[] {
  const key = placeKey(name);
  if (!key) return [];
  const found = new Map<number, Town>();
  for (const exact of [true, false]) {
    for (const names of [mainNames, otherNames]) {
      for (const offset of offsetsOf(names, exact ? `${key}\t` : key).slice(0, MOST_CANDIDATES)) {
        const [town = "", country = "", region = "", lat, lng] = lineAt(towns, offset).split("\t");
        const isWithin =
          country.toLowerCase() === within || ` ${placeKey(region)}`.includes(` ${within}`);
        if (!isWithin || found.has(offset)) continue;
        found.set(offset, {
          name: town,
          country,
          region,
          lat: Number(lat),
          lng: Number(lng),
          exact,
        });
        if (found.size === MOST_TOWNS) return [...found.values()];
      }
    }
  }
  return [...found.values()];
}

/**
 * Exact main names, exact other names, then prefixes of either kind in the same order, each by
 * population. What follows a comma narrows by country or US state: "Lisbon, OH".
 */
export function findTowns(gazetteer: Gazetteer, query: string): Town[] {
  const whole = ranked(gazetteer, query, "");
  const comma = query.indexOf(",");
  if (whole.length > 0 || comma < 0) return whole;
  return ranked(gazetteer, query.slice(0, comma), placeKey(query.slice(comma + 1)));
}
