import type { PermissionName } from "@/constants/permissions";

/** "blocked" means that Android no longer shows the request. */
export type PermissionStatus = "granted" | "denied" | "blocked";

export type Permissions = {
  /** A permission that this Android version does not require is "granted". */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /**
   * Shows Android's request and resolves with its answer given, or opens the
   * permission's settings page and resolves at once.
   */
  request(name: PermissionName): Promise<void>;
  openAppSettings(): Promise<void>;
};
