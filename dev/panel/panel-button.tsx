import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { DARK_PALETTE } from "@/constants/palette";

export function PanelButton({
  label,
  isActive,
  ...props
}: TouchableProps & { label: string; isActive?: boolean }): ReactNode {
  return (
    <Touchable {...props} style={[styles.button, isActive && styles.active]}>
      <AppText variant="caption" color={isActive ? "onAccent" : "text"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: 6,
    backgroundColor: DARK_PALETTE.divider,
  },
  active: { backgroundColor: DARK_PALETTE.warning },
});
