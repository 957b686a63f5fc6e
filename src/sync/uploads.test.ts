import { afterEach, beforeEach, expect, test } from "bun:test";
import { deleteFind } from "@finds/core/device/actions/finds";
import { createGroup, deleteGroup } from "@finds/core/device/actions/groups";
import { blankFindForm, newFindSchema } from "@finds/core/finds/form";
import { saveFinds } from "@finds/core/finds/save";
import type { Destinations } from "@finds/core/finds/save";
import type { Find } from "@finds/core/records/types";
import { LocalFiles } from "@finds/core/uploads/localFiles";
import { STALL_MS } from "@finds/core/uploads/transfer";
import { UploadQueue } from "@finds/core/uploads/uploadQueue";
import { attachmentOf, memoryShelf } from "./testing/memoryShelf";
import type { MemoryShelf } from "./testing/memoryShelf";
import { allRecords, testGroup } from "./testing/testGroup";
import type { TestGroup } from "./testing/testGroup";
import { offline, online, openTestDevice, syncAll } from "./testing/testDevice";
import type { Link, TestDevice } from "./testing/testDevice";

const MINUTE = 60_000;
let group: TestGroup;
let ana: TestDevice;
let shelf: MemoryShelf;
let files: LocalFiles;
let queue: UploadQueue;
let stop: () => void;
let sent: number;

function launch(): void {
  files = new LocalFiles(ana.store, ana.api, shelf);
  queue = new UploadQueue(ana.store, ana.api, ana.syncer, files);
  stop = queue.start();
}

/** Counts uploads and passes them to `link`; sync goes through untouched. */
function onUpload(link: Link): void {
  ana.link = (url, deliver) => (url.endsWith("/files") ? (sent++, link(url, deliver)) : deliver());
}

async function save(destinations: Destinations = { [group.groupId]: [] }): Promise<Find> {
  const content = newFindSchema.parse({ ...blankFindForm("file", "EUR"), fileName: "notes.txt" });
  const attachment = attachmentOf("Tram 28");
  return (await saveFinds(ana.store, files, { content, destinations, attachment }))[0] as Find;
}

async function syncAndUpload(): Promise<void> {
  await ana.syncer.sync();
  await queue.wake();
}

const states = async (): Promise<string[]> =>
  (await ana.store.db.selectFrom("uploads").select("state").execute()).map((row) => row.state);
const diskFull: Link = async () =>
  Response.json({ error: { code: "storage_full", message: "Full" } }, { status: 507 });

beforeEach(async () => {
  group = await testGroup();
  ana = await openTestDevice(group.server, await group.server.signIn("Ana"), {
    clock: group.clock,
  });
  await ana.sync();
  shelf = memoryShelf(group.server, ana);
  sent = 0;
  onUpload(online);
  launch();
});

afterEach(async () => {
  stop();
  ana.syncer.stop();
  await group.server.stop();
});

test("a file saved offline goes after a restart, and another member keeps it once opened", async () => {
  ana.link = offline;
  await save();
  await syncAndUpload();
  stop();
  await ana.restart();
  launch();
  onUpload(online);
  const shares: (number | null)[] = [];
  const [file] = await allRecords(ana.store.db, "files");
  if (!file) throw new Error("No file record");
  queue.progressChanged.subscribe(() => shares.push(queue.progressOf(file.id)));
  await syncAndUpload();
  await syncAndUpload();
  expect({ sent, shares, left: await states() }).toEqual({
    sent: 1,
    shares: [0, 0.5, null],
    left: [],
  });

  const { ben } = group;
  await ben.sync();
  const bensShelf = memoryShelf(group.server, ben);
  await new LocalFiles(ben.store, ben.api, bensShelf).fetch(file);
  ben.link = offline;
  await new LocalFiles(ben.store, ben.api, bensShelf).fetch(file);
  expect(new TextDecoder().decode(bensShelf.copies.get(file.id))).toBe("Tram 28");
});

