export type Playback = {
  /** Resolves when the audio ends, fails or is stopped. Never rejects. */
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
  /** Ends the recording. The file is in the document directory. */
  stop(): Promise<RecordedFile>;
};

export type AudioRecorder = {
  /** Records silence unless one of the app's activities is visible. */
  start(): Promise<Recording>;
};
