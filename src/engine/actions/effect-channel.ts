import { createChildController } from "@/utils/abort";
import { createSerialQueue } from "@/utils/serial-queue";
import type { ActionResult } from "./action";
import { STOPPED_RESULT } from "./results";

const REPLACED_RESULT: ActionResult = {
  status: "skipped",
  message: "Another timer took over.",
};

/**
 * A sound or vibration from start to clean-up. It calls `report` once it has
 * started or failed, and ends early when `signal` aborts.
 */
export type Effect = (
  signal: AbortSignal,
  report: (result: ActionResult) => void
) => Promise<void>;

/** An output that one effect uses at a time: a new effect stops the current one and waits for its clean-up. */
export type EffectChannel = {
  startEffect(signal: AbortSignal, effect: Effect): Promise<ActionResult>;
};

export function createEffectChannel(): EffectChannel {
  const queue = createSerialQueue();
  let latestController: AbortController | undefined;

  return {
    startEffect(signal, effect) {
      const controller = createChildController(signal);
      latestController?.abort();
      latestController = controller;

      return new Promise((resolve, reject) => {
        const completion: Promise<void> = queue
          .enqueue(async () => {
            if (!controller.signal.aborted) {
              await effect(controller.signal, (result) =>
                resolve({ ...result, completion })
              );
            }
            // Has no effect when the effect has reported.
            resolve(signal.aborted ? STOPPED_RESULT : REPLACED_RESULT);
          })
          .catch(reject);
      });
    },
  };
}
