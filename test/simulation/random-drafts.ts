import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import {
  formatIsoDate,
  formatIsoTime,
  MONTHS,
  WEEKDAYS,
} from "@/schedule/calendar";
import type { Schedule } from "@/schedule/schedule";
import type { Task } from "@/tasks/task";
import {
  addRepeat,
  buildCountdownSchedule,
  buildOnceSchedule,
  buildTask,
  buildWeeklySchedule,
} from "@test/support/builders";
import type { Random } from "./random";

/** Hours that daylight saving skips or repeats in the simulated zones, and a busy one. */
const FREQUENT_HOURS = [0, 1, 2, 8, 23];

const LATER_TASKS: Task[] = [
  buildTask("groupSms"),
  buildTask("notification"),
  buildTask("dialog"),
  buildTask("ringtone", { playSeconds: 400 }),
  buildTask("recordPlay", { action: "record", recordSeconds: 90 }),
  buildTask("recordPlay", { action: "play" }),
  buildTask("vibrate"),
  buildTask("soundProfile"),
  buildTask("brightness"),
  buildTask("wifi"),
];

/** Some results have no upcoming time or pass midnight, so that saves are refused too. */
export function generateSchedule(random: Random, localNowMs: number): Schedule {
  const soonMs = localNowMs + random.getDurationMs(MINUTE_MS, 10 * DAY_MS);
  const frequentMs =
    (random.pickItem(FREQUENT_HOURS) + random.pickItem([0, 0.5])) * HOUR_MS;
  const date = formatIsoDate(soonMs);
  const time = formatIsoTime(random.pickItem([soonMs, frequentMs]));

  if (random.getBoolean(0.2)) {
    const durationMs = random.getDurationMs(5 * SECOND_MS, 99 * HOUR_MS);
    return buildCountdownSchedule(
      Math.round(durationMs / SECOND_MS),
      random.pickItem([date, null]),
      time
    );
  }

  const schedule = generateFireDays(random, date, time);
  if (random.getBoolean(0.7)) return schedule;
  const intervalMin = random.pickItem([1, 5, 30, 60]);
  const repeatCount = random.getInteger(2, 4);
  const endTime = formatIsoTime(
    Date.parse(`${date}T${time}Z`) + (repeatCount - 1) * intervalMin * MINUTE_MS
  );
  return addRepeat(
    schedule,
    intervalMin,
    random.pickItem([repeatCount, endTime])
  );
}

function generateFireDays(
  random: Random,
  date: string,
  time: string
): Schedule {
  const yearlyFields = {
    mode: "yearlyMonth",
    time,
    months: random.pickSubset(MONTHS),
    inDayRepeat: false,
  } as const;
  return random.pickItem<Schedule>([
    buildOnceSchedule(date, time),
    buildWeeklySchedule(time),
    buildWeeklySchedule(time, random.pickSubset(WEEKDAYS)),
    {
      mode: "everyNDays",
      time,
      startDate: date,
      everyNDays: random.getInteger(1, 10),
      inDayRepeat: false,
    },
    {
      ...yearlyFields,
      monthSubMode: "days",
      monthDays: random.pickSubset([-1, 1, 15, 29, 31]),
    },
    {
      ...yearlyFields,
      monthSubMode: "weeks",
      monthWeeks: random.pickSubset([-1, 1, 2, 3, 4]),
      weekdays: random.pickSubset(WEEKDAYS),
    },
  ]);
}

/** The first task asks whether an app named `timerId` is installed, which marks a run's start. */
export function generateTasks(random: Random, timerId: string): Task[] {
  if (random.getBoolean(0.05)) return [];
  const laterTasks = Array.from({ length: random.getInteger(0, 3) }, () =>
    random.pickItem(LATER_TASKS)
  );
  return [buildTask("appControl", { packageName: timerId }), ...laterTasks].map(
    (task, index) => ({ ...task, id: `${timerId}-task-${index}` })
  );
}
