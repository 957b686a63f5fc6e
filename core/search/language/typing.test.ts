import { describe, expect, test } from "bun:test";
import { choicesFor } from "./choices";
import { completionsFor } from "./completion";
import { including } from "./filters";
import { filterLabel, searchLabel, unjudgedLabels } from "./labels";
import { parseSearch, readTerms } from "./parse";
import { offersIn, placesMentioned, takeOffers } from "./phrases";
import { context, ids } from "./testing/sampleContext";
import { liftChips, readBox, typeInto } from "./typing";
import type { SearchBox } from "./typing";

const { vocabulary } = context;
const labels = ({ filters }: Pick<SearchBox, "filters">): string[] =>
  filters.map((filter) => filterLabel(filter, vocabulary));

function press(keys: string): SearchBox {
  return Array.from(keys).reduce<SearchBox>(
    (box, key) => liftChips(typeInto(box, box.typed + key), context),
    { typed: "", caret: null, filters: [] },
  );
}

describe("the box", () => {
  test("a space turns a qualifier into a chip, but not inside its quotes", () => {
    const box = press('red by:ana tag:"rainy day" sofa');
    expect(box.typed).toBe("red sofa");
    expect(labels(box)).toEqual(["Ana Sousa", "#rainy day"]);
  });

  test("a qualifier being typed counts once it makes sense, and is never searched as text", () => {
    expect(readBox(press("sofa brand:ac"), context).state).toEqual({ text: "sofa", filters: [] });
    expect(readBox(press("sofa price:"), context).problems).toEqual([]);
    expect(labels(readBox(press("sofa brand:acme"), context).state)).toEqual(["Acme"]);
  });

  test("a qualifier typed in front of other words waits until it is finished", () => {
    const editing = liftChips(typeInto(press("brand: sofa"), "brand:a sofa"), context);
    expect(editing).toMatchObject({ typed: "brand:a sofa", filters: [] });
    expect(liftChips({ ...editing, caret: null }, context).typed).toBe("sofa");
  });

  test("a place waits in the box for its look-up", () => {
    const box = press("near:Faro hotel");
    expect(readBox(box, context)).toMatchObject({
      state: { text: "hotel" },
      placesToLookUp: ["Faro"],
    });
    const places = new Map([["Faro", { name: "Faro", lat: 37, lng: -7.9 }]]);
    expect(liftChips(box, { ...context, places })).toMatchObject({ typed: "hotel", caret: 5 });
  });
});

describe("completion", () => {
  const complete = (typed: string, counts: Record<string, number> = {}) =>
    readTerms(typed, context).flatMap((term) =>
      completionsFor(
        term,
        Object.entries(counts).map(([value, count]) => ({ value, count })),
        vocabulary,
      ),
    );

  test("lists real values that start with the text first, then what was typed", () => {
    expect(complete("-brand:c", { Acme: 5, "Café Noir": 2, Muji: 1 })).toMatchObject([
      { label: "Not Café Noir", count: 2 },
      { label: "Not Acme", count: 5 },
      { label: "Not c" },
    ]);
  });

  test("tells collections of one name apart", () => {
    const details = complete("in:sho", { [ids.tripShortlist]: 1, [ids.flatShortlist]: 4 });
    expect(details.map(({ detail }) => detail)).toEqual(["Lisbon trip", "New flat"]);
  });

  test("knows the periods and sorts", () => {
    expect(complete("found:this-m sort:ch").map(({ label }) => label)).toEqual([
      "This month",
      "Lowest price",
    ]);
  });

  test("a sheet keeps a chosen collection without finds, under its parent", () => {
    const choices = choicesFor(
      "collectionIds",
      [],
      [including("collectionIds", ids.hotels)],
      vocabulary,
    );
    expect(choices.map(({ label, place }) => [label, place?.depth])).toEqual([
      ["Stay", 0],
      ["Hotels", 1],
    ]);
  });
});

describe("plain phrases", () => {
  test("are offered, never applied", () => {
    const box = press("that sofa under €900 Ana found last week that two of us liked");
    expect(readBox(box, context).state.filters).toEqual([]);
    const taken = takeOffers(box, offersIn(box.typed, context));
    expect(taken.typed).toBe("sofa ");
    expect(labels(taken)).toEqual(["Under €900", "Ana Sousa", "Last week", "👍 ≥ 2"]);
  });

  test.each<[string, string[]]>([
    ["lamp between 30 and 50 gbp", ["£30 – £50"]],
    ["€30-50 cafe noir", ["€30 – €50", "Café Noir"]],
    ["over 100 on ikea.com", ["Over €100", "ikea.com"]],
    ["last week’s documents", ["Last week", "Document"]],
    ["👍 >= 2 in hotels", ["👍 ≥ 2", "Hotels"]],
    [
      "bar near Lisbon found near Porto",
      ["Located near Lisbon · 10 km", "Found near Porto · 10 km"],
    ],
    ["tram 28 2025-2026 under the bridge", []],
    ['"last week" -acme', []],
  ])("%s", (typed, expected) => {
    expect(offersIn(typed, context).flatMap(labels)).toEqual(expected);
  });

  test("names after near are asked for", () => {
    expect(placesMentioned("bar near new york")).toEqual(["new york", "new"]);
  });
});

test("a search reads as one line", () => {
  const state = parseSearch("sofa -by:ben in:shortlist #a #b #c on:2026-05-10", context);
  expect(searchLabel(state, vocabulary)).toBe(
    "sofa · May 10, 2026 · Not Ben · Shortlist · #a, #b +1",
  );
});

test("what a filter couldn't judge is said", () => {
  const otherCurrencies = [{ value: "GBP", count: 9 }];
  expect(
    unjudgedLabels({ otherCurrencies, unpriced: 4, withoutLocation: 6, withoutFoundLocation: 0 }),
  ).toEqual(["9 in GBP and 4 without a price not compared", "6 without a location"]);
});
