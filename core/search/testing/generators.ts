import type { z } from "zod";
import type { findFields } from "../../records/schemas";
import { FIND_TYPES } from "../../records/schemas";
import type { Position } from "../../records/types";
import { FACETS, SORTS, UNSORTED } from "../query";
import type { Circle, SearchQuery, ValueLists } from "../query";
import type { Dice } from "./dice";
import type { Snapshot } from "./snapshot";

// Few values, many of them alike, so that random queries hit, tie and nearly hit.

const WORDS = `sofa Sofá soda sofas bed beds lamp camp clamp hotel Hôtel hostel check-in check in
  tram 28 Łódź Straße Москва москвич Belém 東京駅の近くのホテル 東京 京都 ホテル 서울호텔 โรงแรมใกล้
  iPhone15ケース levi’s c++ 50% a_b AND`.split(/\s+/);
const TYPED =
  `s so sof ho h b c l м lodz strasse belem 東 東京 京駅 テル 호텔 แรม ケース che-in levi's
  sofx ofsa soaf hotle hoetl otel lmap xamp masква мосва chekc-in zzzz * ( " - shop art`.split(
    /\s+/,
  );
const BRANDS = ["Acme", "ACME", "Ácme", "Muji", "Bolia", "Acme Home"];
const TAGS = ["gift", "Gift", "rainy day", "café", "cafe", "sofa"];
const SITES = ["art.example", "shop.art.example", "smart.example", "bücher.example", "b.example"];
const CURRENCIES = ["EUR", "GBP", "JPY"];
const PRICES = [0, 999, 1000, 4000, 4000, 9000, 120_000];
const PLACES = [
  { lat: 38.7223, lng: -9.1393 },
  { lat: 38.6979, lng: -9.2065 },
  { lat: 41.1579, lng: -8.6291 },
  { lat: -16.8, lng: 179.9 },
  { lat: -16.8, lng: -179.9 },
  { lat: 89.99, lng: 20 },
];
export const EMOJI = ["👍", "👍🏽", "👍\uFE0F", "❤", "❤\uFE0F", "🔥"];

export function randomText(dice: Dice): string {
  return dice.times(1, 4, () => dice.pick(WORDS)).join(dice.pick([" ", " ", ", "]));
}

export function randomPosition(dice: Dice): Position {
  return dice.pick(PLACES);
}

/** What a person might type into Add Find. */
export function randomFindFields(dice: Dice): z.input<typeof findFields> {
  const site = (): string => dice.pick(["", "www."]) + dice.pick(SITES);
  const priceMinor = dice.maybe(0.6, () => dice.pick(PRICES));
  return {
    type: dice.pick(FIND_TYPES.slice(0, 3)),
    title: randomText(dice),
    note: dice.maybe(0.4, () => randomText(dice)),
    url: dice.maybe(0.6, () => `https://${site()}/${encodeURI(dice.pick(WORDS))}`),
    brand: dice.maybe(0.5, () => dice.pick(BRANDS)),
    priceMinor,
    imageUrl: null,
    contactJson: null,
    fileId: null,
    currency: dice.maybe(priceMinor === null ? 0.2 : 1, () => dice.pick(CURRENCIES)),
    tags: dice.times(0, 3, () => dice.pick(TAGS)),
    placeName: dice.maybe(0.2, () => randomText(dice)),
    ...(dice.maybe(0.5, () => randomPosition(dice)) ?? { lat: null, lng: null }),
  };
}

function randomTerm(dice: Dice): string {
  const kinds = [
    () => dice.pick(WORDS),
    () => dice.pick(TYPED),
    () => dice.pick(TYPED),
    () => `"${dice.times(1, 2, () => dice.pick(WORDS)).join(" ")}"`,
    () => `-${dice.pick(WORDS)}`,
  ];
  return dice.pick(kinds)();
}

/** A valid query over what the person can see, with few enough filters that it often matches. */
export function randomQuery(dice: Dice, snapshot: Snapshot, userId: string): SearchQuery {
  const some = <Item>(probability: number, items: readonly Item[]): Item[] | null =>
    dice.maybe(items.length > 0 ? probability : 0, () => dice.times(0, 2, () => dice.pick(items)));
  const lists = (probability: number): ValueLists => ({
    foundBy: some(probability, [...new Set(snapshot.finds.map((find) => find.foundById))]),
    collectionIds: some(2 * probability, [UNSORTED, ...snapshot.collections.map(({ id }) => id)]),
    domains: some(probability, [...SITES, "example", "https://WWW.Art.example/x"]),
    brands: some(probability, [...BRANDS, " acme "]),
    tags: some(probability, TAGS),
    types: some(probability, FIND_TYPES.slice(0, 4)),
  });
  const instant = (): number =>
    (dice.pick(snapshot.finds)?.foundAt ?? 0) + dice.pick([-1, 0, 0, 1]);
  const circle = (): Circle => ({
    ...randomPosition(dice),
    radiusKm: dice.pick([0, 10, 50, 300, 20_100]),
  });
  const groupIds = snapshot.memberships
    .filter((membership) => membership.userId === userId)
    .map((membership) => membership.groupId);

  const query: SearchQuery = {
    ...lists(0.12),
    text: dice.maybe(0.55, () => dice.times(1, 2, () => randomTerm(dice)).join(" ")),
    groupIds: some(0.25, groupIds),
    foundFrom: dice.maybe(0.1, instant),
    foundBefore: dice.maybe(0.1, instant),
    reactions: dice.maybe(0.15, () =>
      dice.times(1, 2, () => ({ emoji: dice.pick(EMOJI), min: dice.pick([1, 1, 2]) })),
    ),
    locatedNear: dice.maybe(0.12, circle),
    foundNear: dice.maybe(0.12, circle),
    price: dice.maybe(0.15, () => ({
      currency: dice.pick(CURRENCIES),
      minMinor: dice.maybe(0.4, () => dice.pick(PRICES)),
      maxMinor: dice.maybe(0.4, () => dice.pick(PRICES)),
    })),
    not: dice.maybe(0.3, () => lists(0.25)),
    limit: dice.pick([1, 3, 7, 100]),
    facets: FACETS.filter(() => dice.chance(0.3)),
  };
  const sorts = SORTS.filter((sort) => sort !== "distance" || query.locatedNear || query.foundNear);
  return { ...query, sort: dice.maybe(0.7, () => dice.pick(sorts)) };
}
