import type { Member } from "@finds/core/device/reads/groups";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useDevice } from "@/context/device";

export function MemberRow(props: { member: Member; onRemove?: () => void }): ReactNode {
  const { member, onRemove } = props;
  const isSelf = member.userId === useDevice().userId;
  return (
    <ListRow
      leading={<Avatar person={member} />}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      detail={member.role === "owner" ? "Owner" : undefined}
      trailing={
        onRemove &&
        !isSelf && (
          <IconButton
            icon="person-remove-outline"
            label={`Remove ${member.displayName}`}
            color="quietText"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
