import { precompiled } from "../db/precompiled";
import type { Db } from "../db/schema";
import { writesSoFar } from "../db/sqlite";
import { Refusal } from "../refusal";
import type { ColumnMemory } from "./columns/memory";
import { matchingFinds } from "./filters";
import type { FindMemory } from "./findMemory";
import type { SearchQuery } from "./query";
import { Scope } from "./scope";
import type { Sources } from "./scope";
import { indexTables } from "./tables";
import type { IndexedGroup } from "./tables";

/** A person's groups, as they were after this many writes. */
interface Access {
  userId: string;
  writes: number | undefined;
  memberOf: Set<string>;
  groups: IndexedGroup[];
}

/** What searches of one database keep between them. No part holds answers. */
export interface SearchMemory {
  columns: ColumnMemory;
  finds: FindMemory;
  lastAccess?: Access;
}

const groupsOfMember = precompiled((db, { userId }: { userId: string }) =>
  indexTables(db)
    .selectFrom("memberships")
    .leftJoin("searchGroups", "searchGroups.groupId", "memberships.groupId")
    .select(["memberships.groupId", "number", "slots", "version"])
    .where("userId", "=", userId),
);

/** Asks again only after a write, which spares each keystroke a trip to the database. */
async function accessOf(db: Db, userId: string, last: Access | undefined): Promise<Access> {
  const writes = writesSoFar(db);
  if (writes !== undefined && last?.writes === writes && last.userId === userId) return last;
  const rows = await groupsOfMember(db, { userId });
  // A device can briefly hold two memberships of one group, and `distinct` is slow.
  const byId = new Map(rows.map((row) => [row.groupId, row]));
  const groups = [...byId.values()].filter((row): row is IndexedGroup => Boolean(row.slots));
  return { userId, writes, memberOf: new Set(byId.keys()), groups };
}

/** One person's groups for the length of one request. Nothing else can be searched through it. */
export class Library {
  private readonly db: Db;
  private readonly sources: Sources;
  private readonly access: Access;
  private readonly scopes = new Map<string, Scope>();

  private constructor(db: Db, memory: SearchMemory, access: Access) {
    this.db = db;
    this.sources = { columns: memory.columns.use(access.groups), finds: memory.finds };
    this.access = access;
  }

  static async open(db: Db, memory: SearchMemory, userId: string): Promise<Library> {
    const access = await accessOf(db, userId, memory.lastAccess);
    memory.lastAccess = access;
    return new Library(db, memory, access);
  }

  scopeOf(query: SearchQuery): Scope {
    const groupIds = query.groupIds ?? [];
    const key = groupIds.join();
    let scope = this.scopes.get(key);
    if (scope) return scope;
    if (groupIds.some((groupId) => !this.access.memberOf.has(groupId))) {
      throw new Refusal("not_a_member", "groupIds: You aren't a member of this group");
    }
    const searched = this.access.groups.filter(({ groupId }) => !key || groupIds.includes(groupId));
    scope = new Scope(this.db, this.sources, searched);
    this.scopes.set(key, scope);
    return scope;
  }

  async count(query: SearchQuery): Promise<number> {
    return (await matchingFinds(this.scopeOf(query), query)).count();
  }
}
