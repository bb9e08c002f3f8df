import type { PermissionName } from "@/constants/permissions";
import { createDatabase, type StorageKey } from "@/db/database";
import type { PendingDialog } from "@/db/pending-dialog";
import type { Platform } from "@/platform/platform";
import { createObservable } from "@/utils/observable";
import { createPendingWork } from "@/utils/pending-work";
import { createSerialQueue } from "@/utils/serial-queue";
import { createDeviceActions } from "./actions/device-actions";
import { createClipLibrary } from "./clips";
import { createDialogQueue } from "./dialog-queue";
import { createDispatcher } from "./dispatcher";
import {
  type PermissionStatuses,
  readPermissionStatuses,
} from "./permission-statuses";
import { createProblemNotifier } from "./problem-notifier";
import { createRecorder } from "./recorder";
import { createRunLogger } from "./runs/run-logger";
import { createRunManager } from "./runs/run-manager";
import { createTaskExecutor } from "./runs/task-executor";
import { startTaskTest, type TaskTest } from "./runs/test-task";
import { createScheduler } from "./scheduler";
import { subscribeToSystemEvents } from "./system-events";
import { createTimerCommands } from "./timers/timer-commands";

export type Engine = ReturnType<typeof createEngine>;

/**
 * Wires the engine, of which a process has one. It is the only writer of stored
 * data: screens call its commands and subscribe to its `state`.
 */
export function createEngine(platform: Platform) {
  const pendingWork = createPendingWork();
  const timerQueue = createSerialQueue();
  const permissionStatuses = createObservable<PermissionStatuses>({});
  const isRunLogRequested = createObservable(false);

  const problemNotifier = createProblemNotifier(platform);
  const database = createDatabase(platform.store, problemNotifier.notifyDamage);
  const { timers, runLog, clips, pendingDialogs } = database;
  const scheduler = createScheduler(platform.alarms, timers);
  const runLogger = createRunLogger(runLog);
  const dialogQueue = createDialogQueue(platform, database);
  const clipLibrary = createClipLibrary(platform, clips);
  const recorder = createRecorder(platform, clipLibrary);
  const actions = createDeviceActions({
    platform,
    clipLibrary,
    recorder,
    dialogQueue,
  });
  const taskExecutor = createTaskExecutor(platform, actions, pendingWork);
  const runManager = createRunManager({
    database,
    timerQueue,
    pendingWork,
    taskExecutor,
    runLogger,
    problemNotifier,
  });
  const dispatcher = createDispatcher({
    platform,
    timers,
    timerQueue,
    pendingWork,
    scheduler,
    runManager,
    problemNotifier,
  });
  const timerCommands = createTimerCommands({
    platform,
    timers,
    dispatcher,
    scheduler,
    runManager,
    taskExecutor,
    dialogQueue,
  });

  /** Reads what may have changed while the app was away, and what could not be read. */
  async function refreshState(): Promise<void> {
    // A failed read shows as the "error" status of its repository.
    await Promise.allSettled([
      dispatcher.dispatchDueTimers(),
      readPermissionStatuses(platform.permissions).then(
        permissionStatuses.setState
      ),
      ...Object.values(database).map((repository) => repository.read()),
    ]);
  }

  async function requestPermission(name: PermissionName): Promise<void> {
    const { permissions } = platform;
    const isBlocked = (await permissions.getStatus(name)) === "blocked";
    await (isBlocked ?
      permissions.openAppSettings()
    : permissions.request(name));
    await refreshState();
  }

  function acknowledgeDialog(dialog: PendingDialog): Promise<void> {
    taskExecutor.stopSounds(({ runId }) => dialog.runIds.includes(runId));
    return dialogQueue.acknowledgeDialog(dialog);
  }

  function stopAllSounds(): void {
    taskExecutor.stopSounds(() => true);
    recorder.activeRecording.getState()?.stop();
  }

  subscribeToSystemEvents(platform, pendingWork, {
    onAppResume: refreshState,
    onActivityChange: dialogQueue.updateAlertNotification,
    onRunLogTap: () => isRunLogRequested.setState(true),
    onTaskTap: timerCommands.runTimerNow,
    onStopTap: stopAllSounds,
  });

  return {
    state: {
      timers: timers.state,
      runLog: runLog.state,
      clips: clips.state,
      pendingDialogs: pendingDialogs.state,
      activeRecording: recorder.activeRecording,
      soundSources: taskExecutor.soundSources,
      stepCount: dispatcher.stepCount,
      permissionStatuses,
      isRunLogRequested,
    },
    ...timerCommands,
    dispatchDueTimers: dispatcher.dispatchDueTimers,
    /** Resolves when every run, sound and vibration has ended. */
    waitUntilIdle: pendingWork.waitUntilIdle,
    refreshState,
    requestPermission,
    acknowledgeDialog,
    stopAllSounds,
    testTask: (test: TaskTest) => startTaskTest(test, platform, taskExecutor),
    recordClip: recorder.recordClip,
    deleteClip: clipLibrary.deleteClip,
    clearRunLog: runLogger.clearLog,
    clearRunLogRequest: () => isRunLogRequested.setState(false),
    dismissDamageNotice: (key: StorageKey) =>
      database[key].dismissDamageNotice(),
  };
}
