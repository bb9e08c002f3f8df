import type { AdjustableClock } from "@test/fakes/fake-clock";

const OFFSET_KEY = "clockOffsetMs";
const BOOT_TIME_KEY = "bootTimeMs";

/** A browser runs a longer timeout at once. An early alarm is only set again. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The real clock, plus the jumps made from the panel. Opening the page is a boot. */
export function createBrowserClock(): AdjustableClock {
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));
  // A reload keeps the session, and so stands for a process restart instead.
  let realBootTimeMs = Number(
    sessionStorage.getItem(BOOT_TIME_KEY) ?? Date.now()
  );
  sessionStorage.setItem(BOOT_TIME_KEY, String(realBootTimeMs));

  return {
    getNowMs: () => Date.now() + offsetMs,
    getBootTimeMs: () => realBootTimeMs + offsetMs,
    setTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, Math.min(delayMs, MAX_TIMEOUT_MS));
      return () => clearTimeout(timeoutId);
    },
    setNowMs(nowMs) {
      offsetMs = nowMs - Date.now();
      localStorage.setItem(OFFSET_KEY, String(offsetMs));
    },
    resetBootTime() {
      realBootTimeMs = Date.now();
    },
  };
}
