export type Playback = {
  /** Resolves when the audio ends, fails, is stopped or loses the audio focus. Never rejects. */
  completion: Promise<void>;
  stop(): void;
};

export type AudioPlayer = {
  /** Resolves once playback has started. Rejects when `uri` cannot be played. */
  play(uri: string, options: { isLooping: boolean }): Promise<Playback>;
  /** Reports whether `uri` can be opened, without making a sound. */
  canOpen(uri: string): Promise<boolean>;
};

export type RecordedFile = { fileUri: string; durationMs: number };

export type Recording = {
  /** Returns the input level, from 0 (silence) to 1. */
  getLevel(): number;
  /**
   * Ends the recording. The file is in the document directory. Rejects, and
   * loses the recording, once the activity that was last in front is destroyed.
   */
  stop(): Promise<RecordedFile>;
};

export type AudioRecorder = {
  /** Rejects without an activity. The recording pauses while none is resumed. */
  start(): Promise<Recording>;
};
