import { randomUUID } from "expo-crypto";
import type { Platform } from "../platform";
import { createActivities } from "./activities";
import { alarms } from "./alarms";
import { apps } from "./apps";
import { audioPlayer } from "./audio-player";
import { audioRecorder } from "./audio-recorder";
import { getCalendarSettings } from "./calendar-settings";
import { createClock } from "./clock";
import { contacts } from "./contacts";
import { createDevice } from "./device";
import { files } from "./files";
import { foregroundService } from "./foreground-service";
import { createNotifier } from "./notifier";
import { createPermissions } from "./permissions";
import { pickers } from "./pickers";
import { sms } from "./sms";
import { store } from "./store";
import { timeZone } from "./time-zone";

/** Needs no activity. Call it once for each process. */
export function createAndroidPlatform(): Platform {
  return {
    activities: createActivities(),
    alarms,
    apps,
    audioPlayer,
    audioRecorder,
    clock: createClock(),
    contacts,
    device: createDevice(),
    files,
    foregroundService,
    notifier: createNotifier(),
    permissions: createPermissions(),
    pickers,
    sms,
    store,
    timeZone,
    getCalendarSettings,
    generateId: randomUUID,
  };
}
