import { sql } from "kysely";
import type { Db } from "../../db/schema";
import type { Term } from "./terms";
import type { TextEntry, TextIndex, TextMatches } from "./textIndex";

type Table = "searchText" | "searchReversed";
const TABLES: Table[] = ["searchText", "searchReversed"];

/** A find has two rows: an even one with all its text, and the next with only its title. */
const ROWS_PER_GROUP = 2 ** 26;
const rowOf = (group: number, slot: number): number => group * ROWS_PER_GROUP + slot * 2;

/** Each term starts with its group, so a search reads nothing of other people's groups. */
const GROUP_CHARACTERS = 5;
const markOf = (group: number): string => group.toString(36).padStart(GROUP_CHARACTERS, "0");

/** Too short to be a term, so no phrase can include it. */
const BETWEEN_FIELDS = " 0 ";
const SHORTEST_CORRECTION = 3;
const LAST_CHARACTER = "\u{10FFFF}";
const PAGES_PER_TIDY = 64;

const reversed = (word: string): string => Array.from(word).reverse().join("");

/** Rows go in ascending order in one statement, or FTS5 would write a segment for each. */
async function insertRows(tx: Db, table: Table, rows: [number, string][]): Promise<void> {
  await sql`
    insert into ${sql.table(table)}(rowid, terms)
    select cast(key as integer), value from json_each(${JSON.stringify(Object.fromEntries(rows))})
  `.execute(tx);
}

async function add(tx: Db, group: number, entries: readonly TextEntry[]): Promise<void> {
  const mark = markOf(group);
  const marked = (words: string[]): string => (words.length ? mark + words.join(` ${mark}`) : "");
  const forwards: [number, string][] = [];
  const backwards: [number, string][] = [];
  for (const { slot, title, fields } of [...entries].sort((a, b) => a.slot - b.slot)) {
    const row = rowOf(group, slot);
    const all = [title, ...fields];
    const long = all.flat().filter((word) => word.length >= SHORTEST_CORRECTION);
    forwards.push([row, all.map(marked).join(BETWEEN_FIELDS)], [row + 1, marked(title)]);
    backwards.push([row, marked(long.map(reversed))]);
  }
  await insertRows(tx, "searchText", forwards);
  await insertRows(tx, "searchReversed", backwards);
}

async function remove(tx: Db, group: number, slots: readonly number[]): Promise<void> {
  const rows = JSON.stringify(slots.flatMap((slot) => [0, 1].map((n) => rowOf(group, slot) + n)));
  for (const table of TABLES) {
    await sql`
      delete from ${sql.table(table)} where rowid in (select value from json_each(${rows}))
    `.execute(tx);
  }
}

async function removeGroup(tx: Db, group: number): Promise<void> {
  for (const table of TABLES) {
    await sql`
      delete from ${sql.table(table)}
      where rowid >= cast(${rowOf(group, 0)} as integer)
        and rowid < cast(${rowOf(group + 1, 0)} as integer)
    `.execute(tx);
  }
}

/** Words hold only letters, digits and marks, so nothing typed can act as FTS5 syntax. */
function expression(group: number, terms: readonly Term[], needs: "all" | "any"): string {
  const mark = markOf(group);
  const phrases = terms.map((term) =>
    term.map(({ text, prefix }) => `"${mark}${text}"${prefix ? "*" : ""}`).join("+"),
  );
  return [...new Set(phrases)].join(needs === "all" ? " AND " : " OR ");
}

/** Each group's rows come back as one string: crossing into JavaScript per row costs far more. */
async function match(
  db: Db,
  groups: readonly number[],
  terms: readonly Term[],
  needs: "all" | "any",
): Promise<TextMatches[]> {
  const expressions = JSON.stringify(groups.map((group) => expression(group, terms, needs)));
  const { rows } = await sql<{ rows: string | null }>`
    select (
      select group_concat(searchText.rowid & ${sql.lit(ROWS_PER_GROUP - 1)})
      from searchText where searchText match asked.value
    ) as rows
    from json_each(${expressions}) as asked
  `.execute(db);
  return rows.map((matched) => {
    const matches: TextMatches = { slots: [], titleSlots: [] };
    for (const row of JSON.parse(`[${matched.rows ?? ""}]`) as number[]) {
      (row & 1 ? matches.titleSlots : matches.slots).push(row >> 1);
    }
    return matches;
  });
}

/** One edit spares the first half of a word or the second, unless it swaps across the middle. */
async function wordsLike(db: Db, groups: readonly number[], word: string): Promise<string[]> {
  const letters = Array.from(word);
  const middle = letters.length >> 1;
  const part = (from: number, to?: number): string => letters.slice(from, to).join("");
  const swapped = part(0, middle - 1) + reversed(part(middle - 1, middle + 1)) + part(middle + 1);
  const length = GROUP_CHARACTERS + letters.length;
  const starting = (table: Table, starts: string[]) => sql`
    select ${sql.lit(table)} as source, substr(term, ${sql.lit(GROUP_CHARACTERS + 1)}) as word
    from json_each(${JSON.stringify(groups.flatMap((group) => starts.map((start) => markOf(group) + start)))}) as start
    cross join ${sql.table(`${table}Terms`)}
    where term >= start.value and term <= start.value || ${LAST_CHARACTER}
      and length(term) between ${length - 1} and ${length + 1}
  `;
  const { rows } = await sql<{ source: Table; word: string }>`
    ${starting("searchText", [part(0, middle), swapped])}
    union ${starting("searchReversed", [reversed(part(middle))])}
  `.execute(db);
  return rows.map((row) => (row.source === "searchText" ? row.word : reversed(row.word)));
}

async function changeCount(tx: Db): Promise<number> {
  const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(tx);
  return rows[0]?.count ?? 0;
}

async function tidy(tx: Db): Promise<boolean> {
  for (const table of TABLES) {
    const before = await changeCount(tx);
    await sql`
      insert into ${sql.table(table)}(${sql.ref(table)}, rank)
      values ('merge', ${sql.lit(PAGES_PER_TIDY)})
    `.execute(tx);
    // The command itself counts as one change.
    if ((await changeCount(tx)) - before > 1) return true;
  }
  return false;
}

export const textIndex: TextIndex = { add, remove, removeGroup, match, wordsLike, tidy };
