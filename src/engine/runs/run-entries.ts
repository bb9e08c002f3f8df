import { MAX_MISSED_COUNT } from "@/constants/limits";
import {
  getRunOutcome,
  type MissedReason,
  type RunLogEntry,
  type RunRecord,
  type TaskResult,
} from "@/db/run-log-entry";
import type { Timer } from "@/db/timer";
import { formatTaskLogLabel } from "@/tasks/task";

const MISSED_REASON_MESSAGES: Record<MissedReason, string> = {
  deviceOff: "The phone was off.",
  timeZoneChanged:
    "The time zone changed, and this time had already passed there.",
  notWoken:
    "Android didn’t wake the app in time. This happens until the first unlock after a restart, when the clock jumps, or when alarms are blocked.",
};

export type TaskOutcome = Pick<
  TaskResult,
  "status" | "message" | "missingPermission"
>;

export function createRunEntry(timer: Timer, record: RunRecord): RunLogEntry {
  const tasks = record.kind === "missed" ? [] : timer.tasks;
  return {
    ...record,
    timerId: timer.id,
    timerName: timer.name,
    results: tasks.map((task) => ({
      taskId: task.id,
      taskType: task.type,
      label: formatTaskLogLabel(task),
      status: "pending",
      message: "",
    })),
  };
}

export function updateTaskResult(
  entry: RunLogEntry,
  taskId: string,
  changes: Partial<TaskResult>
): RunLogEntry {
  return {
    ...entry,
    results: entry.results.map((result) =>
      result.taskId === taskId ? { ...result, ...changes } : result
    ),
  };
}

/** Gives each pending task `outcome`. Returns the same entry when none is pending. */
export function settlePendingResults(
  entry: RunLogEntry,
  outcome: TaskOutcome
): RunLogEntry {
  if (getRunOutcome(entry) !== "running") return entry;
  return {
    ...entry,
    results: entry.results.map((result) =>
      result.status === "pending" ? { ...result, ...outcome } : result
    ),
  };
}

export function markInterrupted(entry: RunLogEntry): RunLogEntry {
  return settlePendingResults(entry, {
    status: "failed",
    message: "Interrupted. The app was stopped before this finished.",
  });
}

export function formatMissedMessage({
  missedCount,
  missedReason,
}: Extract<RunRecord, { kind: "missed" }>): string {
  const reason = MISSED_REASON_MESSAGES[missedReason];
  if (missedCount === 1) return reason;
  const qualifier = missedCount >= MAX_MISSED_COUNT ? " or more" : "";
  return `Missed ${missedCount} times${qualifier}. ${reason}`;
}
