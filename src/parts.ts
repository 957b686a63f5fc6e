import type { Db } from "@finds/core/db/schema";
import type { Server } from "bun";
import { pino } from "pino";
import type { Logger } from "pino";
import { createCourier } from "./auth/courier";
import type { Courier } from "./auth/courier";
import { createIdTokenChecker, PROVIDER_KEY_URLS } from "./auth/providers";
import type { IdTokenChecker, Provider } from "./auth/providers";
import type { Session } from "./auth/sessions";
import type { Identity } from "./db/accountTables";
import type { Database } from "./db/database";
import type { Settings } from "./env";
import type { FileStore } from "./files/fileStore";
import { fileStoreFor } from "./files/fileStoreFor";
import { createRateLimiter } from "./middleware/rateLimiter";
import type { RateLimiter } from "./middleware/rateLimiter";
import type { Socket } from "./realtime/connections";
import { createLedger } from "./sync/ledger";
import type { Ledger } from "./sync/ledger";
import type { Signals } from "./sync/signals";

/** What a command, a test or the demo may supply in place of the default. */
export interface Replaceable {
  now: () => number;
  log: Logger;
  limiter: RateLimiter;
  courier: Courier;
  files: FileStore;
  /** Resolves once every commit so far is on disk. */
  flushed: () => Promise<void>;
  providerKeyUrls: Record<Provider, string>;
  /** The built web app. Without it only the API is served. */
  webFolder: string | null;
  /** The demo's fixed user, as whom anyone may sign in. */
  demoIdentity: Identity | null;
}

/** Everything that routes work with. */
export interface Parts extends Omit<Replaceable, "providerKeyUrls"> {
  settings: Settings;
  /** The origin for links in mail and invites, without a trailing slash. */
  publicUrl: string;
  db: Db;
  signals: Signals;
  ledger: Ledger;
  checkIdToken: IdTokenChecker;
}

export interface AppEnv {
  /** There is no server when the app is called in-process. */
  Bindings: { server?: Server<Socket["data"]> };
  /** The session is set on every route that needs one. */
  Variables: Session & { clientAddress: () => string };
}

export function assembleParts(
  given: Pick<Parts, "settings" | "publicUrl"> & { database: Database } & Partial<Replaceable>,
): Parts {
  const {
    settings,
    publicUrl,
    database,
    now = Date.now,
    providerKeyUrls = PROVIDER_KEY_URLS,
  } = given;
  const log = given.log ?? pino({ level: settings.LOG_LEVEL, base: null });
  const { db, signals } = database;
  return {
    settings,
    publicUrl,
    db,
    now,
    log,
    signals,
    ledger: createLedger(database, now),
    limiter: given.limiter ?? createRateLimiter(db, now),
    courier: given.courier ?? createCourier(settings, publicUrl, log),
    flushed: given.flushed ?? database.flushed,
    files: given.files ?? fileStoreFor(settings),
    checkIdToken: createIdTokenChecker(settings, providerKeyUrls, now),
    webFolder: given.webFolder ?? null,
    demoIdentity: given.demoIdentity ?? null,
  };
}
