import type { Draft } from "./draft";
import type { Notice } from "./schema";
import type { DeviceStore } from "./store";

export async function addNotice(
  draft: Draft,
  notice: Omit<Notice, "id" | "createdAt">,
): Promise<void> {
  const row = { ...notice, id: draft.newId(), createdAt: draft.now };
  await draft.tx.insertInto("notices").values(row).execute();
  draft.topics.add("notices");
}

export function listNotices(store: DeviceStore): Promise<Notice[]> {
  return store.db.selectFrom("notices").selectAll().orderBy("createdAt").execute();
}

export function dismissNotice(store: DeviceStore, id: string): Promise<void> {
  return store.write(async (draft) => {
    await draft.tx.deleteFrom("notices").where("id", "=", id).execute();
    draft.topics.add("notices");
  });
}
