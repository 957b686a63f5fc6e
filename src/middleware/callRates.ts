import type { MiddlewareHandler } from "hono";
import type { AppEnv, Parts } from "../parts";
import type { Rate } from "./rate";

/** Ceilings on runaway clients. Calls that cost money or can be guessed at have their own. */
const CALLS_PER_NETWORK: Rate = { times: 6000, seconds: 60 };
const CALLS_PER_PERSON: Rate = { times: 30_000, seconds: 60 };

export function limitByNetwork({ limiter }: Parts): MiddlewareHandler<AppEnv> {
  return (c, next) => {
    limiter.take(CALLS_PER_NETWORK, c.var.clientAddress());
    return next();
  };
}

export function limitByPerson({ limiter }: Parts): MiddlewareHandler<AppEnv> {
  return (c, next) => {
    limiter.take(CALLS_PER_PERSON, c.var.userId);
    return next();
  };
}
