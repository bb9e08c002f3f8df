import {
  createMessageSchema,
  formatMessageSummary,
  type MessageParams,
} from "./message";
import type { TaskDefinition } from "./task-definition";

export const MAX_DIALOG_BODY_LENGTH = 1000;

export const dialogDefinition: TaskDefinition<MessageParams> = {
  paramsSchema: createMessageSchema(MAX_DIALOG_BODY_LENGTH),
  defaultParams: { title: "", body: "" },
  formatTitle: () => "Show a dialog",
  formatSummary: formatMessageSummary,
  formatLogLabel: () => "Dialog",
  getRequiredPermissions: () => [
    "notifications",
    "overlay",
    "fullScreenAlerts",
  ],
};
