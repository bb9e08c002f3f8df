import { ANDROID_10_API_LEVEL } from "@/constants/api-levels";
import type { Platform } from "@/platform/platform";
import type { Action } from "./action";
import { confirmPosted, SHORTCUT_RESULT } from "./results";

export function createWifiAction({
  device,
  notifier,
}: Platform): Action<"wifi"> {
  return async ({ on }, { timerName }) => {
    const state = on ? "on" : "off";
    if ((await device.isWifiEnabled()) === on) {
      return { status: "ok", message: `Wi-Fi was already ${state}` };
    }
    if (
      device.apiLevel < ANDROID_10_API_LEVEL &&
      (await device.setWifiEnabled(on))
    ) {
      return { status: "ok", message: `Asked Android to turn Wi-Fi ${state}` };
    }
    return confirmPosted(
      notifier.openWifiPanel(`Tap to turn Wi-Fi ${state}`, timerName),
      SHORTCUT_RESULT
    );
  };
}
