import { DAY_MS, HOUR_MS, SECOND_MS } from "@/constants/time";
import { findFireDay } from "./fire-days";
import type { CalendarSchedule, CountdownSchedule, Schedule } from "./schedule";
import {
  resolveLocalDateTime,
  resolveLocalMs,
  type TimeContext,
  type TimeZone,
} from "./time-zone";
import { getTimesOfDay, type TimesOfDay } from "./times-of-day";

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

export type FireTimeQuery = {
  /** Exclusive. */
  afterEpochMs: number;
  /** Inclusive. Unbounded by default. */
  untilEpochMs?: number;
  fireTimeCount: number;
  timeZone: TimeZone;
};

/** Returns at most `fireTimeCount` fire times, as ascending epoch milliseconds. */
export function getNextFireTimes(
  schedule: Schedule,
  query: FireTimeQuery
): number[] {
  const {
    afterEpochMs,
    untilEpochMs = Infinity,
    fireTimeCount,
    timeZone,
  } = query;
  const fireTimes =
    schedule.mode === "countdown" ?
      [getCountdownEndMs(schedule, { nowMs: afterEpochMs, timeZone })]
    : collectFireTimes(schedule, query);

  return fireTimes
    .filter((fireTime) => fireTime > afterEpochMs && fireTime <= untilEpochMs)
    .slice(0, fireTimeCount);
}

export function getCountdownEndMs(
  { date, time, countdownSeconds }: CountdownSchedule,
  { nowMs, timeZone }: TimeContext
): number {
  const startMs =
    date === null ?
      nowMs - (nowMs % SECOND_MS)
    : resolveLocalDateTime(`${date}T${time}`, timeZone);
  return startMs + countdownSeconds * SECOND_MS;
}

/**
 * Visits fire days until no later one can hold a requested time. Days are
 * merged in order, because a gap at midnight moves times into the next day.
 */
function collectFireTimes(
  schedule: CalendarSchedule,
  query: FireTimeQuery
): number[] {
  const { afterEpochMs, untilEpochMs = Infinity, fireTimeCount } = query;
  const timesOfDay = getTimesOfDay(schedule);
  const fireTimes: number[] = [];
  if (fireTimeCount < 1) return fireTimes;

  const firstDay = Math.ceil(
    (afterEpochMs - timesOfDay.lastMs - MAX_UTC_OFFSET_MS) / DAY_MS
  );
  let day = findFireDay(schedule, firstDay);
  while (day !== null) {
    const lowerBoundMs = day * DAY_MS + timesOfDay.firstMs - MAX_UTC_OFFSET_MS;
    if (lowerBoundMs > (fireTimes[fireTimeCount - 1] ?? untilEpochMs)) break;

    for (const fireTime of getFireTimesOnDay(day, timesOfDay, query)) {
      insertUnique(fireTimes, fireTime);
    }
    day = findFireDay(schedule, day + 1);
  }
  return fireTimes;
}

/** The result is unordered, and may hold duplicates, on the day of a gap. */
function getFireTimesOnDay(
  day: number,
  { firstMs, lastMs, intervalMs }: TimesOfDay,
  { afterEpochMs, fireTimeCount, timeZone }: FireTimeQuery
): number[] {
  const midnightMs = day * DAY_MS;
  const firstFireTime = resolveLocalMs(midnightMs + firstMs, timeZone);
  if (lastMs === firstMs)
    return firstFireTime > afterEpochMs ? [firstFireTime] : [];

  const lastFireTime = resolveLocalMs(midnightMs + lastMs, timeZone);
  const hasOffsetChange = lastFireTime - firstFireTime !== lastMs - firstMs;
  const fireTimes = [];

  if (hasOffsetChange) {
    for (let timeMs = firstMs; timeMs <= lastMs; timeMs += intervalMs) {
      fireTimes.push(resolveLocalMs(midnightMs + timeMs, timeZone));
    }
    return fireTimes.filter((fireTime) => fireTime > afterEpochMs);
  }

  const pastCount = Math.max(
    0,
    Math.floor((afterEpochMs - firstFireTime) / intervalMs) + 1
  );
  let fireTime = firstFireTime + pastCount * intervalMs;
  while (fireTime <= lastFireTime && fireTimes.length < fireTimeCount) {
    fireTimes.push(fireTime);
    fireTime += intervalMs;
  }
  return fireTimes;
}

function insertUnique(ascendingTimes: number[], time: number): void {
  const index =
    ascendingTimes.findLastIndex((candidate) => candidate < time) + 1;
  if (index === ascendingTimes.length) ascendingTimes.push(time);
  else if (ascendingTimes[index] !== time)
    ascendingTimes.splice(index, 0, time);
}
