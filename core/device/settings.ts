import type { DeviceDb } from "./schema";

/** A value that stays on this device, for this account. */
export async function readSetting<Value>(db: DeviceDb, key: string): Promise<Value | undefined> {
  const row = await db.selectFrom("settings").select("json").where("key", "=", key).execute();
  return row[0] && (JSON.parse(row[0].json) as Value);
}

/** With a `groupId`, the value is removed when that group is purged. */
export async function writeSetting(
  db: DeviceDb,
  key: string,
  value: unknown,
  groupId: string | null = null,
): Promise<void> {
  const row = { key, groupId, json: JSON.stringify(value) };
  await db
    .insertInto("settings")
    .values(row)
    .onConflict((conflict) => conflict.column("key").doUpdateSet(row))
    .execute();
}
