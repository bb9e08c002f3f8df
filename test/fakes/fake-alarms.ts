import { MINUTE_MS } from "@/constants/time";
import type { Alarms } from "@/platform/alarms";
import type { CancelTimeout, Clock } from "@/platform/clock";
import type { FakePermissions } from "./fake-permissions";

export const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Holds the Scheduler's alarms in memory, and calls `onAlarm` as `clock` reaches each. */
export function createFakeAlarms(
  clock: Clock,
  permissions: FakePermissions,
  onAlarm: () => void
) {
  const timesByTimerId = new Map<string, number>();
  const timeoutsByTimerId = new Map<string, CancelTimeout>();
  let cancelRetryTimeout: CancelTimeout | null = null;
  let hasUnhandledBroadcast = false;

  function assertPermission(): void {
    if (!permissions.isGranted("exactAlarms"))
      throw new Error("exact alarms are not permitted");
  }

  function removeAlarm(timerId: string): void {
    timeoutsByTimerId.get(timerId)?.();
    timeoutsByTimerId.delete(timerId);
    timesByTimerId.delete(timerId);
  }

  function addAlarm(timerId: string, epochMs: number): void {
    removeAlarm(timerId);
    timesByTimerId.set(timerId, epochMs);
    timeoutsByTimerId.set(
      timerId,
      clock.setTimeout(() => fireAlarm(timerId), epochMs - clock.getNowMs())
    );
  }

  function fireAlarm(timerId: string): void {
    removeAlarm(timerId);
    onAlarm();
  }

  function removeRetryAlarm(): void {
    cancelRetryTimeout?.();
    cancelRetryTimeout = null;
  }

  function addRetryAlarm(): void {
    removeRetryAlarm();
    cancelRetryTimeout = clock.setTimeout(() => {
      cancelRetryTimeout = null;
      onAlarm();
    }, RETRY_DELAY_MS);
  }

  const alarms: Alarms = {
    async set(timerId, epochMs) {
      assertPermission();
      addAlarm(timerId, epochMs);
    },
    cancel: async (timerId) => removeAlarm(timerId),
    async setRetry() {
      assertPermission();
      hasUnhandledBroadcast = false;
      addRetryAlarm();
    },
    async cancelRetry() {
      if (!hasUnhandledBroadcast) removeRetryAlarm();
    },
  };

  return {
    ...alarms,
    timesByTimerId,
    /** Sets the retry alarm as a receiver does. */
    addRetryAlarm() {
      hasUnhandledBroadcast = true;
      addRetryAlarm();
    },
    hasRetryAlarm: () => cancelRetryTimeout !== null,
    /** Delivers an alarm now, whether or not one is set or due. */
    fireAlarm,
    /** Alarms keep their epoch time when the wall clock steps. */
    rescheduleAll: () =>
      [...timesByTimerId].forEach(([timerId, epochMs]) =>
        addAlarm(timerId, epochMs)
      ),
    removeAll() {
      [...timesByTimerId.keys()].forEach(removeAlarm);
      removeRetryAlarm();
    },
  };
}
