import type { Platform } from "@/platform/platform";
import { getVibrationLengthMs, type VibrateParams } from "@/tasks/vibrate";
import { formatCount } from "@/utils/text";
import { waitForTimeout } from "../wait";
import type { Action } from "./action";
import { createEffectChannel } from "./effect-channel";

export function createVibrateAction({
  clock,
  device,
}: Platform): Action<"vibrate"> {
  const vibrationChannel = createEffectChannel();

  return async (params, context) => {
    if (!(await device.hasVibrator())) {
      return { status: "failed", message: "This device can’t vibrate." };
    }

    // Android does not report whether a vibration was felt.
    const request = `Asked for ${formatCount(params.count, "vibration")}`;
    const message =
      (await device.isBatterySaverOn()) ?
        `${request}. Battery Saver is on and may have muted that.`
      : request;

    return vibrationChannel.startEffect(
      context.signal,
      async (signal, report) => {
        device.startVibration(createPattern(params));
        report({ status: "ok", message });
        await waitForTimeout({
          clock,
          timeoutMs: getVibrationLengthMs(params),
          signal,
        });
        if (signal.aborted) device.cancelVibration();
      }
    );
  };
}

function createPattern({
  count,
  durationMs,
  intervalMs,
}: VibrateParams): number[] {
  return Array.from({ length: count }, (_, index) => [
    index === 0 ? 0 : intervalMs,
    durationMs,
  ]).flat();
}
