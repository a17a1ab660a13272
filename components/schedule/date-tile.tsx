import type { LocalDate } from "@roundway/core/stats/calendar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import type { Calendar } from "@/hooks/use-calendar";

const MAX_FONT_SCALE = 1.3;

/** A weekday above its day of the month. Today is in the accent colour. */
export function DateTile({
  date,
  calendar,
  isFilled,
}: {
  date: LocalDate;
  calendar: Calendar;
  isFilled: boolean;
}): ReactNode {
  const palette = usePalette();
  const highlight = isFilled
    ? "onAccent"
    : date === calendar.today
      ? "accent"
      : undefined;
  return (
    <View
      style={[styles.tile, isFilled && { backgroundColor: palette.accent }]}
    >
      <AppText
        variant="caption"
        color={highlight ?? "mutedText"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {calendar.formatDate(date, "weekday")}
      </AppText>
      <AppText
        variant="header"
        color={highlight}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {calendar.formatDate(date, "day")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET_SIZE,
    paddingVertical: 5,
    alignItems: "center",
    borderRadius: RADIUS.button,
  },
});
