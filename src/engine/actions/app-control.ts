import { ANDROID_14_API_LEVEL } from "@/constants/api-levels";
import type { Platform } from "@/platform/platform";
import { isPermissionGranted } from "../permission-statuses";
import type { Action } from "./action";
import { postTaskShortcut, STOPPED_RESULT } from "./results";

export function createAppControlAction({
  activities,
  apps,
  device,
  notifier,
  permissions,
}: Platform): Action<"appControl"> {
  const openApp: Action<"appControl"> = async (
    { packageName, label },
    context
  ) => {
    const canStartActivity =
      activities.getResumedActivity() !== null ||
      (await isPermissionGranted(permissions, "overlay"));
    if (context.signal.aborted) return STOPPED_RESULT;
    if (!canStartActivity) {
      const result = await postTaskShortcut(
        notifier,
        `Tap to open ${label}`,
        context
      );
      return { missingPermission: "overlay", ...result };
    }
    await apps.openApp(packageName);
    return { status: "ok", message: `Asked Android to open ${label}` };
  };

  const closeApp: Action<"appControl"> = async (
    { packageName, label },
    { signal }
  ) => {
    if (signal.aborted) return STOPPED_RESULT;
    if (device.apiLevel >= ANDROID_14_API_LEVEL) {
      return {
        status: "skipped",
        message: "Android 14 and later don’t let one app close another.",
      };
    }
    await apps.killBackgroundProcesses(packageName);
    return {
      status: "ok",
      message: `Asked Android to end the background processes of ${label}`,
    };
  };

  return async (params, context) => {
    if (!(await apps.isInstalled(params.packageName))) {
      return { status: "failed", message: `${params.label} is not installed.` };
    }
    return params.action === "open" ?
        openApp(params, context)
      : closeApp(params, context);
  };
}
