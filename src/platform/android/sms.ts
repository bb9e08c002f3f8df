import { randomUUID } from "expo-crypto";
import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { Sms, SmsPartResult } from "../sms";

const PART_RESULTS_BY_CODE = new Map<number, SmsPartResult>([
  [-1, "sent"], // Activity.RESULT_OK
  [2, "radioOff"], // SmsManager.RESULT_ERROR_RADIO_OFF
  [4, "noService"], // SmsManager.RESULT_ERROR_NO_SERVICE
  [5, "limitExceeded"], // SmsManager.RESULT_ERROR_LIMIT_EXCEEDED
  [9, "radioOff"], // SmsManager.RESULT_RADIO_NOT_AVAILABLE
]);

export const sms: Sms = {
  async getAvailability() {
    if (!(await nativeModule.hasTelephony())) return "unsupported";

    const hasDefaultSim = await nativeModule.hasDefaultSmsSubscription();
    return hasDefaultSim ? "available" : "noDefaultSim";
  },

  divideMessage: (body) => nativeModule.divideSms(body),

  sendMessage: (number, parts) =>
    new Promise((resolve, reject) => {
      // A counter would repeat after a restart, and match a late result of the last process.
      const messageId = randomUUID();
      const pendingPartIndexes = new Set(parts.keys());
      const results: SmsPartResult[] = [];

      const subscription = nativeModule.addListener(
        "onSmsPartResult",
        (event) => {
          if (event.messageId !== messageId) return;

          results[event.partIndex] =
            PART_RESULTS_BY_CODE.get(event.resultCode) ?? "error";
          pendingPartIndexes.delete(event.partIndex);
          if (pendingPartIndexes.size > 0) return;

          subscription.remove();
          resolve(results);
        }
      );

      nativeModule.sendSms(messageId, number, parts).catch((error: unknown) => {
        subscription.remove();
        reject(error);
      });
    }),
};
