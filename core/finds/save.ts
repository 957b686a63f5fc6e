import { addFind, refile } from "../device/actions/finds";
import type { Draft } from "../device/draft";
import { queueLinkLookup, releaseFields } from "../device/linkDetails";
import { readSetting, writeSetting } from "../device/settings";
import type { DeviceStore } from "../device/store";
import { liveRecord, liveRecords } from "../db/records";
import type { Find } from "../records/types";
import { Refusal } from "../refusal";
import type { PickedFile } from "../uploads/fileShelf";
import type { LocalFiles } from "../uploads/localFiles";
import { queueUpload } from "../uploads/schedule";
import type { FindContent } from "./form";

/** The chosen collections by chosen group. A group with none means its Unsorted. */
export type Destinations = Record<string, string[]>;

export interface Attachment extends PickedFile {
  thumbnail: string | null;
}

export interface Saving {
  content: FindContent;
  destinations: Destinations;
  attachment?: Attachment | null;
  /** Whether a photo or video may keep where it was taken. */
  keepGps?: boolean;
  /** Whether the page's details are already in `content`. */
  hasDetails?: boolean;
  /** Identifies what another app shared. */
  shareKey?: string;
}

/** Another member may have deleted one while the form was open, and that mustn't stop Save. */
async function stillThere(draft: Draft, collectionIds: readonly string[]): Promise<string[]> {
  return (await liveRecords(draft.tx, "collections", "id", collectionIds)).map(({ id }) => id);
}

/** Makes one find in each group, all or none. */
export async function saveFinds(
  store: DeviceStore,
  files: LocalFiles,
  { content, destinations, attachment, keepGps = false, hasDetails, shareKey }: Saving,
): Promise<Find[]> {
  const targets = Object.entries(destinations);
  if (targets.length === 0) throw new Refusal("invalid", "Choose a group");
  const fileIds = attachment ? targets.map(() => store.newId()) : [];

  const write = (): Promise<Find[]> =>
    store.write(async (draft) => {
      const finds: Find[] = [];
      for (const [index, [groupId, chosen]] of targets.entries()) {
        const fileId = fileIds[index];
        const fields = { ...content, fileId, source: shareKey ? "share" : "app" } as const;
        const collectionIds = await stillThere(draft, chosen);
        const find = await addFind(draft, { groupId, collectionIds, fields });
        if (attachment) {
          const file = { ...attachment, groupId, findId: find.id };
          await queueUpload(draft, await draft.create("files", file, fileId));
        }
        if (!hasDetails) await queueLinkLookup(draft, find);
        if (shareKey) await writeSetting(draft.tx, `share ${shareKey}`, find.id, groupId);
        finds.push(find);
      }
      return finds;
    });
  return attachment ? files.keep(fileIds, attachment, { keepGps }, write) : write();
}

/** The find that this share has already become. Android can deliver one share twice. */
export async function findFromShare({ db }: DeviceStore, shareKey: string): Promise<Find | null> {
  const id = await readSetting<string>(db, `share ${shareKey}`);
  return id === undefined ? null : liveRecord(db, "finds", id);
}

export interface Revision {
  changes: Partial<FindContent>;
  /** Its collections when the form opened, and now. */
  filedBefore: readonly string[];
  filedNow: readonly string[];
  hasDetails?: boolean;
}

export function reviseFind(
  store: DeviceStore,
  id: string,
  { changes, filedBefore, filedNow, hasDetails }: Revision,
): Promise<void> {
  return store.write(async (draft) => {
    const fields = Object.keys(changes);
    if (fields.length > 0) {
      const find = await draft.edit("finds", id, changes);
      if ("url" in changes && !hasDetails) await queueLinkLookup(draft, find);
      else await releaseFields(draft, id, fields);
    }
    const added = filedNow.filter((each) => !filedBefore.includes(each));
    const remove = filedBefore.filter((each) => !filedNow.includes(each));
    await refile(draft, id, { add: await stillThere(draft, added), remove });
  });
}
