import { MINUTE_MS } from "@/constants/time";
import type { Timer } from "@/db/timer";
import { formatIsoDateTime } from "@/schedule/calendar";
import { getLocalMs, type TimeContext } from "@/schedule/time-zone";
import { UserFacingError } from "@/utils/errors";
import { setNextFireTime } from "./next-fire";
import { getPauseEndMs, getUpcomingFireTimes } from "./upcoming-times";

export type Pause =
  { kind: "skip"; skippedFireTime: number } | { kind: "pause"; endMs: number };

/** Describes the skip or pause in force. A skip ends a minute after its fire time. */
export function getPause(timer: Timer, context: TimeContext): Pause | null {
  const endMs = getPauseEndMs(timer, context);
  if (endMs === null || endMs - context.nowMs <= MINUTE_MS) return null;

  const [fireTime] = getUpcomingFireTimes(
    { ...timer, pausedUntil: null },
    context,
    1
  );
  return fireTime === endMs - MINUTE_MS ?
      { kind: "skip", skippedFireTime: fireTime }
    : { kind: "pause", endMs };
}

/** Reports whether a fire time would remain after passing over the next one. */
export function canPauseTimer(timer: Timer, context: TimeContext): boolean {
  return timer.enabled && getUpcomingFireTimes(timer, context, 2).length === 2;
}

export function skipNextFireTime(timer: Timer, context: TimeContext): Timer {
  const [fireTime = context.nowMs] = getUpcomingFireTimes(timer, context, 1);
  const pausedUntil = formatIsoDateTime(
    getLocalMs(fireTime, context.timeZone) + MINUTE_MS
  );
  return setPausedUntil(timer, pausedUntil, context);
}

/** `pausedUntil` is a local "YYYY-MM-DDTHH:mm". Null resumes the timer. */
export function setPausedUntil(
  timer: Timer,
  pausedUntil: string | null,
  context: TimeContext
): Timer {
  if (!timer.enabled || timer.mode === "countdown") {
    throw new UserFacingError(
      "Only a repeating timer that is on can be paused."
    );
  }

  const pausedTimer = { ...timer, pausedUntil };
  const [fireTime] = getUpcomingFireTimes(pausedTimer, context, 1);
  if (fireTime === undefined) {
    throw new UserFacingError(
      "That would leave no upcoming time. Switch the timer off instead."
    );
  }
  return setNextFireTime(pausedTimer, fireTime, context);
}
