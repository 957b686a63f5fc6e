import { radius } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { Platform, StyleSheet, Switch, View } from "react-native";
import { useTheme } from "@/context/theme";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow(props: SwitchRowProps): ReactNode {
  const { title, detail, icon } = props;
  const Control = Platform.OS === "web" ? DrawnSwitch : SystemSwitch;
  return <ListRow title={title} detail={detail} icon={icon} trailing={<Control {...props} />} />;
}

function SystemSwitch({ title, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.fieldOutline, true: colors.accentText }}
    />
  );
}

/** react-native-web's own switch is too small for a thumb. */
function DrawnSwitch({ title, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[styles.track, { backgroundColor: colors[value ? "accentText" : "fieldOutline"] }]}
      >
        <View style={[styles.thumb, value && styles.on, { backgroundColor: colors.surface }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
  on: { alignSelf: "flex-end" },
});
