import { field, findCard, save, startAdding } from "../support/finds";
import { expect, test } from "../support/test";
import { expectFinds, searchBox } from "./screen";

test("a find records where it was saved only once location tagging is on", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Porto weekend");
  const geolocation = { latitude: 41.1496, longitude: -8.611 };
  const { page } = await openDevice(ana, { permissions: ["geolocation"], geolocation });
  const foundLats = async (): Promise<object> =>
    Object.fromEntries((await ana.pull("finds")).map((find) => [find.title, find.foundLat]));

  async function saveProduct(title: string): Promise<void> {
    await page.goto(`/groups/${id}?segment=finds`);
    await startAdding(page, "Product");
    await field(page, "Title").fill(title);
    await save(page);
    await expect(findCard(page, title)).toBeVisible();
  }

  await saveProduct("Umbrella");
  await page.goto("/profile");
  const tagging = page.getByRole("switch", { name: "Location tagging" });
  await tagging.click();
  await expect(tagging).toBeChecked();
  await saveProduct("Teapot");
  await expect.poll(foundLats).toEqual({ Umbrella: null, Teapot: 41.1496 });

  await page.goto("/search");
  await searchBox(page).fill("found-near:Porto ");
  await expectFinds(page, ["Teapot"]);
  await expect(page.getByText("1 without a found location")).toBeVisible();
});
