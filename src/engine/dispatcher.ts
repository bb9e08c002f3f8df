import type { Repository } from "@/db/repository";
import type { Timer } from "@/db/timer";
import type { Platform } from "@/platform/platform";
import type { TimeContext } from "@/schedule/time-zone";
import { ignoreError } from "@/utils/errors";
import { createObservable, type Observable } from "@/utils/observable";
import type { PendingWork } from "@/utils/pending-work";
import type { SerialQueue } from "@/utils/serial-queue";
import { createCoalescedJob } from "./coalesced-job";
import { isPermissionGranted } from "./permission-statuses";
import type { ProblemNotifier } from "./problem-notifier";
import type { RunManager } from "./runs/run-manager";
import type { Scheduler } from "./scheduler";
import { readTimeContext } from "./time-context";
import { advanceTimer, isTimerDue } from "./timers/advance-timer";

export type ChangeOptions = {
  /** True when the change stops a timer, whose due time then must not run. */
  stopsTimer?: boolean;
};

export type Dispatcher = {
  /**
   * The idempotent step behind every system event: handles the due timers and
   * sets every alarm. Resolves once the runs have started, and never rejects.
   */
  dispatchDueTimers(): Promise<void>;
  /**
   * Applies a change to the stored timers, followed by a step that sets their
   * alarms. Times that are due at `context` are handled first, because a change
   * that computes a new `nextFireAt` would pass over them.
   */
  applyChange<Result>(
    change: (context: TimeContext) => Promise<Result>,
    options?: ChangeOptions
  ): Promise<Result>;
  /** Increases after each step, and so after each clock or zone change. */
  stepCount: Observable<number>;
};

type Dependencies = {
  platform: Platform;
  timers: Repository<Timer>;
  /** Serializes everything that writes `timers`. */
  timerQueue: SerialQueue;
  pendingWork: PendingWork;
  scheduler: Scheduler;
  runManager: RunManager;
  problemNotifier: ProblemNotifier;
};

export function createDispatcher({
  platform,
  timers,
  timerQueue,
  pendingWork,
  scheduler,
  runManager,
  problemNotifier,
}: Dependencies): Dispatcher {
  const { alarms, clock, generateId, permissions } = platform;
  const stepCount = createObservable(0);
  // Timers that are due together deliver an alarm each, and need one step.
  const stepJob = createCoalescedJob(timerQueue, runStep);
  let hasPreviousStepFailed = false;

  async function handleDueTimers(timeContext?: TimeContext): Promise<void> {
    const previousTimers = await timers.read();
    const context = {
      ...(timeContext ?? readTimeContext(platform)),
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

  /** After a kill, only the retry alarm would report an open run or repeat a failed step. */
  async function cancelRetryWhenIdle(): Promise<void> {
    await runManager.waitUntilIdle();
    await timerQueue.enqueue(async () => {
      const hasOpenRun = (await timers.read()).some(
        ({ openRuns }) => openRuns.length > 0
      );
      if (hasOpenRun || hasPreviousStepFailed) return;
      await alarms.cancelRetry();
    });
  }

  /** The retry alarm stays set unless the step completes. */
  async function runStep(context?: TimeContext): Promise<void> {
    try {
      if (!(await isPermissionGranted(permissions, "exactAlarms"))) return;
      await alarms.setRetry();
      await handleDueTimers(context);
      hasPreviousStepFailed = false;
      pendingWork.track(problemNotifier.dismissStepFailure());
      // A retry alarm that cannot be cancelled only causes one more step.
      pendingWork.track(cancelRetryWhenIdle().catch(ignoreError));
    } catch {
      if (!hasPreviousStepFailed)
        pendingWork.track(problemNotifier.notifyStepFailure());
      hasPreviousStepFailed = true;
    } finally {
      stepCount.setState(stepCount.getState() + 1);
    }
  }

  return {
    stepCount,
    dispatchDueTimers: stepJob.request,
    applyChange: (change, { stopsTimer = false } = {}) =>
      timerQueue.enqueue(async () => {
        // Covers a kill between the write and the step. It rejects while exact
        // alarms are refused, and timers still save then.
        await alarms.setRetry().catch(ignoreError);
        try {
          const storedTimers = await timers.read();
          const context = readTimeContext(platform);
          const hasDueTimer = storedTimers.some((timer) =>
            isTimerDue(timer, context)
          );
          if (hasDueTimer && !stopsTimer) await runStep(context);
          return await change(context);
        } finally {
          await runStep();
        }
      }),
  };
}
