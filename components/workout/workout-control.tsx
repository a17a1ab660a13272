import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { DARK_PALETTE, type ColorName } from "@/constants/palette";

export const CONTROL_SIZES = { regular: 48, large: 68 };

const VARIANT_COLORS = {
  neutral: { fill: "raisedSurface", border: "border", content: "text" },
  active: { fill: "accent", border: "accent", content: "onAccent" },
  danger: { fill: "errorSurface", border: "error", content: "error" },
} satisfies Record<string, Record<string, ColorName>>;

export interface WorkoutControlProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** The word below the button. */
  caption: string;
  /** The name that screen readers speak. Defaults to `caption`. */
  label?: string;
  isActive?: boolean;
  isDestructive?: boolean;
  size?: keyof typeof CONTROL_SIZES;
  /** Drawn over the button. */
  children?: ReactNode;
}

/** A round button of the workout panel, above its caption. */
export function WorkoutControl({
  icon,
  caption,
  label = caption,
  isActive,
  isDestructive,
  size = "regular",
  children,
  ...props
}: WorkoutControlProps): ReactNode {
  const diameter = CONTROL_SIZES[size];
  const { fill, border, content } =
    VARIANT_COLORS[isActive ? "active" : isDestructive ? "danger" : "neutral"];
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.control, { flexBasis: diameter }]}
    >
      <View style={styles.slot}>
        <View
          style={[
            styles.face,
            {
              width: diameter,
              height: diameter,
              backgroundColor: DARK_PALETTE[fill],
              borderColor: DARK_PALETTE[border],
            },
          ]}
        >
          <Icon name={icon} size={diameter / 2} color={content} />
          {children}
        </View>
      </View>
      <AppText
        variant="caption"
        color="mutedText"
        maxFontSizeMultiplier={1.3}
        isCentered
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    userSelect: "none",
  },
  slot: { height: CONTROL_SIZES.large, justifyContent: "center" },
  face: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
