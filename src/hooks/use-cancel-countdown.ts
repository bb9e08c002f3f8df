import { useOverlayActions } from "@/context/overlay-store";
import { useEngine } from "@/context/services";
import type { Timer } from "@/db/timer";

export function useCancelCountdown(): (timer: Timer) => Promise<void> {
  const engine = useEngine();
  const { showToast, showError } = useOverlayActions();

  return ({ id, name }) =>
    engine
      .setTimerEnabled(id, false)
      .then(() => showToast({ message: `${name} was cancelled.` }), showError);
}
