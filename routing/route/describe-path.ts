import { getClimbM, getMaxGradePct } from "@roundway/core/elevation/profile";
import { encodePolyline } from "@roundway/core/geo/polyline";
import { roundTo } from "@roundway/core/math/numbers";
import { estimateDurationSec } from "@roundway/core/routes/estimate-duration";
import type { ActivityType } from "@roundway/core/schemas/fields";
import { MAX_ROUTE_KM, type Route } from "@roundway/core/schemas/route";
import { buildManeuvers } from "../maneuvers/build-maneuvers";
import { getProfile, isArcOpen } from "../profiles/attributes";
import { RoutingError } from "../routing-error";
import { measureComposition } from "./composition";
import { sampleElevations } from "./elevations";
import { reverseTracedPath, type TracedPath } from "./traced-path";

type PathFields = Pick<
  Route,
  | "startLat"
  | "startLng"
  | "actualKm"
  | "polyline"
  | "elevations"
  | "climbM"
  | "maxGradePct"
  | "estimatedSec"
  | "maneuvers"
  | "reverseManeuvers"
  | "composition"
>;

function assertRouteLength(lengthM: number): void {
  if (lengthM > MAX_ROUTE_KM * 1000) {
    throw new RoutingError(
      "route_too_long",
      `A route's length must be at most ${MAX_ROUTE_KM} km, got ${Math.ceil(lengthM / 1000)} km`,
    );
  }
}

/** Derives the fields of a route that follow from its path. */
export function describePath(
  path: TracedPath,
  activity: ActivityType,
): PathFields {
  const { graph, spans, line } = path;
  assertRouteLength(line.lengthM);
  const profile = getProfile(activity);
  const isReversible = spans.every(({ arc }) =>
    isArcOpen(graph.edgeAttributes[arc >> 1], arc ^ 1, profile),
  );
  const actualKm = roundTo(line.lengthM / 1000, 3);
  const elevations = sampleElevations(path, actualKm * 1000);
  const climbM = Math.round(getClimbM(elevations));
  return {
    startLat: line.positions[0].lat,
    startLng: line.positions[0].lng,
    actualKm,
    polyline: encodePolyline(line.positions),
    elevations,
    climbM,
    maxGradePct: roundTo(getMaxGradePct(elevations), 1),
    estimatedSec: estimateDurationSec({ activity, actualKm, climbM }),
    maneuvers: buildManeuvers(path, profile),
    reverseManeuvers: isReversible
      ? buildManeuvers(reverseTracedPath(path), profile)
      : null,
    composition: measureComposition(path),
  };
}
