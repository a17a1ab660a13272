import { getLngScale, METERS_PER_DEGREE } from "@roundway/core/geo/coordinates";

// A ring is a closed line of interleaved longitude and latitude.

export function getRingAreaM2(ring: Float64Array): number {
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index += 2) {
    doubleArea +=
      (ring[index] - ring[index - 2]) *
      (ring[index + 1] + ring[index - 1] - 2 * ring[1]);
  }
  return (
    (Math.abs(doubleArea) / 2) * METERS_PER_DEGREE ** 2 * getLngScale(ring[1])
  );
}

export function isInsideRing(
  lng: number,
  lat: number,
  ring: Float64Array,
): boolean {
  let isInside = false;
  for (let index = 2; index < ring.length; index += 2) {
    const fromLat = ring[index - 1];
    const toLat = ring[index + 1];
    if (fromLat > lat === toLat > lat) continue;
    const fromLng = ring[index - 2];
    const fraction = (lat - fromLat) / (toLat - fromLat);
    if (lng < fromLng + (ring[index] - fromLng) * fraction)
      isInside = !isInside;
  }
  return isInside;
}
