import type { Api } from "../api/client";
import { failureOf, ServerRefusal, Unreachable } from "../api/http";
import { jsonIn } from "../json";
import type { Transfer, TransferReply } from "./fileShelf";

/** A connection can die without closing, and would then hold up every later upload. */
export const STALL_MS = 120_000;

/** Moves a file's bytes with the session in a header, and fails as every other call does. */
export function transferWithSession(
  api: Api,
  path: string,
  controller: AbortController,
  onProgress: (share: number) => void,
  move: (transfer: Transfer) => Promise<TransferReply>,
): Promise<TransferReply> {
  const { baseUrl, clock } = api.server;
  const watchForStall = (): (() => void) => clock.after(STALL_MS, () => controller.abort());

  return api.withToken(async (token) => {
    let stopWatching = watchForStall();
    const reply = await move({
      url: baseUrl + path,
      headers: { authorization: `Bearer ${token}` },
      signal: controller.signal,
      onProgress(share) {
        stopWatching();
        stopWatching = watchForStall();
        onProgress(share);
      },
    })
      .catch(() => {
        throw new Unreachable();
      })
      .finally(() => stopWatching());

    // A phone's downloader reports the status alone.
    if (reply.status === 401) {
      throw new ServerRefusal(401, { code: "unauthorized", message: "Sign in again." });
    }
    if (reply.status >= 300) throw failureOf(reply.status, jsonIn(reply.body));
    return reply;
  });
}
