import { anyTable, liveRecord, liveRecords, recordFromRow } from "@finds/core/db/records";
import { RecordWriter } from "@finds/core/db/recordWriter";
import type { Db } from "@finds/core/db/schema";
import { fieldOf, groupIdOf, TABLE_NAMES, TABLES, tombstoneOf } from "@finds/core/records/tables";
import type { Change, Collection, TableName, Tombstone } from "@finds/core/records/types";
import { roleOf } from "@finds/core/rules/permissions";
import { ownerMembership } from "@finds/core/rules/settle";
import { forgetDevices } from "../accounts/devices";
import type { Signal } from "./signals";
import { personalStream, StreamWriter } from "./streamWriter";
import { syncTables } from "./tables";

/** No membership can be newer than its group's deletion. */
const FOR_GOOD = Number.MAX_SAFE_INTEGER;

/** The tables and fields whose records are deleted along with a record of `table`. */
function dependantsOf(table: TableName): [TableName, string][] {
  const children = TABLE_NAMES.flatMap((child) =>
    Object.entries(TABLES[child].parents ?? {})
      .filter(([, parent]) => parent === table)
      .map(([field]): [TableName, string] => [child, field]),
  );
  return table === "collections" ? [...children, ["collections", "parentId"]] : children;
}

/** One transaction's writes to the records, with everything that follows from them. */
export class LedgerEntry {
  readonly tx: Db;
  private readonly writer: RecordWriter;
  private readonly streams: StreamWriter;
  /** By group: whether all its members are to be told, and who besides them. */
  private readonly news = new Map<string | null, { members: boolean; others: Set<string> }>();
  private readonly signedOut: string[] = [];
  private hasAbandonedFiles = false;

  constructor(tx: Db) {
    this.tx = tx;
    this.writer = new RecordWriter(tx);
    this.streams = new StreamWriter(tx);
  }

  /** How much has been written so far, cascades included. */
  get characters(): number {
    return this.streams.characters;
  }

  /** Stores a version that has passed the rules, and returns it as stored. */
  async record(change: Change): Promise<Change> {
    const groupId = groupIdOf(change);
    if (groupId === null) return this.recordUser(change);
    if (change.table === "groups" && change.record.deleted) {
      await this.deleteGroup(change.record);
      return change;
    }

    const { table, record } = await this.sequence(groupId, change);
    const stored = { table, record } as Change;
    await this.writer.put<TableName>(table, [record]);
    if (record.deleted) await this.followDelete(groupId, table, record);
    else await this.followWrite(stored);
    return stored;
  }

  /** Ends these devices' tokens, and their sockets once committed. */
  async signOut(deviceIds: readonly string[]): Promise<void> {
    await forgetDevices(this.tx, deviceIds);
    for (const id of deviceIds) this.signedOut.push(id);
  }

  /** Completes the index and the streams, and returns what to signal after the commit. */
  async close(): Promise<Signal[]> {
    await this.writer.flush();
    await this.streams.flush();
    const signals: Signal[] = this.hasAbandonedFiles ? [{ type: "filesAbandoned" }] : [];
    if (this.signedOut.length > 0) signals.push({ type: "signedOut", deviceIds: this.signedOut });
    for (const [groupId, { members, others }] of this.news) {
      const current = members && groupId ? await this.memberIds(groupId) : [];
      signals.push({ type: "changed", groupId, userIds: [...new Set([...current, ...others])] });
    }
    return signals;
  }

  private async memberIds(groupId: string): Promise<string[]> {
    const members = await this.tx
      .selectFrom("memberships")
      .select("userId")
      .where("groupId", "=", groupId)
      .execute();
    return members.map((member) => member.userId);
  }

  /** Tells one person, or else the group's members. */
  private announce(groupId: string | null, userId: string | null = null): void {
    const news = this.news.get(groupId) ?? { members: false, others: new Set<string>() };
    this.news.set(groupId, news);
    if (userId === null) news.members = true;
    else news.others.add(userId);
  }

  private async sequence(groupId: string, change: Change): Promise<Change> {
    const { table, record } = change;
    const audience = table === "readMarkers" ? String(fieldOf(record, "userId")) : null;
    const seq = await this.streams.append(groupId, change, audience);
    this.announce(groupId, audience);
    if (record.deleted) return change;
    if (table === "messages") return { table, record: { ...record, seq: record.seq ?? seq } };
    // A marker from before a restore may lie past messages that are yet to be written.
    if (table === "readMarkers")
      return { table, record: { ...record, seq: Math.min(record.seq, seq) } };
    return change;
  }

