import { interpolate } from "@roundway/core/math/numbers";
import { createRandomSource } from "@roundway/core/math/random";
import type { ActivityType } from "@roundway/core/schemas/fields";
import {
  DAYS_PER_WEEK,
  getPeriod,
  shiftDate,
  type LocalDate,
} from "@roundway/core/stats/calendar";

const PAST_WEEK_COUNT = 24;
const FUTURE_WEEK_COUNT = 2;
const MONDAY = 1;
const SKIPPED_SHARE = 0.1;
/** One block of three building weeks and a lighter one per row. */
const LONG_RUNS_KM = [
  [8, 10, 10, 8],
  [10, 12, 12, 8],
  [12, 14, 14, 10],
  [14, 16, 16, 10],
  [16, 18, 18, 12],
  [18, 18, 23, 12],
  [16, 18, 18, 12],
].flat();

export interface TrainingSession {
  date: LocalDate;
  time: string;
  activity: ActivityType;
  targetKm: number;
  /** The pace on level ground. */
  paceSecPerKm: number;
  heartRateBpm: number;
}

function listWeekSessions(
  monday: LocalDate,
  weekIndex: number,
): TrainingSession[] {
  const easyPace = interpolate(356, 322, weekIndex / PAST_WEEK_COUNT);
  const isLightWeek = weekIndex % 4 === 3;
  const isLateBlock = weekIndex >= PAST_WEEK_COUNT / 2;
  const rows: [
    dayIndex: number,
    time: string,
    activity: ActivityType,
    targetKm: number,
    pace: number,
    heartRateBpm: number,
  ][] = [
    [0, "07:00", "run", isLightWeek ? 5 : 6, easyPace + 8, 138],
    [
      2,
      "18:00",
      "run",
      isLateBlock && !isLightWeek ? 10 : 5,
      easyPace - 42,
      164,
    ],
    [4, "07:00", "run", isLateBlock && !isLightWeek ? 8 : 6, easyPace, 142],
    weekIndex % 3 === 1
      ? [5, "14:30", "walk", 5, 680, 98]
      : [5, "10:00", "ride", 25, 135, 131],
    [6, "09:00", "run", LONG_RUNS_KM[weekIndex], easyPace + 10, 147],
  ];
  return rows.map(
    ([dayIndex, time, activity, targetKm, pace, heartRateBpm]) => ({
      date: shiftDate(monday, dayIndex),
      time,
      activity,
      targetKm,
      paceSecPerKm: 5 * Math.round(pace / 5),
      heartRateBpm,
    }),
  );
}

/** Lists a half-marathon build-up from six months before `today` to two weeks after it, with a few sessions skipped. */
export function listTrainingSessions(today: LocalDate): TrainingSession[] {
  const random = createRandomSource(7);
  const { firstDate } = getPeriod("week", today, MONDAY);
  return Array.from(
    { length: PAST_WEEK_COUNT + 1 + FUTURE_WEEK_COUNT },
    (_, weekIndex) =>
      listWeekSessions(
        shiftDate(firstDate, (weekIndex - PAST_WEEK_COUNT) * DAYS_PER_WEEK),
        weekIndex,
      ).filter(
        () => weekIndex >= PAST_WEEK_COUNT - 2 || random() > SKIPPED_SHARE,
      ),
  ).flat();
}
