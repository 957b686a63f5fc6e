import { connect, createServer } from "node:net";
import type { Socket } from "node:net";
import { listenOnLoopback } from "./server";

/** One device's own TCP path to the server. */
export interface Cable {
  url: string;
  /** Drops every open connection, the WebSocket too, and refuses new ones. */
  cut(): void;
  mend(): void;
  remove(): void;
}

export async function layCable(serverUrl: string): Promise<Cable> {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let isCut = false;

  function join(from: Socket, to: Socket): void {
    sockets.add(from);
    from.setNoDelay().pipe(to);
    from.on("error", () => to.destroy());
    from.on("close", () => sockets.delete(from));
  }

  const proxy = createServer((device) => {
    if (isCut) return void device.destroy();
    const server = connect(Number(port), hostname);
    join(device, server);
    join(server, device);
  });

  function cut(): void {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: await listenOnLoopback(proxy),
    cut,
    mend: () => void (isCut = false),
    remove() {
      cut();
      proxy.close();
    },
  };
}
