import type { Context } from "hono";
import { matchedRoutes } from "hono/route";

/** The pattern that will answer, such as `/invites/:code`; none for the web app's own paths. */
export function apiRouteOf(c: Context): string | undefined {
  return matchedRoutes(c).find((route) => route.method !== "ALL")?.path;
}
