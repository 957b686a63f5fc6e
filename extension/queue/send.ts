import { unreadLink } from "@finds/core/metadata/linkMetadata";
import type { Change } from "@finds/core/records/types";
import { apiFor } from "../account/api";
import { fetchGroups, fetchMetadata } from "../account/lookups";
import { clockOffset } from "../account/stored";
import type { Account } from "../account/stored";
import { discard, keep, queuedFinds } from "./queue";
import type { QueuedFind } from "./queue";

/** A link that was saved unread gets its details before anyone else sees it. */
async function withDetails(account: Account, queued: QueuedFind): Promise<QueuedFind> {
  const { find } = queued;
  if (!find.url || find.title !== unreadLink(find.url).title) return queued;
  // Once the server is known to answer, one link that it fails on mustn't hold up the queue.
  await (await apiFor(account)).call("/health");
  const page = await fetchMetadata(account, find.url).catch(() => null);
  if (!page) return queued;
  const { priceMinor, currency } = find.priceMinor === null ? page : find;
  const details = {
    type: priceMinor === null ? find.type : "product",
    title: page.title,
    imageUrl: find.imageUrl ?? page.imageUrl,
    brand: find.brand ?? page.brand,
  } as const;
  return { ...queued, find: { ...find, ...details, priceMinor, currency } };
}

async function send(account: Account, queued: QueuedFind): Promise<void> {
  const { find, filings } = await withDetails(account, queued);
  const changes: Change[] = [
    { table: "finds", record: find },
    ...filings.map((record) => ({ table: "findCollections" as const, record })),
  ];
  const { results, serverTime } = await (await apiFor(account)).push(changes);
  await clockOffset.setValue(serverTime - Date.now());

  // Only the find's own result counts: if its collection has gone, it belongs in Unsorted.
  const [result] = results;
  if (result?.status === "ok") return discard(queued);
  await keep({ ...queued, refusal: result?.error.message });
  // The usual reason is a group that the person is no longer in, which shouldn't be offered again.
  await fetchGroups(account);
}

/** Sends what waits, in order. Repeating a push is harmless, so any step may be interrupted. */
export async function sendQueued(account: Account): Promise<void> {
  for (const queued of await queuedFinds(account)) {
    if (!queued.refusal) await send(account, queued);
  }
}
