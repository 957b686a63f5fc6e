import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import type { ReactNode } from "react";
import { useTheme } from "@/context/theme";
import type { DateTimeFieldProps } from "./dateTimeFieldProps";
import { Field } from "./Field";
import { typeStyle } from "./typography";

const INPUTS = {
  date: { type: "date", pattern: "yyyy-MM-dd", max: "9999-12-31" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm", max: "9999-12-31T23:59" },
};

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const { type, pattern, max } = INPUTS[mode];
  const { fontFamily, fontSize } = typeStyle("body");
  return (
    <Field {...field} focused={focused}>
      <input
        type={type}
        max={max}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value ? format(value, pattern) : ""}
        onChange={({ target }) => onChange(target.value ? parseISO(target.value) : null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 46,
          padding: 0,
          border: "none",
          outline: "none",
          background: "transparent",
          color: colors.text,
          colorScheme: scheme,
          fontFamily,
          fontSize,
        }}
      />
    </Field>
  );
}
