import {
  MAX_RUN_LOG_ENTRY_COUNT,
  MAX_STORED_VALUE_BYTES,
} from "@/constants/limits";
import type { Repository } from "@/db/repository";
import { getRunOutcome, type RunLogEntry } from "@/db/run-log-entry";
import { ignoreError } from "@/utils/errors";
import { createSerialQueue } from "@/utils/serial-queue";
import { getJsonByteLength } from "@/utils/text";
import { createCoalescedJob } from "../coalesced-job";

/** Room for the stored value's envelope and the commas between its entries. */
const ENVELOPE_BYTES = 1000;

/** Entries are immutable, and measuring them all would cost more than the write. */
const byteLengthsByEntry = new WeakMap<RunLogEntry, number>();

export type RunLogger = {
  /**
   * Adds or updates `entries`. Never rejects: what cannot be written is kept
   * for the next call. Concurrent calls share one write.
   */
  logEntries(entries: RunLogEntry[]): Promise<void>;
  /** Removes every entry but the runs in progress. */
  clearLog(): Promise<void>;
};

export function createRunLogger(runLog: Repository<RunLogEntry>): RunLogger {
  const saveJob = createCoalescedJob(createSerialQueue(), saveEntries);
  const unsavedEntries: RunLogEntry[] = [];

  async function saveEntries(): Promise<void> {
    if (unsavedEntries.length === 0) return;
    const batch = [...unsavedEntries];
    await runLog.update((entries) =>
      limitEntries(upsertEntries(entries, batch))
    );
    unsavedEntries.splice(0, batch.length);
  }

  return {
    logEntries(entries) {
      unsavedEntries.push(...entries);
      return saveJob.request().catch(ignoreError);
    },
    clearLog: () =>
      runLog.update((entries) =>
        entries.filter((entry) => getRunOutcome(entry) === "running")
      ),
  };
}

/** `entries` is newest first, and `updates` is oldest first. */
function upsertEntries(
  entries: readonly RunLogEntry[],
  updates: RunLogEntry[]
): RunLogEntry[] {
  const entriesById = new Map(
    [...entries].reverse().map((entry) => [entry.id, entry])
  );
  for (const update of updates) {
    const storedEntry = entriesById.get(update.id);
    entriesById.set(
      update.id,
      storedEntry ? mergeResults(storedEntry, update) : update
    );
  }
  return [...entriesById.values()].reverse();
}

/** A stored result is final unless it is pending, and keeps its `acknowledgedAt`. */
function mergeResults(
  storedEntry: RunLogEntry,
  update: RunLogEntry
): RunLogEntry {
  if (getRunOutcome(storedEntry) !== "running") return storedEntry;
  return {
    ...storedEntry,
    results: storedEntry.results.map((result) =>
      result.status === "pending" ?
        {
          ...result,
          ...update.results.find(({ taskId }) => taskId === result.taskId),
        }
      : result
    ),
  };
}

function limitEntries(entries: RunLogEntry[]): RunLogEntry[] {
  let byteLength = ENVELOPE_BYTES;
  return entries.slice(0, MAX_RUN_LOG_ENTRY_COUNT).filter((entry) => {
    byteLength += getEntryByteLength(entry);
    return byteLength <= MAX_STORED_VALUE_BYTES;
  });
}

function getEntryByteLength(entry: RunLogEntry): number {
  const byteLength = byteLengthsByEntry.get(entry) ?? getJsonByteLength(entry);
  byteLengthsByEntry.set(entry, byteLength);
  return byteLength;
}
