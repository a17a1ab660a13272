import { GOAL_KINDS, GOAL_PERIODS, type Goal } from "../schemas/goal";
import {
  countDays,
  getPeriod,
  shiftPeriod,
  type LocalDate,
  type Period,
  type Weekday,
} from "../stats/calendar";
import { getTotals } from "../stats/totals";
import { filterLog, type TrainingLog } from "../stats/training-log";

export const RECENT_PERIOD_COUNT = 3;
/** Absorbs the floating-point error of unit conversions and sums. */
const REACHED_FRACTION = 1 - 1e-6;

export interface GoalProgress {
  period: Period;
  /** In the unit of the goal's `target`. */
  amount: number;
  /** Rounded, and 100 or more only once the goal is reached. */
  percent: number;
  /** Includes the given date. */
  remainingDayCount: number;
  /** `onTrack` while `amount` keeps up with an even share for each completed day. */
  status: "reached" | "onTrack" | "behind";
}

/** Returns what `log` adds up to, in the unit of a `target` of `kind`. */
export function getGoalAmount(kind: Goal["kind"], log: TrainingLog): number {
  const { distanceM, movingSec, activityCount, climbM } = getTotals(log);
  return {
    distance: distanceM / 1000,
    time: movingSec / 60,
    count: activityCount,
    climb: climbM,
  }[kind];
}

/** Returns the progress in the week or month that contains `date`. */
export function getGoalProgress(
  goal: Pick<Goal, "kind" | "period" | "target" | "activityType">,
  log: TrainingLog,
  date: LocalDate,
  firstWeekday: Weekday,
): GoalProgress {
  const period = getPeriod(goal.period, date, firstWeekday);
  const amount = getGoalAmount(
    goal.kind,
    filterLog(log, { type: goal.activityType, period }),
  );
  const fraction = amount / goal.target;
  const isReached = fraction >= REACHED_FRACTION;
  const remainingDayCount = countDays(date, period.lastDate);
  const elapsedFraction =
    1 - remainingDayCount / countDays(period.firstDate, period.lastDate);
  return {
    period,
    amount,
    percent: Math.min(Math.round(100 * fraction), isReached ? Infinity : 99),
    remainingDayCount,
    status: isReached
      ? "reached"
      : fraction >= elapsedFraction * REACHED_FRACTION
        ? "onTrack"
        : "behind",
  };
}

/** Returns the mean amount of the last complete periods before `date`, as a guide to a target. */
export function getRecentAverageAmount(
  goal: Pick<Goal, "kind" | "period" | "activityType">,
  log: TrainingLog,
  date: LocalDate,
  firstWeekday: Weekday,
): number {
  const current = getPeriod(goal.period, date, firstWeekday);
  const period = {
    ...shiftPeriod(current, -1),
    firstDate: shiftPeriod(current, -RECENT_PERIOD_COUNT).firstDate,
  };
  return (
    getGoalAmount(
      goal.kind,
      filterLog(log, { type: goal.activityType, period }),
    ) / RECENT_PERIOD_COUNT
  );
}

/** Orders by period and kind, so that an edit of a target moves no goal. */
export function sortGoals(goals: readonly Goal[]): Goal[] {
  return [...goals].sort(
    (a, b) =>
      GOAL_PERIODS.indexOf(a.period) - GOAL_PERIODS.indexOf(b.period) ||
      GOAL_KINDS.indexOf(a.kind) - GOAL_KINDS.indexOf(b.kind) ||
      a.id.localeCompare(b.id),
  );
}
