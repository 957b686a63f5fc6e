import type { Db } from "@finds/core/db/schema";
import { syncTables } from "./tables";

export async function readEpoch(db: Db): Promise<string> {
  const { value } = await syncTables(db).selectFrom("epoch").selectAll().executeTakeFirstOrThrow();
  return value;
}

/** Tells every device that the data went back in time. Call it while no server is running. */
export async function renewEpoch(db: Db): Promise<void> {
  await syncTables(db).updateTable("epoch").set({ value: crypto.randomUUID() }).execute();
}
