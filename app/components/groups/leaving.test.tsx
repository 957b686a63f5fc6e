import { randomUUID } from "node:crypto";
import { createFind } from "@finds/core/device/actions/finds";
import { ownerMembership } from "@finds/core/rules/settle";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { press, type } from "@/testing/gestures";
import { newUser, renderApp, signedInStore } from "@/testing/renderApp";

// Offline, a group that was left stays on the device until the server has heard of it.

const groupId = randomUUID();

const open = (route: string): Promise<void> => act(async () => router.navigate(route));

beforeEach(async () => {
  const store = await signedInStore();
  const owner = newUser("Ben");
  const stamps = { createdAt: 1, updatedAt: 1, deleted: false } as const;
  const group = { id: groupId, name: "Bees", ownerId: owner.id, ...stamps };
  const owning = ownerMembership(group);
  await store.write(async ({ writer }) => {
    await writer.put("users", [owner]);
    await writer.put("groups", [group]);
    const joined = { ...owning, id: randomUUID(), userId: store.userId, role: "member" } as const;
    await writer.put("memberships", [owning, joined]);
  });
  const fields = { type: "place", title: "Apiary", lat: 38.72, lng: -9.14 } as const;
  await createFind(store, { groupId, fields });
  await renderApp("/");
  await screen.findByText("Bees");
});

async function leave(): Promise<void> {
  await open(`/groups/${groupId}`);
  await press("Members");
  await press("Leave group");
  await press("Leave");
  await screen.findByText("Create your first group");
}

test("a group left offline is no longer offered as a place to save", async () => {
  await open("/add");
  await fireEvent.press(await screen.findByText("Link"));
  await screen.findByRole("button", { name: /^Save to/ });
  await leave();
  await open("/add");
  await fireEvent.press(await screen.findByText("Link"));
  expect(await screen.findByText("Create a group to save it in")).toBeVisible();
});

test.each([
  ["its name", "group:Bees", /^Filter by .*Bees/],
  ["its places", "near:Apiar", /^Filter by Apiary/],
])("after a group is left offline, search no longer completes %s", async (_, typed, name) => {
  await open("/search");
  await type("Search finds", typed);
  await screen.findByRole("button", { name });
  await leave();
  await open("/search");
  await type("Search finds", "");
  await type("Search finds", typed);
  await waitFor(() => expect(screen.queryByRole("button", { name })).toBeNull());
});
