import type { SqliteConnection } from "@finds/core/db/sqlite";

export interface DeviceDatabase extends SqliteConnection {
  /** Call it after `close`. */
  erase(): Promise<void>;
}
