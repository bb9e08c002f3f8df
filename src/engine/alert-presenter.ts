import type { PermissionName } from "@/constants/permissions";
import { SECOND_MS } from "@/constants/time";
import type { Platform } from "@/platform/platform";
import type { MessageParams } from "@/tasks/message";
import { ignoreError } from "@/utils/errors";
import { isPermissionGranted } from "./permission-statuses";
import { waitWithTimeout } from "./wait";

const RESUME_TIMEOUT_MS = 5 * SECOND_MS;

export type AlertPresentation = {
  /** What the user can see: one of the app's activities, only a notification, or nothing. */
  visibility: "activity" | "notification" | "none";
  /** The permission that would have let the activity open. */
  missingPermission?: PermissionName;
};

/** Brings up an activity for the dialog or recording screen, by the best route allowed. */
export async function presentAlert(
  platform: Platform,
  message: MessageParams,
  signal: AbortSignal
): Promise<AlertPresentation> {
  const { activities, permissions } = platform;
  const canStartActivity = await isPermissionGranted(permissions, "overlay");
  const canUseFullScreen = await isPermissionGranted(
    permissions,
    "fullScreenAlerts"
  );
  if (activities.getResumedActivity() !== null)
    return { visibility: "activity" };

  if (canStartActivity) {
    // A start that throws falls back to the notification, as a blocked one does.
    await activities.startAlertActivity().catch(ignoreError);
    if (await waitForResumedActivity(platform, signal))
      return { visibility: "activity" };
  }
  if (signal.aborted) return { visibility: "none" };

  const isPosted = await activities.postAlertNotification({
    ...message,
    isFullScreen: true,
  });
  if (
    isPosted &&
    canUseFullScreen &&
    (await waitForResumedActivity(platform, signal))
  ) {
    return { visibility: "activity" };
  }

  const visibility = isPosted ? "notification" : "none";
  if (!canStartActivity) return { visibility, missingPermission: "overlay" };
  if (!isPosted) return { visibility, missingPermission: "notifications" };
  return canUseFullScreen ?
      { visibility }
    : { visibility, missingPermission: "fullScreenAlerts" };
}

/** Resolves false when no activity resumes within `RESUME_TIMEOUT_MS`. */
export async function waitForResumedActivity(
  { activities, clock }: Platform,
  signal?: AbortSignal
): Promise<boolean> {
  if (activities.getResumedActivity() !== null) return true;

  let unsubscribe = () => {};
  const resumed = new Promise<true>((resolve) => {
    unsubscribe = activities.onResumedActivityChange((activity) => {
      if (activity !== null) resolve(true);
    });
  });
  const result = await waitWithTimeout(resumed, {
    clock,
    timeoutMs: RESUME_TIMEOUT_MS,
    signal,
  });
  unsubscribe();
  return result ?? false;
}
