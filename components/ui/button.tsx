import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import {
  PRIMARY_BUTTON_HEIGHT,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { usePalette } from "@/hooks/use-app-theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { content: "onAccent", fill: "accent" },
  danger: { content: "onError", fill: "error" },
  secondary: { content: "text", fill: "surface", border: "border" },
  tonal: { content: "accent", fill: "accentSurface" },
  text: { content: "accent" },
  dangerText: { content: "error" },
} satisfies Record<string, ButtonColors>;

interface ButtonProps extends Omit<TouchableProps, "children" | "onPress"> {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is the 52 pt pill, and the default of the `primary` and `danger` variants. */
  size?: "large" | "regular";
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = variant === "primary" || variant === "danger" ? "large" : "regular",
  icon,
  isLoading = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { content, fill, border }: ButtonColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      onPress={() => isLoading || onPress()}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: palette[fill] },
        border && { borderWidth: 1, borderColor: palette[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <AppText
        variant={size === "large" ? "header" : "row"}
        color={content}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  large: {
    minHeight: PRIMARY_BUTTON_HEIGHT,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 20,
  },
  regular: {
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.md,
  },
});
