import { Refusal } from "@finds/core/refusal";

/** Allows `times` at once, and earns them back evenly over `seconds`. */
export interface Rate {
  times: number;
  seconds: number;
}

export class RateLimited extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const wait = minutes > 1 ? `${minutes} minutes` : "a minute";
    super("rate_limited", `Too many attempts. Try again in ${wait}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Each `Rate` object has its own counts, so declare it once, as a constant. */
export interface RateLimiter {
  /** Counts one use, or throws `RateLimited`. */
  take(rate: Rate, key: string): void;
  /** Uncounts a use, for rates that only failures should add to. */
  giveBack(rate: Rate, key: string): void;
  /** Forgets the keys that have earned everything back. */
  sweep(): void;
}

export const noRateLimits: RateLimiter = { take() {}, giveBack() {}, sweep() {} };

export function createRateLimiter(now: () => number): RateLimiter {
  /** For each key, the time at which its allowance is whole again. */
  const wholeAt = new Map<Rate, Map<string, number>>();
  const cost = (rate: Rate): number => (rate.seconds * 1000) / rate.times;

  return {
    take(rate, key) {
      const keys = wholeAt.get(rate) ?? new Map<string, number>();
      wholeAt.set(rate, keys);
      const time = now();
      const next = Math.max(keys.get(key) ?? 0, time) + cost(rate);
      const wait = Math.round(next - time - rate.seconds * 1000);
      if (wait > 0) throw new RateLimited(Math.ceil(wait / 1000));
      keys.set(key, next);
    },
    giveBack(rate, key) {
      const keys = wholeAt.get(rate);
      keys?.set(key, (keys.get(key) ?? 0) - cost(rate));
    },
    sweep() {
      const time = now();
      for (const keys of wholeAt.values()) {
        for (const [key, whole] of keys) if (whole <= time) keys.delete(key);
      }
    },
  };
}
