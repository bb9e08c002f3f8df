import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { createFakeClock } from "@test/fakes/fake-clock";
import { createFakePhone } from "@test/fakes/fake-phone";
import {
  browserTimeZone,
  localStorageMap,
  readCalendarSettings,
} from "../phone/browser-settings";
import { writePermissionStatuses } from "../phone/stored-permissions";
import { PLANTS_TIMER_ID, SAMPLE_COUNTDOWN, SAMPLE_TIMERS } from "./timers";

/** Replaces the stored data with what the real engine makes of the last three days. */
export async function loadSampleData(): Promise<void> {
  localStorage.clear();
  const nowMs = Date.now();
  const clock = createFakeClock(nowMs - 3 * DAY_MS);
  const phone = createFakePhone({
    clock,
    timeZone: browserTimeZone,
    calendarSettings: readCalendarSettings(),
    generateId: () => crypto.randomUUID(),
    storedValues: localStorageMap,
  });
  const { engine } = phone.openApp();

  /** Fires every alarm before `endMs`, and taps OK two minutes after each. */
  async function fireAlarmsUntil(endMs: number): Promise<void> {
    const getNextAlarmMs = () =>
      Math.min(...phone.alarms.timesByTimerId.values());
    while (getNextAlarmMs() < endMs) {
      clock.setNowMs(getNextAlarmMs());
      await engine.dispatchDueTimers();
      await new Promise((resolve) => setTimeout(resolve));
      clock.setNowMs(Math.min(clock.getNowMs() + 2 * MINUTE_MS, endMs));
      await Promise.all(
        engine.state.pendingDialogs
          .getState()
          .items.map(engine.acknowledgeDialog)
      );
      await engine.waitUntilIdle();
    }
    clock.setNowMs(endMs);
  }

  // The list shows the newest timer first.
  for (const timer of [...SAMPLE_TIMERS, SAMPLE_COUNTDOWN].reverse()) {
    await engine.saveTimer(timer);
  }
  await engine.setTimerEnabled(SAMPLE_COUNTDOWN.id, false);
  await engine.setTimerEnabled(PLANTS_TIMER_ID, false);

  // The phone is off on the first day, and may not send texts on the third.
  clock.setNowMs(nowMs - 2 * DAY_MS);
  clock.resetBootTime();
  await engine.dispatchDueTimers();
  await fireAlarmsUntil(nowMs - DAY_MS);
  phone.setPermission("sms", "denied");
  await fireAlarmsUntil(nowMs);
  await engine.setTimerEnabled(SAMPLE_COUNTDOWN.id, true);

  writePermissionStatuses(phone.permissions.statuses);
  phone.powerOff();
}
