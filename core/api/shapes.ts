import { z } from "zod";
import type { TableName, User, Version } from "../records/types";

export type Platform = "ios" | "android" | "web" | "extension";

export const errorShape = z.object({ code: z.string(), message: z.string() });

/** Records come from the server's own validated rows, so only their outline is checked. */
const version = z.custom<Version>((value) => typeof (value as Version | null)?.id === "string");

export const sessionReplyShape = z.object({
  sessionToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.number(),
  serverTime: z.number(),
  user: z.custom<User>((value) => version.safeParse(value).success),
  device: z.looseObject({ id: z.string() }),
});

export const pushResultShape = z.discriminatedUnion("status", [
  z.object({ status: z.literal("ok"), record: version }),
  z.object({ status: z.literal("rejected"), error: errorShape, record: version.nullable() }),
]);

export const pushReplyShape = z.object({
  results: z.array(pushResultShape),
  /** Changes when the server is restored from a backup. */
  epoch: z.string(),
  serverTime: z.number(),
});

export const pullReplyShape = z.object({
  changes: z.record(z.string(), z.array(version)) as z.ZodType<Record<TableName, Version[]>>,
  cursor: z.string(),
  hasMore: z.boolean(),
  /** At most this many records are still to come. */
  remaining: z.number(),
  revokedGroupIds: z.array(z.string()),
  /** When access ended, by group id. */
  revokedAt: z.record(z.string(), z.number()),
  epoch: z.string(),
  serverTime: z.number(),
});

export type SessionReply = z.output<typeof sessionReplyShape>;
export type PushResult = z.output<typeof pushResultShape>;
export type PushReply = z.output<typeof pushReplyShape>;
export type PullReply = z.output<typeof pullReplyShape>;
