import { execFile } from "node:child_process";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { freePort } from "./freePort";
import { missingProgramHint, programPath } from "./programs";

/** PostgreSQL refuses to run as root. */
const NOBODY = 65_534;

export interface LocalPostgres extends AsyncDisposable {
  url: string;
  /** Ends it as a crash would. */
  crash(): Promise<void>;
  start(): Promise<void>;
}

/** A PostgreSQL of its own, on a free loopback port, for tests and benchmarks. */
export async function startPostgres(
  settings: string[] = ["fsync=off", "max_connections=400"],
): Promise<LocalPostgres> {
  const initdb = programPath("postgres");
  if (!initdb) throw new Error(missingProgramHint("postgres"));
  const folder = mkdtempSync(join(tmpdir(), "finds-postgres-"));
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : null;
  if (user) chownSync(folder, user.uid, user.gid);
  async function run(program: string, ...options: string[]): Promise<void> {
    const path = join(dirname(initdb as string), program);
    await promisify(execFile)(path, ["-D", "data", ...options], { cwd: folder, ...user });
  }

  const port = freePort();
  const all = [
    `port=${port}`,
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=",
    ...settings,
  ];
  const options = all.map((setting) => `-c ${setting}`).join(" ");
  const start = (): Promise<void> => run("pg_ctl", "-l", "log", "-o", options, "start");
  const crash = (): Promise<void> => run("pg_ctl", "-m", "immediate", "stop");
  // A language's collation, as most installations have, shows what depends on the order of text.
  const locale = ["--locale=C", "--locale-provider=icu", "--icu-locale=en"];
  await run("initdb", "-U", "finds", "-A", "trust", "-E", "UTF8", "--no-sync", ...locale);
  await start();
  return {
    url: `postgres://finds@127.0.0.1:${port}/postgres`,
    start,
    crash,
    [Symbol.asyncDispose]: () => crash().finally(() => rmSync(folder, { recursive: true })),
  };
}
