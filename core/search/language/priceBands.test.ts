import { expect, test } from "bun:test";
import { parseSearch } from "./parse";
import { priceBands } from "./priceBands";
import { context } from "./testing/sampleContext";
import { toSearchQuery } from "./toQuery";
import { Shelf } from "../testing/shelf";

test.each([
  [[4000], 0],
  [[4000, 9000], 2],
  [[0, 999, 1000, 1000, 2500, 4000, 9000, 9001, 500_000], 2],
  [[1000, 2000, 3000, 4000, 5000, 6000, 7000, 8000], 4],
])("prices %j get %d bands, each counting what it would show", async (prices, bandCount) => {
  const shelf = await Shelf.open();
  await shelf.putFinds(prices.map((priceMinor) => ({ priceMinor, currency: "EUR" })));
  const inEuros = toSearchQuery(parseSearch("price:eur", context), context.today);
  const spread = await shelf.search({ ...inEuros, insights: ["prices"] });
  const bands = priceBands(spread.prices ?? [], "EUR");
  expect(bands).toHaveLength(bandCount);
  for (const { filter, count } of bands) {
    const { total } = await shelf.search(
      toSearchQuery({ text: "", filters: [filter] }, context.today),
    );
    expect(total).toBe(count);
  }
});
