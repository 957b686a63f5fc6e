// expo-file-system brings its own in-memory disk for Jest.
import { addFind } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import type { DeviceStore } from "@finds/core/device/store";
import type { Find } from "@finds/core/records/types";
import { findTypeFor } from "@finds/core/uploads/fileTypes";
import { queueUpload } from "@finds/core/uploads/schedule";
import { File, Paths } from "expo-file-system";
import { accountKeyOf, readAccount } from "@/device/account";
import { openFileShelf } from "@/platform/files";
import { attach } from "@/platform/pickers";

/** Writes a file where a picker or another app would leave it, and returns its address. */
export function fileAt(place: string, content: string): string {
  const file = place.includes("://") ? new File(place) : new File(Paths.cache, place);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

export const textAt = (uri: string): string => new File(uri).textSync();

/** Saves a file in a new group, where it waits to upload. */
export async function saveFileFind(
  store: DeviceStore,
  name: string,
  content: string,
): Promise<Find> {
  const account = await readAccount();
  if (!account) throw new Error("Nobody is signed in");
  const { id: groupId } = await createGroup(store, "Lisbon trip");
  const file = await attach({ uri: fileAt(name, content), name });
  const fileId = store.newId();
  await openFileShelf(await accountKeyOf(account)).put(fileId, file);
  return store.write(async (draft) => {
    const fields = { type: findTypeFor(file.mime), title: name, fileId };
    const find = await addFind(draft, { groupId, fields });
    await queueUpload(
      draft,
      await draft.create("files", { ...file, groupId, findId: find.id }, fileId),
    );
    return find;
  });
}
