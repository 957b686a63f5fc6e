import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo, Server as Listener } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";

export const ROOT = join(import.meta.dirname, "../..");

export interface Server {
  url: string;
  /** Everything that it has printed so far. */
  output(): string;
  /** The newest code that the SMS webhook got for this number. */
  textedCode(phone: string): string;
  stop(): Promise<void>;
}

export async function listenOnLoopback(listener: Listener): Promise<string> {
  await once(listener.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

/** The real server as its own process, on a free port and a folder that is removed afterwards. */
export async function startServer(
  env: Record<string, string> = {},
  command: string[] = ["src/main.ts", "serve"],
): Promise<Server> {
  const texts = new Map<string, string>();
  const webhook = createServer(async (request, response) => {
    const { to, text } = (await json(request)) as { to: string; text: string };
    texts.set(to, text);
    response.end();
  });
  const folder = await mkdtemp(join(tmpdir(), "finds-e2e-"));
  const settings = {
    HOST: "127.0.0.1",
    PORT: "0",
    DATA_DIR: folder,
    LOG_LEVEL: "error",
    SMS_WEBHOOK_URL: await listenOnLoopback(webhook),
  };
  const child = spawn("bun", command, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...settings, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");

  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)), reject);
    child.stdout.on("data", (chunk) => {
      output += chunk;
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (address) resolve(address[0]);
    });
  });

  return {
    url,
    output: () => output,
    textedCode(phone) {
      const code = /\d{6}/.exec(texts.get(phone) ?? "");
      if (!code) throw new Error(`No code was sent to ${phone}`);
      return code[0];
    },
    async stop() {
      child.kill("SIGKILL");
      await exited;
      webhook.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
