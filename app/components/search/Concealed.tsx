import { memo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface ConcealedProps {
  when: boolean;
  children: ReactNode;
}

/** Hides controls without unmounting them, since bringing them back would stall a keystroke. */
export const Concealed = memo(function Concealed({ when, children }: ConcealedProps): ReactNode {
  return <View style={when && styles.hidden}>{children}</View>;
});

const styles = StyleSheet.create({ hidden: { display: "none" } });
