import * as v from "valibot";
import { createIntegerSchema } from "@/utils/validation";
import type { TaskDefinition } from "./task-definition";

export const BRIGHTNESS_RANGE = { min: 1, max: 100 };
export const DEFAULT_BRIGHTNESS_LEVEL = 80;

const paramsSchema = v.object({
  level: v.union([createIntegerSchema(BRIGHTNESS_RANGE), v.literal("auto")]),
});

export type BrightnessParams = v.InferOutput<typeof paramsSchema>;

export const brightnessDefinition: TaskDefinition<BrightnessParams> = {
  paramsSchema,
  defaultParams: { level: DEFAULT_BRIGHTNESS_LEVEL },
  formatTitle: () => "Set the brightness",
  formatSummary: ({ level }) => (level === "auto" ? "Automatic" : `${level}%`),
  formatLogLabel: () => "Brightness",
  getRequiredPermissions: () => ["writeSettings"],
};
