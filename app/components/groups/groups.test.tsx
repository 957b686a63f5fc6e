import { createGroup } from "@finds/core/device/actions/groups";
import { addNotice } from "@finds/core/device/notices";
import { listGroups } from "@finds/core/device/reads/groups";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Contact, requestPermissionsAsync } from "expo-contacts";
import { composeAsync } from "expo-mail-composer";
import { sendSMSAsync } from "expo-sms";
import { Share } from "react-native";
import { press, type } from "@/testing/gestures";
import { renderApp, SERVER_URL, signedInStore } from "@/testing/renderApp";
import { answer, refusal } from "@/testing/standIns/network";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sms", () => ({ isAvailableAsync: async () => true, sendSMSAsync: jest.fn() }));
jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: async () => true,
  composeAsync: jest.fn(),
}));

const url = `${SERVER_URL}/join/ABCD2345`;

/** The invite can be asked for only once the new group's id is known. */
async function answerInvite(store: Awaited<ReturnType<typeof signedInStore>>): Promise<void> {
  await screen.findByText(/Making an invite needs the server/);
  const [group] = await listGroups(store);
  const invite = { code: "ABCD2345", url, expiresAt: Date.now(), maxUses: 50 };
  answer(`POST /groups/${group?.id}/invites`, () => invite);
  await press("Try again");
}

test("Groups opens signed in while offline, and counts what is pending", async () => {
  await createGroup(await signedInStore(), "Lisbon trip");
  await renderApp("/");
  expect(await screen.findByText("Offline · 1 pending")).toBeVisible();
  await fireEvent.press(await screen.findByText("Lisbon trip"));
  expect(await screen.findByRole("button", { name: "Add collection" })).toBeVisible();

  await press("Group settings");
  await press(/Rename/);
  await type("Name", "Porto trip");
  await press("Save");
  expect(await screen.findByRole("button", { name: "Porto trip, Rename" })).toBeVisible();
});

test("7. Contacts refused", async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const store = await signedInStore();
  await renderApp("/groups/new");
  await type("Name", "New flat");
  await press("Pick from contacts");
  await press("Share invite link");
  await answerInvite(store);

  await screen.findByText("ABCD2345");
  await fireEvent.press(screen.getAllByRole("button", { name: "Share invite link" }).at(-1)!);
  expect(share).toHaveBeenCalledWith({ message: `Join “New flat” on Finds: ${url}` });
});

test("people picked from contacts get the invite through the phone's composers", async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never);
  const phones = [
    { label: "home", number: "21 000 0000" },
    { label: "mobile", number: "912 345 678" },
  ];
  jest.mocked(Contact).getAllDetails.mockResolvedValue([
    { id: "1", fullName: "João", phones, emails: [] },
    { id: "2", fullName: "Mia", phones: [], emails: [{ address: "mia@example.org" }] },
    { id: "3", fullName: "No way to reach", phones: [], emails: [] },
  ] as never);
  const store = await signedInStore();
  await renderApp("/groups/new");
  await type("Name", "Bees");
  await press("Pick from contacts");
  await fireEvent.press(await screen.findByRole("checkbox", { name: /Mia/ }));
  expect(screen.getAllByRole("checkbox")).toHaveLength(2);
  await type("Search contacts", "joao");
  await fireEvent.press(screen.getByRole("checkbox"));
  await press("Done");
  await press("Create");
  await answerInvite(store);

  await press("Text João");
  await press("Email Mia");
  const body = expect.stringContaining(url);
  expect(sendSMSAsync).toHaveBeenCalledWith(["912 345 678"], body);
  expect(composeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ recipients: ["mia@example.org"], body }),
  );
});

test("Join shows why the server turned a code down", async () => {
  await signedInStore();
  answer("GET /invites/AAAA2222", () => refusal(410, "invite_expired", "It has expired."));
  answer("GET /invites/BBBB2222", () => refusal(410, "invite_used_up", "It is used up."));
  answer("GET /invites/CCCC2222", () => refusal(404, "not_found", "No such invite."));
  await renderApp("/join");
  await type("Invite code or link", "aaaa-2222");
  expect(await screen.findByText("It has expired.")).toBeVisible();
  await type("Invite code or link", `Join “Bees” on Finds: ${SERVER_URL}/join/BBBB2222.`);
  expect(await screen.findByText("It is used up.")).toBeVisible();
  await type("Invite code or link", "https://other.test/join/CCCC2222");
  expect(await screen.findByText(/This invite is for https:\/\/other.test/)).toBeVisible();
});

test("the text of a refused change can be copied whole", async () => {
  const store = await signedInStore();
  const notice = { groupId: null, message: "It wasn't saved.", lostText: "long ".repeat(100) };
  await store.write((draft) => addNotice(draft, notice));
  await renderApp("/");
  await press("Copy");
  expect(setStringAsync).toHaveBeenCalledWith(notice.lostText);
  await press("Dismiss");
  await waitFor(() => expect(screen.queryByText(notice.message)).toBeNull());
});
