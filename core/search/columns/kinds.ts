import { FindSet } from "./findSet";
import { LabelIndex, relabelled } from "./labels";
import type { LabelBlock } from "./labels";

/** How the blocks of a column are kept as JSON, and read. */
export interface ColumnKind<Value, Block, Whole> {
  /** What a slot without a find holds. */
  blank: Value;
  /** The block's JSON with new values in these rows. Null stands for a block never written. */
  write(json: string | null, values: ReadonlyMap<number, Value>): string;
  read(json: string | null): Block;
  /** What a search reads: all the blocks of one group. */
  join(blocks: Block[]): Whole;
}

export interface NumberBlock {
  /** NaN where a row has no value. */
  values: Float64Array;
  present: FindSet;
  min: number;
  max: number;
}

export type TextBlock = (row: number) => string;

function parseList<Item>(json: string | null): Item[] {
  return json === null ? [] : (JSON.parse(json) as Item[]);
}

function writeByRow<Value>(json: string | null, values: ReadonlyMap<number, Value>): string {
  const list = parseList<Value>(json);
  for (const [row, value] of values) list[row] = value;
  return JSON.stringify(list);
}

export const numbers: ColumnKind<number | null, NumberBlock, NumberBlock[]> = {
  blank: null,
  join: (blocks) => blocks,
  write: writeByRow,
  read(json) {
    const list = parseList<number | null>(json);
    const values = new Float64Array(list.length).fill(NaN);
    const rows = new Int32Array(list.length);
    let filled = 0;
    let [min, max] = [Infinity, -Infinity];
    for (let row = 0; row < list.length; row++) {
      const value = list[row];
      if (value == null) continue;
      values[row] = value;
      rows[filled++] = row;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    const present = FindSet.empty(1);
    present.add(0, rows.subarray(0, filled));
    return { values, present, min, max };
  },
};

export const labels: ColumnKind<readonly string[], LabelBlock, LabelIndex> = {
  blank: [],
  join: (blocks) => new LabelIndex(blocks),
  write: (json, values) => JSON.stringify(relabelled(labels.read(json), values)),
  read: (json) => (json === null ? [[], [], []] : (JSON.parse(json) as LabelBlock)),
};

/** Parsed on first use, since a page of hits touches few blocks. */
export const texts: ColumnKind<string, TextBlock, TextBlock[]> = {
  blank: "",
  join: (blocks) => blocks,
  write: writeByRow,
  read(json) {
    let list: string[] | undefined;
    return (row) => (list ??= parseList<string>(json))[row] ?? "";
  },
};
