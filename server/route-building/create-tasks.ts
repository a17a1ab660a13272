import { getDistanceM, type LatLng } from "@roundway/core/geo/coordinates";
import {
  type BuildRequest,
  MAX_TARGET_KM,
} from "@roundway/core/schemas/build-request";
import type { Route } from "@roundway/core/schemas/route";
import type { Landmark } from "@roundway/routing/modes/landmark";
import { findRegion } from "@roundway/routing/regions/coverage";
import type { Region } from "@roundway/routing/regions/load-region";
import { ApiError } from "../http/api-error";
import type { RouteTask } from "./route-task";

export function createBuildTask(
  regions: readonly Region[],
  request: BuildRequest,
): RouteTask {
  if (request.mode === "snap") {
    // A Snap loop starts at its first point, wherever the user is.
    const { points } = request;
    const radiusM = Math.max(
      ...points.map((point) => getDistanceM(points[0], point)),
    );
    return {
      type: "build",
      request,
      regionId: selectRegionId(regions, [...points, request], radiusM),
    };
  }
  const regionId = selectRegionId(
    regions,
    [request],
    getReachM(request.targetKm),
  );
  if (request.mode === "auto") return { type: "build", request, regionId };
  // The choice ignores `targetKm`, because `requiredKm` holds only in the region that computed it.
  const landmarkRegion = findRegion(
    regions.filter(({ places }) => places.getLandmark(request.landmarkId)),
    request,
    getReachM(MAX_TARGET_KM),
  );
  return {
    type: "build",
    request,
    regionId: landmarkRegion?.summary.id ?? regionId,
    landmark: getLandmark(regions, request.landmarkId),
  };
}

export function createReverseTask(
  regions: readonly Region[],
  route: Route,
): RouteTask {
  const start = { lat: route.startLat, lng: route.startLng };
  return {
    type: "reverse",
    route,
    regionId: selectRegionId(regions, [start], getReachM(route.actualKm)),
  };
}

/** Returns the farthest that a loop can get from its start. */
function getReachM(lengthKm: number): number {
  return (lengthKm * 1000) / 2;
}

/** Selects the region for the first of `positions` that is covered. */
function selectRegionId(
  regions: readonly Region[],
  positions: readonly LatLng[],
  radiusM: number,
): string {
  for (const position of positions) {
    const region = findRegion(regions, position, radiusM);
    if (region) return region.summary.id;
  }
  throw new ApiError(
    422,
    "outside_coverage",
    "No region covers the start position; GET /regions lists the regions",
  );
}

function getLandmark(regions: readonly Region[], landmarkId: string): Landmark {
  for (const { places } of regions) {
    const landmark = places.getLandmark(landmarkId);
    if (landmark) return landmark;
  }
  throw new ApiError(
    422,
    "landmark_not_found",
    "landmarkId is not the id of a place from GET /places",
  );
}
