import { clamp } from "../math/numbers";
import { MAX_TARGET_KM, MIN_TARGET_KM } from "../schemas/build-request";
import type { Units } from "../schemas/user";
import { toDistanceUnits, toKm } from "../units/conversion";

export const ROUNDING_TOLERANCE = 1e-9;

/** Rounds up to a tenth of a kilometre or mile, or to the nearest limit of a target. */
export function roundTargetKmUp(targetKm: number, units: Units): number {
  const tenths = Math.ceil(
    10 * toDistanceUnits(targetKm * 1000, units) - ROUNDING_TOLERANCE,
  );
  return clamp(toKm(tenths / 10, units), MIN_TARGET_KM, MAX_TARGET_KM);
}
