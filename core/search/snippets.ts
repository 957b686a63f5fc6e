import type { Db } from "../db/schema";
import type { Find } from "../records/types";
import { occurrencesIn, Passage, spansOf } from "./highlight";
import type { Snippet } from "./result";
import { attachedFields, ownFields, withinLimit } from "./text/fields";
import type { Field } from "./text/fields";
import type { Term } from "./text/terms";

const BEFORE_MATCH = 24;
const LENGTH = 100;

/** Steps back off the second half of a surrogate pair. */
function wholeCharacter(text: string, at: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(at)) ? at - 1 : at;
}

/** Starts a little before the match, at a space if there is one. */
function excerptStart(text: string, match: number): number {
  if (match <= BEFORE_MATCH) return 0;
  const space = text.slice(match - BEFORE_MATCH, match).search(/\s/);
  return wholeCharacter(text, match - BEFORE_MATCH + space + 1);
}

type NamedPassage = [Field["name"], Passage];

const passagesOf = (fields: readonly Field[]): NamedPassage[] =>
  fields.map(({ name, text }) => [name, new Passage(text)]);

/** Lasts as long as search remembers the record, so a find is split once while someone types. */
const ownPassages = new WeakMap<Find, NamedPassage[]>();

function firstSnippet(passages: NamedPassage[], terms: Term[], missing: Term[]): Snippet | null {
  for (const [name, passage] of passages) {
    const occurrences = occurrencesIn(passage, terms);
    const shown = occurrences.find(({ term }) => missing.includes(term));
    if (!shown) continue;
    const { text } = passage;
    const from = excerptStart(text, shown.start);
    const to = wholeCharacter(text, Math.min(text.length, from + LENGTH));
    const spans = spansOf(text, occurrences, from, to);
    if (from > 0) spans.unshift({ text: "…", match: false });
    if (to < text.length) spans.push({ text: "…", match: false });
    for (const span of spans) span.text = span.text.replace(/\s+/g, " ");
    return { field: name, spans };
  }
  return null;
}

/** Takes finds whose titles lack some term. Shows the first other field that holds one of those. */
export async function snippetsOf(
  db: Db,
  finds: readonly Find[],
  terms: Term[],
): Promise<Map<string, Snippet | null>> {
  const snippets = new Map<string, Snippet | null>();
  const unexplained = new Map<string, Term[]>();
  for (const find of finds) {
    const inTitle =
      terms.length > 1 ? occurrencesIn(new Passage(find.title), terms).map(({ term }) => term) : [];
    const missing = terms.filter((term) => !inTitle.includes(term));
    const own = ownPassages.get(find) ?? passagesOf(ownFields(find));
    ownPassages.set(find, own);
    const snippet = firstSnippet(own, terms, missing);
    if (snippet) snippets.set(find.id, snippet);
    else unexplained.set(find.id, missing);
  }
  if (unexplained.size === 0) return snippets;
  const attached = await attachedFields(db, [...unexplained.keys()]);
  for (const [id, missing] of unexplained) {
    snippets.set(id, firstSnippet(passagesOf(withinLimit(attached.get(id))), terms, missing));
  }
  return snippets;
}
