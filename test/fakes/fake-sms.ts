import type { Sms, SmsAvailability, SmsPartResult } from "@/platform/sms";
import type { LogEvent } from "./emitter";

// Printable ASCII approximates the GSM alphabet.
const GSM_PATTERN = /^[\n\r -~]*$/;
const GSM_LENGTHS = { single: 160, multipart: 153 };
const UCS2_LENGTHS = { single: 70, multipart: 67 };

export type FakeSms = Sms & {
  availability: SmsAvailability;
  submittedMessages: { number: string; parts: string[] }[];
  /** The network's report for one part. */
  getPartResult(number: string, partIndex: number): Promise<SmsPartResult>;
};

export function createFakeSms(logEvent: LogEvent): FakeSms {
  const sms: FakeSms = {
    availability: "available",
    submittedMessages: [],
    getPartResult: async () => "sent",
    getAvailability: async () => sms.availability,
    async divideMessage(body) {
      const { single, multipart } =
        GSM_PATTERN.test(body) ? GSM_LENGTHS : UCS2_LENGTHS;
      if (body.length <= single) return [body];
      return Array.from(
        { length: Math.ceil(body.length / multipart) },
        (_, index) => body.slice(index * multipart, (index + 1) * multipart)
      );
    },
    sendMessage(number, parts) {
      sms.submittedMessages.push({ number, parts });
      logEvent(`Text to ${number}: ${parts.join("")}`);
      return Promise.all(
        parts.map((_, partIndex) => sms.getPartResult(number, partIndex))
      );
    },
  };
  return sms;
}
