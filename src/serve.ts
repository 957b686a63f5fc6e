import { LIMITS } from "@finds/core/records/limits";
import { createApp } from "./app";
import { databasePath, IN_MEMORY, openDatabase } from "./db/open";
import type { Settings } from "./env";
import { assembleParts } from "./parts";
import type { Parts, Replaceable } from "./parts";

const SILENT_SECONDS = 60;
const GRACE_MS = 25_000;

export interface ServerOptions extends Partial<Replaceable> {
  /** Keeps the database in memory, for tests and the demo. */
  inMemory?: boolean;
}

export interface RunningServer {
  /** Where it listens. People may reach it elsewhere: see `parts.publicUrl`. */
  url: string;
  parts: Parts;
  /** Takes no more connections, lets open requests finish, and closes the database. */
  stop(): Promise<void>;
}

function localUrl(host: string, port: number | undefined): string {
  const name = host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host;
  return `http://${name.includes(":") ? `[${name}]` : name}:${port}`;
}

export async function startServer(
  settings: Settings,
  { inMemory = false, ...replaced }: ServerOptions = {},
): Promise<RunningServer> {
  const db = await openDatabase(inMemory ? IN_MEMORY : databasePath(settings.DATA_DIR));
  await using onFailure = new AsyncDisposableStack();
  onFailure.defer(() => db.destroy());

  const server = Bun.serve({
    hostname: settings.HOST,
    port: settings.PORT,
    development: false,
    idleTimeout: SILENT_SECONDS,
    // Bun's own 413 has no body, so leave room for the app to refuse with a message.
    maxRequestBodySize: 10 * LIMITS.fileBytes,
    fetch: (request, server): Response | Promise<Response> => app.fetch(request, { server }),
  });
  onFailure.defer(() => server.stop(true));

  // The port is only known now, and no request is taken before this function yields.
  const url = localUrl(settings.HOST, server.port);
  const parts = assembleParts({ ...replaced, settings, db, publicUrl: settings.PUBLIC_URL ?? url });
  const app = createApp(parts);
  onFailure.move();

  async function shutDown(): Promise<void> {
    const deadline = setTimeout(() => void server.stop(true), GRACE_MS);
    await server.stop();
    clearTimeout(deadline);
    await db.destroy();
  }
  let stopping: Promise<void> | undefined;
  return { url, parts, stop: () => (stopping ??= shutDown()) };
}
