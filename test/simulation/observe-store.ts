import type { StorageKey } from "@/db/database";
import { commitStep } from "./observe-runs";
import type { Simulation } from "./simulation-state";
import {
  getItemId,
  parseItems,
  STORAGE_KEYS,
  type StoredItem,
} from "./stored-items";

const MAX_LOG_ENTRY_COUNT = 200;

type Write = {
  key: StorageKey;
  previousItems: StoredItem[];
  items: StoredItem[];
};

/** Watches each write as it lands, because a kill can keep its promise from settling. */
export function observeStore(simulation: Simulation): void {
  const { store } = simulation.phone;
  const { get, set } = store;
  const recoveryCopies = new Set<string>();

  store.get = (key) => {
    if (key === "runLog" && store.unreadableKeys.has(key))
      simulation.period.hasLogError = true;
    return get(key);
  };

  store.set = (key, json) => {
    const storageKey = STORAGE_KEYS.find((candidate) => candidate === key);
    if (store.unwritableKeys.has(key)) {
      recordFailedWrite(simulation, key);
    } else if (storageKey) {
      checkRecoveryCopy(simulation, storageKey, recoveryCopies);
      recordWrite(simulation, storageKey, json);
    } else {
      recoveryCopies.add(json);
    }
    return set(key, json);
  };
}

function recordFailedWrite(simulation: Simulation, key: string): void {
  if (key === "runLog") simulation.period.hasLogError = true;
  if (key === "timers") {
    simulation.hasUncommittedStep = false;
    simulation.period.hasBlockedStep = true;
  }
}

function checkRecoveryCopy(
  { damagedValues, lostItems }: Simulation,
  key: StorageKey,
  recoveryCopies: Set<string>
): void {
  const damagedJson = damagedValues.get(key);
  if (damagedJson !== undefined && !recoveryCopies.has(damagedJson))
    lostItems.push(`the damaged value of ${key}`);
  damagedValues.delete(key);
}

function recordWrite(
  simulation: Simulation,
  key: StorageKey,
  json: string
): void {
  const previousItems = parseItems(simulation.phone.store.values.get(key));
  const write = { key, previousItems, items: parseItems(json) };
  checkRemovedItems(simulation, write);

  if (key === "runLog") {
    for (const entry of write.items)
      simulation.period.logEntries.set(entry.id, entry);
  } else if (key === "timers") {
    if (simulation.hasUncommittedStep) commitStep(simulation);
    else commitChanges(simulation, write);
  }
}

function checkRemovedItems(
  { lostItems, pendingCommands }: Simulation,
  { key, previousItems, items }: Write
): void {
  if (key === "runLog" && items.length === MAX_LOG_ENTRY_COUNT) return;
  const itemIds = new Set(items.map(getItemId));
  for (const item of previousItems) {
    const isLost =
      !itemIds.has(getItemId(item)) &&
      ![...pendingCommands].some((command) =>
        command.mayRemoveItem?.(key, item)
      );
    if (isLost) lostItems.push(`${getItemId(item)} of ${key}`);
  }
}

/** Applies to the model each pending command whose timer `write` changes. */
function commitChanges(
  { pendingCommands }: Simulation,
  { previousItems, items }: Write
): void {
  for (const command of pendingCommands) {
    if (!command.change) continue;
    const { timerId, updateModel } = command.change;
    if (
      serializeTimer(previousItems, timerId) === serializeTimer(items, timerId)
    )
      continue;
    updateModel();
    delete command.change;
  }
}

/** Leaves out the fields that a run changes when it closes. */
function serializeTimer(items: StoredItem[], timerId: string): string {
  const timer = items.find(({ id }) => id === timerId);
  return JSON.stringify({ ...timer, openRuns: null, lastRun: null });
}
