import type { PermissionName } from "@/constants/permissions";
import { createEngine, type Engine } from "@/engine/engine";
import type { NotificationTarget } from "@/platform/notifier";
import type { PermissionStatus } from "@/platform/permissions";
import type { CalendarSettings, Platform } from "@/platform/platform";
import type { TimeZone } from "@/schedule/time-zone";
import { createEmitter } from "./emitter";
import { createFakeActivities } from "./fake-activities";
import { createFakeAlarms } from "./fake-alarms";
import { createFakeApps } from "./fake-apps";
import { createFakeAudioPlayer, createFakeAudioRecorder } from "./fake-audio";
import type { AdjustableClock } from "./fake-clock";
import { createFakeContacts } from "./fake-contacts";
import { createFakeDevice } from "./fake-device";
import { createFakeFiles } from "./fake-files";
import { createFakeNotifier } from "./fake-notifier";
import { createFakePermissions } from "./fake-permissions";
import { createFakePickers } from "./fake-pickers";
import {
  type CallObserver,
  createFakeProcess,
  type FakeProcess,
} from "./fake-process";
import { createFakeSms } from "./fake-sms";
import { createFakeStore, type StringMap } from "./fake-store";

export type AppProcess = FakeProcess & { engine: Engine };

type FakePhoneOptions<PhoneClock> = {
  clock: PhoneClock;
  timeZone: TimeZone;
  calendarSettings: CalendarSettings;
  generateId(): string;
  storedValues?: StringMap;
  documents?: StringMap;
};

export type FakePhone<PhoneClock extends AdjustableClock = AdjustableClock> =
  ReturnType<typeof createFakePhone<PhoneClock>>;

/**
 * A phone that hosts the real engine. Like Android, it starts the app's process
 * for a broadcast, and its services outlive that process.
 */
export function createFakePhone<PhoneClock extends AdjustableClock>(
  options: FakePhoneOptions<PhoneClock>
) {
  const { clock, calendarSettings, generateId } = options;
  const events = createEmitter<string>();
  const calls = createEmitter<Parameters<CallObserver>>();
  const stopRequests = createEmitter();
  let timeZone = options.timeZone;
  let appProcess: AppProcess | null = null;

  const permissions = createFakePermissions();
  const files = createFakeFiles(generateId, options.documents);
  const services = {
    clock,
    files,
    permissions,
    generateId,
    activities: createFakeActivities(permissions),
    alarms: createFakeAlarms(clock, permissions, sendBroadcast),
    apps: createFakeApps(events.emit),
    audioPlayer: createFakeAudioPlayer(clock, files, events.emit),
    audioRecorder: createFakeAudioRecorder(clock, files, generateId),
    contacts: createFakeContacts(permissions),
    device: createFakeDevice(permissions, events.emit),
    foregroundService: {
      start: async () => {},
      onStopRequest: stopRequests.subscribe,
    },
    notifier: createFakeNotifier(permissions),
    pickers: createFakePickers(files),
    sms: createFakeSms(events.emit),
    store: createFakeStore(options.storedValues),
    timeZone: { getUtcOffsetMs: (epochMs) => timeZone.getUtcOffsetMs(epochMs) },
    getCalendarSettings: () => calendarSettings,
  } satisfies Platform;
  const { activities, alarms, audioPlayer, audioRecorder, notifier } = services;

  /** Returns the running process, and starts one if there is none. */
  function getProcess(): AppProcess {
    if (appProcess) return appProcess;
    const fakeProcess = createFakeProcess(services, (...call) => {
      // Observers kill or call the process, which is impossible until it has started.
      if (appProcess) calls.emit(call);
    });
    appProcess = { ...fakeProcess, engine: createEngine(fakeProcess.platform) };
    return appProcess;
  }

  function killProcess(): void {
    appProcess?.kill();
    appProcess = null;
    activities.setResumedActivity(null);
    audioPlayer.playbacks.forEach((playback) => playback.stop());
    audioRecorder.isRecording = false;
  }

  /** Does what every receiver does: an alarm, a boot, a clock or zone change, an update. */
  function sendBroadcast(): void {
    if (permissions.isGranted("exactAlarms")) alarms.addRetryAlarm();
    getProcess().engine.dispatchDueTimers();
  }

  function openApp(): AppProcess {
    activities.setResumedActivity("main");
    return getProcess();
  }

  function powerOff(): void {
    killProcess();
    alarms.removeAll();
    activities.alertNotification = null;
  }

  function powerOn(): void {
    clock.resetBootTime();
    sendBroadcast();
  }

  return {
    ...services,
    calendarSettings,
    getProcess,
    killProcess,
    sendBroadcast,
    openApp,
    powerOff,
    powerOn,
    onEvent: events.subscribe,
    onCall: (observer: CallObserver) =>
      calls.subscribe((call) => observer(...call)),
    getEngine: () => getProcess().engine,
    leaveApp: () => activities.setResumedActivity(null),
    tapStop: () => stopRequests.emit(),
    tapNotification({ target }: { target?: NotificationTarget }) {
      openApp();
      if (target) notifier.emitTap(target);
    },
    reboot() {
      powerOff();
      powerOn();
    },
    setTime(nowMs: number) {
      clock.setNowMs(nowMs);
      alarms.rescheduleAll();
      sendBroadcast();
    },
    setTimeZone(zone: TimeZone) {
      timeZone = zone;
      sendBroadcast();
    },
    /** Revoking exact alarms removes them all; granting them sends a broadcast. */
    setPermission(name: PermissionName, status: PermissionStatus) {
      permissions.statuses[name] = status;
      if (name !== "exactAlarms") return;
      if (status === "granted") sendBroadcast();
      else alarms.removeAll();
    },
  };
}
