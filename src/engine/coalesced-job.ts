import type { SerialQueue } from "@/utils/serial-queue";

export type CoalescedJob = {
  /** Settles with the next run of the job. Requests made before it starts share that run. */
  request(): Promise<void>;
};

export function createCoalescedJob(
  queue: SerialQueue,
  job: () => Promise<void>
): CoalescedJob {
  let queuedRun: Promise<void> | null = null;

  return {
    request() {
      queuedRun ??= queue.enqueue(() => {
        queuedRun = null;
        return job();
      });
      return queuedRun;
    },
  };
}
