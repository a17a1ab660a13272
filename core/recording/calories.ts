import type { ActivityType } from "../schemas/fields";

const FIXED_METS = { walk: 3.5, ride: 7.5 };

/** Returns MET × weight × moving hours. A run's MET is its speed in km/h, so its time cancels out. */
export function getKcal(
  activity: ActivityType,
  weightKg: number,
  distanceM: number,
  movingSec: number,
): number {
  const metHours =
    activity === "run"
      ? distanceM / 1000
      : (FIXED_METS[activity] * movingSec) / 3600;
  return metHours * weightKg;
}
