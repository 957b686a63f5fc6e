import { timeOrderedId } from "@finds/core/records/ids";
import { recordSchemas } from "@finds/core/records/schemas";
import type { findFields } from "@finds/core/records/schemas";
import type { Find, FindCollection } from "@finds/core/records/types";
import { parseOrRefuse } from "@finds/core/refusal";
import { storage } from "wxt/utils/storage";
import type { z } from "zod";
import { clockOffset } from "../account/stored";
import type { Account, Choice } from "../account/stored";

export interface QueuedFind {
  find: Find;
  filings: FindCollection[];
  /** The server's reason. A refused find is kept, unsent, until the person discards it. */
  refusal?: string;
}

/** Each find has a key of its own, so the popup and the worker never overwrite each other. */
const PREFIX = "queued-";
const keyOf = ({ find }: QueuedFind) => `local:${PREFIX}${find.id}` as const;

/** Oldest first. Another account's finds stay stored, and are neither shown nor sent. */
export async function queuedFinds({ userId }: Account): Promise<QueuedFind[]> {
  return Object.entries(await storage.snapshot("local"))
    .flatMap(([key, value]) => (key.startsWith(PREFIX) ? [value as QueuedFind] : []))
    .filter(({ find }) => find.foundById === userId)
    .sort((a, b) => a.find.foundAt - b.find.foundAt);
}

export function keep(...finds: QueuedFind[]): Promise<void> {
  return storage.setItems(finds.map((queued) => ({ key: keyOf(queued), value: queued })));
}

export function discard(queued: QueuedFind): Promise<void> {
  return storage.removeItem(keyOf(queued));
}

/** Queues one find in each chosen group. */
export async function queueFinds(
  account: Account,
  fields: z.output<typeof findFields>,
  choice: Choice,
): Promise<QueuedFind[]> {
  const now = Date.now() + (await clockOffset.getValue());
  const finds = Object.entries(choice).map(([groupId, collectionIds]) => {
    const fresh = (): object => ({
      id: timeOrderedId(now, crypto.randomUUID()),
      groupId,
      updatedAt: now,
    });
    const origin = { foundById: account.userId, foundAt: now, source: "extension" };
    const find = parseOrRefuse(recordSchemas.finds, { ...fields, ...origin, ...fresh() });
    const filings = collectionIds.map((collectionId) =>
      parseOrRefuse(recordSchemas.findCollections, { ...fresh(), findId: find.id, collectionId }),
    );
    return { find, filings };
  });
  await keep(...finds);
  return finds;
}