  private async recordUser(change: Change): Promise<Change> {
    const { id } = change.record;
    await this.writer.put<TableName>("users", [change.record]);
    await this.streams.append(personalStream(id), change);
    this.announce(null, id);
    // Groups that the person has left still show their name on what they wrote. An owner can
    // claim to remove anyone, so only a group that has had the person's record counts.
    const left = await syncTables(this.tx)
      .selectFrom("revocations")
      .innerJoin("streams", "streams.key", "revocations.groupId")
      .innerJoin("streamEntries", "streamEntries.stream", "streams.number")
      .select("groupId")
      .where("userId", "=", id)
      .where("recordId", "=", id)
      .where("tableName", "=", "users")
      .execute();
    const joined = await liveRecords(this.tx, "memberships", "userId", [id]);
    const groupIds = [...left, ...joined].map(({ groupId }) => groupId);
    for (const group of await liveRecords(this.tx, "groups", "id", groupIds)) {
      await this.sequence(group.id, change);
    }
    return change;
  }

  private async followWrite({ table, record }: Change): Promise<void> {
    if (record.deleted) return;
    if (table === "groups" && !(await liveRecord(this.tx, "memberships", record.id))) {
      await this.record({ table: "memberships", record: ownerMembership(record) });
    } else if (table === "memberships") {
      const user = await liveRecord(this.tx, "users", record.userId);
      if (user) await this.streams.append(record.groupId, { table: "users", record: user });
      await syncTables(this.tx)
        .deleteFrom("revocations")
        .where("userId", "=", record.userId)
        .where("groupId", "=", record.groupId)
        .execute();
    } else if (table === "collections") {
      await this.correctDepthsBelow(record);
    }
  }

  private async correctDepthsBelow({ id, depth: ownDepth }: Collection): Promise<void> {
    const children = await liveRecords(this.tx, "collections", "parentId", [id]);
    for (const child of children.filter(({ depth }) => depth !== ownDepth + 1)) {
      await this.record({ table: "collections", record: { ...child, depth: ownDepth + 1 } });
    }
  }

  private async followDelete(
    groupId: string,
    table: TableName,
    tombstone: Tombstone,
  ): Promise<void> {
    const userId = fieldOf(tombstone, "userId");
    if (table === "memberships" && typeof userId === "string") {
      if (!(await roleOf(this.tx, userId, groupId)))
        await this.revoke(groupId, userId, tombstone.updatedAt);
    }
    if (table === "files") await this.abandonFile(tombstone.id);
    for (const [child, field] of dependantsOf(table)) {
      const rows = await anyTable(this.tx)
        .selectFrom(child)
        .selectAll()
        .where(field, "=", tombstone.id)
        .execute();
      for (const dependant of rows.map((row) => recordFromRow(child, row))) {
        const updatedAt = Math.max(tombstone.updatedAt, dependant.updatedAt);
        await this.record({ table: child, record: tombstoneOf(child, dependant, updatedAt) });
      }
    }
  }

  private async deleteGroup(tombstone: Tombstone): Promise<void> {
    const { id } = tombstone;
    // A group that a restore lost has no members, but its owner's other devices may hold it.
    const holders = new Set([String(fieldOf(tombstone, "ownerId")), ...(await this.memberIds(id))]);
    for (const userId of holders) await this.revoke(id, userId, FOR_GOOD);
    await syncTables(this.tx)
      .updateTable("revocations")
      .set({ revokedAt: FOR_GOOD })
      .where("groupId", "=", id)
      .execute();
    const files = await this.tx
      .selectFrom("files")
      .select("id")
      .where("groupId", "=", id)
      .execute();
    for (const file of files) await this.abandonFile(file.id);
    await this.writer.forgetGroup(id);
    await this.writer.put("groups", [tombstone]);
    await this.streams.empty(id);
    for (const table of ["invites", "loweredStamps"] as const) {
      await syncTables(this.tx).deleteFrom(table).where("groupId", "=", id).execute();
    }
  }

  private async revoke(groupId: string, userId: string, revokedAt: number): Promise<void> {
    await syncTables(this.tx)
      .insertInto("revocations")
      .values({ userId, groupId, revokedAt })
      .onConflict((conflict) =>
        conflict
          .columns(["userId", "groupId"])
          .doUpdateSet({ revokedAt })
          .where("revocations.revokedAt", "<", revokedAt),
      )
      .execute();
    this.announce(groupId, userId);
  }

  private async abandonFile(id: string): Promise<void> {
    await syncTables(this.tx)
      .insertInto("abandonedFiles")
      .values({ id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    this.hasAbandonedFiles = true;
  }
}
