import { space } from "@finds/core/look/tokens";
import type { Choice } from "@finds/core/search/language/choices";
import { countLabel, findsLabel } from "@finds/core/search/language/labels";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { tick } from "@/platform/haptics";

export type Standing = "included" | "excluded" | "none";

interface ChoiceRowProps {
  choice: Choice;
  standing: Standing;
  leading?: ReactNode;
  excludable: boolean;
  onChange: (standing: Standing) => void;
}

export function ChoiceRow({
  choice,
  standing,
  leading,
  excludable,
  onChange,
}: ChoiceRowProps): ReactNode {
  const { label, count, place } = choice;
  const isIn = standing === "included";
  const isOut = standing === "excluded";

  function toggle(to: Standing): void {
    tick();
    onChange(standing === to ? "none" : to);
  }

  return (
    <View style={[styles.row, { paddingLeft: (place?.depth ?? 0) * space.xl }]}>
      <Touchable
        role="checkbox"
        aria-checked={isIn}
        aria-label={`${label}, ${findsLabel(count)}`}
        style={styles.main}
        onPress={() => toggle("included")}
      >
        <Icon
          name={isIn ? "checkbox" : "square-outline"}
          color={isIn ? "accentText" : "fieldOutline"}
        />
        {leading}
        <Text
          numberOfLines={2}
          color={isOut ? "quietText" : "text"}
          style={[styles.label, isOut && styles.struck]}
        >
          {label}
        </Text>
        <Text variant="label" color={isOut ? "danger" : "quietText"}>
          {isOut ? "Left out" : countLabel(count)}
        </Text>
      </Touchable>
      {excludable && (
        <IconButton
          role="checkbox"
          aria-checked={isOut}
          icon={isOut ? "remove-circle" : "remove-circle-outline"}
          label={`Leave out ${label}`}
          color={isOut ? "danger" : "fieldOutline"}
          style={styles.exclude}
          onPress={() => toggle("excluded")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, minHeight: 48 },
  label: { flex: 1, minWidth: 0 },
  struck: { textDecorationLine: "line-through" },
  exclude: { marginRight: -space.sm },
});
