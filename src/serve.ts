import { LIMITS } from "@finds/core/records/limits";
import { createApp } from "./app";
import { startChores } from "./chores";
import { IN_MEMORY } from "./db/open";
import { openServedDatabase } from "./db/servedDatabase";
import { serveSqlite } from "./db/servedSqlite";
import type { Settings } from "./env";
import { startFileSweeper } from "./files/sweeper";
import { assembleParts } from "./parts";
import type { Parts, Replaceable } from "./parts";
import type { Socket } from "./realtime/connections";
import { createSockets, SOCKET_LIMITS } from "./realtime/sockets";

const SILENT_SECONDS = 60;
const GRACE_MS = 25_000;
const LOOPBACK = ["127.0.0.1", "::1", "localhost"];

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
  if (replaced.demoIdentity && !(inMemory && LOOPBACK.includes(settings.HOST))) {
    throw new Error("The demo lets anyone sign in, so it runs only in memory and on loopback.");
  }
  const database = await (inMemory ? serveSqlite(IN_MEMORY) : openServedDatabase(settings));
  await using onFailure = new AsyncDisposableStack();
  onFailure.defer(database.close);

  // The parts need the port, which may be picked here. Nothing is served before they exist.
  const server = Bun.serve<Socket["data"]>({
    hostname: settings.HOST,
    port: settings.PORT,
    development: false,
    reusePort: false,
    idleTimeout: SILENT_SECONDS,
    // Bun's own 413 has no body, so leave room for the app to refuse with a message.
    maxRequestBodySize: 10 * LIMITS.fileBytes,
    fetch: (request, server): Response | Promise<Response> => app.fetch(request, { server }),
    websocket: {
      ...SOCKET_LIMITS,
      open: (socket): void => sockets.open(socket),
      message: (socket, raw): void => sockets.receive(socket, raw),
      close: (socket): void => sockets.closed(socket),
    },
  });
  onFailure.defer(() => server.stop(true));

  const url = localUrl(settings.HOST, server.port);
  const parts = assembleParts({
    ...replaced,
    settings,
    database,
    publicUrl: settings.PUBLIC_URL ?? url,
  });
  const app = createApp(parts);
  const sockets = createSockets(parts);
  const stopChores = startChores(parts);
  const stopSweeper = startFileSweeper(parts);
  onFailure.move();

  async function shutDown(): Promise<void> {
    const deadline = setTimeout(() => void server.stop(true), GRACE_MS);
    await Promise.all([server.stop(), sockets.closeAll()]);
    clearTimeout(deadline);
    await Promise.all([stopChores(), stopSweeper()]);
    await database.close();
  }
  let stopping: Promise<void> | undefined;
  return { url, parts, stop: () => (stopping ??= shutDown()) };
}
