import { space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "@/context/theme";
import type { LabelledAction } from "./Banner";
import { Button } from "./Button";
import { errorMessage } from "./errorMessage";
import { IconTile } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./tones";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabelledAction;
  /** Further ways forward, under the main button. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, tone, title, message, action, children } = props;
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={64} />
      <Text role="heading" aria-level={2} variant="heading" centered style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="quietText" centered style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />
      )}
      {children}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label ?? "Loading"} color={colors.accentText} />
      {label ? <Text color="quietText">{label}</Text> : null}
    </View>
  );
}

export function ErrorState(props: { error: unknown; onRetry: () => unknown }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="That didn't work"
      message={errorMessage(props.error)}
      action={{ label: "Try again", onPress: props.onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xl,
  },
  text: { width: "100%", maxWidth: 340 },
  action: { marginTop: space.xs },
});
