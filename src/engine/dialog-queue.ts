import { MAX_RUN_LOG_ENTRY_COUNT } from "@/constants/limits";
import type { Database } from "@/db/database";
import type { PendingDialog } from "@/db/pending-dialog";
import type { Platform } from "@/platform/platform";
import { formatCurrentTimestamp } from "@/schedule/time-zone";
import { getNotificationContent, type MessageParams } from "@/tasks/message";
import { ignoreError } from "@/utils/errors";
import type { ActionContext } from "./actions/action";
import { updateTaskResult } from "./runs/run-entries";
import { readTimeContext } from "./time-context";
import { rejectOnTimeout } from "./wait";

export type DialogQueue = {
  /** Stores a dialog, or joins the pending one of the same task. */
  enqueueDialog(params: MessageParams, context: ActionContext): Promise<void>;
  /** Removes the dialog, and adds the time to the log entries of its runs. */
  acknowledgeDialog(dialog: PendingDialog): Promise<void>;
  removeTimerDialogs(timerId: string): Promise<void>;
  /** Keeps a silent notification up while a dialog is pending and not on screen. */
  updateAlertNotification(): Promise<void>;
};

export function createDialogQueue(
  platform: Platform,
  { pendingDialogs, runLog }: Database
): DialogQueue {
  const { activities, clock } = platform;

  async function postOrCancelNotification(): Promise<void> {
    const [dialog] = await pendingDialogs.read();
    if (!dialog || activities.getResumedActivity() !== null) {
      await activities.cancelAlertNotification();
      return;
    }
    await activities.postAlertNotification({
      ...getNotificationContent(dialog, dialog.timerName),
      isFullScreen: false,
    });
  }

  /** The dialog itself is stored, so a notification that fails loses nothing. */
  function updateAlertNotification(): Promise<void> {
    return rejectOnTimeout(postOrCancelNotification(), clock).catch(
      ignoreError
    );
  }

  async function removeDialogs(
    isRemoved: (dialog: PendingDialog) => boolean
  ): Promise<void> {
    await pendingDialogs.update((dialogs) =>
      dialogs.filter((dialog) => !isRemoved(dialog))
    );
    await updateAlertNotification();
  }

  return {
    updateAlertNotification,

    enqueueDialog: (
      { title, body },
      { taskId, timerId, timerName, runId, firedAt }
    ) =>
      pendingDialogs.update((dialogs) => {
        const previous = dialogs.find((dialog) => dialog.taskId === taskId);
        const dialog: PendingDialog = {
          taskId,
          timerId,
          timerName,
          title,
          body,
          firstFiredAt: previous?.firstFiredAt ?? firedAt,
          lastFiredAt: firedAt,
          fireCount: (previous?.fireCount ?? 0) + 1,
          runIds: [...(previous?.runIds ?? []), runId].slice(
            -MAX_RUN_LOG_ENTRY_COUNT
          ),
        };
        return previous ?
            dialogs.map((item) => (item === previous ? dialog : item))
          : [...dialogs, dialog];
      }),

    async acknowledgeDialog({ taskId, runIds }) {
      const acknowledgedAt = formatCurrentTimestamp(readTimeContext(platform));
      // A repeat that joined after the user saw the dialog needs its own OK.
      await removeDialogs(
        (dialog) =>
          dialog.taskId === taskId && dialog.runIds.at(-1) === runIds.at(-1)
      );
      // The dialog is gone even when the log cannot record the time.
      await runLog
        .update((entries) =>
          entries.map((entry) =>
            runIds.includes(entry.id) ?
              updateTaskResult(entry, taskId, { acknowledgedAt })
            : entry
          )
        )
        .catch(ignoreError);
    },

    removeTimerDialogs: (timerId) =>
      removeDialogs((dialog) => dialog.timerId === timerId),
  };
}
