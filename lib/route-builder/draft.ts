import type { LatLng } from "@roundway/core/geo/coordinates";
import {
  routePreferencesSchema,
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
  customStart: LatLng | null;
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
