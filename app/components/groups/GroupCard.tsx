import type { GroupSummary } from "@finds/core/device/reads/groups";
import { space } from "@finds/core/look/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar, AvatarStack } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { CountBadge } from "@/components/ui/CountBadge";
import { Text } from "@/components/ui/Text";
import { timeAgo } from "@/components/ui/timeAgo";
import { useDevice } from "@/context/device";

function describeLatest({ latest, members }: GroupSummary, ownId: string): string {
  if (!latest) return "Nothing here yet";
  const member = members.find(({ userId }) => userId === latest.userId);
  const who = latest.userId === ownId ? "You" : (member?.displayName ?? "Someone");
  const what = latest.text.slice(0, 200).replace(/\s+/g, " ");
  return latest.kind === "message" ? `${who}: ${what}` : `${who} added ${what}`;
}

export function GroupCard({ group, now }: { group: GroupSummary; now: number }): ReactNode {
  const { id, name, members, unread, activeAt } = group;
  const latest = describeLatest(group, useDevice().userId);
  const when = timeAgo(activeAt, now);
  return (
    <Card role="link" onPress={() => router.push(`/groups/${id}`)} style={styles.card}>
      <Avatar person={{ displayName: name }} size={56} shape="tile" />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.grow}>
            {name}
          </Text>
          <CountBadge count={unread} />
        </View>
        <Text variant="caption" color={unread ? "text" : "quietText"} numberOfLines={1}>
          {latest}
        </Text>
        <View style={[styles.line, styles.last]}>
          <AvatarStack people={members} />
          <Text variant="caption" color="quietText">
            {when}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.lg, marginBottom: space.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  last: { justifyContent: "space-between", marginTop: 2 },
  grow: { flex: 1 },
});
