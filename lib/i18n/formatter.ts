import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Units } from "@roundway/core/schemas/user";
import {
  KG_PER_WEIGHT_UNIT,
  toDistanceUnits,
  toLengthUnits,
  toPaceUnits,
  toSpeedUnits,
} from "@roundway/core/units/conversion";
import { formatDuration } from "@roundway/core/units/duration";
import { i18n } from "./i18n";

/** A measurement for display: `value` and `unit` for separate styling, `text` for a sentence. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export interface LabeledQuantity {
  label: string;
  quantity: Quantity;
}

export const MISSING_VALUE = "–";
/** Below this speed a pace exceeds an hour per kilometre and says nothing. */
const MIN_PACE_SPEED_MPS = 0.28;

const numberFormats = [0, 1, 2].map(
  (digitCount) =>
    new Intl.NumberFormat(i18n.language, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

export function formatNumber(
  value: number,
  decimalCount: 0 | 1 | 2 = 0,
): string {
  // Adding zero turns a rounded -0 into 0.
  return numberFormats[decimalCount].format(
    Number(value.toFixed(decimalCount)) + 0,
  );
}

export function createQuantity(value: string, unit = ""): Quantity {
  return { value, unit, text: unit ? `${value} ${unit}` : value };
}

/** Formats a duration to the minute: "47 min" or "1 h 05 min". */
export function formatApproximateDuration(durationSec: number): Quantity {
  const totalMin = Math.round(durationSec / 60);
  const minutes = String(totalMin % 60);
  const value =
    totalMin < 60
      ? minutes
      : `${Math.floor(totalMin / 60)} ${i18n.t("common.unit.hours")} ${minutes.padStart(2, "0")}`;
  return createQuantity(value, i18n.t("common.unit.minutes"));
}

type Dimension = "distance" | "length" | "pace" | "speed" | "weight";

/** Formats metric values in one unit system. */
export interface Formatter {
  units: Units;
  getUnitLabel(dimension: Dimension): string;
  /** Kilometres or miles. */
  formatDistance(distanceM: number, decimalCount?: 0 | 1 | 2): Quantity;
  /** Metres or feet. */
  formatLength(lengthM: number): Quantity;
  formatPace(paceSecPerKm: number | null): Quantity;
  formatSpeed(speedMps: number | null): Quantity;
  /** Speed on a ride, pace on foot. */
  formatPaceOrSpeed(activity: ActivityType, speedMps: number | null): Quantity;
  formatWeight(weightKg: number): Quantity;
}

function createFormatter(units: Units): Formatter {
  const getUnitLabel = (dimension: Dimension): string =>
    i18n.t(`common.unit.${dimension}.${units}`);
  const formatPace: Formatter["formatPace"] = (paceSecPerKm) =>
    createQuantity(
      paceSecPerKm === null
        ? MISSING_VALUE
        : formatDuration(toPaceUnits(paceSecPerKm, units)),
      getUnitLabel("pace"),
    );
  const formatSpeed: Formatter["formatSpeed"] = (speedMps) =>
    createQuantity(
      speedMps === null
        ? MISSING_VALUE
        : formatNumber(toSpeedUnits(speedMps, units), 1),
      getUnitLabel("speed"),
    );
  return {
    units,
    getUnitLabel,
    formatPace,
    formatSpeed,
    formatDistance: (distanceM, decimalCount = 2) =>
      createQuantity(
        formatNumber(toDistanceUnits(distanceM, units), decimalCount),
        getUnitLabel("distance"),
      ),
    formatLength: (lengthM) =>
      createQuantity(
        formatNumber(toLengthUnits(lengthM, units)),
        getUnitLabel("length"),
      ),
    formatPaceOrSpeed: (activity, speedMps) =>
      activity === "ride"
        ? formatSpeed(speedMps)
        : formatPace(
            speedMps !== null && speedMps >= MIN_PACE_SPEED_MPS
              ? 1000 / speedMps
              : null,
          ),
    formatWeight: (weightKg) =>
      createQuantity(
        String(Number((weightKg / KG_PER_WEIGHT_UNIT[units]).toFixed(1))),
        getUnitLabel("weight"),
      ),
  };
}

export const FORMATTERS: Record<Units, Formatter> = {
  km: createFormatter("km"),
  mi: createFormatter("mi"),
};
