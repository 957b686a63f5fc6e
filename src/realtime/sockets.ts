import { deviceMessageShape, SESSION_ENDED } from "@finds/core/api/socket";
import type { DeviceMessage, ServerMessage } from "@finds/core/api/socket";
import { parseOrRefuse, Refusal } from "@finds/core/refusal";
import { sessionFor, signedOut } from "../auth/sessions";
import { BODY_BYTES } from "../middleware/bodySize";
import { refusalFor, statusOf } from "../middleware/errors";
import { RateLimited } from "../middleware/rate";
import type { Rate } from "../middleware/rate";
import type { Parts } from "../parts";
import { pushChanges } from "../sync/push";
import { missedSignals } from "./catchUp";
import { Connections, POLICY_VIOLATION } from "./connections";
import type { Socket } from "./connections";

/** Of unanswered messages one way, and of unread ones the other. */
export const BACKLOG_BYTES = 4 * 1024 * 1024;
export const SOCKET_LIMITS = {
  maxPayloadLength: BODY_BYTES,
  /** In seconds. Bun pings a quiet socket, and closes one that doesn't answer. */
  idleTimeout: 120,
  backpressureLimit: BACKLOG_BYTES,
  closeOnBackpressureLimit: true,
};
export const MESSAGES_PER_DEVICE: Rate = { times: 3000, seconds: 60 };
const HELLO_WITHIN_MS = 10_000;
const SERVICE_RESTART = 1012;
const TRY_AGAIN_LATER = 1013;

export interface Sockets {
  open(socket: Socket): void;
  receive(socket: Socket, raw: string | Buffer): void;
  closed(socket: Socket): void;
  /** Answers the messages already taken, then closes every socket. */
  closeAll(): Promise<void>;
}

function parseMessage(raw: string | Buffer): DeviceMessage {
  try {
    return parseOrRefuse(deviceMessageShape, JSON.parse(raw.toString()));
  } catch (error) {
    throw error instanceof SyntaxError ? new Refusal("invalid", "A message must be JSON.") : error;
  }
}

export function createSockets({ db, flushed, ledger, signals, limiter, log, now }: Parts): Sockets {
  const connections = new Connections();
  const unsubscribe = signals.subscribe((signal) =>
    signal.type === "missed" ? void catchUp() : connections.relay(signal),
  );
  const isOpen = (socket: Socket): boolean => socket.readyState === WebSocket.OPEN;

  async function catchUp(): Promise<void> {
    const sockets = [...connections.all];
    const sessions = sockets.flatMap(({ data }) => data.session ?? []);
    await missedSignals(db, sessions).then(
      (missed) => missed.forEach((signal) => connections.relay(signal)),
      // A device that connects again is checked, and pulls.
      () => sockets.forEach((socket) => socket.close(TRY_AGAIN_LATER, "Connect again.")),
    );
  }

  async function greet(socket: Socket, sessionToken: string): Promise<ServerMessage> {
    if (socket.data.session) throw new Refusal("invalid", "This socket has said hello already.");
    const session = await sessionFor(db, sessionToken, now());
    clearTimeout(socket.data.helloTimer);
    if (isOpen(socket)) connections.identify(socket, session);
    // A sign-out that was signalled during the first check found no socket to close.
    await sessionFor(db, sessionToken, now());
    return { type: "ready" };
  }

  async function answer(socket: Socket, message: DeviceMessage): Promise<ServerMessage> {
    if (message.type === "hello") return greet(socket, message.sessionToken);
    const { session } = socket.data;
    if (!session) throw signedOut();
    if (message.type === "ping") return { type: "pong" };

    const { record } = message;
    const [result] = await pushChanges(ledger, session.userId, [{ table: "messages", record }]);
    if (!result) throw new Error("A push gave no result");
    await flushed();
    return { type: "message.ack", id: record.id, result, epoch: await ledger.epoch() };
  }

  function refuse(socket: Socket, error: unknown, id: string | undefined): void {
    const refusal = refusalFor(error);
    const { code, message } = refusal;
    const { session } = socket.data;
    if (statusOf(refusal) >= 500) log.error({ userId: session?.userId, err: error }, "socket");
    socket.send(
      JSON.stringify({ type: "error", id, error: { code, message } } satisfies ServerMessage),
    );
    if (code === "unauthorized") socket.close(SESSION_ENDED, message);
    else if (refusal instanceof RateLimited || code === "unavailable")
      socket.close(TRY_AGAIN_LATER, message);
    else if (!session) socket.close(POLICY_VIOLATION, "The first message must be hello.");
  }

  async function handle(socket: Socket, raw: string | Buffer): Promise<void> {
    if (!isOpen(socket)) return;
    let message: DeviceMessage | undefined;
    try {
      const { session } = socket.data;
      if (session) limiter.take(MESSAGES_PER_DEVICE, session.deviceId);
      message = parseMessage(raw);
      socket.send(JSON.stringify(await answer(socket, message)));
    } catch (error) {
      refuse(socket, error, message?.type === "message.send" ? message.record.id : undefined);
    }
  }

  return {
    open(socket) {
      connections.all.add(socket);
      const giveUp = (): void => socket.close(POLICY_VIOLATION, "No hello came.");
      socket.data.helloTimer = setTimeout(giveUp, HELLO_WITHIN_MS);
    },
    receive(socket, raw) {
      const { data } = socket;
      data.backlog += raw.length;
      if (data.backlog > BACKLOG_BYTES) return socket.close(TRY_AGAIN_LATER, "Too many messages.");
      // One at a time, so that chat keeps the order in which it was sent.
      data.answered = data.answered.then(() => {
        data.backlog -= raw.length;
        return handle(socket, raw);
      });
    },
    closed(socket) {
      clearTimeout(socket.data.helloTimer);
      connections.forget(socket);
    },
    async closeAll() {
      unsubscribe();
      await Promise.all([...connections.all].map((socket) => socket.data.answered));
      for (const socket of connections.all)
        socket.close(SERVICE_RESTART, "The server is stopping.");
    },
  };
}
