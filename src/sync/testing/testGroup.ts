import { createFind } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import { anyTable, recordFromRow } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import type { Find, Records, TableName } from "@finds/core/records/types";
import { manualClock } from "@finds/core/testing/manualClock";
import type { ManualClock } from "@finds/core/testing/manualClock";
import { createTestApp } from "../../testing/testServer";
import type { TestApp } from "../../testing/testServer";
import { joinGroup, openTestDevice, withoutTimers } from "./testDevice";
import type { TestDevice } from "./testDevice";

export interface TestGroup extends AsyncDisposable {
  server: TestApp;
  clock: ManualClock;
  groupId: string;
  /** The owner. */
  ana: TestDevice;
  ben: TestDevice;
  /** Another device, signed in as this person, whose clock is `skewMs` ahead. */
  deviceOf(name: string, skewMs?: number): Promise<TestDevice>;
  save(device: TestDevice, title: string, collectionIds?: string[]): Promise<Find>;
}

/** Ana and Ben in "Lisbon trip", each on a synced device. */
export async function testGroup(): Promise<TestGroup> {
  const clock = manualClock();
  const server = await createTestApp({ now: () => clock.now() });
  const deviceOf = async (name: string, skewMs = 0): Promise<TestDevice> =>
    openTestDevice(server, await server.signIn(name), {
      clock: withoutTimers(() => clock.now() + skewMs),
    });
  const [ana, ben] = [await deviceOf("Ana"), await deviceOf("Ben")];
  const { id: groupId } = await createGroup(ana.store, "Lisbon trip");
  await joinGroup(ana, groupId, ben);
  await ana.sync();
  return {
    server,
    clock,
    groupId,
    ana,
    ben,
    deviceOf,
    save: ({ store }, title, collectionIds) =>
      createFind(store, { groupId, collectionIds, fields: { type: "link", title } }),
    [Symbol.asyncDispose]: () => server.stop(),
  };
}

/** Every live record of a table, by id. */
export async function allRecords<Table extends TableName>(
  db: Db,
  table: Table,
): Promise<Records[Table][]> {
  const rows = await anyTable(db)
    .selectFrom(table as TableName)
    .selectAll()
    .orderBy("id")
    .execute();
  return rows.map((row) => recordFromRow(table, row));
}

export async function titlesOn({ store }: TestDevice): Promise<string[]> {
  return (await allRecords(store.db, "finds")).map((find) => find.title).toSorted();
}
