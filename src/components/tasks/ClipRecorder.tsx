import { useEffect, useRef } from "react";
import { useEditorRecording, useHasAlert } from "@/context/engine-state";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine, usePlatform } from "@/context/services";
import { useDraftDisplayName } from "@/context/timer-editor-store";
import { isPermissionGranted } from "@/engine/permission-statuses";
import { useRequestPermission } from "@/hooks/use-request-permission";
import { RECORD_SECONDS_RANGE } from "@/tasks/record-play";
import { RecordingMeter } from "../alerts/RecordingMeter";
import { Button } from "../Button";
import { PERMISSION_TEXTS } from "../permissions/permission-text";
import { PreviewCard } from "./PreviewCard";

type ClipRecorderProps = { clipId: string; onChange(clipId: string): void };

/** The Record and Stop control. Each recording becomes a new clip. */
export function ClipRecorder({ clipId, onChange }: ClipRecorderProps) {
  const engine = useEngine();
  const { generateId, permissions } = usePlatform();
  const { showError, showToast } = useOverlayActions();
  const requestPermission = useRequestPermission();
  const timerName = useDraftDisplayName();
  const recording = useEditorRecording();
  const isCovered = useHasAlert();
  const isVisibleRef = useRef(false);

  // The microphone is open only while Stop is on screen. What was recorded is kept.
  useEffect(() => {
    if (isCovered) return;
    isVisibleRef.current = true;
    return () => {
      isVisibleRef.current = false;
      const current = engine.state.activeRecording.getState();
      if (current?.source === "editor") current.stop();
    };
  }, [engine, isCovered]);

  async function recordClip() {
    if (!(await isPermissionGranted(permissions, "microphone")))
      await requestPermission("microphone");
    if (!(await isPermissionGranted(permissions, "microphone"))) {
      return showToast({ message: PERMISSION_TEXTS.microphone.request });
    }
    if (!isVisibleRef.current) return;

    // Selected from the start, so that Done during the recording keeps this clip.
    const newClipId = generateId();
    onChange(newClipId);
    await engine.recordClip({
      clipId: newClipId,
      source: "editor",
      timerName,
      maxSeconds: RECORD_SECONDS_RANGE.max,
      signal: new AbortController().signal,
    });
  }

  function handleFailure(error: unknown) {
    onChange(clipId);
    showError(error);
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
          onPress={() => recordClip().catch(handleFailure)}
        />
      }
    </PreviewCard>
  );
}
