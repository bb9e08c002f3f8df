// What a timer should do, from the user's commands and the clock alone.
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import type { TimerDraft } from "@/db/timer";
import type { CountdownSchedule } from "@/schedule/schedule";
import type { TimeContext } from "@/schedule/time-zone";
import { findInstant, scanFireTimes } from "@test/support/reference-fire-times";

// The app's constants are not imported, so that a wrong change to one fails a test.
const MAX_LATENESS_MS = 15 * MINUTE_MS;
const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;

/** The scan widens until it finds a time. The last range reaches any 29 February. */
const SCAN_DAY_COUNTS = [1, 10, 100, 400, 3000];

export type ModelTimer = {
  draft: TimerDraft;
  /** Increases whenever local times that have run may run again. */
  revision: number;
  /** Null while disabled. */
  pending: { epochMs: number; localMs: number } | null;
  lastRunLocalMs: number | null;
  pauseEndLocalMs: number | null;
  isCountdownRunning: boolean;
};

export type DueTime = {
  kind: "scheduled" | "missed";
  epochMs: number;
  missedCount?: number;
};

export function saveDraft(
  previous: ModelTimer | undefined,
  draft: TimerDraft,
  context: TimeContext
): ModelTimer {
  const keepsSchedule =
    previous !== undefined &&
    JSON.stringify(previous.draft.schedule) === JSON.stringify(draft.schedule);
  const timer =
    keepsSchedule ?
      { ...previous, draft }
    : {
        draft,
        revision: (previous?.revision ?? 0) + 1,
        pending: null,
        lastRunLocalMs: null,
        pauseEndLocalMs: null,
        isCountdownRunning: false,
      };
  if (draft.tasks.length === 0) return disableTimer(timer);
  if (keepsSchedule && previous.draft.tasks.length > 0) return timer;
  return setPendingTime(timer, findNextTime(timer, context), context);
}

export function disableTimer(timer: ModelTimer): ModelTimer {
  return {
    ...timer,
    pending: null,
    pauseEndLocalMs: null,
    isCountdownRunning: false,
  };
}

export function enableTimer(
  timer: ModelTimer,
  context: TimeContext
): ModelTimer {
  if (timer.pending) return timer;
  const { schedule } = timer.draft;
  const epochMs =
    schedule.mode === "countdown" ?
      Math.max(
        getCountdownEndMs(schedule, context),
        getCountdownEndMs({ ...schedule, date: null }, context)
      )
    : findNextTime(timer, context);
  return setPendingTime(timer, epochMs, context);
}

export function skipNextTime(
  timer: ModelTimer,
  context: TimeContext
): ModelTimer {
  const epochMs = findNextTime(timer, context) ?? context.nowMs;
  return setPauseEnd(timer, getLocalMs(epochMs, context) + MINUTE_MS, context);
}

export function setPauseEnd(
  timer: ModelTimer,
  pauseEndLocalMs: number | null,
  context: TimeContext
): ModelTimer {
  const pausedTimer = { ...timer, pauseEndLocalMs };
  return setPendingTime(
    pausedTimer,
    findNextTime(pausedTimer, context),
    context
  );
}

/** Returns the timer after a dispatch step, and what that step has to run or log as missed. */
export function applyStep(
  previous: ModelTimer,
  context: TimeContext,
  bootTimeMs: number
): { timer: ModelTimer; dueTimes: DueTime[] } {
  const { nowMs, timeZone } = context;
  const { schedule } = previous.draft;
  let timer =
    hasRunOnWrongDate(previous, context) ?
      { ...previous, lastRunLocalMs: null, revision: previous.revision + 1 }
    : previous;

  const pendingMs = resolvePendingTime(timer, context);
  if (pendingMs === null) return { timer, dueTimes: [] };
  if (pendingMs > nowMs) {
    const nextMs =
      schedule.mode === "countdown" ? null : findNextTime(timer, context);
    return {
      timer: setPendingTime(
        timer,
        Math.min(pendingMs, nextMs ?? Infinity),
        context
      ),
      dueTimes: [],
    };
  }

  const laterTimes =
    schedule.mode === "countdown" ?
      []
    : scanFireTimes(schedule, pendingMs, nowMs, timeZone);
  const latestMs = laterTimes.at(-1) ?? pendingMs;
  const runsLatest =
    nowMs - latestMs <= MAX_LATENESS_MS && latestMs >= bootTimeMs;
  const missedCount = laterTimes.length + (runsLatest ? 0 : 1);

  const dueTimes: DueTime[] = [];
  if (missedCount > 0)
    dueTimes.push({ kind: "missed", epochMs: pendingMs, missedCount });
  if (runsLatest) {
    dueTimes.push({ kind: "scheduled", epochMs: latestMs });
    timer = { ...timer, lastRunLocalMs: getLocalMs(latestMs, context) };
  }
  const nextMs =
    schedule.mode === "countdown" ? null : findNextTime(timer, context);
  return { timer: setPendingTime(timer, nextMs, context), dueTimes };
}

