import { sessionFrom } from "@finds/core/api/client";
import { callServer } from "@finds/core/api/http";
import { sessionReplyShape } from "@finds/core/api/shapes";
import { storage } from "wxt/utils/storage";
import { z } from "zod";
import { discard, queuedFinds } from "../queue/queue";
import { apiFor, serverAt } from "./api";
import { clockOffset, lastChoice, storedAccount, storedGroups, storedSession } from "./stored";
import type { Account } from "./stored";

export interface SentCode {
  server: string;
  sentTo: string;
  /** The server has no way to send it, and printed it in its terminal. */
  printed: boolean;
}

/** Stored, because the popup closes while the person fetches the code. */
export const sentCode = storage.defineItem<SentCode>("session:sentCode");

const SIGN_OUT_TIMEOUT_MS = 5000;
const sentShape = z.object({ sentTo: z.string(), printed: z.boolean() });
const kindOf = (contact: string): string => (contact.includes("@") ? "email" : "phone");

export async function requestCode(server: string, contact: string): Promise<void> {
  const kind = kindOf(contact);
  const call = { body: { [kind]: contact }, shape: sentShape };
  const sent = await callServer(serverAt(server), `/auth/${kind}`, call);
  await sentCode.setValue({ server, ...sent });
}

const forgetGroups = (): Promise<void> => storage.removeItems([storedGroups, lastChoice]);

export async function signIn({ server, sentTo: contact }: SentCode, code: string): Promise<void> {
  const reply = await callServer(serverAt(server), "/auth/verify", {
    body: { [kindOf(contact)]: contact, code, platform: "extension" },
    shape: sessionReplyShape,
  });
  const { id: userId, displayName } = reply.user;
  if ((await storedAccount.getValue())?.userId !== userId) await forgetGroups();
  await storage.setItems([
    { item: storedAccount, value: { server, userId, displayName, contact } },
    { item: storedSession, value: sessionFrom(reply, Date.now()) },
    { item: clockOffset, value: reply.serverTime - Date.now() },
  ]);
  await sentCode.removeValue();
}

/** Removes the account's data from this browser, whether or not the server can be told. */
export async function signOut(account: Account): Promise<void> {
  const deviceId = (await storedSession.getValue())?.deviceId;
  const call = { method: "DELETE", timeoutMs: SIGN_OUT_TIMEOUT_MS } as const;
  await apiFor(account)
    .then((api) => api.call(`/devices/${deviceId}`, call))
    .catch(() => null);
  for (const queued of await queuedFinds(account)) await discard(queued);
  await forgetGroups();
  await storage.removeItems([storedAccount, storedSession]);
  await storage.clear("session");
}
