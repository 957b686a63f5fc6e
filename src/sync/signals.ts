import type { Listeners } from "@finds/core/listeners";

export type Signal =
  /** These people have something to pull. `groupId` is null for a person's own profile. */
  | { type: "changed"; groupId: string | null; userIds: string[] }
  | { type: "signedOut"; deviceIds: string[] }
  | { type: "filesAbandoned" }
  /** This process heard nothing for a while, so anything may have changed. */
  | { type: "missed" };

/** How one part of the server hears of another's commits. */
export type Signals = Pick<Listeners<Signal>, "subscribe">;
