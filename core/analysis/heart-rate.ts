import { getMean } from "../math/numbers";
import type { Activity } from "../schemas/activity";
import { heartRateSchema } from "../schemas/fields";
import type { TrackPoint } from "../schemas/track";

/** A sample describes the heart rate within this time of its own. */
export const MAX_HEART_RATE_AGE_MS = 60_000;

export interface HeartRateSample {
  timeMs: number;
  bpm: number;
}

export interface ActivityRecord {
  activity: Activity;
  points: TrackPoint[];
}

export function isValidHeartRate({ timeMs, bpm }: HeartRateSample): boolean {
  return (
    Number.isFinite(timeMs) &&
    heartRateSchema.safeParse(Math.round(bpm)).success
  );
}

/** Returns the mean heart rate weighted by moving time, or `null` without data. */
export function getAverageHeartRate(
  points: readonly TrackPoint[],
): number | null {
  let weightedSum = 0;
  let totalSec = 0;
  for (let index = 1; index < points.length; index++) {
    const { hr, movingSec } = points[index];
    if (hr === null) continue;
    const intervalSec = movingSec - points[index - 1].movingSec;
    weightedSum += hr * intervalSec;
    totalSec += intervalSec;
  }
  return totalSec > 0 ? Math.round(weightedSum / totalSec) : null;
}

/** Gives each point the nearest of `samples`, which are in time order and not empty. */
function assignSamples(
  points: readonly TrackPoint[],
  samples: readonly HeartRateSample[],
): TrackPoint[] {
  let index = 0;
  return points.map((point) => {
    const timeMs = Date.parse(point.t);
    while (
      index < samples.length - 1 &&
      samples[index + 1].timeMs - timeMs <= timeMs - samples[index].timeMs
    )
      index++;
    const hr = Math.round(samples[index].bpm);
    const isNear =
      Math.abs(samples[index].timeMs - timeMs) <= MAX_HEART_RATE_AGE_MS;
    return isNear && hr !== point.hr ? { ...point, hr } : point;
  });
}

/** Fills in heart rates from the `samples` within the activity. Returns `record` itself if nothing changes. */
export function fillHeartRate(
  record: ActivityRecord,
  samples: readonly HeartRateSample[],
): ActivityRecord {
  const { activity } = record;
  const startMs = Date.parse(activity.startedAt);
  const endMs = Date.parse(activity.endedAt);
  const validSamples = samples
    .filter(
      (sample) =>
        sample.timeMs >= startMs &&
        sample.timeMs <= endMs &&
        isValidHeartRate(sample),
    )
    .sort((a, b) => a.timeMs - b.timeMs);
  if (validSamples.length === 0) return record;

  const points = assignSamples(record.points, validSamples);
  const rates = validSamples.map(({ bpm }) => Math.round(bpm));
  const avgHr = getAverageHeartRate(points) ?? Math.round(getMean(rates));
  const maxHr = rates.reduce(
    (max, bpm) => Math.max(max, bpm),
    activity.maxHr ?? avgHr,
  );
  const isUnchanged =
    avgHr === activity.avgHr &&
    maxHr === activity.maxHr &&
    points.every((point, index) => point === record.points[index]);
  return isUnchanged
    ? record
    : { activity: { ...activity, avgHr, maxHr }, points };
}
