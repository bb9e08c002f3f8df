import { useEffect, useState } from "react";
import { usePlatform } from "@/context/services";
import { useResumedActivity } from "./use-resumed-activity";

/** Returns the time, updated on each multiple of `intervalMs` while the app is in front. */
export function useTickingTime(intervalMs: number, isEnabled = true): number {
  const { clock } = usePlatform();
  const isTicking = useResumedActivity() !== null && isEnabled;
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    if (!isTicking) return;
    let cancelTick = () => {};

    function updateTime() {
      const currentMs = clock.getNowMs();
      setNowMs(currentMs);
      cancelTick = clock.setTimeout(
        updateTime,
        intervalMs - (currentMs % intervalMs)
      );
    }

    updateTime();
    return () => cancelTick();
  }, [clock, intervalMs, isTicking]);

  return nowMs;
}
