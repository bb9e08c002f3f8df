import {
  AudioModule,
  RecordingPresets,
  type AudioRecorder as ExpoAudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from "expo-audio";
import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { AudioRecorder, RecordedFile } from "../audio";
import { files } from "./files";

const SILENCE_DB = -60;
const MIN_LEVEL_INTERVAL_MS = 50;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  directory: "document",
};

function readLevel(recorder: ExpoAudioRecorder): number {
  const { metering: levelDb = SILENCE_DB } = recorder.getStatus();
  return Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB));
}

/**
 * Android reports the peak since the previous reading. Both roots can mount a
 * meter, and the second would read silence if they did not share one reading.
 */
function createLevelReader(recorder: ExpoAudioRecorder): () => number {
  let level = 0;
  let readAtMs = -Infinity;

  return () => {
    if (performance.now() - readAtMs >= MIN_LEVEL_INTERVAL_MS) {
      level = readLevel(recorder);
      readAtMs = performance.now();
    }
    return level;
  };
}

async function discardFile(recorder: ExpoAudioRecorder): Promise<void> {
  if (recorder.uri) await files.remove(recorder.uri);
}

async function releaseRecorder(recorder: ExpoAudioRecorder): Promise<void> {
  recorder.release();
  await nativeModule.restoreScreenTimeout();
}

async function beginRecording(recorder: ExpoAudioRecorder): Promise<void> {
  try {
    // expo-audio pauses a recording when the screen turns off.
    await nativeModule.disableScreenTimeout();
    // Unlike the constructor, this call applies the `android` part of the options.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
  } catch (error) {
    await discardFile(recorder).finally(() => releaseRecorder(recorder));
    throw error;
  }
}

async function finishRecording(
  recorder: ExpoAudioRecorder,
  finalStatus: Promise<RecordingStatus>
): Promise<RecordedFile> {
  try {
    const durationMs = recorder.getStatus().durationMillis;
    // `stop` resolves even when the file is unusable. Only the status reports that.
    await recorder.stop();
    const { url, error } = await finalStatus;
    if (!url) throw new Error(`Recording failed: ${error}`);
    return { fileUri: url, durationMs };
  } catch (error) {
    await discardFile(recorder);
    throw error;
  } finally {
    await releaseRecorder(recorder);
  }
}

export const audioRecorder: AudioRecorder = {
  async start() {
    // eslint-disable-next-line import/namespace -- The rule cannot see the members of a native module.
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    const finalStatus = new Promise<RecordingStatus>((resolve) => {
      recorder.addListener("recordingStatusUpdate", (status) => {
        if (status.isFinished) resolve(status);
      });
    });
    await beginRecording(recorder);

    const getLevel = createLevelReader(recorder);
    let recordedFile: Promise<RecordedFile> | null = null;
    return {
      getLevel: () => (recordedFile ? 0 : getLevel()),
      stop() {
        recordedFile ??= finishRecording(recorder, finalStatus);
        return recordedFile;
      },
    };
  },
};
