import { Hono } from "hono";
import { sql } from "kysely";
import type { AppEnv, Parts } from "../parts";

export function healthRoutes({ db, now }: Parts): Hono<AppEnv> {
  return new Hono<AppEnv>().get("/health", async (c) => {
    await sql`select 1`.execute(db);
    return c.json({ status: "ok", serverTime: now() });
  });
}
