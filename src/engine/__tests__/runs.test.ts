import { MINUTE_MS } from "@/constants/time";
import { RETRY_DELAY_MS } from "@test/fakes/fake-alarms";
import {
  addRepeat,
  buildTask,
  buildWeeklySchedule,
  TIMER_ID,
} from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

const longRingtone = buildTask("ringtone", { playSeconds: 600 });
const secondRingtone = buildTask(
  "ringtone",
  { uri: "content://ringtones/2" },
  "task-second"
);
/** Stays active for 10 minutes, while the second ringtone waits for the first. */
const slowTasks = [
  buildTask("groupSms"),
  longRingtone,
  secondRingtone,
  buildTask("notification"),
];

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

async function startRun(tasks, overrides) {
  await phone.saveTimer({ tasks, ...overrides });
  await phone.advanceTo("2027-01-08T08:00");
}

const readStatuses = (entryIndex = 0) =>
  phone.readRunLog()[entryIndex].results.map(({ status }) => status);

describe("a run in progress", () => {
  beforeEach(() => startRun(slowTasks));

  test("has logged the results so far", () => {
    expect(readStatuses()).toEqual(["ok", "ok", "pending", "pending"]);
  });

  test("already has the next alarm", () => {
    expect(phone.alarms.timesByTimerId.get(TIMER_ID)).toBe(
      phone.getEpochMs("2027-01-09T08:00")
    );
  });

  test("is not mistaken for an interrupted one by another step", async () => {
    phone.sendBroadcast();
    await phone.advanceTo("2027-01-08T08:15");
    expect(readStatuses()).toEqual(["ok", "ok", "ok", "ok"]);
  });

  test("keeps both its own changes and an edit saved meanwhile", async () => {
    await phone.saveTimer({ tasks: slowTasks, name: "Renamed" });
    await phone.advanceTo("2027-01-08T08:15");
    expect(phone.readTimer()).toMatchObject({
      name: "Renamed",
      lastFiredAt: "2027-01-08T08:00:00+01:00",
      lastRun: { outcome: "ok" },
    });
  });

  describe.each([
    ["disabled", (engine) => engine.setTimerEnabled(TIMER_ID, false)],
    ["saved without tasks", () => phone.saveTimer({ tasks: [] })],
    ["deleted", (engine) => engine.deleteTimer(TIMER_ID)],
  ])("whose timer is %s", (_name, stopTimer) => {
    beforeEach(async () => {
      await stopTimer(phone.getEngine());
      await phone.settle();
    });

    test("stops its sound", () => {
      expect(phone.audioPlayer.getPlayingUris()).toEqual([]);
    });

    test("skips its remaining tasks", () => {
      expect(readStatuses()).toEqual(["ok", "ok", "skipped", "skipped"]);
    });
  });

  describe("whose process is killed", () => {
    beforeEach(async () => {
      phone.killProcess();
      await phone.advanceBy(RETRY_DELAY_MS);
    });

    test("does not repeat its text", () => {
      expect(phone.sms.submittedMessages).toHaveLength(1);
    });

    test("logs its unfinished tasks as interrupted", () => {
      const interrupted = {
        status: "failed",
        message: expect.stringMatching(/^Interrupted/),
      };
      expect(phone.readRunLog()).toMatchObject([
        {
          results: [
            { status: "ok" },
            { status: "ok" },
            interrupted,
            interrupted,
          ],
        },
      ]);
    });

    test("is notified once", () => {
      expect(phone.getNotifications("problems")).toMatchObject([
        { title: "Morning had a problem" },
      ]);
    });
  });
});

test("a run killed between the timer's write and its log entry is still logged", async () => {
  await phone.saveTimer();
  const unsubscribe = phone.onCall(
    (name, phase) =>
      name === "store.set" && phase === "return" && phone.killProcess()
  );
  await phone.advanceTo("2027-01-08T08:00");
  unsubscribe();
  await phone.advanceBy(RETRY_DELAY_MS);
  expect(readStatuses()).toEqual(["failed"]);
});

test("a fire time during the timer's previous run is logged as skipped", async () => {
  await startRun(slowTasks, {
    schedule: addRepeat(buildWeeklySchedule("08:00"), 1, 2),
  });
  await phone.advanceBy(MINUTE_MS);
  expect(readStatuses()).toEqual(["skipped", "skipped", "skipped", "skipped"]);
});

test("timers that are due together do not wait for each other", async () => {
  await phone.saveTimer({ id: "slow", tasks: [longRingtone, secondRingtone] });
  await startRun([buildTask("notification")]);
  expect(phone.getNotifications("reminders")).toHaveLength(1);
});

test("a run with two failures posts one notification that opens the log", async () => {
  phone.setPermission("sms", "denied");
  await startRun([buildTask("groupSms"), buildTask("appControl")]);
  expect(phone.getNotifications("problems")).toMatchObject([
    {
      body: "Group text failed. Permission to send texts is off.",
      target: { type: "runLog" },
    },
  ]);
});

test("the engine is not idle until the sound has ended", async () => {
  await startRun([longRingtone]);
  const onIdle = jest.fn();
  phone.getEngine().waitUntilIdle().then(onIdle);
  await phone.advanceTo("2027-01-08T08:09");
  expect(onIdle).not.toHaveBeenCalled();
  await phone.advanceTo("2027-01-08T08:10");
  expect(onIdle).toHaveBeenCalled();
});

describe("Run now", () => {
  beforeEach(() => phone.saveTimer());

  test("is logged as a manual run", async () => {
    await phone.getEngine().runTimerNow(TIMER_ID);
    expect(phone.readRunLog()).toMatchObject([
      { kind: "manual", results: [{ status: "ok" }] },
    ]);
  });

  test("leaves the schedule alone", async () => {
    await phone.getEngine().runTimerNow(TIMER_ID);
    expect(phone.readTimer()).toMatchObject({
      nextFireAt: "2027-01-08T08:00:00+01:00",
      lastFiredAt: null,
    });
  });

  test("starts the foreground service", async () => {
    const start = jest.spyOn(phone.foregroundService, "start");
    await phone.getEngine().runTimerNow(TIMER_ID);
    expect(start).toHaveBeenCalled();
  });

  test("works while exact alarms are refused", async () => {
    phone.setPermission("exactAlarms", "denied");
    await phone.getEngine().runTimerNow(TIMER_ID);
    expect(phone.readTimer().lastRun.outcome).toBe("ok");
  });
});

test("Test reports its result and writes no log entry", async () => {
  const onResult = jest.fn();
  await phone.getEngine().testTask({
    task: buildTask("notification"),
    timerName: "Morning",
    onResult,
  }).completion;
  expect(onResult).toHaveBeenCalledWith({ status: "ok", message: "Posted" });
  expect(phone.readRunLog()).toEqual([]);
});

test("a miss that is notified slowly does not replace the result of a later run", async () => {
  await phone.saveTimer({ tasks: [buildTask("brightness")] });
  phone.notifier.post = () =>
    new Promise((resolve) => phone.clock.setTimeout(resolve, 50));
  await phone.setLocalTime("2027-01-11T08:00");
  await phone.advanceBy(MINUTE_MS);
  expect(phone.readTimer().lastRun.outcome).toBe("ok");
});
