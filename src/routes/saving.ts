import { collectionTree } from "@finds/core/collections/tree";
import { liveRecords } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import { findsOfPage } from "@finds/core/links/findsOfPage";
import type { SavedPage, SavingGroup } from "@finds/core/links/saving";
import { groupBy } from "@finds/core/lists";
import { webUrl } from "@finds/core/records/fields";
import { Hono } from "hono";
import { z } from "zod";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

async function groupIdsOf(db: Db, userId: string): Promise<string[]> {
  return (await liveRecords(db, "memberships", "userId", [userId])).map(({ groupId }) => groupId);
}

async function groupsOf(db: Db, userId: string): Promise<SavingGroup[]> {
  const ids = await groupIdsOf(db, userId);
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
  const finds = await findsOfPage(db, await groupIdsOf(db, userId), url);
  return finds.map(({ id, groupId }) => ({ findId: id, groupId }));
}

/** What the extension asks in place of pulling everything. The address goes in a body, not a log. */
export function savingRoutes({ db }: Parts): Hono<AppEnv> {
  return new Hono<AppEnv>()
    .get("/saving/groups", async (c) => c.json({ groups: await groupsOf(db, c.var.userId) }))
    .post("/saving/check", validate("json", z.object({ url: webUrl })), async (c) =>
      c.json({ saved: await savedCopies(db, c.var.userId, c.req.valid("json").url) }),
    );
}
