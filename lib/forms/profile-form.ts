import { clamp, roundTo } from "@roundway/core/math/numbers";
import {
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  type Units,
} from "@roundway/core/schemas/user";
import { KG_PER_WEIGHT_UNIT } from "@roundway/core/units/conversion";
import { z } from "zod";
import { FORMATTERS } from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import { createDecimalFieldSchema, nameFieldSchema } from "./field-schemas";

export type ProfileFormInput = { displayName: string; weight: string };
export type ProfileFormOutput = { displayName: string; weightKg: number };

/** The weight is typed in kilograms or pounds, by `units`. */
export function createProfileFormSchema(
  units: Units,
): z.ZodType<ProfileFormOutput, ProfileFormInput> {
  const unitKg = KG_PER_WEIGHT_UNIT[units];
  const unit = FORMATTERS[units].getUnitLabel("weight");
  const min = Math.floor(MIN_WEIGHT_KG / unitKg);
  const max = Math.ceil(MAX_WEIGHT_KG / unitKg);
  return z
    .object({
      displayName: nameFieldSchema,
      weight: createDecimalFieldSchema(
        { min, max, unitLabel: unit },
        i18n.t("account.profile.weightRange", { min, max, unit }),
      ),
    })
    .transform(({ displayName, weight }) => ({
      displayName,
      weightKg: clamp(
        roundTo(weight * unitKg, 2),
        MIN_WEIGHT_KG,
        MAX_WEIGHT_KG,
      ),
    }));
}
