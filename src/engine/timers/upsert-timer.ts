import { MAX_STORED_VALUE_BYTES, MAX_TIMER_COUNT } from "@/constants/limits";
import type { Timer } from "@/db/timer";
import { UserFacingError } from "@/utils/errors";
import { getJsonByteLength } from "@/utils/text";

export const TIMER_LIMIT_MESSAGE = `You have ${MAX_TIMER_COUNT} timers, the most that fit. Delete one to add another.`;
const SIZE_LIMIT_MESSAGE =
  "Your timers are at their size limit. Shorten some messages or delete a timer.";

/** Adds or replaces `timer`. Throws past a limit, unless the change shrinks the timer. */
export function upsertTimer(timers: readonly Timer[], timer: Timer): Timer[] {
  const storedTimer = timers.find(({ id }) => id === timer.id);
  if (!storedTimer && timers.length >= MAX_TIMER_COUNT) {
    throw new UserFacingError(TIMER_LIMIT_MESSAGE);
  }

  const updatedTimers =
    storedTimer ?
      timers.map((candidate) => (candidate === storedTimer ? timer : candidate))
    : [...timers, timer];
  const isLarger =
    !storedTimer || getJsonByteLength(timer) > getJsonByteLength(storedTimer);
  if (isLarger && getJsonByteLength(updatedTimers) > MAX_STORED_VALUE_BYTES) {
    throw new UserFacingError(SIZE_LIMIT_MESSAGE);
  }
  return updatedTimers;
}
