import { MAX_MISSED_COUNT } from "@/constants/limits";
import { RETRY_DELAY_MS } from "@test/fakes/fake-alarms";
import {
  addRepeat,
  buildOnceSchedule,
  buildTask,
  buildWeeklySchedule,
  TIMER_ID,
} from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

const getRunCount = () => phone.getNotifications("reminders").length;

async function deliverAlarmLate(localDateTime) {
  phone.alarms.removeAll();
  await phone.advanceTo(localDateTime);
  phone.alarms.fireAlarm(TIMER_ID);
  await phone.settle();
}

describe("an alarm on time", () => {
  test("runs the timer from a dead process", async () => {
    await phone.saveTimer();
    phone.killProcess();
    await phone.advanceTo("2027-01-08T08:00");
    expect(phone.readRunLog()).toMatchObject([
      {
        kind: "scheduled",
        firedAt: "2027-01-08T08:00:00+01:00",
        results: [{ status: "ok" }],
      },
    ]);
  });

  test("leaves one alarm, at the next fire time", async () => {
    await phone.saveTimer();
    await phone.advanceTo("2027-01-08T08:00");
    expect([...phone.alarms.timesByTimerId]).toEqual([
      [TIMER_ID, phone.getEpochMs("2027-01-09T08:00")],
    ]);
  });

  test("leaves no timeout or retry alarm beside that alarm", async () => {
    await phone.saveTimer();
    await phone.advanceTo("2027-01-08T08:00");
    expect(phone.clock.getTimeoutCount()).toBe(1);
  });

  test("starts timers that are due together in order of creation", async () => {
    for (const title of ["C", "A", "B"]) {
      await phone.saveTimer({
        id: title,
        tasks: [buildTask("notification", { title })],
      });
    }
    await phone.advanceTo("2027-01-08T08:00");
    expect(
      phone.getNotifications("reminders").map(({ title }) => title)
    ).toEqual(["C", "A", "B"]);
  });
});

describe("a wrong alarm", () => {
  test("runs nothing when it is early, and is set again", async () => {
    await phone.saveTimer();
    phone.alarms.fireAlarm(TIMER_ID);
    await phone.settle();
    expect(getRunCount()).toBe(0);
    expect(phone.alarms.timesByTimerId.get(TIMER_ID)).toBe(
      phone.getEpochMs("2027-01-08T08:00")
    );
  });

  test("runs nothing when it is a duplicate", async () => {
    await phone.saveTimer();
    await phone.advanceTo("2027-01-08T08:00");
    phone.alarms.fireAlarm(TIMER_ID);
    await phone.settle();
    expect(getRunCount()).toBe(1);
  });

  test("runs nothing when its timer is disabled", async () => {
    await phone.saveTimer();
    await phone.getEngine().setTimerEnabled(TIMER_ID, false);
    await deliverAlarmLate("2027-01-08T08:00");
    expect(phone.readRunLog()).toEqual([]);
  });
});

describe("a late alarm", () => {
  test("runs at 15 minutes, and records its start", async () => {
    await phone.saveTimer();
    await deliverAlarmLate("2027-01-08T08:15");
    expect(phone.readRunLog()).toMatchObject([
      { kind: "scheduled", startedAt: "2027-01-08T08:15:00+01:00" },
    ]);
  });

  test("is missed at 16 minutes", async () => {
    await phone.saveTimer();
    await deliverAlarmLate("2027-01-08T08:16");
    expect(phone.readRunLog()).toMatchObject([
      { kind: "missed", missedCount: 1, missedReason: "notWoken" },
    ]);
  });

  test("runs only the latest due time, and logs the others as one entry", async () => {
    await phone.saveTimer({
      schedule: addRepeat(buildWeeklySchedule("08:00"), 5, 12),
    });
    await deliverAlarmLate("2027-01-08T08:31");
    expect(phone.readRunLog()).toMatchObject([
      { kind: "scheduled", firedAt: "2027-01-08T08:30:00+01:00" },
      { kind: "missed", firedAt: "2027-01-08T08:00:00+01:00", missedCount: 6 },
    ]);
  });

  test("stops counting missed times after a clock jump of decades", async () => {
    await phone.saveTimer({
      schedule: addRepeat(buildWeeklySchedule("08:00"), 1, 600),
    });
    await phone.setLocalTime("2077-01-08T07:00");
    expect(phone.readRunLog()).toMatchObject([
      { missedCount: MAX_MISSED_COUNT },
    ]);
  });
});

