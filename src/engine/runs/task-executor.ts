import type { Platform } from "@/platform/platform";
import type { Task } from "@/tasks/task";
import { createChildController } from "@/utils/abort";
import { ignoreError } from "@/utils/errors";
import { createObservable, type Observable } from "@/utils/observable";
import type { PendingWork } from "@/utils/pending-work";
import type { DeviceActions } from "../actions/action";
import type { TaskOutcome } from "./run-entries";
import { type RunContext, runTasks } from "./run-tasks";

export type Execution = {
  context: RunContext;
  /** Resolves when every task has reported. */
  reported: Promise<void>;
  /** Resolves when the sound and vibration have ended too. */
  completion: Promise<void>;
  /** Ends the sound and vibration, and skips later tasks that would make any. */
  stopSound(): void;
  /** Ends the sound and vibration, and skips every remaining task. */
  stop(): void;
};

/** Runs task lists inside the foreground service, and keeps the handles that stop them. */
export type TaskExecutor = {
  execute(
    tasks: readonly Task[],
    context: RunContext,
    onResult: (task: Task, outcome: TaskOutcome) => Promise<void> | void
  ): Execution;
  stopTimerRuns(timerId: string): void;
  stopSounds(isSource: (context: RunContext) => boolean): void;
  /** One item per sound or vibration in progress, oldest first. */
  soundSources: Observable<readonly RunContext[]>;
};

export function createTaskExecutor(
  { clock, foregroundService }: Platform,
  actions: DeviceActions,
  pendingWork: PendingWork
): TaskExecutor {
  const executions = new Map<string, Execution>();
  const soundSources = createObservable<readonly RunContext[]>([]);

  async function trackSound(
    context: RunContext,
    completion: Promise<void>
  ): Promise<void> {
    // A copy, because one run can be the source of a sound and a vibration at once.
    const source = { ...context };
    soundSources.setState([...soundSources.getState(), source]);
    await completion;
    soundSources.setState(
      soundSources.getState().filter((item) => item !== source)
    );
  }

  return {
    soundSources,
    stopTimerRuns(timerId) {
      for (const { context, stop } of executions.values()) {
        if (context.timerId === timerId) stop();
      }
    },
    stopSounds(isSource) {
      for (const { context, stopSound } of executions.values()) {
        if (isSource(context)) stopSound();
      }
    },
    execute(tasks, context, onResult) {
      const runController = new AbortController();
      const soundController = createChildController(runController.signal);
      const sounds: Promise<void>[] = [];

      const reported = runTasks(tasks, {
        actions,
        clock,
        context,
        runSignal: runController.signal,
        soundSignal: soundController.signal,
        async onResult(task, outcome, soundCompletion) {
          if (soundCompletion)
            sounds.push(trackSound(context, soundCompletion));
          await onResult(task, outcome);
        },
      });
      const completion = reported.then(async () => {
        await Promise.all(sounds);
        executions.delete(context.runId);
      });

      const execution: Execution = {
        context,
        reported,
        completion: pendingWork.track(completion),
        stopSound: () => soundController.abort(),
        stop: () => runController.abort(),
      };
      executions.set(context.runId, execution);
      // If Android refuses the service, the tasks still run while the process lives.
      foregroundService.start().catch(ignoreError);
      return execution;
    },
  };
}
