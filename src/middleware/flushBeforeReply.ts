import type { MiddlewareHandler } from "hono";
import type { AppEnv, Parts } from "../parts";

/**
 * Devices drop what the server acknowledges, and never pull a sequence number twice, so neither
 * may leave before it is on disk. A search promises nothing, and doesn't wait.
 */
export function flushBeforeReply({ flushed }: Parts): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    await next();
    if (c.req.path === "/search") return;
    await flushed().catch((error: unknown) => {
      // Otherwise the error would inherit the reply's headers, such as its encoding.
      c.res = undefined;
      throw error;
    });
  };
}
