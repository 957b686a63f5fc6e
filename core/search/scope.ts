import type { Db } from "../db/schema";
import type { Column, LabelColumn, NumberColumn } from "./columns/definitions";
import { FindSet } from "./columns/findSet";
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
  private readonly columns = new Map<Column, Promise<unknown[]>>();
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

  read<Block>(column: Column<never, Block>): Promise<Block[]> {
    if (!this.columns.has(column)) {
      this.columns.set(column, this.memory.blocks(this.db, this.groups, column));
    }
    return this.columns.get(column) as Promise<Block[]>;
  }

  collections(): Promise<CollectionLink[][]> {
    return this.memory.collections(this.db, this.groups);
  }

  none(): FindSet {
    return FindSet.empty(this.blocks);
  }

  async withValue(column: NumberColumn): Promise<FindSet> {
    const finds = this.none();
    (await this.read(column)).forEach(({ present }, block) => finds.setBlock(block, present));
    return finds;
  }

  async withLabel(column: LabelColumn, labels: readonly string[]): Promise<FindSet> {
    const finds = this.none();
    (await this.read(column)).forEach((rowsOf, block) => {
      for (const label of labels) finds.add(block, rowsOf.get(label) ?? []);
    });
    return finds;
  }

  /** Facets and insights ask about the same text many times. */
  textFilter(text: string): TextFilter {
    const filter = this.texts.get(text) ?? new TextFilter(this.db, this.groups, this.none(), text);
    this.texts.set(text, filter);
    return filter;
  }
}
