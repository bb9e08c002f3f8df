import type { TimeZone } from "@/schedule/time-zone";
import { nativeModule } from "../../../modules/device-actions/src/native-module";

/** Asks Android on every call, because Hermes keeps the old zone after a change. */
export const timeZone: TimeZone = {
  getUtcOffsetMs: (epochMs) => nativeModule.getUtcOffsetMs(epochMs),
};
