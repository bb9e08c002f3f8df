import type { AudioPlayer, AudioRecorder } from "@/platform/audio";
import type { Clock } from "@/platform/clock";
import type { LogEvent } from "./emitter";
import type { FakeFiles } from "./fake-files";

type FakePlayback = { uri: string; isPlaying: boolean; stop(): void };

/** The content of a fake clip file is its duration in milliseconds. */
export function createFakeAudioPlayer(
  clock: Clock,
  files: FakeFiles,
  logEvent: LogEvent
) {
  const playbacks: FakePlayback[] = [];
  const unplayableUris = new Set<string>();

  const player: AudioPlayer = {
    canOpen: async (uri) => !unplayableUris.has(uri),
    async play(uri, { isLooping }) {
      if (unplayableUris.has(uri))
        throw new Error(`uri "${uri}" cannot be opened`);

      const playback: FakePlayback = { uri, isPlaying: true, stop: () => {} };
      const completion = new Promise<void>((resolve) => {
        const cancelTimeout =
          isLooping ? null : (
            clock.setTimeout(
              () => playback.stop(),
              Number(files.documents.get(uri))
            )
          );
        playback.stop = () => {
          if (playback.isPlaying) logEvent("Sound stopped");
          playback.isPlaying = false;
          cancelTimeout?.();
          resolve();
        };
      });
      playbacks.push(playback);
      logEvent(isLooping ? "Ringtone started" : "Clip started");
      return { completion, stop: playback.stop };
    },
  };

  return {
    ...player,
    playbacks,
    unplayableUris,
    getPlayingUris: () =>
      playbacks.filter(({ isPlaying }) => isPlaying).map(({ uri }) => uri),
  };
}

export type FakeAudioRecorder = AudioRecorder & {
  isAvailable: boolean;
  isRecording: boolean;
};

export function createFakeAudioRecorder(
  clock: Clock,
  files: FakeFiles,
  generateId: () => string
): FakeAudioRecorder {
  const recorder: FakeAudioRecorder = {
    isAvailable: true,
    isRecording: false,
    async start() {
      if (!recorder.isAvailable) throw new Error("microphone is unavailable");
      const startedAtMs = clock.getNowMs();
      recorder.isRecording = true;

      return {
        getLevel: () =>
          Math.abs(
            Math.sin(clock.getNowMs() / 170) * Math.sin(clock.getNowMs() / 730)
          ),
        async stop() {
          const fileUri = `file:///documents/${generateId()}.m4a`;
          const durationMs = clock.getNowMs() - startedAtMs;
          files.documents.set(fileUri, String(durationMs));
          recorder.isRecording = false;
          return { fileUri, durationMs };
        },
      };
    },
  };
  return recorder;
}
