import {
  countDays,
  shiftDate,
  shiftPeriod,
  type LocalDate,
  type Period,
} from "./calendar";
import { filterLog, type TrainingLog } from "./training-log";

export interface Totals {
  activityCount: number;
  distanceM: number;
  movingSec: number;
  climbM: number;
  kcal: number;
  longestM: number;
  /** Over the activities that have both a distance and a time; `null` without any. */
  avgSpeedMps: number | null;
}

export interface PeriodTotals extends Totals {
  period: Period;
}

export function getTotals(log: TrainingLog): Totals {
  const totals = {
    activityCount: log.length,
    distanceM: 0,
    movingSec: 0,
    climbM: 0,
    kcal: 0,
    longestM: 0,
  };
  let timedM = 0;
  let timedSec = 0;
  for (const { activity } of log) {
    totals.distanceM += activity.distanceM;
    totals.movingSec += activity.movingSec;
    totals.climbM += activity.climbM;
    totals.kcal += activity.kcal;
    totals.longestM = Math.max(totals.longestM, activity.distanceM);
    if (activity.distanceM > 0 && activity.movingSec > 0) {
      timedM += activity.distanceM;
      timedSec += activity.movingSec;
    }
  }
  return { ...totals, avgSpeedMps: timedSec > 0 ? timedM / timedSec : null };
}

export function getPeriodTotals(
  log: TrainingLog,
  period: Period,
): PeriodTotals {
  return { ...getTotals(filterLog(log, { period })), period };
}

/** Returns the totals of the `periodCount` periods that end with `lastPeriod`, oldest first. */
export function getTrend(
  log: TrainingLog,
  lastPeriod: Period,
  periodCount: number,
): PeriodTotals[] {
  return Array.from({ length: periodCount }, (_, index) =>
    getPeriodTotals(log, shiftPeriod(lastPeriod, index + 1 - periodCount)),
  );
}

/** Returns the previous period, cut to as many days as `period` has had while `period` is still running. */
export function getComparablePeriod(period: Period, today: LocalDate): Period {
  const previous = shiftPeriod(period, -1);
  const lastDate = shiftDate(
    previous.firstDate,
    countDays(period.firstDate, today) - 1,
  );
  return today < period.lastDate && lastDate < previous.lastDate
    ? { ...previous, lastDate }
    : previous;
}
