import * as v from "valibot";
import { MAX_TASK_COUNT } from "@/constants/limits";
import {
  type Timer,
  type TimerDraft,
  timerNameSchema,
  timerSchema,
} from "@/db/timer";
import { isSameSchedule } from "@/schedule/schedule";
import { formatCurrentTimestamp, type TimeContext } from "@/schedule/time-zone";
import {
  type ScheduleErrors,
  validateSchedule,
  validateUpcomingTime,
} from "@/schedule/validate-schedule";
import { taskSchema } from "@/tasks/task";
import { UserFacingError } from "@/utils/errors";
import {
  type FieldErrors,
  getFieldErrors,
  getFirstError,
} from "@/utils/validation";
import { disableTimer, setNextFireTime } from "./next-fire";
import { getUpcomingFireTimes } from "./upcoming-times";

export const TASK_LIMIT_MESSAGE = `A timer holds ${MAX_TASK_COUNT} tasks at most. Delete one to add another.`;

const nameAndTasksSchema = v.object({
  name: timerNameSchema,
  tasks: v.pipe(
    v.array(taskSchema),
    v.maxLength(MAX_TASK_COUNT, TASK_LIMIT_MESSAGE)
  ),
});

export type TimerDraftErrors = FieldErrors<"name" | "tasks"> & ScheduleErrors;

/** Only a new or changed schedule needs an upcoming time. */
export function validateTimerDraft(
  draft: TimerDraft,
  storedTimer: Timer | undefined,
  context: TimeContext
): TimerDraftErrors {
  const errors = getFieldErrors(nameAndTasksSchema, draft);
  const scheduleErrors = validateSchedule(draft.schedule);
  if (getFirstError(scheduleErrors)) return { ...errors, ...scheduleErrors };
  if (storedTimer && isSameSchedule(storedTimer, draft.schedule)) return errors;
  return { ...errors, ...validateUpcomingTime(draft.schedule, context) };
}

/** Merges the user's edits into `storedTimer`, keeping what runs have stored there. */
export function applyTimerDraft(
  draft: TimerDraft,
  storedTimer: Timer | undefined,
  context: TimeContext
): Timer {
  const error = getFirstError(validateTimerDraft(draft, storedTimer, context));
  if (error) throw new UserFacingError(error);

  const timestamp = formatCurrentTimestamp(context);
  const keepsSchedule =
    storedTimer !== undefined && isSameSchedule(storedTimer, draft.schedule);
  const scheduleState =
    keepsSchedule ? storedTimer : (
      {
        ...draft.schedule,
        enabled: false,
        nextFireAt: null,
        lastFiredAt: null,
        pausedUntil: null,
        countdownRun: null,
      }
    );

  // Parsing trims text and normalizes phone numbers.
  const timer = v.parse(timerSchema, {
    ...scheduleState,
    id: draft.id,
    name: draft.name,
    tasks: draft.tasks.map((task, position) => ({
      ...task,
      timerId: draft.id,
      position,
    })),
    openRuns: storedTimer?.openRuns ?? [],
    lastRun: storedTimer?.lastRun ?? null,
    createdAt: storedTimer?.createdAt ?? timestamp,
    updatedAt: timestamp,
  } satisfies Timer);

  if (timer.tasks.length === 0) return disableTimer(timer, "cancelled");
  if (keepsSchedule && storedTimer.tasks.length > 0) return timer;

  const [fireTime] = getUpcomingFireTimes(timer, context, 1);
  return fireTime === undefined ? timer : (
      setNextFireTime(timer, fireTime, context)
    );
}
