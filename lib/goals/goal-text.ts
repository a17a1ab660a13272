import { roundTo } from "@roundway/core/math/numbers";
import type { Goal } from "@roundway/core/schemas/goal";
import type { Units } from "@roundway/core/schemas/user";
import { toDistanceUnits } from "@roundway/core/units/conversion";
import {
  createQuantity,
  formatApproximateDuration,
  formatNumber,
  FORMATTERS,
  type Quantity,
} from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";

/** Formats `amount`, which is in the unit of the goal's `target`, without trailing zeros. */
export function formatGoalAmount(
  { kind, activityType }: Pick<Goal, "kind" | "activityType">,
  amount: number,
  units: Units,
): Quantity {
  switch (kind) {
    case "distance": {
      const distance = toDistanceUnits(amount * 1000, units);
      const decimalCount =
        distance > 0 && distance < 0.095
          ? 2
          : Number.isInteger(roundTo(distance, 1))
            ? 0
            : 1;
      return FORMATTERS[units].formatDistance(amount * 1000, decimalCount);
    }
    case "time":
      return amount >= 1 && Math.round(amount) % 60 === 0
        ? createQuantity(formatNumber(amount / 60), i18n.t("common.unit.hours"))
        : formatApproximateDuration(amount * 60);
    case "count":
      return createQuantity(
        formatNumber(amount),
        i18n.t(`training.countUnit.${activityType ?? "any"}`, {
          count: Math.round(amount),
        }),
      );
    case "climb":
      return FORMATTERS[units].formatLength(amount);
  }
}

/** "Run 30 km a week". */
export function getGoalTitle(
  goal: Pick<Goal, "kind" | "activityType" | "period" | "target">,
  units: Units,
): string {
  const { kind, activityType, period, target } = goal;
  const values = {
    amount: formatGoalAmount(goal, target, units).text,
    period: i18n.t(`goals.perPeriod.${period}`),
  };
  if (kind === "count") return i18n.t("goals.title.count", values);
  return i18n.t(
    `goals.title.${kind === "climb" ? "climb" : "amount"}.${activityType ?? "any"}`,
    values,
  );
}
