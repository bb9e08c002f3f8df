import { TASK_TIMEOUT_MS } from "@/constants/limits";
import { SECOND_MS } from "@/constants/time";
import type { Platform } from "@/platform/platform";
import type { SmsPartResult } from "@/platform/sms";
import { clampNumber } from "@/utils/numbers";
import { formatCount } from "@/utils/text";
import { isPermissionGranted } from "../permission-statuses";
import { waitWithTimeout } from "../wait";
import type { Action, ActionResult } from "./action";
import { createPermissionFailure, STOPPED_RESULT } from "./results";

/** Ends before the runner's timeout, so that the result can list the numbers. */
const CONFIRMATION_TIMEOUT_MS = TASK_TIMEOUT_MS - SECOND_MS;

const UNAVAILABLE_MESSAGES = {
  unsupported: "This device can’t send texts.",
  noDefaultSim:
    "No SIM is set for texts. Choose a default SIM for SMS in Settings.",
};

type SendResult = SmsPartResult | "unconfirmed";

const PROBLEM_LABELS: Record<Exclude<SendResult, "sent">, string> = {
  noService: "Failed, no mobile signal",
  radioOff: "Failed, flight mode was on",
  limitExceeded: "Failed, Android’s text limit was reached",
  error: "Failed",
  unconfirmed: "Not confirmed, but may still go",
};

export function createGroupSmsAction({
  clock,
  permissions,
  sms,
}: Platform): Action<"groupSms"> {
  /** A message is never retried, because a part of it may already have gone. */
  async function sendMessage(
    number: string,
    parts: string[]
  ): Promise<SendResult> {
    const partResults = await sms
      .sendMessage(number, parts)
      .catch((): SmsPartResult[] => ["error"]);
    return partResults.find((result) => result !== "sent") ?? "sent";
  }

  return async ({ recipients, body }, { signal }) => {
    const deadlineMs = clock.getNowMs() + CONFIRMATION_TIMEOUT_MS;
    if (!(await isPermissionGranted(permissions, "sms")))
      return createPermissionFailure("sms");
    const availability = await sms.getAvailability();
    if (availability !== "available") {
      return { status: "failed", message: UNAVAILABLE_MESSAGES[availability] };
    }

    const parts = await sms.divideMessage(body);
    if (signal.aborted) return STOPPED_RESULT;

    const resultsByNumber = new Map<string, SendResult>(
      recipients.map(({ number }) => [number, "unconfirmed"])
    );
    const sends = recipients.map(async ({ number }) => {
      resultsByNumber.set(number, await sendMessage(number, parts));
    });
    await waitWithTimeout(Promise.all(sends), {
      clock,
      timeoutMs: clampNumber(
        deadlineMs - clock.getNowMs(),
        0,
        CONFIRMATION_TIMEOUT_MS
      ),
    });
    return summarizeResults(resultsByNumber);
  };
}

function summarizeResults(
  resultsByNumber: Map<string, SendResult>
): ActionResult {
  const numbers = [...resultsByNumber.keys()];
  const getNumbers = (result: string) =>
    numbers.filter((number) => resultsByNumber.get(number) === result);

  const sentCount = getNumbers("sent").length;
  if (sentCount === numbers.length) {
    return {
      status: "ok",
      message: `Sent to ${formatCount(sentCount, "person", "people")}`,
    };
  }

  const problems = Object.entries(PROBLEM_LABELS)
    .filter(([result]) => getNumbers(result).length > 0)
    .map(([result, label]) => `${label}: ${getNumbers(result).join(", ")}.`);
  return {
    status: "failed",
    message: [`Sent to ${sentCount} of ${numbers.length}.`, ...problems].join(
      " "
    ),
  };
}
