import { ANDROID_10_API_LEVEL } from "@/constants/api-levels";
import type { Device, RingerMode, VolumeStream } from "@/platform/device";
import type { WallpaperTarget } from "@/tasks/wallpaper";
import type { LogEvent } from "./emitter";
import type { FakePermissions } from "./fake-permissions";

const MAX_VOLUME_INDEXES = { media: 15, ring: 7 };

export type FakeDevice = Device & {
  isBatterySaverEnabled: boolean;
  isVibratorPresent: boolean;
  /** Makes each setter return without changing anything, as Android can. */
  ignoresChanges: boolean;
  vibrationPatterns: number[][];
  vibrationCancelCount: number;
  ringerMode: RingerMode;
  volumeIndexes: Record<VolumeStream, number>;
  brightness: number | "auto";
  isWifiOn: boolean;
  wifiPanelOpenCount: number;
  wallpaper: { fileUri: string; target: WallpaperTarget } | null;
};

export function createFakeDevice(
  permissions: FakePermissions,
  logEvent: LogEvent
): FakeDevice {
  function applyChange(
    changes: Partial<FakeDevice>,
    description: string
  ): boolean {
    if (device.ignoresChanges) return false;
    Object.assign(device, changes);
    logEvent(description);
    return true;
  }

  const device: FakeDevice = {
    apiLevel: 36,
    isBatterySaverEnabled: false,
    isVibratorPresent: true,
    ignoresChanges: false,
    vibrationPatterns: [],
    vibrationCancelCount: 0,
    ringerMode: "normal",
    volumeIndexes: { media: 5, ring: 4 },
    brightness: "auto",
    isWifiOn: true,
    wifiPanelOpenCount: 0,
    wallpaper: null,

    isBatterySaverOn: async () => device.isBatterySaverEnabled,
    hasVibrator: async () => device.isVibratorPresent,
    startVibration(patternMs) {
      device.vibrationPatterns.push(patternMs);
      logEvent(`Vibrated ${patternMs.length / 2} × ${patternMs[1]} ms`);
    },
    cancelVibration() {
      device.vibrationCancelCount++;
    },
    getRingerMode: async () => device.ringerMode,
    async setRingerMode(ringerMode) {
      const changesDoNotDisturb =
        ringerMode === "silent" || device.ringerMode === "silent";
      if (changesDoNotDisturb && !permissions.isGranted("notificationPolicy")) {
        throw new Error("not allowed to change Do Not Disturb state");
      }
      applyChange({ ringerMode }, `Ringer set to ${ringerMode}`);
    },
    getVolume: async (stream) => ({
      index: device.volumeIndexes[stream],
      maxIndex: MAX_VOLUME_INDEXES[stream],
    }),
    async setVolume(stream, index) {
      applyChange(
        { volumeIndexes: { ...device.volumeIndexes, [stream]: index } },
        `Volume (${stream}) set to ${index} of ${MAX_VOLUME_INDEXES[stream]}`
      );
    },
    setBrightness: async (brightness) =>
      applyChange({ brightness }, `Brightness set to ${brightness}`),
    isWifiEnabled: async () => device.isWifiOn,
    setWifiEnabled: async (isWifiOn) =>
      device.apiLevel < ANDROID_10_API_LEVEL &&
      applyChange({ isWifiOn }, `Wi-Fi turned ${isWifiOn ? "on" : "off"}`),
    async showWifiPanel() {
      device.wifiPanelOpenCount++;
      logEvent("Wi-Fi panel opened");
    },
    setWallpaper: async (fileUri, target) =>
      applyChange(
        { wallpaper: { fileUri, target } },
        `Wallpaper (${target}) changed`
      ),
  };
  return device;
}
