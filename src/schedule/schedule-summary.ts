import { capitalizeText, formatList } from "@/utils/text";
import { MONTHS, parseIsoDate, WEEKDAYS } from "./calendar";
import {
  type DisplayContext,
  formatDay,
  formatLocalTime,
  formatMonth,
  formatWeekday,
  type NameStyle,
} from "./format-date-time";
import { formatDuration } from "./format-duration";
import { LAST_IN_MONTH, type Schedule, type YearlySchedule } from "./schedule";
import { getTimesOfDay } from "./times-of-day";
import { getMonthsWithoutDay } from "./validate-schedule";

const ORDINAL_SUFFIXES = ["th", "st", "nd", "rd"];
const MIN_RANGE_LENGTH = 3;

/** Returns text such as "Mon–Fri 08:00" or "Last Friday of every month 17:00". */
export function formatScheduleSummary(
  schedule: Schedule,
  context: DisplayContext
): string {
  const times = formatTimesOfDay(schedule, context.uses24HourClock);

  switch (schedule.mode) {
    case "once":
      return `${formatDay(parseIsoDate(schedule.date), context)} ${times}`;
    case "weekly":
      return schedule.weekdays.length === WEEKDAYS.length ?
          `Every day ${times}`
        : `${formatNames(schedule.weekdays, formatWeekday)} ${times}`;
    case "everyNDays":
      return schedule.everyNDays === 1 ?
          `Every day ${times}`
        : `Every ${schedule.everyNDays} days ${times}`;
    case "yearlyMonth":
      return `${capitalizeText(formatYearlyDays(schedule))} ${times}`;
    case "countdown": {
      const text = `${formatDuration(schedule.countdownSeconds)} countdown`;
      return schedule.date === null ?
          text
        : `${text} from ${formatDay(parseIsoDate(schedule.date), context)} ${times}`;
    }
  }
}

/** Returns one sentence for each of `monthDays` that some of `months` lack. */
export function formatSkippedMonths(
  months: number[],
  monthDays: number[]
): string[] {
  return monthDays.flatMap((monthDay) => {
    const names = getMonthsWithoutDay(months, monthDay).map((month) =>
      formatMonth(month, "long")
    );
    if (names.length === 0) return [];
    const exception = monthDay === 29 ? ", except in leap years" : "";
    return `The ${formatOrdinal(monthDay)} skips ${formatList(names)}${exception}.`;
  });
}

/** Returns "1st" to "31st". */
export function formatOrdinal(value: number): string {
  const isTeen = value >= 11 && value <= 13;
  return `${value}${isTeen ? "th" : (ORDINAL_SUFFIXES[value % 10] ?? "th")}`;
}

function formatTimesOfDay(
  schedule: Schedule,
  uses24HourClock: boolean
): string {
  const { firstMs, lastMs } = getTimesOfDay(schedule);
  const firstTime = formatLocalTime(firstMs, uses24HourClock);
  if (!schedule.inDayRepeat || lastMs === firstMs) return firstTime;

  const lastTime = formatLocalTime(lastMs, uses24HourClock);
  return `${firstTime}–${lastTime}, every ${formatDuration(schedule.repeatIntervalMin * 60)}`;
}

function formatYearlyDays(schedule: YearlySchedule): string {
  const months =
    schedule.months.length === MONTHS.length ?
      "every month"
    : formatNames(schedule.months, formatMonth);

  return schedule.monthSubMode === "days" ?
      `${formatOrdinals(schedule.monthDays, "last day")} of ${months}`
    : `${formatOrdinals(schedule.monthWeeks, "last")} ${formatNames(schedule.weekdays, formatWeekday)} of ${months}`;
}

function formatOrdinals(values: number[], lastLabel: string): string {
  const parts = formatRanges(
    values.filter((value) => value !== LAST_IN_MONTH),
    formatOrdinal
  );
  return formatList(
    values.includes(LAST_IN_MONTH) ? [...parts, lastLabel] : parts
  );
}

function formatNames(
  values: number[],
  formatName: (value: number, style: NameStyle) => string
): string {
  const style = values.length === 1 ? "long" : "short";
  return formatRanges(values, (value) => formatName(value, style)).join(", ");
}

/** Joins consecutive ascending `values` into ranges: 1, 2, 3, 5 gives "1–3" and "5". */
function formatRanges(
  values: number[],
  formatValue: (value: number) => string
): string[] {
  const ranges: string[][] = [];
  for (const value of values) {
    if (!values.includes(value - 1)) ranges.push([]);
    ranges.at(-1)?.push(formatValue(value));
  }
  return ranges.flatMap((range) =>
    range.length < MIN_RANGE_LENGTH ? range : `${range[0]}–${range.at(-1)}`
  );
}
