import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import { formatIsoDate, formatIsoTime, WEEKDAYS } from "./calendar";
import {
  type DurationParts,
  getTotalSeconds,
  splitDuration,
} from "./format-duration";
import type { Schedule, ScheduleMode, YearlySchedule } from "./schedule";
import { getLocalMs, type TimeContext } from "./time-zone";

/** The editor's fields for every mode at once, so that switching modes loses nothing. */
export type ScheduleForm = {
  mode: ScheduleMode;
  time: string;
  date: string;
  weekdays: number[];
  startDate: string;
  everyNDays: number;
  months: number[];
  monthSubMode: YearlySchedule["monthSubMode"];
  monthDays: number[];
  monthWeeks: number[];
  monthWeekdays: number[];
  countdownStart: "now" | "later";
  /** As typed, so 90 minutes stays 90 minutes. */
  countdownDuration: DurationParts;
  inDayRepeat: boolean;
  repeatIntervalMin: number;
  repeatEnd: "time" | "count";
  repeatEndTime: string;
  repeatCount: number;
};

/** Returns a form for every day, at the next full hour that is still today. */
export function createDefaultScheduleForm({
  nowMs,
  timeZone,
}: TimeContext): ScheduleForm {
  const localMs = getLocalMs(nowMs, timeZone);
  const nextHourMs = (Math.floor((localMs % DAY_MS) / HOUR_MS) + 1) * HOUR_MS;
  const today = formatIsoDate(localMs);

  return {
    mode: "weekly",
    time: formatIsoTime(Math.min(nextHourMs, DAY_MS - MINUTE_MS)),
    date: today,
    weekdays: WEEKDAYS,
    startDate: today,
    everyNDays: 2,
    months: [],
    monthSubMode: "days",
    monthDays: [],
    monthWeeks: [],
    monthWeekdays: [],
    countdownStart: "now",
    countdownDuration: { hours: 0, minutes: 5, seconds: 0 },
    inDayRepeat: false,
    repeatIntervalMin: 60,
    repeatEnd: "time",
    repeatEndTime: "23:59",
    repeatCount: 3,
  };
}

export function convertToForm(
  schedule: Schedule,
  defaults: ScheduleForm
): ScheduleForm {
  return {
    ...defaults,
    ...getModeFormFields(schedule),
    ...getRepeatFormFields(schedule),
  };
}

function getModeFormFields(schedule: Schedule): Partial<ScheduleForm> {
  const { mode, time } = schedule;
  switch (mode) {
    case "once":
      return { mode, time, date: schedule.date };
    case "weekly":
      return { mode, time, weekdays: schedule.weekdays };
    case "everyNDays":
      return {
        mode,
        time,
        startDate: schedule.startDate,
        everyNDays: schedule.everyNDays,
      };
    case "yearlyMonth": {
      const fields = {
        mode,
        time,
        months: schedule.months,
        monthSubMode: schedule.monthSubMode,
      };
      return schedule.monthSubMode === "days" ?
          { ...fields, monthDays: schedule.monthDays }
        : {
            ...fields,
            monthWeeks: schedule.monthWeeks,
            monthWeekdays: schedule.weekdays,
          };
    }
    case "countdown": {
      const fields = {
        mode,
        countdownDuration: splitDuration(schedule.countdownSeconds),
      };
      return schedule.date === null ?
          fields
        : { ...fields, countdownStart: "later", date: schedule.date, time };
    }
  }
}

function getRepeatFormFields(schedule: Schedule): Partial<ScheduleForm> {
  if (!schedule.inDayRepeat) return {};
  const { inDayRepeat, repeatIntervalMin, repeatEndTime, repeatCount } =
    schedule;
  return repeatEndTime === null ?
      {
        inDayRepeat,
        repeatIntervalMin,
        repeatEnd: "count",
        repeatCount: repeatCount ?? 1,
      }
    : { inDayRepeat, repeatIntervalMin, repeatEnd: "time", repeatEndTime };
}

/** The result has the shape of a schedule, but may still fail `validateSchedule`. */
export function convertToSchedule(form: ScheduleForm): Schedule {
  const { mode, time, date, months } = form;
  const timeFields = { time, ...getRepeatScheduleFields(form) };

  switch (mode) {
    case "once":
      return { mode, date, ...timeFields };
    case "weekly":
      return { mode, weekdays: form.weekdays, ...timeFields };
    case "everyNDays":
      return {
        mode,
        startDate: form.startDate,
        everyNDays: form.everyNDays,
        ...timeFields,
      };
    case "yearlyMonth":
      return form.monthSubMode === "days" ?
          {
            mode,
            months,
            monthSubMode: "days",
            monthDays: form.monthDays,
            ...timeFields,
          }
        : {
            mode,
            months,
            monthSubMode: "weeks",
            monthWeeks: form.monthWeeks,
            weekdays: form.monthWeekdays,
            ...timeFields,
          };
    case "countdown": {
      const start =
        form.countdownStart === "now" ?
          { date: null, time: "00:00" }
        : { date, time };
      return {
        mode,
        ...start,
        countdownSeconds: getTotalSeconds(form.countdownDuration),
        inDayRepeat: false,
      };
    }
  }
}

function getRepeatScheduleFields(form: ScheduleForm) {
  if (!form.inDayRepeat) return { inDayRepeat: false } as const;
  return {
    inDayRepeat: true,
    repeatIntervalMin: form.repeatIntervalMin,
    repeatEndTime: form.repeatEnd === "time" ? form.repeatEndTime : null,
    repeatCount: form.repeatEnd === "count" ? form.repeatCount : null,
  } as const;
}
