import { z } from "zod";
import { errorShape, pushResultShape } from "./shapes";

export const SOCKET_PATH = "/socket";

/** The close code for a session that has expired or been signed out. */
export const SESSION_ENDED = 4401;

export const deviceMessageShape = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hello"), sessionToken: z.string() }),
  z.object({ type: z.literal("message.send"), record: z.looseObject({ id: z.string() }) }),
  z.object({ type: z.literal("ping") }),
]);

export const serverMessageShape = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  /** `groupId` is null when the person's own profile changed. */
  z.object({ type: z.literal("changed"), groupId: z.string().nullable() }),
  z.object({
    type: z.literal("message.ack"),
    id: z.string(),
    result: pushResultShape,
    epoch: z.string(),
  }),
  /** A malformed message or a fault on the server. Unlike a rejection, it is worth a retry. */
  z.object({ type: z.literal("error"), id: z.string().optional(), error: errorShape }),
  z.object({ type: z.literal("pong") }),
]);

export type DeviceMessage = z.output<typeof deviceMessageShape>;
export type ServerMessage = z.output<typeof serverMessageShape>;
export type MessageAck = Extract<ServerMessage, { type: "message.ack" }>;
