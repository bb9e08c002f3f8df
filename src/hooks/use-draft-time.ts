import { useDisplayContext } from "@/context/time-provider";
import { useDraftSchedule } from "@/context/timer-editor-store";
import { parseIsoTime } from "@/schedule/calendar";
import { getLocalMs } from "@/schedule/time-zone";

/** Returns the local time that a task's preview shows: the draft's, or now for a countdown. */
export function useDraftTime(): number {
  const { nowMs, timeZone } = useDisplayContext();
  const schedule = useDraftSchedule();
  return schedule.mode === "countdown" ?
      getLocalMs(nowMs, timeZone)
    : parseIsoTime(schedule.time);
}
