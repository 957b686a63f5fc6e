import { space } from "@finds/core/look/tokens";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import logo from "@/assets/logo.png";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

export const WELCOME = {
  title: "Welcome to Finds",
  message: "Collect links, places and products with your people, and find them again offline.",
};

export function Step(props: { title: string; message: string; children: ReactNode }): ReactNode {
  return (
    <Screen variant="bare" scroll>
      <View style={styles.step}>
        <Image accessibilityLabel="" source={logo} style={styles.logo} />
        <View style={styles.heading}>
          <Text role="heading" variant="screenTitle">
            {props.title}
          </Text>
          <Text color="quietText">{props.message}</Text>
        </View>
        {props.children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: {
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    gap: space.lg,
    paddingHorizontal: space.sm,
    paddingTop: 2 * space.xxl,
  },
  logo: { width: 64, height: 64 },
  heading: { gap: space.sm, marginBottom: space.sm },
});
