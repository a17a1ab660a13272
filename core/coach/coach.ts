import { interpolate } from "../math/numbers";
import type { TrackNode } from "../recording/track";
import type { CoachSettings } from "../schemas/coach-settings";
import type { ActivityType } from "../schemas/fields";

/** A split within this difference from the target is on pace. */
const DEAD_BAND_SEC_PER_KM: Record<ActivityType, number> = {
  run: 4,
  ride: 4,
  walk: 10,
};
/** Keeps a changed interval from producing a very short split. */
const MIN_SPLIT_SHARE = 0.5;

/** The end of the last split. */
export interface CoachState {
  distanceM: number;
  movingSec: number;
  splitCount: number;
}

export const INITIAL_COACH: CoachState = {
  distanceM: 0,
  movingSec: 0,
  splitCount: 0,
};

export interface CoachReport {
  /** The workout's distance at the end of the split. */
  distanceM: number;
  paceSecPerKm: number;
  targetPaceSecPerKm: number;
  verdict: "ahead" | "onPace" | "behind";
  style: CoachSettings["style"];
  /** Selects the encouragement, so that consecutive reports differ. */
  splitIndex: number;
}

export const TARGET_PACE_FIELDS = {
  run: "targetPaceSecPerKm",
  ride: "rideTargetPaceSecPerKm",
  walk: "walkTargetPaceSecPerKm",
} as const satisfies Record<ActivityType, keyof CoachSettings>;

export function getTargetPaceSecPerKm(
  settings: CoachSettings,
  activity: ActivityType,
): number {
  return settings[TARGET_PACE_FIELDS[activity]];
}

export function createCoachReport(
  split: Pick<CoachReport, "distanceM" | "paceSecPerKm" | "splitIndex">,
  settings: CoachSettings,
  activity: ActivityType,
): CoachReport {
  const targetPaceSecPerKm = getTargetPaceSecPerKm(settings, activity);
  const delaySecPerKm = split.paceSecPerKm - targetPaceSecPerKm;
  const side = delaySecPerKm > 0 ? "behind" : "ahead";
  return {
    ...split,
    targetPaceSecPerKm,
    verdict:
      Math.abs(delaySecPerKm) <= DEAD_BAND_SEC_PER_KM[activity]
        ? "onPace"
        : side,
    style: settings.style,
  };
}

/** Interpolates the moving time at which `track` reached `distanceM`. */
function getMovingSecAt(track: TrackNode, distanceM: number): number {
  let node = track;
  while (node.previous && node.previous.distanceM >= distanceM)
    node = node.previous;
  const { previous } = node;
  if (!previous) return node.movingSec;
  const fraction =
    (distanceM - previous.distanceM) / (node.distanceM - previous.distanceM);
  return interpolate(previous.movingSec, node.movingSec, fraction);
}

/** Reports the split's pace when `track` passes a multiple of the prompt interval. */
export function coachProgress(
  state: CoachState,
  track: TrackNode | null,
  settings: CoachSettings,
  activity: ActivityType,
): { state: CoachState; report: CoachReport | null } {
  const intervalM = settings.promptEveryKm * 1000;
  const distanceM = Math.floor((track?.distanceM ?? 0) / intervalM) * intervalM;
  const splitM = distanceM - state.distanceM;
  if (!track || splitM < MIN_SPLIT_SHARE * intervalM)
    return { state, report: null };

  const movingSec = getMovingSecAt(track, distanceM);
  const paceSecPerKm = (1000 * (movingSec - state.movingSec)) / splitM;
  return {
    state: { distanceM, movingSec, splitCount: state.splitCount + 1 },
    report:
      settings.enabled && paceSecPerKm > 0
        ? createCoachReport(
            { distanceM, paceSecPerKm, splitIndex: state.splitCount },
            settings,
            activity,
          )
        : null,
  };
}
