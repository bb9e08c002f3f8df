import type { PickedRingtone, Pickers } from "@/platform/pickers";
import type { FakeFiles } from "./fake-files";

export type FakePickers = Pickers & {
  /** What the user picks next. An absent answer cancels the picker. */
  answers: {
    date?: string;
    time?: string;
    ringtone?: PickedRingtone;
    imageUri?: string;
  };
};

export function createFakePickers(files: FakeFiles): FakePickers {
  const pickers: FakePickers = {
    answers: {},
    pickDate: async () => pickers.answers.date ?? null,
    pickTime: async () => pickers.answers.time ?? null,
    pickRingtone: async () => pickers.answers.ringtone ?? null,
    async pickImage() {
      const { imageUri = null } = pickers.answers;
      if (imageUri) files.cachedUris.add(imageUri);
      return imageUri;
    },
  };
  return pickers;
}
