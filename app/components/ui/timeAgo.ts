import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** Short enough for the corner of a card: "5 min ago", "yesterday", "3 May". */
export function timeAgo(time: number, now: number = Date.now()): string {
  const minutes = differenceInMinutes(now, time);
  const days = differenceInCalendarDays(now, time);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  if (days < 1) return `${Math.floor(minutes / 60)} h ago`;
  if (days === 1) return "yesterday";
  if (days < 7) return `${days} days ago`;
  return format(time, isSameYear(now, time) ? "d MMM" : "d MMM y");
}
