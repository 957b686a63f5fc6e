import type { IndexedGroup } from "../tables";
import { ColumnReader } from "./reader";
import type { GroupMemory } from "./reader";

/** About 100 MB with every column read. The groups of the current search always stay. */
const SLOTS_IN_MEMORY = 400_000;
/** What a group costs however few finds it has, in slots. */
const GROUP_OVERHEAD = 100;

/** The parsed columns of recently searched groups. It holds no answers. */
export class ColumnMemory {
  private readonly groups = new Map<number, GroupMemory>();
  private readonly capacity: number;
  private weight = 0;

  constructor(capacity = SLOTS_IN_MEMORY) {
    this.capacity = capacity;
  }

  /**
   * The columns at the versions that a search has just read, so a write by any process is seen at
   * once. Marks these groups as the most recently used, and forgets the least if memory is full.
   */
  use(groups: readonly IndexedGroup[]): ColumnReader {
    const held = new Map(groups.map((group) => [group.number, this.at(group)]));
    for (const [number, { weight }] of this.groups) {
      if (this.weight <= this.capacity || this.groups.size <= groups.length) break;
      this.groups.delete(number);
      this.weight -= weight;
    }
    return new ColumnReader(held);
  }

  /** Searches that run at once can see different versions, so each version has its own memory. */
  private at({ number, slots, version }: IndexedGroup): GroupMemory {
    const known = this.groups.get(number);
    const weight = slots + GROUP_OVERHEAD;
    if (known && known.version > version) return { version, weight, columns: new Map() };
    const memory =
      known?.version === version ? known : { version, weight, columns: new Map(known?.columns) };
    this.weight += weight - (known?.weight ?? 0);
    this.groups.delete(number);
    this.groups.set(number, memory);
    return memory;
  }
}
