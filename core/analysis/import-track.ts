import { sanitizeFix } from "../recording/fix-filter";
import {
  createRecorder,
  getLastActiveMs,
  recordSample,
} from "../recording/recorder";
import type { ActivityType } from "../schemas/fields";
import type { LocationFix } from "../schemas/location-fix";
import {
  summarizeRecording,
  type RecordingSummary,
} from "./summarize-recording";

/** Measures another app's `fixes`, in any order, by the recorder's rules with auto-pause on. */
export function importTrack(
  activity: ActivityType,
  fixes: readonly LocationFix[],
): RecordingSummary {
  const usableFixes = fixes
    .flatMap((fix) => sanitizeFix(fix) ?? [])
    .sort((a, b) => a.timeMs - b.timeMs);
  const recorder = usableFixes.reduce(
    (state, fix) => recordSample(state, { fix, routeElevation: null }),
    createRecorder(activity, true, usableFixes[0]?.timeMs ?? 0),
  );
  return summarizeRecording(recorder, getLastActiveMs(recorder));
}
