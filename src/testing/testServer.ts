import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createApp } from "../app";
import { IN_MEMORY, openDatabase } from "../db/open";
import { readSettings } from "../env";
import type { Settings } from "../env";
import { noRateLimits } from "../middleware/rateLimiter";
import { assembleParts } from "../parts";
import type { Parts, Replaceable } from "../parts";
import { startServer } from "../serve";
import type { ServerOptions } from "../serve";
import { callers } from "./caller";
import type { Callers } from "./caller";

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

function scratchSettings(env: Environment = {}): { settings: Settings; cleanUp: () => void } {
  const folder = mkdtempSync(join(tmpdir(), "finds-test-"));
  return {
    settings: readSettings({ PORT: "0", LOG_LEVEL: "error", DATA_DIR: folder, ...env }),
    cleanUp: () => rmSync(folder, { recursive: true, force: true }),
  };
}

/** The real server on a free loopback port. Its database is in memory unless `inMemory` is false. */
export async function startTestServer({
  env,
  ...options
}: ServerOptions & { env?: Environment } = {}): Promise<TestServer> {
  const { settings, cleanUp } = scratchSettings(env);
  const server = await startServer(settings, { inMemory: true, ...options });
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
  const { settings, cleanUp } = scratchSettings(env);
  const url = "http://finds.test";
  const db = await openDatabase(IN_MEMORY);
  const parts = assembleParts({ limiter: noRateLimits, ...replaced, settings, db, publicUrl: url });
  const app = createApp(parts);
  const stop = (): Promise<void> => db.destroy().finally(cleanUp);
  return {
    ...callers(parts, (path, init) => app.request(url + path, init, {})),
    fetch: async (input, init) => app.request(input, init, {}),
    url,
    parts,
    stop,
    [Symbol.asyncDispose]: stop,
  };
}
