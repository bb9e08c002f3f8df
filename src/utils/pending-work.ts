export type PendingWork = {
  /** Counts `promise` as pending until it settles, and returns it. */
  track<Result>(promise: Promise<Result>): Promise<Result>;
  /** Resolves when nothing is pending, work that is tracked meanwhile included. */
  waitUntilIdle(): Promise<void>;
};

export function createPendingWork(): PendingWork {
  const promises = new Set<Promise<unknown>>();

  return {
    track(promise) {
      const untrack = () => promises.delete(promise);
      promises.add(promise);
      promise.then(untrack, untrack);
      return promise;
    },
    async waitUntilIdle() {
      while (promises.size > 0) await Promise.allSettled([...promises]);
    },
  };
}
