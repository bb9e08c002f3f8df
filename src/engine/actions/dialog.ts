import type { Platform } from "@/platform/platform";
import { getNotificationContent } from "@/tasks/message";
import { presentAlert } from "../alert-presenter";
import type { DialogQueue } from "../dialog-queue";
import type { Action } from "./action";
import {
  confirmPosted,
  createPermissionFailure,
  STOPPED_RESULT,
} from "./results";

export function createDialogAction(
  platform: Platform,
  dialogQueue: DialogQueue
): Action<"dialog"> {
  return async (params, context) => {
    const message = getNotificationContent(params, context.timerName);

    try {
      await dialogQueue.enqueueDialog(params, context);
    } catch {
      return confirmPosted(
        platform.notifier.post(message.title, message.body, "reminders"),
        {
          status: "failed",
          message:
            "The dialog couldn’t be saved, so it was sent as a notification.",
        }
      );
    }

    const { visibility, missingPermission } = await presentAlert(
      platform,
      message,
      context.signal
    );
    if (visibility === "activity") return { status: "ok", message: "Shown" };
    if (context.signal.aborted) return STOPPED_RESULT;
    if (visibility === "none")
      return createPermissionFailure(missingPermission ?? "notifications");

    const reason =
      missingPermission ?
        createPermissionFailure(missingPermission).message
      : "Android kept the dialog from opening.";
    return {
      status: "skipped",
      message: `Sent as a notification. ${reason}`,
      missingPermission,
    };
  };
}
