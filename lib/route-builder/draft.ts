import type { LatLng } from "@roundway/core/geo/coordinates";
import {
  MIN_SNAP_POINT_COUNT,
  routePreferencesSchema,
  type BuildRequest,
  type RoutePreferences,
} from "@roundway/core/schemas/build-request";
import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Place } from "@roundway/core/schemas/place";
import type { RouteMode } from "@roundway/core/schemas/route";

/** The inputs of the Build screen. */
export interface BuildDraft {
  targetKm: number;
  /** `null` follows the user's default activity. */
  activity: ActivityType | null;
  mode: RouteMode;
  preferences: RoutePreferences;
  /** `null` starts at the device's position. */
  customStart: (LatLng & { name?: string }) | null;
  landmark: Place | null;
  snapPoints: LatLng[];
  /** Set by a planned workout, and passed on to the next workout that starts. */
  targetPaceSecPerKm: number | null;
}

export const DEFAULT_BUILD_DRAFT: BuildDraft = {
  targetKm: 5,
  activity: null,
  mode: "auto",
  preferences: routePreferencesSchema.parse({}),
  customStart: null,
  landmark: null,
  snapPoints: [],
  targetPaceSecPerKm: null,
};

export type ResolvedDraft = BuildDraft & { activity: ActivityType };

/** Returns `null` while an input is missing. A Snap loop starts at its first point and needs no `position`. */
export function createBuildRequest(
  {
    mode,
    activity,
    preferences,
    targetKm,
    customStart,
    landmark,
    snapPoints,
  }: ResolvedDraft,
  position: LatLng | null,
): BuildRequest | null {
  const start = mode === "snap" ? snapPoints.at(0) : (customStart ?? position);
  if (!start) return null;
  const base = {
    lat: start.lat,
    lng: start.lng,
    activity,
    preferences,
    seed: 0,
  };
  switch (mode) {
    case "auto":
      return { ...base, mode, targetKm };
    case "landmark":
      return landmark && { ...base, mode, targetKm, landmarkId: landmark.id };
    case "snap":
      return snapPoints.length < MIN_SNAP_POINT_COUNT
        ? null
        : { ...base, mode, points: snapPoints };
  }
}

export function countActivePreferences({
  hills,
  surface,
  preferLit,
  avoidSteps,
}: RoutePreferences): number {
  return [hills !== "any", surface !== "any", preferLit, avoidSteps].filter(
    Boolean,
  ).length;
}
