import { useIsFocused } from "@react-navigation/native";
import { SECOND_MS } from "@/constants/time";
import type { CountdownInterval } from "@/engine/timers/countdown";
import { clampNumber } from "@/utils/numbers";
import { useTickingTime } from "./use-ticking-time";

/** Ticks once a second while its screen is focused. */
export function useCountdown({ startMs, endMs }: CountdownInterval) {
  const remainingMs = Math.max(
    0,
    endMs - useTickingTime(SECOND_MS, useIsFocused())
  );
  return {
    remainingSeconds: Math.ceil(remainingMs / SECOND_MS),
    remainingFraction: clampNumber(remainingMs / (endMs - startMs), 0, 1),
  };
}
