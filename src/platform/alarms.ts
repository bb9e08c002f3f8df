/**
 * Exact alarms, each of which starts a dispatch step. `set` and `setRetry`
 * reject while the exact-alarm permission is refused.
 */
export type Alarms = {
  /** Replaces the alarm of `timerId`. A past `epochMs` fires at once. */
  set(timerId: string, epochMs: number): Promise<void>;
  cancel(timerId: string): Promise<void>;
  /** Replaces the single retry alarm with one 5 minutes of elapsed time ahead. */
  setRetry(): Promise<void>;
  /** Does nothing when a receiver has set the retry alarm since the last `setRetry`. */
  cancelRetry(): Promise<void>;
};
