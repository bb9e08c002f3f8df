import {
  type NotificationChannel,
  type NotificationOptions,
  NotificationPermissionError,
  type NotificationTarget,
  type Notifier,
} from "@/platform/notifier";
import { createEmitter } from "./emitter";
import type { FakePermissions } from "./fake-permissions";

export type PostedNotification = NotificationOptions & {
  title: string;
  body: string;
  channel: NotificationChannel;
};

export function createFakeNotifier(permissions: FakePermissions) {
  const notifications: PostedNotification[] = [];
  const shownIds = new Set<string | undefined>();
  const posts = createEmitter<PostedNotification>();
  const taps = createEmitter<NotificationTarget>();

  const notifier: Notifier = {
    async post(title, body, channel, options) {
      if (!permissions.isGranted("notifications"))
        throw new NotificationPermissionError();
      const notification = { title, body, channel, ...options };
      notifications.push(notification);
      shownIds.add(options?.id);
      posts.emit(notification);
    },
    openWifiPanel: (title, body) =>
      notifier.post(title, body, "shortcuts", {
        target: { type: "wifiPanel" },
      }),
    isShown: async (id) => shownIds.has(id),
    async dismiss(id) {
      shownIds.delete(id);
    },
    onTap: taps.subscribe,
  };
  return {
    ...notifier,
    notifications,
    onPost: posts.subscribe,
    emitTap: taps.emit,
  };
}
