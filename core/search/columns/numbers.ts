import { FindSet } from "./findSet";

/** The rows that have a value, as bits, and the range of those values. */
type Summary = [present: number[], min: number | null, max: number | null];

/** Stored as a line of summary and a line of values. Most blocks are settled by the first. */
export class NumberBlock {
  readonly present: FindSet;
  readonly min: number;
  readonly max: number;
  private stored: string | Float64Array;

  constructor(stored: string) {
    const [present, min, max] = JSON.parse(stored.slice(0, stored.indexOf("\n"))) as Summary;
    this.present = FindSet.fromBits(present);
    this.min = min ?? Infinity;
    this.max = max ?? -Infinity;
    this.stored = stored;
  }

  /** NaN where a row has no value. */
  get values(): Float64Array {
    if (typeof this.stored === "string") {
      this.stored = new Float64Array(storedValues(this.stored).map((value) => value ?? NaN));
    }
    return this.stored;
  }
}

export function storedValues(stored: string): (number | null)[] {
  return JSON.parse(stored.slice(stored.indexOf("\n"))) as (number | null)[];
}

export function storeValues(values: readonly (number | null | undefined)[]): string {
  const rows = new Int32Array(values.length);
  let [filled, min, max] = [0, Infinity, -Infinity];
  values.forEach((value, row) => {
    if (value == null) return;
    rows[filled++] = row;
    min = Math.min(min, value);
    max = Math.max(max, value);
  });
  const present = FindSet.empty(1);
  present.add(0, rows.subarray(0, filled));
  return `${JSON.stringify([present.toBits(), min, max])}\n${JSON.stringify(values)}`;
}
