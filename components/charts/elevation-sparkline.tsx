import { useMemo, type ReactNode } from "react";
import Svg from "react-native-svg";
import { createScale, getPaddedExtent } from "@/lib/charts/axis";
import {
  downsample,
  MIN_ELEVATION_SPAN_M,
} from "@/lib/charts/elevation-samples";
import { SeriesShape } from "./series-shape";

const MAX_SAMPLE_COUNT = 120;
/** The share of the height that stays filled under the lowest sample. */
const BASE_SHARE = 0.15;

interface ElevationSparklineProps {
  elevations: readonly number[];
  color: string;
  width: number;
  height: number;
  /** Sparklines with equal spans can be compared. */
  minSpanM?: number;
  strokeWidth?: number;
}

export function ElevationSparkline({
  elevations,
  color,
  width,
  height,
  minSpanM = MIN_ELEVATION_SPAN_M,
  strokeWidth = 2,
}: ElevationSparklineProps): ReactNode {
  const points = useMemo(() => {
    const values = downsample(elevations, MAX_SAMPLE_COUNT);
    const scaleX = createScale([0, values.length - 1], [0, width]);
    const scaleY = createScale(getPaddedExtent(values, minSpanM), [
      height * (1 - BASE_SHARE),
      strokeWidth,
    ]);
    return values.map((value, index) => ({
      x: scaleX(index),
      y: scaleY(value),
    }));
  }, [elevations, width, height, minSpanM, strokeWidth]);
  return (
    <Svg aria-hidden width={width} height={height}>
      <SeriesShape
        points={points}
        color={color}
        baselineY={height}
        strokeWidth={strokeWidth}
      />
    </Svg>
  );
}
