import { leaveGroup } from "@finds/core/device/actions/groups";
import type { Group } from "@finds/core/records/types";
import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { useDevice } from "@/context/device";
import { useMembers } from "@/hooks/useMembers";
import { MemberRow } from "./MemberRow";

/** What a member has in place of the owner's settings: who is here, and the way out. */
export function MembersButton({ group }: { group: Group }): ReactNode {
  const { store } = useDevice();
  const members = useMembers(group.id);
  const [sheet, setSheet] = useState<"members" | "leave">();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <IconButton icon="people-outline" label="Members" onPress={() => setSheet("members")} />
      <Sheet
        open={sheet === "members"}
        onClose={close}
        title="Members"
        footer={<Button variant="danger" label="Leave group" onPress={() => setSheet("leave")} />}
      >
        <View>
          {members.map((member) => (
            <MemberRow key={member.userId} member={member} />
          ))}
        </View>
      </Sheet>
      <ConfirmSheet
        open={sheet === "leave"}
        onClose={close}
        title={`Leave “${group.name}”?`}
        message="What you added stays with the group. You'll need a new invite to come back."
        confirmLabel="Leave"
        onConfirm={async () => {
          await leaveGroup(store, group.id);
          router.dismissTo("/");
        }}
      />
    </>
  );
}
