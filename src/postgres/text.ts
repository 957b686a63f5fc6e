import type { Term } from "@finds/core/search/text/terms";
import type { TextEngine, TextMatches } from "@finds/core/search/text/textEngine";
import { sql } from "kysely";
import type { RawBuilder } from "kysely";

// A GIN index finds the rows that have the words, and patterns on the stored words settle the
// rest. A tsvector's own positions can't: it keeps 256 for a word, and none past 16,383.
// Words hold only letters, digits and marks, so nothing typed can act as syntax.

/** Of a word, in the index. A lexeme can have 2 KB. */
const INDEXED_CHARACTERS = 100;
const LAST_CHARACTER = "\u{10FFFF}";

/** Each lexeme starts with its group, so a search reads nothing of other people's groups. */
function lexeme(group: number, word: string): string {
  const isLong = word.length > INDEXED_CHARACTERS;
  return `${group}_${isLong ? Array.from(word).slice(0, INDEXED_CHARACTERS).join("") : word}`;
}

/** With a space on either side of each word. A phrase can't cross the mark between two fields. */
const spaced = (fields: string[][]): string =>
  ` ${fields.map((words) => words.join(" ")).join(" | ")} `;

const wholeWord = (text: string): Term => [{ text, prefix: false }];

function tsquery(group: number, terms: readonly Term[], needs: "all" | "any"): string {
  const wordsOf = (term: Term): string[] =>
    term.map(({ text, prefix }) => `'${lexeme(group, text)}'${prefix ? ":*" : ""}`);
  const each = terms.map((term) => `(${[...new Set(wordsOf(term))].join("&")})`);
  return each.join(needs === "all" ? "&" : "|");
}

function holds(column: string, terms: readonly Term[], needs: "all" | "any"): RawBuilder<boolean> {
  const tests = terms.map((term) => {
    const [first] = term;
    // Looking for plain text is several times quicker than a pattern.
    if (first && term.length === 1) {
      return sql`strpos(${sql.ref(column)}, ${` ${first.text}${first.prefix ? "" : " "}`}) > 0`;
    }
    const pattern = term.map(({ text, prefix }) => (prefix ? `${text}[^ ]*` : text)).join(" ");
    return sql`${sql.ref(column)} ~ ${` ${pattern} `}`;
  });
  return sql`(${sql.join(tests, needs === "all" ? sql` and ` : sql` or `)})`;
}

/** The rows that hold `asked.word` whole, where `asked.query` looks it up in the index. */
const holdingAskedWord = sql`
  "searchText" where lexemes @@ asked.query::tsquery and strpos(words, ' ' || asked.word || ' ') > 0
`;

function askedWords(groups: readonly number[], words: readonly string[]): RawBuilder<unknown> {
  const queries = words.map((word) =>
    groups.map((group) => tsquery(group, [wholeWord(word)], "all")).join("|"),
  );
  return sql`unnest(${words}::text[], ${queries}::text[]) with ordinality asked(word, query, turn)`;
}

const slotsIn = (list: string | null): Int32Array =>
  new Int32Array(JSON.parse(`[${list ?? ""}]`) as number[]);

export const postgresText: TextEngine = {
  counting: (column) => column.generatedAlwaysAsIdentity(),
  readByKey: sql``,
  plainText: sql`text collate "C"`,

  async createTextTable(db) {
    await sql`
      create table "searchText" (
        "groupNumber" integer, slot integer, primary key ("groupNumber", slot),
        title text collate "C" not null, words text collate "C" not null, lexemes tsvector not null)
    `.execute(db);
    // Every search would read the list of pending entries, whoever's they are.
    await sql`
      create index "searchText_lexemes" on "searchText" using gin (lexemes) with (fastupdate = off)
    `.execute(db);
  },

  async match(db, groups, terms, needs) {
    const queries = groups.map((group) => tsquery(group, terms, needs));
    const { rows } = await sql<Record<keyof TextMatches, string | null>>`
      select found.* from unnest(${queries}::text[]) with ordinality asked(query, turn),
      lateral (
        select string_agg(slot::text, ',') as slots,
          string_agg(slot::text, ',') filter (where ${holds("title", terms, needs)}) as "titleSlots"
        from "searchText" where lexemes @@ asked.query::tsquery and ${holds("words", terms, needs)}
      ) found
      order by turn
    `.execute(db);
    return rows.map((row) => ({ slots: slotsIn(row.slots), titleSlots: slotsIn(row.titleSlots) }));
  },

  async findCounts(db, groups, words) {
    const { rows } = await sql<{ finds: number }>`
      select (select count(*) from ${holdingAskedWord}) as finds
      from ${askedWords(groups, words)} order by turn
    `.execute(db);
    return rows.map((row) => row.finds);
  },

  async spellings(db, groups, starts, word) {
    // The offset keeps the planner from reading a group's whole list once for all the starts.
    const { rows } = await sql<{ spelling: string }>`
      select spelling from unnest(${groups}::int[]) searched, unnest(${starts}::text[]) start,
      lateral (
        select spelling from "searchWords" where "groupNumber" = searched
          and spelling >= start and spelling <= start || ${LAST_CHARACTER} offset 0
      ) starting
      where length(spelling) - length(${word}) between -1 and 2 or starts_with(spelling, ${word})
    `.execute(db);
    return rows.map((row) => row.spelling);
  },

  async add(tx, group, entries) {
    const rows = entries.map(({ slot, title, fields }) => ({
      slot,
      title: spaced([title]),
      words: spaced([title, ...fields]),
      lexemes: [...new Set([title, ...fields].flat())].map((word) => lexeme(group, word)),
    }));
    await sql`
      insert into "searchText" select ${group}::int, slot, title, words, array_to_tsvector(lexemes)
      from json_to_recordset(${JSON.stringify(rows)})
        as given(slot int, title text, words text, lexemes text[])
    `.execute(tx);
  },

  async remove(tx, group, slots) {
    await sql`
      delete from "searchText" where "groupNumber" = ${group} and slot = any(${slots}::int[])
    `.execute(tx);
  },

  async removeGroup(tx, group) {
    await sql`delete from "searchText" where "groupNumber" = ${group}`.execute(tx);
  },

  async addSpellings(tx, group, spellings) {
    const { rows } = await sql<{ spelling: string }>`
      insert into "searchWords" select ${group}::int, unnest(${spellings}::text[])
      on conflict do nothing returning spelling
    `.execute(tx);
    return rows.map((row) => row.spelling);
  },

  async unused(tx, group, words) {
    const { rows } = await sql<{ word: string }>`
      select word from ${askedWords([group], words)}
      where not exists (select 1 from ${holdingAskedWord} offset 0)
    `.execute(tx);
    return rows.map((row) => row.word);
  },

  // Autovacuum does the upkeep.
  tidy: async () => false,
};
