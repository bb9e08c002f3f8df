import type { WallpaperTarget } from "@/tasks/wallpaper";

export type RingerMode = "silent" | "vibrate" | "normal";
export type VolumeStream = "media" | "ring";
export type Volume = { index: number; maxIndex: number };

/** Hardware and system settings. The methods report facts; the actions choose the result. */
export type Device = {
  apiLevel: number;
  isBatterySaverOn(): Promise<boolean>;

  hasVibrator(): Promise<boolean>;
  /** `patternMs` alternates pauses and vibrations, starting with a pause. */
  startVibration(patternMs: number[]): void;
  cancelVibration(): void;

  getRingerMode(): Promise<RingerMode>;
  /** Rejects when the change needs Do Not Disturb access. May also do nothing. */
  setRingerMode(mode: RingerMode): Promise<void>;
  getVolume(stream: VolumeStream): Promise<Volume>;
  /** Rejects or does nothing as `setRingerMode` does. */
  setVolume(stream: VolumeStream, index: number): Promise<void>;

  /** `value` is 1 to 255. Resolves false when Android refuses the write. */
  setBrightness(value: number | "auto"): Promise<boolean>;

  isWifiEnabled(): Promise<boolean>;
  /** Resolves false when Android refuses, which it always does from API 29. */
  setWifiEnabled(isEnabled: boolean): Promise<boolean>;
  /** Needs the app in front. */
  showWifiPanel(): Promise<void>;

  /** Resolves false when Android refuses the image. */
  setWallpaper(fileUri: string, target: WallpaperTarget): Promise<boolean>;
};
