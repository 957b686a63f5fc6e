import type { Settings } from "../env";
import type { FileStore } from "./fileStore";
import { folderStore } from "./folderStore";
import { objectStore } from "./objectStore";

export function fileStoreFor(settings: Settings): FileStore {
  if (settings.S3_BUCKET) return objectStore(settings);
  return folderStore(settings.DATA_DIR, {
    isShared: Boolean(settings.DATABASE_URL),
  });
}
