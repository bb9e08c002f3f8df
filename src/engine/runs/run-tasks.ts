import { TASK_TIMEOUT_MS } from "@/constants/limits";
import { SECOND_MS } from "@/constants/time";
import type { Clock } from "@/platform/clock";
import type { Task, TaskType } from "@/tasks/task";
import { createChildController } from "@/utils/abort";
import { UserFacingError } from "@/utils/errors";
import type {
  ActionContext,
  ActionResult,
  DeviceActions,
} from "../actions/action";
import { STOPPED_RESULT } from "../actions/results";
import { waitWithTimeout } from "../wait";
import type { TaskOutcome } from "./run-entries";

const TIMEOUT_RESULT: ActionResult = {
  status: "failed",
  message: `Timeout. The phone didn’t answer within ${TASK_TIMEOUT_MS / SECOND_MS} seconds.`,
};

type Output = "audio" | "vibration";

/** Within a run, a task waits for the previous one on the same output to end. */
const OUTPUTS: Partial<Record<TaskType, Output>> = {
  ringtone: "audio",
  recordPlay: "audio",
  vibrate: "vibration",
};

export type RunContext = Omit<ActionContext, "taskId" | "signal">;

export type RunTasksOptions = {
  actions: DeviceActions;
  clock: Clock;
  context: RunContext;
  /** Stops the tasks that make no sound or vibration. */
  runSignal: AbortSignal;
  /** Stops the tasks that make a sound or vibration, also after they have reported. */
  soundSignal: AbortSignal;
  /** The next task waits for the returned promise. */
  onResult(
    task: Task,
    outcome: TaskOutcome,
    completion?: Promise<void>
  ): Promise<void>;
};

/** Runs `tasks` in order. A failure or timeout does not stop the later tasks. */
export async function runTasks(
  tasks: readonly Task[],
  options: RunTasksOptions
): Promise<void> {
  const completions: Partial<Record<Output, Promise<void>>> = {};

  for (const task of tasks) {
    const signal =
      makesSoundOrVibration(task) ? options.soundSignal : options.runSignal;
    const output = OUTPUTS[task.type];
    if (output) await completions[output];

    const { completion, ...outcome } =
      signal.aborted ? STOPPED_RESULT : await runTask(task, signal, options);
    if (output) completions[output] = completion;
    await options.onResult(task, outcome, completion);
  }
}

async function runTask(
  task: Task,
  parentSignal: AbortSignal,
  { actions, clock, context }: RunTasksOptions
): Promise<ActionResult> {
  const controller = createChildController(parentSignal);
  const actionContext = {
    ...context,
    taskId: task.id,
    signal: controller.signal,
  };

  try {
    const result = await waitWithTimeout(
      callAction(actions, task, actionContext),
      {
        clock,
        timeoutMs: getTimeoutMs(task),
      }
    );
    if (result === null) controller.abort();
    return result ?? TIMEOUT_RESULT;
  } catch (error) {
    const message =
      error instanceof UserFacingError ?
        error.message
      : "Android refused this task.";
    return { status: "failed", message };
  }
}

function callAction<Type extends TaskType>(
  actions: DeviceActions,
  task: Task<Type>,
  context: ActionContext
) {
  return actions[task.type](task.params, context);
}

/** A recording's timeout counts from its planned end. */
function getTimeoutMs(task: Task): number {
  return (
    TASK_TIMEOUT_MS +
    (isRecordTask(task) ? task.params.recordSeconds * SECOND_MS : 0)
  );
}

function isRecordTask(
  task: Task
): task is Task<"recordPlay"> & { params: { action: "record" } } {
  return task.type === "recordPlay" && task.params.action === "record";
}

function makesSoundOrVibration(task: Task): boolean {
  return task.type in OUTPUTS && !isRecordTask(task);
}
