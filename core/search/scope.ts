import type { Db } from "../db/schema";
import type { Column, LabelColumn, NumberColumn } from "./columns/definitions";
import { FindSet } from "./columns/findSet";
import { blockCount } from "./columns/memory";
import type { CollectionLink, ColumnMemory } from "./columns/memory";
import type { IndexedGroup } from "./tables";
import { textIndex } from "./text/fts5";
import { termsOf } from "./text/terms";
import type { Term } from "./text/terms";

export interface ScopedGroup extends IndexedGroup {
  firstBlock: number;
  blocks: number;
}

export interface TextFinds {
  /** Null when no word is required. */
  matching: FindSet | null;
  inTitle: FindSet | null;
  excluded: FindSet | null;
}

/** The groups that one request searches, with their blocks laid end to end. */
export class Scope {
  readonly db: Db;
  readonly groups: ScopedGroup[] = [];
  readonly blocks: number = 0;
  private readonly memory: ColumnMemory;
  private readonly columns = new Map<Column, Promise<unknown[]>>();
  private readonly texts = new Map<string, Promise<TextFinds>>();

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

  /** Facets and insights ask for the same text many times, so treat the sets as read-only. */
  withText(text: string): Promise<TextFinds> {
    if (!this.texts.has(text)) this.texts.set(text, this.matchText(text));
    return this.texts.get(text) as Promise<TextFinds>;
  }

  private async matchText(text: string): Promise<TextFinds> {
    const terms = termsOf(text);
    const [matching, inTitle] = await this.matchTerms(terms.required, "all");
    const [excluded] = await this.matchTerms(terms.excluded, "any");
    return { matching, inTitle, excluded };
  }

  private async matchTerms(
    terms: readonly Term[],
    needs: "all" | "any",
  ): Promise<[anywhere: FindSet, inTitle: FindSet] | [null, null]> {
    if (terms.length === 0) return [null, null];
    const [anywhere, inTitle] = [this.none(), this.none()];
    const matches = await textIndex.match(this.db, this.groupNumbers, terms, needs);
    matches.forEach(({ slots, titleSlots }, at) => {
      const { firstBlock } = this.groups[at] as ScopedGroup;
      anywhere.add(firstBlock, slots);
      inTitle.add(firstBlock, titleSlots);
    });
    return [anywhere, inTitle];
  }
}
