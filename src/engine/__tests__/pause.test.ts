import {
  addRepeat,
  buildOnceSchedule,
  buildWeeklySchedule,
  TIMER_ID,
} from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

const workdays = buildWeeklySchedule("08:00", [1, 2, 3, 4, 5]);

let phone;
beforeEach(async () => {
  phone = createTestPhone();
  await phone.saveTimer({ schedule: workdays });
});

const readLoggedTimes = () =>
  phone.readRunLog().map(({ kind, firedAt }) => `${kind} ${firedAt}`);
const pauseUntil = (date) => phone.getEngine().pauseTimer(TIMER_ID, date);
const skipNext = () => phone.getEngine().skipNextFire(TIMER_ID);

test("paused on a Friday until the Monday 17 days later, it fires first on that Monday, across a reboot", async () => {
  await pauseUntil("2027-01-25");
  await phone.advanceTo("2027-01-15T12:00");
  phone.reboot();
  await phone.advanceTo("2027-01-25T12:00");
  expect(readLoggedTimes()).toEqual(["scheduled 2027-01-25T08:00:00+01:00"]);
});

test("a paused timer stays enabled with one alarm", async () => {
  expect((await pauseUntil("2027-01-25")).enabled).toBe(true);
  expect([...phone.alarms.timesByTimerId.values()]).toEqual([
    phone.getEpochMs("2027-01-25T08:00"),
  ]);
});

test("a pause ends on the local date of a new zone", async () => {
  await pauseUntil("2027-01-25");
  await phone.setZone("Pacific/Auckland");
  await phone.advanceTo("2027-01-25T12:00");
  expect(readLoggedTimes()).toEqual(["scheduled 2027-01-25T08:00:00+13:00"]);
});

test("a skip passes over one in-day repeat", async () => {
  await phone.saveTimer({ schedule: addRepeat(workdays, 1, 2) });
  await skipNext();
  await phone.advanceTo("2027-01-08T12:00");
  expect(readLoggedTimes()).toEqual(["scheduled 2027-01-08T08:01:00+01:00"]);
});

test("a skipped time stays skipped after travel to the west", async () => {
  await skipNext();
  await phone.advanceTo("2027-01-08T08:30");
  await phone.setZone("Europe/London");
  await phone.advanceTo("2027-01-08T12:00");
  expect(readLoggedTimes()).toEqual([]);
});

test("resuming restores the next fire time", async () => {
  await pauseUntil("2027-01-25");
  expect((await phone.getEngine().resumeTimer(TIMER_ID)).nextFireAt).toBe(
    "2027-01-08T08:00:00+01:00"
  );
});

test.each([
  ["a skip", skipNext],
  ["a pause", () => pauseUntil("2027-01-25")],
])(
  "%s that would leave no upcoming time is refused",
  async (_name, passOver) => {
    await phone.saveTimer({
      schedule: buildOnceSchedule("2027-01-09", "08:00"),
    });
    await expect(passOver()).rejects.toThrow("no upcoming time");
  }
);

test.each([
  [
    "changing the schedule",
    () => phone.saveTimer({ schedule: buildWeeklySchedule("09:00") }),
  ],
  [
    "switching the timer off",
    () => phone.getEngine().setTimerEnabled(TIMER_ID, false),
  ],
])("%s clears the pause", async (_name, changeTimer) => {
  await pauseUntil("2027-01-25");
  expect((await changeTimer()).pausedUntil).toBeNull();
});

test("renaming keeps the pause", async () => {
  await pauseUntil("2027-01-25");
  expect(
    (await phone.saveTimer({ schedule: workdays, name: "Work" })).nextFireAt
  ).toBe("2027-01-25T08:00:00+01:00");
});
