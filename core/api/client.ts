import { createListeners } from "../listeners";
import type { Change } from "../records/types";
import { callServer, ServerRefusal } from "./http";
import type { Call, ServerAddress } from "./http";
import { pullReplyShape, pushReplyShape, sessionReplyShape } from "./shapes";
import type { PullReply, PushReply, SessionReply } from "./shapes";

export interface Session {
  userId: string;
  deviceId: string;
  sessionToken: string;
  refreshToken: string;
  /** By this device's clock, which may be wrong. */
  refreshAt: number;
}

export interface SessionStorage {
  read(): Promise<Session | null>;
  write(session: Session | null): Promise<void>;
}

export class SignedOut extends Error {
  constructor() {
    super("Your session has ended. Sign in again.");
    this.name = "SignedOut";
  }
}

const REFRESH_AT_SHARE_OF_LIFE = 0.75;
const SYNC_TIMEOUT_MS = 60_000;

export function sessionFrom(reply: SessionReply, now: number): Session {
  return {
    userId: reply.user.id,
    deviceId: reply.device.id,
    sessionToken: reply.sessionToken,
    refreshToken: reply.refreshToken,
    refreshAt: now + (reply.expiresAt - reply.serverTime) * REFRESH_AT_SHARE_OF_LIFE,
  };
}

const isUnauthorised = (error: unknown): boolean =>
  error instanceof ServerRefusal && error.status === 401;

export interface SyncCalls {
  push(changes: readonly Change[]): Promise<PushReply>;
  pull(since: string | undefined): Promise<PullReply>;
}

/** The server, as one signed-in account sees it. It never uses another account's session. */
export class Api {
  readonly server: ServerAddress;
  readonly signedOut = createListeners();
  private readonly storage: SessionStorage;
  private session: Session;
  private refreshing: Promise<string> | null = null;

  constructor(server: ServerAddress, storage: SessionStorage, session: Session) {
    this.server = server;
    this.storage = storage;
    this.session = session;
  }

  call<Reply>(path: string, call?: Call<Reply>): Promise<Reply> {
    return this.withToken((token) => callServer(this.server, path, call, token));
  }

  push(changes: readonly Change[], signal?: AbortSignal): Promise<PushReply> {
    const call = { body: { changes }, shape: pushReplyShape, timeoutMs: SYNC_TIMEOUT_MS, signal };
    return this.call("/sync/push", call);
  }

  pull(since: string | undefined, signal?: AbortSignal): Promise<PullReply> {
    const call = { query: { since }, shape: pullReplyShape, timeoutMs: SYNC_TIMEOUT_MS, signal };
    return this.call("/sync/pull", call);
  }

  /** Runs a request, and once more with a new token if it throws a 401 `ServerRefusal`. */
  async withToken<Reply>(request: (sessionToken: string) => Promise<Reply>): Promise<Reply> {
    const token = await this.token();
    try {
      return await request(token);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      return request(await this.replace(token));
    }
  }

  async token(): Promise<string> {
    const { sessionToken, refreshAt } = this.session;
    if (this.server.clock.now() < refreshAt) return sessionToken;
    return this.replace(sessionToken).catch((error: unknown) => {
      // The old token has life left, so a busy server needn't stop the request.
      if (error instanceof ServerRefusal) return sessionToken;
      throw error;
    });
  }

  private replace(staleToken: string): Promise<string> {
    this.refreshing ??= this.refresh(staleToken).finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  private async refresh(staleToken: string): Promise<string> {
    // Another tab or the extension's worker may have refreshed already.
    this.session = await this.storedSession();
    if (this.session.sessionToken !== staleToken) return this.session.sessionToken;

    const { refreshToken } = this.session;
    const call = { body: { refreshToken }, shape: sessionReplyShape };
    const reply = await callServer(this.server, "/auth/refresh", call).catch((error: unknown) => {
      if (isUnauthorised(error)) return null;
      throw error;
    });
    // A sign-out or a sign-in made meanwhile must stand.
    const stored = await this.storedSession();
    if (stored.refreshToken !== refreshToken) return (this.session = stored).sessionToken;

    const session = reply && sessionFrom(reply, this.server.clock.now());
    await this.storage.write(session);
    return (this.session = session ?? this.end()).sessionToken;
  }

  private async storedSession(): Promise<Session> {
    const stored = await this.storage.read();
    return stored?.userId === this.session.userId ? stored : this.end();
  }

  private end(): never {
    this.signedOut.emit();
    throw new SignedOut();
  }
}
