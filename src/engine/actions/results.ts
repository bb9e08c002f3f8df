import type { PermissionName } from "@/constants/permissions";
import {
  NotificationPermissionError,
  type Notifier,
} from "@/platform/notifier";
import type { ActionContext, ActionResult } from "./action";

export const STOPPED_RESULT: ActionResult = {
  status: "skipped",
  message: "You stopped this.",
};

export const SHORTCUT_RESULT: ActionResult = {
  status: "skipped",
  message: "Android needs a tap for this. Sent you a shortcut.",
};

const PERMISSION_PURPOSES: Record<PermissionName, string> = {
  exactAlarms: "set exact alarms",
  notifications: "post notifications",
  batteryExemption: "run while the phone is idle",
  hibernationExemption: "stay active when unused",
  sms: "send texts",
  overlay: "display over other apps",
  fullScreenAlerts: "show full-screen alerts",
  writeSettings: "change system settings",
  contacts: "read contacts",
  microphone: "use the microphone",
  notificationPolicy: "change Do Not Disturb",
};

export function createPermissionFailure(
  missingPermission: PermissionName
): ActionResult {
  return {
    status: "failed",
    message: `Permission to ${PERMISSION_PURPOSES[missingPermission]} is off.`,
    missingPermission,
  };
}

/** Returns `result` once `posting` resolves, or a failure when notifications are off. */
export async function confirmPosted(
  posting: Promise<void>,
  result: ActionResult
): Promise<ActionResult> {
  try {
    await posting;
    return result;
  } catch (error) {
    if (error instanceof NotificationPermissionError)
      return createPermissionFailure("notifications");
    throw error;
  }
}

/** Posts a notification whose tap runs the task again with the app in front. */
export function postTaskShortcut(
  notifier: Notifier,
  title: string,
  { timerId, timerName, taskId }: ActionContext
): Promise<ActionResult> {
  const options = {
    id: `shortcut-${taskId}`,
    target: { type: "task", timerId, taskId },
  } as const;
  return confirmPosted(
    notifier.post(title, timerName, "shortcuts", options),
    SHORTCUT_RESULT
  );
}
