import { BLOCK_SIZE } from "./findSet";

/** A block as stored: its labels, how many rows carry each, and those rows one label after another. */
export type LabelBlock = [labels: string[], sizes: number[], rows: number[]];

const NO_SLOTS = new Int32Array(0);

/** A group's finds by label, in flat arrays because facets walk all of it. */
export class LabelIndex {
  readonly labels: string[] = [];
  /** The slots of `labels[n]` run from `starts[n]` up to `starts[n + 1]`. */
  readonly starts: Int32Array;
  readonly slots: Int32Array;
  private readonly numbers = new Map<string, number>();

  constructor(blocks: readonly LabelBlock[]) {
    const totals: number[] = [];
    const numbered = blocks.map(([labels, sizes]) =>
      labels.map((label, at) => {
        const number = this.numbers.get(label) ?? this.labels.push(label) - 1;
        this.numbers.set(label, number);
        totals[number] = (totals[number] ?? 0) + (sizes[at] as number);
        return number;
      }),
    );
    const starts = new Int32Array(totals.length + 1);
    totals.forEach((total, number) => (starts[number + 1] = (starts[number] as number) + total));

    const slots = new Int32Array(starts[totals.length] as number);
    const filled = starts.slice();
    blocks.forEach(([, sizes, rows], block) => {
      let read = 0;
      numbered[block]?.forEach((number, at) => {
        for (const end = read + (sizes[at] as number); read < end; read++) {
          slots[(filled[number] as number)++] = block * BLOCK_SIZE + (rows[read] as number);
        }
      });
    });
    [this.starts, this.slots] = [starts, slots];
  }

  slotsOf(label: string): Int32Array {
    const number = this.numbers.get(label);
    if (number === undefined) return NO_SLOTS;
    return this.slots.subarray(this.starts[number], this.starts[number + 1]);
  }
}

/** The block with these rows' labels replaced. */
export function relabelled(
  [labels, sizes, rows]: LabelBlock,
  values: ReadonlyMap<number, readonly string[]>,
): LabelBlock {
  const rowsOf = new Map<string, number[]>();
  let read = 0;
  labels.forEach((label, at) => {
    const kept = rows.slice(read, (read += sizes[at] as number)).filter((row) => !values.has(row));
    if (kept.length > 0) rowsOf.set(label, kept);
  });
  for (const [row, rowLabels] of values) {
    for (const label of rowLabels) {
      const own = rowsOf.get(label);
      if (!own) rowsOf.set(label, [row]);
      else if (own[own.length - 1] !== row) own.push(row);
    }
  }
  const lists = [...rowsOf.values()];
  return [[...rowsOf.keys()], lists.map((list) => list.length), lists.flat()];
}
