import { groupBy } from "../../lists";
import { canonicalEmoji } from "../../records/emoji";
import type { Find, FindCollection, ReactionCount, Reaction } from "../../records/types";
import { byCodePoint, labelKey } from "../text/fold";
import { labels, numbers, texts } from "./kinds";
import type { ColumnKind } from "./kinds";
import type { LabelIndex } from "./labels";
import type { NumberBlock } from "./numbers";

/** One attribute of every find in a group, worked out from `Source`. */
export interface Column<Source = never, Whole = unknown> {
  name: string;
  kind: ColumnKind<unknown, unknown, Whole>;
  valueOf(source: Source): unknown;
}

export type NumberColumn = Column<never, NumberBlock[]>;
export type LabelColumn = Column<never, LabelIndex>;

function column<Source, Value, Block, Whole>(
  name: string,
  kind: ColumnKind<Value, Block, Whole>,
  valueOf: (source: Source) => Value,
): Column<Source, Whole> {
  return { name, kind, valueOf };
}

const listed = (value: string | null): string[] => (value === null ? [] : [value]);

/** `shop.art.example`, `art.example` and `example`. */
export function withParentDomains(domain: string): string[] {
  const domains = [domain];
  for (let dot = domain.indexOf("."); dot >= 0; dot = domain.indexOf(".", dot + 1)) {
    domains.push(domain.slice(dot + 1));
  }
  return domains;
}

function oneSpellingEach(tags: string[]): string[] {
  return [...groupBy(tags, labelKey).values()].map(([first]) => first as string);
}

export const FIND_COLUMNS = {
  id: column("id", texts, (find: Find) => find.id),
  foundAt: column("foundAt", numbers, (find: Find) => find.foundAt),
  price: column("price", numbers, (find: Find) => find.priceMinor),
  lat: column("lat", numbers, (find: Find) => find.lat),
  lng: column("lng", numbers, (find: Find) => find.lng),
  foundLat: column("foundLat", numbers, (find: Find) => find.foundLat),
  foundLng: column("foundLng", numbers, (find: Find) => find.foundLng),
  foundBy: column("foundBy", labels, (find: Find) => [find.foundById]),
  type: column("type", labels, (find: Find) => [find.type]),
  currency: column("currency", labels, (find: Find) =>
    find.priceMinor === null ? [] : listed(find.currency),
  ),
  domain: column("domain", labels, (find: Find) => listed(find.domain)),
  withinDomain: column("withinDomain", labels, (find: Find) =>
    listed(find.domain).flatMap(withParentDomains),
  ),
  brand: column("brand", labels, (find: Find) => listed(find.brand)),
  brandKey: column("brandKey", labels, (find: Find) => listed(find.brand).map(labelKey)),
  tag: column("tag", labels, (find: Find) => oneSpellingEach(find.tags)),
  tagKey: column("tagKey", labels, (find: Find) => find.tags.map(labelKey)),
};

/** Distinct members per emoji, largest first. */
export function countReactions(reactions: readonly Reaction[]): ReactionCount[] {
  return [...groupBy(reactions, ({ emoji }) => canonicalEmoji(emoji))]
    .map(([emoji, given]) => ({ emoji, count: new Set(given.map(({ userId }) => userId)).size }))
    .sort((a, b) => b.count - a.count || byCodePoint(a.emoji, b.emoji));
}

function reactionLabels(counts: ReactionCount[]): string[] {
  return counts.map(({ emoji, count }) => `${count} ${emoji}`);
}

export function reactionCountOf(label: string): ReactionCount {
  const space = label.indexOf(" ");
  return { emoji: label.slice(space + 1), count: Number(label.slice(0, space)) };
}

export const REACTION_COLUMNS = {
  reactions: column("reactions", labels, reactionLabels),
  /** The same labels by find, for a hit to show. */
  reactionList: column("reactionList", texts, (counts: ReactionCount[]) =>
    reactionLabels(counts).join(),
  ),
  reactionTotal: column(
    "reactionTotal",
    numbers,
    (counts: ReactionCount[]) => counts.reduce((total, { count }) => total + count, 0) || null,
  ),
};

/** The tree is applied when searching, so moving or deleting a collection rewrites nothing. */
export const FILED_IN = column("filedIn", labels, (filings: FindCollection[]) =>
  filings.map(({ collectionId }) => collectionId),
);
