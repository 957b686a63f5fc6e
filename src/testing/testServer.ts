import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createApp } from "../app";
import { IN_MEMORY } from "../db/open";
import { openServedDatabase } from "../db/servedDatabase";
import { serveSqlite } from "../db/servedSqlite";
import { readSettings } from "../env";
import type { Settings } from "../env";
import { noRateLimits } from "../middleware/rateLimiter";
import { assembleParts } from "../parts";
import type { Parts, Replaceable } from "../parts";
import { startServer } from "../serve";
import type { ServerOptions } from "../serve";
import { callers } from "./caller";
import type { Callers } from "./caller";
import { scratchPostgres, TEST_POSTGRES } from "./postgres";

type Environment = Partial<Record<keyof Settings, string>>;

export interface TestServer extends Callers, AsyncDisposable {
  url: string;
  parts: Parts;
  stop(): Promise<void>;
}

export interface TestApp extends TestServer {
  /** Takes the place of the global `fetch`. */
  fetch(input: string | URL | Request, init?: RequestInit): Promise<Response>;
}

interface Scratch {
  settings: Settings;
  cleanUp: () => Promise<void>;
}

/** In the `postgres` suite, a server that would be in memory gets a database there instead. */
async function scratch(env: Environment = {}, inMemory = true): Promise<Scratch> {
  const folder = mkdtempSync(join(tmpdir(), "finds-test-"));
  const postgres = TEST_POSTGRES && inMemory && !env.DATABASE_URL ? await scratchPostgres() : null;
  const usual = { PORT: "0", LOG_LEVEL: "error", DATA_DIR: folder, DATABASE_URL: postgres?.url };
  return {
    settings: readSettings({ ...usual, ...env }),
    async cleanUp() {
      rmSync(folder, { recursive: true, force: true });
      await postgres?.[Symbol.asyncDispose]();
    },
  };
}

/** The real server on a free loopback port. Its database is in memory unless `inMemory` is false. */
export async function startTestServer({
  env,
  ...options
}: ServerOptions & { env?: Environment } = {}): Promise<TestServer> {
  const { settings, cleanUp } = await scratch(env, options.inMemory ?? !options.demoIdentity);
  const server = await startServer(settings, { inMemory: !settings.DATABASE_URL, ...options });
  const stop = (): Promise<void> => server.stop().finally(cleanUp);
  return {
    ...callers(server.parts, (path, init) => fetch(server.url + path, init)),
    url: server.url,
    parts: server.parts,
    stop,
    [Symbol.asyncDispose]: stop,
  };
}

/** The real app, called in-process: no network, no timers and no rate limits. */
export async function createTestApp({
  env,
  ...replaced
}: Partial<Replaceable> & { env?: Environment } = {}): Promise<TestApp> {
  const { settings, cleanUp } = await scratch(env);
  const url = "http://finds.test";
  const database = await (settings.DATABASE_URL
    ? openServedDatabase(settings)
    : serveSqlite(IN_MEMORY));
  const parts = assembleParts({
    limiter: noRateLimits,
    ...replaced,
    settings,
    database,
    publicUrl: url,
  });
  const app = createApp(parts);
  const stop = (): Promise<void> => database.close().finally(cleanUp);
  return {
    ...callers(parts, (path, init) => app.request(url + path, init, {})),
    fetch: async (input, init) => app.request(input, init, {}),
    url,
    parts,
    stop,
    [Symbol.asyncDispose]: stop,
  };
}
