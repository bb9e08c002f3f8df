import type { Platform } from "@/platform/platform";
import { isPermissionGranted } from "../permission-statuses";
import type { Action } from "./action";
import { createPermissionFailure, STOPPED_RESULT } from "./results";

const MAX_SYSTEM_BRIGHTNESS = 255;

export function createBrightnessAction({
  device,
  permissions,
}: Platform): Action<"brightness"> {
  return async ({ level }, { signal }) => {
    if (!(await isPermissionGranted(permissions, "writeSettings"))) {
      return createPermissionFailure("writeSettings");
    }
    if (signal.aborted) return STOPPED_RESULT;

    const value =
      level === "auto" ? level : (
        Math.round((level * MAX_SYSTEM_BRIGHTNESS) / 100)
      );
    if (!(await device.setBrightness(value))) {
      return {
        status: "failed",
        message: "Android didn’t change the brightness.",
      };
    }
    return {
      status: "ok",
      message: level === "auto" ? "Set to automatic" : `Set to ${level}%`,
    };
  };
}
