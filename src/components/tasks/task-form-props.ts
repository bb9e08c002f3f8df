import type { TaskParams, TaskType } from "@/tasks/task";
import type { FieldErrors } from "@/utils/validation";

export type TaskFormProps<Type extends TaskType> = {
  params: TaskParams<Type>;
  /** Keyed by parameter name. */
  errors: FieldErrors;
  onChange(changes: Partial<TaskParams<Type>>): void;
};
