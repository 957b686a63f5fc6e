import type { Settings } from "../env";
import type { FileStore } from "./fileStore";
import { folderStore } from "./folderStore";
import { objectStore } from "./objectStore";

export function fileStoreFor(settings: Settings): FileStore {
  if (settings.S3_BUCKET) return objectStore(settings);
  return folderStore(settings.DATA_DIR, {
    isShared: "DATABASE_URL" in settings && Boolean(settings.DATABASE_URL),
  });
}
