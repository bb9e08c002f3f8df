export type PickedRingtone = { uri: string; title: string };

/** Android's own pickers. Each resolves null when the user cancels. */
export type Pickers = {
  /** Dates are "YYYY-MM-DD". */
  pickDate(
    initialDate: string,
    options?: { minimumDate?: string }
  ): Promise<string | null>;
  /** Times are "HH:mm", whatever the phone's 12/24-hour setting. */
  pickTime(initialTime: string): Promise<string | null>;
  pickRingtone(initialUri: string | null): Promise<PickedRingtone | null>;
  /** Returns the URI of a copy in the cache directory. */
  pickImage(): Promise<string | null>;
};
