import { Vibration } from "react-native";
import { ANDROID_10_API_LEVEL } from "@/constants/api-levels";
import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { Device } from "../device";

export function createDevice(): Device {
  const { apiLevel } = nativeModule;
  const hasWifiPanel = apiLevel >= ANDROID_10_API_LEVEL;

  return {
    apiLevel,
    isBatterySaverOn: () => nativeModule.isBatterySaverOn(),

    hasVibrator: () => nativeModule.hasVibrator(),
    startVibration: (patternMs) => Vibration.vibrate(patternMs),
    cancelVibration: () => Vibration.cancel(),

    getRingerMode: () => nativeModule.getRingerMode(),
    setRingerMode: (mode) => nativeModule.setRingerMode(mode),
    getVolume: (stream) => nativeModule.getVolume(stream),
    setVolume: (stream, index) => nativeModule.setVolume(stream, index),

    async setBrightness(value) {
      if (value === "auto") return nativeModule.setAutomaticBrightness(true);

      const isManual = await nativeModule.setAutomaticBrightness(false);
      return isManual && nativeModule.setBrightnessValue(value);
    },

    isWifiEnabled: () => nativeModule.isWifiEnabled(),
    async setWifiEnabled(isEnabled) {
      // The panel replaces direct control.
      if (hasWifiPanel) return false;
      return nativeModule.setWifiEnabled(isEnabled);
    },
    showWifiPanel: () =>
      nativeModule.openSettingsPage(
        hasWifiPanel ? "wifiPanel" : "wifiSettings"
      ),

    async setWallpaper(fileUri, target) {
      if (!(await nativeModule.canSetWallpaper())) return false;

      const wallpaperId = await nativeModule.setWallpaper(fileUri, target);
      return wallpaperId !== 0;
    },
  };
}
