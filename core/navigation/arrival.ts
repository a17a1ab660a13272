import { getDistanceM } from "../geo/coordinates";
import { getPositionAt } from "../geo/measured-line";
import type { LocationFix } from "../schemas/location-fix";
import { getRemainingM } from "./course-selection";
import { ON_ROUTE_M, type Hypothesis } from "./hypotheses";

export const ARRIVAL_M = 15;
/** On a winding last leg, position error can hold the match this far short of an athlete at the finish. */
const MAX_FINISH_LAG_M = 150;
const MIN_STOP_MS = 30_000;
const MAX_STOP_PROGRESS_M = 15;

/** The beginning of a period beside the finish without progress. */
export interface FinishStop {
  progressM: number;
  timeMs: number;
}

/** Returns `null` unless `fix` is beside the finish at the end of the lap. */
export function updateFinishStop(
  stop: FinishStop | null,
  active: Hypothesis,
  fix: LocationFix,
): FinishStop | null {
  const { course, progressM } = active;
  const isBesideFinish =
    getRemainingM(active) <= Math.min(MAX_FINISH_LAG_M, progressM) &&
    getDistanceM(fix, getPositionAt(course.line, course.line.lengthM)) <=
      ON_ROUTE_M;
  if (!isBesideFinish) return null;
  return stop && progressM - stop.progressM < MAX_STOP_PROGRESS_M
    ? stop
    : { progressM, timeMs: fix.timeMs };
}

export function hasArrived(
  active: Hypothesis,
  stop: FinishStop | null,
  timeMs: number,
): boolean {
  return (
    getRemainingM(active) <= ARRIVAL_M ||
    (stop !== null && timeMs - stop.timeMs >= MIN_STOP_MS)
  );
}
