import { FindSet } from "./findSet";

/** How one block of a column is kept as JSON, and what a search reads from it. */
export interface ColumnKind<Value, Block> {
  /** What a slot without a find holds. */
  blank: Value;
  /** The block's JSON with new values in these rows. Null stands for a block never written. */
  write(json: string | null, values: ReadonlyMap<number, Value>): string;
  read(json: string | null): Block;
}

export interface NumberBlock {
  /** NaN where a row has no value. */
  values: Float64Array;
  present: FindSet;
  min: number;
  max: number;
}

/** The rows that carry each label. */
export type LabelBlock = ReadonlyMap<string, readonly number[]>;

export type TextBlock = (row: number) => string;

function parseList<Item>(json: string | null): Item[] {
  return json === null ? [] : (JSON.parse(json) as Item[]);
}

function writeByRow<Value>(json: string | null, values: ReadonlyMap<number, Value>): string {
  const list = parseList<Value>(json);
  for (const [row, value] of values) list[row] = value;
  return JSON.stringify(list);
}

export const numbers: ColumnKind<number | null, NumberBlock> = {
  blank: null,
  write: writeByRow,
  read(json) {
    const list = parseList<number | null>(json);
    const values = new Float64Array(list.length).fill(NaN);
    const rows: number[] = [];
    let [min, max] = [Infinity, -Infinity];
    for (let row = 0; row < list.length; row++) {
      const value = list[row];
      if (value == null) continue;
      values[row] = value;
      rows.push(row);
      if (value < min) min = value;
      if (value > max) max = value;
    }
    const present = FindSet.empty(1);
    present.add(0, rows);
    return { values, present, min, max };
  },
};

export const labels: ColumnKind<readonly string[], LabelBlock> = {
  blank: [],
  write(json, values) {
    const block = new Map<string, number[]>();
    for (const [label, rows] of parseList<[string, number[]]>(json)) {
      const kept = rows.filter((row) => !values.has(row));
      if (kept.length > 0) block.set(label, kept);
    }
    for (const [row, rowLabels] of values) {
      for (const label of rowLabels) {
        const rows = block.get(label);
        if (!rows) block.set(label, [row]);
        else if (rows[rows.length - 1] !== row) rows.push(row);
      }
    }
    return JSON.stringify([...block]);
  },
  read: (json) => new Map(parseList<[string, number[]]>(json)),
};

/** Parsed on first use, since a page of hits touches few blocks. */
export const texts: ColumnKind<string | null, TextBlock> = {
  blank: null,
  write: writeByRow,
  read(json) {
    let list: string[] | undefined;
    return (row) => (list ??= parseList<string>(json))[row] as string;
  },
};
