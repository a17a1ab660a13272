import {
  getBounds,
  getLngScale,
  type LatLng,
} from "@roundway/core/geo/coordinates";

export interface Point {
  x: number;
  y: number;
}

/** About 50 m. It keeps the noise of a stationary trace from filling the picture. */
const MIN_TRACE_SPAN_DEG = 0.00045;

export function createLinePath(points: readonly Point[]): string {
  return points
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join("");
}

/** Returns the SVG path of the area between non-empty `points` and `baselineY`. */
export function createAreaPath(
  points: readonly Point[],
  baselineY: number,
): string {
  return `${createLinePath(points)}V${baselineY}H${points[0].x.toFixed(1)}Z`;
}

/** Centres `lines` in a box of `width` by `height`, north up and undistorted. */
export function projectTrace(
  lines: readonly (readonly LatLng[])[],
  width: number,
  height: number,
  padding: number,
): Point[][] {
  const [west, south, east, north] = getBounds(lines.flat());
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const lngScale = getLngScale(center.lat);
  const scale = Math.min(
    (width - 2 * padding) /
      Math.max((east - west) * lngScale, MIN_TRACE_SPAN_DEG),
    (height - 2 * padding) / Math.max(north - south, MIN_TRACE_SPAN_DEG),
  );
  return lines.map((line) =>
    line.map(({ lat, lng }) => ({
      x: width / 2 + (lng - center.lng) * lngScale * scale,
      y: height / 2 - (lat - center.lat) * scale,
    })),
  );
}
