import * as v from "valibot";
import { idSchema, timestampSchema } from "@/utils/validation";

/** A dialog that waits for OK. Repeats of one task share an entry. */
export const pendingDialogSchema = v.object({
  taskId: idSchema,
  timerId: idSchema,
  timerName: v.string(),
  title: v.string(),
  body: v.string(),
  firstFiredAt: timestampSchema,
  lastFiredAt: timestampSchema,
  fireCount: v.number(),
  /** The runs that raised it, oldest first, limited to what the run log can hold. */
  runIds: v.array(idSchema),
});

export type PendingDialog = v.InferOutput<typeof pendingDialogSchema>;