/** Names the fire time that a run starting now belongs to. Null for a countdown. */
export function identifyFireTime(
  { draft, revision }: ModelTimer,
  context: TimeContext
): string | null {
  const { nowMs, timeZone } = context;
  if (draft.schedule.mode === "countdown") return null;
  const epochMs = scanFireTimes(
    draft.schedule,
    nowMs - DAY_MS,
    nowMs,
    timeZone
  ).at(-1);
  if (epochMs === undefined) return null;
  const localTime = new Date(getLocalMs(epochMs, context)).toISOString();
  return `${localTime.slice(0, 16)} of ${draft.id}, revision ${revision}`;
}

function findNextTime(timer: ModelTimer, context: TimeContext): number | null {
  const { nowMs, timeZone } = context;
  const { draft, lastRunLocalMs, pauseEndLocalMs } = timer;
  if (draft.schedule.mode === "countdown") {
    const endMs = getCountdownEndMs(draft.schedule, context);
    return endMs > nowMs ? endMs : null;
  }

  let afterMs = nowMs;
  if (lastRunLocalMs !== null && !hasRunOnWrongDate(timer, context))
    afterMs = Math.max(afterMs, findInstant(lastRunLocalMs, timeZone));
  if (pauseEndLocalMs !== null)
    afterMs = Math.max(afterMs, findInstant(pauseEndLocalMs, timeZone) - 1);

  for (const dayCount of SCAN_DAY_COUNTS) {
    const untilMs = afterMs + dayCount * DAY_MS;
    const [epochMs] = scanFireTimes(draft.schedule, afterMs, untilMs, timeZone);
    if (epochMs !== undefined) return epochMs;
  }
  return null;
}

/** A pending time keeps its local time in a new zone, unless it ends a running countdown. */
function resolvePendingTime(
  timer: ModelTimer,
  context: TimeContext
): number | null {
  const { draft, pending } = timer;
  if (!pending) return null;
  if (draft.schedule.mode !== "countdown")
    return findInstant(pending.localMs, context.timeZone);
  return hasCountdownStarted(timer, pending.epochMs, context) ?
      pending.epochMs
    : getCountdownEndMs(draft.schedule, context);
}

function setPendingTime(
  timer: ModelTimer,
  epochMs: number | null,
  context: TimeContext
): ModelTimer {
  if (epochMs === null) return disableTimer(timer);
  return {
    ...timer,
    pending: { epochMs, localMs: getLocalMs(epochMs, context) },
    isCountdownRunning: hasCountdownStarted(timer, epochMs, context),
  };
}

function hasCountdownStarted(
  { draft: { schedule }, isCountdownRunning }: ModelTimer,
  endMs: number,
  { nowMs }: TimeContext
): boolean {
  if (schedule.mode !== "countdown") return false;
  return (
    isCountdownRunning || nowMs >= endMs - schedule.countdownSeconds * SECOND_MS
  );
}

function getCountdownEndMs(
  { date, time, countdownSeconds }: CountdownSchedule,
  { nowMs, timeZone }: TimeContext
): number {
  const startMs =
    date === null ?
      Math.floor(nowMs / SECOND_MS) * SECOND_MS
    : findInstant(Date.parse(`${date}T${time}Z`), timeZone);
  return startMs + countdownSeconds * SECOND_MS;
}

function hasRunOnWrongDate(
  { lastRunLocalMs }: ModelTimer,
  { nowMs, timeZone }: TimeContext
): boolean {
  return (
    lastRunLocalMs !== null &&
    findInstant(lastRunLocalMs, timeZone) - nowMs > MAX_ZONE_DIFFERENCE_MS
  );
}

function getLocalMs(epochMs: number, { timeZone }: TimeContext): number {
  return epochMs + timeZone.getUtcOffsetMs(epochMs);
}
