import { constants, copyFile } from "node:fs/promises";
import { errorCode } from "../cli/failure";
import { flush } from "../files/flush";
import { checksum } from "./manifest";

/** Copies durably and returns the copy's checksum, or null if there is no such file. */
export async function copyWithChecksum(from: string, to: string): Promise<string | null> {
  try {
    await copyFile(from, to, constants.COPYFILE_FICLONE);
  } catch (error) {
    if (errorCode(error) === "ENOENT") return null;
    throw error;
  }
  await flush(to);
  return checksum(to);
}

/** The time, fit for a folder's name: 2027-01-06T071653Z. */
export function folderStamp(time: Date): string {
  return time.toISOString().replace(/:|\.\d+/g, "");
}
