import { field } from "../support/finds";
import { button, groupCard } from "../support/screens";
import { LONG, test } from "./crowdedGroup";
import { inspect } from "./inspect";

test("making a group offline, and its empty segments", async ({ crowded }) => {
  const { page, goOffline } = await crowded.open("/");
  await inspect(page, "groups", LONG.group);
  await goOffline();
  await button(page, "New group").click();
  await button(page, "Create").click();
  await inspect(page, "create group refused", "is required");
  await field(page, "Name").fill("Book club");
  await button(page, "Share invite link").click();
  await inspect(page, "invite offline", "Making an invite needs the server");
  await button(page, "Close").click();
  for (const [segment, sign] of [
    ["Collections", "No collections yet"],
    ["All finds", "No finds yet"],
    ["Chat", "No messages yet"],
    ["Events", "No events yet"],
  ] as const) {
    await page.getByRole("tab", { name: segment }).click();
    await inspect(page, `group empty ${segment}`, sign);
  }
  await button(page, "Back").click();
  await inspect(page, "groups offline", /Offline · \d+ pending/);
});

test("joining, and a member's view", async ({ crowded, newPerson }) => {
  const { page } = await crowded.open("/join", await newPerson("Chen"));
  await inspect(page, "join", "Invite code or link");
  await field(page, "Invite code or link").fill("ABCD2345");
  await page.getByRole("alert").waitFor();
  await inspect(page, "join unknown code", "Invite code or link");
  await page.goto(`/join/${(await crowded.owner.invite(crowded.groupId)).code}`);
  await inspect(page, "join preview", LONG.group);
  await button(page, "Join").click();
  await button(page, "Members").click();
  await inspect(page, "members", "Leave group");
  await button(page, "Leave group").click();
  await inspect(page, "members leave", "You'll need a new invite");
});

test("settings and collections", async ({ crowded }) => {
  const { page } = await crowded.open("/");
  await groupCard(page, LONG.group).click();
  await inspect(page, "group collections", "Hotels");
  await button(page, "Group settings").click();
  await inspect(page, "settings", "Owner");
  await button(page, "Invite people").click();
  await inspect(page, "settings invite", "Works until");
  await button(page, "Close").click();
  await button(page, "Delete group").click();
  await inspect(page, "settings delete", "Delete for everyone");
  await button(page, "Cancel").click();
  await button(page, "Back").click();

  await button(page, "Options for Hotels").click();
  await inspect(page, "collection menu", "Move into…");
  await button(page, "Move into…").click();
  await inspect(page, "collection move", "Top level");
  await button(page, "Close").click();
  await page.getByRole("button", { name: new RegExp(`^${LONG.collection}`) }).click();
  await inspect(page, "collection", LONG.find);
  await button(page, "Add sub-collection").click();
  await button(page, "Create").click();
  await inspect(page, "collection new refused", "is required");
});

test("chat and events", async ({ crowded }) => {
  const { page, goOffline, goOnline } = await crowded.open("segment=chat");
  await page.getByTestId("message").first().waitFor();
  await goOffline();
  await field(page, "Message").fill("On my way");
  await button(page, "Send").click();
  await inspect(page, "chat offline", "Queued");
  await page
    .getByRole("button", { name: /^Options for your/ })
    .first()
    .click();
  await inspect(page, "chat options", "Copy text");
  await button(page, "Close").click();

  await page.getByRole("tab", { name: "Events" }).click();
  await inspect(page, "events", LONG.event);
  await button(page, "New event").click();
  await button(page, "Create event").click();
  await inspect(page, "event new refused", "Title is required");
  await button(page, "Attach finds").click();
  await inspect(page, "event attach", "Sunset viewpoint");
  await button(page, "Done").click();
  await button(page, "Back").click();
  await page.getByTestId("event").click();
  await inspect(page, "event", "Are you going?");
  await button(page, "Delete event").focus();
  await inspect(page, "event without its map", "The map hasn't reached this device yet");
  await goOnline();
  await button(page, "Try again").click();
  await page.getByRole("group", { name: "Map" }).waitFor();
  await button(page, "Edit event").click();
  await inspect(page, "event edit", "Pinned on the map");
});
