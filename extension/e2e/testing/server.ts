import { join } from "node:path";
import { Api, sessionFrom } from "@finds/core/api/client";
import { callServer } from "@finds/core/api/http";
import { sessionReplyShape } from "@finds/core/api/shapes";
import { systemClock } from "@finds/core/clock";
import type { Subprocess } from "bun";
import { eventually } from "./eventually";

const MAIN = join(import.meta.dir, "../../../src/main.ts");

/** The real server as its own process, which keeps its port and data when started again. */
export class ServerProcess {
  url = "";
  private readonly env: Record<string, string>;
  private child: Subprocess | undefined;
  private unread = "";

  constructor(env: Record<string, string>) {
    this.env = env;
  }

  async start(): Promise<void> {
    const PORT = URL.parse(this.url)?.port ?? "0";
    const child = Bun.spawn([process.execPath, MAIN, "serve"], {
      env: { ...this.env, PORT, LOG_LEVEL: "warn" },
    });
    this.child = child;
    void child.stdout
      .pipeThrough(new TextDecoderStream())
      .pipeTo(new WritableStream({ write: (text) => void (this.unread += text) }));
    [this.url = ""] = await this.printed(/running at (\S+)/);
  }

  async stop(): Promise<void> {
    this.child?.kill("SIGKILL");
    await this.child?.exited;
  }

  /** The code and link that were just "mailed". */
  async mailTo(email: string): Promise<{ code: string; link: string }> {
    const [code = "", link = ""] = await this.printed(new RegExp(`${email}: (\\d+) or (\\S+)\\n`));
    return { code, link };
  }

  async requestMail(email: string): Promise<{ code: string; link: string }> {
    await callServer(this.address, "/auth/email", { body: { email } });
    return this.mailTo(email);
  }

  /** The person's account as another of their devices reaches it. */
  async signIn(email: string): Promise<{ api: Api; userId: string }> {
    const { code } = await this.requestMail(email);
    const body = { email, code, platform: "ios", displayName: "Ana" };
    const reply = await callServer(this.address, "/auth/verify", {
      body,
      shape: sessionReplyShape,
    });
    const session = sessionFrom(reply, Date.now());
    const storage = { read: async () => session, write: async () => {} };
    return { api: new Api(this.address, storage, session), userId: session.userId };
  }

  private get address(): Api["server"] {
    return { baseUrl: this.url, fetch, clock: systemClock };
  }

  private printed(pattern: RegExp): Promise<string[]> {
    return eventually(() => {
      const match = pattern.exec(this.unread);
      if (!match) throw new Error(`The server hasn't printed ${pattern}: ${this.unread}`);
      this.unread = this.unread.replace(pattern, "");
      return match.slice(1);
    });
  }
}
