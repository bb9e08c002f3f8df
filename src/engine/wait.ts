import { TASK_TIMEOUT_MS } from "@/constants/limits";
import type { Clock } from "@/platform/clock";

export type WaitOptions = {
  clock: Clock;
  timeoutMs: number;
  signal?: AbortSignal;
};

/** Settles as `promise` does, or resolves null on the timeout or an abort. */
export async function waitWithTimeout<Result>(
  promise: Promise<Result>,
  { clock, timeoutMs, signal }: WaitOptions
): Promise<Result | null> {
  let stopWaiting = () => {};
  const interruption = new Promise<null>((resolve) => {
    stopWaiting = () => resolve(null);
  });
  const cancelTimeout = clock.setTimeout(stopWaiting, timeoutMs);
  signal?.addEventListener("abort", stopWaiting);
  if (signal?.aborted) stopWaiting();

  try {
    return await Promise.race([promise, interruption]);
  } finally {
    cancelTimeout();
    signal?.removeEventListener("abort", stopWaiting);
  }
}

/** Resolves after `timeoutMs`, or earlier on an abort. */
export async function waitForTimeout(options: WaitOptions): Promise<void> {
  await waitWithTimeout(new Promise(() => {}), options);
}

/**
 * Settles as the platform `call` does, or rejects after `TASK_TIMEOUT_MS`. A call
 * that holds a queue, the audio channel or the microphone needs this bound of its own.
 */
export async function rejectOnTimeout<Result>(
  call: Promise<Result>,
  clock: Clock
): Promise<Result> {
  // The wrapper tells a null result from the timeout.
  const settled = await waitWithTimeout(
    call.then((result) => ({ result })),
    { clock, timeoutMs: TASK_TIMEOUT_MS }
  );
  if (settled === null)
    throw new Error(`call did not settle within ${TASK_TIMEOUT_MS} ms`);
  return settled.result;
}
