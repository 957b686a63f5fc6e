import type { Db } from "../../db/schema";
import { byCodePoint } from "./fold";
import { textIndex } from "./fts5";
import { termsOf } from "./terms";
import { letterCount } from "./words";

const FEWEST_LETTERS = 4;

/** One letter added, dropped or replaced, or two neighbours swapped. */
function oneEditApart(first: string, second: string): boolean {
  const [a, b] = [Array.from(first), Array.from(second)];
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const sameAfter = (inA: number, inB: number): boolean =>
    a.slice(at + inA).join("") === b.slice(at + inB).join("");
  if (a.length !== b.length) return a.length > b.length ? sameAfter(1, 0) : sameAfter(0, 1);
  return sameAfter(1, 1) || (a[at] === b[at + 1] && a[at + 1] === b[at] && sameAfter(2, 2));
}

/** Undefined when the word starts some word of these groups, or has no neighbour there. */
async function commonestNeighbour(
  db: Db,
  groups: readonly number[],
  word: string,
): Promise<string | undefined> {
  const like = new Set(await textIndex.wordsLike(db, groups, word));
  if ([...like].some((other) => other.startsWith(word))) return undefined;
  const neighbours = [...like].filter((other) => oneEditApart(word, other)).sort(byCodePoint);
  if (neighbours.length < 2) return neighbours[0];
  const counts = await textIndex.findCounts(db, groups, neighbours);
  return neighbours[counts.indexOf(Math.max(...counts))];
}

/** The text with its unknown words mended, or null if none is. Phrases and exclusions stay. */
export async function correctText(
  db: Db,
  groups: readonly number[],
  text: string,
): Promise<string | null> {
  const words = termsOf(text)
    .required.flat()
    .filter((word) => word.prefix && letterCount(word.text) >= FEWEST_LETTERS);
  let corrected = "";
  let copied = 0;
  for (const word of words) {
    if (word.start < copied) continue;
    const neighbour = await commonestNeighbour(db, groups, word.text);
    if (neighbour === undefined) continue;
    corrected += text.slice(copied, word.start) + neighbour;
    copied = word.end;
  }
  return copied > 0 ? corrected + text.slice(copied) : null;
}
