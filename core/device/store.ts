import { sql } from "kysely";
import type { Clock } from "../clock";
import { migrate, sharedMigrations } from "../db/migrate";
import { openSqlite } from "../db/sqlite";
import type { SqliteConnection } from "../db/sqlite";
import { createListeners } from "../listeners";
import { Refusal } from "../refusal";
import { Draft } from "./draft";
import { createOutboxTables } from "./migrations/001-outbox";
import { createTransferTables } from "./migrations/002-transfers";
import type { DeviceDb, DeviceTables, Topic } from "./schema";
import { readSetting, writeSetting } from "./settings";

export interface Commit {
  topics: ReadonlySet<Topic>;
  /** Whether there is something new to push. */
  hasQueued: boolean;
}

/** One account's data on one device. */
export interface DeviceStore {
  /** For reads. Inside `write`, read through `draft.tx`: the connection is taken. */
  readonly db: DeviceDb;
  readonly userId: string;
  /** The device's clock, corrected by the server's. */
  now(): number;
  newId(): string;
  write<Result>(work: (draft: Draft) => Promise<Result>): Promise<Result>;
  subscribe(listener: (commit: Commit) => void): () => void;
  correctClock(serverTime: number): Promise<void>;
  close(): Promise<void>;
}

export interface DeviceParts {
  connection: SqliteConnection;
  userId: string;
  clock: Clock;
  newId: () => string;
}

const deviceMigrations = {
  ...sharedMigrations,
  "device/001-outbox": createOutboxTables,
  "device/002-transfers": createTransferTables,
};

/** A pulled page's changes must fit in memory, or SQLite writes them out several times over. */
const PRAGMAS = ["cache_size = -32000", "temp_store = memory"];

/** Smaller differences are the reply's travel time, and not worth a write. */
const CLOCK_TOLERANCE_MS = 1000;

function explainFullDisk(error: unknown): never {
  if (!/disk is full|SQLITE_FULL/.test(String(error))) throw error;
  throw new Refusal("storage_full", "This device is out of space. Free some and try again.");
}

export async function openDeviceStore(parts: DeviceParts): Promise<DeviceStore> {
  const { connection, userId, clock, newId } = parts;
  const db = openSqlite<DeviceTables>(connection, { isOnlyWriter: true });
  for (const pragma of PRAGMAS) await sql.raw(`pragma ${pragma}`).execute(db);
  await migrate(db, deviceMigrations);
  const commits = createListeners<Commit>();
  let clockOffset = (await readSetting<number>(db, "clockOffset")) ?? 0;
  const now = (): number => Math.round(clock.now() + clockOffset);

  async function write<Result>(work: (draft: Draft) => Promise<Result>): Promise<Result> {
    const { result, draft } = await db
      .transaction()
      .execute(async (tx) => {
        const draft = new Draft(tx, userId, now(), newId);
        const result = await work(draft);
        await draft.writer.flush();
        return { result, draft };
      })
      .catch(explainFullDisk);
    const topics = new Set([...draft.topics, ...draft.writer.touched]);
    if (topics.size > 0) commits.emit({ topics, hasQueued: draft.hasQueued });
    return result;
  }

  return {
    db,
    userId,
    now,
    newId,
    write,
    subscribe: commits.subscribe,
    async correctClock(serverTime) {
      if (Math.abs(serverTime - now()) < CLOCK_TOLERANCE_MS) return;
      clockOffset = serverTime - clock.now();
      await write((draft) => writeSetting(draft.tx, "clockOffset", clockOffset));
    },
    close: () => db.destroy(),
  };
}
