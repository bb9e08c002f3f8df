import type { TimerDraft } from "@/db/timer";
import { MONTHS } from "@/schedule/calendar";
import { LAST_IN_MONTH } from "@/schedule/schedule";
import {
  buildCountdownSchedule,
  buildTask,
  buildWeeklySchedule,
} from "@test/support/builders";

export const PLANTS_TIMER_ID = "plants";

export const SAMPLE_TIMERS: TimerDraft[] = [
  {
    id: "medication",
    name: "Morning medication",
    schedule: buildWeeklySchedule("08:00", [1, 2, 3, 4, 5]),
    tasks: [
      buildTask("dialog", {
        title: "Time for your tablets",
        body: "One white and one yellow, with a full glass of water. Eat something first.",
      }),
      buildTask("ringtone"),
      buildTask("brightness"),
    ],
  },
  {
    id: "family",
    name: "Text the family",
    schedule: buildWeeklySchedule("19:30"),
    tasks: [
      buildTask("groupSms", {
        recipients: [
          { name: "Ana Almeida", number: "+12025550100" },
          { name: "Ben Dubois", number: "+12025550102" },
          { name: "Chloé Kowalski", number: "+12025550104" },
        ],
        body: "Home safe. Sleep well, all of you!",
      }),
    ],
  },
  {
    id: PLANTS_TIMER_ID,
    name: "Water the plants",
    schedule: {
      mode: "everyNDays",
      time: "18:00",
      everyNDays: 3,
      startDate: "2026-01-01",
      inDayRepeat: false,
    },
    tasks: [
      buildTask("notification", {
        title: "Water the plants",
        body: "The fern first.",
      }),
    ],
  },
  {
    id: "wind-down",
    name: "Wind down",
    schedule: buildWeeklySchedule("22:30"),
    tasks: [buildTask("soundProfile"), buildTask("wifi")],
  },
  {
    id: "rent",
    name: "Pay the rent",
    schedule: {
      mode: "yearlyMonth",
      time: "09:00",
      months: MONTHS,
      monthSubMode: "days",
      monthDays: [LAST_IN_MONTH],
      inDayRepeat: false,
    },
    tasks: [
      buildTask(
        "dialog",
        { title: "Rent is due today", body: "" },
        "task-rent"
      ),
    ],
  },
];

export const SAMPLE_COUNTDOWN: TimerDraft = {
  id: "tea",
  name: "Tea",
  schedule: buildCountdownSchedule(240),
  tasks: [
    buildTask("vibrate"),
    buildTask("dialog", { title: "Tea is ready", body: "" }, "task-tea"),
  ],
};
