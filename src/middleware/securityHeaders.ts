import type { MiddlewareHandler } from "hono";
import type { AppEnv, Parts } from "../parts";

/** Defaults: a route's own header stays. Sign-in pop-ups rule out Cross-Origin-Opener-Policy. */
export function securityHeaders({ publicUrl }: Parts): MiddlewareHandler<AppEnv> {
  const defaults = Object.entries({
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Cross-Origin-Resource-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
    ...(publicUrl.startsWith("https:") && { "Strict-Transport-Security": "max-age=31536000" }),
  });
  return async (c, next) => {
    await next();
    const { headers } = c.res;
    for (const [name, value] of defaults) if (!headers.has(name)) headers.set(name, value);
  };
}
