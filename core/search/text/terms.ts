import { BREAK, isUnspaced, wordsOf } from "./words";
import type { Word } from "./words";

export interface SoughtWord {
  text: string;
  /** Whether it may be only the start of a stored word. */
  prefix: boolean;
}

/** Words that must stand side by side in one field. */
export type Term = readonly SoughtWord[];

export type Terms = Record<"required" | "excluded", (SoughtWord & Word)[][]>;

/** A quote opens a phrase only at the start of a term, and only if another closes it. */
const TERM = /(-?)(?:["“”„＂]([^"“”„＂]*)["“”„＂]|\S+)/g;

/** Any text can be read: what isn't a word, a phrase or a leading minus is ignored. */
export function termsOf(text: string): Terms {
  const terms: Terms = { required: [], excluded: [] };
  for (const { 0: typed, 1: minus, 2: phrase, index } of text.matchAll(TERM)) {
    const whole = minus === "-" || phrase !== undefined;
    const term = wordsOf(typed).map(({ text: word, start, end }, at, words) => ({
      text: word,
      start: index + start,
      end: index + end,
      prefix: !whole && word !== BREAK && (at === words.length - 1 || !isUnspaced(word)),
    }));
    if (term.length > 0) terms[minus ? "excluded" : "required"].push(term);
  }
  return terms;
}
