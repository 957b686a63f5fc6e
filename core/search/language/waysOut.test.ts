import { expect, test } from "bun:test";
import { Shelf } from "../testing/shelf";
import { parseSearch } from "./parse";
import { context, lisbon } from "./testing/sampleContext";
import { toSearchQuery } from "./toQuery";
import { followWayOut } from "./waysOut";

const shelf = await Shelf.open();
const sofa = await shelf.put("finds", {
  title: "Sofa",
  brand: "Acme",
  lat: lisbon.lat + 0.1,
  lng: lisbon.lng,
});
await shelf.put("reactions", { findId: sofa.id, emoji: "👍" });

test.each<[string, string[]]>([
  ["sofa brand:muji", ["Without brand"]],
  ["sofa -brand:acme", ["With every brand"]],
  ["sofa 👍>=3", ["👍 ≥ 1"]],
  ["👍>=1 ❤️>=1", ["Without ❤️"]],
  ["sofa found:today", ["Without date"]],
  ["near:Lisbon~1km sort:nearest", ["Located near Lisbon · 25 km", "Without “Located near”"]],
  ["wardrobe brand:acme", ["Without “wardrobe”"]],
  ["sofa brand:muji #gift", ["Without filters"]],
  ["wardrobe brand:muji", ["All finds"]],
])("%s offers %j, and each leads to the count it shows", async (typed, expected) => {
  const from = parseSearch(typed, context);
  const query = toSearchQuery(from, context.today);
  const { waysOut = [] } = await shelf.search({ ...query, insights: ["waysOut"] });
  const followed = waysOut.map((way) => followWayOut(from, way, context.vocabulary));
  expect(followed.map(({ label }) => label)).toEqual(expected);
  for (const [index, { state }] of followed.entries()) {
    const { total } = await shelf.search(toSearchQuery(state, context.today));
    expect(total).toBe(waysOut[index]?.total ?? -1);
  }
});
