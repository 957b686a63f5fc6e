import { findTowns, LONGEST_PLACE_QUERY } from "@finds/core/places/gazetteer";
import { Hono } from "hono";
import { z } from "zod";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";
import { serverGazetteer } from "../places/serverTowns";

const LOOK_UPS = { times: 600, seconds: 60 };
const placeQuery = z.object({ q: z.string("Give a place name").max(LONGEST_PLACE_QUERY) });

export function placeRoutes({ limiter }: Parts): Hono<AppEnv> {
  return new Hono<AppEnv>().get("/places", validate("query", placeQuery), async (c) => {
    limiter.take(LOOK_UPS, c.var.userId);
    return c.json({ places: findTowns(await serverGazetteer(), c.req.valid("query").q) });
  });
}
