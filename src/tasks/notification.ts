import {
  createMessageSchema,
  formatMessageSummary,
  type MessageParams,
} from "./message";
import type { TaskDefinition } from "./task-definition";

export const MAX_NOTIFICATION_BODY_LENGTH = 500;

export const notificationDefinition: TaskDefinition<MessageParams> = {
  paramsSchema: createMessageSchema(MAX_NOTIFICATION_BODY_LENGTH),
  defaultParams: { title: "", body: "" },
  formatTitle: () => "Post a notification",
  formatSummary: formatMessageSummary,
  formatLogLabel: () => "Notification",
  getRequiredPermissions: () => ["notifications"],
};
