import type {
  ActionContext,
  ActionResult,
  DeviceActions,
} from "@/engine/actions/action";
import { TASK_TYPES, type TaskType } from "@/tasks/task";

type Script = (context: ActionContext) => Promise<ActionResult>;

/** Returns scripted results. A type without a script reports ok. */
export function createFakeDeviceActions(
  scripts: Partial<Record<TaskType, Script>> = {}
) {
  const calls: { type: TaskType; context: ActionContext }[] = [];

  const entries = TASK_TYPES.map((type) => [
    type,
    async (_params: unknown, context: ActionContext): Promise<ActionResult> => {
      calls.push({ type, context });
      return scripts[type]?.(context) ?? { status: "ok", message: "Done" };
    },
  ]);
  const actions: DeviceActions = Object.fromEntries(entries);
  return { actions, calls };
}
