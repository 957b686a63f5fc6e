import { createListeners } from "@finds/core/listeners";
import type { Listeners } from "@finds/core/listeners";

export type Signal =
  /** These people have something to pull. `groupId` is null for a person's own profile. */
  | { type: "changed"; groupId: string | null; userIds: string[] }
  | { type: "signedOut"; deviceIds: string[] }
  | { type: "filesAbandoned" };

/** How one part of the server hears of another's commits. */
export type Signals = Listeners<Signal>;

export function inProcessSignals(): Signals {
  return createListeners<Signal>();
}
