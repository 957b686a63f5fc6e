import { createEvent } from "@finds/core/device/actions/events";
import { createFind } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import { listEvents } from "@finds/core/device/reads/events";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp, signedInStore } from "@/testing/renderApp";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
}));

const press = async (role: string, name: string): Promise<void> =>
  fireEvent.press(await screen.findByRole(role, { name }));

test("an event is created with a find, and answered", async () => {
  const store = await signedInStore();
  const { id: groupId } = await createGroup(store, "Lisbon trip");
  const find = await createFind(store, { groupId, fields: { type: "link", title: "Fado tavern" } });
  await renderApp(`/groups/${groupId}?segment=events`);

  await press("button", "New event");
  await press("button", "Create event");
  expect(await screen.findByText("Title is required")).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText("Title"), "Fado night");
  await press("button", "Attach finds");
  await press("checkbox", "Fado tavern");
  await press("button", "Done");
  await press("button", "Create event");

  await press("radio", "Going");
  expect(await screen.findByText("You")).toBeOnTheScreen();
  expect((await listEvents(store, groupId, 5)).upcoming).toMatchObject([
    { event: { title: "Fado night" }, ownAnswer: "going", findIds: [find.id] },
  ]);
});

test("a past event in another zone is listed, opened and edited", async () => {
  const store = await signedInStore();
  const { id: groupId } = await createGroup(store, "Trek");
  const times = {
    startAt: Date.UTC(2020, 0, 1),
    endAt: Date.UTC(2020, 0, 2),
    timeZone: "Asia/Kathmandu",
  };
  await createEvent(store, groupId, { title: "Base camp", placeName: "Gorak Shep", ...times });
  await renderApp(`/groups/${groupId}?segment=events`);

  expect(await screen.findByText("Past")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText(/5:45.*Kathmandu\stime/));
  await press("button", "Edit event");
  await fireEvent.changeText(await screen.findByLabelText("Title"), "Summit");
  await press("button", "Save");

  expect(await screen.findByRole("heading", { name: "Summit" })).toBeOnTheScreen();
  expect((await listEvents(store, groupId, 5)).past).toMatchObject([{ event: times }]);
});
