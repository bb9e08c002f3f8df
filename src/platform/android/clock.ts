import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { Clock } from "../clock";

/** Timeout ids are counted for each clock, so a process must create only one. */
export function createClock(): Clock {
  const callbacks = new Map<number, () => void>();
  let nextTimeoutId = 1;

  nativeModule.addListener("onTimeout", ({ timeoutId }) => {
    const callback = callbacks.get(timeoutId);
    callbacks.delete(timeoutId);
    callback?.();
  });

  return {
    getNowMs: () => Date.now(),
    getBootTimeMs: () => Date.now() - nativeModule.getElapsedRealtimeMs(),
    setTimeout(callback, delayMs) {
      const timeoutId = nextTimeoutId++;
      callbacks.set(timeoutId, callback);
      nativeModule.startTimeout(timeoutId, delayMs);
      return () => {
        callbacks.delete(timeoutId);
        nativeModule.cancelTimeout(timeoutId);
      };
    },
  };
}
