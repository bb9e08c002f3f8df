import * as v from "valibot";
import { createIntegerSchema } from "@/utils/validation";
import type { TaskDefinition } from "./task-definition";

const VIBRATE_COUNT_RANGE = { min: 1, max: 50 };
const VIBRATE_DURATION_RANGE = { min: 50, max: 5000 };
const VIBRATE_INTERVAL_RANGE = { min: 0, max: 10_000 };

const paramsSchema = v.object({
  count: createIntegerSchema(VIBRATE_COUNT_RANGE),
  durationMs: createIntegerSchema(VIBRATE_DURATION_RANGE),
  intervalMs: createIntegerSchema(VIBRATE_INTERVAL_RANGE),
});

export type VibrateParams = v.InferOutput<typeof paramsSchema>;

export function getVibrationLengthMs({
  count,
  durationMs,
  intervalMs,
}: VibrateParams): number {
  return count * durationMs + (count - 1) * intervalMs;
}

export const vibrateDefinition: TaskDefinition<VibrateParams> = {
  paramsSchema,
  defaultParams: { count: 3, durationMs: 200, intervalMs: 300 },
  formatTitle: () => "Vibrate",
  formatSummary: ({ count, durationMs, intervalMs }) =>
    count === 1 ?
      `Once, for ${durationMs} ms`
    : `${count} × ${durationMs} ms, ${intervalMs} ms apart`,
  formatLogLabel: () => "Vibrate",
  getRequiredPermissions: () => [],
};
