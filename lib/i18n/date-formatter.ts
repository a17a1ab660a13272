import {
  countDays,
  isInPeriod,
  shiftPeriod,
  type LocalDate,
  type Period,
  type Weekday,
} from "@roundway/core/stats/calendar";
import { i18n } from "./i18n";

/** The device's regional settings. */
export interface CalendarPreferences {
  languageTag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

/** For a device in another language: English names in the day-first order that most regions use. */
const FALLBACK_LOCALE = "en-GB";

const DATE_STYLES = {
  weekday: { weekday: "short" },
  day: { day: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  month: { month: "short" },
  monthYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const NEARBY_DAY_NAMES = ["yesterday", "today", "tomorrow"] as const;

export interface DateFormatter extends CalendarPreferences {
  formatDate(date: LocalDate, style: DateStyle): string;
  /** `time` is HH:MM. */
  formatTime(time: string): string;
  /** "Tomorrow at 07:00" or "Sat 9 Jan at 07:00", with the year if that is not the year of `today`. */
  formatDateTime(
    wallClock: { date: LocalDate; time: string },
    today: LocalDate,
  ): string;
  formatPeriod(period: Period): string;
  /** "4 Jan" for a week, "Jan" for a month. */
  formatPeriodStart(period: Period): string;
  /** "This week", "Last month" and the like, or `null` for a period further away. */
  getPeriodName(period: Period, today: LocalDate): string | null;
}

export function createDateFormatter(
  preferences: CalendarPreferences,
): DateFormatter {
  const { languageTag, uses24HourClock } = preferences;
  const locale = languageTag.startsWith(i18n.language)
    ? languageTag
    : FALLBACK_LOCALE;
  const formats: Partial<Record<DateStyle | "time", Intl.DateTimeFormat>> = {};
  // Dates and times are wall-clock values. Reading and printing them as UTC keeps the device's zone out.
  const createFormat = (
    options: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  const formatDate: DateFormatter["formatDate"] = (date, style) =>
    (formats[style] ??= createFormat(DATE_STYLES[style])).format(
      Date.parse(date),
    );
  const formatTime: DateFormatter["formatTime"] = (time) =>
    uses24HourClock
      ? time
      : (formats.time ??= createFormat({
          hour: "numeric",
          minute: "2-digit",
          hourCycle: "h12",
        })).format(Date.parse(`1970-01-01T${time}:00Z`));

  return {
    ...preferences,
    formatDate,
    formatTime,
    formatDateTime({ date, time }, today) {
      const name = NEARBY_DAY_NAMES[countDays(today, date)];
      const isSameYear = date.slice(0, 4) === today.slice(0, 4);
      return i18n.t("training.calendar.dateAndTime", {
        date: name
          ? i18n.t(`training.calendar.${name}`)
          : formatDate(date, isSameYear ? "weekdayDayMonth" : "dayMonthYear"),
        time: formatTime(time),
      });
    },
    formatPeriod: ({ kind, firstDate, lastDate }) =>
      kind === "month"
        ? formatDate(firstDate, "monthYear")
        : `${formatDate(firstDate, "dayMonth")} – ${formatDate(lastDate, "dayMonthYear")}`,
    formatPeriodStart: ({ kind, firstDate }) =>
      formatDate(firstDate, kind === "week" ? "dayMonth" : "month"),
    getPeriodName(period, today) {
      const relation = (["next", "current", "previous"] as const).find(
        (_, index) => isInPeriod(today, shiftPeriod(period, index - 1)),
      );
      return relation
        ? i18n.t(`training.calendar.${relation}.${period.kind}`)
        : null;
    },
  };
}
