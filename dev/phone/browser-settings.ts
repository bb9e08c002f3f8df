import { MINUTE_MS } from "@/constants/time";
import type { CalendarSettings } from "@/platform/platform";
import type { TimeZone } from "@/schedule/time-zone";
import type { StringMap } from "@test/fakes/fake-store";

export const browserTimeZone: TimeZone = {
  getUtcOffsetMs: (epochMs) =>
    -new Date(epochMs).getTimezoneOffset() * MINUTE_MS,
};

/** 24-hour time from Monday. `?clock=12` gives 12-hour time from Sunday. */
export function readCalendarSettings(): CalendarSettings {
  const uses24HourClock =
    new URLSearchParams(location.search).get("clock") !== "12";
  return { uses24HourClock, firstWeekday: uses24HourClock ? 1 : 7 };
}

export const localStorageMap: StringMap = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
};
