import { readSetting, writeSetting } from "@finds/core/device/settings";
import type { DeviceStore } from "@finds/core/device/store";
import { liveRecord } from "@finds/core/db/records";
import { positionIfAllowed } from "@/platform/location";

const SETTING = "locationTagging";

export async function isTaggingLocation(store: DeviceStore): Promise<boolean> {
  return (await readSetting<boolean>(store.db, SETTING)) ?? false;
}

export function setLocationTagging(store: DeviceStore, on: boolean): Promise<void> {
  return store.write(async ({ tx, topics }) => {
    await writeSetting(tx, SETTING, on);
    topics.add("settings");
  });
}

async function tagWithPosition(store: DeviceStore, findIds: readonly string[]): Promise<void> {
  const position = (await isTaggingLocation(store)) ? await positionIfAllowed() : null;
  if (!position) return;
  const fields = { foundLat: position.lat, foundLng: position.lng };
  await store.write(async (draft) => {
    for (const id of findIds) {
      if (!(await liveRecord(draft.tx, "finds", id))) continue;
      await draft.edit("finds", id, fields, { automatic: true });
    }
  });
}

/** Call it right after Save. It works in the background, and a find is whole without it. */
export function recordFoundLocation(store: DeviceStore, findIds: readonly string[]): void {
  tagWithPosition(store, findIds).catch(() => {});
}
