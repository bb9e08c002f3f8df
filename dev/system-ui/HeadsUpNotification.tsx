import { NotificationPreview } from "@/components/tasks/NotificationPreview";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/theme";
import { SECOND_MS } from "@/constants/time";
import type { PostedNotification } from "@test/fakes/fake-notifier";
import type { FakePhone } from "@test/fakes/fake-phone";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

/** Shows the latest notification at the top of the screen, as Android does. */
export function HeadsUpNotification({ phone }: { phone: FakePhone }) {
  const [notification, setNotification] = useState<PostedNotification | null>(
    null
  );

  useEffect(() => phone.notifier.onPost(setNotification), [phone]);
  useEffect(() => {
    if (notification)
      return phone.clock.setTimeout(
        () => setNotification(null),
        DISPLAY_DURATION_MS
      );
  }, [notification, phone]);

  if (!notification) return null;
  return (
    <Touchable
      testID="heads-up-notification"
      style={styles.notification}
      onPress={() => {
        setNotification(null);
        phone.tapNotification(notification);
      }}
    >
      <NotificationPreview
        title={notification.title}
        body={notification.body}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notification: {
    position: "absolute",
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
  },
});
