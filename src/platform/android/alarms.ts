import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { Alarms } from "../alarms";

export const alarms: Alarms = {
  set: (timerId, epochMs) => nativeModule.setTimerAlarm(timerId, epochMs),
  cancel: (timerId) => nativeModule.cancelTimerAlarm(timerId),
  setRetry: () => nativeModule.setRetryAlarm(),
  cancelRetry: () => nativeModule.cancelRetryAlarm(),
};
