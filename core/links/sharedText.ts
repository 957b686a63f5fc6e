import { find } from "linkifyjs";
import { parseTypedUrl } from "./typedUrl";

export interface SharedText {
  url: string | null;
  /** The words around the link, or all of them when there is none. */
  prose: string;
}

/** Punctuation of scripts that put no space after a link, which linkify reads as part of it. */
const WIDE_PUNCTUATION = /[、。，！？；「」『』【】（）“”‘«»…]/g;
const WRAPPERS = ["()", "[]", "<>", '""', "''", "“”", "«»", "「」", "（）"];

export interface LinkInText {
  start: number;
  end: number;
  /** As it is written there. */
  value: string;
  url: string;
}

/** The http and https links in a text, without the punctuation around them. */
export function linksIn(text: string): LinkInText[] {
  return find(text.replace(WIDE_PUNCTUATION, " "), "url").flatMap(({ start, end, value }) => {
    const reading = parseTypedUrl(value);
    return reading.ok ? [{ start, end, value, url: reading.url }] : [];
  });
}

function joinAround(before: string, after: string): string {
  const wrapped = WRAPPERS.includes(before.slice(-1) + after.slice(0, 1));
  const start = (wrapped ? before.slice(0, -1) : before).trimEnd();
  const end = (wrapped ? after.slice(1) : after).replace(/^[.,;:!?。、]+/, "").trimStart();
  if (!end) return start.replace(/\s*[:|–—-]$/, "").trim();
  return `${start}${/^\W*\n/.test(after) ? "\n" : " "}${end}`.trim();
}

/** Takes the link out of what another app shared. One with a scheme wins over a bare "shop.com". */
export function splitSharedText(shared: string): SharedText {
  // A browser shares the bare address, whose last "!" or "." is no sentence's punctuation.
  const alone = /^\s*https?:\/\/\S+\s*$/i.test(shared) ? parseTypedUrl(shared) : null;
  if (alone?.ok) return { url: alone.url, prose: "" };

  const links = linksIn(shared);
  const link = links.find(({ value }) => /^https?:/i.test(value)) ?? links[0];
  if (!link) return { url: null, prose: shared.trim() };
  return { url: link.url, prose: joinAround(shared.slice(0, link.start), shared.slice(link.end)) };
}
