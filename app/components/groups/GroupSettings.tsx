import { deleteGroup, removeMember, renameGroup } from "@finds/core/device/actions/groups";
import type { Member } from "@finds/core/device/reads/groups";
import { groupFields } from "@finds/core/records/schemas";
import type { Group } from "@finds/core/records/types";
import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { ContactPicker } from "@/components/invites/ContactPicker";
import type { Invitee } from "@/components/invites/invitee";
import { InviteSheet } from "@/components/invites/InviteSheet";
import { PickedPeople } from "@/components/invites/PickedPeople";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { NameSheet } from "@/components/ui/NameSheet";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { EmptyState } from "@/components/ui/States";
import { useDevice } from "@/context/device";
import { useMembers } from "@/hooks/useMembers";
import { MemberRow } from "./MemberRow";

export function GroupSettings({ group }: { group: Group }): ReactNode {
  const { store, userId } = useDevice();
  const members = useMembers(group.id);
  const [sheet, setSheet] = useState<"rename" | "invite" | "delete">();
  const [people, setPeople] = useState<Invitee[]>([]);
  const [removing, setRemoving] = useState<Member>();
  const close = (): void => setSheet(undefined);

  if (group.ownerId !== userId) {
    return (
      <Screen title="Group settings">
        <EmptyState
          icon="lock-closed-outline"
          title="Only the owner can change these"
          action={{ label: "Open group", onPress: () => router.replace(`/groups/${group.id}`) }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Group settings" scroll>
      <Card padding="rows">
        <ListRow
          icon="create-outline"
          title={group.name}
          detail="Rename"
          chevron
          onPress={() => setSheet("rename")}
        />
      </Card>

      <SectionHeader icon="people-outline" title="Members" />
      <PickedPeople picked={people} onChange={setPeople} />
      <Button icon="qr-code-outline" label="Invite people" onPress={() => setSheet("invite")} />
      <ContactPicker picked={people} onChange={setPeople} />
      <Card padding="rows">
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} onRemove={() => setRemoving(member)} />
        ))}
      </Card>

      <Button variant="danger" label="Delete group" onPress={() => setSheet("delete")} />

      <NameSheet
        open={sheet === "rename"}
        onClose={close}
        title="Rename group"
        name={group.name}
        rule={groupFields.shape.name}
        onSave={(name) => renameGroup(store, group.id, name)}
      />
      <InviteSheet group={sheet === "invite" ? group : null} people={people} onClose={close} />
      <ConfirmSheet
        open={removing !== undefined}
        onClose={() => setRemoving(undefined)}
        title={`Remove ${removing?.displayName}?`}
        message="The group goes from their devices, and what they added stays. Open invites stop working."
        confirmLabel="Remove"
        onConfirm={() => removing && removeMember(store, group.id, removing.userId)}
      />
      <ConfirmSheet
        open={sheet === "delete"}
        onClose={close}
        title={`Delete “${group.name}”?`}
        message="Its finds, files, chat and events are deleted for every member. This can't be undone."
        confirmLabel="Delete for everyone"
        onConfirm={async () => {
          await deleteGroup(store, group.id);
          router.dismissTo("/");
        }}
      />
    </Screen>
  );
}
