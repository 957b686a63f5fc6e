import { SESSION_ENDED } from "@finds/core/api/socket";
import type { ServerMessage } from "@finds/core/api/socket";
import type { ServerWebSocket } from "bun";
import type { Session } from "../auth/sessions";
import type { Signal } from "../sync/signals";

export const SOCKETS_PER_DEVICE = 10;
export const POLICY_VIOLATION = 1008;

export type Socket = ServerWebSocket<{
  session?: Session;
  /** Settles when every message so far has been answered. */
  answered: Promise<void>;
  /** The length of the messages that are waiting their turn. */
  backlog: number;
  helloTimer?: Timer;
}>;

class SocketsByKey extends Map<string, Set<Socket>> {
  add(key: string, socket: Socket): void {
    this.set(key, (this.get(key) ?? new Set<Socket>()).add(socket));
  }

  remove(key: string, socket: Socket): void {
    const sockets = this.get(key);
    if (sockets?.delete(socket) && sockets.size === 0) this.delete(key);
  }

  withAny(keys: readonly string[]): Socket[] {
    return keys.flatMap((key) => [...(this.get(key) ?? [])]);
  }
}

/** This process's open sockets, and the signals' way to them. */
export class Connections {
  readonly all = new Set<Socket>();
  private readonly byUser = new SocketsByKey();
  private readonly byDevice = new SocketsByKey();

  identify(socket: Socket, session: Session): void {
    socket.data.session = session;
    this.byUser.add(session.userId, socket);
    this.byDevice.add(session.deviceId, socket);
    // The oldest goes, since it is most likely a connection that died unnoticed.
    for (const stale of this.byDevice.withAny([session.deviceId]).slice(0, -SOCKETS_PER_DEVICE)) {
      stale.close(POLICY_VIOLATION, "This device has too many connections.");
    }
  }

  forget(socket: Socket): void {
    this.all.delete(socket);
    const { session } = socket.data;
    if (!session) return;
    this.byUser.remove(session.userId, socket);
    this.byDevice.remove(session.deviceId, socket);
  }

  relay(signal: Signal): void {
    if (signal.type === "changed") {
      const text = JSON.stringify({
        type: "changed",
        groupId: signal.groupId,
      } satisfies ServerMessage);
      for (const socket of this.byUser.withAny(signal.userIds)) socket.send(text);
    } else if (signal.type === "signedOut") {
      for (const socket of this.byDevice.withAny(signal.deviceIds)) {
        socket.close(SESSION_ENDED, "This device has been signed out.");
      }
    }
  }
}
