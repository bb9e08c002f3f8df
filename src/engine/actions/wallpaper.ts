import type { Platform } from "@/platform/platform";
import { wallpaperDefinition } from "@/tasks/wallpaper";
import type { Action } from "./action";
import { STOPPED_RESULT } from "./results";

export function createWallpaperAction({
  device,
  files,
}: Platform): Action<"wallpaper"> {
  return async (params, { signal }) => {
    if (!(await files.exists(params.imageUri))) {
      return {
        status: "failed",
        message: "The image is missing. Choose it again.",
      };
    }
    if (signal.aborted) return STOPPED_RESULT;
    if (!(await device.setWallpaper(params.imageUri, params.target))) {
      return {
        status: "failed",
        message: "Android didn’t accept this image as wallpaper.",
      };
    }
    return {
      status: "ok",
      message: `${wallpaperDefinition.formatSummary(params)} changed`,
    };
  };
}
