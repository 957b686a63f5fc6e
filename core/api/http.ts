import { createFetch } from "ofetch";
import { z } from "zod";
import type { Clock } from "../clock";
import { Refusal } from "../refusal";
import { errorShape } from "./shapes";

/** Nothing answered, or what answered was not the server: a captive portal or a proxy. */
export class Unreachable extends Error {
  constructor() {
    super("Can't reach the server. Check your connection and try again.");
    this.name = "Unreachable";
  }
}

/** The server's own answer to a request that it turned down. */
export class ServerRefusal extends Refusal {
  readonly status: number;
  readonly retryAfterMs: number;

  constructor(status: number, error: z.output<typeof errorShape>, retryAfterMs = 0) {
    super(error.code, error.message);
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export type Fetch = (input: string, init?: RequestInit) => Promise<Response>;

export interface ServerAddress {
  baseUrl: string;
  fetch: Fetch;
  clock: Clock;
}

export interface Call<Reply> {
  method?: "GET" | "POST" | "DELETE";
  query?: Record<string, string | undefined>;
  body?: object;
  /** Defaults to any JSON object. */
  shape?: z.ZodType<Reply>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

const DEFAULT_TIMEOUT_MS = 20_000;
const refusalShape = z.object({ error: errorShape });

/** The error for a failed reply, however it was fetched. */
export function failureOf(status: number, body: unknown, retryAfter?: string | null): Error {
  const refusal = refusalShape.safeParse(body);
  if (!refusal.success) return new Unreachable();
  return new ServerRefusal(status, refusal.data.error, 1000 * Number(retryAfter ?? 0));
}

/** Resolves to the reply, or throws `ServerRefusal` or `Unreachable`. */
export async function callServer<Reply>(
  { baseUrl, fetch: send, clock }: ServerAddress,
  path: string,
  { shape, timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...request }: Call<Reply> = {},
  sessionToken?: string,
): Promise<Reply> {
  if (signal?.aborted) throw new Unreachable();
  // ofetch's own timeout ends at the headers, and a body can stall too.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const cancelTimeout = clock.after(timeoutMs, abort);
  signal?.addEventListener("abort", abort);
  const response = await createFetch({ fetch: send as never })
    .raw<unknown>(path, {
      ...request,
      method: request.method ?? (request.body ? "POST" : "GET"),
      baseURL: baseUrl,
      headers: sessionToken ? { authorization: `Bearer ${sessionToken}` } : {},
      signal: controller.signal,
      ignoreResponseError: true,
      retry: false,
    })
    .catch(() => {
      throw new Unreachable();
    })
    .finally(() => {
      cancelTimeout();
      signal?.removeEventListener("abort", abort);
    });

  const { status, headers, _data: body } = response;
  if (!response.ok) throw failureOf(status, body, headers.get("retry-after"));
  const isJson = status === 204 || headers.get("content-type")?.includes("json");
  const reply = (shape ?? z.looseObject({})).safeParse(status === 204 ? {} : body);
  if (!isJson || !reply.success) throw new Unreachable();
  return reply.data as Reply;
}
