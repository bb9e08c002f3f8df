import * as v from "valibot";
import type { TaskDefinition } from "./task-definition";

const paramsSchema = v.object({
  packageName: v.pipe(v.string(), v.nonEmpty("Choose an app.")),
  label: v.string(),
  action: v.picklist(["open", "close"]),
});

export type AppControlParams = v.InferOutput<typeof paramsSchema>;

export const APP_ACTION_LABELS = { open: "Open", close: "Close" };

export const appControlDefinition: TaskDefinition<AppControlParams> = {
  paramsSchema,
  defaultParams: { packageName: "", label: "", action: "open" },
  formatTitle: ({ action }) => `${APP_ACTION_LABELS[action]} an app`,
  formatSummary: ({ label }) => label,
  formatLogLabel: ({ action, label }) =>
    `${APP_ACTION_LABELS[action]} ${label}`,
  getRequiredPermissions: ({ action }) =>
    action === "open" ? ["overlay"] : [],
};
