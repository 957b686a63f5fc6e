import { palettes, radius, space } from "@finds/core/look/tokens";
import type { Group } from "@finds/core/records/types";
import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { z } from "zod";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { copyText } from "@/components/ui/copyText";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { LoadingState } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import type { Invitee } from "./invitee";
import { composeInvite, shareInvite } from "./sendInvite";

interface InviteSheetProps {
  /** The sheet is open while there is a group. */
  group: Group | null;
  people: Invitee[];
  onClose: () => void;
}

const inviteShape = z.object({
  code: z.string(),
  url: z.string(),
  expiresAt: z.number(),
  maxUses: z.number(),
});

const COMPOSERS = [
  { channel: "phone", verb: "Text", icon: "chatbubble-outline" },
  { channel: "email", verb: "Email", icon: "mail-outline" },
] as const;

export function InviteSheet({ group, people, onClose }: InviteSheetProps): ReactNode {
  return (
    <Sheet open={group !== null} onClose={onClose} title="Invite people">
      {group && <NewInvite group={group} people={people} />}
    </Sheet>
  );
}

function NewInvite({ group, people }: { group: Group; people: Invitee[] }): ReactNode {
  const { api, sync } = useDevice();
  const creation = useMutation({
    async mutationFn() {
      // The server may not have the group yet.
      await sync.syncer.sync();
      return api.call(`/groups/${group.id}/invites`, { method: "POST", shape: inviteShape });
    },
  });
  const { mutate: create, data: invite, error } = creation;
  useEffect(() => create(), [create]);

  if (error) {
    return (
      <>
        <Text color="quietText">
          Making an invite needs the server. You can also invite people later, in Group settings.
        </Text>
        <ErrorBanner error={error} onRetry={create} />
      </>
    );
  }
  if (!invite) return <LoadingState label="Making an invite…" />;

  const { code, url, expiresAt, maxUses } = invite;
  const text = { subject: `Join “${group.name}” on Finds`, url };
  return (
    <>
      <View style={styles.invite}>
        <View role="img" aria-label="QR code of the invite link" style={styles.qr}>
          <QRCode
            value={url}
            size={160}
            color={palettes.light.text}
            backgroundColor={palettes.light.surface}
          />
        </View>
        <Text testID="invite-code" selectable variant="screenTitle" style={styles.code}>
          {code}
        </Text>
        <Text variant="caption" color="quietText" centered>
          Works until {format(expiresAt, "d MMMM")}, for up to {maxUses} people
        </Text>
      </View>
      <View style={styles.link}>
        <Text selectable color="quietText" style={styles.url}>
          {url}
        </Text>
        <IconButton
          icon="copy-outline"
          label="Copy link"
          color="accentText"
          onPress={() => copyText(url, "Link copied")}
        />
      </View>
      {COMPOSERS.map(({ channel, verb, icon }) => {
        const to = people.filter((person) => person.channel === channel);
        const addresses = to.map((person) => person.address);
        return (
          to[0] && (
            <Button
              key={channel}
              icon={icon}
              label={`${verb} ${to.length === 1 ? to[0].name : `${to.length} people`}`}
              onPress={() => void composeInvite(channel, addresses, text).catch(showError)}
            />
          )
        );
      })}
      <Button
        variant={people.length > 0 ? "secondary" : "primary"}
        icon="share-outline"
        label="Share invite link"
        onPress={() => void shareInvite(text).catch(showError)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  invite: { alignItems: "center", gap: space.xs },
  // Scanners want dark on light, whatever the theme.
  qr: { padding: space.lg, borderRadius: radius.card, backgroundColor: palettes.light.surface },
  code: { marginTop: space.xs, letterSpacing: 4 },
  link: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  url: { flexShrink: 1, minWidth: 0 },
});
