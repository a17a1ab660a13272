import type { Period } from "@roundway/core/stats/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { RoundButton } from "@/components/ui/round-button";
import { SPACING } from "@/constants/layout";
import { useCalendar } from "@/hooks/use-calendar";

interface PeriodStepperProps {
  period: Period;
  hasNext?: boolean;
  onStep(direction: -1 | 1): void;
}

export function PeriodStepper({
  period,
  hasNext = true,
  onStep,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const { today, getPeriodName, formatPeriod } = useCalendar();
  const name = getPeriodName(period, today);
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="chevron-left"
        label={t(`training.calendar.earlier.${period.kind}`)}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="header" isCentered>
          {name ?? formatPeriod(period)}
        </AppText>
        {name !== null && (
          <AppText variant="hint" color="mutedText" isCentered>
            {formatPeriod(period)}
          </AppText>
        )}
      </View>
      <RoundButton
        icon="chevron-right"
        label={t(`training.calendar.next.${period.kind}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flex: 1 },
});
