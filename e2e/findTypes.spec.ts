import { readFile, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { chooseFile, field, findCard, save, startAdding } from "./support/finds";
import { button } from "./support/screens";
import { expect, expectAccessible, test as base } from "./support/test";
import type { Device } from "./support/test";

const sample = (name: string): string => join(import.meta.dirname, "samples", name);

/** Ana's and Ben's devices, both on their group's finds. */
const test = base.extend<{
  pair: { ana: Device; ben: Device; storedFinds: () => Promise<unknown[]> };
}>({
  pair: async ({ newPerson, openDevice }, provide) => {
    const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
    const path = `/groups/${(await ana.createGroup("Lisbon trip", ben)).id}?segment=finds`;
    await provide({
      ana: await openDevice(ana, { path, permissions: ["microphone"] }),
      ben: await openDevice(ben, { path }),
      storedFinds: () => ana.pull("finds"),
    });
  },
});

async function addFile(
  page: Page,
  type: string,
  file: Parameters<typeof chooseFile>[2],
): Promise<void> {
  await startAdding(page, type);
  await chooseFile(page, /Photo|Video/.test(type) ? "Choose from gallery" : "Choose a file", file);
  await button(page, "Remove the file").waitFor();
  await save(page);
}

test("9. Large file", async ({ pair: { ana, storedFinds } }, info) => {
  const path = info.outputPath("film.mkv");
  await writeFile(path, "");
  await truncate(path, 150 * 1024 * 1024);
  await startAdding(ana.page, "File");
  await chooseFile(ana.page, "Choose a file", path);
  await expect(ana.page.getByText("File too large", { exact: true })).toBeVisible();
  await button(ana.page, "Save").click();
  for (let steps = 0; steps < 2; steps++) await button(ana.page, "Back").click();
  await expect(ana.page.getByText("No finds yet")).toBeVisible();
  expect(await storedFinds()).toEqual([]);
});

test("a place, by search and by pin", async ({ pair: { ana, ben } }) => {
  await startAdding(ana.page, "Place");
  await expectAccessible(ana.page);
  await button(ana.page, "Search or use my position").click();
  await field(ana.page, "Town or saved place").fill("evora");
  await ana.page.getByRole("button", { name: /^.vora, Portugal/ }).click();
  await expect(ana.page.getByText(/Pinned at 38\.5/)).toBeVisible();
  await ana.page.getByRole("group", { name: "Map" }).click({ position: { x: 180, y: 40 } });
  await expect(ana.page.getByText(/Pinned at 38\.8/)).toBeVisible();
  await save(ana.page);

  await findCard(ben.page, "vora").click();
  await expect(ben.page.getByRole("group", { name: "Map" })).toContainText("km");
  await expect(ben.page.locator(".town").first()).toBeAttached();
  await expect(button(ben.page, "Open in Maps")).toBeVisible();
  await expectAccessible(ben.page);
});

test("a contact", async ({ pair: { ana, ben } }) => {
  await startAdding(ana.page, "Contact");
  await field(ana.page, "Name").fill("Rui, the guide");
  await field(ana.page, "Phone").fill("+351 912 345 678");
  await save(ana.page);
  await findCard(ben.page, "Rui, the guide").click();
  await expect(button(ben.page, "+351 912 345 678, Call")).toBeVisible();
  await expectAccessible(ben.page);
  await button(ana.page, "Add").click();
  await expect(button(ana.page, "Contact")).toBeVisible();
  await expectAccessible(ana.page);
});

test("a photo whose upload is cut by a restart goes up afterwards, and lists show it without its bytes", async ({
  pair: { ana, ben },
}) => {
  const downloads: string[] = [];
  ben.page.on(
    "request",
    (request) => request.url().includes("/files/") && downloads.push(request.url()),
  );
  await ana.page.route("**/files", () => {}, { times: 1 });
  await addFile(ana.page, "Photo", sample("photo.jpg"));
  await expect(findCard(ben.page, "photo.jpg").locator("img")).toHaveAttribute(
    "src",
    /^data:image\/jpeg/,
  );
  expect(downloads).toEqual([]);
  await findCard(ben.page, "photo.jpg").click();
  await expect(ben.page.getByText("Not uploaded yet")).toBeVisible();

  await ana.page.reload();
  const picture = ben.page.locator('img[src^="blob:"]');
  await expect(picture).toHaveJSProperty("naturalWidth", 640);
  await expectAccessible(ben.page);

  await button(ben.page, "Back").click();
  await ben.goOffline();
  await findCard(ben.page, "photo.jpg").click();
  await expect(picture).toHaveJSProperty("naturalWidth", 640);
});

test("a video and a PDF", async ({ pair: { ana, ben } }) => {
  await addFile(ana.page, "Video", sample("clip.mp4"));
  await addFile(ana.page, "Document", sample("ticket.pdf"));
  await findCard(ben.page, "clip.mp4").click();
  await expect(ben.page.locator("video")).toHaveJSProperty("videoWidth", 320);
  await expectAccessible(ben.page);
  await button(ben.page, "Back").click();
  await findCard(ben.page, "ticket.pdf").click();
  await expect(ben.page.getByTitle("Document")).toHaveAttribute("src", /^blob:/);
});

test("audio, chosen and recorded", async ({ pair: { ana, ben } }) => {
  await addFile(ana.page, "Audio", sample("tune.wav"));
  await startAdding(ana.page, "Audio");
  await button(ana.page, "Record").click();
  await ana.page.getByRole("button", { name: /^Stop recording 0:0[2-9]/ }).click();
  await button(ana.page, "Remove the file").waitFor();
  await save(ana.page);

  for (const title of ["tune.wav", "Recording"]) {
    await findCard(ben.page, title).click();
    await button(ben.page, "Play").click();
    await expect(ben.page.getByText(/^0:0[1-9]/)).toBeVisible();
    await expectAccessible(ben.page);
    await button(ben.page, "Back").click();
  }
});

test("any file downloads with its bytes and name, and a page never runs", async ({
  pair: { ana, ben },
}) => {
  const name = "旅程 final.html";
  const buffer = Buffer.from("<script>localStorage.ran = 1</script>");
  await addFile(ana.page, "File", { name, mimeType: "text/html", buffer });
  await findCard(ben.page, name).click();
  await expect(ben.page.getByText("localStorage.ran")).toBeVisible();
  const [download] = await Promise.all([
    ben.page.waitForEvent("download"),
    button(ben.page, "Download").click(),
  ]);
  expect([download.suggestedFilename(), await readFile(await download.path())]).toEqual([
    name,
    buffer,
  ]);
  expect(await ben.page.evaluate("localStorage.ran")).toBeUndefined();
});
