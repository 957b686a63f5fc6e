import { Hono } from "hono";
import { sql } from "kysely";
import type { AppEnv, Parts } from "../parts";

export function healthRoutes({ db, files, now }: Parts): Hono<AppEnv> {
  return new Hono<AppEnv>().get("/health", async (c) => {
    await Promise.all([sql`select 1`.execute(db), files.check()]);
    return c.json({ status: "ok", serverTime: now() });
  });
}
