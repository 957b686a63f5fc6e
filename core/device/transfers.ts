import type { Api } from "../api/client";
import { oneAtATime } from "../oneAtATime";
import type { Syncer } from "../sync/syncer";
import type { FileShelf } from "../uploads/fileShelf";
import { LocalFiles } from "../uploads/localFiles";
import { UploadQueue } from "../uploads/uploadQueue";
import { fillLinkDetails } from "./linkDetails";
import type { DeviceStore } from "./store";

export interface Transfers {
  readonly files: LocalFiles;
  readonly uploads: UploadQueue;
  /** Returns the function that stops it. */
  start(): () => void;
}

/** What follows each sync: uploading files, filling in links and removing unwanted copies. */
export function createTransfers(
  store: DeviceStore,
  api: Api,
  syncer: Syncer,
  shelf: FileShelf,
): Transfers {
  const files = new LocalFiles(store, api, shelf);
  const uploads = new UploadQueue(store, api, syncer, files);
  const fillLinks = oneAtATime(() => fillLinkDetails(store, api));
  const sweep = oneAtATime(() => files.sweep().then(() => uploads.dropSwept()));
  // Each job starts from the database, so the next sync makes up for a round that fails.
  const run = (job: () => Promise<void>): void => void job().catch(() => {});

  function start(): () => void {
    const catchUp = (): void => [uploads.wake, fillLinks].forEach(run);
    const subscriptions = [
      syncer.caughtUp.subscribe(catchUp),
      store.subscribe(({ topics }) => topics.has("finds") && run(sweep)),
      uploads.start(),
    ];
    run(sweep);
    if (syncer.status.online) catchUp();
    return () => subscriptions.forEach((stop) => stop());
  }

  return { files, uploads, start };
}
