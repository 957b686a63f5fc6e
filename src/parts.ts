import type { Db } from "@finds/core/db/schema";
import type { Server } from "bun";
import { pino } from "pino";
import type { Logger } from "pino";
import type { Session } from "./auth/sessions";
import type { Settings } from "./env";
import { createRateLimiter } from "./middleware/rateLimiter";
import type { RateLimiter } from "./middleware/rateLimiter";

/** The parts that a test or the demo may supply in place of the real ones. */
export interface Replaceable {
  now: () => number;
  log: Logger;
  limiter: RateLimiter;
  /** The built web app. Without it only the API is served. */
  webFolder: string | null;
}

/** Everything that routes work with. */
export interface Parts extends Replaceable {
  settings: Settings;
  /** The origin for links in mail and invites, without a trailing slash. */
  publicUrl: string;
  db: Db;
}

export interface AppEnv {
  /** There is no server when the app is called in-process. */
  Bindings: { server?: Server<unknown> };
  /** Set on every route that needs a session. */
  Variables: Session;
}

export function assembleParts(
  given: Pick<Parts, "settings" | "publicUrl" | "db"> & Partial<Replaceable>,
): Parts {
  const { settings, now = Date.now } = given;
  return {
    ...given,
    now,
    log: given.log ?? pino({ level: settings.LOG_LEVEL, base: null }),
    limiter: given.limiter ?? createRateLimiter(now),
    webFolder: given.webFolder ?? null,
  };
}
