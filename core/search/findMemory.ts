import { liveRecords } from "../db/records";
import type { Db } from "../db/schema";
import type { Find } from "../records/types";
import type { IndexedGroup } from "./tables";

/** About 10 MB of usual finds, with the words of their snippets. */
const FINDS_IN_MEMORY = 10_000;

export interface WantedFind {
  id: string;
  group: IndexedGroup;
}

interface Remembered extends Pick<IndexedGroup, "number" | "version"> {
  find: Find;
}

/**
 * The records of recently shown finds, since each keystroke shows most of the last one's again.
 * A record is used only while its group has the version that it was read at.
 */
export class FindMemory {
  private readonly finds = new Map<string, Remembered>();

  async read(db: Db, wanted: readonly WantedFind[]): Promise<Find[]> {
    const finds = wanted.map(({ id, group }) => {
      const known = this.finds.get(id);
      return known?.version === group.version && known.number === group.number ? known.find : null;
    });
    if (!finds.includes(null)) return finds as Find[];

    const missing = wanted.filter((_, at) => !finds[at]).map(({ id }) => id);
    const stored = await liveRecords(db, "finds", "id", missing);
    const byId = new Map(stored.map((find) => [find.id, find]));
    // Starting afresh costs less than tracking which was used last.
    if (this.finds.size > FINDS_IN_MEMORY) this.finds.clear();
    return wanted.map(({ id, group: { number, version } }, at) => {
      const find = finds[at] ?? (byId.get(id) as Find);
      this.finds.set(id, { number, version, find });
      return find;
    });
  }
}
