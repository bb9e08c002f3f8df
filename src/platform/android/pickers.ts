import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from "@react-native-community/datetimepicker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { Pickers } from "../pickers";

// A time picker needs a whole `Date`. Any date serves, because UTC has no gaps.
const TIME_PICKER_DATE = "2000-01-01";

// Below 1, the picker writes an upright JPEG or PNG, as WallpaperManager needs.
const IMAGE_QUALITY = 0.95;

/** The picker runs in UTC, so the UTC fields of each `Date` are what the user sees. */
function pickUtcDate(
  props: Pick<AndroidNativeProps, "mode" | "value" | "minimumDate">
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...props,
      timeZoneName: "UTC",
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function createUtcDate(date: string, time = "00:00"): Date {
  return new Date(`${date}T${time}:00Z`);
}

export const pickers: Pickers = {
  async pickDate(initialDate, { minimumDate } = {}) {
    // Android applies the minimum in the phone's zone, so it may offer the day before.
    const clampDate = (date: string) =>
      minimumDate && date < minimumDate ? minimumDate : date;

    const pickedDate = await pickUtcDate({
      mode: "date",
      value: createUtcDate(clampDate(initialDate)),
      minimumDate: minimumDate ? createUtcDate(minimumDate) : undefined,
    });
    return pickedDate && clampDate(pickedDate.toISOString().slice(0, 10));
  },

  async pickTime(initialTime) {
    const pickedDate = await pickUtcDate({
      mode: "time",
      value: createUtcDate(TIME_PICKER_DATE, initialTime),
    });
    return pickedDate && pickedDate.toISOString().slice(11, 16);
  },

  async pickRingtone(initialUri) {
    const ringtone = await nativeModule.pickRingtone(initialUri);
    return (
      ringtone && { uri: ringtone.uri, title: ringtone.title ?? "Ringtone" }
    );
  },

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      quality: IMAGE_QUALITY,
    });
    return assets?.[0]?.uri ?? null;
  },
};
