import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { Activities } from "../activities";

export const activities: Activities = {
  getResumedActivity: () => nativeModule.getResumedActivity(),
  onResumedActivityChange(listener) {
    const subscription = nativeModule.addListener(
      "onResumedActivityChange",
      ({ activity }) => listener(activity)
    );
    return () => subscription.remove();
  },
  startAlertActivity: () => nativeModule.startAlertActivity(),
  finishAlertActivity: () => nativeModule.finishAlertActivity(),
  async postAlertNotification({ title, body, isFullScreen }) {
    if (!(await nativeModule.canPostAlertNotification())) return false;

    // Android may ignore the full-screen intent of an updated notification.
    if (isFullScreen) await nativeModule.cancelAlertNotification();
    await nativeModule.postAlertNotification(title, body, isFullScreen);
    return true;
  },
  cancelAlertNotification: () => nativeModule.cancelAlertNotification(),
};
