import { getQuantile } from "../math/numbers";
import {
  DEFAULT_FLAT_PACE_SEC_PER_KM,
  getLevelEquivalentM,
} from "../routes/estimate-duration";
import {
  MAX_PACE_SEC_PER_KM,
  MIN_PACE_SEC_PER_KM,
  type ActivityType,
} from "../schemas/fields";
import type { TrainingLog } from "./training-log";

const RECENT_ACTIVITY_COUNT = 9;
const MIN_DISTANCE_M = 950;

/** Returns the median pace of the latest activities with their hills taken out, or the default pace without any. */
export function getRecentFlatPaceSecPerKm(
  log: TrainingLog,
  type: ActivityType,
): number {
  const paces: number[] = [];
  for (const { activity } of log) {
    if (activity.type !== type || activity.distanceM < MIN_DISTANCE_M) continue;
    const pace =
      (1000 * activity.movingSec) /
      getLevelEquivalentM(type, activity.distanceM, activity.climbM);
    if (pace >= MIN_PACE_SEC_PER_KM && pace <= MAX_PACE_SEC_PER_KM)
      paces.push(pace);
    if (paces.length === RECENT_ACTIVITY_COUNT) break;
  }
  return paces.length > 0
    ? getQuantile(paces, 0.5)
    : DEFAULT_FLAT_PACE_SEC_PER_KM[type];
}
