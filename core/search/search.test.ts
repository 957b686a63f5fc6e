import { expect, test } from "bun:test";
import { tombstoneOf } from "../records/tables";
import type { Change, TableName } from "../records/types";
import { BLOCK_SIZE } from "./columns/findSet";
import { tidySearchIndex } from "./indexer";
import { search, wholeFacets } from "./search";
import { allPages } from "./testing/allPages";
import { bruteForce } from "./testing/bruteForce";
import { Dice } from "./testing/dice";
import {
  EMOJI,
  randomFindFields,
  randomPosition,
  randomQuery,
  randomText,
} from "./testing/generators";
import { Shelf } from "./testing/shelf";
import { snapshotOf } from "./testing/snapshot";

/** Writes to a fixed set of ids in any order, so children precede parents and trees form cycles. */
function randomWrites(dice: Dice, shelf: Shelf, groupId: string): () => Change {
  const pool = (size: number): string[] => dice.times(size, size, () => dice.uuid());
  const [people, collections, finds, others] = [pool(3), pool(5), pool(20), pool(30)];
  const findId = (): string => dice.pick(finds);
  const makers = {
    collections: () => ({
      id: dice.pick(collections),
      parentId: dice.maybe(0.6, () => dice.pick(collections)),
    }),
    finds: () => {
      const found = dice.maybe(0.5, () => randomPosition(dice));
      const finder = { foundById: dice.pick(people), foundAt: dice.between(1, 12) };
      const place = { foundLat: found?.lat, foundLng: found?.lng };
      return { ...randomFindFields(dice), ...finder, ...place, id: findId() };
    },
    findCollections: () => ({ findId: findId(), collectionId: dice.pick(collections) }),
    reactions: () => ({ findId: findId(), userId: dice.pick(people), emoji: dice.pick(EMOJI) }),
    messages: () => ({ findId: dice.maybe(0.8, findId), text: randomText(dice) }),
    files: () => ({ findId: findId(), name: dice.maybe(0.8, () => `${randomText(dice)}.pdf`) }),
  } satisfies Partial<Record<TableName, () => object>>;
  const tables = [...Object.keys(makers), "finds", "reactions"] as (keyof typeof makers)[];
  return () => {
    const table = dice.pick(tables);
    const record = shelf.make(table, { groupId, id: dice.pick(others), ...makers[table]() });
    return { table, record: dice.chance(0.15) ? tombstoneOf(table, record, 2) : record } as Change;
  };
}

async function expectBruteForceAnswers(dice: Dice, shelf: Shelf, queries: number): Promise<void> {
  const snapshot = await snapshotOf(shelf.db);
  for (let count = 0; count < queries; count++) {
    const query = randomQuery(dice, snapshot, shelf.ana);
    if (snapshot.finds.length > BLOCK_SIZE) query.limit = 100;
    expect(await allPages(query, shelf.search), JSON.stringify(query)).toEqual(
      bruteForce(snapshot, shelf.ana, query),
    );
  }
}

test.each([1, 2, 3, 4])("rows in any order answer as brute force does (seed %d)", async (seed) => {
  const dice = new Dice(seed);
  const shelf = await Shelf.open();
  const [second, foreign] = [dice.uuid(), dice.uuid()];
  await shelf.put("memberships", { groupId: second });
  const writers = [shelf.groupId, second, foreign].map((id) => randomWrites(dice, shelf, id));

  for (let round = 0; round < 20; round++) {
    await shelf.write(dice.times(1, 60, () => dice.pick(writers)()));
    if (dice.chance(0.2)) await tidySearchIndex(shelf.db);
    if (dice.chance(0.1)) {
      await shelf.transact((writer) => writer.forgetGroup(second));
      await shelf.put("memberships", { groupId: second });
    }
    await expectBruteForceAnswers(dice, shelf, 15);
  }
});

test("groups of several blocks answer as brute force does", async () => {
  const dice = new Dice(5);
  const shelf = await Shelf.open();
  const second = (await shelf.put("memberships", { groupId: dice.uuid() })).groupId;
  for (let round = 0; round < 2; round++) {
    const finds = await shelf.putFinds(
      Array.from({ length: BLOCK_SIZE }, (_, at) => ({
        ...(randomFindFields(dice) as object),
        groupId: dice.chance(0.8) ? shelf.groupId : second,
        foundAt: round * 100 + (at >> 3) + dice.between(0, 40),
      })),
    );
    for (const find of dice.times(20, 20, () => dice.pick(finds))) {
      await shelf.put("reactions", { groupId: find.groupId, findId: find.id, emoji: "👍" });
      if (dice.chance(0.5)) await shelf.remove("finds", find);
    }
    await expectBruteForceAnswers(dice, shelf, 30);
  }
});

test("a group's collections are all counted, past the hundred that a facet lists", async () => {
  const shelf = await Shelf.open();
  const [find] = await shelf.putFinds([{}, {}]);
  const values = ["unsorted"];
  for (let count = 0; count < 120; count++) {
    const { id: collectionId } = await shelf.put("collections", {});
    await shelf.put("findCollections", { findId: find?.id, collectionId });
    values.push(collectionId);
  }
  expect(await wholeFacets(shelf.db, shelf.ana, { facets: ["collectionIds"] })).toEqual({
    collectionIds: values.sort().map((value) => ({ value, count: 1 })),
  });
});

test("what one search knew of a person's groups serves no one else, and no later moment", async () => {
  const shelf = await Shelf.open();
  const ben = shelf.newId();
  const seenByBen = async (): Promise<number> => (await search(shelf.db, ben, {})).total;
  await shelf.putFinds([{ title: "Sofa" }]);
  expect(await shelf.titles({})).toEqual(["Sofa"]);
  expect(await seenByBen()).toBe(0);

  await shelf.put("memberships", { userId: ben });
  expect(await seenByBen()).toBe(1);
  await shelf.db.deleteFrom("memberships").where("userId", "=", ben).execute();
  expect(await seenByBen()).toBe(0);
});
