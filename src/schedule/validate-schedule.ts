import { DAY_MS } from "@/constants/time";
import { type FieldErrors, getFieldErrors } from "@/utils/validation";
import { getMonthLength, parseIsoDate } from "./calendar";
import { getNextFireTimes } from "./fire-times";
import { type Schedule, scheduleSchema } from "./schedule";
import { getLocalEpochDay, type TimeContext } from "./time-zone";
import { getTimesOfDay } from "./times-of-day";

const COMMON_YEAR = 2001;

type KeyOfUnion<Union> = Union extends unknown ? keyof Union : never;

export type ScheduleErrors = FieldErrors<KeyOfUnion<Schedule>>;

/** Returns the errors that do not depend on the current time. */
export function validateSchedule(schedule: Schedule): ScheduleErrors {
  return {
    ...validateRepeatEnd(schedule),
    ...getFieldErrors(scheduleSchema, schedule),
  };
}

function validateRepeatEnd(schedule: Schedule): ScheduleErrors {
  if (!schedule.inDayRepeat) return {};

  if (schedule.repeatEndTime !== null) {
    return schedule.repeatEndTime > schedule.time ?
        {}
      : {
          repeatEndTime:
            "Choose an end time later than the start, on the same day.",
        };
  }

  const { firstMs, lastMs, intervalMs } = getTimesOfDay(schedule);
  const maxCount = Math.ceil((DAY_MS - firstMs) / intervalMs);
  return lastMs >= DAY_MS ?
      {
        repeatCount: `That runs past midnight. The most that fit is ${maxCount}. Start earlier to fit more.`,
      }
    : {};
}

/** Names the field to change when a valid `schedule` has no upcoming time. */
export function validateUpcomingTime(
  schedule: Schedule,
  { nowMs, timeZone }: TimeContext
): ScheduleErrors {
  const query = { afterEpochMs: nowMs, fireTimeCount: 1, timeZone };
  if (getNextFireTimes(schedule, query).length > 0) return {};

  if (schedule.mode === "yearlyMonth") {
    return {
      monthDays:
        "None of these months has that day. Choose another day or month.",
    };
  }
  const isPastDate =
    "date" in schedule &&
    schedule.date !== null &&
    parseIsoDate(schedule.date) < getLocalEpochDay(nowMs, timeZone);
  return isPastDate ?
      { date: "This date has passed. Choose today or later." }
    : { time: "This time has passed. Choose a later time or date." };
}

/** Returns those of `months` that have no day `monthDay` in a common year. */
export function getMonthsWithoutDay(
  months: number[],
  monthDay: number
): number[] {
  return months.filter(
    (month) => getMonthLength(COMMON_YEAR, month) < monthDay
  );
}
