import type { Api } from "../api/client";
import { serverMessageShape, SOCKET_PATH } from "../api/socket";
import type { DeviceMessage, MessageAck, ServerMessage } from "../api/socket";
import type { Cancel } from "../clock";
import { createListeners } from "../listeners";
import type { Message } from "../records/types";
import { backoffMs } from "./backoff";
import type { MessageChannel } from "./push";

/** The part of the standard WebSocket that is used. */
export interface Socket {
  send(data: string): void;
  close(): void;
  addEventListener(type: "open" | "close", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
}

export type OpenSocket = (url: string) => Socket;

const QUIET_BEFORE_PING_MS = 25_000;
const REPLY_TIMEOUT_MS = 8000;

function parseServerMessage(data: unknown): ServerMessage | undefined {
  try {
    return serverMessageShape.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may say things that this release doesn't know.
    return undefined;
  }
}

/** Keeps one socket open: reconnects with backoff, and gives up on one that has gone silent. */
export class LiveSocket implements MessageChannel {
  /** Fires when there may be something to pull: on `changed`, on connecting and on losing it. */
  readonly news = createListeners();
  private readonly api: Api;
  private readonly openSocket: OpenSocket;
  private socket: Socket | null = null;
  private isReady = false;
  private isStopped = false;
  private failures = 0;
  private cancelTimer: Cancel | undefined;
  private awaitedAck: { id: string; settle: (ack: MessageAck | null) => void } | undefined;

  constructor(api: Api, openSocket: OpenSocket) {
    this.api = api;
    this.openSocket = openSocket;
  }

  isOpen(): boolean {
    return this.isReady;
  }

  /** Connects now if it isn't connected, and otherwise makes sure that it still is. */
  wake(): void {
    if (this.isStopped) return;
    if (this.isReady) this.ping();
    else if (!this.socket) this.connect();
  }

  send(record: Message): Promise<MessageAck | null> {
    return new Promise((resolve) => {
      const cancelTimeout = this.api.server.clock.after(REPLY_TIMEOUT_MS, () => this.drop());
      const settle = (ack: MessageAck | null): void => {
        cancelTimeout();
        this.awaitedAck = undefined;
        resolve(ack);
      };
      this.awaitedAck = { id: record.id, settle };
      this.say({ type: "message.send", record });
    });
  }

  /** Lets go of the connection, and opens another after a pause. */
  drop(): void {
    const { socket, isReady: wasReady } = this;
    this.socket = null;
    this.isReady = false;
    socket?.close();
    this.awaitedAck?.settle(null);
    this.cancelTimer?.();
    if (this.isStopped) return;
    this.schedule(backoffMs(this.failures++), () => this.connect());
    if (wasReady) this.news.emit();
  }

  stop(): void {
    this.isStopped = true;
    this.drop();
  }

  private schedule(delayMs: number, task: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.api.server.clock.after(delayMs, task);
  }

  private say(message: DeviceMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private ping(): void {
    this.schedule(REPLY_TIMEOUT_MS, () => this.drop());
    this.say({ type: "ping" });
  }

  private connect(): void {
    const socket = this.openSocket(this.api.server.baseUrl.replace(/^http/, "ws") + SOCKET_PATH);
    this.socket = socket;
    this.schedule(REPLY_TIMEOUT_MS, () => this.drop());
    const ifCurrent = (task: () => void): void => {
      if (this.socket === socket) task();
    };
    socket.addEventListener("open", () => {
      this.api.token().then(
        (sessionToken) => ifCurrent(() => this.say({ type: "hello", sessionToken })),
        () => ifCurrent(() => this.drop()),
      );
    });
    socket.addEventListener("message", ({ data }) => ifCurrent(() => this.hear(data)));
    socket.addEventListener("close", () => ifCurrent(() => this.drop()));
  }

  private hear(data: unknown): void {
    const message = parseServerMessage(data);
    this.schedule(QUIET_BEFORE_PING_MS, () => this.ping());
    if (message?.type === "ready") {
      this.isReady = true;
      this.failures = 0;
    }
    if (message?.type === "ready" || message?.type === "changed") this.news.emit();
    if (message && "id" in message && message.id === this.awaitedAck?.id) {
      this.awaitedAck?.settle(message.type === "message.ack" ? message : null);
    }
  }
}
