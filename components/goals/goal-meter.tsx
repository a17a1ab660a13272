import type { GoalProgress } from "@roundway/core/goals/progress";
import type { Goal } from "@roundway/core/schemas/goal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { IconTile, type IconName } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/layout";
import { useUser } from "@/hooks/use-account";
import { formatGoalAmount, getGoalTitle } from "@/lib/goals/goal-text";

const KIND_ICONS: Record<Goal["kind"], IconName> = {
  distance: "map-marker-distance",
  time: "timer-outline",
  count: "calendar-check-outline",
  climb: "image-filter-hdr",
};

interface GoalMeterProps {
  goal: Omit<Goal, "id" | "updatedAt">;
  progress: GoalProgress;
  /** Shown beside the title. */
  accessory?: ReactNode;
}

/** A goal's title, bar and figures, for use inside a card. */
export function GoalMeter({
  goal,
  progress: { amount, percent, status },
  accessory,
}: GoalMeterProps): ReactNode {
  const { t } = useTranslation();
  const { units } = useUser();
  const title = getGoalTitle(goal, units);
  const isReached = status === "reached";
  const color = !goal.active ? "mutedText" : isReached ? "success" : "accent";
  const achieved = formatGoalAmount(goal, amount, units);
  const remaining = t("goals.remaining", {
    amount: formatGoalAmount(goal, goal.target - amount, units).text,
  });
  const outlook =
    status === "onTrack" && amount > 0
      ? `${remaining} · ${t("goals.onTrack")}`
      : remaining;
  return (
    <View role="group" aria-label={title} style={styles.meter}>
      <View style={styles.header}>
        <IconTile
          name={isReached ? "check-bold" : KIND_ICONS[goal.kind]}
          size={40}
        />
        <View style={styles.title}>
          <AppText variant="row">{title}</AppText>
          <AppText variant="hint" color={isReached ? color : "mutedText"}>
            {isReached ? t("goals.reached") : outlook}
          </AppText>
        </View>
        {accessory}
      </View>
      <View style={styles.figures}>
        <AppText variant="label">
          {t("goals.amountOfTarget", {
            amount: goal.kind === "time" ? achieved.text : achieved.value,
            target: formatGoalAmount(goal, goal.target, units).text,
          })}
        </AppText>
        <AppText variant="section" color={color}>
          {t("goals.percent", { percent })}
        </AppText>
      </View>
      <ProgressBar label={title} fraction={percent / 100} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  figures: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});
