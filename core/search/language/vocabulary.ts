import type { Collection } from "../../records/types";
import { UNSORTED } from "../query";
import { fold, labelKey } from "../text/fold";

export interface Named {
  id: string;
  name: string;
}

/** The names that a person's search can use, from what their device holds. */
export interface Vocabulary {
  myId: string | null;
  members: Named[];
  groups: Named[];
  collections: Collection[];
  brands: string[];
  tags: string[];
  domains: string[];
  /** What a price without a currency means: the one that most finds have. */
  currency: string | null;
}

export const NO_VOCABULARY: Vocabulary = {
  myId: null,
  members: [],
  groups: [],
  collections: [],
  brands: [],
  tags: [],
  domains: [],
  currency: null,
};

export type IdField = "foundBy" | "groupIds" | "collectionIds";

export function namesOf(field: IdField, vocabulary: Vocabulary): Named[] {
  if (field === "foundBy") return vocabulary.members;
  if (field === "groupIds") return vocabulary.groups;
  return [...vocabulary.collections, { id: UNSORTED, name: "Unsorted" }];
}

/** Hyphens and underscores stand for spaces, so that a name can be typed without quotes. */
export const nameKey = (name: string): string =>
  fold(name)
    .replace(/[\s_-]+/g, " ")
    .trim();

/** Everyone with that whole name, else with that word in theirs, else the one name it starts. */
export function matchName(typed: string, names: readonly Named[]): Named[] {
  const wanted = nameKey(typed);
  if (!wanted) return [];
  const where = (test: (key: string) => boolean): Named[] =>
    names.filter(({ name }) => test(nameKey(name)));
  const whole = where((key) => key === wanted);
  if (whole.length > 0) return whole;
  const byWord = where((key) => ` ${key} `.includes(` ${wanted} `));
  if (byWord.length > 0) return byWord;
  const started = where((key) => key.startsWith(wanted));
  return new Set(started.map(({ name }) => nameKey(name))).size === 1 ? started : [];
}

const spellingsByList = new WeakMap<readonly string[], Map<string, string>>();

/** How the groups write a brand, tag or site; undefined if they don't have it. */
export function knownSpelling(typed: string, values: readonly string[]): string | undefined {
  // There can be thousands, and this runs on every keystroke.
  const spellings = spellingsByList.get(values) ?? new Map(values.map((v) => [labelKey(v), v]));
  spellingsByList.set(values, spellings);
  return spellings.get(labelKey(typed));
}
