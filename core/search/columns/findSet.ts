/** A group's slots are stored, read and skipped in blocks of this many. */
export const BLOCK_SIZE = 1024;
const BLOCK_WORDS = BLOCK_SIZE / 32;

function bitCount(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Finds as one bit each, addressed by block and by row within the block. */
export class FindSet {
  private readonly words: Int32Array;

  private constructor(words: Int32Array) {
    this.words = words;
  }

  static empty(blocks: number): FindSet {
    return new FindSet(new Int32Array(blocks * BLOCK_WORDS));
  }

  static fromBits(bits: readonly number[]): FindSet {
    return new FindSet(new Int32Array(bits));
  }

  toBits(): number[] {
    return Array.from(this.words);
  }

  copy(): FindSet {
    return new FindSet(this.words.slice());
  }

  /** Adds slots of the group whose blocks start at `firstBlock`. */
  add(firstBlock: number, slots: Int32Array): void {
    const { words } = this;
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at] as number;
      (words[firstBlock * BLOCK_WORDS + (slot >> 5)] as number) |= 1 << slot;
    }
  }

  has(firstBlock: number, slot: number): boolean {
    return (((this.words[firstBlock * BLOCK_WORDS + (slot >> 5)] as number) >>> slot) & 1) === 1;
  }

  /** Overwrites one block with a set of one block. */
  setBlock(block: number, rows: FindSet): void {
    this.words.set(rows.words, block * BLOCK_WORDS);
  }

  keep(other: FindSet): this {
    const { words } = this;
    for (let at = 0; at < words.length; at++) (words[at] as number) &= other.words[at] as number;
    return this;
  }

  drop(other: FindSet): this {
    const { words } = this;
    for (let at = 0; at < words.length; at++) (words[at] as number) &= ~(other.words[at] as number);
    return this;
  }

  clearBlock(block: number): void {
    this.words.fill(0, block * BLOCK_WORDS, (block + 1) * BLOCK_WORDS);
  }

  /** Keeps the rows of a block that pass a test. */
  filterBlock(block: number, passes: (row: number) => boolean): void {
    const { words } = this;
    for (let at = 0; at < BLOCK_WORDS; at++) {
      let kept = 0;
      for (let rest = words[block * BLOCK_WORDS + at] as number; rest; rest &= rest - 1) {
        const bit = rest & -rest;
        if (passes(at * 32 + 31 - Math.clz32(bit))) kept |= bit;
      }
      words[block * BLOCK_WORDS + at] = kept;
    }
  }

  /** In ascending order. */
  rowsOf(block: number): number[] {
    const rows: number[] = [];
    for (let at = 0; at < BLOCK_WORDS; at++) {
      for (let rest = this.words[block * BLOCK_WORDS + at] as number; rest; rest &= rest - 1) {
        rows.push(at * 32 + 31 - Math.clz32(rest & -rest));
      }
    }
    return rows;
  }

  /** How many of a group's slots, from `slots[from]` up to `slots[to]`, are in the set. */
  countAmong(firstBlock: number, slots: Int32Array, from: number, to: number): number {
    const { words } = this;
    let count = 0;
    for (let at = from; at < to; at++) {
      const slot = slots[at] as number;
      count += ((words[firstBlock * BLOCK_WORDS + (slot >> 5)] as number) >>> slot) & 1;
    }
    return count;
  }

  hasAny(firstBlock: number, blocks: number): boolean {
    for (let at = firstBlock * BLOCK_WORDS; at < (firstBlock + blocks) * BLOCK_WORDS; at++) {
      if (this.words[at] !== 0) return true;
    }
    return false;
  }

  count(firstBlock = 0, blocks = this.words.length / BLOCK_WORDS): number {
    const { words } = this;
    let count = 0;
    for (let at = firstBlock * BLOCK_WORDS; at < (firstBlock + blocks) * BLOCK_WORDS; at++) {
      count += bitCount(words[at] as number);
    }
    return count;
  }
}
