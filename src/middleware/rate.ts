import { Refusal } from "@finds/core/refusal";

/** Allows `times` at once, and earns them back evenly over `seconds`. */
export interface Rate {
  times: number;
  seconds: number;
}

export interface Usage {
  used: number;
  at: number;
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

/** The uses not yet earned back. A clock that is set back must not count as use. */
export function stillUsed(rate: Rate, { used, at }: Usage, time: number): number {
  return Math.max(0, used - (Math.max(0, time - at) * rate.times) / (rate.seconds * 1000));
}

/** Zero or less when there is room for another use now. */
export function secondsUntilRoom(rate: Rate, used: number): number {
  return Math.ceil(((used + 1 - rate.times) * rate.seconds) / rate.times);
}
