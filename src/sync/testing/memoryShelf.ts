import type { Attachment } from "@finds/core/finds/save";
import { editableBytes } from "@finds/core/testing/editableBytes";
import type { FileShelf } from "@finds/core/uploads/fileShelf";
import type { TestApp } from "../../testing/testServer";
import type { TestDevice } from "./testDevice";

export interface MemoryShelf extends FileShelf {
  copies: Map<string, Uint8Array<ArrayBuffer>>;
}

/** A picked file whose address holds its bytes. */
export function attachmentOf(text: string, name = "notes.txt", mime = "text/plain"): Attachment {
  const sizeBytes = Buffer.byteLength(text);
  return { uri: Buffer.from(text).toString("base64"), name, mime, sizeBytes, thumbnail: null };
}

/** A device's files in memory, sent to the real server over the device's link. */
export function memoryShelf(server: TestApp, device: TestDevice): MemoryShelf {
  const copies: MemoryShelf["copies"] = new Map();
  return {
    copies,
    ids: async () => [...copies.keys()],
    async put(id, { uri }, edit) {
      const bytes = Uint8Array.fromBase64(uri);
      await edit?.(editableBytes(bytes));
      copies.set(id, bytes);
    },
    remove: async (id) => void copies.delete(id),
    async upload({ id }, { url, headers, signal, onProgress }) {
      const body = new FormData();
      body.append("id", id);
      body.append("file", new Blob([copies.get(id) ?? ""]), "file");
      onProgress(0.5);
      const reply = await Promise.race([
        device.link(url, () => server.fetch(url, { method: "POST", headers, body })),
        new Promise<never>((_, reject) => signal.addEventListener("abort", reject)),
      ]);
      return { status: reply.status, body: await reply.text() };
    },
    async download({ id }, { url, headers }) {
      const reply = await device.link(url, () => server.fetch(url, { headers }));
      if (!reply.ok) return { status: reply.status, body: await reply.text() };
      copies.set(id, new Uint8Array(await reply.arrayBuffer()));
      return { status: 200, body: "" };
    },
  };
}
