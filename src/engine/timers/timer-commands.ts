import type { Repository } from "@/db/repository";
import type { RunLogEntry, RunRecord } from "@/db/run-log-entry";
import type { Timer, TimerDraft } from "@/db/timer";
import type { Platform } from "@/platform/platform";
import { formatCurrentTimestamp, type TimeContext } from "@/schedule/time-zone";
import { ignoreError, UserFacingError } from "@/utils/errors";
import type { DialogQueue } from "../dialog-queue";
import type { ChangeOptions, Dispatcher } from "../dispatcher";
import type { RunManager } from "../runs/run-manager";
import type { TaskExecutor } from "../runs/task-executor";
import type { Scheduler } from "../scheduler";
import { applyTimerDraft } from "./apply-draft";
import { enableTimer } from "./enable-timer";
import { disableTimer } from "./next-fire";
import { setPausedUntil, skipNextFireTime } from "./pause";
import { upsertTimer } from "./upsert-timer";
import {
  getWallpaperUris,
  importWallpapers,
  removeUnusedWallpapers,
} from "./wallpaper-files";

/** The user's changes. A refusal is a `UserFacingError`. A command that rejects changes nothing. */
export type TimerCommands = {
  saveTimer(draft: TimerDraft): Promise<Timer>;
  /** Disabling a countdown cancels it. Enabling may reject with `EditRequiredError`. */
  setTimerEnabled(timerId: string, isEnabled: boolean): Promise<Timer>;
  deleteTimer(timerId: string): Promise<void>;
  skipNextFire(timerId: string): Promise<Timer>;
  /** Passes over every fire time before `date`, a local "YYYY-MM-DD". */
  pauseTimer(timerId: string, date: string): Promise<Timer>;
  resumeTimer(timerId: string): Promise<Timer>;
  /** Runs every task, or only `taskId`, as a manual run. Resolves with its final entry. */
  runTimerNow(timerId: string, taskId?: string): Promise<RunLogEntry>;
};

type Dependencies = {
  platform: Platform;
  timers: Repository<Timer>;
  dispatcher: Dispatcher;
  scheduler: Scheduler;
  runManager: RunManager;
  dialogQueue: DialogQueue;
  taskExecutor: TaskExecutor;
};

export function createTimerCommands({
  platform,
  timers,
  dispatcher,
  scheduler,
  runManager,
  dialogQueue,
  taskExecutor,
}: Dependencies): TimerCommands {
  async function readTimer(timerId: string): Promise<Timer> {
    const timer = (await timers.read()).find(({ id }) => id === timerId);
    if (!timer) throw new UserFacingError("This timer no longer exists.");
    return timer;
  }

  function replaceTimer(timer: Timer): Promise<void> {
    return timers.update((items) =>
      items.map((item) => (item.id === timer.id ? timer : item))
    );
  }

  function updateTimer(
    timerId: string,
    transform: (timer: Timer, context: TimeContext) => Timer,
    options?: ChangeOptions
  ) {
    return dispatcher.applyChange(async (context) => {
      const storedTimer = await readTimer(timerId);
      const timer = {
        ...transform(storedTimer, context),
        updatedAt: formatCurrentTimestamp(context),
      };
      await replaceTimer(timer);
      if (!timer.enabled) taskExecutor.stopTimerRuns(timerId);
      return timer;
    }, options);
  }

  /** Applies `change`, then removes each wallpaper copy that no stored timer uses. */
  function applyChangeWithWallpapers<Result>(
    change: (context: TimeContext, ownedUris: Set<string>) => Promise<Result>,
    options?: ChangeOptions
  ) {
    return dispatcher.applyChange(async (context) => {
      const ownedUris = getWallpaperUris(await timers.read());
      try {
        return await change(context, ownedUris);
      } finally {
        await removeUnusedWallpapers(
          ownedUris,
          getWallpaperUris(await timers.read()),
          platform.files
        );
      }
    }, options);
  }

  return {
    saveTimer: (draft) =>
      applyChangeWithWallpapers(async (context, ownedUris) => {
        const tasks = await importWallpapers(
          draft.tasks,
          ownedUris,
          platform.files
        );
        const storedTimer = (await timers.read()).find(
          ({ id }) => id === draft.id
        );
        const timer = applyTimerDraft(
          { ...draft, tasks },
          storedTimer,
          context
        );
        await timers.update((items) => upsertTimer(items, timer));
        if (tasks.length === 0) taskExecutor.stopTimerRuns(timer.id);
        return timer;
      }),

    deleteTimer: (timerId) =>
      applyChangeWithWallpapers(
        async () => {
          // After the write nothing knows this alarm. If the write fails, the step restores it.
          await scheduler.cancel(timerId);
          await timers.update((items) =>
            items.filter(({ id }) => id !== timerId)
          );
          taskExecutor.stopTimerRuns(timerId);
          // A dialog that cannot be removed now is still removed by its OK.
          await dialogQueue.removeTimerDialogs(timerId).catch(ignoreError);
        },
        { stopsTimer: true }
      ),

    setTimerEnabled: (timerId, isEnabled) =>
      isEnabled ?
        updateTimer(timerId, enableTimer)
      : updateTimer(timerId, (timer) => disableTimer(timer, "cancelled"), {
          stopsTimer: true,
        }),

    skipNextFire: (timerId) => updateTimer(timerId, skipNextFireTime),

    pauseTimer: (timerId, date) =>
      updateTimer(timerId, (timer, context) =>
        setPausedUntil(timer, `${date}T00:00`, context)
      ),

    resumeTimer: (timerId) =>
      updateTimer(timerId, (timer, context) =>
        setPausedUntil(timer, null, context)
      ),

    async runTimerNow(timerId, taskId) {
      const { finalEntry } = await dispatcher.applyChange(async (context) => {
        const timer = await readTimer(timerId);
        const tasks = timer.tasks.filter(
          ({ id }) => taskId === undefined || id === taskId
        );
        if (tasks.length === 0)
          throw new UserFacingError("There is no task to run.");

        const startedAt = formatCurrentTimestamp(context);
        const record: RunRecord = {
          kind: "manual",
          id: platform.generateId(),
          firedAt: startedAt,
          startedAt,
        };
        await replaceTimer({ ...timer, openRuns: [...timer.openRuns, record] });
        // A shortcut's task may be tapped while the run that posted it is still active.
        const exclusionKey = taskId ?? timerId;
        // The object keeps the queue from awaiting the run.
        return {
          finalEntry: runManager.startRun(
            { ...timer, tasks },
            record,
            exclusionKey
          ),
        };
      });
      return finalEntry;
    },
  };
}
