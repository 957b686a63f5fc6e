import { Refusal } from "@finds/core/refusal";
import { S3Client } from "bun";
import type { Settings } from "../env";

export type BucketSettings = Pick<Settings, keyof Settings & `S3_${string}`>;

interface BucketRequest {
  method: "GET" | "HEAD" | "PUT" | "DELETE";
  key: string;
  headers?: Record<string, string>;
  body?: ReadableStream<Uint8Array>;
  signal: AbortSignal;
  /** Any other status is a fault. */
  expected: number[];
}

/** Sends one request. Every failure is a refusal that says what the operator should look at. */
export type Bucket = (request: BucketRequest) => Promise<Response>;

const SIGNATURE_SECONDS = 15 * 60;

const REASONS: Record<string, string> = {
  NoSuchBucket: "the bucket that S3_BUCKET names doesn't exist",
  InvalidBucketName: "S3_BUCKET isn't a valid name",
  InvalidAccessKeyId: "it doesn't know S3_ACCESS_KEY_ID",
  SignatureDoesNotMatch: "S3_SECRET_ACCESS_KEY is wrong, or else S3_REGION",
  AccessDenied: "S3_ACCESS_KEY_ID may not list, read, write and delete in S3_BUCKET",
  AuthorizationQueryParametersError: "S3_REGION isn't the bucket's region",
  PermanentRedirect: "the bucket isn't at S3_ENDPOINT",
};

export function storeUnavailable(reason: string): Refusal {
  return new Refusal("unavailable", `The server can't use its file store: ${reason}.`);
}

/** The error itself stays out, since it holds the signed address. */
export function connectionFault(error: unknown, signal: AbortSignal): Refusal {
  if (signal.aborted) return storeUnavailable("S3_ENDPOINT didn't answer in time");
  const code = error instanceof Error && "code" in error ? ` (${String(error.code)})` : "";
  return storeUnavailable(`the connection to S3_ENDPOINT failed${code}`);
}

/** Only the code is read, since the rest of a store's error may repeat the key and signature. */
export async function errorCodeOf(reply: Response): Promise<string | undefined> {
  return /<Code>(\w{1,60})<\/Code>/.exec(await reply.text().catch(() => ""))?.[1];
}

export function faultNamed(status: number, code = "without an S3 error code"): Refusal {
  return storeUnavailable(REASONS[code] ?? `S3_ENDPOINT answered ${status} ${code}`);
}

/** Bun's client signs and `fetch` sends: the client's own calls take no signal and no condition. */
export function bucketAt(settings: BucketSettings): Bucket {
  const client = new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    bucket: settings.S3_BUCKET,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
  return async ({ key, expected, ...request }) => {
    const url = client.presign(key, { method: request.method, expiresIn: SIGNATURE_SECONDS });
    const headers = { "Accept-Encoding": "identity", ...request.headers };
    const reply = await fetch(url, { ...request, headers, redirect: "manual" }).catch(
      (error: unknown) => Promise.reject(connectionFault(error, request.signal)),
    );
    if (expected.includes(reply.status)) return reply;
    throw faultNamed(reply.status, await errorCodeOf(reply));
  };
}
