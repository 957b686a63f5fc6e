import { findsInOrder } from "@finds/core/device/reads/events";
import { space } from "@finds/core/look/tokens";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FindPicture } from "@/components/finds/FindPicture";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { findDetail, FindPicker } from "./FindPicker";

interface AttachmentsFieldProps {
  groupId: string;
  findIds: string[];
  onChange: (findIds: string[]) => void;
}

export function AttachmentsField({ groupId, findIds, onChange }: AttachmentsFieldProps): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const { data: finds = [] } = useLocalQuery(
    ["findsInOrder", findIds],
    ["finds"],
    (store) => findsInOrder(store, findIds),
    {
      placeholderData: keepPreviousData,
    },
  );
  const toggle = (id: string, isChosen: boolean): void =>
    onChange(isChosen ? [...findIds, id] : findIds.filter((other) => other !== id));

  return (
    <View style={styles.field}>
      {finds.length > 0 && (
        <Card padding="rows">
          {finds.map((find) => (
            <ListRow
              key={find.id}
              leading={<FindPicture find={find} size={44} />}
              title={find.title}
              detail={findDetail(find)}
              trailing={
                <IconButton
                  icon="close"
                  color="quietText"
                  label={`Remove ${find.title}`}
                  onPress={() => toggle(find.id, false)}
                />
              }
            />
          ))}
        </Card>
      )}
      <Button
        variant="secondary"
        icon="attach-outline"
        label="Attach finds"
        onPress={() => setPicking(true)}
      />
      <FindPicker
        open={isPicking}
        onClose={() => setPicking(false)}
        groupId={groupId}
        chosenIds={findIds}
        onToggle={toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
