import type { TimerDraft } from "@/db/timer";
import { WEEKDAYS } from "@/schedule/calendar";
import type { Schedule } from "@/schedule/schedule";
import type { Task, TaskParams, TaskType } from "@/tasks/task";

export const TIMER_ID = "timer-1";

const VALID_PARAMS: { [Type in TaskType]: TaskParams<Type> } = {
  dialog: { title: "Time for your tablets", body: "With water." },
  notification: { title: "Stand up", body: "" },
  groupSms: {
    recipients: [{ name: "Ana", number: "+12025550101" }],
    body: "Good evening",
  },
  ringtone: {
    uri: "content://ringtones/1",
    title: "Daybreak",
    volumePct: 60,
    playSeconds: 30,
  },
  vibrate: { count: 3, durationMs: 200, intervalMs: 300 },
  soundProfile: { profile: "vibrate" },
  recordPlay: { action: "play", clipId: "clip-1", recordSeconds: 10 },
  brightness: { level: 80 },
  wifi: { on: false },
  wallpaper: { imageUri: "file:///cache/image.jpg", target: "home" },
  appControl: {
    packageName: "org.example.radio",
    label: "Radio",
    action: "open",
  },
};

export function buildTask<Type extends TaskType>(
  type: Type,
  params: Partial<TaskParams<Type>> = {},
  id = `task-${type}`
): Task<Type> {
  return { id, type, params: { ...VALID_PARAMS[type], ...params } };
}

export function buildWeeklySchedule(
  time: string,
  weekdays = WEEKDAYS
): Schedule {
  return { mode: "weekly", time, weekdays, inDayRepeat: false };
}

export function buildOnceSchedule(date: string, time: string): Schedule {
  return { mode: "once", date, time, inDayRepeat: false };
}

/** Without `date`, the countdown starts when it is saved. */
export function buildCountdownSchedule(
  countdownSeconds: number,
  date: string | null = null,
  time = "00:00"
): Schedule {
  return {
    mode: "countdown",
    date,
    time,
    countdownSeconds,
    inDayRepeat: false,
  };
}

/** `end` is an "HH:mm" end time or a count. */
export function addRepeat(
  schedule: Schedule,
  repeatIntervalMin: number,
  end: string | number
): Schedule {
  return {
    ...schedule,
    inDayRepeat: true,
    repeatIntervalMin,
    repeatEndTime: typeof end === "string" ? end : null,
    repeatCount: typeof end === "number" ? end : null,
  };
}

/** By default, a daily 08:00 timer with one notification task. */
export function buildDraft(overrides: Partial<TimerDraft> = {}): TimerDraft {
  return {
    id: TIMER_ID,
    name: "Morning",
    schedule: buildWeeklySchedule("08:00"),
    tasks: [buildTask("notification")],
    ...overrides,
  };
}
