import { button } from "../support/screens";
import { LONG, test } from "./crowdedGroup";
import { inspect } from "./inspect";

const SHEETS = [
  "Date",
  "Found by",
  "Collection",
  "Reactions",
  "Price",
  "Brand",
  "Site",
  "Located near",
  "Found near",
  "Type",
  "Tag",
  "Group",
];

test("search and its sheets", async ({ crowded }) => {
  const { page, goOffline } = await crowded.open("/search");
  await inspect(page, "search", LONG.find);
  for (const title of SHEETS) {
    await button(page, title).click();
    await page.getByRole("dialog").waitFor();
    await inspect(page, `search ${title}`, title);
    await button(page, "Close").click();
  }
  await button(page, "Search tips").click();
  await inspect(page, "search tips", "Type to filter");
  await button(page, "Close").click();
  await goOffline();
  await page.getByRole("searchbox").fill("sofa by:me price:<900 ");
  await inspect(page, "search nothing offline", "Searching this device");
});
