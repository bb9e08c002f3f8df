import { DAY_MS, HOUR_MS, SECOND_MS } from "@/constants/time";
import { visitFireDays } from "./fire-days";
import { insertUnique } from "./insert-unique";
import type { CalendarSchedule, CountdownSchedule, Schedule } from "./schedule";
import {
  cacheUtcOffsets,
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
  {
    afterEpochMs,
    untilEpochMs = Infinity,
    fireTimeCount,
    timeZone,
  }: FireTimeQuery
): number[] {
  if (fireTimeCount < 1) return [];
  if (schedule.mode === "countdown") {
    const endMs = getCountdownEndMs(schedule, {
      nowMs: afterEpochMs,
      timeZone,
    });
    return endMs > afterEpochMs && endMs <= untilEpochMs ? [endMs] : [];
  }
  return collectFireTimes(schedule, {
    afterEpochMs,
    untilEpochMs,
    fireTimeCount,
    timeZone: cacheUtcOffsets(timeZone),
  });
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
  query: Required<FireTimeQuery>
): number[] {
  const { afterEpochMs, untilEpochMs, fireTimeCount } = query;
  const timesOfDay = getTimesOfDay(schedule);
  // An invalid repeat has no time on any day, so the search would not end.
  if (timesOfDay.intervalMs <= 0 || timesOfDay.lastMs < timesOfDay.firstMs)
    return [];

  const fireTimes: number[] = [];
  const firstDay = Math.ceil(
    (afterEpochMs - timesOfDay.lastMs - MAX_UTC_OFFSET_MS) / DAY_MS
  );

  visitFireDays(schedule, firstDay, (day) => {
    const midnightMs = day * DAY_MS;
    addFireTimesOfDay(fireTimes, midnightMs, timesOfDay, query);
    const nextDayLowerBoundMs =
      midnightMs + DAY_MS + timesOfDay.firstMs - MAX_UTC_OFFSET_MS;
    return (
      nextDayLowerBoundMs <= (fireTimes[fireTimeCount - 1] ?? untilEpochMs)
    );
  });
  return fireTimes.slice(0, fireTimeCount);
}

function addFireTimesOfDay(
  fireTimes: number[],
  midnightMs: number,
  { firstMs, lastMs, intervalMs }: TimesOfDay,
  {
    afterEpochMs,
    untilEpochMs,
    fireTimeCount,
    timeZone,
  }: Required<FireTimeQuery>
): void {
  const firstFireTime = resolveLocalMs(midnightMs + firstMs, timeZone);
  const lastFireTime =
    lastMs === firstMs ? firstFireTime : (
      resolveLocalMs(midnightMs + lastMs, timeZone)
    );

  const hasOffsetChange = lastFireTime - firstFireTime !== lastMs - firstMs;
  if (hasOffsetChange) {
    for (let timeMs = firstMs; timeMs <= lastMs; timeMs += intervalMs) {
      const fireTime = resolveLocalMs(midnightMs + timeMs, timeZone);
      if (fireTime > afterEpochMs && fireTime <= untilEpochMs)
        insertUnique(fireTimes, fireTime);
    }
    return;
  }

  const pastCount = Math.max(
    0,
    Math.floor((afterEpochMs - firstFireTime) / intervalMs) + 1
  );
  const startMs = firstFireTime + pastCount * intervalMs;
  const endMs = Math.min(
    startMs + (fireTimeCount - 1) * intervalMs,
    lastFireTime,
    untilEpochMs
  );
  for (let fireTime = startMs; fireTime <= endMs; fireTime += intervalMs) {
    insertUnique(fireTimes, fireTime);
  }
}
