import type { CoachReport } from "../coach/coach";
import type { Turn } from "../navigation/course";
import type { Rejoin } from "../navigation/rejoin";

/** What to say, in SI units and without words. */
export type PromptContent =
  | {
      kind:
        | "started"
        | "paused"
        | "resumed"
        | "autoPaused"
        | "autoResumed"
        | "arrived"
        | "offRoute"
        | "backOnRoute"
        | "wrongWay"
        | "takeMeBackUnavailable"
        | "confirmFinish"
        | "finishCancelled"
        | "notUnderstood";
    }
  | {
      kind: "turn";
      stage: "early" | "final";
      /** The distance to say; 0 means now. */
      distanceM: number;
      /** The next turn and those chained to it. */
      turns: Turn[];
    }
  | ({ kind: "rejoin" } & Pick<
      Rejoin,
      "distanceM" | "bearingDeg" | "relativeDirection"
    >)
  | { kind: "depart"; bearingDeg: number }
  | { kind: "directionChanged"; isReversed: boolean }
  | { kind: "climb"; lengthM: number; riseM: number }
  | { kind: "takeMeBack"; remainingM: number; shouldTurnAround: boolean }
  | ({ kind: "coach" } & CoachReport)
  | {
      kind: "status";
      distanceM: number;
      movingSec: number;
      avgPaceSecPerKm: number | null;
      heartRateBpm: number | null;
    }
  | { kind: "distance"; distanceM: number; remainingM: number | null }
  | { kind: "finished"; distanceM: number; movingSec: number };

export type Prompt = PromptContent & {
  /** A prompt of higher priority is spoken first and interrupts one of lower priority. */
  priority: number;
  /** A prompt that has not started by this time is dropped. */
  expiresAtMs: number;
};

const NAVIGATION = { priority: 3, lifetimeSec: 15 };
const FINAL_TURN = { priority: 3, lifetimeSec: 8 };
const REPLY = { priority: 2, lifetimeSec: 20 };
const NOTICE = { priority: 1, lifetimeSec: 30 };
const COACHING = { priority: 0, lifetimeSec: 60 };

const DELIVERY_RULES: Record<
  PromptContent["kind"],
  { priority: number; lifetimeSec: number }
> = {
  // These share the turns' priority, so that the turn that follows them does not cut them off.
  started: NAVIGATION,
  resumed: NAVIGATION,
  takeMeBack: NAVIGATION,
  backOnRoute: NAVIGATION,
  directionChanged: NAVIGATION,

  depart: NAVIGATION,
  turn: NAVIGATION,
  arrived: NAVIGATION,
  offRoute: NAVIGATION,
  rejoin: NAVIGATION,
  wrongWay: NAVIGATION,
  paused: REPLY,
  autoPaused: REPLY,
  autoResumed: REPLY,
  finished: REPLY,
  status: REPLY,
  distance: REPLY,
  takeMeBackUnavailable: REPLY,
  confirmFinish: REPLY,
  finishCancelled: REPLY,
  notUnderstood: REPLY,
  climb: NOTICE,
  coach: COACHING,
};

export function createPrompt(content: PromptContent, nowMs: number): Prompt {
  const { priority, lifetimeSec } =
    content.kind === "turn" && content.stage === "final"
      ? FINAL_TURN
      : DELIVERY_RULES[content.kind];
  return { ...content, priority, expiresAtMs: nowMs + lifetimeSec * 1000 };
}
