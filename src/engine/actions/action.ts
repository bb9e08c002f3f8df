import type { PermissionName } from "@/constants/permissions";
import type { TaskParams, TaskType } from "@/tasks/task";

export type ActionContext = {
  runId: string;
  timerId: string;
  timerName: string;
  taskId: string;
  /** The run's scheduled time, as an ISO timestamp. */
  firedAt: string;
  /**
   * Aborts on the timeout, and when the user stops the run or its sound. It may
   * abort after the action has reported, to end a sound or vibration.
   */
  signal: AbortSignal;
};

export type ActionResult = {
  status: "ok" | "failed" | "skipped";
  /** Shown in the run log and below Test, so it is in the user's words. */
  message: string;
  missingPermission?: PermissionName;
  /**
   * Present when a sound or vibration continues after the result. Resolves once
   * it has ended and any changed volume is restored. Never rejects.
   */
  completion?: Promise<void>;
};

export type Action<Type extends TaskType> = (
  params: TaskParams<Type>,
  context: ActionContext
) => Promise<ActionResult>;

export type DeviceActions = { [Type in TaskType]: Action<Type> };
