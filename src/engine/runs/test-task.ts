import type { Platform } from "@/platform/platform";
import { formatCurrentTimestamp } from "@/schedule/time-zone";
import type { Task } from "@/tasks/task";
import { readTimeContext } from "../time-context";
import type { TaskOutcome } from "./run-entries";
import type { Execution, TaskExecutor } from "./task-executor";

export type TaskTest = {
  /** Must be valid. It need not be stored. */
  task: Task;
  timerName: string;
  onResult(outcome: TaskOutcome): void;
};

/** Runs one task without a log entry. Its own ids keep it apart from the timer's real runs. */
export function startTaskTest(
  { task, timerName, onResult }: TaskTest,
  platform: Platform,
  taskExecutor: TaskExecutor
): Execution {
  const id = platform.generateId();
  const firedAt = formatCurrentTimestamp(readTimeContext(platform));
  const context = { runId: id, timerId: id, timerName, firedAt };
  return taskExecutor.execute([{ ...task, id }], context, (_task, outcome) =>
    onResult(outcome)
  );
}
