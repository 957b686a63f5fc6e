import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";

const EXTENSION = /^(chrome|moz)-extension:\/\/[\w-]+$/;
const DEVELOPMENT_SERVER = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** No cookie carries a session, so an allowed origin still needs a token of its own. */
export function allowExtensions(): MiddlewareHandler {
  const allow = cors({
    origin: (origin) => origin,
    allowMethods: ["GET", "POST", "DELETE"],
    exposeHeaders: ["Retry-After", "Content-Disposition", "Content-Range"],
    maxAge: 86_400,
  });
  return (c, next) => {
    const origin = c.req.header("Origin") ?? "";
    return EXTENSION.test(origin) || DEVELOPMENT_SERVER.test(origin) ? allow(c, next) : next();
  };
}
