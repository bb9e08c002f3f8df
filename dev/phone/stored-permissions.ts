import type { FakePermissions } from "@test/fakes/fake-permissions";

type Statuses = FakePermissions["statuses"];

const STORAGE_KEY = "permissions";

/** Every permission starts granted, so that each task can be tried at once. */
export function readPermissionStatuses(): Statuses {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}");
}

export function writePermissionStatuses(statuses: Statuses): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(statuses));
}
