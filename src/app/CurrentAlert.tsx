import { usePendingDialogs, useTaskRecording } from "@/context/engine-state";
import { DialogScreen } from "./DialogScreen";
import { RecordingScreen } from "./RecordingScreen";

/** An open microphone is never hidden, so a recording goes before any dialog. */
export function CurrentAlert() {
  const recording = useTaskRecording();
  const dialogs = usePendingDialogs();
  const [dialog] = dialogs;

  if (recording) return <RecordingScreen recording={recording} />;
  return (
    dialog && (
      <DialogScreen
        key={dialog.taskId}
        dialog={dialog}
        pendingDialogCount={dialogs.length}
      />
    )
  );
}
