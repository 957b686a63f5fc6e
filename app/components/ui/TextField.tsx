import { space } from "@finds/core/look/tokens";
import { createElement, useState } from "react";
import type { ReactNode, Ref } from "react";
import { useController } from "react-hook-form";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import type { TextInput, TextInputProps } from "react-native";
import { useTheme } from "@/context/theme";
import { useTextInputComponent } from "@/platform/sheetInput";
import { Field } from "./Field";
import type { FieldProps } from "./Field";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { typeStyle } from "./typography";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Drawn inside the box after the text, such as a clear button. */
  trailing?: ReactNode;
  /** The pill shape of a search box or a composer. */
  rounded?: boolean;
  inputStyle?: TextInputProps["style"];
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, style, rounded, icon, trailing, inputStyle, ...input } =
    props;
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, style, rounded, focused }}>
      {icon && <Icon name={icon} size={20} color="quietText" />}
      {createElement(useTextInputComponent(), {
        "aria-label": label,
        placeholderTextColor: colors.quietText,
        selectionColor: colors.accent,
        keyboardAppearance: scheme,
        maxFontSizeMultiplier: 2,
        ...(error && { "aria-invalid": true }),
        ...input,
        style: [
          typeStyle("body"),
          styles.input,
          input.multiline && styles.multiline,
          input.multiline && !rounded && styles.tall,
          { color: colors.text },
          inputStyle,
        ],
        onFocus: (event) => {
          setFocused(true);
          input.onFocus?.(event);
        },
        onBlur: (event) => {
          setFocused(false);
          input.onBlur?.(event);
        },
      })}
      {trailing}
    </Field>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form, which focuses it when it is the first with an error. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...rest
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: "top" },
  tall: { minHeight: 92 },
});
