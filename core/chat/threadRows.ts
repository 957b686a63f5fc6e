import { startOfDay } from "date-fns/startOfDay";
import type { ThreadMessage } from "../device/reads/messages";

export interface ThreadRow {
  message: ThreadMessage;
  /** A day divider goes above it. */
  opensDay: boolean;
  /** Written offline on a day before the divider above it, so it has to show its own date. */
  isLate: boolean;
  /** The first of several by one person in quick succession, which alone shows their name. */
  opensRun: boolean;
}

const RUN_GAP_MS = 10 * 60_000;

/** `messages` are oldest first. Days are the device's, and dividers only move forward. */
export function threadRows(messages: readonly ThreadMessage[]): ThreadRow[] {
  let latestDay = -Infinity;
  return messages.map((message, index) => {
    const day = startOfDay(message.sentAt).getTime();
    const opensDay = day > latestDay;
    latestDay = Math.max(latestDay, day);
    const before = messages[index - 1];
    const continuesRun =
      before?.authorId === message.authorId &&
      Math.abs(message.sentAt - before.sentAt) < RUN_GAP_MS;
    return { message, opensDay, isLate: day < latestDay, opensRun: opensDay || !continuesRun };
  });
}
