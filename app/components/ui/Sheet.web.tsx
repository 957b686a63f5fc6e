import { radius, READABLE_WIDTH } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "@/context/theme";
import { SheetHeader, sheetStyles } from "./SheetParts";
import type { SheetProps } from "./SheetParts";

/** `Modal` makes it a dialog: it holds the focus, gives it back, and closes on Escape. */
export function Sheet({ open, onClose, title, footer, tall, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width > READABLE_WIDTH;
  if (!open) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.stage, isWide && styles.centred]}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <View
          style={[
            styles.panel,
            tall && styles.tall,
            isWide && styles.floating,
            { backgroundColor: colors.surface },
          ]}
        >
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sheetStyles.body}>
            {children}
          </ScrollView>
          {footer && <View style={sheetStyles.footer}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  panel: {
    width: "100%",
    maxWidth: 560,
    maxHeight: "90%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  centred: { justifyContent: "center" },
  floating: { maxHeight: "80%", borderRadius: radius.sheet },
  tall: { height: "90%" },
});
