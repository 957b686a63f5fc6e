const ASCII = /^[ -~]*$/;

/** Accents, Hebrew and Arabic vowel marks, and selectors. Other scripts spell with their marks. */
const IGNORED_MARKS =
  /(?=\p{M})[\u02FF-\u06FF\u08A0-\u08FF\u1AA0-\u1AFF\u1D00-\u20FF\uFDFF-\uFE30\u{E0000}-\u{E01FF}]|\u0640/gu;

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
  while (at < a.length && a.charCodeAt(at) === b.charCodeAt(at)) at++;
  return (a.codePointAt(at) ?? -1) - (b.codePointAt(at) ?? -1);
}
