import {
  MAX_PACE_SEC_PER_KM,
  MIN_PACE_SEC_PER_KM,
  type ActivityType,
} from "@roundway/core/schemas/fields";
import type { Units } from "@roundway/core/schemas/user";
import { toSpeedUnits } from "@roundway/core/units/conversion";
import {
  convertSpeedToPace,
  parsePace,
} from "@roundway/core/units/target-pace";
import { z } from "zod";
import { FORMATTERS, type Quantity } from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import { createDecimalFieldSchema } from "./field-schemas";

const MIN_FOOT_PACE_SEC_PER_KM = 120;

/** Formats a stored target as it was typed: a speed for a ride, otherwise a pace. */
export function formatTargetPace(
  paceSecPerKm: number,
  activity: ActivityType,
  units: Units,
): Quantity {
  return FORMATTERS[units].formatPaceOrSpeed(activity, 1000 / paceSecPerKm);
}

function createSpeedFieldSchema(units: Units): z.ZodType<number, string> {
  const min = Math.ceil(toSpeedUnits(1000 / MAX_PACE_SEC_PER_KM, units));
  const max = Math.floor(toSpeedUnits(1000 / MIN_PACE_SEC_PER_KM, units));
  const unit = FORMATTERS[units].getUnitLabel("speed");
  return createDecimalFieldSchema(
    { min, max, unitLabel: unit },
    i18n.t("training.pace.speedRange", { min, max, unit }),
  ).transform((speed) => convertSpeedToPace(speed, units));
}

/** Turns a typed pace, or a ride's speed, into seconds per kilometre or an issue in the user's words. */
export function createPaceFieldSchema(
  activity: ActivityType,
  units: Units,
): z.ZodType<number, string> {
  if (activity === "ride") return createSpeedFieldSchema(units);
  const { formatPace } = FORMATTERS[units];
  return z.string().transform((text, context) => {
    const result = parsePace(text, units);
    if ("error" in result)
      context.addIssue(i18n.t(`training.pace.${result.error}`));
    else if (
      result.paceSecPerKm < MIN_FOOT_PACE_SEC_PER_KM ||
      result.paceSecPerKm > MAX_PACE_SEC_PER_KM
    )
      context.addIssue(
        i18n.t("training.pace.paceRange", {
          min: formatPace(MIN_FOOT_PACE_SEC_PER_KM).value,
          max: formatPace(MAX_PACE_SEC_PER_KM).text,
        }),
      );
    else return result.paceSecPerKm;
    return z.NEVER;
  });
}
