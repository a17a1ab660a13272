import { getDistanceM } from "../geo/coordinates";
import type { ActivityType } from "../schemas/fields";
import type { LocationFix } from "../schemas/location-fix";
import { getIntervalSec, isPlausibleStep, SIGNAL_GAP_SEC } from "./fix-filter";
import { INITIAL_NOISE, updateNoise, type NoiseEstimate } from "./noise";
import type { Sample } from "./sample";
import {
  findDepartureIndex,
  findStopIndex,
  isBeyondNoise,
  MIN_MOVING_SPEED_MPS,
  SAMPLE_WINDOW_SEC,
} from "./stop-detection";
import {
  appendSample,
  startSegment,
  truncateTrack,
  type TrackNode,
} from "./track";

/** The number of consistent fixes that confirm a first position. */
const FIRST_POSITION_FIX_COUNT = 2;
/** The number of consistent fixes that confirm a jump in position or time. */
const JUMP_FIX_COUNT = 5;
/** A step below this share of the distance from the track belongs to the jump. */
const MAX_JUMP_STEP_SHARE = 0.5;
/** A later fix needs confirmation, so that one wrong timestamp cannot block all that follow. */
const MAX_UNCONFIRMED_GAP_SEC = 600;
const STEP_TOLERANCE_M_PER_NOISE_M = 4;

export interface RecorderState {
  activity: ActivityType;
  isAutoPauseEnabled: boolean;
  track: TrackNode | null;
  /** While `stopped`, the timer runs; while `autoPaused`, it holds the track's moving time. */
  motion: "moving" | "stopped" | "autoPaused";
  /** While the timer runs, the moving time is the time since this instant. */
  timerOriginMs: number;
  /** The time of the start or of the last manual resume. */
  resumedAtMs: number;
  pausedAtMs: number | null;
  /** The latest accepted samples of the current segment; empty until a segment starts. */
  recentSamples: readonly Sample[];
  /** Mutually consistent samples that do not continue the track. */
  unconfirmedSamples: readonly Sample[];
  noise: NoiseEstimate;
}

export function createRecorder(
  activity: ActivityType,
  isAutoPauseEnabled: boolean,
  timeMs: number,
): RecorderState {
  return {
    activity,
    isAutoPauseEnabled,
    track: null,
    motion: "moving",
    timerOriginMs: timeMs,
    resumedAtMs: timeMs,
    pausedAtMs: null,
    recentSamples: [],
    unconfirmedSamples: [],
    noise: INITIAL_NOISE,
  };
}

function readTimerSec(state: RecorderState, timeMs: number): number {
  const trackSec = state.track?.movingSec ?? 0;
  return state.motion === "autoPaused"
    ? trackSec
    : Math.max(trackSec, (timeMs - state.timerOriginMs) / 1000);
}

/** Returns the timer's value after a signal gap until `timeMs` whose movement is unknown. */
function readTimerAfterGapSec(state: RecorderState, timeMs: number): number {
  const lastFixMs = state.recentSamples.at(-1)?.fix.timeMs ?? timeMs;
  const isStop =
    state.isAutoPauseEnabled && timeMs - lastFixMs > SIGNAL_GAP_SEC * 1000;
  return readTimerSec(state, isStop ? lastFixMs : timeMs);
}

export function getMovingSec(state: RecorderState, nowMs: number): number {
  return state.pausedAtMs === null
    ? readTimerSec(state, nowMs)
    : readTimerAfterGapSec(state, state.pausedAtMs);
}

/** Pauses at `timeMs`. Earlier fixes that arrive later, in a batch, are still recorded. */
export function pauseRecorder(
  state: RecorderState,
  timeMs: number,
): RecorderState {
  if (state.pausedAtMs !== null) return state;
  return { ...state, pausedAtMs: Math.max(timeMs, getLastActiveMs(state)) };
}

export function resumeRecorder(
  state: RecorderState,
  timeMs: number,
): RecorderState {
  if (state.pausedAtMs === null) return state;
  return {
    ...createRecorder(state.activity, state.isAutoPauseEnabled, timeMs),
    track: state.track,
    noise: state.noise,
    timerOriginMs: timeMs - getMovingSec(state, timeMs) * 1000,
  };
}

/** Returns the last time at which the recorder is known to have been running. */
export function getLastActiveMs(state: RecorderState): number {
  return state.recentSamples.at(-1)?.fix.timeMs ?? state.resumedAtMs;
}

function getStopMotion(state: RecorderState): RecorderState["motion"] {
  return state.isAutoPauseEnabled && state.activity !== "ride"
    ? "autoPaused"
    : "stopped";
}

// The functions that take a `draft` modify a copy that `recordSample` owns.

function restartTimer(
  draft: RecorderState,
  timeMs: number,
  movingSec: number,
): void {
  draft.timerOriginMs = timeMs - movingSec * 1000;
}

function openSegment(draft: RecorderState, sample: Sample): TrackNode {
  const movingSec = readTimerAfterGapSec(draft, sample.fix.timeMs);
  restartTimer(draft, sample.fix.timeMs, movingSec);
  draft.motion = "moving";
  draft.recentSamples = [sample];
  return startSegment(draft.track, sample, movingSec);
}

