import * as v from "valibot";
import { PERMISSION_NAMES } from "@/constants/permissions";
import { TASK_TYPES } from "@/tasks/task";
import { idSchema, timestampSchema } from "@/utils/validation";

const taskResultSchema = v.object({
  taskId: idSchema,
  taskType: v.picklist(TASK_TYPES),
  /** The task's heading at the time of the run, such as "Wi-Fi off". */
  label: v.string(),
  /** "pending" until the task reports. */
  status: v.picklist(["pending", "ok", "failed", "skipped"]),
  message: v.string(),
  /** The permission whose absence caused this result. */
  missingPermission: v.optional(v.picklist(PERMISSION_NAMES)),
  /** When the user tapped OK in this task's dialog. */
  acknowledgedAt: v.optional(timestampSchema),
});

/** The part of a log entry that is also stored with its timer until the run closes. */
export const runRecordSchema = v.variant("kind", [
  v.object({
    kind: v.picklist(["scheduled", "manual"]),
    id: idSchema,
    /** The scheduled time. A run is late by `startedAt` minus `firedAt`. */
    firedAt: timestampSchema,
    startedAt: timestampSchema,
  }),
  v.object({
    kind: v.literal("missed"),
    id: idSchema,
    /** The first of the missed times. */
    firedAt: timestampSchema,
    /** `MAX_MISSED_COUNT` stands for that many or more. */
    missedCount: v.number(),
    /**
     * "notWoken": the phone was on, but Android did not start the app in time:
     * not unlocked since a restart, alarms refused, a force-stop or a clock jump.
     */
    missedReason: v.picklist(["deviceOff", "timeZoneChanged", "notWoken"]),
  }),
]);

export const runLogEntrySchema = v.intersect([
  runRecordSchema,
  v.object({
    timerId: idSchema,
    timerName: v.string(),
    /** One per task, in order. Empty for a missed entry. */
    results: v.array(taskResultSchema),
  }),
]);

export const runOutcomeSchema = v.picklist([
  "running",
  "ok",
  "skipped",
  "failed",
  "missed",
]);

export type TaskResult = v.InferOutput<typeof taskResultSchema>;
export type RunRecord = v.InferOutput<typeof runRecordSchema>;
export type MissedReason = Extract<
  RunRecord,
  { kind: "missed" }
>["missedReason"];
export type RunLogEntry = v.InferOutput<typeof runLogEntrySchema>;
export type RunOutcome = v.InferOutput<typeof runOutcomeSchema>;

/** "skipped" means that no task failed and at least one was skipped. */
export function getRunOutcome(entry: RunLogEntry): RunOutcome {
  if (entry.kind === "missed") return "missed";
  const statuses = entry.results.map((result) => result.status);
  if (statuses.includes("pending")) return "running";
  if (statuses.includes("failed")) return "failed";
  return statuses.includes("skipped") ? "skipped" : "ok";
}
