import { afterEach, beforeEach, expect, spyOn, test } from "bun:test";
import { editFind } from "@finds/core/device/actions/finds";
import { fillLinkDetails } from "@finds/core/device/linkDetails";
import { blankFindForm, newFindSchema } from "@finds/core/finds/form";
import type { FindFormValues } from "@finds/core/finds/form";
import { reviseFind, saveFinds } from "@finds/core/finds/save";
import { LocalFiles } from "@finds/core/uploads/localFiles";
import { memoryShelf } from "./testing/memoryShelf";
import { allRecords, testGroup } from "./testing/testGroup";
import type { TestGroup } from "./testing/testGroup";
import { offline, syncAll } from "./testing/testDevice";
import type { Link } from "./testing/testDevice";

const LAMP = { title: "Arc lamp", brand: "Acme", priceMinor: 4000, currency: "EUR" };
const withShop: Link = async (url, deliver) =>
  url.includes("/meta") ? Response.json(LAMP) : deliver();
let group: TestGroup;

/** Ben saves, so that Ana, the owner, may edit too. */
async function saveLink(typed: Partial<FindFormValues> = {}): Promise<string> {
  const { ben, server, groupId } = group;
  const files = new LocalFiles(ben.store, ben.api, memoryShelf(server, ben));
  const form = { ...blankFindForm("link", "GBP"), url: "shop.example/lamp", ...typed };
  const saving = { content: newFindSchema.parse(form), destinations: { [groupId]: [] } };
  return (await saveFinds(ben.store, files, saving))[0]?.id ?? "";
}

/** Resolves to the find as Ana then sees it. */
async function reconnect(): Promise<unknown> {
  const { ana, ben } = group;
  ben.link = withShop;
  await syncAll(ana, ben);
  await fillLinkDetails(ben.store, ben.api);
  await syncAll(ben, ana);
  return (await allRecords(ana.store.db, "finds"))[0];
}

beforeEach(async () => void (group = await testGroup()));
afterEach(() => group.server.stop());

test("a link saved offline fills in on reconnect, also when its title was cut", async () => {
  await saveLink({ url: `shop.example/${"x".repeat(300)}` });
  group.ben.link = offline;
  await expect(fillLinkDetails(group.ben.store, group.ben.api)).rejects.toThrow("Can't reach");
  await group.ben.restart();
  expect(await reconnect()).toMatchObject(LAMP);
});

test("a filled link costs later syncs no write, until its watch ends", async () => {
  const { ben, clock } = group;
  await saveLink();
  await reconnect();
  const write = spyOn(ben.store, "write");
  await fillLinkDetails(ben.store, ben.api);
  expect(write).not.toHaveBeenCalled();

  clock.advance(31 * 86_400_000);
  await fillLinkDetails(ben.store, ben.api);
  expect(await ben.store.db.selectFrom("linkLookups").selectAll().execute()).toEqual([]);
});

test("what the person typed stays", async () => {
  await saveLink({ title: "For the hall", price: "0" });
  const kept = { title: "For the hall", priceMinor: 0, currency: "GBP" };
  expect(await reconnect()).toMatchObject({ ...kept, brand: "Acme" });
});

test("an earlier edit that arrives later beats the fill, which is then made again", async () => {
  const { ana, ben, clock } = group;
  const id = await saveLink();
  await syncAll(ben, ana);
  clock.advance(1000);
  await editFind(ana.store, id, { note: "Too tall?" });
  clock.advance(60_000);
  ben.link = withShop;
  await fillLinkDetails(ben.store, ben.api);
  await ben.sync();
  expect(await reconnect()).toMatchObject({ ...LAMP, note: "Too tall?" });
});

test("a detail that someone clears afterwards stays cleared", async () => {
  const id = await saveLink();
  await reconnect();
  await editFind(group.ana.store, id, { brand: null });
  expect(await reconnect()).toMatchObject({ title: "Arc lamp", brand: null });
});

test("so does the only detail, cleared on the saving device", async () => {
  const id = await saveLink({ title: "Lamp", price: "30" });
  await reconnect();
  await reviseFind(group.ben.store, id, {
    changes: { brand: null },
    filedBefore: [],
    filedNow: [],
  });
  expect(await reconnect()).toMatchObject({ brand: null });
});
