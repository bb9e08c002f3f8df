import type { Tone } from "@/constants/theme";
import type { TaskType } from "@/tasks/task";

export type TaskGroup = { title: string; tone: Tone };

const MESSAGE_GROUP: TaskGroup = {
  title: "Remind and message",
  tone: "accent",
};
const SOUND_GROUP: TaskGroup = { title: "Sound and vibration", tone: "info" };
const PHONE_GROUP: TaskGroup = { title: "Phone", tone: "success" };

export const TASK_GROUPS = [MESSAGE_GROUP, SOUND_GROUP, PHONE_GROUP];

type TaskAppearance = {
  name: string;
  description: string;
  icon: string;
  group: TaskGroup;
};

export const TASK_APPEARANCES: Record<TaskType, TaskAppearance> = {
  dialog: {
    name: "Dialog",
    description: "A full-screen message that waits for OK",
    icon: "window-maximize",
    group: MESSAGE_GROUP,
  },
  notification: {
    name: "Notification",
    description: "A quiet nudge",
    icon: "bell",
    group: MESSAGE_GROUP,
  },
  groupSms: {
    name: "Group text",
    description: "Up to 50 people",
    icon: "comment-sms",
    group: MESSAGE_GROUP,
  },
  ringtone: {
    name: "Ringtone",
    description: "At a set volume",
    icon: "music",
    group: SOUND_GROUP,
  },
  vibrate: {
    name: "Vibrate",
    description: "Your own pattern",
    icon: "wave-square",
    group: SOUND_GROUP,
  },
  soundProfile: {
    name: "Sound profile",
    description: "Silent to loud",
    icon: "volume-xmark",
    group: SOUND_GROUP,
  },
  recordPlay: {
    name: "Recording",
    description: "Record or play",
    icon: "microphone",
    group: SOUND_GROUP,
  },
  brightness: {
    name: "Brightness",
    description: "Level or auto",
    icon: "circle-half-stroke",
    group: PHONE_GROUP,
  },
  wifi: {
    name: "Wi-Fi",
    description: "On or off",
    icon: "wifi",
    group: PHONE_GROUP,
  },
  wallpaper: {
    name: "Wallpaper",
    description: "Home or lock",
    icon: "image",
    group: PHONE_GROUP,
  },
  appControl: {
    name: "App",
    description: "Open or close",
    icon: "shapes",
    group: PHONE_GROUP,
  },
};
