// Calendar arithmetic without a time zone. An epoch day counts days since
// 1970-01-01, and local milliseconds count wall-clock time since its midnight.
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";

/** `month` is 1 to 12. */
export type CalendarDate = { year: number; month: number; day: number };

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** The days of a common year that precede each month. */
const DAYS_BEFORE_MONTH = [
  0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334,
];

/** Returns a remainder from 0 to `divisor` - 1, also for a negative `dividend`. */
export function getModulo(dividend: number, divisor: number): number {
  return dividend - Math.floor(dividend / divisor) * divisor;
}

export function getEpochDay(localMs: number): number {
  return Math.floor(localMs / DAY_MS);
}

/** Returns the epoch day of the 1st. A `month` above 12 continues into later years. */
export function getMonthStartDay(year: number, month: number): number {
  const fullYear = year + Math.floor((month - 1) / 12);
  const monthIndex = getModulo(month - 1, 12);
  const lastFebruaryYear = monthIndex < 2 ? fullYear - 1 : fullYear;
  const leapDayCount = countLeapYears(lastFebruaryYear) - countLeapYears(1969);
  return (
    (fullYear - 1970) * 365 +
    (DAYS_BEFORE_MONTH[monthIndex] ?? NaN) +
    leapDayCount
  );
}

/** Counts from year 1 through `lastYear`. */
function countLeapYears(lastYear: number): number {
  return (
    Math.floor(lastYear / 4) -
    Math.floor(lastYear / 100) +
    Math.floor(lastYear / 400)
  );
}

export function getMonthLength(year: number, month: number): number {
  return getMonthStartDay(year, month + 1) - getMonthStartDay(year, month);
}

export function getCalendarDate(epochDay: number): CalendarDate {
  const date = new Date(epochDay * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  };
}

/** Returns 1 for Monday to 7 for Sunday. Epoch day 0 is a Thursday. */
export function getWeekday(epochDay: number): number {
  return getModulo(epochDay + 3, 7) + 1;
}

/** Converts "YYYY-MM-DD" to an epoch day. */
export function parseIsoDate(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** Converts "HH:mm" to milliseconds since midnight. */
export function parseIsoTime(time: string): number {
  return (
    Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3, 5)) * MINUTE_MS
  );
}

/** Converts "YYYY-MM-DDTHH:mm" to local milliseconds, ignoring anything after it. */
export function parseIsoDateTime(dateTime: string): number {
  return Date.parse(`${dateTime.slice(0, 16)}:00Z`);
}

export function formatIsoDateTime(localMs: number): string {
  return new Date(localMs).toISOString().slice(0, 16);
}

export function formatIsoDate(localMs: number): string {
  return formatIsoDateTime(localMs).slice(0, 10);
}

export function formatIsoTime(localMs: number): string {
  return formatIsoDateTime(localMs).slice(11);
}
