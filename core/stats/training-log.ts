import {
  parseTimeSpan,
  removeDuplicates,
  type TimeSpan,
} from "../health/duplicates";
import type { Activity } from "../schemas/activity";
import type { ActivityType } from "../schemas/fields";
import {
  getWallClock,
  isInPeriod,
  type LocalDate,
  type Period,
} from "./calendar";

export interface LogEntry extends TimeSpan {
  activity: Activity;
  /** The local date where the activity started. It does not change with the device's time zone. */
  date: LocalDate;
  /** The local start time as HH:MM. */
  time: string;
}

/** The activities that count, newest first. */
export type TrainingLog = readonly LogEntry[];

// Records and their arrays are immutable, so a change to one record costs one new entry.
const entryCache = new WeakMap<Activity, LogEntry>();
const logCache = new WeakMap<readonly Activity[], TrainingLog>();

export function getLogEntry(activity: Activity): LogEntry {
  let entry = entryCache.get(activity);
  if (!entry) {
    const { startMs, endMs } = parseTimeSpan(activity);
    const { date, time } = getWallClock(startMs, activity.utcOffsetMin);
    entry = { activity, startMs, endMs, date, time };
    entryCache.set(activity, entry);
  }
  return entry;
}

/** Lists the finished activities, without imports that arrived before another recording of the same workout. */
export function getTrainingLog(activities: readonly Activity[]): TrainingLog {
  let log = logCache.get(activities);
  if (!log) {
    log = removeDuplicates(
      activities.filter(({ state }) => state === "finished").map(getLogEntry),
      ({ activity }) =>
        activity.source === "app" ? Infinity : activity.distanceM,
    ).reverse();
    logCache.set(activities, log);
  }
  return log;
}

/** An absent or `null` criterion matches every entry. */
export function filterLog(
  log: TrainingLog,
  { type, period }: { type?: ActivityType | null; period?: Period },
): TrainingLog {
  return log.filter(
    ({ activity, date }) =>
      (!type || activity.type === type) &&
      (!period || isInPeriod(date, period)),
  );
}

/** Splits `log` by local month, newest first. */
export function groupByMonth(log: TrainingLog): TrainingLog[] {
  const groups = new Map<string, LogEntry[]>();
  for (const entry of log) {
    const month = entry.date.slice(0, 7);
    const group = groups.get(month);
    if (group) group.push(entry);
    else groups.set(month, [entry]);
  }
  // After a flight west, a later activity can have an earlier local date.
  return [...groups.values()].sort(([a], [b]) => (a.date < b.date ? 1 : -1));
}
