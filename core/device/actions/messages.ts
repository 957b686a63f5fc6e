import { liveRecord } from "../../db/records";
import type { Message } from "../../records/types";
import { readSetting, writeSetting } from "../settings";
import type { DeviceStore } from "../store";

/** A chat message, or with a `findId` a comment on that find. */
export function sendMessage(
  store: DeviceStore,
  fields: Pick<Message, "groupId" | "findId" | "text">,
): Promise<Message> {
  return store.write((draft) =>
    draft.create("messages", { ...fields, authorId: draft.userId, sentAt: draft.now }),
  );
}

export function retryMessage(store: DeviceStore, id: string): Promise<void> {
  return store.write(async (draft) => {
    await draft.tx
      .updateTable("outbox")
      .set({ state: "queued", attempts: 0 })
      .where("recordId", "=", id)
      .where("tableName", "=", "messages")
      .execute();
    draft.topics.add("outbox");
    draft.hasQueued = true;
  });
}

export function deleteMessage(store: DeviceStore, id: string): Promise<void> {
  return store.write(async (draft) => {
    // An unsent message needn't be shown to anyone first.
    await draft.tx
      .deleteFrom("outbox")
      .where("recordId", "=", id)
      .where("tableName", "=", "messages")
      .execute();
    await draft.remove("messages", id);
  });
}

/** Each device moves a marker of its own, so none conflict; the furthest one counts. */
export function markChatRead(store: DeviceStore, groupId: string, seq: number): Promise<void> {
  return store.write(async (draft) => {
    const key = `readMarker:${groupId}`;
    const id = await readSetting<string>(draft.tx, key);
    const marker = id === undefined ? null : await liveRecord(draft.tx, "readMarkers", id);
    if (!marker) {
      const created = await draft.create("readMarkers", { groupId, userId: draft.userId, seq });
      await writeSetting(draft.tx, key, created.id, groupId);
    } else if (marker.seq < seq) {
      await draft.edit("readMarkers", marker.id, { seq });
    }
  });
}
