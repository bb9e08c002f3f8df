import { MINUTE_MS } from "@/constants/time";
import { buildCountdownSchedule, TIMER_ID } from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

const startsNow = buildCountdownSchedule(240);
const startsAtNine = buildCountdownSchedule(240, "2027-01-08", "09:00");

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

const readCountdownRun = () => phone.readTimer().countdownRun;

test("a start of Now is taken at save, to the second", async () => {
  await phone.advanceBy(37_400);
  await phone.saveTimer({ schedule: startsNow });
  expect(readCountdownRun()).toEqual({
    endsAt: "2027-01-08T07:22:37+01:00",
    state: "running",
  });
});

test("a later start waits, with its one alarm at the end", async () => {
  await phone.saveTimer({ schedule: startsAtNine });
  expect(readCountdownRun().state).toBe("waiting");
  expect([...phone.alarms.timesByTimerId.values()]).toEqual([
    phone.getEpochMs("2027-01-08T09:04"),
  ]);
});

test("at zero it runs its tasks, finishes and disables itself", async () => {
  await phone.saveTimer({ schedule: startsAtNine });
  await phone.advanceTo("2027-01-08T09:04");
  expect(phone.readTimer()).toMatchObject({
    enabled: false,
    countdownRun: { state: "finished" },
    lastRun: { outcome: "ok" },
  });
});

test("a waiting countdown follows a zone change", async () => {
  await phone.saveTimer({ schedule: startsAtNine });
  await phone.setZone("Europe/London");
  expect(readCountdownRun().endsAt).toBe("2027-01-08T09:04:00+00:00");
});

test("a running countdown keeps its end across a zone change", async () => {
  await phone.saveTimer({ schedule: startsAtNine });
  await phone.advanceTo("2027-01-08T09:01");
  await phone.setZone("Europe/London");
  expect(readCountdownRun()).toEqual({
    endsAt: "2027-01-08T08:04:00+00:00",
    state: "running",
  });
});

test("a running countdown keeps its end across an edit of its name", async () => {
  await phone.saveTimer({ schedule: startsNow });
  await phone.advanceBy(MINUTE_MS);
  await phone.saveTimer({ schedule: startsNow, name: "Green tea" });
  expect(readCountdownRun().endsAt).toBe("2027-01-08T07:22:00+01:00");
});

test("cancelling runs no task and disables the timer", async () => {
  await phone.saveTimer({ schedule: startsNow });
  await phone.getEngine().setTimerEnabled(TIMER_ID, false);
  await phone.advanceTo("2027-01-08T08:00");
  expect(phone.readTimer()).toMatchObject({
    enabled: false,
    countdownRun: { state: "cancelled" },
    lastRun: null,
  });
});

test("switching on a finished countdown starts it again now", async () => {
  await phone.saveTimer({ schedule: startsAtNine });
  await phone.advanceTo("2027-01-08T10:00");
  await phone.getEngine().setTimerEnabled(TIMER_ID, true);
  expect(readCountdownRun()).toEqual({
    endsAt: "2027-01-08T10:04:00+01:00",
    state: "running",
  });
});

test("switching on a countdown before its start keeps that start", async () => {
  await phone.saveTimer({ schedule: startsAtNine });
  await phone.getEngine().setTimerEnabled(TIMER_ID, false);
  await phone.getEngine().setTimerEnabled(TIMER_ID, true);
  expect(readCountdownRun()).toEqual({
    endsAt: "2027-01-08T09:04:00+01:00",
    state: "waiting",
  });
});

test("a countdown can run again after the clock is set back", async () => {
  await phone.saveTimer({ schedule: startsNow });
  await phone.advanceTo("2027-01-08T07:30");
  await phone.setLocalTime("2027-01-08T06:00");
  await phone.getEngine().setTimerEnabled(TIMER_ID, true);
  await phone.advanceTo("2027-01-08T06:04");
  expect(phone.getNotifications("reminders")).toHaveLength(2);
});
