import type { ColumnDefinitionBuilder, Kysely, RawBuilder } from "kysely";
import type { Db } from "../../db/schema";
import type { Term } from "./terms";

/** A find's folded words. */
export interface TextEntry {
  slot: number;
  title: string[];
  /** A phrase never runs from one field into the next. */
  fields: string[][];
}

export interface TextMatches {
  slots: Int32Array;
  /** Those of `slots` whose title alone satisfies the terms. */
  titleSlots: Int32Array;
}

/** What search reads of a database's text engine. Groups go by their index number. */
export interface TextReader {
  /** For each of `groups`, the finds that hold all of the terms, or any of them. */
  match(
    db: Db,
    groups: readonly number[],
    terms: readonly Term[],
    needs: "all" | "any",
  ): Promise<TextMatches[]>;
  /** For each of `words`, how many finds of these groups hold it whole. */
  findCounts(db: Db, groups: readonly number[], words: readonly string[]): Promise<number[]>;
  /** At least one that begins with `word`. Failing that, all of about its length under `starts`. */
  spellings(db: Db, groups: readonly number[], starts: string[], word: string): Promise<string[]>;
}

/** How the text engine is kept up to date. */
export interface TextWriter {
  add(tx: Db, group: number, entries: readonly TextEntry[], followsRemoval: boolean): Promise<void>;
  remove(tx: Db, group: number, slots: readonly number[]): Promise<void>;
  removeGroup(tx: Db, group: number): Promise<void>;
  /** Returns those that were new to `searchWords`. */
  addSpellings(tx: Db, group: number, spellings: string[]): Promise<string[]>;
  /** Those of `words` that no find of the group holds. */
  unused(tx: Db, group: number, words: readonly string[]): Promise<string[]>;
  /** One short step of upkeep. True while there is more to do. */
  tidy(tx: Db): Promise<boolean>;
}

/** The parts of the index's migration that databases spell differently. */
export interface IndexSchema {
  /** Numbers new rows, and never with the number of a deleted one. */
  counting: (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
  /** Ends the definition of a table that is only read by its key. */
  readByKey: RawBuilder<unknown>;
  /** The type of text that sorts by code point. */
  plainText: RawBuilder<unknown>;
  createTextTable(db: Kysely<unknown>): Promise<void>;
}

/** All of search that differs between databases. */
export interface TextEngine extends TextReader, TextWriter, IndexSchema {}
