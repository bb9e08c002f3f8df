import type * as v from "valibot";
import type { Store } from "@/platform/store";
import { type Clip, clipSchema } from "./clip";
import { type PendingDialog, pendingDialogSchema } from "./pending-dialog";
import { createRepository, type Repository } from "./repository";
import { type RunLogEntry, runLogEntrySchema } from "./run-log-entry";
import { type Timer, timerSchema } from "./timer";

export type Database = {
  /** In order of creation. */
  timers: Repository<Timer>;
  /** Most recently logged first. */
  runLog: Repository<RunLogEntry>;
  /** Newest first. */
  clips: Repository<Clip>;
  /** Oldest first. */
  pendingDialogs: Repository<PendingDialog>;
};

export type StorageKey = keyof Database;

export function createDatabase(
  store: Store,
  onDamage: (key: StorageKey) => Promise<void>
): Database {
  function openRepository<Item>(
    key: StorageKey,
    itemSchema: v.GenericSchema<unknown, Item>
  ) {
    return createRepository({
      store,
      key,
      itemSchema,
      onDamage: () => onDamage(key),
    });
  }

  return {
    timers: openRepository("timers", timerSchema),
    runLog: openRepository("runLog", runLogEntrySchema),
    clips: openRepository("clips", clipSchema),
    pendingDialogs: openRepository("pendingDialogs", pendingDialogSchema),
  };
}
