import * as v from "valibot";
import type { Unsubscribe } from "@/utils/observable";

/**
 * "reminders" carries notification tasks, "problems" failed and missed runs,
 * and "shortcuts" the tasks that Android allows only after a tap.
 */
export type NotificationChannel = "reminders" | "problems" | "shortcuts";

export const notificationTargetSchema = v.variant("type", [
  v.object({ type: v.literal("runLog") }),
  v.object({ type: v.literal("wifiPanel") }),
  v.object({
    type: v.literal("task"),
    timerId: v.string(),
    taskId: v.string(),
  }),
]);

/** What a tap opens. A "task" target runs that stored task with the app in front. */
export type NotificationTarget = v.InferOutput<typeof notificationTargetSchema>;

export type NotificationOptions = {
  /** A notification replaces an earlier one with the same `id`. */
  id?: string;
  target?: NotificationTarget;
};

/** The user has turned off the app's notifications, or the channel in question. */
export class NotificationPermissionError extends Error {
  constructor() {
    super("permission denied");
  }
}

export type Notifier = {
  /** Rejects with `NotificationPermissionError` when Android would not show it. */
  post(
    title: string,
    body: string,
    channel: NotificationChannel,
    options?: NotificationOptions
  ): Promise<void>;
  /** Posts a shortcut whose target is the Wi-Fi panel. Rejects as `post` does. */
  openWifiPanel(title: string, body: string): Promise<void>;
  isShown(id: string): Promise<boolean>;
  /** Does nothing when no notification has `id`. */
  dismiss(id: string): Promise<void>;
  /** Reports each tap once, including the tap that started the process. */
  onTap(listener: (target: NotificationTarget) => void): Unsubscribe;
};
