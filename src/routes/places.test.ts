import { describe, expect, test } from "bun:test";
import { deviceGazetteer } from "@finds/core/places/deviceTowns";
import { buildGazetteer, findTowns } from "@finds/core/places/gazetteer";
import type { Town } from "@finds/core/places/gazetteer";
import { serverGazetteer } from "../places/serverTowns";
import { createTestApp } from "../testing/testServer";

const app = await createTestApp();
const ana = await app.signIn("Ana");

async function onServer(query: string): Promise<Town[]> {
  const path = `/places?q=${encodeURIComponent(query)}`;
  return (await ana.ok<{ places: Town[] }>("GET", path)).places;
}

test("exact main names come first, then exact other names, then prefixes, each by population", () => {
  const byPopulation: [string, string[]][] = [
    ["Rivertown", []],
    ["Big Water", ["Riverside"]],
    ["Rio", ["River"]],
    ["River", []],
    ["Upriver", []],
    ["Ríver", []],
  ];
  const gazetteer = buildGazetteer(
    byPopulation.map(([name, otherNames]) => ({
      name,
      otherNames,
      country: "PT",
      region: "",
      lat: 0,
      lng: 0,
    })),
  );
  const names = findTowns(gazetteer, "river").map(({ name }) => name);
  expect(names).toEqual(["River", "Ríver", "Rio", "Rivertown", "Big Water"]);
});

describe.each([
  ["the server", onServer],
  ["a device", async (query: string) => findTowns(await deviceGazetteer(), query)],
])("on %s", (_side, ask) => {
  test.each([
    ["lisbon", "Lisbon", "PT"],
    ["  LISBOA ", "Lisbon", "PT"],
    ["lisb", "Lisbon", "PT"],
    ["evora", "Évora", "PT"],
    ["saint etienne", "Saint-Étienne", "FR"],
    ["東京", "Tokyo", "JP"],
    ["Москва", "Moscow", "RU"],
    ["paris, tx", "Paris", "US"],
    ["London, Canada", "London", "CA"],
  ])("%s is %s, %s", async (query, name, country) => {
    expect((await ask(query))[0]).toMatchObject({ name, country });
  });

  test.each(["", "|", "=", "%", "\t\n", "qqqzzz"])("%j finds nothing", async (query) => {
    expect(await ask(query)).toEqual([]);
  });
});

test("the server knows villages too, with their coordinates", async () => {
  expect((await onServer("Hallstatt"))[0]).toMatchObject({
    country: "AT",
    lat: expect.closeTo(47.56, 1),
    lng: expect.closeTo(13.65, 1),
  });
});

test("the stored names are folded as queries are, or the gazetteers need making again", async () => {
  const towns = (await serverGazetteer()).towns.split("\n", 5000);
  const gazetteer = await deviceGazetteer();
  const names = towns.map((line) => line.split("\t")[0] ?? "");
  expect(names.filter((name) => !findTowns(gazetteer, name)[0]?.exact)).toEqual([]);
});

test("a missing or overlong name is refused, and so is a visitor", async () => {
  for (const path of ["/places", `/places?q=${"a".repeat(201)}`]) {
    expect(await ana.refused("GET", path)).toMatchObject({
      status: 400,
      message: expect.stringMatching(/^q:/),
    });
  }
  expect((await app.visitor.refused("GET", "/places?q=lisbon")).status).toBe(401);
});
