import { placeEraserFor } from "@finds/core/uploads/erasePlace";
import { screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { Image } from "expo-image";
import { fileAt, saveFileFind, textAt } from "@/testing/phoneFiles";
import { renderApp, SERVER_URL, signedInStore } from "@/testing/renderApp";
import { answer } from "@/testing/standIns/network";
import { openCopy, openFileShelf, removeAccountFiles } from "./files";
import { attach } from "./pickers";

afterEach(() => jest.restoreAllMocks());

test("a waiting upload goes out after the documents folder has moved", async () => {
  const store = await signedInStore();
  const find = await saveFileFind(store, "plan.pdf", "The plan");
  await store.db.deleteFrom("outbox").execute();
  const moved = new Directory("file:///updated/Documents");
  moved.create({ intermediates: true });
  new Directory(Paths.document, "files").moveSync(moved);
  jest.spyOn(Paths, "document", "get").mockReturnValue(moved);

  let sent: unknown;
  let reply = (): void => {};
  jest.spyOn(File.prototype, "upload").mockImplementation(async function (this: File, url, how) {
    sent = { url, text: this.textSync(), ...how };
    how?.onProgress?.({ bytesSent: 1, totalBytes: 4 });
    await new Promise<void>((resolve) => (reply = resolve));
    return { status: 200, body: "{}", headers: {} };
  });
  const page = { changes: {}, cursor: "1", hasMore: false, remaining: 0, epoch: "1" };
  const access = { revokedGroupIds: [], revokedAt: {} };
  answer("GET /sync/pull", () => ({ ...page, ...access, serverTime: Date.now() }));
  await renderApp(`/finds/${find.id}`);

  expect(await screen.findByText("Uploading 25%")).toBeVisible();
  reply();
  const uploads = store.db.selectFrom("uploads").select("state");
  await waitFor(async () => expect(await uploads.execute()).toEqual([{ state: "done" }]));
  expect(sent).toMatchObject({
    url: `${SERVER_URL}/files`,
    text: "The plan",
    uploadType: UploadType.MULTIPART,
    parameters: { id: find.fileId },
    headers: { authorization: "Bearer session" },
  });
});

test("a video's place is blanked in the copy, and stays in the original", async () => {
  const video = (place: string): string =>
    `\0\0\0\tmdat.\0\0\0\x1amoov\0\0\0\x12udta\0\0\0\n${place}`;
  const picked = await attach({ uri: fileAt("tram.mp4", video("loci38")) });
  await openFileShelf("video").put("id", picked, placeEraserFor(picked.mime));
  expect(textAt((await openCopy("video", { ...picked, id: "id" })).uri)).toBe(video("free\0\0"));
  expect(textAt(picked.uri)).toBe(video("loci38"));
});

test("making a thumbnail leaves no file behind", async () => {
  const { thumbnail } = await attach({ uri: fileAt("tram.jpg", "pixels") });
  expect(thumbnail).toBe("data:image/jpeg;base64,c21hbGw=");
  expect(new File(Paths.cache, "manipulated.jpg").exists).toBe(false);
});

test("an account's pictures leave the image cache with its files", async () => {
  const clear = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  await removeAccountFiles("gone");
  expect(clear).toHaveBeenCalled();
});

describe("a download", () => {
  const file = { id: "file", name: "plan.pdf", mime: "application/pdf", sizeBytes: 8 };
  const transfer = { url: SERVER_URL, headers: {}, signal: new AbortController().signal };
  const download = (account: string): Promise<unknown> =>
    openFileShelf(account).download(file, { ...transfer, onProgress() {} });
  const serve = (content: string): unknown =>
    jest
      .spyOn(File, "downloadFileAsync")
      .mockImplementation(async (_url, { uri }) => new File(fileAt(uri, content)));

  test("is kept when it is whole", async () => {
    serve("The plan");
    await download("whole");
    expect(textAt((await openCopy("whole", file)).uri)).toBe("The plan");
  });

  test("leaves nothing when it is cut", async () => {
    serve("The");
    await expect(download("cut")).rejects.toThrow("not the file");
    expect(await openFileShelf("cut").ids()).toEqual([]);
    expect(new File(Paths.cache, "file.part").exists).toBe(false);
  });

  test.each([
    ["iOS", "Unable to download a file: response has status 401"],
    ["Android", "Unable to download a file: response has status: 401"],
  ])("reports a refusal as %s words it", async (_platform, message) => {
    jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error(message));
    expect(await download("refused")).toMatchObject({ status: 401 });
  });
});
