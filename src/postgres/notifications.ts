import { setTimeout as sleep } from "node:timers/promises";
import type { Db } from "@finds/core/db/schema";
import { inChunks } from "@finds/core/lists";
import { sql } from "kysely";
import { Client } from "pg";
import { DatabaseDown } from "../db/database";
import type { Signal } from "../sync/signals";
import { clientConfig } from "./driver";

const CHANNEL = "finds";
/** A notification can have 8,000 bytes. */
const IDS_PER_NOTIFICATION = 150;
const HEARTBEAT_MS = 5000;
const RETRY_MS = 500;

export interface Notification {
  /** Tells a process's own from the others'. */
  sender: string;
  signal: Signal;
}

type Hear = (notification: Notification) => void;

function inParts(signal: Signal): Signal[] {
  if (signal.type === "changed") {
    const parts = inChunks(signal.userIds, IDS_PER_NOTIFICATION);
    return parts.map((userIds) => ({ ...signal, userIds }));
  }
  if (signal.type !== "signedOut") return [signal];
  const parts = inChunks(signal.deviceIds, IDS_PER_NOTIFICATION);
  return parts.map((deviceIds) => ({ ...signal, deviceIds }));
}

/** PostgreSQL sends them when the transaction commits, even if this process is killed just then. */
export async function notify(tx: Db, sender: string, signals: readonly Signal[]): Promise<void> {
  const payloads = signals
    .flatMap(inParts)
    .map((signal) => JSON.stringify({ sender, signal } satisfies Notification));
  if (payloads.length === 0) return;
  await sql`
    select pg_notify(${sql.lit(CHANNEL)}, payload) from unnest(${payloads}::text[]) payload
  `.execute(tx);
}

interface Listening {
  client: Client;
  lost: AbortSignal;
}

async function connect(url: string, hear: Hear): Promise<Listening> {
  const client = new Client({ ...clientConfig(url), query_timeout: HEARTBEAT_MS });
  const loss = new AbortController();
  client.on("error", () => loss.abort());
  client.on("notification", ({ payload = "" }) => hear(JSON.parse(payload) as Notification));
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  } catch (error) {
    await client.end();
    throw new DatabaseDown(error);
  }
  return { client, lost: loss.signal };
}

/** Resolves when the connection ends, stops answering, or is no longer wanted. */
async function outlive({ client, lost }: Listening, stopped: AbortSignal): Promise<void> {
  const signal = AbortSignal.any([lost, stopped]);
  try {
    for (;;) await sleep(HEARTBEAT_MS, null, { signal }).then(() => client.query("select 1"));
  } catch {
    await client.end();
  }
}

/** Passes on every process's notifications, and says so after each gap. Returns its stop function. */
export async function listen(
  url: string,
  hear: Hear,
  afterGap: () => void,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const { signal: stopped } = stopping;
  async function keepListening(first: Listening): Promise<void> {
    await outlive(first, stopped);
    while (await sleep(RETRY_MS, true, { signal: stopped }).catch(() => false)) {
      const next = await connect(url, hear).catch(() => null);
      if (!next) continue;
      afterGap();
      await outlive(next, stopped);
    }
  }
  const running = keepListening(await connect(url, hear));
  return () => {
    stopping.abort();
    return running;
  };
}
