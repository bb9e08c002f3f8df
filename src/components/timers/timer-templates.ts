import { WEEKDAYS } from "@/schedule/calendar";
import type { Schedule } from "@/schedule/schedule";
import type { Task } from "@/tasks/task";

/** The templates that the empty list offers. The editor replaces the task ids. */
export const TIMER_TEMPLATES: {
  name: string;
  schedule: Schedule;
  tasks: [Task];
}[] = [
  {
    name: "Daily reminder",
    schedule: {
      mode: "weekly",
      time: "08:00",
      weekdays: WEEKDAYS,
      inDayRepeat: false,
    },
    tasks: [
      {
        id: "reminder",
        type: "dialog",
        params: { title: "Time for your daily reminder", body: "" },
      },
    ],
  },
  {
    name: "Quiet at night",
    schedule: {
      mode: "weekly",
      time: "22:30",
      weekdays: WEEKDAYS,
      inDayRepeat: false,
    },
    tasks: [
      { id: "silence", type: "soundProfile", params: { profile: "silent" } },
    ],
  },
  {
    name: "Bright mornings",
    schedule: {
      mode: "weekly",
      time: "07:00",
      weekdays: [1, 2, 3, 4, 5],
      inDayRepeat: false,
    },
    tasks: [{ id: "brightness", type: "brightness", params: { level: 80 } }],
  },
];
