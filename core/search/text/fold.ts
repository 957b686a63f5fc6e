const ASCII = /^[ -~]*$/;

/** Accents, Hebrew and Arabic vowel marks, and selectors. Other scripts spell with their marks. */
const IGNORED_MARKS =
  /(?=\p{M})[\u{300}-\u{6FF}\u{8D3}-\u{8FF}\u{1AB0}-\u{1AFF}\u{1DC0}-\u{20FF}\u{FE00}-\u{FE2F}\u{E0100}-\u{E01EF}]|\u0640/gu;

/** What Unicode doesn't decompose, but people type without its stroke or ligature. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  ł: "l",
  ı: "i",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  ς: "σ",
  ٱ: "ا",
  "‘": "'",
  "’": "'",
  ʼ: "'",
  "“": '"',
  "”": '"',
  "„": '"',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

/** One spelling for text that differs only in case, accents, width or the curl of its quotes. */
export function fold(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_MARKS, "")
    .replace(UNDECOMPOSED, (character) => PLAIN[character] ?? character)
    .normalize("NFC");
}

/** What two spellings of one brand or tag have in common. */
export function labelKey(label: string): string {
  return fold(label).trim();
}

/** Unlike `<`, which puts characters past U+FFFF before those from U+E000. */
export function byCodePoint(a: string, b: string): number {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return (a.codePointAt(at) ?? -1) - (b.codePointAt(at) ?? -1);
}
