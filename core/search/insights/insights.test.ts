import { expect, test } from "bun:test";
import type { SearchQuery } from "../query";
import type { WayOut } from "../result";
import { Dice } from "../testing/dice";
import { randomFindFields, randomQuery } from "../testing/generators";
import { Shelf } from "../testing/shelf";
import { snapshotOf } from "../testing/snapshot";

const LISBON = { lat: 38.72, lng: -9.14 };
const SINTRA = { lat: 38.8, lng: -9.38 };

async function waysOut(shelf: Shelf, query: SearchQuery): Promise<WayOut[] | undefined> {
  return (await shelf.search({ ...query, insights: ["waysOut"] })).waysOut;
}

test("finds that pass the other filters but can't be compared are counted", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([
    { title: "Sofa", priceMinor: 900, currency: "EUR", ...LISBON },
    { title: "Sofa", priceMinor: 900, currency: "EUR" },
    { title: "Sofa", priceMinor: 900, currency: "GBP", ...LISBON },
    { title: "Sofa", ...LISBON },
    { title: "Sofa", ...SINTRA },
    { title: "Lamp", ...LISBON },
  ]);
  const { unjudged } = await shelf.search({
    text: "sofa",
    price: { currency: "EUR" },
    locatedNear: { ...LISBON, radiusKm: 1 },
    insights: ["unjudged"],
  });
  expect(unjudged).toEqual({
    otherCurrencies: [{ value: "GBP", count: 1 }],
    unpriced: 1,
    withoutLocation: 1,
    withoutFoundLocation: 0,
  });
});

test("an empty result offers a lower minimum, a wider radius and a dropped filter", async () => {
  const shelf = await Shelf.open();
  const { id: findId } = await shelf.put("finds", { brand: "Acme", ...SINTRA });
  await shelf.put("reactions", { findId, emoji: "👍" });

  expect(await waysOut(shelf, { reactions: [{ emoji: "👍", min: 3 }] })).toEqual([
    { change: { reactions: [{ emoji: "👍", min: 1 }] }, total: 1 },
  ]);
  expect(
    await waysOut(shelf, { locatedNear: { ...LISBON, radiusKm: 2 }, sort: "distance" }),
  ).toEqual([
    { change: { locatedNear: { ...LISBON, radiusKm: 25 } }, total: 1 },
    { change: { locatedNear: null, sort: null }, total: 1 },
  ]);
  expect(await waysOut(shelf, { brands: ["Muji"], types: ["link"] })).toEqual([
    { change: { brands: null }, total: 1 },
  ]);
  expect(await waysOut(shelf, { not: { brands: ["acme"] } })).toEqual([
    { change: { not: { brands: null } }, total: 1 },
  ]);
  expect(await waysOut(shelf, {})).toEqual([]);
});

test("every empty result has a way out, and each shows as many finds as it says", async () => {
  const dice = new Dice(1);
  const shelf = await Shelf.open();
  await shelf.putFinds(dice.times(15, 15, () => randomFindFields(dice) as object));
  const snapshot = await snapshotOf(shelf.db);
  let empty = 0;
  for (let count = 0; count < 200; count++) {
    const query = randomQuery(dice, snapshot, shelf.ana);
    const result = await shelf.search({ ...query, insights: ["waysOut"] });
    if (result.total > 0) continue;
    empty++;
    expect(result.waysOut?.length).toBeGreaterThan(0);
    for (const { change, total } of result.waysOut ?? []) {
      expect((await shelf.search({ ...query, ...change })).total).toBe(total);
    }
  }
  expect(empty).toBeGreaterThan(50);
});

test("price buckets adjoin, ignore the filter's bounds and aren't flattened by an outlier", async () => {
  const shelf = await Shelf.open();
  const amounts = [...Array.from({ length: 50 }, (_, at) => 40_000 + at * 999), 9_000_000];
  await shelf.putFinds([
    ...amounts.map((priceMinor) => ({ priceMinor, currency: "EUR" })),
    { priceMinor: 0, currency: "GBP" },
  ]);
  const bucketsIn = async (currency: string) =>
    (await shelf.search({ price: { currency, maxMinor: 1 }, insights: ["prices"] })).prices ?? [];

  const buckets = await bucketsIn("EUR");
  expect(buckets[0]).toEqual({ minMinor: 40_000, maxMinor: 44_999, count: 6 });
  expect(buckets.at(-1)?.maxMinor).toBe(9_000_000);
  for (const [at, { count, ...bounds }] of buckets.entries()) {
    expect((await shelf.search({ price: { currency: "EUR", ...bounds } })).total).toBe(count);
    if (at > 0) expect(buckets[at - 1]?.maxMinor).toBe(bounds.minMinor - 1);
  }
  expect(await bucketsIn("GBP")).toEqual([{ minMinor: 0, maxMinor: 0, count: 1 }]);
  expect(await bucketsIn("JPY")).toEqual([]);
});
