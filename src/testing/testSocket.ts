import { on, once } from "node:events";
import { SOCKET_PATH } from "@finds/core/api/socket";
import type { Person } from "./caller";

type Heard = { type: string } & Record<string, unknown>;

export interface TestSocket {
  /** Text is sent as it is, and anything else as JSON. */
  say(message: unknown): void;
  next(): Promise<Heard>;
  /** Sends a message and returns the next one that isn't a `changed` signal. */
  ask(message: unknown): Promise<Heard>;
  /** The groups signalled so far. A ping goes there and back first, so none is still on its way. */
  changedGroups(): Promise<unknown[]>;
  closeCode: Promise<number>;
  close(): void;
}

/** With a person, it has said hello. */
export async function openTestSocket(serverUrl: string, person?: Person): Promise<TestSocket> {
  const socket = new WebSocket(serverUrl.replace("http", "ws") + SOCKET_PATH);
  const events = on(socket, "message");
  const changed: unknown[] = [];
  const testSocket: TestSocket = {
    say: (message) => socket.send(typeof message === "string" ? message : JSON.stringify(message)),
    async next() {
      const [event] = (await events.next()).value as [MessageEvent<string>];
      return JSON.parse(event.data) as Heard;
    },
    async ask(message) {
      testSocket.say(message);
      for (;;) {
        const heard = await testSocket.next();
        if (heard.type !== "changed") return heard;
        changed.push(heard.groupId);
      }
    },
    async changedGroups() {
      await testSocket.ask({ type: "ping" });
      return changed.splice(0);
    },
    closeCode: new Promise((resolve) =>
      socket.addEventListener("close", ({ code }) => resolve(code)),
    ),
    close: () => socket.close(),
  };
  await once(socket, "open");
  if (person) await testSocket.ask({ type: "hello", sessionToken: person.session.sessionToken });
  return testSocket;
}
