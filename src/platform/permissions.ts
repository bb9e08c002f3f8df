import type { PermissionName } from "@/constants/permissions";

/** "blocked" means that Android no longer shows the request. */
export type PermissionStatus = "granted" | "denied" | "blocked";

export type Permissions = {
  /** A permission that this Android version does not require is "granted". */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /**
   * Shows Android's request and resolves once it is answered, or opens the
   * permission's settings page and resolves at once. For "writeSettings" it
   * resolves when the user returns from that page.
   */
  request(name: PermissionName): Promise<void>;
  openAppSettings(): Promise<void>;
};
