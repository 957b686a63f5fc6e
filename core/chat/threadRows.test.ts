import { expect, test } from "bun:test";
import type { ThreadMessage } from "../device/reads/messages";
import { threadRows } from "./threadRows";

function marks(...written: [authorId: string, localTime: string][]): string[] {
  const messages = written.map(([authorId, time]) => ({ authorId, sentAt: Date.parse(time) }));
  return threadRows(messages as ThreadMessage[]).map((row) =>
    [row.opensDay && "day", row.opensRun && "name", row.isLate && "late"].filter(Boolean).join(" "),
  );
}

test("a name shows after another person, a pause or midnight", () => {
  expect(
    marks(
      ["ana", "2027-01-05T20:00"],
      ["ana", "2027-01-05T20:01"],
      ["ben", "2027-01-05T20:02"],
      ["ben", "2027-01-05T23:59"],
      ["ben", "2027-01-06T00:00"],
    ),
  ).toEqual(["day name", "", "name", "name", "day name"]);
});

test("a message written offline yesterday shows its date and repeats no divider", () => {
  expect(
    marks(["ana", "2027-01-06T09:00"], ["ben", "2027-01-05T22:00"], ["ana", "2027-01-06T09:05"]),
  ).toEqual(["day name", "name late", "name"]);
});
