import * as v from "valibot";
import { collapseWhitespace, formatList } from "@/utils/text";
import { createTextSchema } from "@/utils/validation";
import {
  formatInvalidNumberMessage,
  isValidPhoneNumber,
  normalizePhoneNumber,
} from "./phone-number";
import type { TaskDefinition } from "./task-definition";

export const MAX_RECIPIENT_COUNT = 50;
export const MAX_SMS_BODY_LENGTH = 1000;
export const RECIPIENT_LIMIT_MESSAGE = `A group text goes to ${MAX_RECIPIENT_COUNT} people at most. Remove some first.`;

const recipientSchema = v.object({
  /** Empty for a typed number. */
  name: v.string(),
  number: v.pipe(
    v.string(),
    v.check(isValidPhoneNumber, ({ input }) =>
      formatInvalidNumberMessage(input)
    ),
    v.transform(normalizePhoneNumber)
  ),
});

export type Recipient = v.InferOutput<typeof recipientSchema>;

/** Keeps one recipient per normalized number, preferring one that has a name. */
export function mergeRecipients(recipients: Recipient[]): Recipient[] {
  const recipientsByNumber = new Map<string, Recipient>();
  for (const recipient of recipients) {
    const number = normalizePhoneNumber(recipient.number);
    const name = recipientsByNumber.get(number)?.name || recipient.name;
    recipientsByNumber.set(number, { name, number });
  }
  return [...recipientsByNumber.values()];
}

// A one-line field turns pasted line breaks into spaces. So a space also separates
// numbers when a "+" follows a digit, or when it has 7 unbroken digits on each side.
const NUMBER_BOUNDARY_PATTERN =
  /[,;\n]|(?<=\d)\s+(?=\+)|(?<=\d{7})\s+(?=\d{7})/;

/** Splits typed or pasted `text` into numbers. Validates nothing. */
export function parseTypedRecipients(text: string): Recipient[] {
  return text
    .split(NUMBER_BOUNDARY_PATTERN)
    .filter((number) => number.trim() !== "")
    .map((number) => ({ name: "", number }));
}

const paramsSchema = v.object({
  recipients: v.pipe(
    v.array(recipientSchema),
    v.transform(mergeRecipients),
    v.nonEmpty("Add at least one recipient."),
    v.maxLength(MAX_RECIPIENT_COUNT, RECIPIENT_LIMIT_MESSAGE)
  ),
  body: v.pipe(
    createTextSchema(MAX_SMS_BODY_LENGTH),
    v.nonEmpty("Enter a message.")
  ),
});

export type GroupSmsParams = v.InferOutput<typeof paramsSchema>;

/** Returns "Ana, Ben and 3 more". */
export function formatRecipients(recipients: Recipient[]): string {
  return formatList(
    recipients.map(({ name, number }) => name || number),
    2
  );
}

export const groupSmsDefinition: TaskDefinition<GroupSmsParams> = {
  paramsSchema,
  defaultParams: { recipients: [], body: "" },
  formatTitle: () => "Send a group text",
  formatSummary: ({ recipients, body }) =>
    `${formatRecipients(recipients)}: ${collapseWhitespace(body)}`,
  formatLogLabel: () => "Group text",
  getRequiredPermissions: () => ["sms"],
};
