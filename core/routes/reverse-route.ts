import {
  ELEVATION_SPACING_M,
  getClimbM,
  getElevationAt,
  getMaxGradePct,
} from "../elevation/profile";
import { decodePolyline, encodePolyline } from "../geo/polyline";
import { roundTo } from "../math/numbers";
import type { Route } from "../schemas/route";
import { estimateDurationSec } from "./estimate-duration";

/** Returns the same line in the opposite direction, or `null` where that direction is illegal. */
export function reverseRoute(route: Route): Route | null {
  if (!route.reverseManeuvers) return null;
  const lengthM = route.actualKm * 1000;
  const elevations = route.elevations.map((_, index) =>
    roundTo(
      getElevationAt(
        route.elevations,
        lengthM,
        lengthM - index * ELEVATION_SPACING_M,
      ),
      1,
    ),
  );
  const climbM = Math.round(getClimbM(elevations));
  return {
    ...route,
    polyline: encodePolyline(decodePolyline(route.polyline).reverse()),
    elevations,
    climbM,
    maxGradePct: roundTo(getMaxGradePct(elevations), 1),
    estimatedSec: estimateDurationSec({ ...route, climbM }),
    maneuvers: route.reverseManeuvers,
    reverseManeuvers: route.maneuvers,
  };
}
