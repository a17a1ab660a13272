import type { CoachSettings } from "@roundway/core/schemas/coach-settings";
import type { Units } from "@roundway/core/schemas/user";
import { toKm } from "@roundway/core/units/conversion";

/** In kilometres or miles. */
export const COACH_INTERVALS = [0.5, 1, 2, 5];

/** Keeps the interval's number through a change of units, so that reports fall on whole kilometres or miles. */
export function adaptCoachInterval(
  settings: CoachSettings,
  units: Units,
): CoachSettings {
  const interval = COACH_INTERVALS.find((value) =>
    [value, toKm(value, "mi")].includes(settings.promptEveryKm),
  );
  return interval
    ? { ...settings, promptEveryKm: toKm(interval, units) }
    : settings;
}
