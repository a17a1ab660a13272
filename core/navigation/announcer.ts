import type { ActivityType } from "../schemas/fields";
import type { PromptContent } from "../workout/prompts";
import type { Course, Turn } from "./course";

interface AnnouncementDistances {
  earlyM: number;
  finalM: number;
  /** A turn within this distance of the previous one is chained to it. */
  chainM: number;
  climbM: number;
}

const FOOT_DISTANCES = { earlyM: 200, finalM: 30, chainM: 50, climbM: 100 };
const ANNOUNCEMENT_DISTANCES: Record<ActivityType, AnnouncementDistances> = {
  run: FOOT_DISTANCES,
  walk: FOOT_DISTANCES,
  ride: { earlyM: 400, finalM: 50, chainM: 100, climbM: 200 },
};
/** A prompt says its nominal distance while the real one is at least this share of it. */
const MIN_EARLY_NOMINAL_SHARE = 0.9;
const MIN_FINAL_NOMINAL_SHARE = 0.5;
/** Within this multiple of `finalM`, an early prompt would be followed at once by the final one. */
const MIN_EARLY_TO_FINAL_RATIO = 1.5;
const DISTANCE_STEP_M = 10;
const MAX_CHAIN_LENGTH = 4;
/** Position error can put a turn this far behind although it is still ahead. */
const TURN_TOLERANCE_M = 15;
const MAX_CLIMB_NOTICE_DELAY_M = 25;

/** Tracks which turns and climbs of a course have been spoken. */
export interface AnnouncerState {
  /** The index of the first turn that has not been passed. */
  turnIndex: number;
  /** The highest turn index whose early prompt has been given. */
  earlyIndex: number;
  /** The highest turn index whose final prompt has been given. */
  finalIndex: number;
  /** The highest turn index that a final prompt has mentioned. */
  chainedIndex: number;
  climbIndex: number;
}

export const INITIAL_ANNOUNCER: AnnouncerState = {
  turnIndex: 0,
  earlyIndex: -1,
  finalIndex: -1,
  chainedIndex: -1,
  climbIndex: 0,
};

export function hasAnnouncedTurn({
  earlyIndex,
  finalIndex,
}: AnnouncerState): boolean {
  return earlyIndex >= 0 || finalIndex >= 0;
}

/** A turn that no prompt has mentioned, as after a signal gap, stays next until it is clearly behind. */
export function findNextTurnIndex(
  { turnIndex, chainedIndex }: AnnouncerState,
  { turns }: Course,
  progressM: number,
): number {
  let index = turnIndex;
  while (
    index < turns.length - 1 &&
    turns[index].distanceFromStartM +
      (index > chainedIndex ? TURN_TOLERANCE_M : 0) <
      progressM
  )
    index++;
  return index;
}

/** True if the next turn is too close for its prompt to name a distance, or to be delayed. */
export function isTurnImmediate(
  state: AnnouncerState,
  course: Course,
  progressM: number,
  activity: ActivityType,
): boolean {
  const turn = course.turns[findNextTurnIndex(state, course, progressM)];
  return (
    turn.distanceFromStartM - progressM <
    MIN_FINAL_NOMINAL_SHARE * ANNOUNCEMENT_DISTANCES[activity].finalM
  );
}

/** Creates the state for someone who enters the line from its side, to whom a turn at that point does not apply. */
export function createEntryAnnouncer(
  course: Course,
  progressM: number,
): AnnouncerState {
  return {
    ...INITIAL_ANNOUNCER,
    turnIndex: findNextTurnIndex(
      INITIAL_ANNOUNCER,
      course,
      progressM + 2 * TURN_TOLERANCE_M,
    ),
  };
}

/** Returns the turn at `turnIndex` and those that follow too closely for a prompt of their own. */
export function getTurnChain(
  { turns }: Course,
  turnIndex: number,
  activity: ActivityType,
): Turn[] {
  const { chainM, finalM } = ANNOUNCEMENT_DISTANCES[activity];
  const chain = [turns[turnIndex]];
  for (
    let index = turnIndex + 1;
    index < turns.length && chain.length < MAX_CHAIN_LENGTH;
    index++
  ) {
    const legM =
      turns[index].distanceFromStartM - turns[index - 1].distanceFromStartM;
    if (legM > (chain.length === 1 ? chainM : finalM)) break;
    chain.push(turns[index]);
  }
  return chain;
}

function announceTurn(
  state: AnnouncerState,
  course: Course,
  progressM: number,
  activity: ActivityType,
  prompts: PromptContent[],
): AnnouncerState {
  const { turns } = course;
  const turnIndex = findNextTurnIndex(state, course, progressM);
  const next = turnIndex === state.turnIndex ? state : { ...state, turnIndex };
  if (turnIndex <= state.finalIndex) return next;

  const { earlyM, finalM, chainM } = ANNOUNCEMENT_DISTANCES[activity];
  const distanceM = turns[turnIndex].distanceFromStartM - progressM;
  if (distanceM <= finalM) {
    const chain = getTurnChain(course, turnIndex, activity);
    const chainedIndex = turnIndex + chain.length - 1;
    const isImmediate = isTurnImmediate(next, course, progressM, activity);
    const isRedundant = isImmediate && chainedIndex <= state.chainedIndex;
    if (!isRedundant && chain[0].action !== "arrive") {
      prompts.push({
        kind: "turn",
        stage: "final",
        distanceM: isImmediate ? 0 : finalM,
        turns: chain,
      });
    }
    return { ...next, finalIndex: turnIndex, chainedIndex };
  }
  if (distanceM > earlyM || turnIndex <= state.earlyIndex) return next;
  const minEarlyM =
    turnIndex > state.chainedIndex ? MIN_EARLY_TO_FINAL_RATIO * finalM : chainM;
  if (distanceM > minEarlyM) {
    prompts.push({
      kind: "turn",
      stage: "early",
      distanceM:
        distanceM >= MIN_EARLY_NOMINAL_SHARE * earlyM
          ? earlyM
          : Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
      turns: [turns[turnIndex]],
    });
  }
  return { ...next, earlyIndex: turnIndex };
}

function announceClimb(
  state: AnnouncerState,
  { climbs }: Course,
  progressM: number,
  activity: ActivityType,
  prompts: PromptContent[],
): AnnouncerState {
  const noticeLimitM = progressM + ANNOUNCEMENT_DISTANCES[activity].climbM;
  let { climbIndex } = state;
  for (
    ;
    climbIndex < climbs.length && climbs[climbIndex].startM <= noticeLimitM;
    climbIndex++
  ) {
    const { startM, lengthM, riseM } = climbs[climbIndex];
    if (progressM - startM <= MAX_CLIMB_NOTICE_DELAY_M)
      prompts.push({ kind: "climb", lengthM, riseM });
  }
  return climbIndex === state.climbIndex ? state : { ...state, climbIndex };
}

/** Appends to `prompts` what is due at `progressM`. Turns and climbs that lie behind are dropped. */
export function announceProgress(
  state: AnnouncerState,
  course: Course,
  progressM: number,
  activity: ActivityType,
  prompts: PromptContent[],
): AnnouncerState {
  const next = announceTurn(state, course, progressM, activity, prompts);
  return announceClimb(next, course, progressM, activity, prompts);
}
