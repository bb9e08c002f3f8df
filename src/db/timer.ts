import * as v from "valibot";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import {
  extractSchedule,
  type Schedule,
  scheduleSchema,
} from "@/schedule/schedule";
import { type Task, taskSchema } from "@/tasks/task";
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from "@/utils/validation";
import { runOutcomeSchema, runRecordSchema } from "./run-log-entry";

export const timerNameSchema = v.pipe(
  createTextSchema(MAX_NAME_LENGTH),
  // At least one character that is neither white space nor zero-width.
  v.regex(/[^\s\u200b-\u200f\u2060]/, "Give the timer a name.")
);

const storedTaskSchema = v.intersect([
  taskSchema,
  v.object({ timerId: idSchema, position: v.number() }),
]);

const countdownRunSchema = v.object({
  endsAt: timestampSchema,
  /** No alarm marks the start, so "waiting" becomes "running" at the next step. */
  state: v.picklist(["waiting", "running", "finished", "cancelled"]),
});

export const timerSchema = v.intersect([
  scheduleSchema,
  v.object({
    id: idSchema,
    name: timerNameSchema,
    enabled: v.boolean(),
    tasks: v.array(storedTaskSchema),
    /** The scheduled local time with its UTC offset. Null while disabled. */
    nextFireAt: v.nullable(timestampSchema),
    /** The latest scheduled local time that ran under the current schedule. */
    lastFiredAt: v.nullable(timestampSchema),
    /** A local "YYYY-MM-DDTHH:mm". Fire times before it are passed over. */
    pausedUntil: v.nullable(v.pipe(v.string(), v.isoDateTime())),
    /** Null in other modes, and for a countdown that was never enabled. */
    countdownRun: v.nullable(countdownRunSchema),
    /** Runs whose final result is not yet logged. They outlive a process kill. */
    openRuns: v.array(runRecordSchema),
    /** The latest closed run. It outlives its log entry. */
    lastRun: v.nullable(
      v.object({ firedAt: timestampSchema, outcome: runOutcomeSchema })
    ),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
]);

export type Timer = v.InferOutput<typeof timerSchema>;
export type CountdownTimer = Extract<Timer, { mode: "countdown" }>;

/** The part of a timer that the user edits. An unknown `id` makes a new timer. */
export type TimerDraft = {
  id: string;
  name: string;
  schedule: Schedule;
  tasks: Task[];
};

export function extractTimerDraft(timer: Timer): TimerDraft {
  return {
    id: timer.id,
    name: timer.name,
    schedule: extractSchedule(timer),
    tasks: v.parse(v.array(taskSchema), timer.tasks),
  };
}
