import { precompiled } from "../db/precompiled";
import type { Db } from "../db/schema";
import { Refusal } from "../refusal";
import type { ColumnMemory } from "./columns/memory";
import { matchingFinds } from "./filters";
import type { FindMemory } from "./findMemory";
import type { SearchQuery } from "./query";
import { Scope } from "./scope";
import type { Sources } from "./scope";
import { indexTables } from "./tables";
import type { IndexedGroup } from "./tables";

/** What searches of one database keep between them. Neither part holds answers. */
export interface SearchMemory {
  columns: ColumnMemory;
  finds: FindMemory;
}

const groupsOfMember = precompiled((db, { userId }: { userId: string }) =>
  indexTables(db)
    .selectFrom("memberships")
    .leftJoin("searchGroups", "searchGroups.groupId", "memberships.groupId")
    .select(["memberships.groupId", "number", "slots", "version"])
    .where("userId", "=", userId),
);

/** One person's groups for the length of one request. Nothing else can be searched through it. */
export class Library {
  private readonly db: Db;
  private readonly sources: Sources;
  private readonly memberOf: Set<string>;
  private readonly groups: IndexedGroup[];
  private readonly scopes = new Map<string, Scope>();

  private constructor(db: Db, memory: SearchMemory, memberOf: Set<string>, groups: IndexedGroup[]) {
    this.db = db;
    this.sources = { columns: memory.columns.use(groups), finds: memory.finds };
    this.memberOf = memberOf;
    this.groups = groups;
  }

  static async open(db: Db, memory: SearchMemory, userId: string): Promise<Library> {
    const rows = await groupsOfMember(db, { userId });
    // A device can briefly hold two memberships of one group, and `distinct` is slow.
    const byId = new Map(rows.map((row) => [row.groupId, row]));
    const indexed = [...byId.values()].filter((row): row is IndexedGroup => Boolean(row.slots));
    return new Library(db, memory, new Set(byId.keys()), indexed);
  }

  scopeOf(query: SearchQuery): Scope {
    const groupIds = query.groupIds ?? [];
    const key = groupIds.join();
    let scope = this.scopes.get(key);
    if (scope) return scope;
    if (groupIds.some((groupId) => !this.memberOf.has(groupId))) {
      throw new Refusal("not_a_member", "groupIds: You aren't a member of this group");
    }
    const searched = this.groups.filter(({ groupId }) => !key || groupIds.includes(groupId));
    scope = new Scope(this.db, this.sources, searched);
    this.scopes.set(key, scope);
    return scope;
  }

  async count(query: SearchQuery): Promise<number> {
    return (await matchingFinds(this.scopeOf(query), query)).count();
  }
}
