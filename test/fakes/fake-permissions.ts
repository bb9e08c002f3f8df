import type { PermissionName } from "@/constants/permissions";
import type { Permissions, PermissionStatus } from "@/platform/permissions";

export type FakePermissions = Permissions & {
  /** A permission that is absent is granted. */
  statuses: Partial<Record<PermissionName, PermissionStatus>>;
  isGranted(name: PermissionName): boolean;
  /** The user's answer to a request. */
  answerRequest(name: PermissionName): Promise<PermissionStatus>;
  appSettingsOpenCount: number;
};

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {},
    appSettingsOpenCount: 0,
    isGranted: (name) =>
      (permissions.statuses[name] ?? "granted") === "granted",
    answerRequest: async () => "granted",
    getStatus: async (name) => permissions.statuses[name] ?? "granted",
    async request(name) {
      permissions.statuses[name] = await permissions.answerRequest(name);
    },
    async openAppSettings() {
      permissions.appSettingsOpenCount++;
    },
  };
  return permissions;
}
