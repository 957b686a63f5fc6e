import { callServer } from "@finds/core/api/http";
import { sessionReplyShape } from "@finds/core/api/shapes";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { z } from "zod";
import { serverAt } from "@/device/account";

const clientId = z.string().nullish();

const methodsShape = z.object({
  apple: z.object({ clientIds: z.array(z.string()) }).nullable(),
  google: z.object({ web: clientId, ios: clientId, android: clientId }).nullable(),
  demo: z.boolean(),
});
const codeSentShape = z.object({ sentTo: z.string(), printed: z.boolean() });
const provenShape = sessionReplyShape.extend({ isNewAccount: z.boolean() });

export type Channel = "email" | "phone";
export type SignInMethods = z.output<typeof methodsShape>;
export type CodeSent = z.output<typeof codeSentShape> & { channel: Channel };
export type Proven = z.output<typeof provenShape>;

export function fetchMethods(serverUrl: string): Promise<SignInMethods> {
  return callServer(serverAt(serverUrl), "/auth/methods", { shape: methodsShape });
}

/** A number typed without its country code is read as one from the device's region. */
export async function sendCode(serverUrl: string, channel: Channel, to: string): Promise<CodeSent> {
  const region = getLocales()[0]?.regionCode;
  const body = { [channel]: to, country: region?.length === 2 ? region : null };
  const call = { body, shape: codeSentShape };
  return { ...(await callServer(serverAt(serverUrl), `/auth/${channel}`, call)), channel };
}

export function prove(
  serverUrl: string,
  way: "verify" | "oauth" | "demo",
  proof: object = {},
): Promise<Proven> {
  const body = { ...proof, platform: Platform.OS };
  return callServer(serverAt(serverUrl), `/auth/${way}`, { body, shape: provenShape });
}
