import { sql } from "kysely";
import type { RawBuilder } from "kysely";
import { precompiled } from "../../db/precompiled";
import type { Db } from "../../db/schema";
import { indexTables } from "../tables";
import { forgetWords, learnWords, wordsLike } from "./lexicon";
import type { Term } from "./terms";
import type { TextIndex, TextMatches } from "./textIndex";

/** A find has two rows: an even one with all its text, and the next with only its title. */
const ROWS_PER_GROUP = 2 ** 26;
const rowOf = (group: number, slot: number): number => group * ROWS_PER_GROUP + slot * 2;

/** Each term starts with its group, so a search reads nothing of other people's groups. */
const markOf = (group: number): string => group.toString(36).padStart(5, "0");

/** Too short to be a term, so no phrase can include it. */
const BETWEEN_FIELDS = " 0 ";
const PAGES_PER_TIDY = 64;

/** A list as one parameter, so that the statement is prepared once whatever the list's length. */
const each = (list: unknown): RawBuilder<unknown> => sql`json_each(${JSON.stringify(list)})`;

/** Words hold only letters, digits and marks, so nothing typed can act as FTS5 syntax. */
function expression(group: number, terms: readonly Term[], needs: "all" | "any"): string {
  const mark = markOf(group);
  const phrases = terms.map((term) =>
    term.map(({ text, prefix }) => `"${mark}${text}"${prefix ? "*" : ""}`).join("+"),
  );
  return [...new Set(phrases)].join(needs === "all" ? " AND " : " OR ");
}

/** The rows in `groups` that hold `asked.value`, a word of the outer query. */
function rowsHolding(groups: readonly number[]): RawBuilder<unknown> {
  return sql`
    ${each(groups.map(markOf))} as mark cross join searchText
    where searchText match '"' || mark.value || asked.value || '"'
  `;
}

/** Each expression's rows come back as one string: crossing into JavaScript per row costs more. */
const matchingRows = precompiled((db, { expressions }: { expressions: string }) => ({
  compile: () =>
    sql<{ rows: string | null }>`
      select (
        select group_concat(searchText.rowid & ${sql.lit(ROWS_PER_GROUP - 1)})
        from searchText where searchText match asked.value
      ) as rows
      from json_each(${expressions}) as asked
    `.compile(db),
}));

function matchesIn(listed: string): TextMatches {
  const rows = JSON.parse(`[${listed}]`) as number[];
  // Whole finds fill it from the front, and titles from the back.
  const slots = new Int32Array(rows.length);
  let [front, back] = [0, rows.length];
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at] as number;
    slots[row & 1 ? --back : front++] = row >> 1;
  }
  return { slots: slots.subarray(0, front), titleSlots: slots.subarray(back) };
}

async function changeCount(tx: Db): Promise<number> {
  const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(tx);
  return rows[0]?.count ?? 0;
}

export const textIndex: TextIndex = {
  async add(tx, group, entries) {
    const mark = markOf(group);
    const marked = (words: string[]): string => (words.length ? mark + words.join(` ${mark}`) : "");
    // In ascending order and one statement, or FTS5 would write a segment for each row.
    const rows = [...entries]
      .sort((a, b) => a.slot - b.slot)
      .flatMap(({ slot, title, fields }) => [
        [rowOf(group, slot), [title, ...fields].map(marked).join(BETWEEN_FIELDS)],
        [rowOf(group, slot) + 1, marked(title)],
      ]);
    await sql`
      insert into searchText(rowid, terms) select value ->> 0, value ->> 1 from ${each(rows)}
    `.execute(tx);
    const used = new Set<string>();
    for (const { title, fields } of entries) {
      for (const field of [title, ...fields]) for (const word of field) used.add(word);
    }
    await learnWords(tx, group, used);
  },

  async remove(tx, group, slots) {
    const rows = slots.flatMap((slot) => [rowOf(group, slot), rowOf(group, slot) + 1]);
    await sql`delete from searchText where rowid in (select value from ${each(rows)})`.execute(tx);
  },

  async forgetUnused(tx, group, words) {
    const { rows } = await sql<{ word: string }>`
      select asked.value as word from ${each([...new Set(words)])} as asked
      where not exists (select 1 from ${rowsHolding([group])})
    `.execute(tx);
    const unused = rows.map((row) => row.word);
    await forgetWords(tx, group, unused);
  },

  async removeGroup(tx, group) {
    await indexTables(tx).deleteFrom("searchWords").where("groupNumber", "=", group).execute();
    await sql`
      delete from searchText
      where rowid >= cast(${rowOf(group, 0)} as integer)
        and rowid < cast(${rowOf(group + 1, 0)} as integer)
    `.execute(tx);
  },

  async match(db, groups, terms, needs) {
    const expressions = JSON.stringify(groups.map((group) => expression(group, terms, needs)));
    const rows = await matchingRows(db, { expressions });
    return rows.map((matched) => matchesIn(matched.rows ?? ""));
  },

  wordsLike,

  async findCounts(db, groups, words) {
    const { rows } = await sql<{ finds: number }>`
      select (
        select count(*) from ${rowsHolding(groups)} and searchText.rowid & 1 = 0
      ) as finds
      from ${each(words)} as asked
    `.execute(db);
    return rows.map((row) => row.finds);
  },

  async tidy(tx) {
    const before = await changeCount(tx);
    await sql`
      insert into searchText(searchText, rank) values ('merge', ${sql.lit(PAGES_PER_TIDY)})
    `.execute(tx);
    // The command itself counts as one change.
    return (await changeCount(tx)) - before > 1;
  },
};
