import { LabelIndex, relabelled } from "./labels";
import type { LabelBlock } from "./labels";
import { NumberBlock, storedValues, storeValues } from "./numbers";

/** How the blocks of a column are kept as JSON, and read. */
export interface ColumnKind<Value, Block, Whole> {
  /** What a slot without a find holds. */
  blank: Value;
  /** Stands for a block that was never written. */
  emptyJson: string;
  /** Searches need few of its blocks, so a large group's are fetched as they are asked for. */
  onDemand?: true;
  /** The block with new values in these rows. */
  write(json: string, values: ReadonlyMap<number, Value>): string;
  read(json: string): Block;
  /** What a search reads: all the blocks of one group. */
  join(blocks: Block[]): Whole;
}

export type TextBlock = (row: number) => string;

function withValues<Value>(list: Value[], values: ReadonlyMap<number, Value>): Value[] {
  for (const [row, value] of values) list[row] = value;
  return list;
}

export const numbers: ColumnKind<number | null, NumberBlock, NumberBlock[]> = {
  blank: null,
  emptyJson: storeValues([]),
  write: (json, values) => storeValues(withValues(storedValues(json), values)),
  read: (json) => new NumberBlock(json),
  join: (blocks) => blocks,
};

export const labels: ColumnKind<readonly string[], LabelBlock, LabelIndex> = {
  blank: [],
  emptyJson: "[[],[],[]]",
  write: (json, values) => JSON.stringify(relabelled(labels.read(json), values)),
  read: (json) => JSON.parse(json) as LabelBlock,
  join: (blocks) => new LabelIndex(blocks),
};

export const texts: ColumnKind<string, TextBlock, TextBlock[]> = {
  blank: "",
  emptyJson: "[]",
  onDemand: true,
  write: (json, values) => JSON.stringify(withValues(JSON.parse(json) as string[], values)),
  // Parsed on first use, since a page of hits touches few blocks.
  read(json) {
    let list: (string | null)[] | undefined;
    return (row) => (list ??= JSON.parse(json) as (string | null)[])[row] ?? "";
  },
  join: (blocks) => blocks,
};
