import type { MeasuredLine } from "../geo/measured-line";
import { findNextTurnIndex, getTurnChain } from "./announcer";
import type { Turn } from "./course";
import type { NavigationStatus, NavigatorState } from "./navigator-state";
import { findRejoin, type Rejoin } from "./rejoin";

export interface NextTurn {
  turn: Turn;
  distanceM: number;
  /** The turn after it, if that follows closely. */
  thenTurn: Turn | null;
}

export interface Guidance {
  status: NavigationStatus;
  /** The route's line in the direction and from the point at which it is followed. */
  line: MeasuredLine;
  progressM: number;
  /** The distance to the finish, including the way back to the line. */
  remainingM: number;
  /** Set while on route. */
  nextTurn: NextTurn | null;
  /** Set while approaching the route or off it, once there is a fix. */
  rejoin: Rejoin | null;
  /** Whether "Take me back" is in effect. */
  isReturning: boolean;
}

function getNextTurn({
  active,
  announcer,
  activity,
}: NavigatorState): NextTurn {
  const { course, progressM } = active;
  const [turn, thenTurn = null] = getTurnChain(
    course,
    findNextTurnIndex(announcer, course, progressM),
    activity,
  );
  return {
    turn,
    distanceM: Math.max(0, turn.distanceFromStartM - progressM),
    thenTurn,
  };
}

export function createGuidance(state: NavigatorState): Guidance {
  const { status, active, motion } = state;
  const { line } = active.course;
  const progressM = status === "arrived" ? line.lengthM : active.progressM;
  const rejoin =
    motion && (status === "approaching" || status === "offRoute")
      ? findRejoin(line, progressM, motion)
      : null;
  const entryM = rejoin && status === "offRoute" ? rejoin.progressM : progressM;
  return {
    status,
    line,
    progressM,
    remainingM: (rejoin?.distanceM ?? 0) + line.lengthM - entryM,
    nextTurn: status === "onRoute" ? getNextTurn(state) : null,
    rejoin,
    isReturning: active.isReturning,
  };
}
