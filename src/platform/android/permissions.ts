import type { PermissionResponse } from "expo";
import * as Audio from "expo-audio";
import * as Brightness from "expo-brightness";
import * as Contacts from "expo-contacts";
import * as Notifications from "expo-notifications";
import { ANDROID_10_API_LEVEL } from "@/constants/api-levels";
import type { PermissionName } from "@/constants/permissions";
import {
  nativeModule,
  type SettingsPage,
} from "../../../modules/device-actions/src/native-module";
import type { Permissions, PermissionStatus } from "../permissions";

const ANDROID_12_API_LEVEL = 31;

type PermissionHandler = {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<unknown>;
};

function createExpoHandler(
  getResponse: () => Promise<PermissionResponse>,
  request: () => Promise<PermissionResponse>
): PermissionHandler {
  return {
    async getStatus() {
      // expo-notifications can report `granted: true` while notifications are off.
      const { status, canAskAgain } = await getResponse();
      if (status === "granted") return "granted";
      return canAskAgain ? "denied" : "blocked";
    },
    request,
  };
}

function createSettingsHandler(
  isGranted: () => Promise<boolean>,
  page: SettingsPage
): PermissionHandler {
  return {
    getStatus: async () => ((await isGranted()) ? "granted" : "denied"),
    request: () => nativeModule.openSettingsPage(page),
  };
}

export function createPermissions(): Permissions {
  const { apiLevel } = nativeModule;

  const handlers: Record<PermissionName, PermissionHandler> = {
    notifications: createExpoHandler(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync
    ),
    sms: createExpoHandler(
      () => nativeModule.getSmsPermission(),
      () => nativeModule.requestSmsPermission()
    ),
    contacts: createExpoHandler(
      Contacts.getPermissionsAsync,
      Contacts.requestPermissionsAsync
    ),
    microphone: createExpoHandler(
      Audio.getRecordingPermissionsAsync,
      Audio.requestRecordingPermissionsAsync
    ),
    writeSettings: createExpoHandler(
      Brightness.getPermissionsAsync,
      Brightness.requestPermissionsAsync
    ),
    exactAlarms: createSettingsHandler(
      () => nativeModule.canScheduleExactAlarms(),
      "exactAlarms"
    ),
    batteryExemption: createSettingsHandler(
      () => nativeModule.isIgnoringBatteryOptimizations(),
      "batteryExemption"
    ),
    hibernationExemption: createSettingsHandler(
      () => nativeModule.isExemptFromHibernation(),
      apiLevel >= ANDROID_12_API_LEVEL ? "appDetails" : "autoRevoke"
    ),
    // The app needs it only for background activity starts, which API 29 restricts.
    overlay: createSettingsHandler(
      async () =>
        apiLevel < ANDROID_10_API_LEVEL || nativeModule.canDrawOverlays(),
      "overlay"
    ),
    fullScreenAlerts: createSettingsHandler(
      () => nativeModule.canUseFullScreenIntent(),
      "fullScreenIntent"
    ),
    notificationPolicy: createSettingsHandler(
      () => nativeModule.hasNotificationPolicyAccess(),
      "notificationPolicy"
    ),
  };

  return {
    getStatus: (name) => handlers[name].getStatus(),
    async request(name) {
      await handlers[name].request();
    },
    openAppSettings: () => nativeModule.openSettingsPage("appDetails"),
  };
}
