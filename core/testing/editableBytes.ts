import type { EditableBytes } from "../uploads/fileShelf";

export function editableBytes(bytes: Uint8Array): EditableBytes {
  return {
    size: bytes.length,
    read: async (at, length) => Uint8Array.from(bytes.subarray(at, at + length)),
    write: (at, written) => bytes.set(written, at),
  };
}
