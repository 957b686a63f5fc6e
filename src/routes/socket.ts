import { SOCKET_PATH } from "@finds/core/api/socket";
import { Refusal } from "@finds/core/refusal";
import { Hono } from "hono";
import type { AppEnv } from "../parts";

/** The session comes in the first message: a browser can't set a header here, and URLs get logged. */
export function socketRoutes(): Hono<AppEnv> {
  return new Hono<AppEnv>().get(SOCKET_PATH, (c) => {
    if (!c.env.server?.upgrade(c.req.raw, { data: { answered: Promise.resolve(), backlog: 0 } })) {
      throw new Refusal("invalid", "This address takes WebSocket connections only.");
    }
    return c.body(null);
  });
}
