export interface SentRequest {
  url: URL;
  body: Record<string, unknown>;
}

/** Returns the JSON to answer with, or a `refusal`. */
type Answer = (request: SentRequest) => unknown;

const answers = new Map<string, Answer>();

/** Answers calls such as "POST /auth/email". Every other call fails, as it does offline. */
export function answer(call: string, reply: Answer): jest.Mock<unknown, [SentRequest]> {
  const spy = jest.fn(reply);
  answers.set(call, spy);
  return spy;
}

export function refusal(status: number, code: string, message: string): unknown {
  return { refusedWith: status, error: { code, message } };
}

export function goOffline(): void {
  answers.clear();
}

function fieldsOf(body: unknown): SentRequest["body"] {
  if (typeof body !== "string") return {};
  return body.startsWith("{") ? JSON.parse(body) : Object.fromEntries(new URLSearchParams(body));
}

export async function standInFetch(address: string, init: RequestInit = {}): Promise<unknown> {
  const url = new URL(address);
  const reply = answers.get(`${init.method ?? "GET"} ${url.pathname}`);
  if (!reply) throw new TypeError("Network request failed");
  const json = (await reply({ url, body: fieldsOf(init.body) })) as
    | { refusedWith?: number }
    | undefined;
  const status = json?.refusedWith ?? 200;
  const text = JSON.stringify(json ?? {});
  const headers = new Map([["content-type", "application/json"]]);
  return {
    status,
    ok: status === 200,
    headers,
    body: text,
    text: async () => text,
    json: async () => json,
  };
}

/** A socket that never connects. */
export class SilentSocket {
  addEventListener(): void {}
  close(): void {}
}
