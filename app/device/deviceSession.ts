import { sessionFrom } from "@finds/core/api/client";
import type { SessionReply } from "@finds/core/api/shapes";
import { liveRecord } from "@finds/core/db/records";
import { renameSelf } from "@finds/core/device/actions/groups";
import { createListeners } from "@finds/core/listeners";
import { claimStorage } from "@/platform/host";
import { readAccount, sessionStorageOf } from "./account";
import { openDevice } from "./openDevice";
import type { Device } from "./openDevice";

export type SessionState =
  | { phase: "starting" }
  | { phase: "signedIn"; device: Device }
  | { phase: "signedOut"; reason: "new" | "expired" | "chosen" }
  | { phase: "takenOver" }
  | { phase: "failed"; error: unknown };

export interface SignIn {
  serverUrl: string;
  reply: SessionReply;
  /** The name that a new person has just given. */
  displayName?: string;
  isDemo?: boolean;
}

/** Who is signed in here. It decides from storage alone, so the app opens signed in offline. */
export class DeviceSession {
  state: SessionState = { phase: "starting" };
  readonly changed = createListeners();

  async start(): Promise<void> {
    await this.enter({ phase: "starting" });
    try {
      await claimStorage(() => void this.enter({ phase: "takenOver" }));
      const account = await readAccount();
      if (account) await this.adopt(await openDevice(account));
      else await this.enter({ phase: "signedOut", reason: "new" });
    } catch (error) {
      await this.enter({ phase: "failed", error });
    }
  }

  async signIn({ serverUrl, reply, displayName, isDemo }: SignIn): Promise<void> {
    const account = { serverUrl, session: sessionFrom(reply, Date.now()), isDemo };
    await sessionStorageOf(account).write(account.session);
    const device = await openDevice(account, async (store) => {
      await store.correctClock(reply.serverTime);
      await store.write(async ({ tx, writer }) => {
        // A name that is here already may be an edit that is still to be sent.
        if (!(await liveRecord(tx, "users", store.userId))) await writer.put("users", [reply.user]);
      });
      if (displayName) await renameSelf(store, displayName);
    });
    await this.adopt(device);
  }

  /** Removes the account's data from this device, unsent changes included. */
  async signOut(device: Device): Promise<void> {
    await this.enter({ phase: "signedOut", reason: "chosen" });
    await device.erase();
  }

  stop(): Promise<void> {
    return this.enter({ phase: "starting" });
  }

  private async adopt(device: Device): Promise<void> {
    if (this.state.phase === "takenOver") return device.close();
    device.api.signedOut.subscribe(() => {
      if (this.device !== device) return;
      void this.enter({ phase: "signedOut", reason: "expired" });
    });
    await this.enter({ phase: "signedIn", device });
  }

  private get device(): Device | undefined {
    return this.state.phase === "signedIn" ? this.state.device : undefined;
  }

  private async enter(state: SessionState): Promise<void> {
    const { device } = this;
    this.state = state;
    this.changed.emit();
    await device?.close();
  }
}
