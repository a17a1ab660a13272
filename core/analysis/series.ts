import { ELEVATION_SPACING_M } from "../elevation/profile";
import type { TrackPoint } from "../schemas/track";
import { restoreSlowMovementTime } from "./slow-movement";
import { divideTrack, type TrackInterval } from "./splits";

const DEFAULT_MAX_SAMPLE_COUNT = 200;
/** Over a shorter interval, position noise dominates the speed. */
const MIN_SPEED_INTERVAL_M = 100;

export interface SeriesSample {
  distanceM: number;
  value: number;
}

function divideEvenly(
  points: readonly TrackPoint[],
  maxIntervalCount: number,
  minIntervalM: number,
): TrackInterval[] {
  const totalM = points.at(-1)?.distanceM ?? 0;
  return divideTrack(
    points,
    totalM /
      Math.max(
        1,
        Math.min(maxIntervalCount, Math.floor(totalM / minIntervalM)),
      ),
  );
}

function createSample(distanceM: number, value: number | null): SeriesSample[] {
  return value === null ? [] : [{ distanceM, value }];
}

/** Returns altitudes in metres, from the track's start to its end. */
export function getElevationSeries(
  points: readonly TrackPoint[],
  maxSampleCount = DEFAULT_MAX_SAMPLE_COUNT,
): SeriesSample[] {
  const intervals = divideEvenly(
    points,
    maxSampleCount - 1,
    ELEVATION_SPACING_M,
  );
  return [
    ...createSample(0, intervals[0]?.startAltM ?? null),
    ...intervals.flatMap(({ startM, distanceM, endAltM }) =>
      createSample(startM + distanceM, endAltM),
    ),
  ];
}

/** Returns mean speeds in m/s, each at the middle of its interval. */
export function getSpeedSeries(
  points: readonly TrackPoint[],
  maxSampleCount = DEFAULT_MAX_SAMPLE_COUNT,
): SeriesSample[] {
  return divideEvenly(
    restoreSlowMovementTime(points),
    maxSampleCount,
    MIN_SPEED_INTERVAL_M,
  ).flatMap(({ startM, distanceM, movingSec }) =>
    createSample(
      startM + distanceM / 2,
      movingSec > 0 ? distanceM / movingSec : null,
    ),
  );
}

/** Returns mean paces in s/km, each at the middle of its interval. */
export function getPaceSeries(
  points: readonly TrackPoint[],
  maxSampleCount = DEFAULT_MAX_SAMPLE_COUNT,
): SeriesSample[] {
  return getSpeedSeries(points, maxSampleCount).map(({ distanceM, value }) => ({
    distanceM,
    value: 1000 / value,
  }));
}

/** Returns mean heart rates in bpm, each at the middle of its interval. */
export function getHeartRateSeries(
  points: readonly TrackPoint[],
  maxSampleCount = DEFAULT_MAX_SAMPLE_COUNT,
): SeriesSample[] {
  return divideEvenly(points, maxSampleCount, ELEVATION_SPACING_M).flatMap(
    ({ startM, distanceM, avgHr }) =>
      createSample(startM + distanceM / 2, avgHr),
  );
}
