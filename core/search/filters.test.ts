import { expect, test } from "bun:test";
import { distanceKm } from "./distance";
import { UNSORTED } from "./query";
import type { SearchQuery } from "./query";
import { Shelf } from "./testing/shelf";

test.each(["art.example", "https://WWW.Art.example/x"])(
  "the site %s includes its subdomains and nothing that only looks like it",
  async (site) => {
    const shelf = await Shelf.open();
    const hosts = ["www.art.example", "shop.art.example", "smart.example", "art.example.org"];
    const titles = [...hosts, "b.example/?u=art.example"];
    await shelf.putFinds(titles.map((title) => ({ title, url: `https://${title}` })));
    const { facets } = await shelf.search({ domains: [site], facets: ["domains"] });

    expect(await shelf.titles({ domains: [site], sort: "oldest" })).toEqual(hosts.slice(0, 2));
    expect(facets.domains?.[0]).toEqual({ value: "art.example", count: 2 });
    expect(facets.domains).toHaveLength(5);
  },
);

test("an international site works in either spelling, also in facet text", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([{ url: "https://bücher.example" }, { url: "https://b.example" }]);
  for (const site of ["Bücher.example", "xn--bcher-kva.example"]) {
    expect((await shelf.search({ domains: [site] })).total).toBe(1);
  }
  const { facets } = await shelf.search({ facets: ["domains"], facetText: "buch" });
  expect(facets.domains).toEqual([{ value: "xn--bcher-kva.example", count: 1 }]);
});

test("spellings of one emoji, and one member's second device, make one count", async () => {
  const shelf = await Shelf.open();
  const { id: findId } = await shelf.put("finds", {});
  await shelf.put("reactions", { findId, emoji: "\u{1F44D}" });
  await shelf.put("reactions", { findId, emoji: "\u{1F44D}\uFE0F", userId: shelf.newId() });
  await shelf.put("reactions", { findId, emoji: "👍🏽" });

  const { hits, facets } = await shelf.search({
    reactions: [{ emoji: "👍🏿", min: 2 }],
    facets: ["reactions"],
  });
  expect(hits.map((hit) => hit.reactions)).toEqual([[{ emoji: "👍", count: 2 }]]);
  expect(facets.reactions).toEqual([{ value: "👍", count: 1 }]);
  expect(await shelf.titles({ reactions: [{ emoji: "👍", min: 3 }] })).toEqual([]);
});

test("a circle reaches across the date line, and hits say how far they are", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([
    { title: "East", lat: -16.8, lng: 179.95, foundLat: 0, foundLng: 0 },
    { title: "West", lat: -16.8, lng: -179.9 },
    { title: "Far", lat: -16.8, lng: -179 },
    { title: "Found there", foundLat: -16.8, foundLng: -179.9 },
  ]);
  const circle = { lat: -16.8, lng: 179.9, radiusKm: 50 };
  const { hits } = await shelf.search({ locatedNear: circle, sort: "distance" });
  expect(hits.map((hit) => [hit.find.title, hit.distanceKm?.toFixed(1)])).toEqual([
    ["East", "5.3"],
    ["West", "21.3"],
  ]);
  expect(await shelf.titles({ foundNear: circle })).toEqual(["Found there"]);
});

test("distances are great circles on the mean Earth", () => {
  const km = distanceKm({ lat: 90, lng: 0 }, { lat: -90, lng: 10 });
  expect(km).toBeCloseTo(Math.PI * 6371.0088, 5);
});

test("prices compare within one currency, and zero is a price", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([
    { title: "Free", priceMinor: 0, currency: "EUR" },
    { title: "€40", priceMinor: 4000, currency: "EUR", brand: "Ácme" },
    { title: "€90", priceMinor: 9000, currency: "EUR", brand: "Acme" },
    { title: "CHF 40", priceMinor: 4000, currency: "CHF", brand: "Acme" },
    { title: "Unpriced", currency: "EUR", brand: "Acme" },
  ]);
  const price = { currency: "eur", minMinor: 3000, maxMinor: 5000 };
  expect(await shelf.titles({ price, brands: [" ACME "] })).toEqual(["€40"]);
  expect(await shelf.titles({ price: { currency: "EUR", maxMinor: 0 } })).toEqual(["Free"]);
  expect(await shelf.titles({ sort: "priceDesc" })).toEqual([
    "CHF 40",
    "€90",
    "€40",
    "Free",
    "Unpriced",
  ]);
});

test("facets list 100 values, in one spelling each, and facet text reaches the rest", async () => {
  const shelf = await Shelf.open();
  const brands = Array.from({ length: 120 }, (_, at) => `Brand ${100 + at}`);
  await shelf.putFinds([...brands, "ZED", "Zed", "Zed"].map((brand) => ({ brand })));
  const listed = async (query: SearchQuery): Promise<unknown[] | undefined> =>
    (await shelf.search({ ...query, facets: ["brands"] })).facets.brands;

  expect(await listed({ brands: ["Brand 100"] })).toEqual([
    { value: "Zed", count: 3 },
    ...brands.slice(0, 99).map((value) => ({ value, count: 1 })),
  ]);
  expect(await listed({ facetText: "D 219" })).toEqual([{ value: "Brand 219", count: 1 }]);
});

test("a find is counted once in a collection however often it is filed below it", async () => {
  const shelf = await Shelf.open();
  const stay = await shelf.put("collections", {});
  const hotels = await shelf.put("collections", { parentId: stay.id });
  const [filed] = await shelf.putFinds([{}, {}, {}]);
  for (const { id: collectionId } of [stay, hotels, hotels]) {
    await shelf.put("findCollections", { findId: filed?.id, collectionId });
  }
  const { total, facets } = await shelf.search({
    collectionIds: [stay.id, hotels.id],
    facets: ["collectionIds"],
  });
  expect(total).toBe(1);
  expect(facets.collectionIds?.map(({ count }) => count)).toEqual([2, 1, 1]);
  expect(facets.collectionIds?.[0]?.value).toBe(UNSORTED);
});
