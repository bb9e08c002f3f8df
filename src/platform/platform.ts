import type { TimeZone } from "@/schedule/time-zone";
import type { Activities } from "./activities";
import type { Alarms } from "./alarms";
import type { Apps } from "./apps";
import type { AudioPlayer, AudioRecorder } from "./audio";
import type { Clock } from "./clock";
import type { Contacts } from "./contacts";
import type { Device } from "./device";
import type { Files } from "./files";
import type { ForegroundService } from "./foreground-service";
import type { Notifier } from "./notifier";
import type { Permissions } from "./permissions";
import type { Pickers } from "./pickers";
import type { Sms } from "./sms";
import type { Store } from "./store";

export type CalendarSettings = {
  uses24HourClock: boolean;
  /** 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
};

/** Everything that the app needs from the phone. An entry point hands it in. */
export type Platform = {
  activities: Activities;
  alarms: Alarms;
  apps: Apps;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  clock: Clock;
  contacts: Contacts;
  device: Device;
  files: Files;
  foregroundService: ForegroundService;
  notifier: Notifier;
  permissions: Permissions;
  pickers: Pickers;
  sms: Sms;
  store: Store;
  /** Always answers for the phone's current zone. */
  timeZone: TimeZone;
  getCalendarSettings(): CalendarSettings;
  /** Returns a new UUID. */
  generateId(): string;
};
