import type { Unsubscribe } from "@/utils/observable";

/** "main" hosts `App`. "alert" hosts `AlertApp` and may cover the lock screen. */
export type ActivityName = "main" | "alert";

export type AlertNotification = {
  title: string;
  body: string;
  /**
   * True alerts again and attaches a full-screen intent, which opens the alert
   * activity while the phone is locked. False posts a silent notification.
   */
  isFullScreen: boolean;
};

export type Activities = {
  getResumedActivity(): ActivityName | null;
  onResumedActivityChange(
    listener: (activity: ActivityName | null) => void
  ): Unsubscribe;
  /** Android blocks a background start without an error; only a resume confirms it. */
  startAlertActivity(): Promise<void>;
  /**
   * From this call on, `getResumedActivity` no longer reports that activity.
   * Does nothing when the alert activity does not exist.
   */
  finishAlertActivity(): Promise<void>;
  /**
   * Replaces the single notification whose tap opens the alert activity.
   * Resolves false when notifications, or its channel, are turned off.
   */
  postAlertNotification(notification: AlertNotification): Promise<boolean>;
  cancelAlertNotification(): Promise<void>;
};
