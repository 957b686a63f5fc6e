import type { Db } from "../db/schema";
import type { Find } from "../records/types";
import type { Column, LabelColumn, NumberColumn } from "./columns/definitions";
import { FindSet } from "./columns/findSet";
import type { LabelIndex } from "./columns/labels";
import { blockCount } from "./columns/reader";
import type { CollectionLink, ColumnReader } from "./columns/reader";
import type { FindMemory } from "./findMemory";
import type { IndexedGroup, ScopedGroup } from "./tables";
import { TextFilter } from "./text/textFilter";

/** What one search reads through. */
export interface Sources {
  columns: ColumnReader;
  finds: FindMemory;
}

/** The groups that one request searches, with their blocks laid end to end. */
export class Scope {
  readonly db: Db;
  readonly groups: ScopedGroup[] = [];
  readonly blocks: number = 0;
  private readonly sources: Sources;
  private readonly columns = new Map<Column, unknown[]>();
  private readonly texts = new Map<string, TextFilter>();

  constructor(db: Db, sources: Sources, groups: readonly IndexedGroup[]) {
    this.db = db;
    this.sources = sources;
    for (const group of groups) {
      const { groupId, number, slots, version } = group;
      const blocks = blockCount(group);
      this.groups.push({ groupId, number, slots, version, firstBlock: this.blocks, blocks });
      this.blocks += blocks;
    }
  }

  get groupNumbers(): number[] {
    return this.groups.map((group) => group.number);
  }

  /** A label column, group by group. */
  async labels(column: LabelColumn): Promise<[ScopedGroup, LabelIndex][]> {
    const indexes = await this.sources.columns.read(this.db, this.groups, column);
    return this.groups.map((group, at) => [group, indexes[at] as LabelIndex]);
  }

  /** Any other column, block by block. One that is read on demand has gaps: see `withBlock`. */
  async blocksOf<Block>(column: Column<never, Block[]>): Promise<Block[]> {
    let blocks = this.columns.get(column) as Block[] | undefined;
    blocks ??= ([] as Block[]).concat(
      ...(await this.sources.columns.read(this.db, this.groups, column)),
    );
    this.columns.set(column, blocks);
    return blocks;
  }

  /** An on-demand column again, with the gap at this block filled. */
  async withBlock<Block>(column: Column<never, Block[]>, block: number): Promise<Block[]> {
    const group = this.groupOf(block);
    await this.sources.columns.readRun(this.db, group, column, block - group.firstBlock);
    this.columns.delete(column);
    return this.blocksOf(column);
  }

  collections(): Promise<CollectionLink[][]> {
    return this.sources.columns.collections(this.db, this.groups);
  }

  records(page: readonly { id: string; block: number }[]): Promise<Find[]> {
    const wanted = page.map(({ id, block }) => ({ id, group: this.groupOf(block) }));
    return this.sources.finds.read(this.db, wanted);
  }

  none(): FindSet {
    return FindSet.empty(this.blocks);
  }

  async withValue(column: NumberColumn): Promise<FindSet> {
    const finds = this.none();
    (await this.blocksOf(column)).forEach(({ present }, block) => finds.setBlock(block, present));
    return finds;
  }

  async withLabel(column: LabelColumn, labels: readonly string[]): Promise<FindSet> {
    const finds = this.none();
    for (const [{ firstBlock }, index] of await this.labels(column)) {
      for (const label of labels) finds.add(firstBlock, index.slotsOf(label));
    }
    return finds;
  }

  /** Facets and insights ask about the same text many times. */
  textFilter(text: string): TextFilter {
    const filter = this.texts.get(text) ?? new TextFilter(this.db, this.groups, this.none(), text);
    this.texts.set(text, filter);
    return filter;
  }

  private groupOf(block: number): ScopedGroup {
    return this.groups.find((group) => block < group.firstBlock + group.blocks) as ScopedGroup;
  }
}
