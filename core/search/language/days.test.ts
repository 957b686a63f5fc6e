import { afterAll, expect, test } from "bun:test";
import { periodDays } from "./days";
import type { Period } from "./days";
import { parseSearch } from "./parse";
import { context } from "./testing/sampleContext";
import { toSearchQuery } from "./toQuery";

const HOUR = 3_600_000;
const ownZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
afterAll(() => void (process.env.TZ = ownZone));

function instants(zone: string, typed: string, today = context.today): [number, number] {
  process.env.TZ = zone;
  const query = toSearchQuery(parseSearch(typed, context), today);
  return [query.foundFrom ?? NaN, query.foundBefore ?? NaN];
}

test("a day is the searcher's own", () => {
  const foundAt = Date.parse("2026-05-09T23:30Z");
  const holds = ([from, before]: [number, number]): boolean => from <= foundAt && foundAt < before;
  expect(holds(instants("Asia/Tokyo", "on:2026-05-10"))).toBe(true);
  expect(holds(instants("Asia/Tokyo", "on:9.5.2026"))).toBe(false);
});

test.each([
  ["Europe/Lisbon", "2026-03-29", 23],
  ["Europe/Lisbon", "2026-10-25", 25],
  // There the clocks skip midnight itself.
  ["America/Santiago", "2026-09-06", 23],
])("in %s, %s has %d hours", (zone, day, hours) => {
  for (const [from, before] of [instants(zone, `on:${day}`), instants(zone, "found:today", day)]) {
    expect((before - from) / HOUR).toBe(hours);
  }
});

test("after includes its day and before doesn't", () => {
  expect(instants("UTC", "after:2026-05-01 before:2026-06")).toEqual([
    Date.parse("2026-05-01T00:00Z"),
    Date.parse("2026-06-01T00:00Z"),
  ]);
});

test("a relative date moves with the day of the search", () => {
  const [earlier] = instants("UTC", "found:last-7-days", "2026-05-13");
  const [later] = instants("UTC", "found:last-7-days", "2026-05-14");
  expect(later - earlier).toBe(24 * HOUR);
});

test.each<[Period, string, string]>([
  ["yesterday", "2026-03-30", "2026-03-31"],
  ["last-7-days", "2026-03-25", "2026-04-01"],
  ["last-week", "2026-03-23", "2026-03-30"],
  ["this-month", "2026-03-01", "2026-04-01"],
  ["last-month", "2026-02-01", "2026-03-01"],
  ["last-year", "2025-01-01", "2026-01-01"],
])("%s on Tuesday 31 March", (period, after, before) => {
  expect(periodDays(period, "2026-03-31")).toEqual({ after, before });
});
