import { HOUR_MS } from "@/constants/time";
import type { Timer } from "@/db/timer";
import { getNextFireTimes } from "@/schedule/fire-times";
import { isSameSchedule, type Schedule } from "@/schedule/schedule";
import { resolveLocalDateTime, type TimeContext } from "@/schedule/time-zone";
import { getPendingEndMs } from "./countdown";

/** The widest difference between two time zones. */
const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;

/** Returns the next fire times of `timer`, without those that ran or are paused. */
export function getUpcomingFireTimes(
  timer: Timer,
  context: TimeContext,
  fireTimeCount: number
): number[] {
  const { nowMs, timeZone } = context;
  if (timer.mode === "countdown") {
    return [getPendingEndMs(timer, context)].filter((endMs) => endMs > nowMs);
  }

  const afterEpochMs = Math.max(
    nowMs,
    getLastFiredMs(timer, context) ?? -Infinity,
    (getPauseEndMs(timer, context) ?? -Infinity) - 1
  );
  return getNextFireTimes(timer, { afterEpochMs, fireTimeCount, timeZone });
}

/** Returns the fire times that saving a valid `schedule` over `storedTimer` would give. */
export function previewFireTimes(
  schedule: Schedule,
  storedTimer: Timer | undefined,
  context: TimeContext,
  fireTimeCount: number
): number[] {
  const { nowMs: afterEpochMs, timeZone } = context;
  return storedTimer && isSameSchedule(storedTimer, schedule) ?
      getUpcomingFireTimes(storedTimer, context, fireTimeCount)
    : getNextFireTimes(schedule, { afterEpochMs, fireTimeCount, timeZone });
}

/**
 * Resolves the local time that last ran in the current zone. Returns null when
 * it is further ahead than travel explains: a wrong date was then corrected.
 */
export function getLastFiredMs(
  timer: Timer,
  { nowMs, timeZone }: TimeContext
): number | null {
  if (timer.lastFiredAt === null) return null;
  const lastFiredMs = resolveLocalDateTime(timer.lastFiredAt, timeZone);
  return lastFiredMs - nowMs > MAX_ZONE_DIFFERENCE_MS ? null : lastFiredMs;
}

/** Returns when the timer's skip or pause ends, or null when none is in force. */
export function getPauseEndMs(
  timer: Timer,
  { nowMs, timeZone }: TimeContext
): number | null {
  if (timer.pausedUntil === null) return null;
  const pauseEndMs = resolveLocalDateTime(timer.pausedUntil, timeZone);
  return pauseEndMs > nowMs ? pauseEndMs : null;
}
