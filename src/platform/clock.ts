export type CancelTimeout = () => void;

export type Clock = {
  getNowMs(): number;
  /** Returns the epoch time of the last boot, measured on the current wall clock. */
  getBootTimeMs(): number;
  /**
   * Calls `callback` after `delayMs` of elapsed time. The global `setTimeout`
   * can stall in the background. This one stalls only in deep sleep, which the
   * foreground service prevents.
   */
  setTimeout(callback: () => void, delayMs: number): CancelTimeout;
};
