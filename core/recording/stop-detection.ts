import { getDistanceM, type LatLng } from "../geo/coordinates";
import { clamp } from "../math/numbers";
import type { LocationFix } from "../schemas/location-fix";
import { getIntervalSec } from "./fix-filter";
import type { NoiseEstimate } from "./noise";
import type { Sample } from "./sample";

export const MIN_MOVING_SPEED_MPS = 0.5;
const MIN_STOP_SEC = 10;
const MAX_STOP_SEC = 40;
/** Noisy fixes need a longer window before their scatter falls below the speed limit. */
const STOP_SEC_PER_NOISE_M = 16;
const MIN_DEPARTURE_M = 5;
const MAX_DEPARTURE_M = 30;
const DEPARTURE_M_PER_NOISE_M = 14;
/** A departure must still be moving outwards after this time, which a position jump is not. */
const DEPARTURE_CONFIRMATION_SEC = 2;
const MIN_SLOW_STEP_M = 20;
const SLOW_STEP_DEPARTURE_RATIO = 1.5;
/** The span of samples that both searches need. */
export const SAMPLE_WINDOW_SEC = MAX_DEPARTURE_M / MIN_MOVING_SPEED_MPS;

/** Returns the speed at which the step from `from` to `to` moves away from `center`. */
function getRadialSpeedMps(center: LatLng, from: Sample, to: Sample): number {
  return (
    (getDistanceM(center, to.fix) - getDistanceM(center, from.fix)) /
    getIntervalSec(from.fix, to.fix)
  );
}

/** Returns the index of the last sample that is at least `ageSec` older than the latest, or -1. */
function findIndexByAge(samples: readonly Sample[], ageSec: number): number {
  let index = samples.length - 1;
  const timeMs = samples[index].fix.timeMs - ageSec * 1000;
  while (index >= 0 && samples[index].fix.timeMs > timeMs) index--;
  return index;
}

/** Returns the index of the sample at which movement ended, or -1 while it continues. */
export function findStopIndex(
  samples: readonly Sample[],
  noise: NoiseEstimate,
): number {
  const lastIndex = samples.length - 1;
  const latest = samples[lastIndex].fix;
  const stopSec = clamp(
    STOP_SEC_PER_NOISE_M * noise.positionM,
    MIN_STOP_SEC,
    MAX_STOP_SEC,
  );
  let stopIndex = findIndexByAge(samples, stopSec);
  if (stopIndex < 0) return -1;

  // Each sample is checked, because a U-turn also has no net displacement.
  const radiusM =
    MIN_MOVING_SPEED_MPS * getIntervalSec(samples[stopIndex].fix, latest);
  for (let index = stopIndex; index < lastIndex; index++) {
    if (getDistanceM(samples[index].fix, latest) >= radiusM) return -1;
  }
  // The window can begin with the last steps of the approach.
  while (
    stopIndex < lastIndex &&
    getRadialSpeedMps(latest, samples[stopIndex], samples[stopIndex + 1]) <=
      -MIN_MOVING_SPEED_MPS
  ) {
    stopIndex++;
  }
  return getIntervalSec(samples[stopIndex].fix, latest) >= MIN_STOP_SEC
    ? stopIndex
    : -1;
}

function getDepartureM(fix: LocationFix, noise: NoiseEstimate): number {
  return clamp(
    Math.max(fix.accuracyM, DEPARTURE_M_PER_NOISE_M * noise.positionM),
    MIN_DEPARTURE_M,
    MAX_DEPARTURE_M,
  );
}

/** Checks whether `fix` is further from `stopPosition` than noise explains, at whatever speed. */
export function isBeyondNoise(
  stopPosition: LatLng,
  fix: LocationFix,
  noise: NoiseEstimate,
): boolean {
  return (
    getDistanceM(stopPosition, fix) >=
    Math.max(
      MIN_SLOW_STEP_M,
      SLOW_STEP_DEPARTURE_RATIO * getDepartureM(fix, noise),
    )
  );
}

function isMovingOutwards(
  samples: readonly Sample[],
  stopPosition: LatLng,
): boolean {
  const index = findIndexByAge(samples, DEPARTURE_CONFIRMATION_SEC);
  return (
    index >= 0 &&
    getDistanceM(stopPosition, samples[index].fix) >= MIN_DEPARTURE_M &&
    getRadialSpeedMps(
      stopPosition,
      samples[index],
      samples[samples.length - 1],
    ) >= MIN_MOVING_SPEED_MPS
  );
}

/** Returns the index of the sample at which movement away from `stopPosition` began, or -1. */
export function findDepartureIndex(
  samples: readonly Sample[],
  stopPosition: LatLng,
  noise: NoiseEstimate,
): number {
  const lastIndex = samples.length - 1;
  const latest = samples[lastIndex].fix;
  const departureM = getDepartureM(latest, noise);
  const hasLeft =
    getDistanceM(stopPosition, latest) >= departureM &&
    (isMovingOutwards(samples, stopPosition) ||
      isBeyondNoise(stopPosition, latest, noise));
  if (!hasLeft) return -1;

  let index = lastIndex - 1;
  while (index >= 0 && getDistanceM(samples[index].fix, latest) < departureM)
    index--;
  if (
    index < 0 ||
    getDistanceM(samples[index].fix, latest) <
      MIN_MOVING_SPEED_MPS * getIntervalSec(samples[index].fix, latest)
  ) {
    return -1;
  }
  while (
    index > 0 &&
    getRadialSpeedMps(latest, samples[index - 1], samples[index]) <=
      -MIN_MOVING_SPEED_MPS
  ) {
    index--;
  }
  return index;
}