describe("a phone that was off", () => {
  async function powerOffUntil(localDateTime) {
    phone.powerOff();
    await phone.advanceTo(localDateTime);
    phone.powerOn();
    await phone.settle();
  }

  test("does not catch up, even a minute later", async () => {
    await phone.saveTimer();
    await powerOffUntil("2027-01-08T08:01");
    expect(phone.readRunLog()).toMatchObject([
      { kind: "missed", missedReason: "deviceOff" },
    ]);
  });

  test("notifies once for several missed times", async () => {
    await phone.saveTimer();
    await powerOffUntil("2027-01-10T12:00");
    expect(phone.getNotifications("problems")).toMatchObject([
      {
        title: "Morning was missed",
        body: "Missed 3 times. The phone was off.",
        target: { type: "runLog" },
      },
    ]);
  });

  test("fires again at the next time", async () => {
    await phone.saveTimer();
    await powerOffUntil("2027-01-08T12:00");
    await phone.advanceTo("2027-01-09T08:00");
    expect(getRunCount()).toBe(1);
  });

  test("disables a Once timer that it missed", async () => {
    await phone.saveTimer({
      schedule: buildOnceSchedule("2027-01-08", "08:00"),
    });
    await powerOffUntil("2027-01-08T12:00");
    expect(phone.readTimer()).toMatchObject({
      enabled: false,
      lastRun: { outcome: "missed" },
    });
  });
});

test("a Once timer with in-day repeat disables itself after its last repeat", async () => {
  await phone.saveTimer({
    schedule: addRepeat(buildOnceSchedule("2027-01-08", "08:00"), 30, 2),
  });
  await phone.advanceTo("2027-01-08T08:00");
  expect(phone.readTimer().enabled).toBe(true);
  await phone.advanceTo("2027-01-08T08:30");
  expect(phone.readTimer().enabled).toBe(false);
});

describe("while exact alarms are refused", () => {
  beforeEach(async () => {
    phone.setPermission("exactAlarms", "denied");
    await phone.saveTimer();
  });

  test("a timer still saves", () => {
    expect(phone.readTimer().enabled).toBe(true);
  });

  test("a step runs, logs and notifies nothing", async () => {
    await phone.advanceTo("2027-01-08T08:05");
    await phone.getEngine().dispatchDueTimers();
    await phone.settle();
    expect([...phone.readRunLog(), ...phone.notifier.notifications]).toEqual(
      []
    );
  });

  test("the grant logs what was missed", async () => {
    await phone.advanceTo("2027-01-08T09:00");
    phone.setPermission("exactAlarms", "granted");
    await phone.settle();
    expect(phone.readRunLog()).toMatchObject([{ kind: "missed" }]);
  });
});

describe.each(["unreadableKeys", "unwritableKeys"])(
  "a step with timers in %s",
  (failingKeys) => {
    beforeEach(async () => {
      await phone.saveTimer();
      phone.killProcess();
      phone.store[failingKeys].add("timers");
      await phone.advanceTo("2027-01-08T08:00");
    });

    test("runs no task", () => {
      expect(getRunCount()).toBe(0);
    });

    test("notifies once across retries and processes", async () => {
      await phone.advanceBy(RETRY_DELAY_MS);
      phone.killProcess();
      await phone.advanceBy(RETRY_DELAY_MS);
      expect(phone.getNotifications("problems")).toHaveLength(1);
    });

    test("withdraws its notification after a step succeeds", async () => {
      phone.store[failingKeys].clear();
      await phone.advanceBy(RETRY_DELAY_MS);
      expect(
        await phone.notifier.isShown(phone.getNotifications("problems")[0].id)
      ).toBe(false);
    });

    test("is retried 5 minutes later", async () => {
      phone.store[failingKeys].clear();
      await phone.advanceBy(RETRY_DELAY_MS);
      expect(getRunCount()).toBe(1);
    });
  }
);

