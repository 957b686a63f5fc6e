import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { FIND_TYPES } from "../../records/schemas";
import { SORTS, searchQuerySchema } from "../query";
import { PERIODS, dayOf } from "./days";
import { withFilters } from "./filters";
import type { Filter } from "./filters";
import { parseSearch } from "./parse";
import { offersIn } from "./phrases";
import { printSearch } from "./print";
import { context, ids, lisbon, porto } from "./testing/sampleContext";
import { toSearchQuery } from "./toQuery";
import { readBox } from "./typing";
import { NO_VOCABULARY } from "./vocabulary";

const queryOf = (typed: string) => toSearchQuery(parseSearch(typed, context), context.today);

test("every qualifier in one search", () => {
  const typed =
    "sofa by:ana in:Hotels site:ikea.com brand:acme price:30..50eur 👍>=2 after:2026-05-01 " +
    "before:2026-06-01 near:Lisbon~5km found-near:Porto type:product #gift -brand:other " +
    "group:new-flat sort:cheapest";
  expect(queryOf(typed)).toEqual({
    text: "sofa",
    foundBy: [ids.ana],
    collectionIds: [ids.hotels],
    groupIds: [ids.flat],
    domains: ["ikea.com"],
    brands: ["acme"],
    tags: ["gift"],
    types: ["product"],
    not: { brands: ["other"] },
    price: { currency: "EUR", minMinor: 3000, maxMinor: 5000 },
    reactions: [{ emoji: "👍", min: 2 }],
    foundFrom: new Date(2026, 4, 1).getTime(),
    foundBefore: new Date(2026, 5, 1).getTime(),
    locatedNear: { lat: lisbon.lat, lng: lisbon.lng, radiusKm: 5 },
    foundNear: { lat: porto.lat, lng: porto.lng, radiusKm: 10 },
    sort: "priceAsc",
  });
});

test.each<[string, object]>([
  ["tag:“rainy day”", { tags: ["rainy day"], text: undefined }],
  ["levi’s #jeans", { text: "levi’s", tags: ["jeans"] }],
  ["case android type:product", { text: "case android", types: ["product"] }],
  ['"tram 28" by:ana', { text: '"tram 28"', foundBy: [ids.ana] }],
  ['27" monitor by:ana 32"', { text: '27" monitor 32"', foundBy: [ids.ana] }],
  ['"said by:ana once"', { text: '"said by:ana once"' }],
  ["https://example.com/a#top 10:30 c#", { text: "https://example.com/a#top 10:30 c#" }],
  ["site:https://WWW.Art.example/x", { domains: ["art.example"] }],
  ["BY:Sousa by:me", { foundBy: [ids.ana, ids.ben] }],
  ["in:shortlist", { collectionIds: [ids.tripShortlist, ids.flatShortlist] }],
  ["-in:unsorted type:Photos", { not: { collectionIds: ["unsorted"] }, types: ["photo"] }],
  ["brand:Acme -brand:ACME", { not: { brands: ["ACME"] } }],
  [
    "👍🏽≥3 ❤>1",
    {
      reactions: [
        { emoji: "👍", min: 3 },
        { emoji: "❤️", min: 2 },
      ],
    },
  ],
  ["near:38.7,-9.1~500m", { locatedNear: { lat: 38.7, lng: -9.1, radiusKm: 0.5 } }],
  ["sort:nearest", { sort: "newest" }],
])("%s", (typed, expected) => {
  expect(queryOf(typed)).toMatchObject(expected);
});

test.each<[string, string, number | null, number | null]>([
  ["<900eur", "EUR", null, 89_999],
  ["<=900", "EUR", null, 90_000],
  ["£30-50", "GBP", 3000, 5000],
  ["1.299,00..€1,500.50", "EUR", 129_900, 150_050],
  ["..1200jpy", "JPY", null, 1200],
  ["100+", "EUR", 10_000, null],
  ["0", "EUR", 0, 0],
  ["usd", "USD", null, null],
])("price:%s", (written, currency, minMinor, maxMinor) => {
  expect(queryOf(`price:${written}`).price).toEqual({ currency, minMinor, maxMinor });
});

