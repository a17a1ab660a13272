import { BEST_EFFORT_DISTANCES_M } from "../analysis/best-efforts";
import {
  BEST_EFFORT_KINDS,
  type Activity,
  type BestEffortKind,
} from "../schemas/activity";
import type { ActivityType } from "../schemas/fields";
import { filterLog, type LogEntry, type TrainingLog } from "./training-log";

/** Faster than the 1000 m world record, so the effort was a ride or a measuring error. */
const MAX_RUN_SPEED_MPS = 7.7;

export const BEST_KINDS = [
  ...BEST_EFFORT_KINDS,
  "longest",
  "mostClimb",
] as const;
export type BestKind = (typeof BEST_KINDS)[number];

export interface PersonalBest {
  kind: BestKind;
  /** Seconds for a best effort, metres otherwise. */
  value: number;
  entry: LogEntry;
  /** The best that this one replaced. */
  previousValue: number | null;
}

export function isBestEffort(kind: BestKind): kind is BestEffortKind {
  return kind !== "longest" && kind !== "mostClimb";
}

/** Rounds to the displayed precision, so that a new best always differs visibly. Returns 0 for no result. */
function getResult(activity: Activity, kind: BestKind): number {
  if (kind === "longest") return Math.round(activity.distanceM / 10) * 10;
  if (kind === "mostClimb") return Math.round(activity.climbM);
  const effortSec = activity.bestEffortsSec[kind] ?? 0;
  return activity.type === "run" &&
    effortSec * MAX_RUN_SPEED_MPS >= BEST_EFFORT_DISTANCES_M[kind]
    ? Math.round(effortSec)
    : 0;
}

function getExactValue(activity: Activity, kind: BestKind): number {
  if (isBestEffort(kind)) return getResult(activity, kind);
  return kind === "longest" ? activity.distanceM : activity.climbM;
}

/** Returns the standing bests of one activity type. Of equal results, the earlier one stands. */
export function getPersonalBests(
  log: TrainingLog,
  type: ActivityType,
): PersonalBest[] {
  const entries = [...filterLog(log, { type })].reverse();
  return BEST_KINDS.flatMap((kind) => {
    const direction = isBestEffort(kind) ? -1 : 1;
    const progression: LogEntry[] = [];
    let bestScore = -Infinity;
    for (const entry of entries) {
      const score = direction * getResult(entry.activity, kind);
      if (score === 0 || score <= bestScore) continue;
      bestScore = score;
      progression.push(entry);
    }
    const [entry, previous] = progression.reverse();
    return entry
      ? {
          kind,
          entry,
          value: getExactValue(entry.activity, kind),
          previousValue: previous
            ? getExactValue(previous.activity, kind)
            : null,
        }
      : [];
  });
}

/** A first activity is trivially the longest and the hilliest, which is not celebrated. */
export function isAchievement({ kind, previousValue }: PersonalBest): boolean {
  return previousValue !== null || isBestEffort(kind);
}

/** Returns the bests that an activity set at its time. */
export function getNewBests(
  log: TrainingLog,
  { id, type, startedAt }: Activity,
): PersonalBest[] {
  const logUntilThen = log.filter(
    ({ activity }) => activity.startedAt <= startedAt,
  );
  return getPersonalBests(logUntilThen, type).filter(
    (best) => best.entry.activity.id === id && isAchievement(best),
  );
}
