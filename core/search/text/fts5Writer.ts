import { sql } from "kysely";
import type { DialectAdapter } from "kysely";
import type { Db } from "../../db/schema";
import { indexTables } from "../tables";
import { each, markOf, rowOf, rowsHolding } from "./fts5Rows";
import type { TextWriter } from "./textEngine";

/** Too short to be a term, so no phrase can include it. */
const BETWEEN_FIELDS = " 0 ";
const PAGES_PER_TIDY = 64;

// FTS5's automatic merging saves its work up and does a thousand pages in one unlucky write. It is
// off, and each write merges its own share instead: some pages, and more for more text.
const PAGES_PER_WRITE = 3;
/** Deleted rows get their whole segment rewritten, so an edit owes more. */
const PAGES_PER_EDIT = 24;
const CHARACTERS_PER_PAGE = 600;

/** Once this share of the finds has been written, upkeep merges everything into one segment. */
const SHARE_BEFORE_WHOLE_MERGE = 0.1;
/** By database, since it was opened or last merged whole. */
const findsWritten = new WeakMap<DialectAdapter, number>();

/** A negative number of pages starts a merge of all segments, which later calls go on with. */
async function merge(tx: Db, pages: number): Promise<void> {
  await sql`
    insert into searchText(searchText, rank) values ('merge', cast(${pages} as integer))
  `.execute(tx);
}

async function changeCount(tx: Db): Promise<number> {
  const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(tx);
  return rows[0]?.count ?? 0;
}

async function isWholeMergeDue(tx: Db): Promise<boolean> {
  const written = findsWritten.get(tx.getExecutor().adapter);
  if (!written) return false;
  const { finds } = await indexTables(tx)
    .selectFrom("searchGroups")
    .select((eb) => eb.fn.sum<number>("slots").as("finds"))
    .executeTakeFirstOrThrow();
  return written >= finds * SHARE_BEFORE_WHOLE_MERGE;
}

export const fts5Writer: TextWriter = {
  async add(tx, group, entries, followsRemoval) {
    const { adapter } = tx.getExecutor();
    findsWritten.set(adapter, (findsWritten.get(adapter) ?? 0) + entries.length);
    const mark = markOf(group);
    const marked = (words: string[]): string => (words.length ? mark + words.join(` ${mark}`) : "");
    // In ascending order and one statement, or FTS5 would write a segment for each row.
    const rows = [...entries]
      .sort((a, b) => a.slot - b.slot)
      .flatMap(({ slot, title, fields }): [number, string][] => [
        [rowOf(group, slot), [title, ...fields].map(marked).join(BETWEEN_FIELDS)],
        [rowOf(group, slot) + 1, marked(title)],
      ]);
    await sql`
      insert into searchText(rowid, terms) select value ->> 0, value ->> 1 from ${each(rows)}
    `.execute(tx);
    const characters = rows.reduce((sum, [, terms]) => sum + terms.length, 0);
    const pages = followsRemoval ? PAGES_PER_EDIT : PAGES_PER_WRITE;
    await merge(tx, pages + characters / CHARACTERS_PER_PAGE);
  },

  async remove(tx, group, slots) {
    const rows = slots.flatMap((slot) => [rowOf(group, slot), rowOf(group, slot) + 1]);
    await sql`delete from searchText where rowid in (select value from ${each(rows)})`.execute(tx);
  },

  async addSpellings(tx, group, spellings) {
    const { rows } = await sql<{ spelling: string }>`
      insert or ignore into searchWords select ${group}, value from ${each(spellings.sort())}
      returning spelling
    `.execute(tx);
    return rows.map((row) => row.spelling);
  },

  async unused(tx, group, words) {
    const { rows } = await sql<{ word: string }>`
      select asked.value as word from ${each(words)} as asked
      where not exists (select 1 from ${rowsHolding([group])})
    `.execute(tx);
    return rows.map((row) => row.word);
  },

  async removeGroup(tx, group) {
    await sql`
      delete from searchText
      where rowid >= cast(${rowOf(group, 0)} as integer)
        and rowid < cast(${rowOf(group + 1, 0)} as integer)
    `.execute(tx);
  },

  async tidy(tx) {
    const before = await changeCount(tx);
    await merge(tx, PAGES_PER_TIDY);
    // The command itself counts as one change.
    if ((await changeCount(tx)) - before > 1) return true;
    if (!(await isWholeMergeDue(tx))) return false;
    findsWritten.delete(tx.getExecutor().adapter);
    await merge(tx, -PAGES_PER_TIDY);
    return true;
  },
};