test("a step that is killed before its write is retried", async () => {
  await phone.saveTimer();
  const unsubscribe = phone.onCall(
    (name) => name === "store.set" && phone.killProcess()
  );
  await phone.advanceTo("2027-01-08T08:00");
  unsubscribe();
  await phone.advanceBy(RETRY_DELAY_MS);
  expect(phone.readRunLog()).toMatchObject([
    { startedAt: "2027-01-08T08:05:00+01:00", results: [{ status: "ok" }] },
  ]);
});

test("alarms that arrive together share one step", async () => {
  await phone.saveTimer();
  const { stepCount } = phone.getEngine().state;
  const previousStepCount = stepCount.getState();
  for (let index = 0; index < 10; index++) phone.sendBroadcast();
  await phone.settle();
  expect(stepCount.getState()).toBe(previousStepCount + 1);
});

test("a killed step is retried although its broadcast raced the retry's cancellation", async () => {
  const unsubscribe = phone.onCall((name, phase) => {
    if (name !== "alarms.cancelRetry") return;
    if (phase === "call") phone.alarms.fireAlarm(TIMER_ID);
    else phone.killProcess();
  });
  await phone.saveTimer();
  unsubscribe();
  await phone.advanceTo("2027-01-08T08:00");
  expect(getRunCount()).toBe(1);
});

test("a step that fails when the app opens sets the retry alarm", async () => {
  await phone.saveTimer();
  jest.spyOn(phone.alarms, "set").mockRejectedValueOnce(new Error("refused"));
  phone.openApp();
  await phone.settle();
  expect(phone.alarms.hasRetryAlarm()).toBe(true);
});

test("the end of a run leaves the retry alarm of a step that failed meanwhile", async () => {
  phone.sms.getPartResult = () => new Promise(() => {});
  await phone.saveTimer({ tasks: [buildTask("groupSms")] });
  await phone.advanceTo("2027-01-08T08:00");
  jest.spyOn(phone.alarms, "set").mockRejectedValueOnce(new Error("refused"));
  phone.sendBroadcast();
  await phone.advanceTo("2027-01-08T08:01");
  expect(phone.alarms.hasRetryAlarm()).toBe(true);
});

describe("a due time whose alarm has not arrived yet", () => {
  beforeEach(async () => {
    await phone.saveTimer();
    phone.alarms.removeAll();
    await phone.advanceTo("2027-01-08T08:00");
  });

  test.each([
    [
      "a change of schedule",
      () => phone.saveTimer({ schedule: buildWeeklySchedule("08:00", [5, 6]) }),
    ],
    ["a skip", () => phone.getEngine().skipNextFire(TIMER_ID)],
    ["a resume", () => phone.getEngine().resumeTimer(TIMER_ID)],
  ])("runs before %s", async (_name, changeTimer) => {
    await changeTimer();
    await phone.settle();
    expect(getRunCount()).toBe(1);
  });

  test.each([
    ["disabled", () => phone.getEngine().setTimerEnabled(TIMER_ID, false)],
    ["deleted", () => phone.getEngine().deleteTimer(TIMER_ID)],
  ])("does not run when its timer is %s", async (_name, stopTimer) => {
    await stopTimer();
    await phone.settle();
    expect(phone.readRunLog()).toEqual([]);
  });
});

test("30 timers that are due together take no more writes than 3", async () => {
  async function countWrites(timerCount) {
    phone = createTestPhone();
    const tasks = [
      buildTask("notification"),
      buildTask("groupSms"),
      buildTask("soundProfile"),
    ];
    for (let index = 0; index < timerCount; index++)
      await phone.saveTimer({ id: `timer-${index}`, tasks });
    const setValue = jest.spyOn(phone.store, "set");
    await phone.advanceTo("2027-01-08T08:00");
    return setValue.mock.calls.length;
  }
  expect(await countWrites(30)).toBe(await countWrites(3));
});
