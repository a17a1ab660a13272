import type { LatLng } from "@roundway/core/geo/coordinates";
import { useMemo, type ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { usePalette } from "@/hooks/use-app-theme";
import { createLinePath, projectTrace } from "@/lib/charts/paths";

const SOLID_STROKE = { widthFactor: 1, opacity: 1 };
const GLOW_STROKES = [7, 6, 5, 4.2, 3.4, 2.7, 2.1, 1.6].map((widthFactor) => ({
  widthFactor,
  opacity: 0.16 / widthFactor,
}));

interface TraceDrawingProps {
  /** Non-empty lines. */
  lines: readonly (readonly LatLng[])[];
  width: number;
  height: number;
  strokeWidth: number;
  hasGlow?: boolean;
}

/** The outline of a route or track, with a dot at its start. */
export function TraceDrawing({
  lines,
  width,
  height,
  strokeWidth,
  hasGlow,
}: TraceDrawingProps): ReactNode {
  const palette = usePalette();
  const { path, start } = useMemo(() => {
    const projectedLines = projectTrace(
      lines,
      width,
      height,
      4.5 * strokeWidth,
    );
    return {
      path: projectedLines.map(createLinePath).join(""),
      start: projectedLines[0][0],
    };
  }, [lines, width, height, strokeWidth]);
  return (
    <Svg aria-hidden width={width} height={height}>
      {[...(hasGlow ? GLOW_STROKES : []), SOLID_STROKE].map(
        ({ widthFactor, opacity }) => (
          <Path
            key={widthFactor}
            d={path}
            fill="none"
            stroke={palette.accent}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth * widthFactor}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ),
      )}
      <Circle
        cx={start.x}
        cy={start.y}
        r={1.7 * strokeWidth}
        fill={palette.text}
        stroke={palette.insetSurface}
        strokeWidth={0.7 * strokeWidth}
      />
    </Svg>
  );
}
