import { getLngScale, METERS_PER_DEGREE, type Bounds } from "./coordinates";

export function padBounds(
  [west, south, east, north]: Bounds,
  paddingM: number,
): Bounds {
  const latDeg = paddingM / METERS_PER_DEGREE;
  const lngDeg = latDeg / getLngScale((south + north) / 2);
  return [west - lngDeg, south - latDeg, east + lngDeg, north + latDeg];
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] &&
    second[0] <= first[2] &&
    first[1] <= second[3] &&
    second[1] <= first[3]
  );
}
