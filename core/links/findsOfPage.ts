import type { Db } from "../db/schema";
import type { Find } from "../records/types";
import { domainOf } from "./address";
import { pageKey } from "./samePage";

export type FindOfPage = Pick<Find, "id" | "title" | "groupId"> & { groupName: string };

/** The newest find of this page in each of these groups that has one. */
export async function findsOfPage(
  db: Db,
  groupIds: readonly string[],
  url: string,
): Promise<FindOfPage[]> {
  const sameSite = await db
    .selectFrom("finds")
    .innerJoin("groups", "groups.id", "finds.groupId")
    .select(["finds.id", "title", "url", "groupId", "foundAt", "groups.name as groupName"])
    .where("groupId", "in", groupIds)
    .where("domain", "=", domainOf(url))
    .execute();
  const key = pageKey(url);
  // Sorted here: in SQL, the order would draw the planner to the index of times.
  const oldestFirst = sameSite
    .filter((find) => pageKey(find.url ?? "") === key)
    .sort((a, b) => a.foundAt - b.foundAt);
  return [...new Map(oldestFirst.map((find) => [find.groupId, find])).values()];
}
