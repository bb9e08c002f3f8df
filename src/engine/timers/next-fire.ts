import type { Timer } from "@/db/timer";
import { formatTimestamp, type TimeContext } from "@/schedule/time-zone";
import { createCountdownRun } from "./countdown";

/** Enables `timer` for `fireTime`. Returns the same object when nothing changes. */
export function setNextFireTime(
  timer: Timer,
  fireTime: number,
  context: TimeContext
): Timer {
  const nextFireAt = formatTimestamp(fireTime, context.timeZone);
  const countdownRun =
    timer.mode === "countdown" ?
      createCountdownRun(timer, fireTime, context)
    : null;

  const isUnchanged =
    timer.nextFireAt === nextFireAt &&
    timer.countdownRun?.state === countdownRun?.state;
  return isUnchanged ? timer : (
      { ...timer, enabled: true, nextFireAt, countdownRun }
    );
}

export function disableTimer(
  timer: Timer,
  countdownState: "finished" | "cancelled"
): Timer {
  if (!timer.enabled) return timer;
  return {
    ...timer,
    enabled: false,
    nextFireAt: null,
    pausedUntil: null,
    countdownRun: timer.countdownRun && {
      ...timer.countdownRun,
      state: countdownState,
    },
  };
}
