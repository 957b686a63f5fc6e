import { canonicalEmoji } from "../../records/emoji";
import type { Find, Position } from "../../records/types";
import { distanceKm } from "../distance";
import { UNSORTED } from "../query";
import type { FacetName, SearchQuery, ValueLists } from "../query";
import type { FacetValue, SearchResult } from "../result";
import { byCodePoint, fold } from "../text/fold";
import { holdsText, retypedText } from "./bruteForceText";
import type { Snapshot } from "./snapshot";

/** A find with everything that a filter can ask about. */
interface Described {
  find: Find;
  /** The title first. */
  texts: string[];
  /** Those that it is filed in and all above them, or else "unsorted". */
  collectionIds: Set<string>;
  reactions: Map<string, Set<string>>;
}

export interface BruteForceResult {
  /** Every matching find, in order. */
  ids: string[];
  facets: SearchResult["facets"];
  correctedText: string | null;
}

function describe(snapshot: Snapshot, find: Find): Described {
  const own = <Row extends { findId: string | null }>(rows: Row[]): Row[] =>
    rows.filter((row) => row.findId === find.id);
  const collectionIds = new Set<string>();
  const climb = (id: string | null): void => {
    const collection = snapshot.collections.find((each) => each.id === id);
    if (!collection || collectionIds.has(collection.id)) return;
    collectionIds.add(collection.id);
    climb(collection.parentId);
  };
  for (const filing of own(snapshot.findCollections)) climb(filing.collectionId);
  if (collectionIds.size === 0) collectionIds.add(UNSORTED);

  const reactions = new Map<string, Set<string>>();
  for (const { emoji, userId } of own(snapshot.reactions)) {
    const members = reactions.get(canonicalEmoji(emoji)) ?? new Set();
    reactions.set(canonicalEmoji(emoji), members.add(userId));
  }
  const texts = [
    find.title,
    ...find.tags,
    find.brand,
    find.placeName,
    find.note,
    find.url && decodeURI(find.url).replace(/^https?:\/\/(www\.)?/i, ""),
    ...own(snapshot.files).map((file) => file.name),
    ...own(snapshot.messages).map((message) => message.text),
  ].filter((text) => text !== null);
  return { find, texts, collectionIds, reactions };
}

const sameLabel = (a: string | null, b: string): boolean =>
  a !== null && fold(a).trim() === fold(b).trim();

function onSite({ domain }: Find, typed: string): boolean {
  const url = new URL(typed.includes("://") ? typed : `https://${typed}`);
  return `.${domain}`.endsWith(`.${url.hostname.replace(/^www\./, "")}`);
}

const HAS: Record<keyof ValueLists, (item: Described, value: string) => boolean> = {
  foundBy: ({ find }, value) => find.foundById === value,
  collectionIds: ({ collectionIds }, value) => collectionIds.has(value),
  domains: ({ find }, value) => onSite(find, value),
  brands: ({ find }, value) => sameLabel(find.brand, value),
  tags: ({ find }, value) => find.tags.some((tag) => sameLabel(tag, value)),
  types: ({ find }, value) => find.type === value,
};

function away(centre: Position, lat: number | null, lng: number | null): number {
  return lat === null || lng === null ? Infinity : distanceKm(centre, { lat, lng });
}

function passes(item: Described, query: SearchQuery): boolean {
  const { find, reactions } = item;
  const { price, locatedNear, foundNear } = query;
  for (const name of Object.keys(HAS) as (keyof ValueLists)[]) {
    const has = (value: string): boolean => HAS[name](item, value);
    if (query[name]?.length && !query[name].some(has)) return false;
    if (query.not?.[name]?.some(has)) return false;
  }
  return (
    (!query.groupIds?.length || query.groupIds.includes(find.groupId)) &&
    find.foundAt >= (query.foundFrom ?? -Infinity) &&
    find.foundAt < (query.foundBefore ?? Infinity) &&
    (query.reactions ?? []).every(
      ({ emoji, min }) => (reactions.get(canonicalEmoji(emoji))?.size ?? 0) >= min,
    ) &&
    (!price ||
      (find.currency === price.currency &&
        find.priceMinor !== null &&
        find.priceMinor >= (price.minMinor ?? 0) &&
        find.priceMinor <= (price.maxMinor ?? Infinity))) &&
    (!locatedNear || away(locatedNear, find.lat, find.lng) <= locatedNear.radiusKm) &&
    (!foundNear || away(foundNear, find.foundLat, find.foundLng) <= foundNear.radiusKm) &&
    holdsText(item.texts, query.text ?? "")
  );
}

