import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import { formatCount } from "@/utils/text";
import {
  formatIsoTime,
  getCalendarDate,
  getModulo,
  getWeekday,
} from "./calendar";
import { formatDuration } from "./format-duration";
import { getLocalEpochDay, getLocalMs, type TimeContext } from "./time-zone";

const WEEKDAY_NAMES =
  "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" ");
const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " "
  );
const RELATIVE_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);
const AVERAGE_YEAR_DAYS = 365.25;

export type DisplayContext = TimeContext & { uses24HourClock: boolean };

export type NameStyle = "short" | "long";

/** `period` is "AM" or "PM", and empty on a 24-hour clock. */
export type TimeParts = { digits: string; period: string };

function formatName(name: string | undefined = "", style: NameStyle): string {
  return style === "short" ? name.slice(0, 3) : name;
}

export function formatWeekday(weekday: number, style: NameStyle): string {
  return formatName(WEEKDAY_NAMES[weekday - 1], style);
}

export function formatMonth(month: number, style: NameStyle): string {
  return formatName(MONTH_NAMES[month - 1], style);
}

export function getTimeParts(
  localMs: number,
  uses24HourClock: boolean
): TimeParts {
  const isoTime = formatIsoTime(localMs);
  if (uses24HourClock) return { digits: isoTime, period: "" };

  const hour = Math.floor(getModulo(localMs, DAY_MS) / HOUR_MS);
  return {
    digits: `${hour % 12 || 12}${isoTime.slice(2)}`,
    period: hour < 12 ? "AM" : "PM",
  };
}

/** Returns "20:05" or "8:05 PM", with a no-break space. */
export function formatLocalTime(
  localMs: number,
  uses24HourClock: boolean
): string {
  const { digits, period } = getTimeParts(localMs, uses24HourClock);
  return period ? `${digits}\u00a0${period}` : digits;
}

export function formatTime(epochMs: number, context: DisplayContext): string {
  return formatLocalTime(
    getLocalMs(epochMs, context.timeZone),
    context.uses24HourClock
  );
}

/** Returns "Mon 11 Jan" or "Monday 11 January", with the year unless it is the current one. */
export function formatDay(
  epochDay: number,
  context: TimeContext,
  style: NameStyle = "short"
): string {
  const { year, month, day } = getCalendarDate(epochDay);
  const today = getLocalEpochDay(context.nowMs, context.timeZone);
  const text = `${formatWeekday(getWeekday(epochDay), style)} ${day} ${formatMonth(month, style)}`;
  return year === getCalendarDate(today).year ? text : `${text} ${year}`;
}

function countDaysUntil(
  epochMs: number,
  { nowMs, timeZone }: TimeContext
): number {
  return (
    getLocalEpochDay(epochMs, timeZone) - getLocalEpochDay(nowMs, timeZone)
  );
}

export function isToday(epochMs: number, context: TimeContext): boolean {
  return countDaysUntil(epochMs, context) === 0;
}

/** Returns "Yesterday", "Today", "Tomorrow" or the date. */
export function formatRelativeDay(
  epochMs: number,
  context: TimeContext,
  style?: NameStyle
): string {
  return (
    RELATIVE_DAY_NAMES.get(countDaysUntil(epochMs, context)) ??
    formatDay(getLocalEpochDay(epochMs, context.timeZone), context, style)
  );
}

/** Returns `formatRelativeDay` for the middle of a sentence: "today" or "Mon 11 Jan". */
export function formatInlineDay(epochMs: number, context: TimeContext): string {
  const text = formatRelativeDay(epochMs, context);
  return RELATIVE_DAY_NAMES.has(countDaysUntil(epochMs, context)) ?
      text.toLowerCase()
    : text;
}

/** Returns "08:00" for today, and "tomorrow 08:00" or "Mon 11 Jan 08:00" otherwise. */
export function formatInlineDateTime(
  epochMs: number,
  context: DisplayContext
): string {
  const time = formatTime(epochMs, context);
  return isToday(epochMs, context) ? time : (
      `${formatInlineDay(epochMs, context)} ${time}`
    );
}

/** Returns "today at 08:00" or "Mon 11 Jan at 08:00". */
export function formatTimePhrase(
  epochMs: number,
  context: DisplayContext
): string {
  return `${formatInlineDay(epochMs, context)} at ${formatTime(epochMs, context)}`;
}

/** Returns "in 42 min", "in 3 h 5 min", "in 3 days", "in 4 months" or "in 2 years". */
export function formatTimeUntil(epochMs: number, context: TimeContext): string {
  const remainingMs = epochMs - context.nowMs;
  if (remainingMs <= 0) return "now";
  if (remainingMs < MINUTE_MS) return "in under a minute";
  if (remainingMs < DAY_MS) {
    return `in ${formatDuration(Math.ceil(remainingMs / MINUTE_MS) * 60)}`;
  }

  const dayCount = Math.max(1, countDaysUntil(epochMs, context));
  if (dayCount < 60) return `in ${formatCount(dayCount, "day")}`;
  const yearCount = dayCount / AVERAGE_YEAR_DAYS;
  return yearCount < 2 ?
      `in ${Math.round(yearCount * 12)} months`
    : `in ${Math.round(yearCount)} years`;
}
