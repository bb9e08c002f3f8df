import * as v from "valibot";
import { collapseWhitespace } from "@/utils/text";
import { createTextSchema } from "@/utils/validation";

/** The parameters that the dialog and notification tasks share. */
export type MessageParams = { title: string; body: string };

export const MAX_TITLE_LENGTH = 60;

export function createMessageSchema(maxBodyLength: number) {
  return v.pipe(
    v.object({
      title: createTextSchema(MAX_TITLE_LENGTH),
      body: createTextSchema(maxBodyLength),
    }),
    v.forward(
      v.check(
        ({ title, body }) => title !== "" || body !== "",
        "Enter a title or a message."
      ),
      ["title"]
    )
  );
}

export function formatMessageSummary({ title, body }: MessageParams): string {
  return collapseWhitespace(title || body);
}

/** A notification needs a title, so the timer's name stands in for an empty one. */
export function getNotificationContent(
  { title, body }: MessageParams,
  timerName: string
): MessageParams {
  return { title: title || timerName, body };
}
