import { scratchFolder, spawnServer } from "../../../src/cli/testing/findsProcess";
import type { ServerProcess } from "../../../src/cli/testing/findsProcess";
import { scratchPostgres } from "../../../src/testing/postgres";

export interface ServerPair extends AsyncDisposable {
  first: ServerProcess;
  second: ServerProcess;
  databaseUrl: string;
  /** One more process on the same data. */
  spawn(): Promise<ServerProcess>;
}

/** Two processes that start at the same moment on one empty database. */
export async function serverPair(): Promise<ServerPair> {
  await using parts = new AsyncDisposableStack();
  const { url: databaseUrl } = parts.use(await scratchPostgres());
  const { path: cwd } = parts.use(scratchFolder());
  const running = parts.use(new AsyncDisposableStack());
  const spawn = async (): Promise<ServerProcess> =>
    running.use(await spawnServer({ cwd, env: { DATABASE_URL: databaseUrl } }));
  const [first, second] = await Promise.all([spawn(), spawn()]);
  const kept = parts.move();
  return { first, second, databaseUrl, spawn, [Symbol.asyncDispose]: () => kept.disposeAsync() };
}
