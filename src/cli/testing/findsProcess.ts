import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { SignedIn } from "../../auth/signIn";
import { caller } from "../../testing/caller";
import type { Caller, Person } from "../../testing/caller";
import { eventually } from "../../testing/eventually";

export interface Launch {
  /** Its data goes in `data` there. */
  cwd: string;
  /** By default, this checkout's source. */
  command?: string[];
  env?: Record<string, string>;
}

export interface Outcome {
  exitCode: number;
  stdout: string;
  stderr: string;
}

export interface ServerProcess extends AsyncDisposable {
  url: string;
  pid: number;
  visitor: Caller;
  /** Through the code that the server prints. */
  signIn(name: string): Promise<Person>;
  /** A person who signed in to an earlier process on the same data. */
  resume(person: Pick<Person, "session">): Person;
  printed(pattern: RegExp): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

const FROM_SOURCE = [process.execPath, join(import.meta.dir, "../../main.ts")];

export function scratchFolder(): { path: string } & Disposable {
  const path = mkdtempSync(join(tmpdir(), "finds-test-"));
  return { path, [Symbol.dispose]: () => rmSync(path, { recursive: true, force: true }) };
}

function launch(args: string[], { cwd, command = FROM_SOURCE, env }: Launch) {
  const child = Bun.spawn([...command, ...args], {
    cwd,
    env: { PATH: process.env.PATH, PORT: "0", LOG_LEVEL: "warn", ...env },
    stderr: "pipe",
  });
  const output = { stdout: "", stderr: "" };
  const reading = (["stdout", "stderr"] as const).map(async (name) => {
    for await (const text of child[name].pipeThrough(new TextDecoderStream())) output[name] += text;
  });
  const outcome = Promise.all([child.exited, ...reading]).then(([exitCode]): Outcome => ({
    exitCode,
    ...output,
  }));
  return { child, output, outcome };
}

export function runFinds(args: string[], options: Launch): Promise<Outcome> {
  return launch(args, options).outcome;
}

/** `finds serve` as a process of its own, on a free loopback port. */
export async function spawnServer(options: Launch, args = ["--api-only"]): Promise<ServerProcess> {
  const { child, output, outcome } = launch(["serve", ...args], options);
  const stop = (signal: NodeJS.Signals = "SIGTERM"): Promise<Outcome> => {
    child.kill(signal);
    return outcome;
  };
  async function printed(pattern: RegExp): Promise<string> {
    const match = await eventually(() => {
      const found = pattern.exec(output.stdout);
      if (!found && child.exitCode === null) throw new Error(`Never printed ${pattern}`);
      return found;
    });
    if (!match) throw new Error(`The server ended: ${(await outcome).stderr}`);
    return match[1] ?? match[0];
  }

  const url = await printed(/running at (http:\S+:\d+)\D/).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  const send = (path: string, init: RequestInit): Promise<Response> => fetch(url + path, init);
  const visitor = caller(send);
  const resume: ServerProcess["resume"] = ({ session }) => ({
    ...caller(send, session.sessionToken),
    id: session.user.id,
    session,
  });
  return {
    url,
    pid: child.pid,
    visitor,
    resume,
    printed,
    stop,
    async signIn(displayName) {
      const email = `${displayName.toLowerCase()}@example.org`;
      await visitor.ok("POST", "/auth/email", { email });
      const code = await printed(new RegExp(`${email}: (\\d{6})`));
      const proof = { email, code, displayName, platform: "web" };
      return resume({ session: await visitor.ok<SignedIn>("POST", "/auth/verify", proof) });
    },
    async [Symbol.asyncDispose]() {
      await stop();
    },
  };
}
