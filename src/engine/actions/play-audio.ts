import { TASK_TIMEOUT_MS } from "@/constants/limits";
import type { Platform } from "@/platform/platform";
import { ignoreError, UserFacingError } from "@/utils/errors";
import { waitWithTimeout } from "../wait";

type PlayAudioOptions = {
  uri: string;
  isLooping: boolean;
  maxDurationMs: number;
  /** The message of the `UserFacingError` for a `uri` that cannot be played. */
  errorMessage: string;
  signal: AbortSignal;
  onStart(): void;
};

/** Resolves when the audio has ended, `maxDurationMs` has passed or `signal` has aborted. */
export async function playAudio(
  { audioPlayer, clock }: Platform,
  {
    uri,
    isLooping,
    maxDurationMs,
    errorMessage,
    signal,
    onStart,
  }: PlayAudioOptions
): Promise<void> {
  const pendingPlayback = audioPlayer.play(uri, { isLooping });
  const playback = await waitWithTimeout(pendingPlayback, {
    clock,
    timeoutMs: TASK_TIMEOUT_MS,
    signal,
  }).catch((cause: unknown) => {
    throw new UserFacingError(errorMessage, { cause });
  });

  if (playback === null) {
    // Audio that starts after the abort must not keep playing.
    pendingPlayback.then((latePlayback) => latePlayback.stop(), ignoreError);
    return;
  }

  onStart();
  await waitWithTimeout(playback.completion, {
    clock,
    timeoutMs: maxDurationMs,
    signal,
  });
  playback.stop();
}
