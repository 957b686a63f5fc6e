import { byCodePoint, fold } from "../text/fold";

// Text matching by regular expression, sharing only `fold` with the engine.

const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー]`;
const SPACED = String.raw`(?:(?!${UNSPACED})[\p{L}\p{N}\p{M}])`;
const BETWEEN = String.raw`[^\p{L}\p{N}\p{M}]`;
const WORD = new RegExp(`${SPACED}+|${UNSPACED}+`, "gu");
const SPACED_WORD = new RegExp(`${SPACED}+`, "gu");
const TERM = /-?["“”][^"“”]*["“”]|\S+/g;

const isUnspaced = (word: string): boolean => new RegExp(UNSPACED, "u").test(word);
const isWhole = (term: string): boolean => /^-|^["“”].*["“”]$/s.test(term);

const patterns = new Map<string, RegExp | null>();

function patternOf(term: string): RegExp | null {
  if (patterns.has(term)) return patterns.get(term) ?? null;
  const words = fold(term).match(WORD) ?? [];
  const parts = words.map((word, at) => {
    if (!isUnspaced(word)) {
      return `(?<!${SPACED})${word}${isWhole(term) ? "" : `${SPACED}*`}(?!${SPACED})`;
    }
    const mustBreak = isUnspaced(words[at - 1] ?? "");
    return `${mustBreak ? `(?<=${BETWEEN})` : ""}${word}${isWhole(term) ? "(?!\\p{M})" : ""}`;
  });
  patterns.set(term, words.length > 0 ? new RegExp(parts.join(`${BETWEEN}*`), "u") : null);
  return patternOf(term);
}

/** Whether a find with these fields matches the typed text. */
export function holdsText(fields: readonly string[], text: string): boolean {
  return (text.match(TERM) ?? []).every((term) => {
    const pattern = patternOf(term);
    return !pattern || fields.some((field) => pattern.test(fold(field))) !== term.startsWith("-");
  });
}

function editsOf(word: string, alphabet: string[]): Set<string> {
  const letters = Array.from(word);
  const edits = new Set<string>();
  for (let at = 0; at <= letters.length; at++) {
    const replace = (count: number, ...added: (string | undefined)[]): void => {
      edits.add([...letters.slice(0, at), ...added, ...letters.slice(at + count)].join(""));
    };
    replace(1);
    replace(2, letters[at + 1], letters[at]);
    for (const letter of alphabet) for (const count of [0, 1]) replace(count, letter);
  }
  return edits;
}

/** The text with each unknown word of four or more letters mended, or null if none can be. */
export function retypedText(fieldsOfFinds: readonly string[][], text: string): string | null {
  const finds = fieldsOfFinds.map((fields) => new Set(fold(fields.join(" ")).match(SPACED_WORD)));
  const known = [...new Set(finds.flatMap((words) => [...words]))];
  const alphabet = [...new Set(known.join(""))];
  const uses = (word: string): number => finds.filter((words) => words.has(word)).length;
  const mend = (typed: string): string => {
    const word = fold(typed);
    if ((word.match(/\p{L}/gu) ?? []).length < 4) return typed;
    if (known.some((other) => other.startsWith(word))) return typed;
    const edits = editsOf(word, alphabet);
    const near = known.filter((other) => edits.has(other));
    return near.sort((a, b) => uses(b) - uses(a) || byCodePoint(a, b))[0] ?? typed;
  };
  const retyped = text.replace(TERM, (term) =>
    isWhole(term) ? term : term.replace(SPACED_WORD, mend),
  );
  return retyped === text ? null : retyped;
}
