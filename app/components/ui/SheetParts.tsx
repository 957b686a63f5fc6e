import { space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays at the bottom while the body scrolls. */
  footer?: ReactNode;
  /** Keeps a full height, for a body that grows and shrinks as the person types. */
  tall?: boolean;
  /** Mounted only while open. On a phone they can't see a context that the screen provides. */
  children: ReactNode;
}

export function SheetHeader({ title, onClose }: Pick<SheetProps, "title" | "onClose">): ReactNode {
  return (
    <View style={sheetStyles.header}>
      <Text role="heading" variant="heading" numberOfLines={3} style={sheetStyles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="quietText" onPress={() => onClose()} />
    </View>
  );
}

export const sheetStyles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
  },
  title: { flex: 1, minWidth: 0 },
  body: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
