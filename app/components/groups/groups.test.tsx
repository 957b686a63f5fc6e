import { createGroup } from "@finds/core/device/actions/groups";
import { screen } from "@testing-library/react-native";
import { renderApp, signedInStore } from "@/testing/renderApp";

test("Groups opens signed in while offline, and counts what is pending", async () => {
  await createGroup(await signedInStore(), "Lisbon trip");
  await renderApp("/");
  expect(await screen.findByText("Lisbon trip")).toBeVisible();
  expect(await screen.findByText("Offline · 1 pending")).toBeVisible();
});
