import type { LatLng } from "@roundway/core/geo/coordinates";
import type { Route } from "@roundway/core/schemas/route";
import type { Span } from "../graph/edge-geometry";

/** What a mode finds: a closed path, from which the rest of a route is derived. */
export interface RoutePlan {
  path: Span[];
  shape: Route["shape"];
  waypoints: LatLng[];
  /** How many times `path` repeats one circuit. */
  lapCount: number;
}

export function createPlan(
  path: Span[],
  shape: Route["shape"],
  waypoints: LatLng[] = [],
): RoutePlan {
  return { path, shape, waypoints, lapCount: 1 };
}
