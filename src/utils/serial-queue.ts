export type SerialQueue = {
  /** Starts `job` after every earlier job has settled. */
  enqueue<Result>(job: () => Promise<Result>): Promise<Result>;
};

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();

  return {
    enqueue(job) {
      const result = tail.then(job);
      // The caller receives the rejection through `result`.
      tail = result.catch(() => {});
      return result;
    },
  };
}
