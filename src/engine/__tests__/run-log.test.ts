import { MAX_STORED_VALUE_BYTES } from "@/constants/limits";
import {
  addRepeat,
  buildTask,
  buildWeeklySchedule,
  TIMER_ID,
} from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(async () => {
  phone = createTestPhone();
  await phone.saveTimer();
});

test("the log keeps the newest 200 entries", async () => {
  await phone.saveTimer({
    schedule: addRepeat(buildWeeklySchedule("08:00"), 1, 201),
  });
  await phone.advanceTo("2027-01-08T12:00");
  const times = phone.readRunLog().map(({ firedAt }) => firedAt.slice(11, 16));
  expect([times.length, times[0], times.at(-1)]).toEqual([
    200,
    "11:20",
    "08:01",
  ]);
});

test("the log drops its oldest entries to stay under 1.5 MB", async () => {
  await phone.saveTimer({
    schedule: addRepeat(buildWeeklySchedule("08:00"), 1, 10),
    tasks: [buildTask("appControl", { label: "я".repeat(50_000) })],
  });
  await phone.advanceTo("2027-01-08T09:00");
  expect(Buffer.byteLength(phone.store.values.get("runLog"))).toBeLessThan(
    MAX_STORED_VALUE_BYTES
  );
  expect(phone.readRunLog()[0].firedAt).toContain("08:09");
});

test("an entry stays readable after its timer is deleted", async () => {
  await phone.advanceTo("2027-01-08T08:00");
  await phone.getEngine().deleteTimer(TIMER_ID);
  expect(phone.readRunLog()).toMatchObject([
    {
      timerName: "Morning",
      results: [{ taskType: "notification", label: "Notification" }],
    },
  ]);
});

test("a timer keeps its last result after the log is cleared", async () => {
  await phone.advanceTo("2027-01-08T08:00");
  await phone.getEngine().clearRunLog();
  expect(phone.readRunLog()).toEqual([]);
  expect(phone.readTimer().lastRun).toEqual({
    firedAt: "2027-01-08T08:00:00+01:00",
    outcome: "ok",
  });
});

describe("while the log cannot be written", () => {
  beforeEach(async () => {
    phone.store.unwritableKeys.add("runLog");
    await phone.advanceTo("2027-01-08T08:00");
  });

  test("the run goes on", () => {
    expect(phone.getNotifications("reminders")).toHaveLength(1);
  });

  test("its entry is written at the next step that can", async () => {
    phone.store.unwritableKeys.clear();
    phone.sendBroadcast();
    await phone.settle();
    expect(phone.readRunLog()).toMatchObject([{ results: [{ status: "ok" }] }]);
  });
});
