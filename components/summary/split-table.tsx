import type { Split } from "@roundway/core/analysis/splits";
import type { ActivityType } from "@roundway/core/schemas/fields";
import {
  toDistanceUnits,
  toLengthUnits,
} from "@roundway/core/units/conversion";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { useFontScale } from "@/hooks/use-font-scale";
import { formatNumber } from "@/lib/i18n/formatter";
import { formatHeartRate } from "@/lib/workout/format-metrics";

const COLLAPSED_ROW_COUNT = 12;
/** A shorter share of a kilometre or mile is labelled with its length. */
const MIN_FULL_SPLIT_SHARE = 0.995;
/** Bars grow with this power of the speed, so that a few seconds of pace are visible. */
const BAR_EXPONENT = 2;

interface SplitRowProps {
  /** The split's number, its pace, and then the columns to the right of the bar. */
  cells: string[];
  accessibilityLabel?: string;
  bar?: ReactNode;
}

function SplitRow({
  cells: [name, pace, ...details],
  accessibilityLabel,
  bar,
}: SplitRowProps): ReactNode {
  const fontScale = useFontScale();
  const variant = bar ? "label" : "caption";
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      aria-hidden={!bar}
      style={styles.row}
    >
      <AppText
        variant={variant}
        color="mutedText"
        style={{ minWidth: 34 * fontScale }}
      >
        {name}
      </AppText>
      <AppText
        variant={bar ? "row" : "caption"}
        color={bar ? "text" : "mutedText"}
        style={{ minWidth: 46 * fontScale }}
      >
        {pace}
      </AppText>
      <View style={styles.track}>{bar}</View>
      {details.map((text, index) => (
        <AppText
          key={index}
          variant={variant}
          color="mutedText"
          style={[styles.detail, { minWidth: 34 * fontScale }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function SplitTable({
  splits,
  activity,
}: {
  splits: readonly Split[];
  activity: ActivityType;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { units, formatPaceOrSpeed, getUnitLabel } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFull = (split: Split): boolean =>
    toDistanceUnits(split.distanceM, units) >= MIN_FULL_SPLIT_SHARE;
  const getBestPace = (candidates: readonly Split[]): number =>
    Math.min(...candidates.map((split) => split.paceSecPerKm));
  const bestPaceSecPerKm = getBestPace(splits);
  const bestFullPaceSecPerKm = getBestPace(splits.filter(isFull));
  const bestSplit = splits.find(
    (split) => split.paceSecPerKm === bestFullPaceSecPerKm,
  );
  const detailColumns = [
    {
      title: t("workout.summary.elevationShort"),
      unit: getUnitLabel("length"),
      isShown: splits.some((split) => split.elevationChangeM !== null),
      formatCell({ elevationChangeM }: Split): string {
        const change = Math.round(toLengthUnits(elevationChangeM ?? 0, units));
        return `${change > 0 ? "+" : ""}${formatNumber(change)}`;
      },
    },
    {
      title: t("workout.metric.bpm"),
      unit: t("workout.metric.bpm"),
      isShown: splits.some((split) => split.avgHr !== null),
      formatCell: (split: Split) => formatHeartRate(split.avgHr).value,
    },
  ].filter(({ isShown }) => isShown);

  function renderSplit(split: Split, index: number): ReactNode {
    const name = isFull(split)
      ? String(index + 1)
      : formatNumber(toDistanceUnits(split.distanceM, units), 2);
    const pace = formatPaceOrSpeed(activity, 1000 / split.paceSecPerKm);
    const details = detailColumns.map(
      ({ formatCell, unit }) => `${formatCell(split)} ${unit}`,
    );
    const widthPct =
      100 * (bestPaceSecPerKm / split.paceSecPerKm) ** BAR_EXPONENT;
    return (
      <SplitRow
        key={index}
        cells={[
          name,
          pace.value,
          ...detailColumns.map(({ formatCell }) => formatCell(split)),
        ]}
        accessibilityLabel={t("workout.summary.splitLabel", {
          split: name,
          value: [pace.text, ...details].join(", "),
        })}
        bar={
          <View
            style={[
              styles.bar,
              { width: `${widthPct}%`, backgroundColor: palette.accent },
              split !== bestSplit && styles.slowerBar,
            ]}
          />
        }
      />
    );
  }

  return (
    <View style={styles.table}>
      <SplitRow
        cells={[
          getUnitLabel("distance"),
          getUnitLabel(activity === "ride" ? "speed" : "pace"),
          ...detailColumns.map(({ title }) => title),
        ]}
      />
      {splits
        .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
        .map(renderSplit)}
      {splits.length > COLLAPSED_ROW_COUNT && !isExpanded && (
        <Button
          variant="text"
          label={t("workout.summary.allSplits", { count: splits.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  track: { flex: 1 },
  bar: { height: 18, minWidth: 4, borderRadius: 5 },
  slowerBar: { opacity: 0.45 },
  detail: { textAlign: "right" },
});
