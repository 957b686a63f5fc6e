import { SignedOut } from "@finds/core/api/client";
import { ServerRefusal } from "@finds/core/api/http";
import { browser } from "wxt/browser";
import { storedAccount } from "../account/stored";
import { sendQueued } from "./send";

/** An alarm wakes a stopped worker, but no oftener than this. */
const ALARM = { name: "retry", periodInMinutes: 0.5 };
const QUICK_RETRY_MS = 2000;
const QUICK_RETRIES = 150;

let quickRetriesLeft = 0;
let quickRetry: ReturnType<typeof setTimeout> | undefined;

/** One attempt at a time. While finds wait for the server, another is always scheduled. */
export function trySending(): Promise<void> {
  return navigator.locks.request("sending", async () => {
    clearTimeout(quickRetry);
    const account = await storedAccount.getValue();
    // Set first, in case the worker is stopped in the middle of a request.
    await browser.alarms.create(ALARM.name, { periodInMinutes: ALARM.periodInMinutes });
    try {
      if (account) await sendQueued(account);
    } catch (error) {
      if (!(error instanceof SignedOut)) return retryLater(error);
    }
    await browser.alarms.clear(ALARM.name);
  });
}

function retryLater(error: unknown): void {
  // A server that answers with trouble of its own is left to the alarm's slower pace.
  if (error instanceof ServerRefusal || quickRetriesLeft === 0) return;
  quickRetriesLeft--;
  quickRetry = setTimeout(() => void trySending(), QUICK_RETRY_MS);
}

/** For when someone is likely to be waiting: it retries quickly for the next five minutes. */
export function sendSoon(): Promise<void> {
  quickRetriesLeft = QUICK_RETRIES;
  return trySending();
}
