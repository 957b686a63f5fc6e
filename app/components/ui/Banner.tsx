import { radius, space } from "@finds/core/look/tokens";
import { Refusal } from "@finds/core/refusal";
import type { ReactNode } from "react";
import { Linking, Platform, StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { useTheme } from "@/context/theme";
import { Button } from "./Button";
import { errorMessage } from "./errorMessage";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TONES } from "./tones";
import type { Tone } from "./tones";

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  detail,
  tone = "accent",
  icon = tone === "danger" ? "alert-circle-outline" : "information-circle-outline",
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { ink, tint } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[tint] }, style]}
    >
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="label" color={ink}>
            {message}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {action && <Button variant="plain" label={action.label} onPress={() => action.onPress()} />}
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" color={ink} onPress={onDismiss} />}
    </View>
  );
}

/** Draws nothing while there is no error. */
export function ErrorBanner(props: { error: unknown; onRetry?: () => void }): ReactNode {
  const { error, onRetry } = props;
  if (!error) return null;
  const code = error instanceof Refusal && error.code;
  const action =
    code === "permission" && Platform.OS !== "web"
      ? { label: "Settings", onPress: () => void Linking.openSettings() }
      : onRetry && { label: "Try again", onPress: onRetry };
  const detail = code === "file_too_large" ? "A file can have up to 100 MB." : undefined;
  return <Banner tone="danger" message={errorMessage(error)} detail={detail} action={action} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.tile,
  },
  // Under large text the button drops below the message.
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    gap: 2,
    paddingVertical: 10,
    paddingRight: space.sm,
  },
});
