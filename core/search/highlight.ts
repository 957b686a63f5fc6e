import type { Span } from "./result";
import { fold } from "./text/fold";
import { termsOf } from "./text/terms";
import type { SoughtWord, Term } from "./text/terms";
import { isUnspaced, wordsOf } from "./text/words";
import type { Word } from "./text/words";

/** A stretch of text that matches a term. */
export interface Occurrence {
  term: Term;
  start: number;
  end: number;
}

function fits(sought: SoughtWord, word: Word | undefined): boolean {
  return sought.prefix ? (word?.text.startsWith(sought.text) ?? false) : word?.text === sought.text;
}

/** Where the typed letters end within a word, marks included. */
function endOfMatch(text: string, word: Word, sought: SoughtWord): number {
  if (word.text === sought.text || isUnspaced(word.text)) return word.end;
  let end = word.start;
  let covered = 0;
  for (const character of text.slice(word.start, word.end)) {
    if (covered >= sought.text.length && !/\p{M}/u.test(character)) break;
    covered += fold(character).length;
    end += character.length;
  }
  return end;
}

/** A text that is folded once, and split into words only if it may match. */
export class Passage {
  readonly text: string;
  readonly folded: string;
  private split: Word[] | undefined;

  constructor(text: string) {
    this.text = text;
    this.folded = fold(text);
  }

  get words(): Word[] {
    return (this.split ??= wordsOf(this.text));
  }
}

/** In the order of the text. */
export function occurrencesIn(passage: Passage, terms: readonly Term[]): Occurrence[] {
  const { text, folded } = passage;
  const occurrences: Occurrence[] = [];
  const possible = terms.filter(([first]) => first && folded.includes(first.text));
  if (possible.length === 0) return occurrences;
  passage.words.forEach(({ start }, first, words) => {
    for (const term of possible) {
      if (!term.every((sought, at) => fits(sought, words[first + at]))) continue;
      const last = term.length - 1;
      const end = endOfMatch(text, words[first + last] as Word, term[last] as SoughtWord);
      occurrences.push({ term, start, end });
    }
  });
  return occurrences;
}

/** The text between `from` and `to`, with overlapping matches joined. */
export function spansOf(
  text: string,
  occurrences: readonly Occurrence[],
  from = 0,
  to = text.length,
): Span[] {
  const spans: Span[] = [];
  let drawn = from;
  const drawTo = (limit: number, match: boolean): void => {
    const end = Math.min(limit, to);
    if (end <= drawn) return;
    const last = spans[spans.length - 1];
    if (last?.match === match) last.text += text.slice(drawn, end);
    else spans.push({ text: text.slice(drawn, end), match });
    drawn = end;
  };
  for (const { start, end } of occurrences) {
    drawTo(start, false);
    drawTo(end, true);
  }
  drawTo(to, false);
  return spans;
}

/** Splits text into the parts that the query matches and the rest. Joined, they are the text. */
export function highlight(text: string, queryText: string): Span[] {
  return spansOf(text, occurrencesIn(new Passage(text), termsOf(queryText).required));
}
