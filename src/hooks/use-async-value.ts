import { useEffect, useState } from "react";

export type AsyncValue<Value> = {
  status: "loading" | "ready" | "error";
  /** The latest loaded value. It stays while a changed `load` is in progress. */
  value: Value | undefined;
  reload(): void;
};

/** Calls `load` whenever its identity changes, and ignores the results of earlier calls. */
export function useAsyncValue<Value>(
  load: () => Promise<Value>
): AsyncValue<Value> {
  const [state, setState] = useState<Omit<AsyncValue<Value>, "reload">>({
    status: "loading",
    value: undefined,
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ status: "ready", value }),
      () => isCurrent && setState({ status: "error", value: undefined })
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  function reload() {
    setState({ status: "loading", value: undefined });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, reload };
}
