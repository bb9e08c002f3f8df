import { useCallback } from "react";
import { usePlatform } from "@/context/services";
import { useAsyncValue } from "@/hooks/use-async-value";
import { MAX_SMS_BODY_LENGTH } from "@/tasks/group-sms";
import { isValidPhoneNumber } from "@/tasks/phone-number";
import { formatCount } from "@/utils/text";
import { TextField } from "../fields/TextField";
import { Notice } from "../Notice";
import { RecipientsField } from "./RecipientsField";
import type { TaskFormProps } from "./task-form-props";

/** Past this many parts in a short time, Android holds further texts until the user confirms. */
const MAX_UNATTENDED_PART_COUNT = 30;

export function GroupSmsForm({
  params: { recipients, body },
  errors,
  onChange,
}: TaskFormProps<"groupSms">) {
  const partCount = usePartCount(body.trim());
  const totalPartCount =
    partCount *
    recipients.filter(({ number }) => isValidPhoneNumber(number)).length;

  return (
    <>
      <RecipientsField
        recipients={recipients}
        error={errors.recipients}
        onChange={(value) => onChange({ recipients: value })}
      />
      <TextField
        label="Message"
        placeholder="Each person gets their own text"
        multiline
        value={body}
        maxLength={MAX_SMS_BODY_LENGTH}
        hint={formatPartCounts(partCount, totalPartCount)}
        error={errors.body}
        onChangeText={(value) => onChange({ body: value })}
      />
      {totalPartCount > MAX_UNATTENDED_PART_COUNT && (
        <Notice
          tone="accent"
          message={`Above ${MAX_UNATTENDED_PART_COUNT} SMS parts, Android may hold the rest until you confirm. Shorten the message or remove some people.`}
        />
      )}
    </>
  );
}

/** Returns 0 for an empty `text`, and on a device that cannot send texts. */
function usePartCount(text: string): number {
  const { sms } = usePlatform();
  const countParts = useCallback(
    async () => (text ? (await sms.divideMessage(text)).length : 0),
    [sms, text]
  );
  return useAsyncValue(countParts).value ?? 0;
}

function formatPartCounts(
  partCount: number,
  totalPartCount: number
): string | undefined {
  if (partCount === 0) return undefined;
  const parts = formatCount(partCount, "SMS part");
  return totalPartCount > partCount ?
      `${parts} each, ${totalPartCount} in all`
    : parts;
}
