import type { SeriesSample } from "@roundway/core/analysis/series";
import {
  ELEVATION_SPACING_M,
  getGradePct,
} from "@roundway/core/elevation/profile";
import type { Route } from "@roundway/core/schemas/route";

/** The smallest height range of a profile, so that a flat route looks flat. */
export const MIN_ELEVATION_SPAN_M = 40;
/** The uphill grade at which each colour band after the first begins. */
export const GRADE_BAND_LIMITS_PCT = [3, 6, 10];

const MAX_SAMPLE_COUNT = 250;
const GRADE_RADIUS_M = 50;

export interface ElevationSample extends SeriesSample {
  /** Derived from the neighbouring samples when absent. */
  gradePct?: number;
}

/** Returns at most `maxCount` evenly spaced elements, including the first and the last. */
export function downsample<Item>(
  items: readonly Item[],
  maxCount: number,
): readonly Item[] {
  if (items.length <= maxCount) return items;
  return Array.from(
    { length: maxCount },
    (_, index) =>
      items[Math.round((index * (items.length - 1)) / (maxCount - 1))],
  );
}

export function getRouteElevationSamples({
  elevations,
  actualKm,
}: Pick<Route, "elevations" | "actualKm">): readonly ElevationSample[] {
  const lengthM = actualKm * 1000;
  return downsample(
    elevations.map((value, index) => ({
      distanceM: Math.min(index * ELEVATION_SPACING_M, lengthM),
      value,
      gradePct: getGradePct(elevations, index),
    })),
    MAX_SAMPLE_COUNT,
  );
}

export function getSampleGradesPct(
  samples: readonly ElevationSample[],
): number[] {
  return samples.map(({ distanceM, gradePct }, index) => {
    if (gradePct !== undefined) return gradePct;
    let firstIndex = index;
    let lastIndex = index;
    while (
      firstIndex > 0 &&
      distanceM - samples[firstIndex].distanceM < GRADE_RADIUS_M
    )
      firstIndex--;
    while (
      lastIndex < samples.length - 1 &&
      samples[lastIndex].distanceM - distanceM < GRADE_RADIUS_M
    )
      lastIndex++;
    const runM = samples[lastIndex].distanceM - samples[firstIndex].distanceM;
    return runM > 0
      ? (100 * (samples[lastIndex].value - samples[firstIndex].value)) / runM
      : 0;
  });
}

/** Level ground and descents are in band 0. */
export function getGradeBandIndex(gradePct: number): number {
  return GRADE_BAND_LIMITS_PCT.filter((limitPct) => gradePct >= limitPct)
    .length;
}
