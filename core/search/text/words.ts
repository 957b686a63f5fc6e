import { fold } from "./fold";

/** A folded word, and where it stands in the text as written. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

/** Stands for a space or punctuation between unspaced characters, so no match runs across it. */
export const BREAK = "·";

/** Thai, Lao, Burmese, Khmer, Chinese, Japanese and Korean: each character counts as a word. */
const UNSPACED = String.raw`[\u0E00-\u0EFF\u1000-\u109F\u1100-\u11FF\u1780-\u17FF\u3005-\u3007\u3040-\u30FF\u3130-\u318F\u31F0-\u31FF\u3400-\u9FFF\uAC00-\uD7FF\uF900-\uFAFF\uFF66-\uFFDC\u{20000}-\u{3FFFF}]`;
/** Marks, the parts of a decomposed Hangul syllable, and half-width voicing signs. */
const COMBINING = String.raw`[\p{M}\u1160-\u11FF\uFF9E\uFF9F]`;
const WORD_CHARACTER = String.raw`[\p{L}\p{N}\p{M}]`;

const WORD = new RegExp(
  `(?=${UNSPACED})${WORD_CHARACTER}${COMBINING}*|(?:(?!${UNSPACED})${WORD_CHARACTER})+`,
  "gu",
);
const STARTS_UNSPACED = new RegExp(`^${UNSPACED}`, "u");
const ASCII_WORD = /[a-zA-Z0-9]+/g;
const PLAIN_WORD = /^[a-z0-9]+$/;
const NOT_ASCII = /[\u0080-\uFFFF]/;

export function isUnspaced(word: string): boolean {
  return word.charCodeAt(0) >= 0xe00 && STARTS_UNSPACED.test(word);
}

function asciiWords(text: string): Word[] {
  const words: Word[] = [];
  const lower = text.toLowerCase();
  for (let run = ASCII_WORD.exec(lower); run; run = ASCII_WORD.exec(lower)) {
    words.push({ text: run[0], start: run.index, end: ASCII_WORD.lastIndex });
  }
  return words;
}

/** Folding can leave nothing of a run of letters, or split it: ½ becomes 1⁄2. */
function foldedParts(run: string): string[] {
  const folded = fold(run);
  return folded === run || PLAIN_WORD.test(folded) ? [folded] : (folded.match(WORD) ?? []);
}

/** The same for stored and typed text, which is what makes them comparable. */
export function wordsOf(text: string): Word[] {
  if (!NOT_ASCII.test(text)) return asciiWords(text);
  const words: Word[] = [];
  for (let run = WORD.exec(text); run; run = WORD.exec(text)) {
    const start = run.index;
    const end = start + run[0].length;
    const parts = foldedParts(run[0]);
    WORD.lastIndex = end;
    for (const part of parts) {
      const previous = words[words.length - 1];
      if (previous && previous.end < start && isUnspaced(part) && isUnspaced(previous.text)) {
        words.push({ text: BREAK, start: previous.end, end: start });
      }
      words.push({ text: part, start, end });
    }
  }
  return words;
}

export function letterCount(word: string): number {
  return NOT_ASCII.test(word)
    ? word.replace(/\P{L}/gu, "").replace(/./gu, " ").length
    : word.replace(/\d/g, "").length;
}
