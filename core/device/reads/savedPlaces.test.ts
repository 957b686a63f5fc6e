import { beforeEach, expect, spyOn, test } from "bun:test";
import type { SqliteConnection } from "../../db/sqlite";
import type { Find } from "../../records/types";
import { memoryConnection } from "../../testing/memoryDatabase";
import { createFind, editFind } from "../actions/finds";
import { createGroup } from "../actions/groups";
import { openDeviceStore } from "../store";
import type { DeviceStore } from "../store";
import { matchSavedPlaces, savedPlaces } from "./savedPlaces";

const newId = (): string => crypto.randomUUID();

let connection: SqliteConnection;
let store: DeviceStore;
let groupId: string;

beforeEach(async () => {
  let time = 1000;
  const clock = { now: () => time++, after: () => () => {} };
  connection = memoryConnection();
  store = await openDeviceStore({ connection, userId: newId(), clock, newId });
  groupId = (await createGroup(store, "Trip")).id;
});

function savePlace(title: string, placeName?: string): Promise<Find> {
  const fields = { type: "place", title, placeName, lat: 1, lng: 2 } as const;
  return createFind(store, { groupId, fields });
}

async function namesFor(typed: string): Promise<string[]> {
  return matchSavedPlaces(await savedPlaces(store), typed).map(({ name }) => name);
}

test("whole names come first, then their starts, then later words, each newest first", async () => {
  await savePlace("Hotel", "Café");
  for (const title of ["Cafeteria", "Old café", "Decafe", "Café do café"]) await savePlace(title);
  expect(await namesFor(" CAFE")).toEqual(["Café", "Café do café", "Cafeteria", "Old café"]);
  expect(await namesFor("")).toHaveLength(6);
});

test("places are read again only after a write", async () => {
  const { id } = await savePlace("Casa Azul");
  await namesFor("c");
  const query = spyOn(connection, "query");
  expect(await namesFor("ca")).toEqual(["Casa Azul"]);
  expect(query).not.toHaveBeenCalled();
  await editFind(store, id, { title: "Casa Verde" });
  expect(await namesFor("ca")).toEqual(["Casa Verde"]);
});

test("a failed read isn't remembered", async () => {
  await savePlace("Casa Azul");
  spyOn(connection, "query").mockRejectedValueOnce(new Error("disk I/O error") as never);
  expect(await namesFor("ca").catch(String)).toBe("Error: disk I/O error");
  expect(await namesFor("ca")).toEqual(["Casa Azul"]);
});
