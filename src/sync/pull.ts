import type { PullReply } from "@finds/core/api/shapes";
import { storedVersions } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import { inSteadyView } from "@finds/core/db/steadyView";
import { groupBy } from "@finds/core/lists";
import { TABLE_NAMES } from "@finds/core/records/tables";
import type { TableName } from "@finds/core/records/types";
import { precompiled } from "@finds/core/db/precompiled";
import { decodeCursor, encodeCursor } from "./cursor";
import type { Positions } from "./cursor";
import type { Ledger } from "./ledger";
import { personalStream } from "./streamWriter";
import { syncTables } from "./tables";

const RECORDS_PER_PULL = 1000;
/** A page of thumbnails must still arrive within a request's time on a slow line. */
const CHARACTERS_PER_PULL = 1_000_000;

interface Address {
  tableName: TableName;
  recordId: string;
}

const membershipsIn = precompiled((db, { userId, groupId }: Record<"userId" | "groupId", string>) =>
  db
    .selectFrom("memberships")
    .select("id")
    .where("userId", "=", userId)
    .where("groupId", "=", groupId),
);

const streamsOf = precompiled((db, { userId, personal }: { userId: string; personal: string }) => {
  const groupIds = db.selectFrom("memberships").select("groupId").where("userId", "=", userId);
  const streams = syncTables(db).selectFrom("streams").selectAll();
  return streams.where("key", "=", personal).unionAll(streams.where("key", "in", groupIds));
});

const entriesAfter = precompiled(
  (db, page: { userId: string; stream: number; seen: number; limit: number }) =>
    syncTables(db)
      .selectFrom("streamEntries")
      .select(["seq", "tableName", "recordId", "size"])
      .where("stream", "=", page.stream)
      .where("seq", ">", page.seen)
      .where((eb) => eb.or([eb("audience", "is", null), eb("audience", "=", page.userId)]))
      .orderBy("seq")
      .limit(page.limit),
);

const revocationsOf = precompiled((db, { userId }: { userId: string }) =>
  syncTables(db)
    .selectFrom("revocations")
    .select(["groupId", "revokedAt"])
    .where("userId", "=", userId),
);

/** Sent first, so that a device never holds a group's finds without the group. */
async function introductionTo(tx: Db, userId: string, groupId: string): Promise<Address[]> {
  const memberships = await membershipsIn(tx, { userId, groupId });
  return memberships.flatMap(({ id }): Address[] => [
    { tableName: "groups", recordId: groupId },
    { tableName: "memberships", recordId: id },
  ]);
}

interface Page {
  addresses: Address[];
  positions: Positions;
  remaining: number;
}

async function nextPage(tx: Db, userId: string, since: Positions): Promise<Page> {
  const page: Page = { addresses: [], positions: new Map(), remaining: 0 };
  const rows = await streamsOf(tx, { userId, personal: personalStream(userId) });
  const streams = rows.map((stream) => {
    const seen = since.get(stream.number) ?? 0;
    // A position past the head means that the data was rolled back by hand.
    return { ...stream, seen: seen > stream.head ? 0 : seen };
  });
  // Small backlogs first: one large group's history shouldn't hold up the others' news.
  streams.sort((a, b) => a.head - a.seen - (b.head - b.seen));

  let [records, characters] = [0, 0];
  const isFull = (): boolean => records >= RECORDS_PER_PULL || characters >= CHARACTERS_PER_PULL;
  for (const { number, key, head, seen } of streams) {
    let reached = seen;
    if (seen < head && !isFull()) {
      const limit = RECORDS_PER_PULL - records;
      const entries = await entriesAfter(tx, { userId, stream: number, seen, limit });
      if (seen === 0) page.addresses.push(...(await introductionTo(tx, userId, key)));
      for (const entry of entries) {
        if (isFull()) break;
        page.addresses.push(entry);
        records++;
        characters += entry.size;
        reached = entry.seq;
      }
      if (!isFull()) reached = head;
    }
    page.positions.set(number, reached);
    page.remaining += head - reached;
  }
  return page;
}

async function recordsAt(tx: Db, addresses: Address[]): Promise<PullReply["changes"]> {
  const byTable = groupBy(addresses, (address) => address.tableName);
  const changes = {} as PullReply["changes"];
  for (const table of TABLE_NAMES) {
    const ids = [...new Set(byTable.get(table)?.map((address) => address.recordId))];
    const versions = ids.length > 0 ? await storedVersions(tx, table, ids) : undefined;
    changes[table] = ids.flatMap((id) => versions?.get(id) ?? []);
  }
  return changes;
}

/** The current version of each record that changed after the cursor, a page at a time. */
export async function pullChanges(
  ledger: Ledger,
  userId: string,
  since: string | undefined,
): Promise<PullReply> {
  const epoch = await ledger.epoch();
  const seen = decodeCursor(since, epoch);
  return inSteadyView(ledger.db, async (tx) => {
    const { addresses, positions, remaining } = await nextPage(tx, userId, seen);
    const revoked = await revocationsOf(tx, { userId });
    return {
      changes: await recordsAt(tx, addresses),
      cursor: encodeCursor(epoch, positions),
      hasMore: remaining > 0,
      remaining,
      revokedGroupIds: revoked.map((row) => row.groupId),
      revokedAt: Object.fromEntries(revoked.map((row) => [row.groupId, row.revokedAt])),
      epoch,
      serverTime: ledger.now(),
    };
  });
}
