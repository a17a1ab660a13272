import {
  DAYS_PER_WEEK,
  getPeriod,
  listDates,
  shiftDate,
  type LocalDate,
} from "@roundway/core/stats/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PeriodStepper } from "@/components/stats/period-stepper";
import { Radio } from "@/components/ui/radio";
import { SPACING } from "@/constants/layout";
import { useCalendar } from "@/hooks/use-calendar";
import { DateTile } from "./date-tile";

/** Selects a day of a week. Stepping to another week keeps the weekday. */
export function DatePicker({
  value,
  onChange,
}: {
  value: LocalDate;
  onChange(date: LocalDate): void;
}): ReactNode {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const week = getPeriod("week", value, calendar.firstWeekday);
  return (
    <View style={styles.picker}>
      <PeriodStepper
        period={week}
        onStep={(direction) =>
          onChange(shiftDate(value, direction * DAYS_PER_WEEK))
        }
      />
      <View
        role="radiogroup"
        aria-label={t("schedule.editor.date")}
        style={styles.days}
      >
        {listDates(week).map((date) => (
          <Radio
            key={date}
            aria-label={calendar.formatDate(date, "full")}
            isSelected={date === value}
            onSelect={() => onChange(date)}
            style={styles.day}
          >
            <DateTile
              date={date}
              calendar={calendar}
              isFilled={date === value}
            />
          </Radio>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  // The row reaches into the gutters, so that seven targets are 44 pt wide on a 320 pt screen.
  days: { flexDirection: "row", marginHorizontal: -10 },
  day: { flex: 1, alignItems: "center" },
});
