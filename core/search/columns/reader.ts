import type { Db } from "../../db/schema";
import { groupBy } from "../../lists";
import { indexTables } from "../tables";
import type { IndexedGroup } from "../tables";
import type { Column } from "./definitions";
import { BLOCK_SIZE } from "./findSet";

/** A group of more blocks leaves its on-demand columns unread, and fetches runs of this many. */
const BLOCKS_READ_WHOLE = 8;
const BLOCKS_PER_RUN = 4;

interface LoadedColumn {
  version: number;
  value: unknown;
  blocks: unknown[];
}

export interface CollectionLink {
  id: string;
  parentId: string | null;
}

export interface GroupMemory {
  version: number;
  weight: number;
  columns: Map<Column, LoadedColumn>;
  collections?: CollectionLink[];
}

export function blockCount(group: IndexedGroup): number {
  return Math.ceil(group.slots / BLOCK_SIZE);
}

function isReadInRuns({ kind }: Column, group: IndexedGroup): boolean {
  return kind.onDemand === true && blockCount(group) > BLOCKS_READ_WHOLE;
}

function refreshed(
  column: Column,
  group: IndexedGroup,
  before: LoadedColumn | undefined,
  written: { block: number; json: string }[],
): LoadedColumn {
  const [{ kind }, { version }] = [column, group];
  if (written.length === 0 && before?.blocks.length === blockCount(group)) {
    return { ...before, version };
  }
  const blocks = [...(before?.blocks ?? [])];
  for (const { block, json } of written) blocks[block] = kind.read(json);
  blocks.length = blockCount(group);
  if (!isReadInRuns(column, group)) {
    for (let block = 0; block < blocks.length; block++) blocks[block] ??= kind.read(kind.emptyJson);
  }
  return { version, blocks, value: kind.join(blocks) };
}

/** One search's access to the columns of its groups. */
export class ColumnReader {
  private readonly groups: ReadonlyMap<number, GroupMemory>;

  constructor(groups: ReadonlyMap<number, GroupMemory>) {
    this.groups = groups;
  }

  /** A column for each of these groups. Only blocks written since the last read are fetched. */
  async read<Whole>(
    db: Db,
    groups: readonly IndexedGroup[],
    column: Column<never, Whole>,
  ): Promise<Whole[]> {
    const loaded = (group: IndexedGroup): LoadedColumn | undefined =>
      this.of(group).columns.get(column);
    for (const group of groups) {
      if (loaded(group) || !isReadInRuns(column, group)) continue;
      this.of(group).columns.set(column, refreshed(column, group, undefined, []));
    }
    const stale = groups.filter((group) => loaded(group)?.version !== group.version);
    for (const [since, behind] of groupBy(stale, (group) => loaded(group)?.version ?? 0)) {
      const numbers = behind.map((group) => group.number);
      const rows = await indexTables(db)
        .selectFrom("searchColumns")
        .select(["groupNumber", "block", "json"])
        .where("groupNumber", "in", numbers)
        .where("name", "=", column.name)
        .where("version", ">", since)
        .execute();
      const written = groupBy(rows, (row) => row.groupNumber);
      for (const group of behind) {
        const fresh = refreshed(column, group, loaded(group), written.get(group.number) ?? []);
        this.of(group).columns.set(column, fresh);
      }
    }
    return groups.map((group) => loaded(group)?.value as Whole);
  }

  /** Fills the run around a block that `read` left out. Call it in the same search as `read`. */
  async readRun(db: Db, group: IndexedGroup, column: Column, around: number): Promise<void> {
    const { blocks } = this.of(group).columns.get(column) as LoadedColumn;
    const first = around - (around % BLOCKS_PER_RUN);
    const end = Math.min(first + BLOCKS_PER_RUN, blocks.length);
    const rows = await indexTables(db)
      .selectFrom("searchColumns")
      .select(["block", "json"])
      .where("groupNumber", "=", group.number)
      .where("name", "=", column.name)
      .where("block", ">=", first)
      .where("block", "<", end)
      .execute();
    for (let block = first; block < end; block++) {
      const json = rows.find((row) => row.block === block)?.json;
      blocks[block] ??= column.kind.read(json ?? column.kind.emptyJson);
    }
  }

  /** Each group's live collections. */
  async collections(db: Db, groups: readonly IndexedGroup[]): Promise<CollectionLink[][]> {
    const stale = groups.filter((group) => !this.of(group).collections);
    if (stale.length > 0) {
      const groupIds = stale.map((group) => group.groupId);
      const rows = await db
        .selectFrom("collections")
        .select(["groupId", "id", "parentId"])
        .where("groupId", "in", groupIds)
        .execute();
      const byGroup = groupBy(rows, (row) => row.groupId);
      for (const group of stale) this.of(group).collections = byGroup.get(group.groupId) ?? [];
    }
    return groups.map((group) => this.of(group).collections ?? []);
  }

  private of(group: IndexedGroup): GroupMemory {
    return this.groups.get(group.number) as GroupMemory;
  }
}
