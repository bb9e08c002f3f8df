import { PERMISSION_LABELS } from "@/constants/permissions";
import type { Pickers } from "@/platform/pickers";
import { createFakePhone, type FakePhone } from "@test/fakes/fake-phone";
import { SAMPLE_IMAGES } from "../sample-data/images";
import {
  SAMPLE_APPS,
  SAMPLE_CONTACTS,
  SAMPLE_RINGTONES,
} from "../sample-data/phone-content";
import { promptForChoice, promptForInput } from "../system-ui/system-prompt";
import { createBrowserClock } from "./browser-clock";
import {
  browserTimeZone,
  localStorageMap,
  readCalendarSettings,
} from "./browser-settings";
import {
  readPermissionStatuses,
  writePermissionStatuses,
} from "./stored-permissions";

/** The fake phone on the real clock, with storage that survives a reload and pickers that ask. */
export function createBrowserPhone(): FakePhone {
  const phone = createFakePhone({
    clock: createBrowserClock(),
    timeZone: browserTimeZone,
    calendarSettings: readCalendarSettings(),
    generateId: () => crypto.randomUUID(),
    storedValues: localStorageMap,
    documents: localStorageMap,
  });

  phone.apps.installedApps = SAMPLE_APPS;
  phone.contacts.addressBook = SAMPLE_CONTACTS;
  SAMPLE_IMAGES.forEach(({ uri }) => phone.files.cachedUris.add(uri));
  Object.assign(phone.pickers, browserPickers);

  phone.permissions.statuses = readPermissionStatuses();
  phone.permissions.answerRequest = async (name) => {
    const answer = await promptForChoice(
      `Allow On the Dot: ${PERMISSION_LABELS[name]}?`,
      [{ label: "Allow" }]
    );
    const status = answer ? "granted" : "denied";
    writePermissionStatuses({ ...phone.permissions.statuses, [name]: status });
    return status;
  };
  return phone;
}

const browserPickers: Pickers = {
  pickDate: (initialValue, options) =>
    promptForInput("Select date", {
      type: "date",
      initialValue,
      min: options?.minimumDate,
    }),
  pickTime: (initialValue) =>
    promptForInput("Select time", { type: "time", initialValue }),
  async pickRingtone() {
    const ringtone = await promptForChoice("Ringtones", SAMPLE_RINGTONES);
    return ringtone && { uri: ringtone.uri, title: ringtone.label };
  },
  async pickImage() {
    const choices = SAMPLE_IMAGES.map(({ label, uri }) => ({
      label,
      imageUri: uri,
    }));
    return (await promptForChoice("Photos", choices))?.imageUri ?? null;
  },
};
