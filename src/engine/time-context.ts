import type { Platform } from "@/platform/platform";
import type { TimeContext } from "@/schedule/time-zone";

export function readTimeContext({ clock, timeZone }: Platform): TimeContext {
  return { nowMs: clock.getNowMs(), timeZone };
}
