import { SignedOut } from "../api/client";
import type { Api, SyncCalls } from "../api/client";
import { ServerRefusal, Unreachable } from "../api/http";
import type { Cancel } from "../clock";
import { countUnsent } from "../device/outbox";
import type { DeviceStore } from "../device/store";
import { createListeners } from "../listeners";
import { backoffMs } from "./backoff";
import { pullPage } from "./pull";
import { pushQueued } from "./push";
import type { MessageChannel } from "./push";

export interface SyncStatus {
  /** Whether the server answered last time; null before the first try. */
  online: boolean | null;
  /** Actions that the server hasn't acknowledged. */
  unsent: number;
  /** The same, less those that wait for something that a restored server may never get back. */
  pending: number;
  syncing: boolean;
  /** From 0 to 1 while a history of several pages comes in. */
  progress: number | null;
  /** Why the last sync failed although the server answered, fit to show. */
  problem: string | null;
}

/** Pushes and then pulls, one round at a time, and tries again after a failure. */
export class Syncer {
  /** A new object after each change. */
  status: SyncStatus = {
    online: null,
    unsent: 0,
    pending: 0,
    syncing: false,
    progress: null,
    problem: null,
  };
  readonly statusChanged = createListeners<SyncStatus>();
  /** Fires when the device has caught up with the server. */
  readonly caughtUp = createListeners();
  private readonly store: DeviceStore;
  private readonly api: Api;
  private readonly channel: MessageChannel | undefined;
  private running: Promise<boolean> | null = null;
  private isWanted = false;
  private hasNews = false;
  private isStopped = false;
  private failures = 0;
  private requests = new AbortController();
  private readonly calls: SyncCalls = {
    push: (changes) => this.api.push(changes, this.requests.signal),
    pull: (since) => this.api.pull(since, this.requests.signal),
  };
  private cancelRetry: Cancel | undefined;

  constructor(store: DeviceStore, api: Api, channel?: MessageChannel) {
    this.store = store;
    this.api = api;
    this.channel = channel;
  }

  /** Resolves to whether the device caught up. Asked mid-sync, it goes round once more. */
  sync(): Promise<boolean> {
    if (this.isStopped) return Promise.resolve(false);
    this.isWanted = true;
    return (this.running ??= this.run());
  }

  /** Like `sync`, but a pull that hasn't begun will do: a device hears of its own push too. */
  hearNews(): void {
    if (this.running) this.hasNews = true;
    else void this.sync();
  }

  async recountPending(): Promise<void> {
    if (!this.isStopped) this.update(await countUnsent(this.store.db));
  }

  /** For when the network is gone: a request on it could hang until long after another is back. */
  markOffline(): void {
    this.requests.abort();
    this.requests = new AbortController();
    this.update({ online: false });
  }

  stop(): void {
    this.isStopped = true;
    this.requests.abort();
    this.cancelRetry?.();
  }

  private update(change: Partial<SyncStatus>): void {
    const fields = Object.keys(change) as (keyof SyncStatus)[];
    if (fields.every((field) => change[field] === this.status[field])) return;
    this.status = { ...this.status, ...change };
    this.statusChanged.emit(this.status);
  }

  private async run(): Promise<boolean> {
    let succeeded = false;
    while ((this.isWanted || this.hasNews) && !this.isStopped) {
      this.isWanted = this.hasNews = false;
      this.cancelRetry?.();
      succeeded = await this.catchUp().then(
        () => true,
        (error: unknown) => this.handleFailure(error),
      );
    }
    this.running = null;
    this.update({ syncing: false, progress: null });
    if (succeeded && !this.isStopped) this.caughtUp.emit();
    return succeeded;
  }

  private async catchUp(): Promise<void> {
    await this.recountPending();
    this.update({ syncing: true });
    let pulled = 0;
    let refusedPush: ServerRefusal | undefined;
    while (!this.isStopped) {
      // A server that can't take writes, with a full disk say, can still give others' changes.
      await pushQueued(this.store, this.calls, this.channel).catch((error: unknown) => {
        if (!(error instanceof ServerRefusal)) throw error;
        refusedPush = error;
      });
      this.hasNews = false;
      const { records, remaining, hasMore } = await pullPage(this.store, this.calls);
      await this.recountPending();
      pulled += records;
      this.update({ online: true, progress: remaining > 0 ? pulled / (pulled + remaining) : null });
      if (!hasMore || (refusedPush && records === 0)) break;
    }
    if (refusedPush) throw refusedPush;
    this.failures = 0;
    this.update({ problem: null });
  }

  private handleFailure(error: unknown): false {
    if (error instanceof SignedOut) this.stop();
    if (this.isStopped) return false;
    const online = !(error instanceof Unreachable);
    this.update({ online, problem: online && error instanceof Error ? error.message : null });
    const askedMs = error instanceof ServerRefusal ? error.retryAfterMs : 0;
    const delayMs = Math.max(askedMs, backoffMs(this.failures++));
    this.cancelRetry = this.api.server.clock.after(delayMs, () => void this.sync());
    return false;
  }
}
