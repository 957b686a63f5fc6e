import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";

const EXTENSION = /^(chrome|moz)-extension:\/\/[\w-]+$/;
const DEVELOPMENT_SERVER = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** No cookie carries a session, so an allowed origin still needs a token of its own. */
export function allowExtensions(): MiddlewareHandler {
  const preflight = cors({
    origin: (origin) => origin,
    allowMethods: ["GET", "POST", "DELETE"],
    maxAge: 86_400,
  });
  return async (c, next) => {
    const origin = c.req.header("Origin") ?? "";
    if (!EXTENSION.test(origin) && !DEVELOPMENT_SERVER.test(origin)) return next();
    if (c.req.method === "OPTIONS") return preflight(c, next);
    await next();
    // `cors` would copy the response, and Bun serves a file's ranges only from the original.
    const { headers } = c.res;
    headers.set("Access-Control-Allow-Origin", origin);
    headers.set("Access-Control-Expose-Headers", "Retry-After, Content-Disposition, Content-Range");
    headers.append("Vary", "Origin");
  };
}
