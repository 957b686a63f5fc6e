import { expect, test } from "bun:test";
import { manualClock } from "@finds/core/testing/manualClock";
import { createRateLimiter, RateLimited } from "./rateLimiter";

test.each([
  { times: 1, seconds: 60 },
  { times: 7, seconds: 1 },
  { times: 48, seconds: 86_400 },
  { times: 30_000, seconds: 7 },
])("%j allows that many at once, and one more after Retry-After, sweeps or not", (rate) => {
  const clock = manualClock();
  const limiter = createRateLimiter(() => clock.now());
  function waitAskedFor(key: string): number {
    try {
      limiter.take(rate, key);
      return 0;
    } catch (error) {
      return (error as RateLimited).retryAfterSeconds;
    }
  }

  let allowed = 0;
  while (waitAskedFor("ana") === 0) allowed++;
  expect(allowed).toBe(rate.times);
  expect(waitAskedFor("ben")).toBe(0);

  limiter.sweep();
  const seconds = waitAskedFor("ana");
  expect(seconds).toBe(Math.ceil(rate.seconds / rate.times));
  clock.advance(seconds * 1000);
  expect(waitAskedFor("ana")).toBe(0);
});

test("the message says how long to wait", () => {
  expect(new RateLimited(5).message).toBe("Too many attempts. Try again in a minute.");
  expect(new RateLimited(1800).message).toBe("Too many attempts. Try again in 30 minutes.");
});
