import { Refusal } from "@finds/core/refusal";
import * as Mail from "expo-mail-composer";
import * as Sms from "expo-sms";
import { Platform, Share } from "react-native";
import { copyText } from "@/components/ui/copyText";
import type { Invitee } from "./invitee";

export interface InviteText {
  subject: string;
  url: string;
}

const bodyOf = ({ subject, url }: InviteText): string => `${subject}: ${url}`;

/** Opens the phone's own composer, where the person sends it. */
export async function composeInvite(
  channel: Invitee["channel"],
  recipients: string[],
  invite: InviteText,
): Promise<void> {
  if (!(await (channel === "phone" ? Sms : Mail).isAvailableAsync())) {
    const kind = channel === "phone" ? "text messages" : "mail";
    throw new Refusal("unavailable", `This device can't send ${kind}. Share the link instead.`);
  }
  const body = bodyOf(invite);
  if (channel === "phone") await Sms.sendSMSAsync(recipients, body);
  else await Mail.composeAsync({ recipients, subject: invite.subject, body });
}

export async function shareInvite(invite: InviteText): Promise<void> {
  if (Platform.OS === "web" && !("share" in navigator)) return copyText(invite.url, "Link copied");
  await Share.share({ message: bodyOf(invite) }).catch((error: Error) => {
    // That is how a browser says that the person closed its share sheet.
    if (error.name !== "AbortError") throw error;
  });
}
