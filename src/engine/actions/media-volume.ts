// These calls run while an effect holds the audio channel, so each has a timeout.
import type { Volume } from "@/platform/device";
import type { Platform } from "@/platform/platform";
import { ignoreError } from "@/utils/errors";
import { rejectOnTimeout } from "../wait";

export function getMediaVolume({ clock, device }: Platform): Promise<Volume> {
  return rejectOnTimeout(device.getVolume("media"), clock);
}

/** Never rejects: Android can also ignore the request, so only reading it back confirms it. */
export function requestMediaVolume(
  { clock, device }: Platform,
  index: number
): Promise<void> {
  return rejectOnTimeout(device.setVolume("media", index), clock).catch(
    ignoreError
  );
}
