import { useState, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapView, type MapViewProps } from "@/components/map/map-view";
import { CONTENT_COLUMN, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import type { MapInsets } from "@/lib/map/map-scene";

const MIN_WIDE_WINDOW_WIDTH = 760;
export const SIDE_PANEL_WIDTH = 390;

export function useHasSidePanel(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}

interface MapScreenProps {
  /** A `tab` ends at the tab bar, a `stack` screen at the window's edge. */
  kind: "tab" | "stack";
  map: Omit<MapViewProps, "insets" | "style">;
  /** Controls in the map's top left corner. */
  leadingControls: ReactNode;
  /** Controls down the map's right edge. */
  trailingControls: ReactNode;
  /** Keeps a fitted camera clear of the controls. */
  controlInsets: Partial<Omit<MapInsets, "bottom">>;
  /** The share of the screen's height that a bottom panel may cover. */
  maxPanelShare: number;
  children: ReactNode;
}

/** A full-bleed map under a panel, which lies at the bottom on a phone and at the left in a wide window. */
export function MapScreen({
  kind,
  map,
  leadingControls,
  trailingControls,
  controlInsets: { top = 0, left = 0, right = 0 },
  maxPanelShare,
  children,
}: MapScreenProps): ReactNode {
  const palette = usePalette();
  const safeArea = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const [panelHeight, setPanelHeight] = useState(0);

  const bottom = kind === "stack" ? safeArea.bottom : 0;
  return (
    <View style={styles.screen}>
      <MapView
        {...map}
        // The first camera waits for the panel's height, so that the map is framed once.
        camera={panelHeight > 0 ? map.camera : null}
        insets={{
          top: safeArea.top + top,
          right,
          bottom: hasSidePanel ? bottom : panelHeight,
          left: hasSidePanel ? SIDE_PANEL_WIDTH + SPACING.md : left,
        }}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          hasSidePanel && styles.wideOverlay,
          { paddingTop: safeArea.top },
        ]}
      >
        <View style={styles.controls}>
          <View style={styles.leadingControls}>{leadingControls}</View>
          <View style={styles.trailingControls}>{trailingControls}</View>
        </View>
        <View
          style={
            hasSidePanel
              ? styles.sideSlot
              : [styles.bottomSlot, { maxHeight: `${100 * maxPanelShare}%` }]
          }
        >
          <View
            // A browser reports a height of 0 for a screen that another one covers.
            onLayout={({ nativeEvent: { layout } }) =>
              setPanelHeight((height) => layout.height || height)
            }
            style={[
              styles.panel,
              hasSidePanel
                ? { marginBottom: bottom }
                : [styles.bottomPanel, { paddingBottom: bottom }],
              {
                backgroundColor: palette.background,
                borderColor: palette.border,
              },
            ]}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  overlay: { flex: 1, pointerEvents: "box-none" },
  wideOverlay: { flexDirection: "row-reverse" },
  controls: {
    flex: 1,
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  leadingControls: {
    flex: 1,
    alignItems: "flex-start",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  // Controls that do not fit above the panel continue in a column to the left.
  trailingControls: {
    flexWrap: "wrap-reverse",
    alignItems: "flex-start",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  sideSlot: {
    width: SIDE_PANEL_WIDTH,
    marginLeft: SPACING.md,
    marginVertical: SPACING.md,
    pointerEvents: "box-none",
  },
  bottomSlot: CONTENT_COLUMN,
  panel: { flexShrink: 1, borderRadius: RADIUS.sheet, borderWidth: 1 },
  bottomPanel: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
    marginHorizontal: -1,
  },
});
