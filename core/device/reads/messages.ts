import type { Message } from "../../records/types";
import { mayWrite, roleOf } from "../../rules/permissions";
import { unsentStates } from "../outbox";
import type { DeviceDb } from "../schema";
import type { DeviceStore } from "../store";

/** A group's chat, or with a `findId` the comments on that find. */
export type Thread = Pick<Message, "groupId" | "findId">;

export interface ThreadMessage {
  id: string;
  seq: number | null;
  text: string;
  sentAt: number;
  authorId: string;
  author: { displayName: string; avatarUrl: string | null };
  state: "queued" | "sent" | "failed";
  isOwn: boolean;
  mayDelete: boolean;
}

export interface ThreadTail {
  /** Oldest first, in the server's order, then what this device has yet to send. */
  messages: ThreadMessage[];
  hasOlder: boolean;
}

function inThread(db: DeviceDb, { groupId, findId }: Thread) {
  return db
    .selectFrom("messages")
    .where("messages.groupId", "=", groupId)
    .where("messages.findId", findId === null ? "is" : "=", findId);
}

/** The newest `count` messages. The cost doesn't depend on how many came before them. */
export function readThread(store: DeviceStore, thread: Thread, count: number): Promise<ThreadTail> {
  // One snapshot, or a message acknowledged between two reads would show twice or not at all.
  return store.db.transaction().execute(async (tx) => {
    const withAuthors = inThread(tx, thread)
      .leftJoin("users", "users.id", "messages.authorId")
      .select(["messages.id", "seq", "text", "sentAt", "messages.updatedAt", "authorId"])
      .select(["displayName", "avatarUrl"]);
    const sent = await withAuthors
      .where("seq", ">=", 0)
      .orderBy("seq", "desc")
      .limit(count + 1)
      .execute();
    const unsent = await withAuthors
      .where("seq", "is", null)
      .orderBy((eb) =>
        eb
          .selectFrom("outbox")
          .select(({ fn }) => fn.min("position").as("position"))
          .whereRef("recordId", "=", "messages.id"),
      )
      .execute();
    const states = await unsentStates(
      tx,
      "messages",
      unsent.map(({ id }) => id),
    );
    const role = await roleOf(tx, store.userId, thread.groupId);

    const rows = [...sent.slice(0, count).reverse(), ...unsent];
    const messages = rows.map(({ displayName, avatarUrl, updatedAt, ...row }): ThreadMessage => {
      const isOwn = row.authorId === store.userId;
      return {
        ...row,
        // The server corrects `updatedAt` from a clock that runs ahead, but never `sentAt`.
        sentAt: Math.min(row.sentAt, updatedAt),
        author: { displayName: displayName ?? "Former member", avatarUrl },
        state: row.seq !== null ? "sent" : states.get(row.id) === "failed" ? "failed" : "queued",
        isOwn,
        mayDelete: mayWrite("messages", "delete", { isAuthor: isOwn, role }),
      };
    });
    return { messages, hasOlder: sent.length > count };
  });
}

/** The `seq` of the first chat message from someone else that none of this person's devices has shown. */
export async function firstUnreadSeq(
  { db, userId }: DeviceStore,
  groupId: string,
): Promise<number | null> {
  const { readUpTo } = await db
    .selectFrom("readMarkers")
    .select(({ fn }) => fn.max<number | null>("seq").as("readUpTo"))
    .where("groupId", "=", groupId)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  const unread = await inThread(db, { groupId, findId: null })
    .select("seq")
    .where("seq", ">", readUpTo ?? 0)
    .where("authorId", "!=", userId)
    .orderBy("seq")
    .limit(1)
    .executeTakeFirst();
  return unread?.seq ?? null;
}
