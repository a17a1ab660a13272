import type { Weekday } from "@roundway/core/stats/calendar";
import {
  getCalendars,
  getLocales,
  Weekday as ExpoWeekday,
} from "expo-localization";
import type { CalendarPreferences } from "@/lib/i18n/date-formatter";

export function getCalendarPreferences(): CalendarPreferences {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag: getLocales()[0].languageTag,
    firstWeekday: ((firstWeekday ?? ExpoWeekday.MONDAY) -
      ExpoWeekday.SUNDAY) as Weekday,
    uses24HourClock: uses24hourClock ?? true,
  };
}
