import { join } from "node:path";
import { chooseFile, field, findCard, save, startAdding } from "../support/finds";
import { button } from "../support/screens";
import { LONG, test } from "./crowdedGroup";
import { inspect } from "./inspect";

test("a find and its sheets", async ({ crowded }) => {
  const { page } = await crowded.open("segment=finds");
  await inspect(page, "group finds", LONG.find);
  await findCard(page, "Sunset viewpoint").click();
  await page.locator(".town").first().waitFor({ state: "attached" });
  await inspect(page, "find place", "Open in Maps");
  await button(page, "Back").click();
  await findCard(page, LONG.find).click();
  await inspect(page, "find product", "Found near");
  await field(page, "Add a comment").focus();
  await inspect(page, "find comments", "Is there a smaller one?");
  for (const [opener, sign] of [
    ["More reactions", "🎉"],
    ["Use in event", LONG.event],
    ["More actions", "Copy link"],
  ] as const) {
    await button(page, opener).click();
    await inspect(page, `find ${opener}`, sign);
    await button(page, "Close").click();
  }
  await button(page, "More actions").click();
  await button(page, "Move to a collection").click();
  await inspect(page, "find move", "Here now");
  await button(page, "Close").click();
  await button(page, "Edit").click();
  await inspect(page, "find edit", "Edit find");
});

test("adding links, places and contacts", async ({ crowded }) => {
  const { page, goOffline } = await crowded.open("segment=finds");
  await button(page, "Add").click();
  await inspect(page, "add", "What did you find?");
  await button(page, "Place").click();
  await inspect(page, "add Place", "Tap the map");
  await button(page, "Search or use my position").click();
  await button(page, "Current position").click();
  await page.getByRole("alert").waitFor();
  await inspect(page, "add Place refused", "Where is it?");
  await field(page, "Town or saved place").fill("santa");
  await inspect(page, "add Place search", "Towns from GeoNames");
  for (const way of ["Close", "Back", "Contact"]) await button(page, way).click();
  await field(page, "Name").fill("Rui Nascimento, the guide");
  await field(page, "Phone").fill("+351 912 345 678");
  await field(page, "Email").fill("rui.nascimento@walking-tours-of-lisbon.example");
  await button(page, "Price and brand").click();
  await field(page, "Price").fill("25");
  await inspect(page, "add Contact", "Add contact");
  await save(page);
  await findCard(page, "Rui Nascimento").click();
  await inspect(page, "find contact", "Write");
  await button(page, "Back").click();

  await goOffline();
  await startAdding(page, "Link");
  await inspect(page, "add Link", "Paste an address");
  await page.getByRole("button", { name: /^Save to/ }).click();
  await inspect(page, "add destinations", "New collection");
  for (const way of ["Done", "Back", "Product"]) await button(page, way).click();
  await field(page, "Link").fill("ftp://shop.example");
  await field(page, "Price").fill("cheap");
  await button(page, "Save").click();
  await page.getByRole("alert").first().waitFor();
  await inspect(page, "add Product refused", "Add product");
  await button(page, "Back").click();
  await inspect(page, "add discard", "Discard your changes?");
  await button(page, "Keep editing").click();
  await field(page, "Link").fill("shop.example/lamp");
  await field(page, "Price").fill("40");
  await inspect(page, "add Product offline", "You can save it now");
  await save(page);
  await findCard(page, "shop.example").click();
  await inspect(page, "find pending", "Preview");
});

for (const [type, file] of [
  ["Photo", "photo.jpg"],
  ["Video", "clip.mp4"],
  ["Audio", "tune.wav"],
  ["Document", "ticket.pdf"],
  ["File", "ticket.pdf"],
] as const) {
  test(`adding and opening: ${type}`, async ({ crowded }) => {
    const { page } = await crowded.open("segment=finds");
    await startAdding(page, type);
    await inspect(page, `add ${type}`, /^Choose (from|a file)/);
    const chooser = /Photo|Video/.test(type) ? "Choose from gallery" : "Choose a file";
    await chooseFile(page, chooser, join(import.meta.dirname, "../samples", file));
    await inspect(page, `add ${type} chosen`, file);
    await save(page);
    await findCard(page, file).click();
    await inspect(page, `find ${type}`, "Download");
  });
}

test("a share, new and saved before", async ({ crowded }) => {
  const path = `/share?text=${encodeURIComponent("Ask about the rooftop")}`;
  const { page } = await crowded.open(path);
  await inspect(page, "share", LONG.group);
  await save(page);
  await page.goto(path);
  await inspect(page, "share again", "You've already saved this");
});
