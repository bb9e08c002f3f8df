import type { Platform } from "@/platform/platform";
import type { Action } from "./action";
import { confirmPosted } from "./results";

export function createNotificationAction({
  notifier,
}: Platform): Action<"notification"> {
  // Android drops an app's notifications past about 50, so a repeat replaces its predecessor.
  return ({ title, body }, { taskId, timerName }) =>
    confirmPosted(
      notifier.post(title || timerName, body, "reminders", {
        id: `reminder-${taskId}`,
      }),
      {
        status: "ok",
        message: "Posted",
      }
    );
}
