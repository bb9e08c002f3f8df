import type { Platform } from "@/platform/platform";
import type { Action } from "./action";
import { confirmPosted, SHORTCUT_RESULT, STOPPED_RESULT } from "./results";

export function createWifiAction({
  device,
  notifier,
}: Platform): Action<"wifi"> {
  return async ({ on }, { timerName, signal }) => {
    const state = on ? "on" : "off";
    if ((await device.isWifiEnabled()) === on) {
      return { status: "ok", message: `Wi-Fi was already ${state}` };
    }
    if (signal.aborted) return STOPPED_RESULT;
    if (await device.setWifiEnabled(on)) {
      return { status: "ok", message: `Asked Android to turn Wi-Fi ${state}` };
    }
    return confirmPosted(
      notifier.openWifiPanel(`Tap to turn Wi-Fi ${state}`, timerName),
      SHORTCUT_RESULT
    );
  };
}
