import type { Database } from "@/db/database";
import {
  getRunOutcome,
  type RunLogEntry,
  type RunRecord,
} from "@/db/run-log-entry";
import type { Timer } from "@/db/timer";
import { ignoreError } from "@/utils/errors";
import { createPendingWork, type PendingWork } from "@/utils/pending-work";
import type { SerialQueue } from "@/utils/serial-queue";
import { createCoalescedJob } from "../coalesced-job";
import type { ProblemNotifier } from "../problem-notifier";
import {
  createRunEntry,
  markInterrupted,
  settlePendingResults,
  updateTaskResult,
} from "./run-entries";
import type { RunLogger } from "./run-logger";
import type { TaskExecutor } from "./task-executor";

/**
 * Takes each record in a timer's `openRuns` to its end: run, log, notify, close.
 * A stored record that this process does not own was interrupted by a kill.
 */
export type RunManager = {
  /**
   * Starts a record that was just stored, and resolves with its final entry. It
   * is skipped while a run with the same `exclusionKey` is active.
   */
  startRun(
    timer: Timer,
    record: RunRecord,
    exclusionKey: string
  ): Promise<RunLogEntry>;
  /** Takes ownership of each unowned record, and closes it without running a task. */
  recoverRuns(timers: readonly Timer[]): void;
  /** Starts each unowned record. Call `recoverRuns` with the earlier state first. */
  startNewRuns(timers: readonly Timer[]): void;
  /** Resolves when each owned record is closed, or its closing write has failed. */
  waitUntilIdle(): Promise<void>;
};

type Dependencies = {
  database: Database;
  timerQueue: SerialQueue;
  pendingWork: PendingWork;
  taskExecutor: TaskExecutor;
  runLogger: RunLogger;
  problemNotifier: ProblemNotifier;
};

export function createRunManager({
  database,
  timerQueue,
  pendingWork,
  taskExecutor,
  runLogger,
  problemNotifier,
}: Dependencies): RunManager {
  const ownedRunIds = new Set<string>();
  const activeExclusionKeys = new Set<string>();
  const finishedEntries = new Map<string, RunLogEntry>();
  const pendingRuns = createPendingWork();
  const closeJob = createCoalescedJob(timerQueue, saveClosedRuns);

  function trackRun<Result>(run: Promise<Result>): Promise<Result> {
    return pendingWork.track(pendingRuns.track(run));
  }

  function getUnownedRuns(timers: readonly Timer[]) {
    return timers.flatMap((timer) =>
      timer.openRuns
        .filter(({ id }) => !ownedRunIds.has(id))
        .map((record) => ({ timer, record }))
    );
  }

  async function executeRun(
    timer: Timer,
    record: RunRecord,
    exclusionKey: string
  ): Promise<RunLogEntry> {
    let entry = createRunEntry(timer, record);
    runLogger.logEntries([entry]);
    if (record.kind === "missed") return entry;
    if (activeExclusionKeys.has(exclusionKey)) {
      return settlePendingResults(entry, {
        status: "skipped",
        message: "The previous run was still going.",
      });
    }

    activeExclusionKeys.add(exclusionKey);
    const context = {
      runId: record.id,
      timerId: timer.id,
      timerName: timer.name,
      firedAt: record.firedAt,
    };
    await taskExecutor.execute(timer.tasks, context, (task, outcome) => {
      entry = updateTaskResult(entry, task.id, outcome);
      return runLogger.logEntries([entry]);
    }).reported;
    activeExclusionKeys.delete(exclusionKey);
    return entry;
  }

  async function finishRun(entry: RunLogEntry): Promise<RunLogEntry> {
    await runLogger.logEntries([entry]);
    await problemNotifier.notifyRunProblem(entry);
    finishedEntries.set(entry.id, entry);
    await closeFinishedRuns();
    return entry;
  }

  /** Runs that finish together share one write. After a failed write the next step retries. */
  function closeFinishedRuns(): Promise<void> {
    return closeJob.request().catch(ignoreError);
  }

  async function saveClosedRuns(): Promise<void> {
    if (finishedEntries.size === 0) return;
    const entries = new Map(finishedEntries);
    await database.timers.update((timers) =>
      timers.map((timer) => closeRuns(timer, entries))
    );
    for (const runId of entries.keys()) {
      finishedEntries.delete(runId);
      ownedRunIds.delete(runId);
    }
  }

  async function finishInterruptedRuns(entries: RunLogEntry[]): Promise<void> {
    const loggedEntries = await database.runLog.read().catch(() => []);
    // These were closed while the log could not be written.
    const staleEntries = loggedEntries.filter(
      (entry) =>
        !ownedRunIds.has(entry.id) && getRunOutcome(entry) === "running"
    );

    await Promise.all([
      closeFinishedRuns(),
      runLogger.logEntries(staleEntries.map(markInterrupted)),
      ...entries.map((entry) =>
        finishRun(
          markInterrupted(
            loggedEntries.find(({ id }) => id === entry.id) ?? entry
          )
        )
      ),
    ]);
  }

  function startRun(
    timer: Timer,
    record: RunRecord,
    exclusionKey: string
  ): Promise<RunLogEntry> {
    ownedRunIds.add(record.id);
    return trackRun(executeRun(timer, record, exclusionKey).then(finishRun));
  }

  return {
    startRun,
    waitUntilIdle: pendingRuns.waitUntilIdle,
    startNewRuns(timers) {
      for (const { timer, record } of getUnownedRuns(timers))
        startRun(timer, record, timer.id);
    },
    recoverRuns(timers) {
      const entries = getUnownedRuns(timers).map(({ timer, record }) =>
        createRunEntry(timer, record)
      );
      for (const entry of entries) ownedRunIds.add(entry.id);
      trackRun(finishInterruptedRuns(entries));
    },
  };
}

function closeRuns(
  timer: Timer,
  finishedEntries: Map<string, RunLogEntry>
): Timer {
  const closedEntries = timer.openRuns.flatMap(
    ({ id }) => finishedEntries.get(id) ?? []
  );
  if (closedEntries.length === 0) return timer;

  // A miss set `lastRun` when it was recorded, and may close after a later run.
  const lastEntry = closedEntries.findLast(({ kind }) => kind !== "missed");
  return {
    ...timer,
    openRuns: timer.openRuns.filter(({ id }) => !finishedEntries.has(id)),
    lastRun:
      lastEntry ?
        { firedAt: lastEntry.firedAt, outcome: getRunOutcome(lastEntry) }
      : timer.lastRun,
  };
}
