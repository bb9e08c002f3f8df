import type { Platform } from "@/platform/platform";
import type { SoundProfile } from "@/tasks/sound-profile";
import { isPermissionGranted } from "../permission-statuses";
import type { Action } from "./action";
import { createPermissionFailure } from "./results";

export function createSoundProfileAction({
  device,
  permissions,
}: Platform): Action<"soundProfile"> {
  /** Reads each setting back, because Android can ignore a change without an error. */
  async function applyProfile(profile: SoundProfile): Promise<boolean> {
    const ringerMode = profile === "loud" ? "normal" : profile;
    await device.setRingerMode(ringerMode);
    if ((await device.getRingerMode()) !== ringerMode) return false;
    if (profile !== "loud") return true;

    const { maxIndex } = await device.getVolume("ring");
    await device.setVolume("ring", maxIndex);
    return (await device.getVolume("ring")).index === maxIndex;
  }

  return async ({ profile }) => {
    // Only changes that touch Do Not Disturb need the access, so the attempt comes first.
    if (await applyProfile(profile).catch(() => false)) {
      return { status: "ok", message: `Set to ${profile}` };
    }
    if (!(await isPermissionGranted(permissions, "notificationPolicy"))) {
      return createPermissionFailure("notificationPolicy");
    }
    return {
      status: "failed",
      message:
        "Android didn’t change the sound profile. Do Not Disturb may be on.",
    };
  };
}
