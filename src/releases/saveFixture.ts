// Run once for each release: `bun src/releases/saveFixture.ts`. A saved fixture is never remade.
import { Database } from "bun:sqlite";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { synchronousConnection } from "@finds/core/db/sqlite";
import { createCollection } from "@finds/core/device/actions/collections";
import { answerEvent, createEvent } from "@finds/core/device/actions/events";
import { createFind, deleteFind, toggleReaction } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import { markChatRead, sendMessage } from "@finds/core/device/actions/messages";
import { TABLE_NAMES } from "@finds/core/records/tables";
import { version } from "../../package.json";
import { databasePath } from "../db/open";
import { allRecords } from "../sync/testing/testGroup";
import { joinGroup, openTestDevice, syncAll } from "../sync/testing/testDevice";
import { startTestServer } from "../testing/testServer";

const folder = join(import.meta.dir, version);
if (existsSync(folder)) throw new Error(`Release ${version} has its fixture already.`);

await using server = await startTestServer({ inMemory: false });
const deviceSqlite = new Database(":memory:");
const signedIn = await server.signIn("Ana");
const ana = await openTestDevice(server, signedIn, {
  connection: synchronousConnection(deviceSqlite),
});
const ben = await openTestDevice(server, await server.signIn("Ben"));
const { store } = ana;

const { id: groupId } = await createGroup(store, "Lisbon trip");
await joinGroup(ana, groupId, ben);
const stay = await createCollection(store, { groupId, parentId: null, name: "Stay" });
const hotels = await createCollection(store, { groupId, parentId: stay.id, name: "Hotels" });
const { id: findId } = await createFind(store, {
  groupId,
  collectionIds: [hotels.id],
  fields: {
    type: "product",
    title: "Casa de Belém",
    note: "東京の友達のおすすめ",
    url: "https://www.casa.example/rooms",
    brand: "Acme",
    priceMinor: 12_900,
    currency: "EUR",
    tags: ["roof"],
    lat: 38.7,
    lng: -9.2,
    foundLat: 41.1,
    foundLng: -8.6,
  },
});
await store.write((draft) =>
  draft.create("files", { groupId, findId, name: "booking.pdf", sizeBytes: 1 }),
);
await deleteFind(
  store,
  (await createFind(store, { groupId, fields: { type: "link", title: "Gone" } })).id,
);
const event = await createEvent(store, groupId, { title: "Check-in", startAt: 1, endAt: 2 }, [
  findId,
]);
await syncAll(ana, ben);
for (const each of [ana, ben]) await toggleReaction(each.store, findId, "👍");
await answerEvent(ben.store, event.id, "going");
await sendMessage(ben.store, { groupId, findId, text: "Lovely terrace" });
await markChatRead(store, groupId, 1);
await syncAll(ana, ben);

const records = Object.fromEntries(
  await Promise.all(TABLE_NAMES.map(async (table) => [table, await allRecords(store.db, table)])),
);
await createFind(store, { groupId, fields: { type: "link", title: "Still unsent" } });

const serverCopy = join(server.parts.settings.DATA_DIR, "copy.sqlite");
using live = new Database(databasePath(server.parts.settings.DATA_DIR), { readonly: true });
live.run("vacuum into ?", [serverCopy]);
await Bun.write(join(folder, "server.sqlite.gz"), Bun.gzipSync(await Bun.file(serverCopy).bytes()));
await Bun.write(
  join(folder, "device.sqlite.gz"),
  Bun.gzipSync(new Uint8Array(deviceSqlite.serialize())),
);
await Bun.write(
  join(folder, "contents.generated.json"),
  JSON.stringify({ session: signedIn.session, records }),
);
