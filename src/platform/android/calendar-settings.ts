import { getCalendars, Weekday } from "expo-localization";
import type { CalendarSettings } from "../platform";

/** expo-localization counts from Sunday = 1, and the app from Monday = 1. */
function convertToIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

export function getCalendarSettings(): CalendarSettings {
  // The fields are nullable only for browsers.
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: convertToIsoWeekday(firstWeekday ?? Weekday.MONDAY),
  };
}
