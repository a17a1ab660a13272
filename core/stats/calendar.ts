import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import type { Goal } from "../schemas/goal";

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** A calendar date as YYYY-MM-DD, without a time zone. String order is date order. */
export type LocalDate = string;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export type PeriodKind = Goal["period"];

export interface Period {
  kind: PeriodKind;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Returns the date of `time` in the device's time zone. */
export function getLocalDate(time: number | Date): LocalDate {
  return formatISO(time, { representation: "date" });
}

/** Returns the device's local time minus UTC at `timeMs`. */
export function getUtcOffsetMin(timeMs: number): number {
  // Unlike negation, subtraction never gives -0.
  return 0 - new Date(timeMs).getTimezoneOffset();
}

/** Returns the date, and the time as HH:MM, that clocks at `utcOffsetMin` showed at `timeMs`. */
export function getWallClock(
  timeMs: number,
  utcOffsetMin: number = getUtcOffsetMin(timeMs),
): { date: LocalDate; time: string } {
  const text = new Date(timeMs + utcOffsetMin * MS_PER_MINUTE).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Counts the dates from `firstDate` to `lastDate`, both included. */
export function countDays(firstDate: LocalDate, lastDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
}

function addPeriods(kind: PeriodKind, start: Date, periodCount: number): Date {
  return kind === "week"
    ? addDays(start, periodCount * DAYS_PER_WEEK)
    : addMonths(start, periodCount);
}

function createPeriod(kind: PeriodKind, start: Date): Period {
  return {
    kind,
    firstDate: getLocalDate(start),
    lastDate: getLocalDate(addDays(addPeriods(kind, start, 1), -1)),
  };
}

/** Returns the week or month that contains `date`. */
export function getPeriod(
  kind: PeriodKind,
  date: LocalDate,
  firstWeekday: Weekday,
): Period {
  const day = parseISO(date);
  return createPeriod(
    kind,
    kind === "week"
      ? startOfWeek(day, { weekStartsOn: firstWeekday })
      : startOfMonth(day),
  );
}

export function shiftPeriod(
  { kind, firstDate }: Period,
  periodCount: number,
): Period {
  return createPeriod(kind, addPeriods(kind, parseISO(firstDate), periodCount));
}

export function isInPeriod(
  date: LocalDate,
  { firstDate, lastDate }: Period,
): boolean {
  return date >= firstDate && date <= lastDate;
}

export function listDates({ firstDate, lastDate }: Period): LocalDate[] {
  return Array.from({ length: countDays(firstDate, lastDate) }, (_, index) =>
    shiftDate(firstDate, index),
  );
}
