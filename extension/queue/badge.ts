import { palettes } from "@finds/core/look/tokens";
import { browser } from "wxt/browser";
import { storedAccount, storedSession } from "../account/stored";
import { queuedFinds } from "./queue";

/** Counts the unsent finds, in red when they won't go without the person's help. */
export function updateBadge(): Promise<void> {
  return navigator.locks.request("badge", async () => {
    const account = await storedAccount.getValue();
    const queued = account ? await queuedFinds(account) : [];
    const isStuck = queued.some(({ refusal }) => refusal) || !(await storedSession.getValue());
    const { accent, onAccent, danger, surface } = palettes.light;
    await browser.action.setBadgeBackgroundColor({ color: isStuck ? danger : accent });
    await browser.action.setBadgeTextColor({ color: isStuck ? surface : onAccent });
    await browser.action.setBadgeText({ text: queued.length > 0 ? String(queued.length) : "" });
  });
}
