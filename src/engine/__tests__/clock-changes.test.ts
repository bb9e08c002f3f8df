import { MINUTE_MS } from "@/constants/time";
import {
  buildOnceSchedule,
  buildTask,
  buildWeeklySchedule,
  TIMER_ID,
} from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

const getRunCount = (phone) => phone.getNotifications("reminders").length;

test("a daily 02:30 text goes once on 2027-10-31, with a rebuild during the second 02:10", async () => {
  const phone = createTestPhone({ now: "2027-10-31T00:00" });
  await phone.saveTimer({
    schedule: buildWeeklySchedule("02:30"),
    tasks: [buildTask("groupSms")],
  });
  await phone.advanceTo("2027-10-31T02:30");
  await phone.advanceBy(40 * MINUTE_MS);
  phone.reboot();
  await phone.advanceTo("2027-10-31T23:00");
  expect(phone.sms.submittedMessages).toHaveLength(1);
});

test("a timer that fired at 07:00 in Berlin does not fire at 07:00 in London that day", async () => {
  const phone = createTestPhone({ now: "2027-01-08T06:00" });
  await phone.saveTimer({ schedule: buildWeeklySchedule("07:00") });
  await phone.advanceTo("2027-01-08T07:10");
  await phone.setZone("Europe/London");
  await phone.advanceTo("2027-01-08T23:00");
  expect(getRunCount(phone)).toBe(1);
});

describe("a daily 08:00 timer in Berlin, at 07:18", () => {
  let phone;
  beforeEach(async () => {
    phone = createTestPhone();
    await phone.saveTimer();
  });

  test("keeps its local time in a new zone", async () => {
    await phone.setZone("America/New_York");
    expect(phone.readTimer().nextFireAt).toBe("2027-01-08T08:00:00-05:00");
    expect(phone.alarms.timesByTimerId.get(TIMER_ID)).toBe(
      Date.parse("2027-01-08T13:00Z")
    );
  });

  test("is missed when that time has passed in the new zone", async () => {
    await phone.setZone("Asia/Tokyo");
    expect(phone.readRunLog()).toMatchObject([
      { kind: "missed", missedReason: "timeZoneChanged" },
    ]);
  });

  test("runs when that time has only just passed in the new zone", async () => {
    await phone.advanceTo("2027-01-09T07:10");
    await phone.setZone("Europe/Helsinki");
    expect(phone.readRunLog()[0]).toMatchObject({
      kind: "scheduled",
      firedAt: "2027-01-09T08:00:00+02:00",
    });
  });

  test("does not run again after the clock is set back", async () => {
    await phone.advanceTo("2027-01-08T08:05");
    await phone.setLocalTime("2027-01-08T07:30");
    await phone.advanceTo("2027-01-08T09:00");
    expect(getRunCount(phone)).toBe(1);
  });

  test("runs an earlier time again after a change of schedule", async () => {
    await phone.advanceTo("2027-01-08T08:05");
    await phone.setLocalTime("2027-01-08T07:30");
    await phone.saveTimer({ schedule: buildWeeklySchedule("07:45") });
    await phone.advanceTo("2027-01-08T07:45");
    expect(getRunCount(phone)).toBe(2);
  });

  test("runs on every day after a wrong date is corrected", async () => {
    await phone.setLocalTime("2027-01-11T08:00");
    await phone.setLocalTime("2027-01-08T07:20");
    await phone.advanceTo("2027-01-12T09:00");
    expect(getRunCount(phone)).toBe(1 + 5);
  });
});

test("a Once timer that fired on a wrong date can be switched on for the real one", async () => {
  const phone = createTestPhone();
  await phone.saveTimer({ schedule: buildOnceSchedule("2027-01-11", "08:00") });
  await phone.setLocalTime("2027-01-11T08:00");
  await phone.setLocalTime("2027-01-08T07:20");
  await phone.advanceTo("2027-01-11T07:00");
  await phone.getEngine().setTimerEnabled(TIMER_ID, true);
  expect(phone.readTimer().nextFireAt).toBe("2027-01-11T08:00:00+01:00");
});
