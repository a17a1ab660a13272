import type { Units } from "../schemas/user";

/** Metres per kilometre or mile. */
export const METERS_PER_DISTANCE_UNIT: Record<Units, number> = {
  km: 1000,
  mi: 1609.344,
};
/** Metres per metre or foot, for heights and short distances. */
export const METERS_PER_LENGTH_UNIT: Record<Units, number> = {
  km: 1,
  mi: 0.3048,
};
/** Kilograms per kilogram or pound. */
export const KG_PER_WEIGHT_UNIT: Record<Units, number> = {
  km: 1,
  mi: 0.45359237,
};

/** Converts metres to kilometres or miles. */
export function toDistanceUnits(distanceM: number, units: Units): number {
  return distanceM / METERS_PER_DISTANCE_UNIT[units];
}

/** Converts kilometres or miles to kilometres. */
export function toKm(distance: number, units: Units): number {
  return (distance * METERS_PER_DISTANCE_UNIT[units]) / 1000;
}

/** Converts metres to metres or feet. */
export function toLengthUnits(lengthM: number, units: Units): number {
  return lengthM / METERS_PER_LENGTH_UNIT[units];
}

/** Converts seconds per kilometre to seconds per kilometre or mile. */
export function toPaceUnits(paceSecPerKm: number, units: Units): number {
  return paceSecPerKm * toKm(1, units);
}

/** Converts metres per second to km/h or mph. */
export function toSpeedUnits(speedMps: number, units: Units): number {
  return toDistanceUnits(speedMps * 3600, units);
}
