import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationPriority,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationChannelInput,
} from "expo-notifications";
import * as v from "valibot";
import {
  NotificationPermissionError,
  notificationTargetSchema,
  type NotificationChannel,
  type NotificationOptions,
  type NotificationTarget,
  type Notifier,
} from "../notifier";

const WIFI_PANEL_NOTIFICATION_ID = "wifi-panel";

const CHANNELS: Record<NotificationChannel, NotificationChannelInput> = {
  reminders: {
    name: "Reminders",
    description: "The notifications that your timers post.",
    importance: AndroidImportance.HIGH,
  },
  problems: {
    name: "Failed and missed timers",
    description: "Tells you when a timer did not run as planned.",
    importance: AndroidImportance.DEFAULT,
  },
  shortcuts: {
    name: "Tasks that need a tap",
    description:
      "Wi-Fi, apps and recordings that Android leaves for you to start.",
    importance: AndroidImportance.HIGH,
  },
};

async function postNotification(
  title: string,
  body: string,
  channelId: NotificationChannel,
  { id, target }: NotificationOptions = {}
): Promise<void> {
  // The result holds the importance that the user set. It is null below API 26.
  const channel = await setNotificationChannelAsync(
    channelId,
    CHANNELS[channelId]
  );
  const { status } = await getPermissionsAsync();
  // `scheduleNotificationAsync` resolves even when Android shows nothing.
  if (status !== "granted" || channel?.importance === AndroidImportance.NONE) {
    throw new NotificationPermissionError();
  }

  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: target ?? {},
      priority: AndroidNotificationPriority.HIGH,
    },
    trigger: { channelId },
  });
}

/**
 * Returns the target of the latest tap and clears it. The tap that starts the
 * process can be both stored and emitted, so event payloads are not used.
 */
function consumeTapTarget(): NotificationTarget | null {
  const response = getLastNotificationResponse();
  if (!response) return null;

  clearLastNotificationResponse();
  const { data } = response.notification.request.content;
  const result = v.safeParse(notificationTargetSchema, data);
  return result.success ? result.output : null;
}

export function createNotifier(): Notifier {
  // Without a handler, nothing is shown while the app is in front.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    post: postNotification,
    openWifiPanel: (title, body) =>
      postNotification(title, body, "shortcuts", {
        id: WIFI_PANEL_NOTIFICATION_ID,
        target: { type: "wifiPanel" },
      }),
    async isShown(id) {
      const notifications = await getPresentedNotificationsAsync();
      return notifications.some(({ request }) => request.identifier === id);
    },
    dismiss: dismissNotificationAsync,
    onTap(listener) {
      function reportTap() {
        const target = consumeTapTarget();
        if (target) listener(target);
      }

      const subscription = addNotificationResponseReceivedListener(reportTap);
      // Reports the tap that started the process, after the caller has finished its set-up.
      queueMicrotask(reportTap);
      return () => subscription.remove();
    },
  };
}