test.each([
  ["by:zoe", "No member is called “zoe”"],
  ["price:cheap", "Write a price such as"],
  ["price:50..30", "The lowest price is above the highest"],
  ["price:€5..£9", "one currency"],
  ["after:2026-02-30", "Write a date such as"],
  ["after:1/5/2026", "Write a date such as"],
  ["near:Atlantis", "No town or saved place"],
  ["near:Lisbon~99999km", "up to 20100 km"],
  ["near:91,0", "Latitude"],
  ["type:sofa", "A type is one of"],
  ["👍<2", "Write a smallest count"],
  ["-price:5", "can be left out"],
  ["brand:", "without a space"],
])("%s stays text and says why", (typed, why) => {
  const { state, problems } = readBox({ typed, caret: null, filters: [] }, context);
  expect(state).toEqual({ text: typed, filters: [] });
  expect(problems).toEqual([{ raw: typed, problem: expect.stringContaining(why) }]);
});

describe("for any input", () => {
  const runs = { seed: 7, numRuns: 2000 };
  const pieces = (
    'by: in: site: brand: tag: # type: price: found: after: before: near: sort: - " “ ” \\ ~ @ , ' +
    ".. . < >= + € eur jpy km 0 1 9.5 2026 -05 ana Lisbon shortlist today 👍 a.example link é %"
  ).split(" ");
  const typed = fc
    .array(
      fc.oneof(
        { weight: 6, arbitrary: fc.constantFrom(...pieces) },
        { weight: 2, arbitrary: fc.constantFrom(" ", "\n", "\u00A0") },
        { weight: 1, arbitrary: fc.string({ unit: "binary", maxLength: 3 }) },
      ),
      { maxLength: 14, size: "max" },
    )
    .map((parts) => parts.join(""));
  const withoutNames = { vocabulary: NO_VOCABULARY, today: context.today };

  test("it parses into a valid query, and survives being printed", async () => {
    const property = fc.property(typed, (text) => {
      const state = parseSearch(text, context);
      expect(
        searchQuerySchema.safeParse(toSearchQuery(state, context.today)).error,
      ).toBeUndefined();
      expect(parseSearch(printSearch(state), context)).toEqual(state);
      for (const { start, end } of offersIn(text, context)) expect(start).toBeLessThan(end);
    });
    await fc.assert(property, runs);
  });

  const label = fc
    .string({
      unit: fc.oneof(fc.constantFrom(...pieces, " "), fc.string({ unit: "binary", maxLength: 1 })),
    })
    .map((text) => text.trim())
    .filter(Boolean);
  const values = (field: string, value: fc.Arbitrary<string>) =>
    fc.record({
      field: fc.constant(field),
      value,
      excluded: field === "groupIds" ? fc.constant(false) : fc.boolean(),
    });
  const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true }).map((n) => n || 0);
  const bound = fc.option(fc.integer({ min: 0, max: 10 ** 15 }));
  const filter = fc.oneof(
    ...["groupIds", "foundBy", "collectionIds"].map((field) => values(field, fc.uuid())),
    ...["brands", "tags"].map((field) => values(field, label)),
    values("domains", fc.constantFrom("ikea.com", "xn--80adxhks.example")),
    values("types", fc.constantFrom(...FIND_TYPES)),
    fc.record({ field: fc.constant("sort"), sort: fc.constantFrom(...SORTS) }),
    fc.record({ field: fc.constant("period"), period: fc.constantFrom(...PERIODS) }),
    fc.record({
      field: fc.constantFrom("after", "before"),
      day: fc.integer({ min: 0, max: 4e12 }).map(dayOf),
    }),
    fc.record({
      field: fc.constant("reactions"),
      emoji: fc.constantFrom("👍", "❤️", "1️⃣", "#️⃣", "🇵🇹", "👩‍💻"),
      min: fc.integer({ min: 1, max: 999 }),
    }),
    fc
      .record({
        field: fc.constant("price"),
        currency: fc.constantFrom("EUR", "JPY", "KWD"),
        minMinor: bound,
        maxMinor: bound,
      })
      .filter(({ minMinor, maxMinor }) => (minMinor ?? 0) <= (maxMinor ?? Infinity)),
    fc.record({
      field: fc.constantFrom("locatedNear", "foundNear"),
      name: label,
      lat: degrees(90),
      lng: degrees(180),
      radiusKm: fc.double({ min: 0.001, max: 20_100, noNaN: true }),
    }),
  ) as fc.Arbitrary<Filter>;

  test("printed filters read back the same without any names or look-ups", async () => {
    const text = fc.constantFrom("", "sofa -red", '"tram 28', "“a b” by:nobody");
    const property = fc.property(text, fc.array(filter), (words, filters) => {
      const state = { text: words, filters: withFilters([], filters) };
      expect(parseSearch(printSearch(state), withoutNames)).toEqual(state);
    });
    await fc.assert(property, runs);
  });
});
