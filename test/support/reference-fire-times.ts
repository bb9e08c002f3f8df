// A slow, literal reading of the schedule rules. It shares no code with the app.
import { DAY_MS, MINUTE_MS } from "@/constants/time";
import type { CalendarSchedule } from "@/schedule/schedule";
import type { TimeZone } from "@/schedule/time-zone";

/** Returns the first instant with the wall-clock time `localMs`, or moves it past a gap. */
export function findInstant(localMs: number, timeZone: TimeZone): number {
  const earlierMs = localMs - timeZone.getUtcOffsetMs(localMs - DAY_MS);
  const laterMs = localMs - timeZone.getUtcOffsetMs(localMs + DAY_MS);
  const instants = [earlierMs, laterMs].filter(
    (epochMs) => epochMs + timeZone.getUtcOffsetMs(epochMs) === localMs
  );
  return instants[0] ?? earlierMs;
}

/** Tests every day, and resolves every time of each matching one. */
export function scanFireTimes(
  schedule: CalendarSchedule,
  afterEpochMs: number,
  untilEpochMs: number,
  timeZone: TimeZone
): number[] {
  const fireTimes = new Set<number>();
  const firstDayMs = afterEpochMs - (afterEpochMs % DAY_MS) - DAY_MS;
  for (let dayMs = firstDayMs; dayMs < untilEpochMs + DAY_MS; dayMs += DAY_MS) {
    if (!matchesDate(schedule, new Date(dayMs))) continue;
    for (const timeMs of listTimesOfDay(schedule)) {
      fireTimes.add(findInstant(dayMs + timeMs, timeZone));
    }
  }
  return [...fireTimes]
    .filter((time) => time > afterEpochMs && time <= untilEpochMs)
    .sort((a, b) => a - b);
}

function matchesDate(schedule: CalendarSchedule, date: Date): boolean {
  const weekday = date.getUTCDay() || 7;
  if (schedule.mode === "once")
    return date.getTime() === Date.parse(schedule.date);
  if (schedule.mode === "weekly") return schedule.weekdays.includes(weekday);
  if (schedule.mode === "everyNDays") {
    const dayCount = (date.getTime() - Date.parse(schedule.startDate)) / DAY_MS;
    return dayCount >= 0 && dayCount % schedule.everyNDays === 0;
  }

  const month = date.getUTCMonth() + 1;
  if (!schedule.months.includes(month)) return false;
  const day = date.getUTCDate();
  const monthLength = new Date(
    Date.UTC(date.getUTCFullYear(), month, 0)
  ).getUTCDate();
  if (schedule.monthSubMode === "days") {
    return schedule.monthDays.some(
      (monthDay) => day === (monthDay === -1 ? monthLength : monthDay)
    );
  }
  return (
    schedule.weekdays.includes(weekday) &&
    schedule.monthWeeks.some((week) =>
      week === -1 ? day + 7 > monthLength : week === Math.ceil(day / 7)
    )
  );
}

function listTimesOfDay(schedule: CalendarSchedule): number[] {
  const parseTime = (time: string) => Date.parse(`1970-01-01T${time}Z`);
  const firstMs = parseTime(schedule.time);
  if (!schedule.inDayRepeat) return [firstMs];

  const endMs = parseTime(schedule.repeatEndTime ?? "23:59");
  const intervalMs = schedule.repeatIntervalMin * MINUTE_MS;
  const times = [];
  for (let timeMs = firstMs; timeMs <= endMs; timeMs += intervalMs) {
    times.push(timeMs);
    if (times.length === schedule.repeatCount) break;
  }
  return times;
}
