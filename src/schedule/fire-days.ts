import {
  getCalendarDate,
  getModulo,
  getMonthStartDay,
  getWeekday,
  parseIsoDate,
} from "./calendar";
import { insertUnique } from "./insert-unique";
import {
  type CalendarSchedule,
  LAST_IN_MONTH,
  type YearlySchedule,
} from "./schedule";

/** 29 February is the rarest day: eight years can pass between two of them. */
const MAX_SEARCH_MONTH_COUNT = 8 * 12;

/** Receives an epoch day, and returns whether to continue with the next one. */
type DayVisitor = (day: number) => boolean;

/** Visits the days from `fromDay` on which `schedule` fires, in ascending order. */
export function visitFireDays(
  schedule: CalendarSchedule,
  fromDay: number,
  visitDay: DayVisitor
): void {
  switch (schedule.mode) {
    case "once": {
      const day = parseIsoDate(schedule.date);
      if (day >= fromDay) visitDay(day);
      return;
    }
    case "weekly":
      return visitWeekdays(schedule.weekdays, fromDay, visitDay);
    case "everyNDays": {
      const startDay = parseIsoDate(schedule.startDate);
      let day = Math.max(
        startDay,
        fromDay + getModulo(startDay - fromDay, schedule.everyNDays)
      );
      while (visitDay(day)) day += schedule.everyNDays;
      return;
    }
    case "yearlyMonth":
      return visitYearlyFireDays(schedule, fromDay, visitDay);
  }
}

function visitWeekdays(
  weekdays: number[],
  fromDay: number,
  visitDay: DayVisitor
): void {
  if (weekdays.length === 0) return;
  let weekday = getWeekday(fromDay);
  for (let day = fromDay; ; day++) {
    if (weekdays.includes(weekday) && !visitDay(day)) return;
    weekday = (weekday % 7) + 1;
  }
}

function visitYearlyFireDays(
  schedule: YearlySchedule,
  fromDay: number,
  visitDay: DayVisitor
): void {
  const { year, month: firstMonth } = getCalendarDate(fromDay);
  let lastMonth = firstMonth + MAX_SEARCH_MONTH_COUNT;

  for (let month = firstMonth; month <= lastMonth; month++) {
    if (!schedule.months.includes(((month - 1) % 12) + 1)) continue;
    for (const day of getFireDaysInMonth(schedule, year, month)) {
      if (day >= fromDay && !visitDay(day)) return;
      lastMonth = month + MAX_SEARCH_MONTH_COUNT;
    }
  }
}

/** Returns ascending epoch days. */
function getFireDaysInMonth(
  schedule: YearlySchedule,
  year: number,
  month: number
): number[] {
  const firstDay = getMonthStartDay(year, month);
  const lastDay = getMonthStartDay(year, month + 1) - 1;
  const days: number[] = [];

  if (schedule.monthSubMode === "days") {
    for (const monthDay of schedule.monthDays) {
      const day =
        monthDay === LAST_IN_MONTH ? lastDay : firstDay + monthDay - 1;
      if (day <= lastDay) insertUnique(days, day);
    }
    return days;
  }

  for (const week of schedule.monthWeeks) {
    const weekStartDay =
      week === LAST_IN_MONTH ? lastDay - 6 : firstDay + (week - 1) * 7;
    for (const weekday of schedule.weekdays) {
      insertUnique(days, findWeekday(weekday, weekStartDay));
    }
  }
  return days;
}

function findWeekday(weekday: number, fromDay: number): number {
  return fromDay + getModulo(weekday - getWeekday(fromDay), 7);
}
