import type {
  Activities,
  ActivityName,
  AlertNotification,
} from "@/platform/activities";
import { createEmitter } from "./emitter";
import type { FakePermissions } from "./fake-permissions";

export type FakeActivities = Activities & {
  /** A full-screen notification opens the alert activity only while the phone is locked. */
  isLocked: boolean;
  /** Some vendors block background starts even with the overlay permission. */
  blocksBackgroundStarts: boolean;
  alertNotification: AlertNotification | null;
  setResumedActivity(activity: ActivityName | null): void;
};

export function createFakeActivities(
  permissions: FakePermissions
): FakeActivities {
  const changes = createEmitter<ActivityName | null>();
  let resumedActivity: ActivityName | null = null;

  const activities: FakeActivities = {
    isLocked: false,
    blocksBackgroundStarts: false,
    alertNotification: null,
    setResumedActivity(activity) {
      if (activity === resumedActivity) return;
      resumedActivity = activity;
      changes.emit(activity);
    },
    getResumedActivity: () => resumedActivity,
    onResumedActivityChange: changes.subscribe,
    async startAlertActivity() {
      if (
        permissions.isGranted("overlay") &&
        !activities.blocksBackgroundStarts
      ) {
        activities.setResumedActivity("alert");
      }
    },
    async finishAlertActivity() {
      if (resumedActivity === "alert") activities.setResumedActivity(null);
    },
    async postAlertNotification(notification) {
      if (!permissions.isGranted("notifications")) return false;
      activities.alertNotification = notification;
      if (
        notification.isFullScreen &&
        activities.isLocked &&
        permissions.isGranted("fullScreenAlerts")
      ) {
        activities.setResumedActivity("alert");
      }
      return true;
    },
    async cancelAlertNotification() {
      activities.alertNotification = null;
    },
  };
  return activities;
}
