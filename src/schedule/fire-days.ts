import {
  getCalendarDate,
  getModulo,
  getMonthStartDay,
  getWeekday,
  parseIsoDate,
} from "./calendar";
import {
  type CalendarSchedule,
  LAST_IN_MONTH,
  type YearlySchedule,
} from "./schedule";

/** 29 February is the rarest day: eight years can pass between two of them. */
const MAX_SEARCH_MONTH_COUNT = 8 * 12;

/** Returns the first epoch day from `fromDay` on which `schedule` fires, if any. */
export function findFireDay(
  schedule: CalendarSchedule,
  fromDay: number
): number | null {
  switch (schedule.mode) {
    case "once": {
      const day = parseIsoDate(schedule.date);
      return day >= fromDay ? day : null;
    }
    case "weekly":
      return findEarliestDay(
        schedule.weekdays.map((weekday) => findWeekday(weekday, fromDay)),
        fromDay
      );
    case "everyNDays": {
      const startDay = parseIsoDate(schedule.startDate);
      if (startDay >= fromDay) return startDay;
      return fromDay + getModulo(startDay - fromDay, schedule.everyNDays);
    }
    case "yearlyMonth":
      return findYearlyFireDay(schedule, fromDay);
  }
}

function findYearlyFireDay(
  schedule: YearlySchedule,
  fromDay: number
): number | null {
  const { year, month: firstMonth } = getCalendarDate(fromDay);
  const lastMonth = firstMonth + MAX_SEARCH_MONTH_COUNT;

  for (let month = firstMonth; month <= lastMonth; month++) {
    if (!schedule.months.includes(((month - 1) % 12) + 1)) continue;
    const day = findEarliestDay(
      getFireDaysInMonth(schedule, year, month),
      fromDay
    );
    if (day !== null) return day;
  }
  return null;
}

function getFireDaysInMonth(
  schedule: YearlySchedule,
  year: number,
  month: number
): number[] {
  const firstDay = getMonthStartDay(year, month);
  const lastDay = getMonthStartDay(year, month + 1) - 1;

  if (schedule.monthSubMode === "days") {
    return schedule.monthDays
      .map((day) => (day === LAST_IN_MONTH ? lastDay : firstDay + day - 1))
      .filter((day) => day <= lastDay);
  }

  const days = [];
  for (const week of schedule.monthWeeks) {
    const weekStartDay =
      week === LAST_IN_MONTH ? lastDay - 6 : firstDay + (week - 1) * 7;
    for (const weekday of schedule.weekdays) {
      days.push(findWeekday(weekday, weekStartDay));
    }
  }
  return days;
}

function findWeekday(weekday: number, fromDay: number): number {
  return fromDay + getModulo(weekday - getWeekday(fromDay), 7);
}

function findEarliestDay(days: number[], fromDay: number): number | null {
  let earliestDay = null;
  for (const day of days) {
    if (day >= fromDay && (earliestDay === null || day < earliestDay)) {
      earliestDay = day;
    }
  }
  return earliestDay;
}
