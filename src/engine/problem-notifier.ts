import type { StorageKey } from "@/db/database";
import type { RunLogEntry } from "@/db/run-log-entry";
import type { NotificationOptions } from "@/platform/notifier";
import type { Platform } from "@/platform/platform";
import { ignoreError } from "@/utils/errors";
import { formatMissedMessage } from "./runs/run-entries";
import { rejectOnTimeout } from "./wait";

const STEP_FAILURE_NOTIFICATION_ID = "step-failure";

export const DAMAGE_TITLE = "Some saved data was damaged";
export const DAMAGE_MESSAGES: Record<StorageKey, string> = {
  timers: "Check that all your timers are still here.",
  runLog: "Some past runs may be missing from the log.",
  clips: "Check that your recordings are still there.",
  pendingDialogs: "A dialog that was waiting for OK may be missing.",
};

/** No method rejects: without notifications, the app's screens still show each problem. */
export type ProblemNotifier = {
  /** Does nothing unless `entry` is a failed or missed scheduled run. */
  notifyRunProblem(entry: RunLogEntry): Promise<void>;
  notifyStepFailure(): Promise<void>;
  dismissStepFailure(): Promise<void>;
  notifyDamage(key: StorageKey): Promise<void>;
};

export function createProblemNotifier({
  clock,
  notifier,
}: Platform): ProblemNotifier {
  function postProblem(
    title: string,
    body: string,
    options: NotificationOptions
  ) {
    return rejectOnTimeout(
      notifier.post(title, body, "problems", options),
      clock
    ).catch(ignoreError);
  }

  return {
    async notifyRunProblem(entry) {
      const options = {
        id: `run-problem-${entry.timerId}`,
        target: { type: "runLog" },
      } as const;
      const failure = entry.results.find(({ status }) => status === "failed");

      if (entry.kind === "missed") {
        await postProblem(
          `${entry.timerName} was missed`,
          formatMissedMessage(entry),
          options
        );
      } else if (entry.kind === "scheduled" && failure) {
        await postProblem(
          `${entry.timerName} had a problem`,
          `${failure.label} failed. ${failure.message}`,
          options
        );
      }
    },

    async notifyStepFailure() {
      // Each retry may run in a new process, which must not alert again.
      const isShown = await rejectOnTimeout(
        notifier.isShown(STEP_FAILURE_NOTIFICATION_ID),
        clock
      ).catch(() => false);
      if (isShown) return;
      await postProblem(
        "Your timers may not fire",
        "On the Dot will keep trying. Check that your phone has free storage.",
        { id: STEP_FAILURE_NOTIFICATION_ID }
      );
    },

    dismissStepFailure: () =>
      rejectOnTimeout(
        notifier.dismiss(STEP_FAILURE_NOTIFICATION_ID),
        clock
      ).catch(ignoreError),

    notifyDamage: (key) =>
      postProblem(DAMAGE_TITLE, DAMAGE_MESSAGES[key], { id: `damage-${key}` }),
  };
}
