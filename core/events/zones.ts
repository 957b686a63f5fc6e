import { timeZone } from "../records/fields";

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Making a formatter costs far more than using one. The locale defaults to the device's. */
export function formatMoment(
  instant: number,
  options: Intl.DateTimeFormatOptions,
  locale?: string,
): string {
  const key = `${locale} ${JSON.stringify(options)}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return formatter.format(instant);
}

export function deviceZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** An older phone may not know a zone that another member's does. */
export function usableZone(zone: string | null): string {
  return timeZone.safeParse(zone).data ?? deviceZone();
}

/** "America/New_York" as "New York time". */
export function zoneName(zone: string): string {
  return `${zone.slice(zone.lastIndexOf("/") + 1).replaceAll("_", " ")} time`;
}

const DAY_MS = 86_400_000;
const DIGITS = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
  second: "numeric",
  hour12: false,
} as const;

/** What clocks in `zone` read, written as if it were UTC. Hermes offers no offsets, only text. */
export function clockReading(instant: number, zone: string): number {
  const written = formatMoment(instant, { ...DIGITS, timeZone: zone }, "en-US");
  const [month = 1, day, year = 1970, hour = 0, minute, second] =
    written.match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}

/** A date whose local fields read as clocks in `zone` do, for a picker that knows no zones. */
export function pickerDate(instant: number, zone: string): Date {
  const utc = new Date(clockReading(instant, zone));
  const [year, month, day] = [utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate()];
  return new Date(year, month, day, utc.getUTCHours(), utc.getUTCMinutes());
}

/** The reverse. A time that occurs twice is the first one, and a skipped time moves forward. */
export function pickedInstant(picked: Date, zone: string): number {
  const [year, month, day] = [picked.getFullYear(), picked.getMonth(), picked.getDate()];
  const reading = Date.UTC(year, month, day, picked.getHours(), picked.getMinutes());
  const withOffsetAt = (instant: number): number =>
    reading - (clockReading(instant, zone) - instant);
  const [before, after] = [withOffsetAt(reading - DAY_MS), withOffsetAt(reading + DAY_MS)];
  return [before, after].find((instant) => clockReading(instant, zone) === reading) ?? before;
}
