import { liveRecord } from "@finds/core/db/records";
import { renameSelf } from "@finds/core/device/actions/groups";
import { space } from "@finds/core/look/tokens";
import { userFields } from "@finds/core/records/schemas";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { NameSheet } from "@/components/ui/NameSheet";
import { Text } from "@/components/ui/Text";
import { useDevice } from "@/context/device";
import { PERSISTED } from "@/device/queryCache";
import { useLocalQuery } from "@/hooks/useLocalQuery";

const accountShape = z.object({ email: z.string().nullable(), phone: z.string().nullable() });

export function AccountCard(): ReactNode {
  const { store, api, userId, serverUrl, isDemo } = useDevice();
  const [isRenaming, setRenaming] = useState(false);
  const { data: user } = useLocalQuery(["self"], ["users"], ({ db }) =>
    liveRecord(db, "users", userId),
  );
  const { data: account } = useQuery({
    queryKey: ["account"],
    queryFn: () => api.call("/account", { shape: accountShape }),
    ...PERSISTED,
  });
  const place = isDemo ? "Demo: nothing is stored" : new URL(serverUrl).host;

  if (!user) return null;
  return (
    <Card style={styles.card}>
      <Avatar person={user} size={56} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {user.displayName}
        </Text>
        {[account?.email, account?.phone, place].filter(Boolean).map((line) => (
          <Text key={line} variant="caption" color="quietText" numberOfLines={1}>
            {line}
          </Text>
        ))}
      </View>
      <IconButton
        icon="create-outline"
        label="Change name"
        color="accentText"
        onPress={() => setRenaming(true)}
      />
      <NameSheet
        open={isRenaming}
        onClose={() => setRenaming(false)}
        title="Change name"
        name={user.displayName}
        rule={userFields.shape.displayName}
        onSave={(name) => renameSelf(store, name)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.md, paddingRight: space.sm },
  texts: { flex: 1 },
});
