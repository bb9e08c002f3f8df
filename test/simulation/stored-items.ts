import type { StorageKey } from "@/db/database";

export const STORAGE_KEYS: StorageKey[] = [
  "timers",
  "runLog",
  "clips",
  "pendingDialogs",
];

/** The fields that the observers read. A pending dialog has a `taskId` for an `id`. */
export type StoredItem = {
  id?: string;
  taskId?: string;
  timerId?: string;
  kind?: string;
  firedAt?: string;
  missedCount?: number;
};

export function getItemId(item: StoredItem): string | undefined {
  return item.id ?? item.taskId;
}

/** Returns the records of a stored value, without those that the simulation damaged. */
export function parseItems<Item extends StoredItem>(
  json: string | undefined
): Item[] {
  if (json === undefined) return [];
  try {
    return JSON.parse(json).items.filter(getItemId);
  } catch {
    return [];
  }
}
