import { MAX_LATENESS_MS, MAX_MISSED_COUNT } from "@/constants/limits";
import type { MissedReason, RunRecord } from "@/db/run-log-entry";
import type { Timer } from "@/db/timer";
import { getNextFireTimes } from "@/schedule/fire-times";
import {
  formatCurrentTimestamp,
  formatTimestamp,
  resolveLocalDateTime,
  type TimeContext,
} from "@/schedule/time-zone";
import { getPendingEndMs } from "./countdown";
import { disableTimer, setNextFireTime } from "./next-fire";
import { getLastFiredMs, getUpcomingFireTimes } from "./upcoming-times";

export type StepContext = TimeContext & {
  bootTimeMs: number;
  generateId(): string;
};

/**
 * Moves `timer` past its due times, and adds a record to `openRuns` for the one
 * to run and for those missed. Returns the same object when nothing changes.
 */
export function advanceTimer(timer: Timer, context: StepContext): Timer {
  const correctedTimer = clearWrongLastFiredAt(timer, context);
  const pendingMs = getPendingMs(timer, context);
  if (pendingMs === null) return correctedTimer;

  if (pendingMs > context.nowMs) {
    // A clock that was set back can put an earlier time ahead of the pending one.
    const fireTime = Math.min(
      pendingMs,
      ...getUpcomingFireTimes(correctedTimer, context, 1)
    );
    return setNextFireTime(correctedTimer, fireTime, context);
  }

  const firedTimer = recordDueTimes(correctedTimer, pendingMs, context);
  const [fireTime] = getUpcomingFireTimes(firedTimer, context, 1);
  return fireTime === undefined ?
      disableTimer(firedTimer, "finished")
    : setNextFireTime(firedTimer, fireTime, context);
}

export function isTimerDue(timer: Timer, context: TimeContext): boolean {
  const pendingMs = getPendingMs(timer, context);
  return pendingMs !== null && pendingMs <= context.nowMs;
}

/** Resolves `nextFireAt` in the current zone. Returns null for a disabled timer. */
function getPendingMs(timer: Timer, context: TimeContext): number | null {
  if (timer.nextFireAt === null) return null;
  return timer.mode === "countdown" ?
      getPendingEndMs(timer, context)
    : resolveLocalDateTime(timer.nextFireAt, context.timeZone);
}

/** Left in place, a `lastFiredAt` from a wrong date would suppress times as it nears. */
function clearWrongLastFiredAt(timer: Timer, context: TimeContext): Timer {
  const isWrong =
    timer.lastFiredAt !== null && getLastFiredMs(timer, context) === null;
  return isWrong ? { ...timer, lastFiredAt: null } : timer;
}

function recordDueTimes(
  timer: Timer,
  pendingMs: number,
  context: StepContext
): Timer {
  const { nowMs, bootTimeMs, timeZone, generateId } = context;

  function getDueTimes(fromMs: number): number[] {
    const laterTimes =
      timer.mode === "countdown" ?
        []
      : getNextFireTimes(timer, {
          afterEpochMs: Math.max(pendingMs, fromMs - 1),
          untilEpochMs: nowMs,
          fireTimeCount: MAX_MISSED_COUNT - 1,
          timeZone,
        });
    return pendingMs >= fromMs ? [pendingMs, ...laterTimes] : laterTimes;
  }

  const runTime = getDueTimes(Math.max(nowMs - MAX_LATENESS_MS, bootTimeMs)).at(
    -1
  );
  const missedCount = getDueTimes(pendingMs).filter(
    (dueTime) => dueTime !== runTime
  ).length;
  const firstMissedAt = formatTimestamp(pendingMs, timeZone);
  const openRuns: RunRecord[] = [...timer.openRuns];

  if (missedCount > 0) {
    openRuns.push({
      kind: "missed",
      id: generateId(),
      firedAt: firstMissedAt,
      missedCount,
      missedReason: getMissedReason(timer, pendingMs, bootTimeMs),
    });
  }
  if (runTime === undefined) {
    return {
      ...timer,
      openRuns,
      lastRun: { firedAt: firstMissedAt, outcome: "missed" },
    };
  }

  const firedAt = formatTimestamp(runTime, timeZone);
  openRuns.push({
    kind: "scheduled",
    id: generateId(),
    firedAt,
    startedAt: formatCurrentTimestamp(context),
  });
  return { ...timer, openRuns, lastFiredAt: firedAt };
}

function getMissedReason(
  { nextFireAt }: Timer,
  pendingMs: number,
  bootTimeMs: number
): MissedReason {
  if (nextFireAt !== null && pendingMs < Date.parse(nextFireAt))
    return "timeZoneChanged";
  return pendingMs < bootTimeMs ? "deviceOff" : "notWoken";
}
