/** The first is PostgreSQL's. The last is SQLite's when, on opening, its log's index has no room. */
const FULL_DISK_CODES = ["53100", "ENOSPC", "EDQUOT", "SQLITE_FULL", "SQLITE_IOERR_SHMSIZE"];
const DAMAGE_CODES = ["SQLITE_CORRUPT", "SQLITE_NOTADB"];

export function errorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

export const isFullDisk = (error: unknown): boolean => FULL_DISK_CODES.includes(errorCode(error));

/** What the operator reads in place of a stack trace. */
export function describeFailure(error: unknown): string {
  if (isFullDisk(error)) return "The disk is full. Free some space and try again.";
  if (DAMAGE_CODES.includes(errorCode(error))) {
    return 'The database is damaged. Bring back a backup with "finds restore".';
  }
  return error instanceof Error ? error.message : String(error);
}
