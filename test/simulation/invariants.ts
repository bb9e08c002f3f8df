import { isDeepStrictEqual } from "node:util";
import type { RunLogEntry } from "@/db/run-log-entry";
import type { Timer, TimerDraft } from "@/db/timer";
import {
  getTimeContext,
  isEngineIdle,
  type Period,
  type Simulation,
} from "./simulation-state";
import { parseItems } from "./stored-items";
import { applyStep } from "./timer-model";

/** Each is checked before and after every event, and returns its violations. */
export const INVARIANTS = {
  "no fire time runs twice": ({ repeatedFireTimes }) => repeatedFireTimes,
  "tasks start only for a due time or Run now": ({ unexpectedStarts }) =>
    unexpectedStarts,
  "each due time is run, logged or notified": findUnreportedDueTimes,
  "each enabled timer has one alarm, at its nextFireAt, and no other timer has one":
    findWrongAlarms,
  "each nextFireAt is the time that the model expects": findWrongFireTimes,
  "nothing that was saved is lost": (simulation) => [
    ...simulation.lostItems,
    ...findChangedTimers(simulation),
  ],
} satisfies Record<string, (simulation: Simulation) => string[]>;

/** Checked once, after every fault has ended. */
export const FINAL_INVARIANTS = {
  "without faults, every run closes and the retry alarm ends":
    findUnfinishedWork,
};

function readTimers({ phone }: Simulation): Timer[] {
  return parseItems(phone.store.values.get("timers"));
}

function findUnreportedDueTimes(simulation: Simulation): string[] {
  const { period, timers } = simulation;
  if (!isEngineIdle(simulation)) return [];
  return period.dueTimes
    .filter(
      (dueTime) => timers.has(dueTime.timerId) && !isReported(dueTime, period)
    )
    .map((dueTime) => JSON.stringify(dueTime));
}

function isReported(
  dueTime: Period["dueTimes"][number],
  period: Period
): boolean {
  const { epochMs, hasStarted, kind, missedCount, timerId } = dueTime;
  if (hasStarted) return true;

  const isLogged = [...period.logEntries.values()].some(
    (entry) =>
      entry.timerId === timerId &&
      entry.kind === kind &&
      Date.parse(String(entry.firedAt)) === epochMs &&
      entry.missedCount === missedCount
  );
  const isNotified = period.notificationIds.has(`run-problem-${timerId}`);
  // A time that is skipped because the previous run is still going posts no notification.
  const mayBeSkipped =
    kind === "scheduled" && period.startedTimerIds.has(timerId);
  return isLogged || (period.hasLogError && (isNotified || mayBeSkipped));
}

function findWrongAlarms(simulation: Simulation): string[] {
  if (!isEngineIdle(simulation)) return [];
  const { timesByTimerId } = simulation.phone.alarms;
  const expectedTimes = new Map(
    readTimers(simulation)
      .filter(({ enabled }) => enabled)
      .map(({ id, nextFireAt }) => [id, Date.parse(String(nextFireAt))])
  );
  return [...new Set([...expectedTimes.keys(), ...timesByTimerId.keys()])]
    .filter((id) => !simulation.damagedTimerIds.has(id))
    .filter((id) => timesByTimerId.get(id) !== expectedTimes.get(id))
    .map(
      (id) =>
        `${id} has alarm ${timesByTimerId.get(id)}, expected ${expectedTimes.get(id)}`
    );
}

/** Compares with one more step of the model, so that a step that the engine omits shows. */
function findWrongFireTimes(simulation: Simulation): string[] {
  if (!isEngineIdle(simulation)) return [];
  const context = getTimeContext(simulation);
  const bootTimeMs = simulation.phone.clock.getBootTimeMs();

  return readTimers(simulation).flatMap(({ id, nextFireAt }) => {
    const modelTimer = simulation.timers.get(id);
    const expectedMs =
      modelTimer &&
      applyStep(modelTimer, context, bootTimeMs).timer.pending?.epochMs;
    const actualMs = nextFireAt === null ? undefined : Date.parse(nextFireAt);
    return actualMs === expectedMs ?
        []
      : `${id} has nextFireAt ${actualMs}, expected ${expectedMs}`;
  });
}

function findChangedTimers(simulation: Simulation): string[] {
  const storedTimers = readTimers(simulation);
  return [...simulation.timers.values()]
    .filter(({ draft }, index) => !matchesDraft(storedTimers[index], draft))
    .map(({ draft }) => `${draft.id} is not stored as it was saved`);
}

function matchesDraft(
  timer: Timer | undefined,
  { id, name, schedule, tasks }: TimerDraft
): boolean {
  return isDeepStrictEqual(timer, {
    ...timer,
    ...schedule,
    id,
    name,
    tasks: tasks.map((task, position) => ({ ...task, timerId: id, position })),
  });
}

function findUnfinishedWork(simulation: Simulation): string[] {
  if (!isEngineIdle(simulation)) return ["the retry alarm is still set"];
  const entries = parseItems<RunLogEntry>(
    simulation.phone.store.values.get("runLog")
  );
  return [
    ...readTimers(simulation).flatMap(({ openRuns }) => openRuns),
    ...entries.filter(({ results }) =>
      results.some(({ status }) => status === "pending")
    ),
  ].map(({ id }) => `run ${id} is unfinished`);
}
