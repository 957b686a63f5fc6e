import { resolve } from "node:path";
import type { Settings } from "../env";

/** Without the user, the password or the query, any of which may hold a secret. */
export function databasePlace({ DATA_DIR, DATABASE_URL }: Settings): string {
  if (!DATABASE_URL) return resolve(DATA_DIR);
  const { host, pathname } = new URL(DATABASE_URL);
  return `PostgreSQL at ${host}${pathname}`;
}

export function filesPlace({ DATA_DIR, S3_BUCKET }: Settings): string {
  return S3_BUCKET ? `the bucket ${S3_BUCKET}` : resolve(DATA_DIR);
}

export function describeDataPlaces(settings: Settings): string {
  const [database, files] = [databasePlace(settings), filesPlace(settings)];
  return `Data is kept in ${database}${files === database ? "" : `, and files in ${files}`}`;
}
