import { describe, expect, test } from "bun:test";
import { manualClock } from "@finds/core/testing/manualClock";
import { accountTables } from "../db/accountTables";
import { createTestApp } from "../testing/testServer";
import { RateLimited } from "./rate";
import { createRateLimiter } from "./rateLimiter";
import type { RateLimiter } from "./rateLimiter";
import type { SharedRate } from "./sharedLimiter";

type Counter = RateLimiter | RateLimiter["shared"];

async function waitAskedFor(counter: Counter, rate: SharedRate, key: string): Promise<number> {
  try {
    await counter.take(rate, key);
    return 0;
  } catch (error) {
    if (error instanceof RateLimited) return error.retryAfterSeconds;
    throw error;
  }
}

describe.each([
  ["in memory", (limiter: RateLimiter): Counter => limiter],
  ["in the database", (limiter: RateLimiter): Counter => limiter.shared],
])("counted %s", (_where, counterOf) => {
  test.each([
    { name: "a", times: 1, seconds: 60 },
    { name: "b", times: 7, seconds: 1 },
    { name: "c", times: 48, seconds: 86_400 },
    { name: "d", times: 300, seconds: 7 },
  ])("%j allows that many at once, and one more after Retry-After, sweeps or not", async (rate) => {
    await using server = await createTestApp();
    const clock = manualClock();
    const counter = counterOf(createRateLimiter(server.parts.db, () => clock.now()));

    let allowed = 0;
    while ((await waitAskedFor(counter, rate, "ana")) === 0) allowed++;
    expect(allowed).toBe(rate.times);
    expect(await waitAskedFor(counter, rate, "ben")).toBe(0);
    expect(await waitAskedFor(counter, { ...rate, name: "other" }, "ana")).toBe(0);

    await counter.sweep();
    const seconds = await waitAskedFor(counter, rate, "ana");
    expect(seconds).toBe(Math.ceil(rate.seconds / rate.times));
    clock.advance(seconds * 1000);
    expect(await waitAskedFor(counter, rate, "ana")).toBe(0);
  });

  test("a clock that is set back uses nothing up", async () => {
    await using server = await createTestApp();
    const rate = { name: "a", times: 2, seconds: 60 };
    let time = Date.now();
    const counter = counterOf(createRateLimiter(server.parts.db, () => time));
    await counter.take(rate, "ana");
    time -= 3_600_000;
    expect(await waitAskedFor(counter, rate, "ana")).toBe(0);
    expect(await waitAskedFor(counter, rate, "ana")).toBe(30);
  });
});

test("limiters on one database share a burst, store no key, and sweep what is earned back", async () => {
  await using server = await createTestApp();
  const { db } = server.parts;
  const clock = manualClock();
  const rate = { name: "codes", times: 10, seconds: 600 };
  const limiter = (): RateLimiter => createRateLimiter(db, () => clock.now());
  const stored = accountTables(db).selectFrom("rateCounts").selectAll();

  const waits = await Promise.all(
    Array.from({ length: 30 }, () => waitAskedFor(limiter().shared, rate, "ana@example.org")),
  );
  expect(waits.filter((wait) => wait === 0)).toHaveLength(10);
  await limiter().shared.giveBack(rate, "ana@example.org");
  expect(await stored.execute()).toMatchObject([{ used: 9 }]);
  expect(JSON.stringify(await stored.execute())).not.toContain("example");

  clock.advance(600_000);
  await limiter().sweep();
  expect(await stored.execute()).toEqual([]);
});

test("the message says how long to wait", () => {
  expect(new RateLimited(5).message).toBe("Too many attempts. Try again in a minute.");
  expect(new RateLimited(1800).message).toBe("Too many attempts. Try again in 30 minutes.");
});
