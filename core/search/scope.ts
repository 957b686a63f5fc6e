import type { Db } from "../db/schema";
import type { Column, LabelColumn, NumberColumn } from "./columns/definitions";
import { FindSet } from "./columns/findSet";
import type { LabelIndex } from "./columns/labels";
import { blockCount } from "./columns/memory";
import type { CollectionLink, ColumnMemory } from "./columns/memory";
import type { IndexedGroup, ScopedGroup } from "./tables";
import { TextFilter } from "./text/textFilter";

/** The groups that one request searches, with their blocks laid end to end. */
export class Scope {
  readonly db: Db;
  readonly groups: ScopedGroup[] = [];
  readonly blocks: number = 0;
  private readonly memory: ColumnMemory;
  private readonly columns = new Map<Column, unknown[]>();
  private readonly texts = new Map<string, TextFilter>();

  constructor(db: Db, memory: ColumnMemory, groups: readonly IndexedGroup[]) {
    this.db = db;
    this.memory = memory;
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
    const indexes = await this.memory.read(this.db, this.groups, column);
    return this.groups.map((group, at) => [group, indexes[at] as LabelIndex]);
  }

  /** Any other column, block by block. */
  async blocksOf<Block>(column: Column<never, Block[]>): Promise<Block[]> {
    let blocks = this.columns.get(column) as Block[] | undefined;
    blocks ??= ([] as Block[]).concat(...(await this.memory.read(this.db, this.groups, column)));
    this.columns.set(column, blocks);
    return blocks;
  }

  collections(): Promise<CollectionLink[][]> {
    return this.memory.collections(this.db, this.groups);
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
}
