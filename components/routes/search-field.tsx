import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { Icon } from "@/components/ui/icon";
import { RoundButton } from "@/components/ui/round-button";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { usePalette } from "@/hooks/use-app-theme";

interface SearchFieldProps extends Pick<
  TextInputProps,
  "autoFocus" | "maxLength" | "placeholder" | "onSubmitEditing"
> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  ...props
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        {...props}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={placeholder}
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.accent}
        enterKeyHint="search"
        autoCorrect={false}
        autoComplete="off"
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.surface,
            borderColor: palette.border,
            outlineColor: palette.accent,
          },
        ]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="mutedText" />
      </View>
      {props.value !== "" && (
        <RoundButton
          variant="plain"
          icon="close"
          label={t("routes.clearSearch")}
          onPress={() => props.onChangeText("")}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: {
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    paddingHorizontal: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    fontSize: TEXT_VARIANTS.row.fontSize,
  },
  icon: { position: "absolute", left: SPACING.md, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 0 },
});
