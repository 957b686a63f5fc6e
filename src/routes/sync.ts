import type { PushReply } from "@finds/core/api/shapes";
import { LIMITS } from "@finds/core/records/limits";
import { Hono } from "hono";
import { z } from "zod";
import { accountTables } from "../db/accountTables";
import { compressedJson } from "../middleware/compression";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";
import { pullChanges } from "../sync/pull";
import { pushChanges } from "../sync/push";

const SYNC_RATE = { times: 6000, seconds: 60 };
/** "Last synced" is shown in minutes, and noting every pull would make each one a disk write. */
const NOTE_SYNC_EVERY_MS = 60_000;

const pushBody = z.object({
  changes: z
    .array(z.unknown())
    .max(LIMITS.changesPerPush, `A push can have at most ${LIMITS.changesPerPush} changes`),
});

const pullQuery = z.object({ since: z.string().max(16_000).optional() });

export function syncRoutes({ db, ledger, limiter, log, now }: Parts): Hono<AppEnv> {
  /** By device, oldest first. */
  const notedAt = new Map<string, number>();

  async function noteSync(deviceId: string): Promise<void> {
    for (const [id, at] of notedAt) {
      if (now() - at < NOTE_SYNC_EVERY_MS) break;
      notedAt.delete(id);
    }
    if (notedAt.has(deviceId)) return;
    notedAt.set(deviceId, now());
    await accountTables(db)
      .updateTable("devices")
      .set({ lastSyncAt: now() })
      .where("id", "=", deviceId)
      .execute()
      // Pulling must go on when the disk is full.
      .catch((error: unknown) => log.warn({ err: error }, "last sync not noted"));
  }

  return new Hono<AppEnv>()
    .post("/sync/push", validate("json", pushBody), async (c) => {
      limiter.take(SYNC_RATE, c.var.deviceId);
      const results = await pushChanges(ledger, c.var.userId, c.req.valid("json").changes);
      return compressedJson(c, {
        results,
        epoch: await ledger.epoch(),
        serverTime: now(),
      } satisfies PushReply);
    })
    .get("/sync/pull", validate("query", pullQuery), async (c) => {
      limiter.take(SYNC_RATE, c.var.deviceId);
      const page = await pullChanges(ledger, c.var.userId, c.req.valid("query").since);
      await noteSync(c.var.deviceId);
      return compressedJson(c, page);
    });
}
