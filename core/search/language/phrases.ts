import { ONE_EMOJI, canonicalEmoji } from "../../records/emoji";
import { PERIODS } from "./days";
import { including, withFilters } from "./filters";
import type { Field, Filter } from "./filters";
import { readQualifier, typeCalled } from "./qualifiers";
import type { ReadingContext } from "./qualifiers";
import { splitTerms } from "./terms";
import type { Term } from "./terms";
import { replaceWithChips } from "./typing";
import type { SearchBox } from "./typing";
import { knownSpelling, nameKey } from "./vocabulary";
import type { Named } from "./vocabulary";

/** Plain words that could be a filter. Nothing changes until the person takes it. */
export interface Offer {
  start: number;
  end: number;
  filters: Filter[];
}

/** Tries a few words in a row, and gives the filters that they spell out or none. */
type Recogniser = (words: string, context: ReadingContext) => Filter[];

const LONGEST_PHRASE = 7;
const MOST_WORDS = 30;
const COUNTS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"];
/** What is left of a sentence once its filters are out, and would only get in the search's way. */
const FILLERS = /^(an?|the|that|those|which|and|with|we|was|were|found|saved|from|for)$/i;

function qualified(field: Field, value: string, context: ReadingContext): Filter[] {
  const reading = readQualifier({ field, value, excluded: false }, context);
  return "filters" in reading ? reading.filters : [];
}

const PRICE_PHRASES: [RegExp, string][] = [
  [/^(?:under|below|less than|cheaper than|<) ?(.*\d.*)$/i, "<$1"],
  [/^(?:up to|at most|max) (.*\d.*)$/i, "<=$1"],
  [/^(?:over|above|more than|>) ?(.*\d.*)$/i, ">$1"],
  [/^(?:between|from) (.*\d.*) (?:and|to) (.*\d.*)$/i, "$1..$2"],
  [/^(\S*\d\S*?)(?: to | ?[-–] ?)(\p{Sc}\d\S*|\d\S* ?(?:\p{Sc}|[a-z]{3,}))$/iu, "$1..$2"],
  [/^(\p{Sc}\d\S*?)(?: to | ?[-–] ?)(\d\S*)$/u, "$1..$2"],
];

const price: Recogniser = (words, context) => {
  const phrase = PRICE_PHRASES.find(([pattern]) => pattern.test(words));
  return phrase ? qualified("price", words.replace(...phrase), context) : [];
};

