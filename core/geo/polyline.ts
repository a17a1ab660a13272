import polyline from "@mapbox/polyline";
import type { LatLng } from "./coordinates";

/** Encodes `positions` with a precision of five decimals. */
export function encodePolyline(positions: readonly LatLng[]): string {
  return polyline.encode(positions.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encoded: string): LatLng[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}
