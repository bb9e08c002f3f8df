import { DAY_MS } from "@/constants/time";
import type { Clock } from "@/platform/clock";

export type AdjustableClock = Clock & {
  /** Steps the wall clock. Elapsed time, and so each timeout, is unaffected. */
  setNowMs(nowMs: number): void;
  resetBootTime(): void;
};

export type FakeClock = ReturnType<typeof createFakeClock>;

type Timeout = { dueElapsedMs: number; callback(): void };

/** Resolves after every promise continuation that is ready has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createFakeClock(startMs: number) {
  const timeouts = new Set<Timeout>();
  let elapsedMs = 0;
  let bootElapsedMs = -DAY_MS;
  let wallOffsetMs = startMs;

  function findEarliestTimeout(untilElapsedMs: number): Timeout | undefined {
    let earliest: Timeout | undefined;
    for (const timeout of timeouts) {
      if (timeout.dueElapsedMs > untilElapsedMs) continue;
      if (!earliest || timeout.dueElapsedMs < earliest.dueElapsedMs)
        earliest = timeout;
    }
    return earliest;
  }

  const clock: AdjustableClock = {
    getNowMs: () => wallOffsetMs + elapsedMs,
    getBootTimeMs: () => wallOffsetMs + bootElapsedMs,
    setTimeout(callback, delayMs) {
      const timeout = {
        dueElapsedMs: elapsedMs + Math.max(0, delayMs),
        callback,
      };
      timeouts.add(timeout);
      return () => timeouts.delete(timeout);
    },
    setNowMs(nowMs) {
      wallOffsetMs = nowMs - elapsedMs;
    },
    resetBootTime() {
      bootElapsedMs = elapsedMs;
    },
  };

  return {
    ...clock,
    getElapsedMs: () => elapsedMs,
    getTimeoutCount: () => timeouts.size,
    /** Runs each timeout that falls due, in order, and lets its promises settle. */
    async advanceBy(durationMs: number): Promise<void> {
      const endElapsedMs = elapsedMs + durationMs;
      for (;;) {
        await flushPromises();
        const timeout = findEarliestTimeout(endElapsedMs);
        if (!timeout) break;
        timeouts.delete(timeout);
        elapsedMs = timeout.dueElapsedMs;
        timeout.callback();
      }
      elapsedMs = endElapsedMs;
    },
  };
}
