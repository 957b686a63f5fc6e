import { ROWS_PER_STATEMENT } from "../../db/records";
import type { Db } from "../../db/schema";
import { inChunks } from "../../lists";
import { indexTables } from "../tables";
import { textEngineOf } from "./engines";
import type { TextEntry } from "./textEngine";
import { letterCount } from "./words";

// Each group's words, forwards and backwards, to look up a typo's neighbours by either end.
// FTS5's own vocabulary table can't serve: SQLite 3.55 scans all of it for any range of terms.

/** A shorter word is never a typo's neighbour. */
const FEWEST_LETTERS = 3;
/** Longer than a query, and short enough for an index entry in PostgreSQL. */
const LONGEST = 600;
const BACKWARDS = "<";

function reversed(word: string): string {
  let backwards = "";
  for (const character of word) backwards = character + backwards;
  return backwards;
}

const isListed = (word: string): boolean =>
  word.length >= FEWEST_LETTERS && word.length <= LONGEST && letterCount(word) >= FEWEST_LETTERS;
const backwardsSpelling = (word: string): string => BACKWARDS + reversed(word);

export async function learnWords(tx: Db, group: number, entries: TextEntry[]): Promise<void> {
  const used = new Set<string>();
  for (const { title, fields } of entries) {
    for (const field of [title, ...fields]) for (const word of field) used.add(word);
  }
  const add = async (spellings: string[]): Promise<string[]> =>
    spellings.length > 0 ? textEngineOf(tx).addSpellings(tx, group, spellings) : [];
  const learnt = await add([...used].filter(isListed));
  await add(learnt.map(backwardsSpelling));
}

/** Takes the words that the group may have lost, once its text is up to date. */
export async function forgetUnusedWords(tx: Db, group: number, words: string[]): Promise<void> {
  const unused = await textEngineOf(tx).unused(tx, group, [...new Set(words)].filter(isListed));
  const both = unused.concat(unused.map(backwardsSpelling));
  for (const spellings of inChunks(both, ROWS_PER_STATEMENT)) {
    await indexTables(tx)
      .deleteFrom("searchWords")
      .where("groupNumber", "=", group)
      .where("spelling", "in", spellings)
      .execute();
  }
}

/** One edit spares the first half of a word or the second, unless it swaps across the middle. */
export async function wordsLike(
  db: Db,
  groups: readonly number[],
  word: string,
): Promise<string[]> {
  const letters = Array.from(word);
  const middle = letters.length >> 1;
  const part = (from: number, to?: number): string => letters.slice(from, to).join("");
  const swapped = part(0, middle - 1) + reversed(part(middle - 1, middle + 1)) + part(middle + 1);
  const starts = [part(0, middle), swapped, BACKWARDS + reversed(part(middle))];
  const spellings = [...new Set(await textEngineOf(db).spellings(db, groups, starts, word))];
  return spellings.map((each) => (each.startsWith(BACKWARDS) ? reversed(each.slice(1)) : each));
}
