import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";

interface AvatarProps {
  name: string;
  size?: number;
  isActive?: boolean;
}

/** The initial of `name` in a circle. It is decorative. */
export function Avatar({ name, size = 36, isActive }: AvatarProps): ReactNode {
  const palette = usePalette();
  const [initial = ""] = name;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: isActive ? palette.accent : palette.accentSurface,
        },
      ]}
    >
      <AppText
        variant="header"
        color={isActive ? "onAccent" : "accent"}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
