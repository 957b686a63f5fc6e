import { space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import type { Invitee } from "./invitee";

interface PickedPeopleProps {
  picked: Invitee[];
  onChange: (picked: Invitee[]) => void;
}

export function PickedPeople({ picked, onChange }: PickedPeopleProps): ReactNode {
  if (picked.length === 0) return null;
  return (
    <View style={styles.chips}>
      {picked.map((person) => (
        <Chip
          key={person.id}
          label={person.name}
          onRemove={() => onChange(picked.filter((other) => other !== person))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
