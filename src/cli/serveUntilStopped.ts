import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Settings } from "../env";
import { assertNothingLeftBehind } from "../move/leftBehind";
import { startServer } from "../serve";
import { lockDataFolder } from "./dataLock";
import { describeDataPlaces } from "./dataPlaces";
import { errorCode } from "./failure";

function listenFailure(error: unknown, { HOST, PORT }: Settings): unknown {
  const code = errorCode(error);
  if (code === "EADDRINUSE") return new Error(`PORT: ${PORT} is taken. Choose another port.`);
  if (!(error instanceof Error && "syscall" in error)) return error;
  if (error.syscall !== "listen" && error.syscall !== "getaddrinfo") return error;
  return new Error(`HOST, PORT: Can't listen on ${HOST}, port ${PORT} (${code}).`);
}

/** Later signals are ignored: under npm, one Ctrl-C arrives twice. */
export function stopRequested(): Promise<void> {
  return new Promise((stop) => {
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stop());
  });
}

export async function serveUntilStopped(
  settings: Settings,
  webFolder: string | null,
): Promise<void> {
  if (webFolder && !existsSync(join(webFolder, "index.html"))) {
    throw new Error('The web app isn\'t built. Use "npm start", or add --api-only.');
  }
  const stopping = stopRequested();
  using _lock = lockDataFolder(settings.DATA_DIR, { shared: Boolean(settings.DATABASE_URL) });
  await assertNothingLeftBehind(settings);
  const server = await startServer(settings, { webFolder }).catch((error: unknown) => {
    throw listenFailure(error, settings);
  });

  const { publicUrl } = server.parts;
  const alias = publicUrl === server.url ? "" : `, for ${publicUrl}`;
  console.log(`Finds is running at ${server.url}${alias}${webFolder ? "" : " (API only)"}`);
  console.log(describeDataPlaces(settings));

  await stopping;
  console.log("Finishing open requests…");
  await server.stop();
}
