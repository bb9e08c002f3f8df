import { useDraftDisplayName } from "@/context/timer-editor-store";
import { getNotificationContent } from "@/tasks/message";
import { MAX_NOTIFICATION_BODY_LENGTH } from "@/tasks/notification";
import { MessageFields } from "./MessageFields";
import { NotificationPreview } from "./NotificationPreview";
import { PreviewCard } from "./PreviewCard";
import type { TaskFormProps } from "./task-form-props";

export function NotificationForm(props: TaskFormProps<"notification">) {
  const timerName = useDraftDisplayName();

  return (
    <>
      <PreviewCard type="notification">
        <NotificationPreview
          {...getNotificationContent(props.params, timerName)}
        />
      </PreviewCard>
      <MessageFields {...props} maxBodyLength={MAX_NOTIFICATION_BODY_LENGTH} />
    </>
  );
}
