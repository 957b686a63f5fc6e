import type { Db } from "@finds/core/db/schema";
import { sql } from "kysely";
import type { RawBuilder } from "kysely";
import { hashToken } from "../auth/tokens";
import { accountTables } from "../db/accountTables";
import { RateLimited, secondsUntilRoom, stillUsed } from "./rate";
import type { Rate } from "./rate";

export interface SharedRate extends Rate {
  /** Keeps its counts apart from those of other rates. */
  name: string;
}

/** Counts in the database, so that neither a second process nor a restart gives more tries. */
export interface SharedLimiter {
  /** Counts one use, or throws `RateLimited`. */
  take(rate: SharedRate, key: string): Promise<void>;
  /** Uncounts a use, for rates that only failures should add to. */
  giveBack(rate: SharedRate, key: string): Promise<void>;
  sweep(): Promise<void>;
}

const hashOf = (rate: SharedRate, key: string): string => hashToken(`${rate.name} ${key}`);

const atLeastZero = (value: RawBuilder<number>): RawBuilder<number> =>
  sql`case when ${value} > 0 then ${value} else 0 end`;

/** `stillUsed` for the stored row, so that checking and counting are one statement. */
function storedUse(rate: Rate, time: number): RawBuilder<number> {
  const elapsed = atLeastZero(sql`${time} - ${sql.ref("rateCounts.at")}`);
  const earned = sql`cast(${elapsed} as double precision) * ${rate.times} / ${rate.seconds * 1000}`;
  return atLeastZero(sql`${sql.ref("rateCounts.used")} - ${earned}`);
}

export function createSharedLimiter(db: Db, now: () => number): SharedLimiter {
  const tables = accountTables(db);
  return {
    async take(rate, key) {
      const keyHash = hashOf(rate, key);
      const at = Math.floor(now());
      const expiresAt = at + rate.seconds * 1000;
      const used = sql<number>`${storedUse(rate, at)} + 1`;
      const counted = await tables
        .insertInto("rateCounts")
        .values({ keyHash, used: 1, at, expiresAt })
        .onConflict((conflict) =>
          conflict
            .column("keyHash")
            .doUpdateSet({ used, at, expiresAt })
            .where(used, "<=", rate.times),
        )
        .returning("keyHash")
        .executeTakeFirst();
      if (counted) return;

      const usage = await tables
        .selectFrom("rateCounts")
        .select(["used", "at"])
        .where("keyHash", "=", keyHash)
        .executeTakeFirst();
      const wait = usage ? secondsUntilRoom(rate, stillUsed(rate, usage, at)) : 0;
      throw new RateLimited(Math.max(1, wait));
    },
    async giveBack(rate, key) {
      await tables
        .updateTable("rateCounts")
        .set((eb) => ({ used: eb("used", "-", 1) }))
        .where("keyHash", "=", hashOf(rate, key))
        .execute();
    },
    async sweep() {
      await tables.deleteFrom("rateCounts").where("expiresAt", "<=", Math.floor(now())).execute();
    },
  };
}
