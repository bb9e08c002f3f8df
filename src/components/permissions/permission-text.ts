import type { PermissionName } from "@/constants/permissions";
import type { PermissionStatus } from "@/platform/permissions";
import { formatCount } from "@/utils/text";

type PermissionText = {
  icon: string;
  /** Shown on the Permissions screen. */
  purpose: string;
  /** Shown in an editor, beside Grant. */
  request: string;
};

export const PERMISSION_TEXTS: Record<PermissionName, PermissionText> = {
  exactAlarms: {
    icon: "clock",
    purpose: "Fire at the minute you chose",
    request: "No timer can fire until you allow exact alarms.",
  },
  notifications: {
    icon: "bell",
    purpose: "Reminders and problems",
    request: "To reach you, this needs permission to post notifications.",
  },
  batteryExemption: {
    icon: "battery-half",
    purpose: "Keep time while idle",
    request:
      "Repeats under 10 minutes apart can come late without the battery exemption.",
  },
  hibernationExemption: {
    icon: "infinity",
    purpose: "Keep firing after months away",
    request: "Android pauses apps that you haven’t opened for months.",
  },
  sms: {
    icon: "comment-sms",
    purpose: "Send your group texts",
    request: "To send for you, this needs permission to send texts.",
  },
  overlay: {
    icon: "window-maximize",
    purpose: "Open dialogs and apps at any time",
    request: "To appear while you use other apps, this needs one permission.",
  },
  fullScreenAlerts: {
    icon: "expand",
    purpose: "Show dialogs on the lock screen",
    request: "To appear on the lock screen, this needs full-screen alerts.",
  },
  writeSettings: {
    icon: "circle-half-stroke",
    purpose: "Change the brightness",
    request: "To change the brightness, this needs access to system settings.",
  },
  contacts: {
    icon: "address-book",
    purpose: "Choose who gets a text",
    request:
      "Allow access to choose people from your contacts. They stay on this phone, and you can also type numbers.",
  },
  microphone: {
    icon: "microphone",
    purpose: "Record clips",
    request: "To record, this needs the microphone.",
  },
  notificationPolicy: {
    icon: "moon",
    purpose: "Switch to silent and back",
    request: "To switch to silent and back, this needs Do Not Disturb access.",
  },
};

/** Returns the notice for `missingNames`. Missing exact alarms replace `message`. */
export function describeMissingPermissions(
  missingNames: PermissionName[],
  message: string
) {
  return {
    title: `${formatCount(missingNames.length, "permission is", "permissions are")} missing`,
    message:
      missingNames.includes("exactAlarms") ?
        PERMISSION_TEXTS.exactAlarms.request
      : message,
  };
}

export function getRequestLabel(status: PermissionStatus | undefined): string {
  return status === "blocked" ? "Settings" : "Grant";
}
