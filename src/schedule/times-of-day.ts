import { MINUTE_MS } from "@/constants/time";
import { parseIsoTime } from "./calendar";
import type { Schedule } from "./schedule";

/** The wall-clock times of one fire day, in milliseconds since midnight. */
export type TimesOfDay = {
  firstMs: number;
  lastMs: number;
  intervalMs: number;
};

export function getTimesOfDay(schedule: Schedule): TimesOfDay {
  const firstMs = parseIsoTime(schedule.time);
  if (!schedule.inDayRepeat) {
    return { firstMs, lastMs: firstMs, intervalMs: MINUTE_MS };
  }

  const intervalMs = schedule.repeatIntervalMin * MINUTE_MS;
  const intervalCount =
    schedule.repeatEndTime ?
      Math.floor((parseIsoTime(schedule.repeatEndTime) - firstMs) / intervalMs)
    : (schedule.repeatCount ?? 1) - 1;
  return { firstMs, lastMs: firstMs + intervalCount * intervalMs, intervalMs };
}

export function countTimesOfDay({
  firstMs,
  lastMs,
  intervalMs,
}: TimesOfDay): number {
  return (lastMs - firstMs) / intervalMs + 1;
}
