import type { ReactNode } from "react";
import { Platform, Switch } from "react-native";
import { useTheme } from "@/context/theme";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const browserLook = Platform.OS === "web" && {
    activeThumbColor: colors.accent,
    thumbColor: colors.outline,
    style: { height: 26, width: 48 },
  };
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: colors.fieldOutline, true: colors.accentText }}
          {...browserLook}
        />
      }
    />
  );
}
