import { PERMISSION_NAMES, type PermissionName } from "@/constants/permissions";
import type { Timer } from "@/db/timer";
import type { Permissions, PermissionStatus } from "@/platform/permissions";
import { getTaskPermissions } from "@/tasks/task";

/** A permission is absent until its status has been read. */
export type PermissionStatuses = Partial<
  Record<PermissionName, PermissionStatus>
>;

/** Every timer needs these, whatever its tasks. */
const ESSENTIAL_PERMISSIONS: PermissionName[] = [
  "exactAlarms",
  "notifications",
];

export async function isPermissionGranted(
  permissions: Permissions,
  name: PermissionName
): Promise<boolean> {
  return (await permissions.getStatus(name)) === "granted";
}

export async function readPermissionStatuses(
  permissions: Permissions
): Promise<PermissionStatuses> {
  const statuses: PermissionStatuses = {};
  // One status that cannot be read must not hide the others.
  await Promise.allSettled(
    PERMISSION_NAMES.map(async (name) => {
      statuses[name] = await permissions.getStatus(name);
    })
  );
  return statuses;
}

export function isPermissionMissing(
  status: PermissionStatus | undefined
): boolean {
  return status === "denied" || status === "blocked";
}

export function getTimersNeedingPermission(
  timers: readonly Timer[],
  name: PermissionName
): Timer[] {
  return timers.filter(
    (timer) =>
      ESSENTIAL_PERMISSIONS.includes(name) ||
      timer.tasks.some((task) => getTaskPermissions(task).includes(name))
  );
}

/** Returns the missing permissions that are essential, or that an enabled timer needs. */
export function getMissingRequiredPermissions(
  statuses: PermissionStatuses,
  timers: readonly Timer[]
): PermissionName[] {
  return PERMISSION_NAMES.filter(
    (name) =>
      isPermissionMissing(statuses[name]) &&
      (ESSENTIAL_PERMISSIONS.includes(name) ||
        getTimersNeedingPermission(timers, name).some((timer) => timer.enabled))
  );
}
