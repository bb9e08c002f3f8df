import { MAX_TASK_COUNT, MAX_TIMER_COUNT } from "@/constants/limits";
import {
  buildOnceSchedule,
  buildTask,
  buildWeeklySchedule,
  TIMER_ID,
} from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";
import { EditRequiredError } from "../timers/enable-timer";

const once = buildOnceSchedule("2027-01-08", "08:00");

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

function buildDialogTasks(taskCount, body = "") {
  return Array.from({ length: taskCount }, (_, index) =>
    buildTask("dialog", { body }, `task-${index}`)
  );
}

describe("enabling", () => {
  test("a timer without a task saves as disabled", async () => {
    expect(await phone.saveTimer({ tasks: [] })).toMatchObject({
      enabled: false,
      nextFireAt: null,
    });
  });

  test("a first task enables the timer", async () => {
    await phone.saveTimer({ tasks: [] });
    expect((await phone.saveTimer()).enabled).toBe(true);
  });

  test("removing the last task cancels the alarm", async () => {
    await phone.saveTimer();
    await phone.saveTimer({ tasks: [] });
    expect(phone.alarms.timesByTimerId.size).toBe(0);
  });

  test.each([
    [
      "a changed schedule enables a disabled timer",
      { schedule: buildWeeklySchedule("09:00") },
      true,
    ],
    ["a changed name leaves a timer disabled", { name: "Renamed" }, false],
  ])("%s", async (_name, changes, expectedEnabled) => {
    await phone.saveTimer();
    await phone.getEngine().setTimerEnabled(TIMER_ID, false);
    expect((await phone.saveTimer(changes)).enabled).toBe(expectedEnabled);
  });

  test.each([
    ["no task", { tasks: [] }],
    ["no upcoming time", { schedule: once }],
  ])(
    "a timer with %s needs an edit before it is switched on",
    async (_name, overrides) => {
      await phone.saveTimer(overrides);
      await phone.advanceTo("2027-01-08T09:00");
      await expect(
        phone.getEngine().setTimerEnabled(TIMER_ID, true)
      ).rejects.toThrow(EditRequiredError);
    }
  );
});

describe("validation", () => {
  test("a Once date in the past is refused", async () => {
    await expect(
      phone.saveTimer({ schedule: buildOnceSchedule("2027-01-07", "08:00") })
    ).rejects.toThrow("This date has passed");
  });

  test("a Once timer that has fired can still be renamed", async () => {
    await phone.saveTimer({ schedule: once });
    await phone.advanceTo("2027-01-08T09:00");
    expect((await phone.saveTimer({ schedule: once, name: "Done" })).name).toBe(
      "Done"
    );
  });

  test("spaces around the name are dropped", async () => {
    expect((await phone.saveTimer({ name: "  Tea " })).name).toBe("Tea");
  });

  test("a name of invisible characters is refused", async () => {
    await expect(phone.saveTimer({ name: "\u200b " })).rejects.toThrow(
      "Give the timer a name"
    );
  });

  test("an emoji counts as one character", async () => {
    const name = "🍵".repeat(60);
    expect((await phone.saveTimer({ name })).name).toBe(name);
  });

  test("duplicate names are allowed", async () => {
    await phone.saveTimer({ id: "a" });
    await phone.saveTimer({ id: "b" });
    expect(phone.readTimers().map(({ name }) => name)).toEqual([
      "Morning",
      "Morning",
    ]);
  });
});

describe("limits", () => {
  const largeTasks = buildDialogTasks(MAX_TASK_COUNT, "я".repeat(1000));

  test("a 21st task is refused", async () => {
    await expect(
      phone.saveTimer({ tasks: buildDialogTasks(MAX_TASK_COUNT + 1) })
    ).rejects.toThrow("20 tasks at most");
  });

  test("a 401st timer is refused", async () => {
    await phone.saveTimer();
    phone.storeTimerCopies(MAX_TIMER_COUNT);
    await expect(phone.saveTimer({ id: "extra" })).rejects.toThrow(
      "You have 400 timers"
    );
  });

  describe("past 1.5 MB", () => {
    beforeEach(async () => {
      await phone.saveTimer({ tasks: largeTasks });
      phone.storeTimerCopies(36);
    });

    test("a new timer is refused", async () => {
      await expect(phone.saveTimer({ id: "extra" })).rejects.toThrow(
        "size limit"
      );
    });

    test("a timer can still be made smaller", async () => {
      expect(
        (await phone.saveTimer({ tasks: largeTasks.slice(1) })).tasks
      ).toHaveLength(19);
    });

    test("the engine still advances the timers", async () => {
      await phone.setLocalTime("2027-01-08T09:00");
      expect(phone.readTimer().nextFireAt).toBe("2027-01-09T08:00:00+01:00");
    });
  });
});

describe("a failed write", () => {
  beforeEach(async () => {
    await phone.saveTimer();
    phone.store.unwritableKeys.add("timers");
  });

  test("leaves the timer as it was", async () => {
    await expect(phone.saveTimer({ name: "Renamed" })).rejects.toThrow(
      "Couldn’t save"
    );
    expect(phone.getEngine().state.timers.getState().items).toMatchObject([
      { name: "Morning" },
    ]);
  });

  test("leaves the alarm of a timer that could not be deleted", async () => {
    await expect(phone.getEngine().deleteTimer(TIMER_ID)).rejects.toThrow(
      "Couldn’t save"
    );
    expect(phone.alarms.timesByTimerId.has(TIMER_ID)).toBe(true);
  });
});

test("a timer fires although the process was killed right after its save was written", async () => {
  const unsubscribe = phone.onCall(
    (name, phase) =>
      name === "store.set" && phase === "return" && phone.killProcess()
  );
  phone.saveTimer();
  await phone.settle();
  unsubscribe();
  await phone.advanceTo("2027-01-08T08:00");
  expect(phone.getNotifications("reminders")).toHaveLength(1);
});
