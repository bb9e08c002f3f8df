import type { DeviceActions } from "./action";
import { createAppControlAction } from "./app-control";
import { createBrightnessAction } from "./brightness";
import { createDialogAction } from "./dialog";
import { createEffectChannel } from "./effect-channel";
import { createGroupSmsAction } from "./group-sms";
import { createNotificationAction } from "./notification";
import {
  createRecordPlayAction,
  type RecordPlayDependencies,
} from "./record-play";
import { createRingtoneAction } from "./ringtone";
import { createSoundProfileAction } from "./sound-profile";
import { createVibrateAction } from "./vibrate";
import { createWallpaperAction } from "./wallpaper";
import { createWifiAction } from "./wifi";

export function createDeviceActions(
  dependencies: RecordPlayDependencies
): DeviceActions {
  const { platform, dialogQueue } = dependencies;
  const audioChannel = createEffectChannel();

  return {
    appControl: createAppControlAction(platform),
    brightness: createBrightnessAction(platform),
    dialog: createDialogAction(platform, dialogQueue),
    groupSms: createGroupSmsAction(platform),
    notification: createNotificationAction(platform),
    recordPlay: createRecordPlayAction(dependencies, audioChannel),
    ringtone: createRingtoneAction(platform, audioChannel),
    soundProfile: createSoundProfileAction(platform),
    vibrate: createVibrateAction(platform),
    wallpaper: createWallpaperAction(platform),
    wifi: createWifiAction(platform),
  };
}
