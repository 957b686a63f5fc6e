import type { GroupEvent } from "../records/types";
import { clockReading, deviceZone, formatMoment, usableZone, zoneName } from "./zones";

type Timed = Pick<GroupEvent, "startAt" | "endAt" | "timeZone">;

export interface EventTimes {
  /** The start's month and day in the event's zone, for a calendar leaf. */
  month: string;
  day: string;
  /** "Fri 22 Jan, 19:00 – 23:00", and the zone's name if it isn't the reader's time. */
  when: string;
  /** The same on the reader's clock, or null if that reads no differently. */
  whenHere: string | null;
}

interface Reader {
  now: number;
  zone?: string;
  locale?: string;
}

const unbroken = (words: string): string => words.replaceAll(" ", "\u00A0");

function span({ startAt, endAt }: Timed, timeZone: string, { now, locale }: Reader): string {
  const year = (instant: number): string => formatMoment(instant, { year: "numeric", timeZone });
  const time = (instant: number): string =>
    formatMoment(instant, { timeStyle: "short", timeZone }, locale);
  const date = (instant: number): string => {
    const otherYear = year(instant) !== year(now) && ({ year: "numeric" } as const);
    const day = { weekday: "short", day: "numeric", month: "short", timeZone } as const;
    return formatMoment(instant, { ...day, ...otherYear }, locale);
  };
  const start = `${date(startAt)}, ${time(startAt)}`;
  if (endAt === startAt) return start;
  return `${start} – ${date(endAt) === date(startAt) ? "" : `${date(endAt)}, `}${time(endAt)}`;
}

export function eventTimes(event: Timed, reader: Reader): EventTimes {
  const { zone: here = deviceZone(), locale } = reader;
  const timeZone = event.timeZone === null ? here : usableZone(event.timeZone);
  const differs = [event.startAt, event.endAt].some(
    (instant) => clockReading(instant, timeZone) !== clockReading(instant, here),
  );
  const there = span(event, timeZone, reader);
  return {
    month: formatMoment(event.startAt, { month: "short", timeZone }, locale),
    day: formatMoment(event.startAt, { day: "numeric", timeZone }, "en"),
    when: differs ? `${there} ${unbroken(zoneName(timeZone))}` : there,
    whenHere: differs ? `${span(event, here, reader)} ${unbroken("your time")}` : null,
  };
}
