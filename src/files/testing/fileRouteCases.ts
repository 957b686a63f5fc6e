import { afterEach, beforeEach, describe, expect, spyOn, test } from "bun:test";
import type { PullReply } from "@finds/core/api/shapes";
import { liveRecord } from "@finds/core/db/records";
import { LIMITS } from "@finds/core/records/limits";
import { parse } from "content-disposition";
import {
  announceFile,
  deleteFindOf,
  downloadText,
  formWith,
  openUpload,
  pushAll,
  storeFile,
} from "./uploads";
import type { AnnouncedFile, OpenUpload } from "./uploads";
import type { Person } from "../../testing/caller";
import { eventually } from "../../testing/eventually";
import { groupOf, removeMember } from "../../testing/records";
import { startTestServer } from "../../testing/testServer";
import type { TestServer } from "../../testing/testServer";

export interface StoreUnderTest {
  /** Settings that point a server at an empty store. */
  emptyStore(): Promise<Record<string, string>>;
  storedIds(server: TestServer): Promise<string[]>;
  /** A longer download comes in chunks, without a Content-Length. */
  longestStated: number;
}

/** What the file routes do, wherever the bytes are kept. */
export function testFileRoutes(store: StoreUnderTest): void {
  let server: TestServer;
  let ana: Person;
  let ben: Person;
  let groupId: string;

  beforeEach(async () => {
    server = await startTestServer({ env: await store.emptyStore() });
    [ana, ben] = [await server.signIn("Ana"), await server.signIn("Ben")];
    groupId = await groupOf(ana, ben);
  });
  afterEach(() => server.stop());

  const inStore = (): Promise<string[]> => store.storedIds(server);
  const storeSettlesOn = (names: string[]): Promise<void> =>
    eventually(async () => expect(await inStore()).toEqual(names));
  const uploadedAt = async ({ id }: AnnouncedFile): Promise<number | null | undefined> =>
    (await liveRecord(server.parts.db, "files", id))?.uploadedAt;

  async function halfUploaded(
    author: Person,
  ): Promise<[AnnouncedFile, OpenUpload, Promise<unknown>]> {
    const stage = spyOn(server.parts.files, "stage");
    const file = await announceFile(author, groupId, { sizeBytes: 10 });
    const upload = openUpload(server.url, author, file.id);
    upload.send("first");
    await eventually(() => expect(stage).toHaveBeenCalled());
    return [file, upload, Promise.allSettled([stage.mock.results[0]?.value])];
  }

  describe("uploading", () => {
    test("members hear of it and pull uploadedAt", async () => {
      const file = await announceFile(ana, groupId, { sizeBytes: 5 });
      const { cursor } = await ben.ok<PullReply>("GET", "/sync/pull");
      const told: string[] = [];
      server.parts.signals.subscribe((signal) => {
        if (signal.type === "changed") told.push(...signal.userIds);
      });
      const reply = await ana.ok<object>("POST", "/files", formWith(file.id, "hello"));
      expect(reply).toEqual({ uploadedAt: expect.any(Number) });
      expect(told).toContain(ben.id);
      const { changes } = await ben.ok<PullReply>("GET", `/sync/pull?since=${cursor}`);
      expect(changes.files).toMatchObject([{ id: file.id, ...reply }]);
    });

    test.each([0, LIMITS.fileBytes])("%d bytes with no type are accepted", async (sizeBytes) => {
      const bytes = Buffer.alloc(sizeBytes, "0123456\r\n--");
      const { id } = await announceFile(ana, groupId, { sizeBytes, name: "IMG_1.HEIC", mime: "" });
      await ana.ok("POST", "/files", formWith(id, bytes));
      const download = await ben.call("GET", `/files/${id}`);
      expect(download.headers.get("content-length")).toBe(
        sizeBytes <= store.longestStated ? String(sizeBytes) : null,
      );
      expect(Bun.hash(await download.bytes())).toBe(Bun.hash(bytes));
    });

    test.each([
      [5, 6, 413, "File too large"],
      [LIMITS.fileBytes, LIMITS.fileBytes + 1, 413, "File too large"],
      [LIMITS.fileBytes, LIMITS.fileBytes + 2 ** 20, 413, "at most 100 MB"],
      [5, 4, 400, "Got 4 bytes"],
    ])("a record of %d bytes refuses %d", async (sizeBytes, sent, status, message) => {
      const file = await announceFile(ana, groupId, { sizeBytes });
      const refusal = await ana.refused("POST", "/files", formWith(file.id, new Uint8Array(sent)));
      expect(refusal).toMatchObject({ status, message: expect.stringContaining(message) });
      expect([await inStore(), await uploadedAt(file)]).toEqual([[], null]);
    });

    test("a repeat succeeds and changes nothing", async () => {
      const file = await storeFile(ana, groupId, "first");
      const first = await uploadedAt(file);
      expect(await ana.ok<object>("POST", "/files", formWith(file.id, "other"))).toEqual({
        uploadedAt: first,
      });
      expect(await downloadText(ben, file.id)).toBe("first");
    });

    test("of two at once, the first to finish stays", async () => {
      const [file, slow] = await halfUploaded(ana);
      await ana.ok("POST", "/files", formWith(file.id, "the winner"));
      slow.send(" lost");
      expect((await slow.finish()).status).toBe(200);
      expect([await inStore(), await downloadText(ben, file.id)]).toEqual([
        [file.id],
        "the winner",
      ]);
    });

    test("only the find's author may, not even the group's owner", async () => {
      const { id } = await announceFile(ben, groupId, { sizeBytes: 1 });
      const refusals = [ana, await server.signIn("Eve"), server.visitor].map((person) =>
        person.refused("POST", "/files", formWith(id, "x")),
      );
      expect(await Promise.all(refusals)).toMatchObject([
        { status: 403, code: "forbidden" },
        { status: 403, code: "not_a_member" },
        { status: 401 },
      ]);
      expect(await inStore()).toEqual([]);
    });

    test("a malformed request is told what is wrong", async () => {
      const { id } = await announceFile(ana, groupId, { sizeBytes: 1 });
      const [noFile, idLast] = [formWith(id, "x"), formWith(id, "x")];
      noFile.delete("file");
      idLast.delete("id");
      idLast.set("id", id);
      const bodies = [{ id }, noFile, idLast, formWith("../x", "x"), formWith(groupId, "x")];
      const refusals = await Promise.all(bodies.map((body) => ana.refused("POST", "/files", body)));
      expect(refusals.map(({ status, message }) => `${status} ${message}`)).toEqual([
        "400 Send multipart/form-data with the fields id and file.",
        "400 file: The form has no file",
        "400 id: Send this field before the file",
        "400 id: Must be a UUID",
        "404 This file was deleted, or hasn't been synced yet.",
      ]);
    });
  });

  describe("an upload leaves nothing behind", () => {
    test("when the connection drops, and a retry works", async () => {
      const [file, upload, staging] = await halfUploaded(ana);
      upload.hangUp();
      await staging;
      expect([await inStore(), await uploadedAt(file)]).toEqual([[], null]);
      await ana.ok("POST", "/files", formWith(file.id, "second try"));
      expect(await downloadText(ben, file.id)).toBe("second try");
    });

    test("when the form is cut short", async () => {
      const [file, upload] = await halfUploaded(ana);
      upload.send(" half");
      expect((await upload.endEarly()).status).toBe(400);
      expect([await inStore(), await uploadedAt(file)]).toEqual([[], null]);
    });

    test("when its find is deleted meanwhile", async () => {
      const [file, upload] = await halfUploaded(ana);
      await deleteFindOf(ana, file);
      upload.send(" half");
      expect([(await upload.finish()).status, await inStore()]).toEqual([404, []]);
    });

    test("when its author is removed meanwhile", async () => {
      const [, upload] = await halfUploaded(ben);
      await removeMember(ana, ben, groupId);
      upload.send(" half");
      expect([(await upload.finish()).status, await inStore()]).toEqual([403, []]);
    });
  });

  describe("downloading", () => {
    test.each(['旅程 "final".pdf', "Évora 100%25.pdf", "a\r\nSet-Cookie: b.pdf"])(
      "keeps the name %j",
      async (name) => {
        const { id } = await storeFile(ana, groupId, "%PDF", { name, mime: "application/pdf" });
        const reply = await ben.call("GET", `/files/${id}`);
        expect(parse(reply.headers.get("content-disposition") ?? "")).toMatchObject({
          type: "attachment",
          parameters: { filename: name },
        });
        expect(reply.headers.get("content-type")).toBe("application/pdf");
        expect(await reply.text()).toBe("%PDF");
      },
    );

    test.each([
      ["bytes=0-3", 206, "bytes 0-3/10", "0123"],
      ["bytes=7-", 206, "bytes 7-9/10", "789"],
      ["bytes=-2", 206, "bytes 8-9/10", "89"],
      ["bytes=8-99", 206, "bytes 8-9/10", "89"],
      ["bytes=10-", 416, "bytes */10", ""],
      ["bytes=-99", 206, "bytes 0-9/10", "0123456789"],
      ["bytes=-0", 416, "bytes */10", ""],
      ["bytes=5-2", 200, null, "0123456789"],
      ["bytes=0-1,4-5", 200, null, "0123456789"],
      ["pages=1", 200, null, "0123456789"],
    ])("Range: %s", async (range, status, contentRange, text) => {
      const { id } = await storeFile(ana, groupId, "0123456789");
      for (const origin of [server.url, "chrome-extension://abc"]) {
        const reply = await ben.call("GET", `/files/${id}`, undefined, { range, origin });
        expect([reply.status, reply.headers.get("content-range"), await reply.text()]).toEqual([
          status,
          contentRange,
          text,
        ]);
      }
    });

    test("HEAD gives the headers of GET", async () => {
      const { id } = await storeFile(ana, groupId, "0123456789", { name: "a.pdf" });
      const headersOf = async (method: "GET" | "HEAD"): Promise<Record<string, string>> => {
        const { headers } = await ben.call(method, `/files/${id}`);
        return { ...Object.fromEntries(headers), date: "" };
      };
      expect(await headersOf("HEAD")).toEqual(await headersOf("GET"));
      expect(await headersOf("HEAD")).toMatchObject({ "content-length": "10" });
    });

    test.each(["text/html", "IMAGE/SVG+XML", "application/xhtml+xml", "image/png, text/html"])(
      "%s can't run as a page",
      async (mime) => {
        const { id } = await storeFile(ana, groupId, "<script>1</script>", { mime });
        const { headers } = await ben.call("GET", `/files/${id}`);
        expect(Object.fromEntries(headers)).toMatchObject({
          "content-type": "application/octet-stream",
          "content-disposition": "attachment",
          "content-security-policy": "sandbox; default-src 'none'",
          "x-content-type-options": "nosniff",
        });
      },
    );

    test("is for present members only", async () => {
      const { id } = await storeFile(ben, groupId, "secret");
      await removeMember(ana, ben, groupId);
      expect(await ben.refused("GET", `/files/${id}`)).toMatchObject({ code: "not_a_member" });
      expect(await server.visitor.refused("GET", `/files/${id}`)).toMatchObject({ status: 401 });
      expect(await downloadText(ana, id)).toBe("secret");
    });

    test("says why there are no bytes", async () => {
      const waiting = await announceFile(ana, groupId, { sizeBytes: 1 });
      const lost = await storeFile(ana, groupId, "x");
      await server.parts.files.remove(lost.id);
      const refusals = [waiting, lost].map(({ id }) => ben.refused("GET", `/files/${id}`));
      expect(await Promise.all(refusals)).toMatchObject([
        { status: 404, message: "This file hasn't been uploaded yet." },
        { status: 404, message: "This file is missing from the server's storage." },
      ]);
    });
  });

  test("bytes go with their find, and with their group", async () => {
    const [gone, kept] = [await storeFile(ana, groupId, "a"), await storeFile(ben, groupId, "b")];
    await deleteFindOf(ana, gone);
    expect(await ben.refused("GET", `/files/${gone.id}`)).toMatchObject({ status: 404 });
    await storeSettlesOn([kept.id]);
    const group = { id: groupId, ownerId: ana.id, deleted: true };
    await pushAll(ana, [{ table: "groups", record: group }]);
    await storeSettlesOn([]);
  });
}
