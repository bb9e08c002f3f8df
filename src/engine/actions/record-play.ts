import { TASK_TIMEOUT_MS } from "@/constants/limits";
import { SECOND_MS } from "@/constants/time";
import type { Platform } from "@/platform/platform";
import { formatDuration } from "@/schedule/format-duration";
import { type AlertPresentation, presentAlert } from "../alert-presenter";
import type { ClipLibrary } from "../clips";
import type { DialogQueue } from "../dialog-queue";
import { isPermissionGranted } from "../permission-statuses";
import type { Recorder } from "../recorder";
import type { Action } from "./action";
import type { EffectChannel } from "./effect-channel";
import { getMediaVolume } from "./media-volume";
import { playAudio } from "./play-audio";
import {
  createPermissionFailure,
  postTaskShortcut,
  STOPPED_RESULT,
} from "./results";

export type RecordPlayDependencies = {
  platform: Platform;
  clipLibrary: ClipLibrary;
  recorder: Recorder;
  dialogQueue: DialogQueue;
};

export function createRecordPlayAction(
  { platform, clipLibrary, recorder, dialogQueue }: RecordPlayDependencies,
  audioChannel: EffectChannel
): Action<"recordPlay"> {
  const playClip: Action<"recordPlay"> = async ({ clipId }, context) => {
    const clip = await clipLibrary.findClip(clipId);
    if (!clip || !(await platform.files.exists(clip.fileUri))) {
      return {
        status: "failed",
        message: "Clip missing. Record it again or choose another.",
      };
    }

    return audioChannel.startEffect(context.signal, async (signal, report) => {
      const isMuted = (await getMediaVolume(platform)).index === 0;
      if (isMuted)
        return report({
          status: "failed",
          message: "The media volume was muted.",
        });

      await playAudio(platform, {
        uri: clip.fileUri,
        isLooping: false,
        // The margin ends a playback that stalls without reporting its end.
        maxDurationMs: clip.durationSec * SECOND_MS + TASK_TIMEOUT_MS,
        errorMessage: "The clip couldn’t be played. Record it again.",
        signal,
        onStart: () =>
          report({
            status: "ok",
            message: `Started a clip of ${formatDuration(clip.durationSec)}`,
          }),
      });
    });
  };

  const recordClip: Action<"recordPlay"> = async (
    { clipId, recordSeconds },
    context
  ) => {
    if (!(await isPermissionGranted(platform.permissions, "microphone"))) {
      return createPermissionFailure("microphone");
    }

    const { timerName, signal } = context;
    let presentation: AlertPresentation | undefined;
    const clip = await recorder.recordClip({
      source: "task",
      clipId,
      timerName,
      maxSeconds: recordSeconds,
      signal,
      async prepare() {
        presentation = await presentAlert(
          platform,
          { title: "Recording", body: timerName },
          signal
        );
        // Dialogs share the alert notification, so this hands it back or cancels it.
        await dialogQueue.updateAlertNotification();
        return presentation.visibility === "activity";
      },
    });

    if (clip)
      return {
        status: "ok",
        message: `Recorded ${formatDuration(clip.durationSec)}`,
      };
    if (signal.aborted || presentation?.visibility === "activity")
      return STOPPED_RESULT;
    const result = await postTaskShortcut(
      platform.notifier,
      "Tap to record",
      context
    );
    return { missingPermission: presentation?.missingPermission, ...result };
  };

  return (params, context) =>
    params.action === "record" ?
      recordClip(params, context)
    : playClip(params, context);
}
