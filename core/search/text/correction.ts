import type { Db } from "../../db/schema";
import { textEngineOf } from "./engines";
import { byCodePoint } from "./fold";
import { wordsLike } from "./lexicon";
import { termsOf } from "./terms";
import { letterCount } from "./words";

const FEWEST_LETTERS = 4;

/** One letter added, dropped or replaced, or two neighbours swapped. */
function oneEditApart(a: readonly string[], b: readonly string[]): boolean {
  let [start, endOfA, endOfB] = [0, a.length, b.length];
  while (start < endOfA && a[start] === b[start]) start++;
  while (endOfA > start && endOfB > start && a[endOfA - 1] === b[endOfB - 1]) {
    endOfA--;
    endOfB--;
  }
  const [inA, inB] = [endOfA - start, endOfB - start];
  if (inA <= 1 && inB <= 1) return true;
  return inA === 2 && inB === 2 && a[start] === b[start + 1] && a[start + 1] === b[start];
}

/** Undefined when the word starts some word of these groups, or has no neighbour there. */
async function commonestNeighbour(
  db: Db,
  groups: readonly number[],
  word: string,
): Promise<string | undefined> {
  const like = await wordsLike(db, groups, word);
  if (like.some((other) => other.startsWith(word))) return undefined;
  const letters = Array.from(word);
  const near = like.filter((other) => oneEditApart(letters, Array.from(other)));
  const neighbours = [...new Set(near)].sort(byCodePoint);
  if (neighbours.length < 2) return neighbours[0];
  const counts = await textEngineOf(db).findCounts(db, groups, neighbours);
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