function sortKey({ find, reactions }: Described, query: SearchQuery): (number | string)[] {
  const { locatedNear, foundNear } = query;
  const byPrice = (sign: number): (number | string)[] =>
    find.priceMinor === null ? [1, "", 0] : [0, find.currency ?? "", sign * find.priceMinor];
  switch (query.sort ?? "relevance") {
    case "relevance":
      return [holdsText([find.title], query.text ?? "") ? 0 : 1];
    case "newest":
      return [];
    case "oldest":
      return [find.foundAt];
    case "priceAsc":
      return byPrice(1);
    case "priceDesc":
      return byPrice(-1);
    case "reactions":
      return [-[...reactions.values()].reduce((total, members) => total + members.size, 0)];
    case "distance":
      if (locatedNear) return [away(locatedNear, find.lat, find.lng)];
      return foundNear ? [away(foundNear, find.foundLat, find.foundLng)] : [];
  }
}

function inOrder(items: Described[], query: SearchQuery): string[] {
  const keys = items.map((item) => [...sortKey(item, query), -item.find.foundAt, item.find.id]);
  keys.sort((a, b) => {
    const at = a.findIndex((part, index) => part !== b[index]);
    return (a[at] as string) < (b[at] as string) ? -1 : 1;
  });
  return keys.map((key) => key.at(-1) as string);
}

/** Of each brand or tag, the spelling that most of these finds use. */
function commonestSpellings(labelsOfFinds: string[][]): string[] {
  const used = labelsOfFinds.flatMap((labels) =>
    labels.filter((label, at) => labels.findIndex((other) => sameLabel(other, label)) === at),
  );
  const uses = (label: string): number => used.filter((other) => other === label).length;
  const ranked = [...new Set(used)].sort((a, b) => uses(b) - uses(a) || byCodePoint(a, b));
  return ranked.filter((label, at) => ranked.findIndex((other) => sameLabel(other, label)) === at);
}

const VALUES: Record<FacetName, (items: Described[]) => (string | null)[]> = {
  groupIds: (items) => items.map(({ find }) => find.groupId),
  foundBy: (items) => items.map(({ find }) => find.foundById),
  collectionIds: (items) => items.flatMap(({ collectionIds }) => [...collectionIds]),
  reactions: (items) => items.flatMap(({ reactions }) => [...reactions.keys()]),
  domains: (items) => items.map(({ find }) => find.domain),
  brands: (items) => commonestSpellings(items.map(({ find }) => (find.brand ? [find.brand] : []))),
  tags: (items) => commonestSpellings(items.map(({ find }) => find.tags)),
  types: (items) => items.map(({ find }) => find.type),
  currencies: (items) => items.map(({ find }) => find.currency),
};

function withOnly(name: FacetName, value: string): SearchQuery {
  if (name === "currencies") return { price: { currency: value } };
  return name === "reactions" ? { reactions: [{ emoji: value, min: 1 }] } : { [name]: [value] };
}

/** Runs the query again for every value, as the definition of a facet's count says. */
function facet(items: Described[], query: SearchQuery, name: FacetName): FacetValue[] {
  const without = { ...query, [name === "currencies" ? "price" : name]: null };
  const others = items.filter((item) => passes(item, without));
  return [...new Set(VALUES[name](others))]
    .filter((value) => value !== null)
    .map((value) => ({
      value,
      count: others.filter((item) => passes(item, withOnly(name, value))).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || byCodePoint(a.value, b.value))
    .slice(0, 100);
}

/** What a search must answer, worked out from the records alone by looking at every find. */
export function bruteForce(
  snapshot: Snapshot,
  userId: string,
  asked: SearchQuery,
): BruteForceResult {
  const own = snapshot.memberships.filter((membership) => membership.userId === userId);
  const items = snapshot.finds
    .filter((find) => own.some(({ groupId }) => groupId === find.groupId))
    .map((find) => describe(snapshot, find));
  const searched = items.filter((item) => passes(item, { groupIds: asked.groupIds }));
  const correctedText = items.some((item) => passes(item, asked))
    ? null
    : retypedText(
        searched.map(({ texts }) => texts),
        asked.text ?? "",
      );
  const query = { ...asked, text: correctedText ?? asked.text };
  const facets = (query.facets ?? []).map((name) => [name, facet(items, query, name)]);
  const matching = items.filter((item) => passes(item, query));
  return { ids: inOrder(matching, query), facets: Object.fromEntries(facets), correctedText };
}
