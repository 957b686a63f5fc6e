import type { FieldProps } from "./Field";

export interface DateTimeFieldProps extends FieldProps {
  mode: "date" | "datetime";
  /** Shown and picked in the device's time zone. In "date" mode, picks are local midnight. */
  value: Date | null;
  /** Null when the person empties the field, which only a browser allows. */
  onChange: (value: Date | null) => void;
}
