import type { Api } from "../api/client";
import type { DeviceStore } from "../device/store";
import { inChunks } from "../lists";
import { Refusal } from "../refusal";
import { placeEraserFor } from "./erasePlace";
import type { FileShelf, PickedFile, ShelvedFile } from "./fileShelf";
import { transferWithSession } from "./transfer";

/** Keeps a copy of each file that was saved or opened here, for as long as its find lives. */
export class LocalFiles {
  readonly shelf: FileShelf;
  private readonly store: DeviceStore;
  private readonly api: Api;
  private readonly downloads = new Map<string, Promise<void>>();
  /** Copied in, but their records aren't written yet. */
  private readonly arriving = new Set<string>();
  private held: Promise<Set<string>> | undefined;

  constructor(store: DeviceStore, api: Api, shelf: FileShelf) {
    this.store = store;
    this.api = api;
    this.shelf = shelf;
  }

  async has(id: string): Promise<boolean> {
    return (await this.heldIds()).has(id);
  }

  /** Copies a file in under each id, then runs `save`. If anything fails, no copy stays. */
  async keep<Result>(
    ids: readonly string[],
    file: PickedFile,
    { keepGps }: { keepGps: boolean },
    save: () => Promise<Result>,
  ): Promise<Result> {
    const held = await this.heldIds();
    const edit = keepGps ? undefined : placeEraserFor(file.mime);
    try {
      for (const id of ids) {
        this.arriving.add(id);
        held.add(id);
        await this.shelf.put(id, file, edit).catch(() => {
          throw new Refusal(
            "file_not_copied",
            "The file couldn't be copied. Check that this device has space, and choose it again.",
          );
        });
      }
      return await save();
    } finally {
      for (const id of ids) this.arriving.delete(id);
      // A copy left behind goes with the next sweep.
      await this.sweep().catch(() => {});
    }
  }

  /** Resolves once the bytes are on this device. */
  async fetch(file: ShelvedFile, onProgress: (share: number) => void = () => {}): Promise<void> {
    if (await this.has(file.id)) return;
    const download =
      this.downloads.get(file.id) ??
      this.download(file, onProgress).finally(() => this.downloads.delete(file.id));
    this.downloads.set(file.id, download);
    return download;
  }

  /** Removes the copies whose find is gone, by a delete or with its group. */
  async sweep(): Promise<void> {
    const held = await this.heldIds();
    const settled = [...held].filter((id) => !this.arriving.has(id));
    for (const ids of inChunks(settled, 500)) {
      const rows = await this.store.db
        .selectFrom("files")
        .innerJoin("finds", "finds.id", "files.findId")
        .select("files.id")
        .where("files.id", "in", ids)
        .execute();
      const wanted = new Set(rows.map((row) => row.id));
      for (const id of ids.filter((id) => !wanted.has(id))) {
        await this.shelf.remove(id);
        held.delete(id);
      }
    }
  }

  private async download(file: ShelvedFile, onProgress: (share: number) => void): Promise<void> {
    const path = `/files/${file.id}`;
    await transferWithSession(this.api, path, new AbortController(), onProgress, (transfer) =>
      this.shelf.download(file, transfer),
    );
    (await this.heldIds()).add(file.id);
    // Its find may have gone meanwhile.
    await this.sweep();
  }

  private heldIds(): Promise<Set<string>> {
    return (this.held ??= this.shelf.ids().then((ids) => new Set(ids)));
  }
}
