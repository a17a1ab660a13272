import { roundTo } from "@roundway/core/math/numbers";
import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Units } from "@roundway/core/schemas/user";
import {
  toDistanceUnits,
  toLengthUnits,
  toPaceUnits,
  toSpeedUnits,
} from "@roundway/core/units/conversion";
import { i18n } from "@/lib/i18n/i18n";

export interface SpeechContext {
  units: Units;
  activity: ActivityType;
}

/** From this many metres or feet, a distance is spoken in kilometres or miles. */
const MAX_SPOKEN_LENGTH: Record<Units, number> = { km: 1000, mi: 1500 };
const FINE_LENGTH_STEP = 10;
const COARSE_LENGTH_STEP = 50;
const MAX_FINE_LENGTH = 200;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns one word of a space-separated list, or `undefined` past its end. */
export function getNumberWord(
  list: "belowTwenty" | "tens" | "ordinals",
  index: number,
): string | undefined {
  return i18n.t(`speech.number.${list}`).split(" ")[index];
}

/** Spells a non-negative integer below 60, and returns a larger one in digits. */
function spellNumber(value: number): string {
  const tens = getNumberWord("tens", Math.floor(value / 10) - 2);
  if (!tens) return getNumberWord("belowTwenty", value) ?? String(value);
  return value % 10 === 0
    ? tens
    : i18n.t("speech.number.compound", { tens, ones: spellNumber(value % 10) });
}

/** "2.45 kilometres" */
export function getDistanceText(
  distanceM: number,
  units: Units,
  decimalCount = 2,
): string {
  return i18n.t(`speech.unit.distance.${units}`, {
    count: roundTo(toDistanceUnits(distanceM, units), decimalCount),
  });
}

/** "200 metres", "650 feet" or "1.2 kilometres" */
export function getApproximateDistanceText(
  distanceM: number,
  units: Units,
): string {
  const length = toLengthUnits(distanceM, units);
  const step =
    length <= MAX_FINE_LENGTH ? FINE_LENGTH_STEP : COARSE_LENGTH_STEP;
  const count = Math.max(step, Math.round(length / step) * step);
  return count < MAX_SPOKEN_LENGTH[units]
    ? i18n.t(`speech.unit.length.${units}`, { count })
    : getDistanceText(distanceM, units, 1);
}

export function getHeightText(heightM: number, units: Units): string {
  return i18n.t(`speech.unit.length.${units}`, {
    count: Math.round(toLengthUnits(heightM, units)),
  });
}

function getTimeUnitText(
  unit: "hours" | "minutes" | "seconds",
  count: number,
  number = String(count),
): string {
  return i18n.t(`speech.unit.${unit}`, { count, number });
}

/** "12 minutes 5 seconds". From one hour, the seconds are left out. */
export function getDurationText(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = hours > 0 ? 0 : totalSec % 60;
  return joinPhrases(
    hours > 0 && getTimeUnitText("hours", hours),
    minutes > 0 && getTimeUnitText("minutes", minutes),
    (seconds > 0 || totalSec === 0) && getTimeUnitText("seconds", seconds),
  );
}

export function joinPhrases(...phrases: (string | false)[]): string {
  return phrases.filter(Boolean).join(" ");
}

export function getSpeedText(speedMps: number, units: Units): string {
  return i18n.t(`speech.unit.speed.${units}`, {
    count: roundTo(toSpeedUnits(speedMps, units), 1),
  });
}

/** "five minutes thirty-eight per kilometre", since a voice reads "5:38" as a time of day. A ride gets its speed. */
export function getPaceText(
  paceSecPerKm: number,
  { units, activity }: SpeechContext,
): string {
  if (activity === "ride") return getSpeedText(1000 / paceSecPerKm, units);
  const totalSec = Math.round(toPaceUnits(paceSecPerKm, units));
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  const time = joinPhrases(
    getTimeUnitText("minutes", minutes, spellNumber(minutes)),
    seconds > 0 &&
      (seconds < 10
        ? getTimeUnitText("seconds", seconds, spellNumber(seconds))
        : spellNumber(seconds)),
  );
  return i18n.t(`speech.unit.pace.${units}`, { time });
}
