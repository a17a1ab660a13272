import { getDistanceM, interpolatePosition } from "../geo/coordinates";
import { interpolate } from "../math/numbers";
import type { LocationFix } from "../schemas/location-fix";
import { getIntervalSec } from "./fix-filter";

/**
 * The typical deviation of a fix from the line between its neighbours. The recorder scales
 * its thresholds by this measurement, because reported accuracy says little about it: a
 * filtered and a raw receiver both report 5 m.
 */
export interface NoiseEstimate {
  positionM: number;
  altitudeM: number;
  sampleCount: number;
}

export const INITIAL_NOISE: NoiseEstimate = {
  positionM: 0,
  altitudeM: 0,
  sampleCount: 0,
};

const AVERAGING_SAMPLE_COUNT = 60;
/** Keeps a corner or a single spike from raising the estimate much. */
const MAX_DEVIATION_RATIO = 3;
const MIN_DEVIATION_LIMIT_M = 1;

function updateAverage(
  averageM: number,
  deviationM: number,
  sampleCount: number,
): number {
  const limitM = MIN_DEVIATION_LIMIT_M + MAX_DEVIATION_RATIO * averageM;
  return averageM + (Math.min(deviationM, limitM) - averageM) / sampleCount;
}

/** Adds the deviation of `middle`, given three consecutive fixes. */
export function updateNoise(
  noise: NoiseEstimate,
  first: LocationFix,
  middle: LocationFix,
  last: LocationFix,
): NoiseEstimate {
  const spanSec = getIntervalSec(first, last);
  const fraction = getIntervalSec(first, middle) / spanSec;
  // Between sparse fixes, most of the deviation is real curvature.
  const weight = Math.min(1, 2 / spanSec);
  const sampleCount = Math.min(noise.sampleCount + 1, AVERAGING_SAMPLE_COUNT);
  const positionDeviationM = getDistanceM(
    middle,
    interpolatePosition(first, last, fraction),
  );
  const altitudeDeviationM =
    first.altM === null || middle.altM === null || last.altM === null
      ? null
      : Math.abs(interpolate(first.altM, last.altM, fraction) - middle.altM);
  return {
    positionM: updateAverage(
      noise.positionM,
      weight * positionDeviationM,
      sampleCount,
    ),
    altitudeM:
      altitudeDeviationM === null
        ? noise.altitudeM
        : updateAverage(
            noise.altitudeM,
            weight * altitudeDeviationM,
            sampleCount,
          ),
    sampleCount,
  };
}
