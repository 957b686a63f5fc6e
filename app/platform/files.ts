import { Refusal } from "@finds/core/refusal";
import type { FileShelf, ShelvedFile } from "@finds/core/uploads/fileShelf";
import { storableName } from "@finds/core/uploads/fileTypes";
import { Directory, File, FileMode, Paths, UploadType } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

export interface OpenedFile {
  uri: string;
  release(): void;
}

// Built afresh each time: iOS moves the documents folder when the app is updated.
const accountFolder = (accountKey: string): Directory =>
  new Directory(Paths.document, "files", accountKey);

const folderOf = (accountKey: string, id: string): Directory =>
  new Directory(accountFolder(accountKey), id);

/** Each file has a folder, so that players and other apps see its own name and extension. */
const copyOf = (accountKey: string, file: Pick<ShelvedFile, "id" | "name">): File =>
  new File(folderOf(accountKey, file.id), storableName(file.name));

function discard(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function openFileShelf(accountKey: string): FileShelf {
  function prepare(file: Pick<ShelvedFile, "id" | "name">): File {
    folderOf(accountKey, file.id).create({ intermediates: true, idempotent: true });
    return copyOf(accountKey, file);
  }

  return {
    async ids() {
      const folder = accountFolder(accountKey);
      const entries = folder.exists ? folder.list() : [];
      return entries
        .filter((entry) => entry instanceof Directory && entry.list().length > 0)
        .map((entry) => entry.name);
    },
    async put(id, picked, edit) {
      const copy = prepare({ id, name: picked.name });
      await new File(picked.uri).copy(copy, { overwrite: true });
      if (!edit) return;
      const handle = copy.open(FileMode.ReadWrite);
      await edit({
        size: copy.size,
        async read(at, length) {
          handle.offset = at;
          return handle.readBytes(length);
        },
        write(at, bytes) {
          handle.offset = at;
          handle.writeBytes(bytes);
        },
      }).finally(() => handle.close());
    },
    remove: async (id) => discard(folderOf(accountKey, id)),
    upload: (file, { url, headers, signal, onProgress }) =>
      copyOf(accountKey, file).upload(url, {
        uploadType: UploadType.MULTIPART,
        parameters: { id: file.id },
        fieldName: "file",
        mimeType: "application/octet-stream",
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
      }),
    async download(file, { url, headers, signal, onProgress }) {
      // Android writes straight to the destination, so a cut download would pass for the file.
      const partial = new File(Paths.cache, `${file.id}.part`);
      try {
        await File.downloadFileAsync(url, partial, {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten / Math.max(file.sizeBytes, 1)),
        });
        if (partial.size !== file.sizeBytes) throw new Error("The reply was not the file");
        await new File(partial.uri).move(prepare(file), { overwrite: true });
        return { status: 200, body: "" };
      } catch (error) {
        // The module gives a refusal's status only in its message.
        const status = /(?:status|HTTP):? (\d{3})/.exec(String(error))?.[1];
        if (status) return { status: Number(status), body: "" };
        throw error;
      } finally {
        discard(partial);
      }
    },
  };
}

export async function removeAccountFiles(accountKey: string): Promise<void> {
  discard(accountFolder(accountKey));
  // The image view keeps its own copies of what it has shown.
  await Image.clearDiskCache();
}

/** An address that players and viewers can read the local copy from. */
export async function openCopy(accountKey: string, file: ShelvedFile): Promise<OpenedFile> {
  return { uri: copyOf(accountKey, file).uri, release: () => {} };
}

export const HAND_OVER_LABEL = "Open or share";

/** Passes the local copy to another app. */
export function handOver(uri: string, file: ShelvedFile): Promise<void> {
  return shareAsync(uri, { mimeType: file.mime, dialogTitle: file.name ?? undefined });
}

export const discardTemporary = (uri: string): void => discard(new File(uri));

export async function measure(uri: string): Promise<{ sizeBytes: number; mime: string }> {
  const { exists, size, type } = new File(uri);
  if (!exists) throw new Refusal("file_unreadable", "That file can't be read. Choose it again.");
  return { sizeBytes: size, mime: type };
}
