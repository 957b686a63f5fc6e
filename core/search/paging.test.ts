import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { Refusal } from "../refusal";
import { BLOCK_SIZE } from "./columns/findSet";
import { allPages } from "./testing/allPages";
import { Shelf } from "./testing/shelf";

test("new and deleted finds don't repeat or skip a row", async () => {
  const shelf = await Shelf.open();
  const finds = await shelf.putFinds(["a", "b", "c", "d"].map((title) => ({ title })));
  const { cursor } = await shelf.search({ limit: 2 });
  await shelf.put("finds", { title: "new" });
  for (const find of finds.slice(2)) await shelf.remove("finds", find);

  const next = await shelf.search({ limit: 2, cursor });
  expect(next.hits.map((hit) => hit.find.title)).toEqual(["b", "a"]);
  expect(next.cursor).toBeNull();
});

test("thousands of finds with one timestamp page by id", async () => {
  const shelf = await Shelf.open();
  const finds = await shelf.putFinds(
    Array.from({ length: 2.5 * BLOCK_SIZE }, () => ({ foundAt: 5 })),
  );
  const { ids } = await allPages({ limit: 100 }, shelf.search);
  expect(ids).toEqual(finds.map(({ id }) => id).sort());
});

test("a cursor from another sort is refused", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([{}, {}]);
  const { cursor } = await shelf.search({ limit: 1 });
  await expect(shelf.search({ sort: "oldest", cursor })).rejects.toThrow(/^cursor: /);
  await expect(shelf.search({ cursor: "page 2" })).rejects.toThrow(/^cursor: /);
});

test("a damaged cursor gives a page or a refusal that names the field", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([1, 2, 3].map((priceMinor) => ({ priceMinor, currency: "EUR" })));
  const query = { sort: "priceDesc", limit: 1 } as const;
  const cursor = (await shelf.search(query)).cursor ?? "";
  const inserted = fc.oneof(fc.string({ unit: "binary" }), fc.constant("9".repeat(400)));
  await fc.assert(
    fc.property(fc.nat(cursor.length), fc.nat(20), inserted, async (at, removed, text) => {
      const damaged = cursor.slice(0, at) + text + cursor.slice(at + removed);
      const outcome = await shelf.search({ ...query, cursor: damaged }).catch((error) => error);
      if (outcome instanceof Refusal) expect(outcome.message).toStartWith("cursor: ");
      else expect(outcome).toMatchObject({ total: 3 });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("any text gives an answer", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([{ title: "Sofa" }]);
  const piece = fc.oneof(
    fc.constantFrom('"', "-", " ", "*", "^", ":", "(", "NOT", "\0", "\uDC00", "ﷺ", "½", "sofx"),
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  await fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), async (pieces) => {
      const { total } = await shelf.search({ text: pieces.join(""), insights: ["waysOut"] });
      expect(total).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 500 },
  );
  for (const text of ["a-".repeat(250), "東".repeat(500), "ﷺ".repeat(500), "z".repeat(500)]) {
    expect(await shelf.titles(text)).toEqual([]);
  }
});
