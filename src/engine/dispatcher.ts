import type { Repository } from "@/db/repository";
import type { Timer } from "@/db/timer";
import type { Platform } from "@/platform/platform";
import { ignoreError } from "@/utils/errors";
import { createObservable, type Observable } from "@/utils/observable";
import type { SerialQueue } from "@/utils/serial-queue";
import { isPermissionGranted } from "./permission-statuses";
import type { ProblemNotifier } from "./problem-notifier";
import type { RunManager } from "./runs/run-manager";
import type { Scheduler } from "./scheduler";
import { readTimeContext } from "./time-context";
import { advanceTimer } from "./timers/advance-timer";

export type Dispatcher = {
  /**
   * The idempotent step behind every system event: handles the due timers and
   * sets every alarm. Resolves once the runs have started, and never rejects.
   */
  dispatchDueTimers(): Promise<void>;
  /** Applies a change to the stored timers, followed by a step that sets their alarms. */
  applyChange<Result>(change: () => Promise<Result>): Promise<Result>;
  /** Increases after each step, and so after each clock or zone change. */
  stepCount: Observable<number>;
};

type Dependencies = {
  platform: Platform;
  timers: Repository<Timer>;
  /** Serializes everything that writes `timers`. */
  timerQueue: SerialQueue;
  scheduler: Scheduler;
  runManager: RunManager;
  problemNotifier: ProblemNotifier;
};

export function createDispatcher({
  platform,
  timers,
  timerQueue,
  scheduler,
  runManager,
  problemNotifier,
}: Dependencies): Dispatcher {
  const { alarms, clock, generateId, permissions } = platform;
  const stepCount = createObservable(0);
  let hasPreviousStepFailed = false;

  async function handleDueTimers(): Promise<void> {
    const previousTimers = await timers.read();
    const context = {
      ...readTimeContext(platform),
      bootTimeMs: clock.getBootTimeMs(),
      generateId,
    };
    // The commit point: from here a kill can interrupt a run, but cannot repeat it.
    await timers.update((items) =>
      items.map((timer) => advanceTimer(timer, context))
    );

    try {
      await scheduler.rebuildAll();
    } finally {
      runManager.recoverRuns(previousTimers);
      runManager.startNewRuns(await timers.read());
    }
  }

  /** The retry alarm stays set unless the step completes. */
  async function runStep(): Promise<void> {
    try {
      if (!(await isPermissionGranted(permissions, "exactAlarms"))) return;
      await alarms.setRetry();
      await handleDueTimers();
      await alarms.cancelRetry();
      hasPreviousStepFailed = false;
    } catch {
      if (!hasPreviousStepFailed) await problemNotifier.notifyStepFailure();
      hasPreviousStepFailed = true;
    } finally {
      stepCount.setState(stepCount.getState() + 1);
    }
  }

  return {
    stepCount,
    dispatchDueTimers: () => timerQueue.enqueue(runStep),
    applyChange: (change) =>
      timerQueue.enqueue(async () => {
        // Covers a kill between the write and the step. It rejects while exact
        // alarms are refused, and timers still save then.
        await alarms.setRetry().catch(ignoreError);
        try {
          return await change();
        } finally {
          await runStep();
        }
      }),
  };
}
