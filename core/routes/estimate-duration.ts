import type { ActivityType } from "../schemas/fields";
import type { Route } from "../schemas/route";

export const DEFAULT_FLAT_PACE_SEC_PER_KM: Record<ActivityType, number> = {
  run: 360,
  ride: 180,
  walk: 720,
};

/** The level distance that takes as long as one metre of climb together with its descent. */
const LEVEL_M_PER_CLIMB_M: Record<ActivityType, number> = {
  run: 5,
  ride: 15,
  walk: 8,
};

/** Returns the level distance that takes as long as `distanceM` with `climbM` of hills. */
export function getLevelEquivalentM(
  activity: ActivityType,
  distanceM: number,
  climbM: number,
): number {
  return distanceM + climbM * LEVEL_M_PER_CLIMB_M[activity];
}

export function estimateDurationSec(
  {
    activity,
    actualKm,
    climbM,
  }: Pick<Route, "activity" | "actualKm" | "climbM">,
  flatPaceSecPerKm: number = DEFAULT_FLAT_PACE_SEC_PER_KM[activity],
): number {
  return Math.round(
    (getLevelEquivalentM(activity, actualKm * 1000, climbM) / 1000) *
      flatPaceSecPerKm,
  );
}
