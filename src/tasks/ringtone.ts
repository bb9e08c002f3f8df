import * as v from "valibot";
import { formatDuration } from "@/schedule/format-duration";
import { createIntegerSchema } from "@/utils/validation";
import type { TaskDefinition } from "./task-definition";

export const VOLUME_RANGE = { min: 0, max: 100 };
const PLAY_SECONDS_RANGE = { min: 1, max: 600 };

const paramsSchema = v.object({
  uri: v.pipe(v.string(), v.nonEmpty("Choose a ringtone.")),
  title: v.string(),
  volumePct: createIntegerSchema(VOLUME_RANGE),
  playSeconds: createIntegerSchema(PLAY_SECONDS_RANGE),
});

export type RingtoneParams = v.InferOutput<typeof paramsSchema>;

export const ringtoneDefinition: TaskDefinition<RingtoneParams> = {
  paramsSchema,
  defaultParams: { uri: "", title: "", volumePct: 60, playSeconds: 30 },
  formatTitle: () => "Play a ringtone",
  formatSummary: ({ title, volumePct, playSeconds }) =>
    `${title} at ${volumePct}% for ${formatDuration(playSeconds)}`,
  formatLogLabel: () => "Ringtone",
  getRequiredPermissions: () => [],
};
