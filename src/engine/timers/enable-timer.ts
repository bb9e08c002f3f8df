import type { Timer } from "@/db/timer";
import type { TimeContext } from "@/schedule/time-zone";
import { UserFacingError } from "@/utils/errors";
import { getRestartEndMs } from "./countdown";
import { setNextFireTime } from "./next-fire";
import { getUpcomingFireTimes } from "./upcoming-times";

/** The timer has to be edited before it can be enabled. */
export class EditRequiredError extends UserFacingError {}

export function enableTimer(timer: Timer, context: TimeContext): Timer {
  if (timer.enabled) return timer;
  if (timer.tasks.length === 0) {
    throw new EditRequiredError("Add a task to switch this timer on.");
  }

  const [fireTime] =
    timer.mode === "countdown" ?
      [getRestartEndMs(timer, context)]
    : getUpcomingFireTimes(timer, context, 1);
  if (fireTime === undefined) {
    throw new EditRequiredError(
      "This timer’s time has passed. Choose a new one to switch it on."
    );
  }
  return setNextFireTime(timer, fireTime, context);
}
