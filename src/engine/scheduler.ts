import type { Repository } from "@/db/repository";
import type { Timer } from "@/db/timer";
import type { Alarms } from "@/platform/alarms";

/** Keeps one exact alarm per enabled timer, at its `nextFireAt`. */
export type Scheduler = {
  /** `at` is an ISO timestamp. */
  set(timerId: string, at: string): Promise<void>;
  cancel(timerId: string): Promise<void>;
  /** Android cannot list an app's alarms, so this sets or cancels every one. */
  rebuildAll(): Promise<void>;
};

export function createScheduler(
  alarms: Alarms,
  timers: Repository<Timer>
): Scheduler {
  const scheduler: Scheduler = {
    set: (timerId, at) => alarms.set(timerId, Date.parse(at)),
    cancel: (timerId) => alarms.cancel(timerId),
    async rebuildAll() {
      await Promise.all(
        (await timers.read()).map(({ id, nextFireAt }) =>
          nextFireAt === null ?
            scheduler.cancel(id)
          : scheduler.set(id, nextFireAt)
        )
      );
    },
  };
  return scheduler;
}
