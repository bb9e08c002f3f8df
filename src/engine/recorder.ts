import { SECOND_MS } from "@/constants/time";
import type { Clip } from "@/db/clip";
import type { Recording } from "@/platform/audio";
import type { Platform } from "@/platform/platform";
import { createChildController } from "@/utils/abort";
import { ignoreError, UserFacingError } from "@/utils/errors";
import {
  createObservable,
  type Observable,
  type Unsubscribe,
} from "@/utils/observable";
import type { ClipLibrary } from "./clips";
import { rejectOnTimeout, waitForTimeout } from "./wait";

/** An activity pauses briefly while the screen turns on or another activity takes over. */
const BACKGROUND_DEBOUNCE_MS = 2 * SECOND_MS;

const MICROPHONE_ERROR_MESSAGE =
  "The microphone couldn’t be used. Another app may be using it.";

export type ActiveRecording = {
  /** A task shows the recording screen. An editor shows its own meter. */
  source: "task" | "editor";
  timerName: string;
  maxSeconds: number;
  /** Null until the microphone has started. */
  input: { startedAtMs: number; getLevel(): number } | null;
  /** Ends the recording early and keeps it. */
  stop(): void;
};

export type RecordingRequest = Pick<
  ActiveRecording,
  "source" | "timerName" | "maxSeconds"
> & {
  clipId: string;
  /** Aborting discards the recording. */
  signal: AbortSignal;
  /** Runs before the microphone starts, with `activeRecording` set. False cancels. */
  prepare?(): Promise<boolean>;
};

export type Recorder = {
  activeRecording: Observable<ActiveRecording | null>;
  /** Resolves with the saved clip, or null when cancelled. */
  recordClip(request: RecordingRequest): Promise<Clip | null>;
};

export function createRecorder(
  platform: Platform,
  clipLibrary: ClipLibrary
): Recorder {
  const { activities, audioRecorder, clock, files } = platform;
  const activeRecording = createObservable<ActiveRecording | null>(null);

  /** Android feeds silence to an app that has no visible activity. */
  function onBackground(listener: () => void): Unsubscribe {
    let cancelTimeout = () => {};
    const unsubscribe = activities.onResumedActivityChange((activity) => {
      cancelTimeout();
      if (activity === null)
        cancelTimeout = clock.setTimeout(listener, BACKGROUND_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      cancelTimeout();
    };
  }

  function callMicrophone<Result>(call: Promise<Result>): Promise<Result> {
    return rejectOnTimeout(call, clock).catch((cause: unknown) => {
      throw new UserFacingError(MICROPHONE_ERROR_MESSAGE, { cause });
    });
  }

  async function discardRecording(recording: Recording): Promise<void> {
    await files.remove((await callMicrophone(recording.stop())).fileUri);
  }

  async function startMicrophone(): Promise<Recording> {
    const pendingRecording = audioRecorder.start();
    return callMicrophone(pendingRecording).catch((error: unknown) => {
      // A microphone that starts after the timeout must not stay open.
      pendingRecording.then(discardRecording).catch(ignoreError);
      throw error;
    });
  }

  return {
    activeRecording,
    async recordClip({
      clipId,
      source,
      timerName,
      maxSeconds,
      signal,
      prepare,
    }) {
      if (activeRecording.getState())
        throw new UserFacingError("Another recording was in progress.");

      const stopController = createChildController(signal);
      const state = {
        source,
        timerName,
        maxSeconds,
        input: null,
        stop: () => stopController.abort(),
      };
      const unsubscribe = onBackground(state.stop);
      activeRecording.setState(state);

      try {
        const isPrepared =
          !prepare || (await rejectOnTimeout(prepare(), clock));
        if (!isPrepared || stopController.signal.aborted) return null;

        const recording = await startMicrophone();
        const input = {
          startedAtMs: clock.getNowMs(),
          getLevel: () => recording.getLevel(),
        };
        activeRecording.setState({ ...state, input });
        await waitForTimeout({
          clock,
          timeoutMs: maxSeconds * SECOND_MS,
          signal: stopController.signal,
        });
        activeRecording.setState(state);

        if (signal.aborted) {
          await discardRecording(recording);
          return null;
        }
        return await clipLibrary.saveClip(
          clipId,
          await callMicrophone(recording.stop())
        );
      } finally {
        unsubscribe();
        activeRecording.setState(null);
      }
    },
  };
}
