export interface LatLng {
  lat: number;
  lng: number;
}

/** West, south, east and north limits in degrees. */
export type Bounds = [west: number, south: number, east: number, north: number];

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle distance. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 + getLngScale(from.lat) * getLngScale(to.lat) * lngSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLngScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the signed rotation from `fromDeg` to `toDeg` in [-180, 180); clockwise is positive. */
export function getAngleDeltaDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

/** Returns the bearing between two nearby positions in [0, 360), clockwise from north. */
export function getBearingDeg(from: LatLng, to: LatLng): number {
  const eastDeg = getAngleDeltaDeg(from.lng, to.lng) * getLngScale(from.lat);
  return (
    (Math.atan2(eastDeg, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360
  );
}

/** Returns the position `distanceM` from `origin` on `bearingDeg`, on the local tangent plane. */
export function offsetPosition(
  origin: LatLng,
  bearingDeg: number,
  distanceM: number,
): LatLng {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const distanceDeg = distanceM / METERS_PER_DEGREE;
  return {
    lat: origin.lat + distanceDeg * Math.cos(bearingRad),
    lng:
      origin.lng +
      (distanceDeg * Math.sin(bearingRad)) / getLngScale(origin.lat),
  };
}

export function interpolatePosition(
  from: LatLng,
  to: LatLng,
  fraction: number,
): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

export function getBounds(positions: readonly LatLng[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of positions) {
    bounds[0] = Math.min(bounds[0], lng);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lng);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function isWithinBounds(
  { lat, lng }: LatLng,
  [west, south, east, north]: Bounds,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
