import { describe, expect, test } from "bun:test";
import { blankEventForm, changedDetails, eventForm } from "./eventForm";
import type { EventFormValues } from "./eventForm";
import { eventTimes } from "./eventTimes";
import { pickedInstant, pickerDate } from "./zones";

const at = (iso: string): number => Date.parse(iso);

describe("clock times in another zone", () => {
  test.each([
    ["Europe/Lisbon", "2027-07-10T19:00", "2027-07-10T18:00Z"],
    ["Asia/Kathmandu", "2027-01-01T00:00", "2026-12-31T18:15Z"],
    ["Pacific/Kiritimati", "2027-05-10T00:30", "2027-05-09T10:30Z"],
    ["America/New_York", "2027-03-14T12:00", "2027-03-14T16:00Z"],
    ["America/New_York", "2027-11-07T01:30", "2027-11-07T05:30Z"],
  ])("%s %s is %s, and back", (zone, clock, instant) => {
    expect(pickedInstant(new Date(clock), zone)).toBe(at(instant));
    expect(pickerDate(at(instant), zone)).toEqual(new Date(clock));
  });

  test("a time that the clocks skip moves forward", () => {
    const skipped = new Date("2027-03-14T02:30");
    expect(pickedInstant(skipped, "America/New_York")).toBe(at("2027-03-14T07:30Z"));
  });
});

describe("an event's times", () => {
  const dinner = {
    startAt: at("2027-01-22T19:00Z"),
    endAt: at("2027-01-22T23:00Z"),
    timeZone: "Europe/Lisbon",
  };
  const readIn = (zone: string, event = dinner): ReturnType<typeof eventTimes> =>
    eventTimes(event, { now: at("2027-01-06T12:00Z"), zone, locale: "en-GB" });

  test("name no zone where the clocks agree", () => {
    expect(readIn("Europe/London")).toMatchObject({
      when: expect.stringMatching(/^Fri,? 22 Jan, 19:00 – 23:00$/),
      whenHere: null,
    });
  });

  test("are in its own zone, with the reader's beside them", () => {
    expect(readIn("Asia/Tokyo")).toMatchObject({
      day: "22",
      when: expect.stringMatching(/22 Jan, 19:00 – 23:00 Lisbon\stime$/),
      whenHere: expect.stringMatching(/23 Jan, 04:00 – 08:00 your\stime$/),
    });
  });

  test("give the second day and another year", () => {
    const { when } = readIn("Europe/Lisbon", { ...dinner, endAt: at("2028-01-01T01:00Z") });
    expect(when).toMatch(/22 Jan, 19:00 – Sat,? 1 Jan 2028, 01:00$/);
  });

  test("fall back to the device's zone when the event's is unknown to it", () => {
    expect(readIn("UTC", { ...dinner, timeZone: "Mars/Olympus" }).month).toBe("Jan");
  });
});

describe("the event form", () => {
  const filled: EventFormValues = {
    ...blankEventForm(0),
    title: " Fado night ",
    startAt: new Date("2027-07-10T19:00"),
    endAt: new Date("2027-07-10T19:00"),
    timeZone: "Europe/Lisbon",
  };

  test("accepts an end equal to the start, and blank optional fields", () => {
    const startAt = at("2027-07-10T18:00Z");
    expect(eventForm.parse(filled)).toMatchObject({
      title: "Fado night",
      startAt,
      endAt: startAt,
      placeName: null,
    });
  });

  test.each<[Partial<EventFormValues>, string, string]>([
    [{ endAt: new Date("2027-07-10T18:59") }, "endAt", "The end must be on or after the start"],
    [{ startAt: null }, "startAt", "Start needs a date and a time"],
    [{ endAt: new Date("0027-07-10T19:00") }, "endAt", "End must be after 1970"],
    [{ title: "  " }, "title", "Title is required"],
    [{ title: "x".repeat(201) }, "title", "Title can have at most 200 characters"],
  ])("refuses %j beside its field", (change, field, message) => {
    const { error } = eventForm.safeParse({ ...filled, ...change });
    expect(error?.issues).toMatchObject([{ path: [field], message }]);
  });

  test("an edit holds only what was changed", () => {
    const saved = eventForm.parse({ ...filled, description: "Bring cash" });
    expect(changedDetails(filled, saved)).toEqual({ description: "Bring cash" });
  });
});
