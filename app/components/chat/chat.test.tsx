import { createFind } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import { sendMessage } from "@finds/core/device/actions/messages";
import { firstUnreadSeq } from "@finds/core/device/reads/messages";
import type { Message } from "@finds/core/records/types";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { newUser, renderApp, signedInStore } from "@/testing/renderApp";

test("the chat shows who wrote what, marks it read, and queues a reply offline", async () => {
  const store = await signedInStore();
  const { id: groupId } = await createGroup(store, "Lisbon trip");
  const ben = newUser("Ben");
  const stamps = { sentAt: Date.now(), updatedAt: Date.now(), deleted: false, seq: 7 } as const;
  const received: Message = {
    id: store.newId(),
    groupId,
    findId: null,
    authorId: ben.id,
    text: "See stay.example.org",
    ...stamps,
  };
  await store.write(async ({ writer }) => {
    await writer.put("users", [ben]);
    await writer.put("messages", [received]);
  });
  await renderApp(`/groups/${groupId}?segment=chat`);

  expect(await screen.findByRole("link", { name: "stay.example.org" })).toBeOnTheScreen();
  expect(screen.getByText("Ben")).toBeOnTheScreen();
  expect(screen.getByText("Today")).toBeOnTheScreen();
  await waitFor(async () => expect(await firstUnreadSeq(store, groupId)).toBeNull());

  await fireEvent.changeText(screen.getByLabelText("Message"), "Looks good");
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));
  expect(await screen.findByText("Queued")).toBeOnTheScreen();
  expect(screen.getByText("Looks good")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("a failed comment is queued again by Retry", async () => {
  const store = await signedInStore();
  const { id: groupId } = await createGroup(store, "Lisbon trip");
  const find = await createFind(store, {
    groupId,
    fields: { type: "link", title: "The Tile House" },
  });
  const { id } = await sendMessage(store, { groupId, findId: find.id, text: "No lift" });
  await store.db
    .updateTable("outbox")
    .set({ state: "failed" })
    .where("recordId", "=", id)
    .execute();
  await renderApp(`/finds/${find.id}`);

  await fireEvent.press(await screen.findByRole("button", { name: "Retry" }));
  expect(await screen.findByText("Queued")).toBeOnTheScreen();
  expect(screen.queryByText("Failed to send")).toBeNull();
});
