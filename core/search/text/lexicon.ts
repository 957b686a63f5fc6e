import { sql } from "kysely";
import { precompiled } from "../../db/precompiled";
import { ROWS_PER_STATEMENT } from "../../db/records";
import type { Db } from "../../db/schema";
import { inChunks } from "../../lists";
import { indexTables } from "../tables";
import { letterCount } from "./words";

// Each group's words, forwards and backwards, to look up a typo's neighbours by either end.
// FTS5's own vocabulary table can't serve: SQLite 3.55 scans all of it for any range of terms.

/** A shorter word is never a typo's neighbour. */
const FEWEST_LETTERS = 3;
const BACKWARDS = "<";
const LAST_CHARACTER = "\u{10FFFF}";

function reversed(word: string): string {
  let backwards = "";
  for (const character of word) backwards = character + backwards;
  return backwards;
}

const listable = (words: Iterable<string>): string[] =>
  [...words].filter((word) => word.length >= FEWEST_LETTERS && letterCount(word) >= FEWEST_LETTERS);
const backwardsSpelling = (word: string): string => BACKWARDS + reversed(word);

/** Returns those that were new. */
async function addSpellings(tx: Db, group: number, spellings: string[]): Promise<string[]> {
  if (spellings.length === 0) return [];
  const { rows } = await sql<{ spelling: string }>`
    insert or ignore into searchWords
    select ${group}, value from json_each(${JSON.stringify(spellings.sort())})
    returning spelling
  `.execute(tx);
  return rows.map((row) => row.spelling);
}

export async function learnWords(tx: Db, group: number, words: Set<string>): Promise<void> {
  const learnt = await addSpellings(tx, group, listable(words));
  await addSpellings(tx, group, learnt.map(backwardsSpelling));
}

export async function forgetWords(tx: Db, group: number, words: string[]): Promise<void> {
  for (const spellings of inChunks(
    words.concat(words.map(backwardsSpelling)),
    ROWS_PER_STATEMENT,
  )) {
    await indexTables(tx)
      .deleteFrom("searchWords")
      .where("groupNumber", "=", group)
      .where("spelling", "in", spellings)
      .execute();
  }
}

/** Those of about the word's length, or that start with it. */
const spellingsStarting = precompiled(
  (db, { groups, starts, word }: Record<"groups" | "starts" | "word", string>) => ({
    compile: () =>
      sql<{ spellings: string | null }>`
        select group_concat(spelling) as spellings
        from json_each(${groups}) as searched cross join json_each(${starts}) as start
        cross join searchWords
        where groupNumber = searched.value
          and spelling >= start.value and spelling <= start.value || ${LAST_CHARACTER}
          and (length(spelling) - length(${word}) between -1 and 2 or instr(spelling, ${word}) = 1)
      `.compile(db),
  }),
);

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
  const rows = await spellingsStarting(db, {
    groups: JSON.stringify(groups),
    starts: JSON.stringify(starts),
    word,
  });
  const spellings = [...new Set(rows[0]?.spellings?.split(","))];
  return spellings.map((each) => (each.startsWith(BACKWARDS) ? reversed(each.slice(1)) : each));
}
