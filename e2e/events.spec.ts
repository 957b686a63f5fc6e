import type { Locator, Page } from "@playwright/test";
import { button } from "./support/screens";
import { expect, expectAccessible, test } from "./support/test";

const eventsOf = (groupId: string): { path: string } => ({
  path: `/groups/${groupId}?segment=events`,
});
const field = (page: Page, label: string): Locator => page.getByLabel(label, { exact: true });
const inLisbon = {
  timeZone: "Europe/Lisbon",
  startAt: Date.parse("2090-01-20T19:00Z"),
  endAt: Date.parse("2090-01-20T23:00Z"),
};

test("8. Event from finds", async ({ newPerson, openDevice }) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id } = await ana.createGroup("Lisbon trip", ben);
  for (const title of ["Fado tavern", "Sunset viewpoint", "Surf lesson"])
    await ana.addFind(id, { title });
  const anas = (await openDevice(ana, eventsOf(id))).page;
  const bens = (await openDevice(ben, eventsOf(id))).page;
  await expect(bens.getByText("No events yet")).toBeVisible();

  await button(anas, "New event").click();
  await field(anas, "Title").fill("Fado night");
  await button(anas, "Attach finds").click();
  await anas.getByRole("checkbox", { name: "Fado tavern" }).click();
  await field(anas, "Search this group's finds").fill("view");
  await expect(anas.getByRole("checkbox")).toHaveCount(1);
  await anas.getByRole("checkbox", { name: "Sunset viewpoint" }).click();
  await expectAccessible(anas);
  await button(anas, "Done").click();
  await expect(anas.getByRole("dialog")).toBeHidden();
  await expectAccessible(anas);
  await button(anas, "Create event").click();

  await expect(bens.getByTestId("event")).toContainText("2 finds");
  await expectAccessible(bens);
  await bens.getByTestId("event").click();
  await expect(bens.getByTestId("find-card")).toHaveText([/Fado tavern/, /Sunset viewpoint/]);
  await expect(button(bens, "Edit event")).toHaveCount(0);
  await bens.getByRole("radio", { name: "Going" }).click();
  await expect(bens.getByTestId("answers")).toHaveText(/1 going\s*You$/);
  await expect(anas.getByTestId("answers")).toHaveText(/1 going\s*Ben$/);

  await anas.getByRole("radio", { name: "Going" }).click();
  for (const page of [anas, bens])
    await expect(page.getByTestId("answers")).toContainText("2 going");
  await bens.getByRole("radio", { name: "Maybe" }).click();
  await expect(anas.getByTestId("answers")).toHaveText(/1 going.*1 maybe\s*Ben$/);
  await expectAccessible(anas);
});

test("the form refuses an end before the start, and asks before dropping what was typed", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  const { page } = await openDevice(ana, eventsOf(id));
  await button(page, "New event").click();
  await field(page, "Start").fill("2090-01-20T19:00");
  await expect(field(page, "End")).toHaveValue("2090-01-20T20:00");
  await field(page, "End").fill("2090-01-20T18:59");
  await button(page, "Create event").click();
  await expect(page.getByText("The end must be on or after the start")).toBeVisible();
  await expect(page.getByText("Title is required")).toBeVisible();

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await field(page, "Title").fill("Fado night");
  await field(page, "Start").fill("2090-01-20T18:59");
  await expect(page.getByText("The end must be on or after the start")).toBeHidden();
  await button(page, "Create event").click();
  await expect(page.getByRole("heading", { name: "Are you going?" })).toBeVisible();

  const backwards = { groupId: id, title: "x", createdBy: ana.id, startAt: 2000, endAt: 1000 };
  await expect(ana.push("events", backwards)).rejects.toThrow(
    "The end must be on or after the start",
  );
});

test("an event made from a find takes its place, and that place's time zone", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  const find = await ana.addFind(id, {
    title: "Fado tavern",
    placeName: "Alfama",
    lat: 38.7118,
    lng: -9.13,
  });
  const { page } = await openDevice(ana, { path: `/finds/${find.id}`, timezoneId: "Asia/Tokyo" });
  await button(page, "Use in event").click();
  await button(page, "New event").click();
  await expect(field(page, "Place")).toHaveValue("Alfama");
  await expect(page.getByRole("radio", { name: "Lisbon time" })).toBeChecked();
  await field(page, "Start").fill("2090-01-20T19:00");
  await field(page, "End").fill("2090-01-20T23:00");
  await button(page, "Create event").click();

  await expect(page.getByText(/20 Jan 2090, 19:00 – 23:00 Lisbon\stime/)).toBeVisible();
  await expect(page.getByText(/21 Jan 2090, 04:00 – 08:00 your\stime/)).toBeVisible();
  await expect
    .poll(() => ana.pull("events"))
    .toMatchObject([{ title: "Fado tavern", ...inLisbon }]);
  expect(await ana.pull("eventFinds")).toMatchObject([{ findId: find.id }]);
});

test("any member can use a find in someone else's event", async ({ newPerson, openDevice }) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id: groupId } = await ana.createGroup("Lisbon trip", ben);
  await ana.push("events", { groupId, title: "Fado night", createdBy: ana.id, ...inLisbon });
  const find = await ben.addFind(groupId, { title: "Fado tavern" });
  const { page } = await openDevice(ben, { path: `/finds/${find.id}` });
  await button(page, "Use in event").click();
  await page.getByRole("checkbox", { name: "Fado night" }).click();
  await expect.poll(() => ana.pull("eventFinds")).toMatchObject([{ findId: find.id }]);
  await page.getByRole("checkbox", { name: "Fado night" }).click();
  await expect.poll(() => ana.pull("eventFinds")).toEqual([]);
});

test("an event is edited offline without moving it, and then deleted for everyone", async ({
  newPerson,
  openDevice,
}) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id: groupId } = await ana.createGroup("Lisbon trip", ben);
  const event = await ana.push("events", {
    groupId,
    title: "Fado night",
    createdBy: ana.id,
    ...inLisbon,
  });
  const anas = await openDevice(ana, { ...eventsOf(groupId), timezoneId: "America/New_York" });
  const bens = await openDevice(ben, { path: `/events/${event.id}` });
  await anas.page.getByTestId("event").click();

  await anas.goOffline();
  await button(anas.page, "Edit event").click();
  await expect(field(anas.page, "Start")).toHaveValue("2090-01-20T19:00");
  await field(anas.page, "Description").fill("Bring cash");
  await button(anas.page, "Save").click();
  await expect(button(anas.page, "Save")).toBeHidden();
  await expect(anas.page.getByText("Bring cash")).toBeVisible();
  await anas.goOnline();
  await expect(bens.page.getByText("Bring cash")).toBeVisible();
  expect(await ben.pull("events")).toMatchObject([inLisbon]);

  await button(anas.page, "Delete event").click();
  await button(anas.page, "Delete for everyone").click();
  await expect(anas.page.getByText("No events yet")).toBeVisible();
  await expect(bens.page.getByText("This event isn't here")).toBeVisible();
});
