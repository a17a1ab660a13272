import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface RoundButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** The name that screen readers speak. */
  label: string;
  variant?: "outlined" | "plain" | "accent";
  size?: number;
}

export function RoundButton({
  icon,
  label,
  variant = "outlined",
  size = TOUCH_TARGET_SIZE,
  style,
  ...props
}: RoundButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        variant === "outlined" && {
          backgroundColor: palette.raisedSurface,
          borderColor: palette.border,
          borderWidth: 1,
        },
        variant === "accent" && { backgroundColor: palette.accent },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size / 2)}
        color={variant === "accent" ? "onAccent" : "text"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