test("the bytes wait until the server has the file's record", async () => {
  await save();
  await queue.wake();
  expect(sent).toBe(0);
  await syncAndUpload();
  expect(sent).toBe(1);
});

test("a failure is tried again after 1, 4 and 16 minutes, and then only when asked", async () => {
  onUpload(diskFull);
  const { fileId } = await save();
  await syncAndUpload();
  for (const [index, minutes] of [1, 4, 16].entries()) {
    group.clock.advance(minutes * MINUTE - 1);
    await queue.wake();
    expect(sent).toBe(index + 1);
    // Only the queue's own timer starts this one.
    const started = new Promise((resolve) => queue.progressChanged.subscribe(resolve));
    group.clock.advance(1);
    await started;
    await queue.wake();
    expect(sent).toBe(index + 2);
  }
  group.clock.advance(600 * MINUTE);
  await syncAndUpload();
  expect([sent, await states()]).toEqual([4, ["failed"]]);
  onUpload(online);
  await queue.retry(fileId ?? "");
  expect(await states()).toEqual(["done"]);
});

test("an upload waits out a file store that is down, for however long", async () => {
  const error = { code: "unavailable", message: "Down" };
  onUpload(async () => Response.json({ error }, { status: 503 }));
  await save();
  for (let tries = 1; tries <= 6; tries++) {
    await syncAndUpload();
    expect([sent, await states()]).toEqual([tries, ["pending"]]);
    if (tries === 6) onUpload(online);
    group.clock.advance(MINUTE);
  }
  await syncAndUpload();
  expect(await states()).toEqual(["done"]);
});

test.each<[string, Link]>([
  ["a lost network", offline],
  ["a captive portal", async () => new Response("<html>Log in</html>")],
])("%s uses up no attempt and isn't taken for success", async (_name, link) => {
  await save();
  await ana.sync();
  ana.link = link;
  await queue.wake();
  expect(await states()).toEqual(["pending"]);
  onUpload(online);
  await syncAndUpload();
  expect([sent, await states()]).toEqual([1, ["done"]]);
});

test("a lost reply isn't followed by a second upload", async () => {
  onUpload((url, deliver) => deliver().then(() => offline(url, deliver)));
  await save();
  await syncAndUpload();
  group.clock.advance(MINUTE);
  await syncAndUpload();
  expect([sent, await states()]).toEqual([1, []]);
});

test("a stalled upload gives way", async () => {
  onUpload(() => new Promise(() => queueMicrotask(() => group.clock.advance(STALL_MS))));
  await save();
  await syncAndUpload();
  const upload = await ana.store.db.selectFrom("uploads").selectAll().executeTakeFirst();
  expect(upload).toMatchObject({ state: "pending", attempts: 1 });
});

test("bytes that the server no longer has are sent again", async () => {
  await save();
  await syncAndUpload();
  await syncAndUpload();
  // What a device is left with after pulling from a restored server.
  await ana.store.db.updateTable("files").set({ uploadedAt: null }).execute();
  await queue.wake();
  expect(sent).toBe(2);
});

test("each group gets its own copy, which goes with its find or its group", async () => {
  const flat = await createGroup(ana.store, "New flat");
  const find = await save({ [group.groupId]: [], [flat.id]: [] });
  await files.sweep();
  expect(shelf.copies.size).toBe(2);
  await deleteFind(ana.store, find.id);
  await files.sweep();
  expect(shelf.copies.size).toBe(1);
  await deleteGroup(ana.store, flat.id);
  await syncAll(ana);
  await files.sweep();
  await queue.wake();
  expect([shelf.copies.size, sent, await states()]).toEqual([0, 0, []]);
});

test("a save that one group refuses leaves no find and no copy", async () => {
  await expect(save({ [group.groupId]: [], [crypto.randomUUID()]: [] })).rejects.toThrow("member");
  expect([shelf.copies.size, await allRecords(ana.store.db, "finds")]).toEqual([0, []]);
});
