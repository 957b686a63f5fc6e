import { expect, test } from "bun:test";
import { createCollection } from "@finds/core/device/actions/collections";
import { createFind, deleteFind } from "@finds/core/device/actions/finds";
import { testGroup } from "../sync/testing/testGroup";

test("lists a member's groups with their collections as an outline", async () => {
  await using group = await testGroup();
  const { server, groupId, ana } = group;
  const stay = await createCollection(ana.store, { groupId, name: "Stay", parentId: null });
  const eat = await createCollection(ana.store, { groupId, name: "Eat", parentId: null });
  const hotels = await createCollection(ana.store, { groupId, name: "Hotels", parentId: stay.id });
  await ana.sync();

  const groupsOf = async (name: string): Promise<unknown> =>
    (await server.signIn(name)).ok("GET", "/saving/groups");
  const collections = [stay, hotels, eat].map(({ id, name, depth }) => ({ id, name, depth }));
  expect(await groupsOf("Ben")).toEqual({
    groups: [{ id: groupId, name: "Lisbon trip", collections }],
  });
  expect(await groupsOf("Stranger")).toEqual({ groups: [] });
});

test("tells members, and only them, that a page is saved", async () => {
  await using group = await testGroup();
  const { server, groupId, ana } = group;
  const url = "https://www.shop.example/lamp?size=2&utm_source=mail";
  const find = await createFind(ana.store, {
    groupId,
    fields: { type: "link", title: "Lamp", url },
  });
  await ana.sync();

  const check = async (name: string, page: string): Promise<unknown> =>
    (await server.signIn(name)).ok("POST", "/saving/check", { url: page });
  expect(await check("Ben", "https://shop.example/lamp?size=2")).toEqual({
    saved: [{ findId: find.id, groupId }],
  });
  expect(await check("Ben", "https://shop.example/lamp?size=3")).toEqual({ saved: [] });
  expect(await check("Stranger", url)).toEqual({ saved: [] });

  await deleteFind(ana.store, find.id);
  await ana.sync();
  expect(await check("Ben", url)).toEqual({ saved: [] });
});
