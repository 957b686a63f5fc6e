import type { Attachment } from "@finds/core/finds/save";
import { LIMITS } from "@finds/core/records/limits";
import { Refusal } from "@finds/core/refusal";
import { acceptFile, isPicture } from "@finds/core/uploads/fileTypes";
import type { OfferedFile } from "@finds/core/uploads/fileTypes";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { ImagePickerResult } from "expo-image-picker";
import { Platform } from "react-native";
import { discardTemporary, measure } from "./files";

export type Picked = Omit<OfferedFile, "sizeBytes">;
export type MediaKind = "images" | "videos";

const THUMBNAIL_WIDTH = 240;

/** The system shows this permission's prompt once; after that only Settings can grant it. */
export function permissionRefused(what: string, instead: string): Refusal {
  return new Refusal(
    "permission",
    `Finds may not use the ${what}. Allow it in Settings, or ${instead}.`,
  );
}

function firstMedia({ assets }: ImagePickerResult): Picked | null {
  const [asset] = assets ?? [];
  return asset ? { uri: asset.uri, name: asset.fileName, mime: asset.mimeType } : null;
}

/** The system's picker needs no permission. */
export async function pickFromGallery(kind: MediaKind): Promise<Picked | null> {
  // In a browser the image picker throws on a file with no type, as HEIC often is.
  if (Platform.OS === "web") return pickFile(kind === "images" ? "image/*,.heic,.heif" : "video/*");
  // Without the download, iOS fails on a video that is kept in iCloud.
  return firstMedia(
    await launchImageLibraryAsync({ mediaTypes: [kind], shouldDownloadFromNetwork: true }),
  );
}

export async function captureWithCamera(kind: MediaKind): Promise<Picked | null> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw permissionRefused("camera", "choose from your gallery");
  }
  return firstMedia(await launchCameraAsync({ mediaTypes: [kind] }));
}

export async function pickFile(type = "*/*"): Promise<Picked | null> {
  // A browser would otherwise read the whole file, however large, before its size is checked.
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  return asset ? { uri: asset.uri, name: asset.name, mime: asset.mimeType } : null;
}

async function thumbnailOf(uri: string): Promise<string | null> {
  const context = ImageManipulator.manipulate(uri).resize({ width: THUMBNAIL_WIDTH });
  // The decoded picture is native memory, which the garbage collector is slow to notice.
  const image = await context.renderAsync().finally(() => context.release());
  const { base64, uri: savedAt } = await image
    .saveAsync({ base64: true, compress: 0.6, format: SaveFormat.JPEG })
    .finally(() => image.release());
  discardTemporary(savedAt);
  const thumbnail = `data:image/jpeg;base64,${base64}`;
  return base64 && thumbnail.length <= LIMITS.thumbnail ? thumbnail : null;
}

/** Measures the file itself: the server wants the exact size, and pickers may give another. */
export async function attach(picked: Picked): Promise<Attachment> {
  const { sizeBytes, mime } = await measure(picked.uri);
  const file = acceptFile({ ...picked, sizeBytes, mime: picked.mime || mime });
  // A picture that this device can't decode, such as HEIC in a browser, is saved all the same.
  const thumbnail = isPicture(file.mime) ? await thumbnailOf(file.uri).catch(() => null) : null;
  return { ...file, thumbnail };
}
