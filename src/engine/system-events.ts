import type { ActivityName } from "@/platform/activities";
import type { NotificationTarget } from "@/platform/notifier";
import type { Platform } from "@/platform/platform";
import { ignoreError } from "@/utils/errors";
import type { PendingWork } from "@/utils/pending-work";
import { waitForResumedActivity } from "./alert-presenter";

export type SystemEventHandlers = {
  onAppResume(): Promise<void>;
  onActivityChange(): Promise<void>;
  onRunLogTap(): void;
  onTaskTap(timerId: string, taskId: string): Promise<unknown>;
  onStopTap(): void;
};

/** Subscribes for the life of the process, and reports the current activity at once. */
export function subscribeToSystemEvents(
  platform: Platform,
  pendingWork: PendingWork,
  handlers: SystemEventHandlers
): void {
  const { activities, device, foregroundService, notifier } = platform;

  function handleActivityChange(activity: ActivityName | null): void {
    pendingWork.track(handlers.onActivityChange());
    if (activity === "main") pendingWork.track(handlers.onAppResume());
  }

  async function openTarget(target: NotificationTarget): Promise<void> {
    if (target.type === "runLog") return handlers.onRunLogTap();

    // The tap is reported before its activity resumes.
    await waitForResumedActivity(platform);
    if (target.type === "wifiPanel") await device.showWifiPanel();
    else await handlers.onTaskTap(target.timerId, target.taskId);
  }

  activities.onResumedActivityChange(handleActivityChange);
  // A shortcut can outlive its task, and its tap then only opens the app.
  notifier.onTap((target) =>
    pendingWork.track(openTarget(target).catch(ignoreError))
  );
  foregroundService.onStopRequest(handlers.onStopTap);
  handleActivityChange(activities.getResumedActivity());
}
