const FULL_DISK = "The disk is full. Free some space and try again.";
const DAMAGED = 'The database is damaged. Bring back a backup with "finds restore".';

const EXPLANATIONS: Record<string, string> = {
  ENOSPC: FULL_DISK,
  EDQUOT: FULL_DISK,
  SQLITE_FULL: FULL_DISK,
  // SQLite's answer when there is no room for the log's index, on opening a database.
  SQLITE_IOERR_SHMSIZE: FULL_DISK,
  SQLITE_CORRUPT: DAMAGED,
  SQLITE_NOTADB: DAMAGED,
};

export function errorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

/** What the operator reads in place of a stack trace. */
export function describeFailure(error: unknown): string {
  return EXPLANATIONS[errorCode(error)] ?? (error instanceof Error ? error.message : String(error));
}
