import { Refusal } from "@finds/core/refusal";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

const KB = 1024;
export const BODY_BYTES = 256 * KB;
export const PUSH_BYTES = 32 * KB * KB;

function upTo(maxSize: number): MiddlewareHandler {
  const size = maxSize < KB * KB ? `${maxSize / KB} KB` : `${maxSize / KB / KB} MB`;
  const counted = bodyLimit({
    maxSize,
    onError() {
      throw new Refusal("too_large", `This request can have at most ${size}.`);
    },
  });
  // `bodyLimit` opens the body as a stream, which is slow, even when the length settles it.
  return (c, next) =>
    Number(c.req.header("Content-Length")) <= maxSize && !c.req.header("Transfer-Encoding")
      ? next()
      : counted(c, next);
}

export function limitBodySize(): MiddlewareHandler {
  const [usual, push] = [upTo(BODY_BYTES), upTo(PUSH_BYTES)];
  return (c, next) => {
    if (c.req.method === "GET") return next();
    // An upload is counted as it streams to disk; `bodyLimit` could hold it in memory.
    if (c.req.path === "/files") return next();
    return (c.req.path === "/sync/push" ? push : usual)(c, next);
  };
}
