import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/palette";
import { usePalette } from "@/hooks/use-app-theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;
export const ACTIVITY_ICONS = {
  run: "run",
  ride: "bike",
  walk: "walk",
} as const;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; screen readers skip it. */
export function Icon({
  name,
  size = 22,
  color = "text",
}: IconProps): ReactNode {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[color]}
    />
  );
}

/** An icon on a tinted rounded square whose side is `size`. */
export function IconTile({
  name,
  size = 36,
  tone = "accent",
}: Omit<IconProps, "color"> & {
  tone?: "accent" | "warning" | "error";
}): ReactNode {
  const backgroundColor = usePalette()[`${tone}Surface`];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor,
        },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.58)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
