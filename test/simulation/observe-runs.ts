import {
  getTimeContext,
  incrementCount,
  type Simulation,
} from "./simulation-state";
import { applyStep, identifyFireTime, type ModelTimer } from "./timer-model";

/** Watches the platform calls that mark a dispatch step and a run's start. */
export function observeRuns(simulation: Simulation): void {
  const { phone, timers } = simulation;

  phone.onCall((name) => {
    // Only a step reads the boot time. A step that has nothing to write goes on to the alarms.
    if (name === "clock.getBootTimeMs")
      simulation.hasUncommittedStep = timers.size > 0;
    if (name === "alarms.set" || name === "alarms.cancel")
      commitStep(simulation);
  });

  phone.apps.isInstalled = async (timerId) => {
    recordStart(simulation, timerId);
    return true;
  };
}

/** Advances the model. The engine decides when a step happens, but not what is due in it. */
export function commitStep(simulation: Simulation): void {
  if (!simulation.hasUncommittedStep) return;
  simulation.hasUncommittedStep = false;

  for (const timer of simulation.timers.values()) {
    simulation.timers.set(timer.draft.id, expectDueTimes(simulation, timer));
  }
}

/** Adds what is due for `previous` to the period, and returns the advanced timer. */
export function expectDueTimes(
  simulation: Simulation,
  previous: ModelTimer
): ModelTimer {
  const { period, phone } = simulation;
  const context = getTimeContext(simulation);
  const { timer, dueTimes } = applyStep(
    previous,
    context,
    phone.clock.getBootTimeMs()
  );
  for (const dueTime of dueTimes) {
    period.dueTimes.push({
      ...dueTime,
      timerId: timer.draft.id,
      stepMs: context.nowMs,
      hasStarted: false,
    });
    incrementCount(simulation, `${dueTime.kind} due time`);
  }
  return timer;
}

function recordStart(simulation: Simulation, timerId: string): void {
  const { pendingCommands, period, startedFireTimes, timers } = simulation;
  const context = getTimeContext(simulation);
  period.startedTimerIds.add(timerId);

  const dueTime = period.dueTimes.find(
    (candidate) =>
      candidate.kind === "scheduled" &&
      candidate.timerId === timerId &&
      candidate.stepMs === context.nowMs &&
      !candidate.hasStarted
  );
  const manualRun = [...pendingCommands].find(
    ({ manualRunTimerId }) => manualRunTimerId === timerId
  );
  if (dueTime) {
    dueTime.hasStarted = true;
    incrementCount(simulation, "started run");
  } else if (manualRun) {
    pendingCommands.delete(manualRun);
    return;
  } else {
    simulation.unexpectedStarts.push(
      `${timerId} at ${new Date(context.nowMs).toISOString()}`
    );
  }

  const timer = timers.get(timerId);
  const fireTime = timer && identifyFireTime(timer, context);
  if (!fireTime) return;
  if (startedFireTimes.has(fireTime))
    simulation.repeatedFireTimes.push(fireTime);
  startedFireTimes.add(fireTime);
}
