import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioMode,
  type AudioStatus,
} from "expo-audio";
import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { AudioPlayer } from "../audio";

const AUDIO_MODE: Partial<AudioMode> = {
  shouldPlayInBackground: true,
  playsInSilentMode: true,
  // With "doNotMix", the sound of any notification would pause playback.
  interruptionMode: "duckOthers",
};

/** Starts to load `uri`, and calls `onStatus` until `release` is called. */
function loadAudio(uri: string, onStatus: (status: AudioStatus) => void) {
  // The source is set after the listener, so that an early error is not missed.
  const player = createAudioPlayer();
  const subscription = player.addListener("playbackStatusUpdate", onStatus);
  player.replace({ uri });
  let isReleased = false;

  function release() {
    if (isReleased) return;
    isReleased = true;
    subscription.remove();
    // Only `pause` returns the audio focus, and only `remove` unregisters the player.
    player.pause();
    player.remove();
    player.release();
  }

  return { player, release };
}

export const audioPlayer: AudioPlayer = {
  async play(uri, { isLooping }) {
    // `setAudioModeAsync` also turns on the speakerphone.
    if (!(await nativeModule.isCallActive()))
      await setAudioModeAsync(AUDIO_MODE);

    return new Promise((resolve, reject) => {
      let hasStarted = false;
      let resolveCompletion: () => void;
      const completion = new Promise<void>((resolvePromise) => {
        resolveCompletion = resolvePromise;
      });

      function stop() {
        release();
        resolveCompletion();
      }

      const { player, release } = loadAudio(uri, (status) => {
        if (status.error) {
          reject(new Error(`Cannot play ${uri}: ${status.error}`));
          stop();
          return;
        }
        if (status.isBuffering) return;

        if (status.playing || status.didJustFinish) {
          hasStarted = true;
          resolve({ completion, stop });
        }
        // A pause also ends playback: after a loss of audio focus it may never resume.
        if (hasStarted && !status.playing) stop();
        // `play` takes the audio focus, which expo-audio keeps if loading then fails.
        if (!hasStarted && status.isLoaded) player.play();
      });
      player.loop = isLooping;
    });
  },

  canOpen: (uri) =>
    new Promise((resolve) => {
      const { release } = loadAudio(uri, ({ error, isLoaded }) => {
        if (!error && !isLoaded) return;
        release();
        resolve(!error);
      });
    }),
};
