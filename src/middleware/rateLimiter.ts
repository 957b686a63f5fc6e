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

interface Usage {
  used: number;
  at: number;
}

export function createRateLimiter(now: () => number): RateLimiter {
  const usages = new Map<Rate, Map<string, Usage>>();

  function usageOf(rate: Rate, key: string): Usage {
    const keys = usages.getOrInsertComputed(rate, () => new Map());
    const usage = keys.getOrInsertComputed(key, () => ({ used: 0, at: 0 }));
    const time = now();
    // A clock that is set back must not count as use.
    const earned = (Math.max(0, time - usage.at) * rate.times) / (rate.seconds * 1000);
    usage.used = Math.max(0, usage.used - earned);
    usage.at = time;
    return usage;
  }

  return {
    take(rate, key) {
      const usage = usageOf(rate, key);
      const excess = usage.used + 1 - rate.times;
      if (excess > 0) throw new RateLimited(Math.ceil((excess * rate.seconds) / rate.times));
      usage.used++;
    },
    giveBack(rate, key) {
      usageOf(rate, key).used--;
    },
    sweep() {
      for (const [rate, keys] of usages) {
        for (const key of keys.keys()) if (usageOf(rate, key).used === 0) keys.delete(key);
      }
    },
  };
}
