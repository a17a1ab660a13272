import {
  createQuantity,
  formatNumber,
  MISSING_VALUE,
  type Quantity,
} from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";

export function formatHeartRate(bpm: number | null): Quantity {
  return createQuantity(
    bpm === null ? MISSING_VALUE : formatNumber(bpm),
    i18n.t("workout.metric.bpm"),
  );
}

export function formatKcal(kcal: number): Quantity {
  return createQuantity(formatNumber(kcal), i18n.t("workout.metric.kcal"));
}
