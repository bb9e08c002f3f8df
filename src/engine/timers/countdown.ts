import { SECOND_MS } from "@/constants/time";
import type { CountdownTimer, Timer } from "@/db/timer";
import { getCountdownEndMs } from "@/schedule/fire-times";
import { formatTimestamp, type TimeContext } from "@/schedule/time-zone";

export type CountdownInterval = { startMs: number; endMs: number };

/** Returns the stored interval of a waiting or running countdown, and null for other timers. */
export function getCountdownInterval(timer: Timer): CountdownInterval | null {
  if (timer.mode !== "countdown" || !timer.enabled || !timer.countdownRun)
    return null;
  const endMs = Date.parse(timer.countdownRun.endsAt);
  return { startMs: getStartMs(timer, endMs), endMs };
}

export function isCountdownRunning(timer: Timer, nowMs: number): boolean {
  const interval = getCountdownInterval(timer);
  if (interval === null) return false;
  return timer.countdownRun?.state === "running" || nowMs >= interval.startMs;
}

/** A running countdown keeps its end. A waiting one follows the time zone. */
export function getPendingEndMs(
  timer: CountdownTimer,
  context: TimeContext
): number {
  return timer.countdownRun && isCountdownRunning(timer, context.nowMs) ?
      Date.parse(timer.countdownRun.endsAt)
    : getCountdownEndMs(timer, context);
}

/** Returns the end for switching `timer` on: a start that has passed becomes now. */
export function getRestartEndMs(
  timer: CountdownTimer,
  context: TimeContext
): number {
  return Math.max(
    getCountdownEndMs(timer, context),
    getCountdownEndMs({ ...timer, date: null }, context)
  );
}

export function createCountdownRun(
  timer: CountdownTimer,
  endMs: number,
  { nowMs, timeZone }: TimeContext
): Timer["countdownRun"] {
  const isRunning =
    isCountdownRunning(timer, nowMs) || nowMs >= getStartMs(timer, endMs);
  return {
    endsAt: formatTimestamp(endMs, timeZone),
    state: isRunning ? "running" : "waiting",
  };
}

function getStartMs(timer: CountdownTimer, endMs: number): number {
  return endMs - timer.countdownSeconds * SECOND_MS;
}
