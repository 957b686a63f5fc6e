import type { MiddlewareHandler } from "hono";
import type { AppEnv, Parts } from "../parts";
import { apiRouteOf } from "./apiRoute";
import { refusalFor } from "./errors";

/** Logs the route's pattern only: paths, queries and bodies hold codes, searches and positions. */
export function requestLog({ log }: Parts): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const start = performance.now();
    await next();
    const line = {
      method: c.req.method,
      route: apiRouteOf(c) ?? "*",
      status: c.res.status,
      ms: Math.round((performance.now() - start) * 10) / 10,
      userId: c.get("userId"),
      refusal: c.error && refusalFor(c.error).code,
    };
    if (line.status >= 500) log.error({ ...line, err: c.error }, "request");
    // The reply needn't wait for the log.
    else setImmediate(() => log.info(line, "request"));
  };
}
