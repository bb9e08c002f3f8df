import { useState } from "react";
import { StyleSheet } from "react-native";
import { AlertFrame } from "@/components/alerts/AlertFrame";
import { DialogContent } from "@/components/alerts/DialogContent";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useEngine, usePlatform } from "@/context/services";
import { useDisplayContext } from "@/context/time-provider";
import type { PendingDialog } from "@/db/pending-dialog";
import { parseIsoDateTime } from "@/schedule/calendar";
import {
  formatInlineDateTime,
  formatRelativeDay,
  isToday,
} from "@/schedule/format-date-time";
import { getUserMessage } from "@/utils/errors";

type DialogScreenProps = { dialog: PendingDialog; pendingDialogCount: number };

export function DialogScreen({
  dialog,
  pendingDialogCount,
}: DialogScreenProps) {
  const engine = useEngine();
  const { activities } = usePlatform();
  const context = useDisplayContext();
  const [error, setError] = useState<string | null>(null);
  const { title, body, timerName, fireCount, firstFiredAt, lastFiredAt } =
    dialog;
  const lastFiredMs = Date.parse(lastFiredAt);

  function acknowledgeDialog() {
    engine
      .acknowledgeDialog(dialog)
      .catch((cause: unknown) => setError(getUserMessage(cause)));
  }

  return (
    <AlertFrame
      // Back leaves the dialog pending. Over the app it does nothing.
      onBack={() => activities.finishAlertActivity()}
      badges={
        <>
          {pendingDialogCount > 1 && (
            <Badge label={`1 of ${pendingDialogCount}`} />
          )}
          {!isToday(lastFiredMs, context) && (
            <Badge label={formatRelativeDay(lastFiredMs, context)} />
          )}
          {fireCount > 1 && (
            <Badge
              label={`${fireCount} times since ${formatInlineDateTime(Date.parse(firstFiredAt), context)}`}
            />
          )}
        </>
      }
      footer={
        <>
          {error !== null && <Notice tone="error" message={error} />}
          <Button
            label="OK"
            ignoresSecondTap
            style={styles.button}
            onPress={acknowledgeDialog}
          />
        </>
      }
    >
      <DialogContent
        localMs={parseIsoDateTime(lastFiredAt)}
        timerName={timerName}
        title={title}
        body={body}
      />
    </AlertFrame>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 64 },
});
