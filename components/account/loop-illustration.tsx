import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { RADIUS } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";

const BLOCK_SIZE = 24;
const GRID_EXTENT = 15 * BLOCK_SIZE;
const STREET_GRID_PATH = Array.from({ length: 31 }, (_, index) => {
  const offset = index * BLOCK_SIZE - GRID_EXTENT;
  return `M${offset} ${-GRID_EXTENT}V${GRID_EXTENT}M${-GRID_EXTENT} ${offset}H${GRID_EXTENT}`;
}).join("");

/** Closed paths through the origin that follow the street grid. */
const LOOP_PATHS = [
  "M0 0V-24H24V-72H72Q120 -72 132 -48T144 0Z",
  "M0 0L24 24H120V72H96V96H48V48Z",
  "M0 0V48H24V96H-48V48Z",
  "M0 0L-24 24H-72V48H-144V-24H-72V0Z",
  "M0 0L-48 -48H-96V-96H-24V-72H0Z",
];

/** Five loops from one start, on a stylised street grid. */
export function LoopIllustration(): ReactNode {
  const { palette, routeColors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: palette.insetSurface, borderColor: palette.divider },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="-175 -130 350 260"
        style={StyleSheet.absoluteFill}
      >
        <G transform="rotate(-12)" fill="none" strokeLinejoin="round">
          <Path
            d={STREET_GRID_PATH}
            stroke={palette.raisedSurface}
            strokeWidth={3}
          />
          <Rect
            x={50}
            y={-94}
            width={116}
            height={68}
            rx={6}
            fill={palette.accentSurface}
          />
          <Rect
            x={-166}
            y={2}
            width={68}
            height={92}
            rx={6}
            fill={palette.accentSurface}
          />
          {LOOP_PATHS.map((path, index) => (
            <Path
              key={path}
              d={path}
              stroke={routeColors[index]}
              strokeWidth={index === 0 ? 6 : 4}
            />
          )).reverse()}
          <Circle r={20} fill={palette.accent} opacity={0.2} />
          <Circle
            r={9}
            fill={palette.accent}
            stroke={palette.surface}
            strokeWidth={3.5}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 320,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    overflow: "hidden",
  },
});
