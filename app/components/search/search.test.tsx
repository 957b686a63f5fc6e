import { createFind, toggleReaction } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp, signedInStore } from "@/testing/renderApp";

async function press(name: string | RegExp, role = "button"): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(async () => {
  const store = await signedInStore();
  const { id: groupId } = await createGroup(store, "New flat");
  const sold = { type: "product", brand: "Acme", currency: "EUR" } as const;
  const sofa = { ...sold, title: "Green sofa", priceMinor: 80_000, lat: 38.72, lng: -9.14 };
  const { id } = await createFind(store, { groupId, fields: sofa });
  await toggleReaction(store, id, "👍");
  await createFind(store, { groupId, fields: { ...sold, title: "Lamp", priceMinor: 4000 } });
  await renderApp("/search");
  await screen.findByText("2 finds");
});

test("typing makes chips and searches the phone's own database", async () => {
  const box = screen.getByLabelText("Search finds");
  await fireEvent.changeText(box, "price:<900 near:Lisboa~5km by:me sof");
  expect(await screen.findByText("Located near Lisbon · 5 km")).toBeVisible();
  expect(screen.getByText("Green sofa")).toBeVisible();
  expect(screen.getByText("1 find")).toBeVisible();
  expect(box).toHaveDisplayValue("sof");
  expect(screen.getByText("Searching this device")).toBeVisible();
});

test("the sheets count real values, and an empty result offers a way out", async () => {
  await press("Reactions");
  await press("More 👍");
  await press("Show 1 find");
  await press("Price");
  await fireEvent.changeText(await screen.findByLabelText("Highest (EUR)"), "50");
  await press("Show 0 finds");
  await press("Without price: 1");
  expect(await screen.findByText("Green sofa")).toBeVisible();

  await press("Date");
  await press("Today · 1");
  await press("Show 1 find");
  await press("Brand");
  await press("Leave out Acme", "checkbox");
  await press("Show 0 finds");
  await waitFor(() => expect(screen.queryByText("Green sofa")).toBeNull());
});
