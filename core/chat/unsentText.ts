import type { Thread } from "../device/reads/messages";
import { readSetting, writeSetting } from "../device/settings";
import type { DeviceStore } from "../device/store";

const keyOf = ({ groupId, findId }: Thread): string => `unsentText:${findId ?? groupId}`;

/** What was left in a thread's composer on this device. */
export async function readUnsentText(store: DeviceStore, thread: Thread): Promise<string> {
  return (await readSetting<string>(store.db, keyOf(thread))) ?? "";
}

export function keepUnsentText(store: DeviceStore, thread: Thread, text: string): Promise<void> {
  return store.write(({ tx }) => writeSetting(tx, keyOf(thread), text, thread.groupId));
}
