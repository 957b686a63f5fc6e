import { createCollection } from "@finds/core/device/actions/collections";
import { createFind } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import { fireEvent, screen } from "@testing-library/react-native";
import { press, type } from "@/testing/gestures";
import { renderApp, signedInStore } from "@/testing/renderApp";

async function fillGroup(): Promise<{ group: string; stay: string }> {
  const store = await signedInStore();
  const { id: groupId } = await createGroup(store, "Lisbon trip");
  const { id } = await createCollection(store, { groupId, parentId: null, name: "Stay" });
  await createCollection(store, { groupId, parentId: null, name: "Eat" });
  const fields = { type: "product", title: "Hostel", priceMinor: 4000, currency: "EUR" } as const;
  await createFind(store, { groupId, collectionIds: [id], fields });
  await createFind(store, { groupId, fields: { ...fields, title: "Tram pass" } });
  return { group: `/groups/${groupId}`, stay: `/groups/${groupId}/collections/${id}` };
}

test("a group shows its collections, and all its finds", async () => {
  await renderApp((await fillGroup()).group);
  expect(await screen.findByRole("button", { name: /Stay.*1 find/ })).toBeVisible();
  expect(screen.getByRole("button", { name: /Unsorted.*1 find/ })).toBeVisible();
  await fireEvent.press(screen.getByText("All finds"));
  expect(await screen.findByText("Hostel")).toBeVisible();
  expect(screen.getByText("Tram pass")).toBeVisible();
});

test("a sub-collection's breadcrumb shows both levels", async () => {
  await renderApp((await fillGroup()).stay);
  await press("Add sub-collection");
  await type("Name", "Hotels");
  await press("Create");
  await press(/^Hotels/);
  expect(await screen.findByText("No finds here yet")).toBeVisible();
  expect(screen.getByLabelText("Breadcrumb")).toHaveTextContent(/Lisbon trip.*Stay.*Hotels/);
});

test("a long press moves a find to another collection", async () => {
  await renderApp((await fillGroup()).stay);
  await fireEvent(await screen.findByText("Hostel"), "longPress");
  await press("Eat");
  expect(await screen.findByText("Moved to Eat")).toBeVisible();
  expect(await screen.findByText("No finds here yet")).toBeVisible();
});
