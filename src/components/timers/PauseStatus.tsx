import { useDisplayContext } from "@/context/time-provider";
import type { Timer } from "@/db/timer";
import { getPause } from "@/engine/timers/pause";
import { formatInlineDay, formatTimePhrase } from "@/schedule/format-date-time";
import { StatusLine } from "../StatusLine";

export function PauseStatus({ timer }: { timer: Timer }) {
  const context = useDisplayContext();
  const pause = getPause(timer, context);
  if (!pause) return null;

  return pause.kind === "skip" ?
      <StatusLine
        icon="forward-step"
        color="info"
        text={`Skips ${formatTimePhrase(pause.skippedFireTime, context)}`}
      />
    : <StatusLine
        icon="pause"
        color="info"
        text={`Paused until ${formatInlineDay(pause.endMs, context)}`}
      />;
}
