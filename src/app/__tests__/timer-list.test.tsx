import { screen } from "@testing-library/react-native";
import {
  buildCountdownSchedule,
  buildOnceSchedule,
  buildTask,
  buildWeeklySchedule,
} from "@test/support/builders";
import {
  advanceBy,
  advanceTo,
  getTimerRow,
  pressControls,
  renderApp,
  runAndSettle,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

describe("loading", () => {
  beforeEach(async () => {
    await phone.saveTimer();
    phone.killProcess();
  });

  test("shows a placeholder until the timers are read", async () => {
    phone.store.get = () => new Promise(() => {});
    await renderApp(phone);
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("shows Retry instead of the empty state after a read error", async () => {
    phone.store.unreadableKeys.add("timers");
    await renderApp(phone);
    expect(screen.queryByText("No timers yet")).toBeNull();

    phone.store.unreadableKeys.clear();
    await pressControls("Retry");
    expect(getTimerRow()).toBeOnTheScreen();
  });

  test("tells the user of damaged data until the notice is dismissed", async () => {
    phone.store.values.set("timers", "{");
    await renderApp(phone);
    expect(screen.getByText("Some saved data was damaged")).toBeOnTheScreen();
    await pressControls("Dismiss");
    expect(screen.queryByText("Some saved data was damaged")).toBeNull();
  });
});

describe("a row", () => {
  test("shows the name, next fire time, summary and task count", async () => {
    await phone.saveTimer({
      schedule: buildWeeklySchedule("08:00", [1, 2, 3, 4, 5]),
    });
    await renderApp(phone);
    expect(getTimerRow()).toHaveTextContent(
      /^Morning08:00TodayMon–Fri 08:00.*1 task$/
    );
  });

  test("reads Disabled after its switch is turned off", async () => {
    await phone.saveTimer();
    await renderApp(phone);
    await pressControls("Morning");
    expect(getTimerRow()).toHaveTextContent(/Disabled/);
  });

  test("keeps its switch on and shows the error when the write fails", async () => {
    await phone.saveTimer();
    await renderApp(phone);
    phone.store.unwritableKeys.add("timers");
    await pressControls("Morning");
    expect(screen.getByRole("switch")).toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  test.each([
    [{ tasks: [] }, /^Add a task to switch/],
    [
      { schedule: buildOnceSchedule("2027-01-08", "08:00") },
      /time has passed. Choose a new one/,
    ],
  ])(
    "that cannot be switched on opens the editor with the reason (%#)",
    async (overrides, expectedReason) => {
      await phone.saveTimer(overrides);
      await phone.advanceTo("2027-01-08T09:00");
      await renderApp(phone);
      await pressControls("Morning");
      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    }
  );

  test("shows its last result after the entry has left the log", async () => {
    await phone.saveTimer({ tasks: [buildTask("appControl")] });
    await phone.advanceTo("2027-01-09T07:00");
    await phone.getEngine().clearRunLog();
    await renderApp(phone);
    expect(getTimerRow()).toHaveTextContent(/Failed yesterday/);
  });

  test("promises no fire time while exact alarms are refused", async () => {
    phone.setPermission("exactAlarms", "denied");
    await phone.saveTimer();
    await renderApp(phone);
    expect(getTimerRow()).toHaveTextContent(/Needs exact alarms/);
    expect(screen.queryByText(/Today|Next:/)).toBeNull();
  });

  test.each(["America/Los_Angeles", "Pacific/Auckland"])(
    "shows a Once timer's own date in %s",
    async (zoneName) => {
      await phone.saveTimer({
        schedule: buildOnceSchedule("2027-02-01", "00:30"),
      });
      await renderApp(phone);
      await runAndSettle(() => phone.setZone(zoneName));
      expect(getTimerRow()).toHaveTextContent(/00:30Mon 1 FebMon 1 Feb 00:30/);
    }
  );
});

test("the header counts down to the next timer", async () => {
  await phone.saveTimer();
  await renderApp(phone);
  await advanceTo(phone, "2027-01-08T07:55");
  expect(screen.getByText("Next: Morning in 5 min")).toBeOnTheScreen();
});

describe("the permission banner", () => {
  test.each(["exactAlarms", "notifications"])(
    "appears without %s, and links to Permissions",
    async (name) => {
      phone.setPermission(name, "denied");
      await renderApp(phone);
      await pressControls("1 permission is missing");
      expect(screen.getByText("Firing on time")).toBeOnTheScreen();
    }
  );

  test("appears for a task's permission only while its timer is enabled", async () => {
    phone.setPermission("sms", "denied");
    await phone.saveTimer({ tasks: [buildTask("groupSms")] });
    await renderApp(phone);
    expect(screen.getByText("1 permission is missing")).toBeOnTheScreen();
    await pressControls("Morning");
    expect(screen.queryByText("1 permission is missing")).toBeNull();
  });
});

test.each(["Daily reminder", "Quiet at night", "Bright mornings"])(
  "the template %s is stored only at Save",
  async (name) => {
    await renderApp(phone);
    await pressControls(name);
    expect(phone.readTimers()).toEqual([]);
    await pressControls("Save");
    expect(phone.readTimers()).toMatchObject([{ name, enabled: true }]);
  }
);

describe("a running countdown", () => {
  beforeEach(() =>
    phone.saveTimer({ name: "Tea", schedule: buildCountdownSchedule(240) })
  );

  test("has its bar below that of one that ends sooner", async () => {
    await phone.saveTimer({
      id: "eggs",
      name: "Eggs",
      schedule: buildCountdownSchedule(120),
    });
    await renderApp(phone);
    await advanceBy(phone, 1000);
    expect(
      screen.getAllByText(/^0[13]:59$/).map(({ props }) => props.children[0])
    ).toEqual(["01:59", "03:59"]);
  });

  test("opens a full view that closes at zero", async () => {
    await renderApp(phone);
    await pressControls("04:00");
    expect(screen.getByText("Ends at 07:22")).toBeOnTheScreen();
    await advanceTo(phone, "2027-01-08T07:22");
    expect(getTimerRow("Tea")).toHaveTextContent(/Disabled/);
  });

  test("runs no task after Cancel", async () => {
    await renderApp(phone);
    await pressControls("Cancel");
    await advanceTo(phone, "2027-01-08T07:30");
    expect(phone.readRunLog()).toEqual([]);
  });
});

test("a waiting countdown gets its bar at its start", async () => {
  await phone.saveTimer({
    schedule: buildCountdownSchedule(240, "2027-01-08", "07:20"),
  });
  await renderApp(phone);
  expect(screen.queryByText("Cancel")).toBeNull();
  await advanceTo(phone, "2027-01-08T07:20");
  expect(screen.getByText("04:00")).toBeOnTheScreen();
});

test("a playing ringtone can be stopped from the list", async () => {
  await phone.saveTimer({ tasks: [buildTask("ringtone")] });
  await renderApp(phone);
  await advanceTo(phone, "2027-01-08T08:00");
  await pressControls("Stop");
  expect(phone.audioPlayer.playbacks).toMatchObject([{ isPlaying: false }]);
});

test("at 400 timers, New timer states the limit instead of opening the editor", async () => {
  await phone.saveTimer();
  phone.storeTimerCopies(400);
  await renderApp(phone);
  await pressControls("New timer");
  expect(screen.getByText(/^You have 400 timers/)).toBeOnTheScreen();
});

test("the newest timer is listed first", async () => {
  await phone.saveTimer();
  await phone.saveTimer({ id: "timer-2", name: "Evening" });
  await renderApp(phone);
  expect(screen.getAllByRole("switch")[0]).toHaveAccessibleName("Evening");
});
