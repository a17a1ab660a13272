import {
  fillHeartRate,
  type ActivityRecord,
  type HeartRateSample,
} from "../analysis/heart-rate";
import { summarizeRecording } from "../analysis/summarize-recording";
import { roundTo } from "../math/numbers";
import { getKcal } from "../recording/calories";
import { getLastActiveMs } from "../recording/recorder";
import type { Activity } from "../schemas/activity";
import type { WorkoutState } from "./state";

/** Converts a workout to its stored form. A workout that was finished while paused ends at that pause. */
export function createActivityRecord(state: WorkoutState): ActivityRecord {
  const { start, recorder } = state;
  const endedAtMs = Math.max(
    start.timeMs,
    recorder.pausedAtMs ?? getLastActiveMs(recorder),
  );
  const { points, totals } = summarizeRecording(recorder, endedAtMs);
  const activity: Activity = {
    ...totals,
    id: start.activityId,
    updatedAt: new Date(state.finishedAtMs ?? endedAtMs).toISOString(),
    routeId: start.route?.saved ? start.route.id : null,
    name: start.route?.name ?? null,
    type: start.activity,
    state: "finished",
    startedAt: new Date(start.timeMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    utcOffsetMin: start.utcOffsetMin,
    avgHr: null,
    maxHr: null,
    kcal: roundTo(
      getKcal(
        start.activity,
        start.weightKg,
        totals.distanceM,
        totals.movingSec,
      ),
      1,
    ),
    source: "app",
    externalId: null,
    trackVersion: 0,
  };
  const samples: HeartRateSample[] = [];
  for (let node = state.heartRates; node; node = node.previous)
    samples.push(node);
  return fillHeartRate({ activity, points }, samples);
}