const period: Recogniser = (words) => {
  const said = nameKey(words)
    .replace(/^(from|in the|in|found) |['’]s$/g, "")
    .replace(/^past week$/, "last 7 days")
    .replace(/^past month$/, "last 30 days")
    .replace(/^past /, "last ");
  const meant = PERIODS.filter((each) => nameKey(each) === said);
  return meant.map((each) => ({ field: "period", period: each }));
};

const reactions: Recogniser = (words, context) => {
  const [, count] = /^(\w+) (?:of us |people )?(?:liked?|likes)$/i.exec(words) ?? [];
  const min = count && (COUNTS.indexOf(count.toLowerCase()) + 1 || count);
  if (min) return qualified("reactions", `👍>=${min}`, context);
  if (/^(we )?liked$/i.test(words)) return [{ field: "reactions", emoji: "👍", min: 1 }];
  if (ONE_EMOJI.test(words)) return [{ field: "reactions", emoji: canonicalEmoji(words), min: 1 }];
  const joined = splitTerms(words.replaceAll(" ", ""))[0]?.qualifier;
  return joined?.field === "reactions" ? qualified("reactions", joined.value, context) : [];
};

const keysByList = new WeakMap<readonly Named[], string[]>();

/** Those with that name, or with that first name when `orFirst`. */
function called(words: string, names: readonly Named[], orFirst = false): string[] {
  const keys = keysByList.get(names) ?? names.map(({ name }) => nameKey(name));
  keysByList.set(names, keys);
  const wanted = nameKey(words);
  const fits = (key = ""): boolean => key === wanted || (orFirst && key.startsWith(`${wanted} `));
  return wanted ? names.filter((_, index) => fits(keys[index])).map(({ id }) => id) : [];
}

const member: Recogniser = (words, { vocabulary }) => {
  const name = words.replace(/^((found|saved) by|by|from) | (found|saved)$|['’]s$/gi, "");
  const isMe = name !== words && /^(i|me)$/i.test(name);
  const ids = isMe && vocabulary.myId ? [vocabulary.myId] : called(name, vocabulary.members, true);
  return ids.map((id) => including("foundBy", id));
};

const spelled =
  (field: "brands" | "domains"): Recogniser =>
  (words, { vocabulary }) => {
    const known = knownSpelling(words.replace(/^(from|by|on) /i, ""), vocabulary[field]);
    return known === undefined ? [] : [including(field, known)];
  };

const collection: Recogniser = (words, { vocabulary }) =>
  called(words.replace(/^in /i, ""), vocabulary.collections).map((id) =>
    including("collectionIds", id),
  );

const findType: Recogniser = (words) => {
  const type = typeCalled(words);
  return type ? [including("types", type)] : [];
};

const placeIn = (words: string): string | undefined =>
  /^(?:near|around) (.{2,})$/i.exec(words)?.[1];

const near: Recogniser = (words, context) => {
  const located = words.replace(/^found /i, "");
  const name = placeIn(located);
  return name ? qualified(located === words ? "locatedNear" : "foundNear", name, context) : [];
};

const RECOGNISERS = [
  price,
  period,
  reactions,
  member,
  spelled("brands"),
  spelled("domains"),
  collection,
  findType,
  near,
];

/** The runs of plain words that start at one term, longest first. */
function runsFrom(terms: readonly Term[], first: number): (Term & { count: number })[] {
  const run = terms.slice(first, first + LONGEST_PHRASE);
  const stop = run.findIndex((term) => term.qualifier);
  const plain = stop < 0 ? run : run.slice(0, stop);
  return plain
    .map((last, index) => ({
      ...last,
      start: plain[0]?.start ?? 0,
      count: index + 1,
      raw: plain
        .slice(0, index + 1)
        .map((term) => term.raw.replace(/[,?!]$/, ""))
        .join(" "),
    }))
    .reverse();
}

/** The names after "near", which the caller looks up before asking for offers. */
export function placesMentioned(typed: string): string[] {
  const terms = splitTerms(typed).slice(0, MOST_WORDS);
  return terms.flatMap((term, first) =>
    placeIn(`${term.raw} here`)
      ? runsFrom(terms.slice(0, first + 4), first).flatMap(({ raw }) => placeIn(raw) ?? [])
      : [],
  );
}

/** Left to right, taking the longest phrase each time, so no two offers overlap. */
export function offersIn(typed: string, context: ReadingContext): Offer[] {
  const terms = splitTerms(typed).slice(0, MOST_WORDS);
  const offers: Offer[] = [];
  for (let first = 0; first < terms.length; first++) {
    for (const { raw, start, end, count } of runsFrom(terms, first)) {
      const filters = RECOGNISERS.map((recognise) => recognise(raw, context)).find(
        (found) => found.length > 0,
      );
      if (!filters) continue;
      offers.push({ start, end, filters });
      first += count - 1;
      break;
    }
  }
  return offers;
}

export function takeOffers(box: SearchBox, offers: readonly Offer[]): SearchBox {
  const taken = offers.reduceRight((left, each) => replaceWithChips(left, each, []), box);
  const words = splitTerms(taken.typed).filter((term) => !FILLERS.test(term.raw));
  const typed = words.map((term) => `${term.raw} `).join("");
  return {
    typed,
    caret: typed.length,
    filters: withFilters(
      box.filters,
      offers.flatMap((offer) => offer.filters),
    ),
  };
}
