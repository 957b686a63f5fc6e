import { SignedOut } from "../api/client";
import type { Api } from "../api/client";
import { ServerRefusal, Unreachable } from "../api/http";
import type { Cancel } from "../clock";
import type { DeviceStore } from "../device/store";
import { jsonIn } from "../json";
import { createListeners } from "../listeners";
import { oneAtATime } from "../oneAtATime";
import type { Syncer } from "../sync/syncer";
import type { LocalFiles } from "./localFiles";
import {
  dropFinishedUploads,
  filesAwaitingBytes,
  markFailure,
  markSent,
  nextUpload,
  postponeUpload,
  queueUpload,
  restartUpload,
} from "./schedule";
import type { QueuedUpload } from "./schedule";
import { transferWithSession } from "./transfer";

/** Sends saved files' bytes one at a time. What is left to do lives in the database. */
export class UploadQueue {
  readonly progressChanged = createListeners();
  /** Sends what is due, and resolves when nothing is. */
  readonly wake = oneAtATime(() => this.sendDue());
  private readonly store: DeviceStore;
  private readonly api: Api;
  private readonly syncer: Syncer;
  private readonly files: LocalFiles;
  private active: { fileId: string; share: number; controller: AbortController } | null = null;
  private cancelTimer: Cancel | undefined;
  private isStopped = true;

  constructor(store: DeviceStore, api: Api, syncer: Syncer, files: LocalFiles) {
    this.store = store;
    this.api = api;
    this.syncer = syncer;
    this.files = files;
  }

  /** From 0 to 1 while this file is being sent. */
  progressOf(fileId: string): number | null {
    return this.active?.fileId === fileId ? this.active.share : null;
  }

  async retry(fileId: string): Promise<void> {
    await restartUpload(this.store, fileId);
    await this.wake();
  }

  /** Ends the upload under way if its copy has been swept, as after a delete. */
  async dropSwept(): Promise<void> {
    const { active } = this;
    if (active && !(await this.files.has(active.fileId))) active.controller.abort();
  }

  /** Returns the function that stops it. */
  start(): () => void {
    this.isStopped = false;
    return () => this.stop();
  }

  private stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
    this.active?.controller.abort();
  }

  private async sendDue(): Promise<void> {
    this.cancelTimer?.();
    while (!this.isStopped) {
      await this.reconcile();
      const upload = this.syncer.status.online ? await nextUpload(this.store.db) : undefined;
      if (!upload || this.isStopped) return;
      const waitMs = upload.nextAttemptAt - this.store.now();
      if (waitMs > 0) {
        // The next sync wakes the queue again if this round fails.
        const wake = (): void => void this.wake().catch(() => {});
        this.cancelTimer = this.api.server.clock.after(waitMs, wake);
        return;
      }
      await this.attempt(upload);
    }
  }

  /** Besides tidying, this queues again the files whose bytes a restored server has lost. */
  private async reconcile(): Promise<void> {
    const awaiting = await filesAwaitingBytes(this.store);
    await this.store.write(async (draft) => {
      const queued = await draft.tx.selectFrom("uploads").select("fileId").execute();
      const queuedIds = new Set(queued.map((row) => row.fileId));
      for (const file of awaiting) {
        if (!queuedIds.has(file.id) && (await this.files.has(file.id))) {
          await queueUpload(draft, file);
        }
      }
      await dropFinishedUploads(draft);
    });
  }

  private async attempt(upload: QueuedUpload): Promise<void> {
    try {
      await this.send(upload);
      await markSent(this.store, upload);
    } catch (error) {
      if (error instanceof SignedOut) this.stop();
      // Losing the network is no failure of the upload, and only a sync can tell.
      if (error instanceof Unreachable && !this.isStopped) await this.syncer.sync();
      const mark =
        error instanceof ServerRefusal && error.status === 503 ? postponeUpload : markFailure;
      if (this.syncer.status.online && !this.isStopped) await mark(this.store, upload);
    } finally {
      this.active = null;
      this.progressChanged.emit();
    }
  }

  private async send(upload: QueuedUpload): Promise<void> {
    const active = { fileId: upload.id, share: 0, controller: new AbortController() };
    const report = (share: number): void => {
      active.share = Math.floor(share * 100) / 100;
      this.progressChanged.emit();
    };
    this.active = active;
    report(0);
    const reply = await transferWithSession(this.api, "/files", active.controller, report, (to) =>
      this.files.shelf.upload(upload, to),
    );
    // A captive portal answers 200 too, with a page.
    if (reply.status !== 204 && jsonIn(reply.body) === null) throw new Unreachable();
  }
}
