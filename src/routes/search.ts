import { searchQuerySchema } from "@finds/core/search/query";
import { search } from "@finds/core/search/search";
import { Hono } from "hono";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

export function searchRoutes({ db }: Parts): Hono<AppEnv> {
  return new Hono<AppEnv>().post("/search", validate("json", searchQuerySchema), async (c) =>
    c.json(await search(db, c.var.userId, c.req.valid("json"))),
  );
}
