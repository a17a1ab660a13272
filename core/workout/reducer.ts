import { isValidHeartRate, type HeartRateSample } from "../analysis/heart-rate";
import { coachProgress, INITIAL_COACH } from "../coach/coach";
import { navigateFix } from "../navigation/navigator";
import {
  createNavigator,
  getRouteElevation,
  repeatGuidance,
} from "../navigation/navigator-state";
import { navigateToStart } from "../navigation/take-me-back";
import { sanitizeFix } from "../recording/fix-filter";
import {
  createRecorder,
  getLastActiveMs,
  pauseRecorder,
  recordSample,
  resumeRecorder,
} from "../recording/recorder";
import { EMPTY_TRAIL, extendTrail } from "../recording/trail";
import type { LocationFix } from "../schemas/location-fix";
import type { StartEvent, WorkoutEvent, WorkoutJournal } from "./events";
import { createPrompt, type Prompt, type PromptContent } from "./prompts";
import { getGuidance, getWorkoutMetrics } from "./selectors";
import type { WorkoutState } from "./state";

export interface WorkoutTransition {
  state: WorkoutState;
  prompts: Prompt[];
}

/** A receiver can first report the position that it cached, which may be far away. */
const MAX_FIX_AGE_AT_START_MS = 5000;

function createTransition(
  state: WorkoutState,
  timeMs: number,
  contents: PromptContent[],
): WorkoutTransition {
  return {
    state,
    prompts: contents.map((content) => createPrompt(content, timeMs)),
  };
}

export function startWorkout(start: StartEvent): WorkoutTransition {
  const { activity, route, settings, timeMs } = start;
  const state: WorkoutState = {
    start,
    settings,
    recorder: createRecorder(activity, settings.autoPause, timeMs),
    navigator: route && createNavigator(route, activity, timeMs),
    coach: INITIAL_COACH,
    trail: EMPTY_TRAIL,
    lastReportedFix: null,
    lastUsableFix: null,
    heartRates: null,
    latestHeartRate: null,
    finishedAtMs: null,
  };
  return createTransition(state, timeMs, [{ kind: "started" }]);
}

function handleFix(
  state: WorkoutState,
  reportedFix: LocationFix,
): WorkoutTransition {
  const next = { ...state, lastReportedFix: reportedFix };
  const fix = sanitizeFix(reportedFix);
  if (!fix || fix.timeMs < state.start.timeMs - MAX_FIX_AGE_AT_START_MS)
    return { state: next, prompts: [] };

  const navigation = state.navigator && navigateFix(state.navigator, fix);
  const recorder = recordSample(state.recorder, {
    fix,
    routeElevation: navigation && getRouteElevation(navigation.state),
  });
  const coaching = coachProgress(
    state.coach,
    recorder.track,
    state.settings.coach,
    state.start.activity,
  );
  next.lastUsableFix = fix;
  next.navigator = navigation && navigation.state;
  next.recorder = recorder;
  next.coach = coaching.state;
  next.trail = extendTrail(state.trail, recorder.track);
  if (recorder.pausedAtMs !== null) return { state: next, prompts: [] };

  const contents = navigation?.prompts ?? [];
  const isAutoPaused = recorder.motion === "autoPaused";
  if (isAutoPaused !== (state.recorder.motion === "autoPaused")) {
    contents.push({ kind: isAutoPaused ? "autoPaused" : "autoResumed" });
  }
  if (coaching.report) contents.push({ kind: "coach", ...coaching.report });
  return createTransition(next, fix.timeMs, contents);
}

function addHeartRate(
  state: WorkoutState,
  { timeMs, bpm }: HeartRateSample,
): WorkoutState {
  const node = { timeMs, bpm, previous: state.heartRates };
  if (!isValidHeartRate(node)) return state;
  const isLatest = timeMs >= (state.latestHeartRate?.timeMs ?? 0);
  return {
    ...state,
    heartRates: node,
    latestHeartRate: isLatest ? node : state.latestHeartRate,
  };
}

function pauseWorkout(state: WorkoutState, timeMs: number): WorkoutState {
  return { ...state, recorder: pauseRecorder(state.recorder, timeMs) };
}

function resumeWorkout(state: WorkoutState, timeMs: number): WorkoutState {
  const recorder = resumeRecorder(state.recorder, timeMs);
  if (recorder === state.recorder) return state;
  return {
    ...state,
    recorder,
    navigator: state.navigator && repeatGuidance(state.navigator),
  };
}

/** Returns the last time before `recoveryTimeMs` at which the workout is known to have run. */
export function getCrashTimeMs(
  state: WorkoutState,
  recoveryTimeMs: number,
): number {
  const reportTimesMs = [state.lastReportedFix, state.latestHeartRate]
    .map((report) => report?.timeMs ?? 0)
    .filter((timeMs) => timeMs <= recoveryTimeMs);
  return Math.max(getLastActiveMs(state.recorder), ...reportTimesMs);
}

export function reduceWorkout(
  state: WorkoutState,
  event: WorkoutEvent,
): WorkoutTransition {
  if (state.finishedAtMs !== null) return { state, prompts: [] };
  switch (event.type) {
    case "fix":
      return handleFix(state, event.fix);
    case "heartRate":
      return { state: addHeartRate(state, event), prompts: [] };
    case "changeSettings": {
      const { settings } = event;
      const recorder = {
        ...state.recorder,
        isAutoPauseEnabled: settings.autoPause,
      };
      return { state: { ...state, settings, recorder }, prompts: [] };
    }
    case "pause":
      return createTransition(pauseWorkout(state, event.timeMs), event.timeMs, [
        { kind: "paused" },
      ]);
    case "resume":
      return createTransition(
        resumeWorkout(state, event.timeMs),
        event.timeMs,
        [{ kind: "resumed" }],
      );
    case "recover":
      return {
        state: pauseWorkout(state, getCrashTimeMs(state, event.timeMs)),
        prompts: [],
      };
    case "takeMeBack": {
      if (!state.navigator)
        return createTransition(state, event.timeMs, [
          { kind: "takeMeBackUnavailable" },
        ]);
      const { state: navigator, prompts } = navigateToStart(state.navigator);
      return createTransition({ ...state, navigator }, event.timeMs, prompts);
    }
    case "requestStatus": {
      const { distanceM, movingSec, avgPaceSecPerKm, heartRateBpm } =
        getWorkoutMetrics(state, event.timeMs);
      return createTransition(state, event.timeMs, [
        { kind: "status", distanceM, movingSec, avgPaceSecPerKm, heartRateBpm },
      ]);
    }
    case "requestDistance": {
      const { distanceM } = getWorkoutMetrics(state, event.timeMs);
      const remainingM = getGuidance(state)?.remainingM || null;
      return createTransition(state, event.timeMs, [
        { kind: "distance", distanceM, remainingM },
      ]);
    }
    case "finish": {
      const finished = {
        ...pauseWorkout(state, event.timeMs),
        finishedAtMs: event.timeMs,
      };
      const { distanceM, movingSec } = getWorkoutMetrics(
        finished,
        event.timeMs,
      );
      return createTransition(finished, event.timeMs, [
        { kind: "finished", distanceM, movingSec },
      ]);
    }
  }
}

/** Restores the state after the last event of `journal`, discarding the prompts. */
export function replayWorkout([
  start,
  ...events
]: WorkoutJournal): WorkoutState {
  return events.reduce(
    (state, event) => reduceWorkout(state, event).state,
    startWorkout(start).state,
  );
}
