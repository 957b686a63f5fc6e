import type { SyncCalls } from "../api/client";
import { ServerRefusal, Unreachable } from "../api/http";
import type { PushReply } from "../api/shapes";
import type { MessageAck } from "../api/socket";
import { changeOf } from "../device/outbox";
import type { OutboxRow } from "../device/schema";
import type { DeviceStore } from "../device/store";
import type { Message } from "../records/types";
import { acknowledge } from "./acknowledge";
import { noticeRestore } from "./restore";

/** The socket, as far as sending chat messages needs it. */
export interface MessageChannel {
  isOpen(): boolean;
  /** Null if no acknowledgement came. */
  send(message: Message): Promise<MessageAck | null>;
}

const CHANGES_PER_PUSH = 500;
/** Under 1 MB in any script, which is where common proxies stop a request. */
const CHARACTERS_PER_PUSH = 300_000;
export const MESSAGE_ATTEMPTS = 3;
/** A rate limit, an outage or a full disk passes, and is no failure of the message. */
const COME_BACK_LATER = [429, 503, 507];

function newMessageIn(row: OutboxRow): Message | null {
  if (row.tableName !== "messages") return null;
  const message = changeOf(row).record as Message;
  return message.seq === null ? message : null;
}

/** With the socket open, a new message travels alone, so a batch ends before one. */
function nextBatch(queued: OutboxRow[], overSocket: boolean): OutboxRow[] {
  let characters = 0;
  const end = queued.findIndex((row, index) => {
    characters += row.json.length;
    return index > 0 && (characters > CHARACTERS_PER_PUSH || (overSocket && newMessageIn(row)));
  });
  return end === -1 ? queued : queued.slice(0, end);
}

function countFailedAttempt(store: DeviceStore, rows: OutboxRow[]): Promise<void> {
  return store.write(async (draft) => {
    for (const { position, attempts } of rows.filter(newMessageIn)) {
      await draft.tx
        .updateTable("outbox")
        .set({
          attempts: attempts + 1,
          state: attempts + 1 < MESSAGE_ATTEMPTS ? "queued" : "failed",
        })
        .where("position", "=", position)
        .execute();
      draft.topics.add("outbox");
    }
  });
}

function takeReply(
  store: DeviceStore,
  sent: OutboxRow[],
  { results, epoch }: Pick<PushReply, "results" | "epoch">,
): Promise<void> {
  if (results.length !== sent.length) throw new Unreachable();
  return store.write(async (draft) => {
    // A restored server refuses things only because it has forgotten what they refer to.
    if (!(await noticeRestore(draft, epoch))) await acknowledge(draft, sent, results);
  });
}

async function pushBatch(store: DeviceStore, api: SyncCalls, batch: OutboxRow[]): Promise<void> {
  const reply = await api.push(batch.map(changeOf)).catch(async (error: unknown) => {
    const wasTried = error instanceof ServerRefusal && !COME_BACK_LATER.includes(error.status);
    if (wasTried) await countFailedAttempt(store, batch);
    throw error;
  });
  await store.correctClock(reply.serverTime);
  await takeReply(store, batch, reply);
}

/** Sends the outbox in order until nothing is queued. */
export async function pushQueued(
  store: DeviceStore,
  api: SyncCalls,
  channel?: MessageChannel,
): Promise<void> {
  for (;;) {
    const queued = await store.db
      .selectFrom("outbox")
      .selectAll()
      .where("state", "=", "queued")
      .orderBy("position")
      .limit(CHANGES_PER_PUSH)
      .execute();
    const [first] = queued;
    if (!first) return;

    const socket = channel?.isOpen() ? channel : null;
    const message = newMessageIn(first);
    if (socket && message) {
      const ack = await socket.send(message);
      if (ack) await takeReply(store, [first], { results: [ack.result], epoch: ack.epoch });
      else await countFailedAttempt(store, [first]);
    } else {
      await pushBatch(store, api, nextBatch(queued, socket !== null));
    }
  }
}
