import * as v from "valibot";
import { formatDuration } from "@/schedule/format-duration";
import { createIntegerSchema } from "@/utils/validation";
import type { TaskDefinition } from "./task-definition";

export const RECORD_SECONDS_RANGE = { min: 1, max: 600 };

const paramsSchema = v.object({
  action: v.picklist(["record", "play"]),
  /** The clip to play or to replace. A record task creates it on its first run. */
  clipId: v.pipe(v.string(), v.nonEmpty("Choose a clip, or record one.")),
  recordSeconds: createIntegerSchema(RECORD_SECONDS_RANGE),
});

export type RecordPlayParams = v.InferOutput<typeof paramsSchema>;

export const recordPlayDefinition: TaskDefinition<RecordPlayParams> = {
  paramsSchema,
  defaultParams: { action: "play", clipId: "", recordSeconds: 30 },
  formatTitle: ({ action }) =>
    action === "record" ? "Record a clip" : "Play a recording",
  formatSummary: ({ action, recordSeconds }) =>
    action === "record" ?
      `For ${formatDuration(recordSeconds)}`
    : "Once, at the media volume",
  formatLogLabel: ({ action }) =>
    action === "record" ? "Recording" : "Playback",
  getRequiredPermissions: ({ action }) =>
    action === "record" ? ["microphone", "overlay"] : [],
};
