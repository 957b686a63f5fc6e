import { collectionTree } from "@finds/core/collections/tree";
import { liveRecords } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import { domainOf } from "@finds/core/links/address";
import { pageKey } from "@finds/core/links/samePage";
import type { SavedPage, SavingGroup } from "@finds/core/links/saving";
import { groupBy } from "@finds/core/lists";
import { webUrl } from "@finds/core/records/fields";
import { Hono } from "hono";
import { z } from "zod";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

async function groupsOf(db: Db, userId: string): Promise<SavingGroup[]> {
  const memberships = await liveRecords(db, "memberships", "userId", [userId]);
  const ids = memberships.map(({ groupId }) => groupId);
  const groups = await liveRecords(db, "groups", "id", ids);
  const collections = await liveRecords(db, "collections", "groupId", ids);
  const byGroup = groupBy(collections, ({ groupId }) => groupId);
  return groups
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name }) => ({
      id,
      name,
      collections: [...collectionTree(byGroup.get(id) ?? []).values()].map(
        ({ collection, depth }) => ({ id: collection.id, name: collection.name, depth }),
      ),
    }));
}

async function savedCopies(db: Db, userId: string, url: string): Promise<SavedPage[]> {
  const sameSite = await db
    .selectFrom("finds")
    .select(["id", "groupId", "url"])
    .where(
      "groupId",
      "in",
      db.selectFrom("memberships").select("groupId").where("userId", "=", userId),
    )
    .where("domain", "=", domainOf(url))
    .orderBy("foundAt")
    .execute();
  const key = pageKey(url);
  const copies = sameSite.filter((find) => pageKey(find.url ?? "") === key);
  const newest = new Map(copies.map((find) => [find.groupId, find.id]));
  return [...newest].map(([groupId, findId]) => ({ findId, groupId }));
}

/** What the extension asks in place of pulling everything. The address goes in a body, not a log. */
export function savingRoutes({ db }: Parts): Hono<AppEnv> {
  return new Hono<AppEnv>()
    .get("/saving/groups", async (c) => c.json({ groups: await groupsOf(db, c.var.userId) }))
    .post("/saving/check", validate("json", z.object({ url: webUrl })), async (c) =>
      c.json({ saved: await savedCopies(db, c.var.userId, c.req.valid("json").url) }),
    );
}
