import type * as v from "valibot";
import type { PermissionName } from "@/constants/permissions";

export type TaskDefinition<Params> = {
  /** Validates both the editor's form and the stored JSON. */
  paramsSchema: v.GenericSchema<unknown, Params>;
  /** The form's initial values. Invalid where the user has to choose or type. */
  defaultParams: Params;
  /** The heading in a task list, such as "Show a dialog". */
  formatTitle(params: Params): string;
  /** The single line below that heading. */
  formatSummary(params: Params): string;
  /** The heading of the task's result in the run log, such as "Wi-Fi off". */
  formatLogLabel(params: Params): string;
  getRequiredPermissions(params: Params): PermissionName[];
};
