import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";
import { useState } from "react";
import type { ReactNode } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useTheme } from "@/context/theme";
import type { DateTimeFieldProps } from "./dateTimeFieldProps";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [calendarShown, setCalendarShown] = useState(false);
  const shown = value ? format(value, mode === "date" ? "d MMM y" : "EEE d MMM y, p") : "Choose";
  const pick = (date: Date): void => onChange((mode === "date" ? startOfDay : startOfMinute)(date));

  function open(): void {
    Keyboard.dismiss();
    const start = value ?? new Date();
    if (Platform.OS === "ios") {
      // The calendar reports only changes, so the day that it opens on must be the value.
      if (!value) pick(start);
      setCalendarShown(!calendarShown);
      return;
    }
    // Android has one dialog for the day and another for the time.
    DateTimePickerAndroid.open({
      mode: "date",
      value: start,
      onValueChange: (_, day) => {
        pick(day);
        if (mode === "date") return;
        DateTimePickerAndroid.open({
          mode: "time",
          value: day,
          onValueChange: (_event, time) => pick(time),
        });
      },
    });
  }

  return (
    <View style={field.style}>
      <Field {...field} style={undefined} focused={calendarShown}>
        <Touchable aria-label={`${field.label}, ${shown}`} onPress={open} style={styles.value}>
          <Text color={value ? "text" : "quietText"}>{shown}</Text>
          <Icon name="calendar-outline" size={20} color="quietText" />
        </Touchable>
      </Field>
      {calendarShown && value && (
        <DateTimePicker
          mode={mode}
          display="inline"
          value={value}
          themeVariant={scheme}
          accentColor={colors.accentText}
          onValueChange={(_, date) => pick(date)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
