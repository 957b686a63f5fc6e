import { collectionTree } from "@finds/core/collections/tree";
import { readGroupOutlines } from "@finds/core/device/reads/collections";
import type { GroupOutline } from "@finds/core/device/reads/collections";
import type { Destinations } from "@finds/core/finds/save";
import { space } from "@finds/core/look/tokens";
import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NewCollectionSheet } from "@/components/collections/NewCollectionSheet";
import { CollectionRow } from "@/components/collections/CollectionRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useLocalQuery } from "@/hooks/useLocalQuery";

interface DestinationsFieldProps {
  value: Destinations;
  onChange: (value: Destinations) => void;
  /** A saved find stays in its group. */
  onlyGroupId?: string;
}

function collectionNames({ collections }: GroupOutline, chosen: string[]): string {
  const names = collections.filter(({ id }) => chosen.includes(id)).map(({ name }) => name);
  return names.join(", ") || "Unsorted";
}

export function DestinationsField({
  value,
  onChange,
  onlyGroupId,
}: DestinationsFieldProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const [namingIn, setNamingIn] = useState<string>();
  const { data: all } = useLocalQuery(
    ["groupOutlines"],
    ["groups", "memberships", "collections"],
    readGroupOutlines,
  );
  const groups = (all ?? []).filter(({ id }) => id === (onlyGroupId ?? id));
  const ticked = groups.filter(({ id }) => id in value);
  const rows =
    ticked.length > 0
      ? ticked.map((group) => ({
          title: collectionNames(group, value[group.id] ?? []),
          detail: group.name,
        }))
      : [{ title: "Choose a group and collection", detail: undefined }];

  function toggleGroup(groupId: string): void {
    const { [groupId]: chosen, ...others } = value;
    onChange(chosen ? others : { ...others, [groupId]: [] });
  }
  function toggleCollection(groupId: string, id: string): void {
    const chosen = value[groupId] ?? [];
    onChange({
      ...value,
      [groupId]: chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id],
    });
  }

  if (all?.length === 0) {
    return (
      <Button
        variant="secondary"
        icon="add"
        label="Create a group to save it in"
        onPress={() => router.push("/groups/new")}
      />
    );
  }
  return (
    <View style={{ gap: 6 }}>
      <Text variant="label">Save to</Text>
      <Card padding="rows">
        {rows.map((row, index) => (
          <ListRow
            key={index}
            icon="folder-outline"
            {...row}
            aria-label={`Save to ${[row.title, row.detail].filter(Boolean).join(", ")}`}
            chevron
            onPress={() => setOpen(true)}
          />
        ))}
      </Card>
      <Sheet
        open={isOpen && !namingIn}
        onClose={() => namingIn ?? setOpen(false)}
        title="Save to"
        footer={<Button label="Done" onPress={() => setOpen(false)} />}
      >
        {groups.map(({ id: groupId, name, collections }) => (
          <View key={groupId}>
            {!onlyGroupId && (
              <ListRow
                icon="people-outline"
                title={name}
                checked={groupId in value}
                onPress={() => toggleGroup(groupId)}
              />
            )}
            {groupId in value && (
              <View style={!onlyGroupId && { paddingLeft: space.lg }}>
                {[...collectionTree(collections).values()].map(({ collection, depth }) => (
                  <CollectionRow
                    key={collection.id}
                    title={collection.name}
                    depth={depth}
                    checked={value[groupId]?.includes(collection.id)}
                    onPress={() => toggleCollection(groupId, collection.id)}
                  />
                ))}
                <CollectionRow
                  icon="add"
                  title="New collection"
                  onPress={() => setNamingIn(groupId)}
                />
              </View>
            )}
          </View>
        ))}
      </Sheet>
      {namingIn && (
        <NewCollectionSheet
          groupId={namingIn}
          onCreated={({ id }) => toggleCollection(namingIn, id)}
          onClose={() => setNamingIn(undefined)}
        />
      )}
    </View>
  );
}
