import * as v from "valibot";
import type { TaskDefinition } from "./task-definition";

const paramsSchema = v.object({ on: v.boolean() });

export type WifiParams = v.InferOutput<typeof paramsSchema>;

export const wifiDefinition: TaskDefinition<WifiParams> = {
  paramsSchema,
  defaultParams: { on: true },
  formatTitle: () => "Switch Wi-Fi",
  formatSummary: ({ on }) => (on ? "Turn on" : "Turn off"),
  formatLogLabel: ({ on }) => (on ? "Wi-Fi on" : "Wi-Fi off"),
  getRequiredPermissions: () => ["notifications"],
};
