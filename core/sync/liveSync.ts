import type { Api } from "../api/client";
import type { Cancel } from "../clock";
import type { DeviceStore } from "../device/store";
import { LiveSocket } from "./liveSocket";
import type { OpenSocket } from "./liveSocket";
import { Syncer } from "./syncer";

/** Some networks block sockets; changes then arrive by asking this often. */
const POLL_WITHOUT_SOCKET_MS = 10_000;

export interface LiveSync {
  readonly syncer: Syncer;
  /** Call it when the app comes to the foreground and when the network returns. */
  wake(): void;
  /** Call it when the system says that the network is gone. */
  networkLost(): void;
  stop(): void;
}

/** Syncs on start, after each local write, and whenever the server signals a change. */
export function startLiveSync(store: DeviceStore, api: Api, openSocket: OpenSocket): LiveSync {
  const socket = new LiveSocket(api, openSocket);
  const syncer = new Syncer(store, api, socket);
  const sync = (): void => void syncer.sync();
  let cancelPoll: Cancel | undefined;

  const subscriptions = [
    socket.news.subscribe(() => syncer.hearNews()),
    api.signedOut.subscribe(stop),
    store.subscribe(({ topics, hasQueued }) => {
      // A failed count shows as the problem of the next sync, which counts too.
      if (topics.has("outbox")) syncer.recountPending().catch(() => {});
      if (hasQueued) sync();
    }),
    syncer.caughtUp.subscribe(() => {
      cancelPoll?.();
      cancelPoll = api.server.clock.after(POLL_WITHOUT_SOCKET_MS, () => {
        if (!socket.isOpen()) sync();
      });
    }),
  ];

  function wake(): void {
    socket.wake();
    sync();
  }

  function stop(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    cancelPoll?.();
    syncer.stop();
    socket.stop();
  }

  function networkLost(): void {
    syncer.markOffline();
    socket.drop();
    // The server may be on this very machine, so only a request can tell.
    sync();
  }

  wake();
  return { syncer, wake, networkLost, stop };
}
