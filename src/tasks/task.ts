import * as v from "valibot";
import type { PermissionName } from "@/constants/permissions";
import { type FieldErrors, getFieldErrors, idSchema } from "@/utils/validation";
import { appControlDefinition } from "./app-control";
import { brightnessDefinition } from "./brightness";
import { dialogDefinition } from "./dialog";
import { groupSmsDefinition } from "./group-sms";
import { notificationDefinition } from "./notification";
import { recordPlayDefinition } from "./record-play";
import { ringtoneDefinition } from "./ringtone";
import { soundProfileDefinition } from "./sound-profile";
import type { TaskDefinition } from "./task-definition";
import { vibrateDefinition } from "./vibrate";
import { wallpaperDefinition } from "./wallpaper";
import { wifiDefinition } from "./wifi";

const definitions = {
  dialog: dialogDefinition,
  notification: notificationDefinition,
  groupSms: groupSmsDefinition,
  ringtone: ringtoneDefinition,
  vibrate: vibrateDefinition,
  soundProfile: soundProfileDefinition,
  recordPlay: recordPlayDefinition,
  brightness: brightnessDefinition,
  wifi: wifiDefinition,
  wallpaper: wallpaperDefinition,
  appControl: appControlDefinition,
};

export type TaskType = keyof typeof definitions;

export type TaskParams<Type extends TaskType> =
  (typeof definitions)[Type]["defaultParams"];

/** A union discriminated on `type`. `Task<"dialog">` is one member of it. */
export type Task<Type extends TaskType = TaskType> = {
  [Key in Type]: { id: string; type: Key; params: TaskParams<Key> };
}[Type];

// The mapped type lets the compiler correlate a task's `type` with its `params`.
const TASK_DEFINITIONS: {
  [Type in TaskType]: TaskDefinition<TaskParams<Type>>;
} = definitions;

// `Object.keys` is typed as string[] whatever its argument.
export const TASK_TYPES = Object.keys(definitions) as TaskType[];

// Each option pairs a type with its own schema, which `map` cannot express.
export const taskSchema = v.variant(
  "type",
  TASK_TYPES.map((type) =>
    v.object({
      id: idSchema,
      type: v.literal(type),
      params: definitions[type].paramsSchema,
    })
  )
) as v.GenericSchema<unknown, Task>;

export function createTask<Type extends TaskType>(
  type: Type,
  id: string
): Task<Type> {
  return { id, type, params: TASK_DEFINITIONS[type].defaultParams };
}

/** Returns the errors of `task.params`, keyed by parameter name. */
export function validateTask<Type extends TaskType>(
  task: Task<Type>
): FieldErrors {
  return getFieldErrors(TASK_DEFINITIONS[task.type].paramsSchema, task.params);
}

/** Returns a valid `task` with its text trimmed and its phone numbers normalized. */
export function normalizeTask(task: Task): Task {
  return v.parse(taskSchema, task);
}

export function formatTaskTitle<Type extends TaskType>(
  task: Task<Type>
): string {
  return TASK_DEFINITIONS[task.type].formatTitle(task.params);
}

export function formatTaskSummary<Type extends TaskType>(
  task: Task<Type>
): string {
  return TASK_DEFINITIONS[task.type].formatSummary(task.params);
}

export function formatTaskLogLabel<Type extends TaskType>(
  task: Task<Type>
): string {
  return TASK_DEFINITIONS[task.type].formatLogLabel(task.params);
}

export function getTaskPermissions<Type extends TaskType>(
  task: Task<Type>
): PermissionName[] {
  return TASK_DEFINITIONS[task.type].getRequiredPermissions(task.params);
}
