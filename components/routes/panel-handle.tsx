import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PanResponder, StyleSheet, View } from "react-native";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { useHasSidePanel } from "./map-screen";

const DRAG_THRESHOLD = 8;

interface PanelHandleProps {
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

/** Expands or collapses a bottom panel by tap or drag. Its touch target reaches up over the map. */
export function PanelHandle({
  isExpanded,
  onChange,
}: PanelHandleProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dy }) =>
          Math.abs(dy) > DRAG_THRESHOLD,
        onPanResponderGrant: (_, { vy }) => onChange(vy < 0),
      }),
    [onChange],
  );
  if (useHasSidePanel()) return null;
  return (
    <View {...panHandlers} style={styles.handle}>
      <Touchable
        aria-label={t(
          isExpanded ? "routes.collapsePanel" : "routes.expandPanel",
        )}
        onPress={() => onChange(!isExpanded)}
        style={styles.target}
      >
        <View style={[styles.bar, { backgroundColor: palette.border }]} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: SPACING.gutter - TOUCH_TARGET_SIZE,
    alignSelf: "center",
    zIndex: 1,
  },
  target: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: "flex-end",
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 6,
  },
  bar: { width: 40, height: 4, borderRadius: RADIUS.pill },
});
