import { sql } from "kysely";
import { precompiled } from "../../db/precompiled";
import { each, markOf, ROWS_PER_GROUP, rowsHolding } from "./fts5Rows";
import type { Term } from "./terms";
import type { TextMatches, TextReader } from "./textEngine";

const LAST_CHARACTER = "\u{10FFFF}";

/** Words hold only letters, digits and marks, so nothing typed can act as FTS5 syntax. */
function expression(group: number, terms: readonly Term[], needs: "all" | "any"): string {
  const mark = markOf(group);
  const phrases = terms.map((term) =>
    term.map(({ text, prefix }) => `"${mark}${text}"${prefix ? "*" : ""}`).join("+"),
  );
  return [...new Set(phrases)].join(needs === "all" ? " AND " : " OR ");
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

const spellingsStarting = precompiled(
  (db, { groups, starts, word }: Record<"groups" | "starts" | "word", string>) => ({
    compile: () =>
      sql<{ spellings: string | null }>`
        select coalesce((
          select spelling from json_each(${groups}) as searched cross join searchWords
          where groupNumber = searched.value
            and spelling >= ${word} and spelling <= ${word} || ${LAST_CHARACTER}
        ), (
          select group_concat(spelling)
          from json_each(${groups}) as searched cross join json_each(${starts}) as start
          cross join searchWords
          where groupNumber = searched.value
            and spelling >= start.value and spelling <= start.value || ${LAST_CHARACTER}
            and length(spelling) - length(${word}) between -1 and 2
        )) as spellings
      `.compile(db),
  }),
);

export const fts5Reader: TextReader = {
  async match(db, groups, terms, needs) {
    const expressions = JSON.stringify(groups.map((group) => expression(group, terms, needs)));
    const rows = await matchingRows(db, { expressions });
    return rows.map((matched) => matchesIn(matched.rows ?? ""));
  },

  async spellings(db, groups, starts, word) {
    const lists = { groups: JSON.stringify(groups), starts: JSON.stringify(starts) };
    const [row] = await spellingsStarting(db, { ...lists, word });
    return row?.spellings?.split(",") ?? [];
  },

  async findCounts(db, groups, words) {
    const { rows } = await sql<{ finds: number }>`
      select (
        select count(*) from ${rowsHolding(groups)} and searchText.rowid & 1 = 0
      ) as finds
      from ${each(words)} as asked
    `.execute(db);
    return rows.map((row) => row.finds);
  },
};
