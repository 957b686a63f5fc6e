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

/** All that search asks of a database's text engine. Groups go by their index number. */
export interface TextIndex {
  /** For each of `groups`, the finds that hold all of the terms, or any of them. */
  match(
    db: Db,
    groups: readonly number[],
    terms: readonly Term[],
    needs: "all" | "any",
  ): Promise<TextMatches[]>;
  /** Words of these groups, among them all that start with `word` or are one edit from it. */
  wordsLike(db: Db, groups: readonly number[], word: string): Promise<string[]>;
  /** For each of `words`, how many finds of these groups hold it whole. */
  findCounts(db: Db, groups: readonly number[], words: readonly string[]): Promise<number[]>;
}

/** How the text engine is kept up to date. */
export interface TextWriter {
  add(tx: Db, group: number, entries: readonly TextEntry[], followsRemoval: boolean): Promise<void>;
  remove(tx: Db, group: number, slots: readonly number[]): Promise<void>;
  /** Told after `remove` and `add`, with the words that the group may have lost. */
  forgetUnused(tx: Db, group: number, words: readonly string[]): Promise<void>;
  removeGroup(tx: Db, group: number): Promise<void>;
  /** One short step of upkeep. True while there is more to do. */
  tidy(tx: Db): Promise<boolean>;
}
