import { useId, type ReactNode } from "react";
import { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { createScale } from "@/lib/charts/axis";
import { createAreaPath, createLinePath, type Point } from "@/lib/charts/paths";

interface SeriesShapeProps {
  /** Non-empty, in the coordinates of the enclosing `Svg`. */
  points: readonly Point[];
  color: string;
  /** Overrides `color`, with one element per point. */
  pointColors?: readonly string[];
  /** Fills the area between the line and this ordinate. */
  baselineY?: number;
  hasDots?: boolean;
  strokeWidth?: number;
}

export function SeriesShape({
  points,
  color,
  pointColors,
  baselineY,
  hasDots,
  strokeWidth = 2.5,
}: SeriesShapeProps): ReactNode {
  const gradientId = useId();
  const paint = pointColors ? `url(#${gradientId})` : color;
  const left = points[0].x;
  const right = points[points.length - 1].x;
  const getOffset = createScale([left, right], [0, 1]);
  return (
    <>
      {pointColors && (
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={left}
            x2={right}
            y1={0}
            y2={0}
          >
            {pointColors.flatMap((stopColor, index) =>
              stopColor === pointColors[index - 1] &&
              stopColor === pointColors[index + 1]
                ? []
                : [
                    <Stop
                      key={index}
                      offset={getOffset(points[index].x)}
                      stopColor={stopColor}
                    />,
                  ],
            )}
          </LinearGradient>
        </Defs>
      )}
      {baselineY !== undefined && (
        <Path
          d={createAreaPath(points, baselineY)}
          fill={paint}
          fillOpacity={pointColors ? 0.34 : 0.18}
        />
      )}
      <Path
        d={createLinePath(points)}
        fill="none"
        stroke={paint}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {hasDots &&
        points.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={color} />
        ))}
    </>
  );
}
