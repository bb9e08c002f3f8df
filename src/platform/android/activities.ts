import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { Activities } from "../activities";

export function createActivities(): Activities {
  // A finishing activity stays resumed until Android pauses it, but can show no new alert.
  let isAlertFinishing = false;

  nativeModule.addListener("onResumedActivityChange", ({ activity }) => {
    if (activity !== "alert") isAlertFinishing = false;
    // React Native misses a change of colour scheme while no activity exists.
    if (activity !== null) nativeModule.refreshColorScheme();
  });

  return {
    getResumedActivity: () =>
      isAlertFinishing ? null : nativeModule.getResumedActivity(),
    onResumedActivityChange(listener) {
      const subscription = nativeModule.addListener(
        "onResumedActivityChange",
        ({ activity }) => listener(activity)
      );
      return () => subscription.remove();
    },
    startAlertActivity: () => nativeModule.startAlertActivity(),
    finishAlertActivity() {
      isAlertFinishing = nativeModule.getResumedActivity() === "alert";
      return nativeModule.finishAlertActivity();
    },
    async postAlertNotification({ title, body, isFullScreen }) {
      if (!(await nativeModule.canPostAlertNotification())) return false;

      // Android may ignore the full-screen intent of an updated notification.
      if (isFullScreen) await nativeModule.cancelAlertNotification();
      await nativeModule.postAlertNotification(title, body, isFullScreen);
      return true;
    },
    cancelAlertNotification: () => nativeModule.cancelAlertNotification(),
  };
}
