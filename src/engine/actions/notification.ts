import type { Platform } from "@/platform/platform";
import { getNotificationContent } from "@/tasks/message";
import type { Action } from "./action";
import { confirmPosted } from "./results";

export function createNotificationAction({
  notifier,
}: Platform): Action<"notification"> {
  // Android drops an app's notifications past about 50, so a repeat replaces its predecessor.
  return (params, { taskId, timerName }) => {
    const { title, body } = getNotificationContent(params, timerName);
    const posting = notifier.post(title, body, "reminders", {
      id: `reminder-${taskId}`,
    });
    return confirmPosted(posting, { status: "ok", message: "Posted" });
  };
}
