import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { RADIUS, SPACING } from "@/constants/layout";
import { MAX_FONT_SCALE } from "@/constants/typography";
import { usePalette } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { Field, type FieldProps } from "./field";

interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, "label" | "error" | "mode"> {
  /** Shown at the end of the input. */
  unitLabel?: string;
  ref?: RefCallBack;
}

export function TextField({
  label,
  hint,
  errorMessage,
  unitLabel,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <View style={styles.container}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...props}
          mode="outlined"
          error={Boolean(errorMessage)}
          outlineStyle={styles.outline}
          style={[{ backgroundColor: palette.surface }, style]}
        />
        {unitLabel !== undefined && (
          <AppText variant="row" color="mutedText" style={styles.unit}>
            {unitLabel}
          </AppText>
        )}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<
  Input extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A `TextField` bound to a react-hook-form field. A failed submit focuses it, which scrolls it into view. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const handleChangeText = (text: string): void => {
    onChange(text);
    onChangeText?.(text);
  };
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  outline: { borderRadius: RADIUS.button },
  unit: { position: "absolute", right: SPACING.gutter, pointerEvents: "none" },
});
