import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";

/** A calendar day, "2026-05-01". It becomes an instant only in the device's time zone. */
export type Day = string;

/** The first day, and the day after the last. */
type Bounds = [Date, Date];

const lastDays =
  (count: number) =>
  (today: Date): Bounds => [addDays(today, 1 - count), addDays(today, 1)];

function calendar(startOf: (day: Date) => Date, add: (day: Date, n: number) => Date, back: number) {
  return (today: Date): Bounds => [add(startOf(today), -back), add(startOf(today), 1 - back)];
}
const addWeeks = (day: Date, weeks: number): Date => addDays(day, 7 * weeks);

const PERIOD_BOUNDS = {
  today: lastDays(1),
  yesterday: calendar((day) => day, addDays, 1),
  "last-7-days": lastDays(7),
  "last-30-days": lastDays(30),
  "this-week": calendar(startOfISOWeek, addWeeks, 0),
  "last-week": calendar(startOfISOWeek, addWeeks, 1),
  "this-month": calendar(startOfMonth, addMonths, 0),
  "last-month": calendar(startOfMonth, addMonths, 1),
  "this-year": calendar(startOfYear, addYears, 0),
  "last-year": calendar(startOfYear, addYears, 1),
};

export type Period = keyof typeof PERIOD_BOUNDS;
export const PERIODS = Object.keys(PERIOD_BOUNDS) as Period[];

export const dayOf = (moment: Date | number): Day => lightFormat(moment, "yyyy-MM-dd");
export const dayStart = (day: Day): Date => parseISO(day);
export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(dayStart(day), days));

/** `after` is the period's first day and `before` the day after its last. */
export function periodDays(period: Period, today: Day): { after: Day; before: Day } {
  const [after, before] = PERIOD_BOUNDS[period](dayStart(today));
  return { after: dayOf(after), before: dayOf(before) };
}

const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?)?$/;
/** With slashes, 1/5/2026 is May to some people and January to others, so only dots are read. */
const DAY_FIRST = /^(\d\d?)\.(\d\d?)\.(\d{4})$/;

/** The days of "2026-05-01", "1.5.2026", the month "2026-05" or the year "2026". */
export function readDays(written: string): { after: Day; before: Day } | null {
  const text = written.normalize("NFKC").replace(DAY_FIRST, "$3-$2-$1");
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? [];
  if (!year || year < "1900" || year > "2999") return null;
  const after = [year, ...[month, day].map((part = "1") => part.padStart(2, "0"))].join("-");
  if (!isValid(dayStart(after))) return null;
  const add = day ? addDays : month ? addMonths : addYears;
  return { after, before: dayOf(add(dayStart(after), 1)) };
}
