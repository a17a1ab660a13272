import { DAYS_PER_WEEK, type Weekday } from "@roundway/core/stats/calendar";
import type { CalendarPreferences } from "@/lib/i18n/date-formatter";

/** Not every browser has `getWeekInfo`. Its `firstDay` is 1 for Monday and 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & {
  getWeekInfo?(): { firstDay: number };
};

export function getCalendarPreferences(): CalendarPreferences {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();
  const firstDay =
    (new Intl.Locale(locale) as LocaleWithWeekInfo).getWeekInfo?.().firstDay ??
    1;
  return {
    languageTag: locale,
    firstWeekday: (firstDay % DAYS_PER_WEEK) as Weekday,
    uses24HourClock: !hour12,
  };
}
