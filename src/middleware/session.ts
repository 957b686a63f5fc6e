import type { MiddlewareHandler } from "hono";
import { sessionFor, signedOut } from "../auth/sessions";
import type { AppEnv, Parts } from "../parts";

/** Sets `c.var.userId` and `c.var.deviceId`, or answers 401. */
export function requireSession({ db, now }: Parts): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header("Authorization") ?? "")?.[1];
    if (!token) throw signedOut();
    const { userId, deviceId } = await sessionFor(db, token, now());
    c.set("userId", userId);
    c.set("deviceId", deviceId);
    await next();
  };
}
