import * as v from "valibot";
import { idSchema, timestampSchema } from "@/utils/validation";

export const clipSchema = v.object({
  id: idSchema,
  fileUri: v.string(),
  durationSec: v.number(),
  /** When the current audio was recorded. */
  createdAt: timestampSchema,
});

export type Clip = v.InferOutput<typeof clipSchema>;
