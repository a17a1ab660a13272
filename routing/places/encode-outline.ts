import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import { encodePolyline } from "@roundway/core/geo/polyline";

const MAX_OUTLINE_VERTEX_COUNT = 200;

/** Encodes `ring` as a polyline, evenly resampled if it has too many vertices. */
export function encodeOutline(ring: Float64Array): string {
  const positions = Array.from({ length: ring.length / 2 }, (_, index) => ({
    lat: ring[index * 2 + 1],
    lng: ring[index * 2],
  }));
  if (positions.length <= MAX_OUTLINE_VERTEX_COUNT)
    return encodePolyline(positions);
  const line = measureLine(positions);
  const spacingM = line.lengthM / (MAX_OUTLINE_VERTEX_COUNT - 1);
  return encodePolyline(
    Array.from({ length: MAX_OUTLINE_VERTEX_COUNT }, (_, index) =>
      getPositionAt(line, index * spacingM),
    ),
  );
}