function continueMoving(
  draft: RecorderState,
  track: TrackNode,
  sample: Sample,
): TrackNode {
  const stopIndex = findStopIndex(draft.recentSamples, draft.noise);
  if (stopIndex < 0) {
    return appendSample(
      track,
      sample,
      readTimerSec(draft, sample.fix.timeMs),
      draft.noise,
    );
  }
  draft.motion = getStopMotion(draft);
  draft.recentSamples = draft.recentSamples.slice(stopIndex);
  return truncateTrack(track, draft.recentSamples[0].fix.timeMs);
}

function continueStop(
  draft: RecorderState,
  track: TrackNode,
  sample: Sample,
): TrackNode {
  const { noise, recentSamples } = draft;
  const departureIndex = findDepartureIndex(recentSamples, track.fix, noise);
  const lastStopped =
    departureIndex < 0 ? sample : recentSamples[departureIndex];
  const movingSec = readTimerSec(draft, lastStopped.fix.timeMs);
  restartTimer(draft, lastStopped.fix.timeMs, movingSec);

  if (departureIndex < 0) {
    draft.motion = getStopMotion(draft);
    if (!isBeyondNoise(track.fix, sample.fix, noise)) return track;
    // Movement below the speed limit keeps its distance.
    draft.recentSamples = [sample];
    return appendSample(track, sample, movingSec, noise, true);
  }

  draft.motion = "moving";
  draft.recentSamples = recentSamples.slice(departureIndex);
  let node = track;
  for (const next of draft.recentSamples) {
    if (next.fix.timeMs <= node.fix.timeMs) continue;
    node = appendSample(
      node,
      next,
      readTimerSec(draft, next.fix.timeMs),
      noise,
      next === lastStopped,
    );
  }
  return node;
}

function isContinuation(
  state: RecorderState,
  previous: Sample | undefined,
  fix: LocationFix,
): boolean {
  return (
    previous !== undefined &&
    isPlausibleStep(
      state.activity,
      previous.fix,
      fix,
      STEP_TOLERANCE_M_PER_NOISE_M * state.noise.positionM,
    )
  );
}

function extendSegment(
  draft: RecorderState,
  track: TrackNode,
  sample: Sample,
): TrackNode {
  const { fix } = sample;
  const samples = draft.recentSamples;
  const previousFix = samples[samples.length - 1].fix;
  if (samples.length > 1) {
    draft.noise = updateNoise(
      draft.noise,
      samples[samples.length - 2].fix,
      previousFix,
      fix,
    );
  }
  const intervalSec = getIntervalSec(previousFix, fix);
  if (
    intervalSec > SIGNAL_GAP_SEC &&
    getDistanceM(previousFix, fix) < MIN_MOVING_SPEED_MPS * intervalSec
  ) {
    restartTimer(draft, fix.timeMs, readTimerAfterGapSec(draft, fix.timeMs));
  }

  const windowStartMs = fix.timeMs - SAMPLE_WINDOW_SEC * 1000;
  let firstIndex = 0;
  while (
    firstIndex < samples.length - 1 &&
    samples[firstIndex + 1].fix.timeMs <= windowStartMs
  )
    firstIndex++;
  const recentSamples = samples.slice(firstIndex);
  recentSamples.push(sample);
  draft.recentSamples = recentSamples;

  return draft.motion === "moving"
    ? continueMoving(draft, track, sample)
    : continueStop(draft, track, sample);
}

/** True if `fix` stays with the rejected samples. Elapsed time alone would soon make their jump look like a sprint. */
function isJumpPersisting(
  state: RecorderState,
  previous: Sample,
  fix: LocationFix,
): boolean {
  const rejected = state.unconfirmedSamples.at(-1);
  return (
    rejected !== undefined &&
    getDistanceM(rejected.fix, fix) <
      MAX_JUMP_STEP_SHARE * getDistanceM(previous.fix, fix)
  );
}

/** Records `sample`, whose fix comes from `sanitizeFix`. */
export function recordSample(
  state: RecorderState,
  sample: Sample,
): RecorderState {
  const { fix } = sample;
  const previous = state.recentSamples.at(-1);
  if (
    fix.timeMs < state.resumedAtMs ||
    fix.timeMs > (state.pausedAtMs ?? Infinity) ||
    (previous && fix.timeMs <= previous.fix.timeMs)
  ) {
    return state;
  }

  const draft: RecorderState = { ...state, unconfirmedSamples: [] };
  if (
    state.track &&
    previous &&
    getIntervalSec(previous.fix, fix) <= MAX_UNCONFIRMED_GAP_SEC &&
    isContinuation(state, previous, fix) &&
    !isJumpPersisting(state, previous, fix)
  ) {
    draft.track = extendSegment(draft, state.track, sample);
    return draft;
  }

  const samples = isContinuation(state, state.unconfirmedSamples.at(-1), fix)
    ? [...state.unconfirmedSamples, sample]
    : [sample];
  if (samples.length < (previous ? JUMP_FIX_COUNT : FIRST_POSITION_FIX_COUNT)) {
    draft.unconfirmedSamples = samples;
    return draft;
  }
  for (const confirmed of samples) {
    draft.track =
      draft.track &&
      isContinuation(draft, draft.recentSamples.at(-1), confirmed.fix)
        ? extendSegment(draft, draft.track, confirmed)
        : openSegment(draft, confirmed);
  }
  return draft;
}
