import type { TimerDraft } from "@/db/timer";
import { resolveLocalDateTime } from "@/schedule/time-zone";
import { createFakeClock, flushPromises } from "@test/fakes/fake-clock";
import { createFakePhone } from "@test/fakes/fake-phone";
import { getIanaTimeZone } from "@test/fakes/iana-time-zone";
import { buildDraft } from "./builders";

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Creates a phone on a manual clock. `now` is local, and by default a Friday. */
export function createTestPhone({
  now = "2027-01-08T07:18",
  zoneName = "Europe/Berlin",
} = {}) {
  const timeZone = getIanaTimeZone(zoneName);
  const clock = createFakeClock(resolveLocalDateTime(now, timeZone));
  let idCount = 0;
  const phone = createFakePhone({
    clock,
    timeZone,
    calendarSettings: { uses24HourClock: true, firstWeekday: 1 },
    generateId: () => `id-${++idCount}`,
  });

  /** Converts a "YYYY-MM-DDTHH:mm" in the phone's current zone. */
  function getEpochMs(localDateTime: string): number {
    return resolveLocalDateTime(localDateTime, phone.timeZone);
  }

  /** Reads from the store, so an assertion sees only what would survive a kill. */
  function readItems(key: string) {
    return JSON.parse(phone.store.values.get(key) ?? '{"items":[]}').items;
  }

  return {
    ...phone,
    getEpochMs,
    advanceBy: clock.advanceBy,
    advanceTo: (localDateTime: string) =>
      clock.advanceBy(getEpochMs(localDateTime) - clock.getNowMs()),
    /** Lets all work finish that needs no time to pass. */
    settle: () => clock.advanceBy(0),
    async setLocalTime(localDateTime: string) {
      phone.setTime(getEpochMs(localDateTime));
      await clock.advanceBy(0);
    },
    async setZone(name: string) {
      phone.setTimeZone(getIanaTimeZone(name));
      await clock.advanceBy(0);
    },
    async saveTimer(overrides: Partial<TimerDraft> = {}) {
      const timer = await phone.getEngine().saveTimer(buildDraft(overrides));
      await flushPromises();
      return timer;
    },
    /** Kills the process, and stores `timerCount` copies of the first timer. */
    storeTimerCopies(timerCount: number) {
      const [timer] = readItems("timers");
      const items = Array.from({ length: timerCount }, (_, index) => ({
        ...timer,
        id: `timer-${index + 1}`,
      }));
      phone.killProcess();
      phone.store.values.set(
        "timers",
        JSON.stringify({ formatVersion: 1, items })
      );
    },
    readTimers: () => readItems("timers"),
    readTimer: () => readItems("timers")[0],
    readRunLog: () => readItems("runLog"),
    readClips: () => readItems("clips"),
    readPendingDialogs: () => readItems("pendingDialogs"),
    getNotifications: (channel: string) =>
      phone.notifier.notifications.filter(
        (notification) => notification.channel === channel
      ),
  };
}
