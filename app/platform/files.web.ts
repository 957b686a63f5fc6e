import type { FileShelf, ShelvedFile } from "@finds/core/uploads/fileShelf";
import { inertMime } from "@finds/core/uploads/fileTypes";
import type { OpenedFile } from "./files";

const cacheName = (accountKey: string): string => `files-${accountKey}`;
const keyOf = (id: string): string => `/local-files/${id}`;

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function copyOf(accountKey: string, id: string): Promise<Blob> {
  const stored = await caches.match(keyOf(id), { cacheName: cacheName(accountKey) });
  if (!stored) throw new Error("The file is no longer on this device");
  return stored.blob();
}

type Transfer = Parameters<FileShelf["upload"]>[1];

/** `fetch` reports no progress. A form is posted; without one the address is read. */
function request(transfer: Transfer, sizeBytes: number, form?: FormData): Promise<[number, Blob]> {
  const { url, headers, signal, onProgress } = transfer;
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(form ? "POST" : "GET", url);
    xhr.responseType = "blob";
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    (form ? xhr.upload : xhr).addEventListener("progress", (event) =>
      onProgress(Math.min(1, (event as ProgressEvent).loaded / Math.max(sizeBytes, 1))),
    );
    xhr.onload = () => resolve([xhr.status, xhr.response as Blob]);
    xhr.onerror = xhr.onabort = () => reject(new Error("The transfer was cut off"));
    signal.addEventListener("abort", () => xhr.abort());
    xhr.send(form);
  });
}

export function openFileShelf(accountKey: string): FileShelf {
  const cache = (): Promise<Cache> => caches.open(cacheName(accountKey));
  // Stored without a type that could make it a page, whoever reads the cache.
  const keep = async (id: string, bytes: Blob): Promise<void> =>
    (await cache()).put(
      keyOf(id),
      new Response(bytes, { headers: { "content-type": "application/octet-stream" } }),
    );

  return {
    async ids() {
      const keys = await (await cache()).keys();
      return keys.map(({ url }) => url.slice(url.lastIndexOf("/") + 1));
    },
    async put(id, picked, edit) {
      let blob = await blobAt(picked.uri);
      await edit?.({
        size: blob.size,
        read: async (at, length) => new Uint8Array(await blob.slice(at, at + length).arrayBuffer()),
        write(at, bytes) {
          blob = new Blob([blob.slice(0, at), bytes, blob.slice(at + bytes.length)]);
        },
      });
      return keep(id, blob);
    },
    async remove(id) {
      await (await cache()).delete(keyOf(id));
    },
    async upload(file, transfer) {
      const form = new FormData();
      form.append("id", file.id);
      form.append("file", await copyOf(accountKey, file.id), "file");
      const [status, reply] = await request(transfer, file.sizeBytes, form);
      return { status, body: await reply.text() };
    },
    async download(file, transfer) {
      const [status, reply] = await request(transfer, file.sizeBytes);
      if (status !== 200) return { status, body: await reply.text() };
      if (reply.size !== file.sizeBytes) throw new Error("The reply was not the file");
      await keep(file.id, reply);
      return { status, body: "" };
    },
  };
}

export async function removeAccountFiles(accountKey: string): Promise<void> {
  await caches.delete(cacheName(accountKey));
}

/** A blob URL has the app's origin, so it never gets a type that a browser would run. */
export async function openCopy(accountKey: string, file: ShelvedFile): Promise<OpenedFile> {
  const blob = new Blob([await copyOf(accountKey, file.id)], { type: inertMime(file.mime) });
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export const HAND_OVER_LABEL = "Download";

export async function handOver(uri: string, file: ShelvedFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: file.name ?? "file" }).click();
}

export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);

export async function measure(uri: string): Promise<{ sizeBytes: number; mime: string }> {
  const { size, type } = await blobAt(uri);
  return { sizeBytes: size, mime: type };
}
