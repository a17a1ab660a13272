import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapView, type MapViewProps } from "@/components/map/map-view";
import {
  SIDE_PANEL_WIDTH,
  useHasSidePanel,
} from "@/components/routes/map-screen";
import {
  CONTENT_COLUMN,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from "@/constants/layout";
import { DARK_THEME } from "@/constants/theme";

/** Positions a single button as the panel's `controls`. */
export const PANEL_BUTTON_STYLE = {
  marginHorizontal: SPACING.gutter,
  marginTop: SPACING.md,
  marginBottom: SPACING.xs,
};

interface WorkoutLayoutProps {
  map: Omit<MapViewProps, "accessibilityLabel">;
  banner?: ReactNode;
  /** Round buttons at the map's left and right edges. */
  leftTool: ReactNode;
  rightTools: ReactNode;
  /** Float above the panel. */
  notices?: ReactNode;
  /** The panel's content, which scrolls if it does not fit. */
  children: ReactNode;
  controls: ReactNode;
}

/** A full-screen map under an always-dark banner and panel. */
export function WorkoutLayout({
  map,
  banner,
  leftTool,
  rightTools,
  notices,
  children,
  controls,
}: WorkoutLayoutProps): ReactNode {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const columnStyle = [styles.column, hasSidePanel && styles.sideColumn];
  const gutterStyle = !hasSidePanel && styles.gutter;
  const [bannerHeight, setBannerHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <MapView
        {...map}
        accessibilityLabel={t("workout.mapLabel")}
        insets={
          hasSidePanel
            ? { left: SIDE_PANEL_WIDTH + SPACING.md }
            : {
                top: bannerHeight + (banner ? 0 : TOUCH_TARGET_SIZE),
                bottom: panelHeight,
              }
        }
        style={StyleSheet.absoluteFill}
      />
      <View
        onLayout={({ nativeEvent }) =>
          setBannerHeight(nativeEvent.layout.height)
        }
        style={[columnStyle, gutterStyle, { paddingTop: safeArea.top }]}
      >
        <ThemeProvider theme={DARK_THEME}>{banner}</ThemeProvider>
      </View>
      <View style={[styles.gutter, styles.tools]}>
        {leftTool}
        <View style={styles.rightTools}>{rightTools}</View>
      </View>
      <ThemeProvider theme={DARK_THEME}>
        <View
          onLayout={({ nativeEvent }) =>
            setPanelHeight(nativeEvent.layout.height)
          }
          style={[columnStyle, styles.bottom]}
        >
          <View style={[gutterStyle, styles.notices]}>{notices}</View>
          <View
            style={[
              styles.panel,
              { paddingBottom: Math.max(safeArea.bottom, SPACING.md) },
            ]}
          >
            <ScrollView tabIndex={0} alwaysBounceVertical={false}>
              {children}
            </ScrollView>
            {controls}
          </View>
        </View>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { ...CONTENT_COLUMN, pointerEvents: "box-none" },
  sideColumn: {
    width: SIDE_PANEL_WIDTH,
    alignSelf: "flex-start",
    marginLeft: SPACING.md,
  },
  gutter: { paddingHorizontal: SPACING.md },
  tools: {
    flexGrow: 1,
    pointerEvents: "box-none",
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    paddingVertical: SPACING.md,
  },
  rightTools: { flexDirection: "row", gap: SPACING.sm },
  bottom: { flexShrink: 1, gap: SPACING.sm },
  notices: { gap: SPACING.sm },
  panel: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: DARK_THEME.palette.divider,
    backgroundColor: DARK_THEME.palette.background,
  },
});
