import { useEffect, useRef } from "react";
import { useActiveRecording } from "@/context/engine-state";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine, usePlatform } from "@/context/services";
import { isPermissionGranted } from "@/engine/permission-statuses";
import { useRequestPermission } from "@/hooks/use-request-permission";
import { RECORD_SECONDS_RANGE } from "@/tasks/record-play";
import { RecordingMeter } from "../alerts/RecordingMeter";
import { Button } from "../Button";
import { PERMISSION_TEXTS } from "../permissions/permission-text";
import { PreviewCard } from "./PreviewCard";

/** The Record and Stop control. Each recording becomes a new clip. */
export function ClipRecorder({
  onRecorded,
}: {
  onRecorded(clipId: string): void;
}) {
  const engine = useEngine();
  const { generateId, permissions } = usePlatform();
  const { showError, showToast } = useOverlayActions();
  const requestPermission = useRequestPermission();
  const activeRecording = useActiveRecording();
  const recording =
    activeRecording?.timerName === null ? activeRecording : null;
  const isMountedRef = useRef(false);

  // Leaving ends the recording. It is kept as a clip, but not selected.
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      const current = engine.state.activeRecording.getState();
      if (current?.timerName === null) current.stop();
    };
  }, [engine]);

  async function recordClip() {
    if (!(await isPermissionGranted(permissions, "microphone")))
      await requestPermission("microphone");
    if (!(await isPermissionGranted(permissions, "microphone"))) {
      return showToast({ message: PERMISSION_TEXTS.microphone.request });
    }

    const clip = await engine.recordClip({
      clipId: generateId(),
      timerName: null,
      maxSeconds: RECORD_SECONDS_RANGE.max,
      signal: new AbortController().signal,
    });
    if (clip && isMountedRef.current) onRecorded(clip.id);
  }

  return (
    <PreviewCard type="recordPlay">
      <RecordingMeter recording={recording} />
      {recording ?
        <Button
          label="Stop"
          icon="stop"
          variant="destructive"
          onPress={recording.stop}
        />
      : <Button
          label="Record"
          icon="microphone"
          variant="secondary"
          onPress={() => recordClip().catch(showError)}
        />
      }
    </PreviewCard>
  );
}
