import type { SearchQuery } from "@finds/core/search/query";
import { search } from "@finds/core/search/search";
import { Hono } from "hono";
import { z } from "zod";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

/** `search` checks the query itself, as it does on a device. */
const anyQuery = z.custom<SearchQuery>();

export function searchRoutes({ db }: Parts): Hono<AppEnv> {
  return new Hono<AppEnv>().post("/search", validate("json", anyQuery), async (c) =>
    c.json(await search(db, c.var.userId, c.req.valid("json"))),
  );
}
