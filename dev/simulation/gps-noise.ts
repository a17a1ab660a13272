import { offsetPosition } from "@roundway/core/geo/coordinates";
import { createRandomSource } from "@roundway/core/math/random";
import type { LocationFix } from "@roundway/core/schemas/location-fix";

export interface GpsNoiseOptions {
  seed: number;
  /** The standard deviation of the error on each axis: east, north and altitude. */
  noiseM: number;
  /** The time after which the error's autocorrelation has fallen to 1/e. */
  correlationSec?: number;
}

export const DEFAULT_CORRELATION_SEC = 20;

/** Creates a function that adds first-order Gauss-Markov error to fixes, which it takes in time order. */
export function createGpsNoise({
  seed,
  noiseM,
  correlationSec = DEFAULT_CORRELATION_SEC,
}: GpsNoiseOptions): (fix: LocationFix) => LocationFix {
  const random = createRandomSource(seed);
  const sampleGaussian = (): number =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let errorsM = [0, 0, 0];
  let previousTimeMs = -Infinity;
  return (fix) => {
    const correlation = Math.exp(
      -Math.abs(fix.timeMs - previousTimeMs) / 1000 / correlationSec,
    );
    previousTimeMs = fix.timeMs;
    errorsM = errorsM.map(
      (errorM) =>
        correlation * errorM +
        Math.sqrt(1 - correlation ** 2) * noiseM * sampleGaussian(),
    );
    const [eastM, northM, upM] = errorsM;
    return {
      ...fix,
      ...offsetPosition(offsetPosition(fix, 90, eastM), 0, northM),
      altM: fix.altM === null ? null : fix.altM + upM,
      accuracyM: Math.max(fix.accuracyM, noiseM),
    };
  };
}
