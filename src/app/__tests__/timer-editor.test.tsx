import { fireEvent, screen } from "@testing-library/react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import {
  addRepeat,
  buildTask,
  buildWeeklySchedule,
} from "@test/support/builders";
import {
  openNewTimer,
  openTimer,
  pickValue,
  pressControls,
  pressBack,
  renderApp,
  runAndSettle,
  typeText,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

describe("fields", () => {
  test("a missing name is refused beside its field", async () => {
    await openNewTimer(phone, "  ");
    await pressControls("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(
      /Give the timer a name/
    );
  });

  test("a name past 60 characters is kept and flagged at once", async () => {
    await openNewTimer(phone, "a".repeat(61));
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("a".repeat(61));
    expect(screen.getByRole("alert")).toHaveTextContent(
      /Shorten this to 60 characters/
    );
  });

  test.each([1, 6, 7])(
    "Thursday stays Thursday when the week starts on weekday %i",
    async (firstWeekday) => {
      phone.calendarSettings.firstWeekday = firstWeekday;
      await openNewTimer(phone);
      await pressControls("Clear", "Thursday", "Save");
      expect(phone.readTimer().weekdays).toEqual([4]);
    }
  );

  test("the weekday chips start on the phone's first day", async () => {
    phone.calendarSettings.firstWeekday = 7;
    await openNewTimer(phone);
    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Sunday");
  });

  test("a stored 00:00 reads 12:00 AM on a 12-hour phone", async () => {
    phone.calendarSettings.uses24HourClock = false;
    await openNewTimer(phone);
    await pickValue(phone, "Time", "00:00");
    expect(screen.getByLabelText("Time, 12:00 AM")).toBeOnTheScreen();
    await pressControls("Save");
    expect(phone.readTimer().time).toBe("00:00");
  });

  test("a mode's fields survive a visit to another mode", async () => {
    await openNewTimer(phone);
    await pressControls("Every N days");
    await typeText("Every (days)", " 14 ");
    await pressControls("Countdown", "Every N days", "Save");
    expect(phone.readTimer().everyNDays).toBe(14);
  });

  test.each([
    [["Once"], "Date", "date"],
    [["Every N days"], "Start date", "startDate"],
    [["Countdown", "Date and time"], "Start date", "date"],
  ])("%p stores the picked date", async (choices, label, field) => {
    await openNewTimer(phone);
    await pressControls(...choices);
    await pickValue(phone, label, "2027-02-01");
    await pressControls("Save");
    expect(phone.readTimer()[field]).toBe("2027-02-01");
  });

  test("a repeat by count is stored without an end time", async () => {
    await openNewTimer(phone);
    await pressControls("Repeat during the day", "4 h", "Count", "Save");
    expect(phone.readTimer()).toMatchObject({
      repeatIntervalMin: 240,
      repeatCount: 3,
      repeatEndTime: null,
    });
  });

  test("a count that passes midnight is flagged before Save", async () => {
    await openNewTimer(phone);
    await pressControls("Repeat during the day", "8 h", "Count");
    expect(screen.getByRole("alert")).toHaveTextContent(
      /The most that fit is 2/
    );
  });

  test("the months that the 31st skips are named", async () => {
    await openNewTimer(phone);
    await pressControls("Yearly by month", "Every month", "31");
    expect(
      screen.getByText(
        "The 31st skips February, April, June, September and November."
      )
    ).toBeOnTheScreen();
  });

  test.each([
    [9, 1],
    [10, 0],
  ])(
    "an interval of %i minutes without the battery exemption gives %i warning",
    async (intervalMin, expectedCount) => {
      phone.setPermission("batteryExemption", "denied");
      await phone.saveTimer({
        schedule: addRepeat(buildWeeklySchedule("08:00"), intervalMin, 3),
      });
      await renderApp(phone);
      await openTimer();
      expect(screen.queryAllByText(/battery exemption/)).toHaveLength(
        expectedCount
      );
    }
  );
});

describe("saving", () => {
  beforeEach(() => openNewTimer(phone));

  test("a timer without a task says that it is disabled", async () => {
    await pressControls("Save");
    expect(
      screen.getByText("Saved as disabled, because it has no task yet.")
    ).toBeOnTheScreen();
  });

  test("a screen opened during the write is closed with the editor", async () => {
    let finishWrite;
    jest
      .spyOn(phone.store, "set")
      .mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    await pressControls("Save", "Add task");
    await runAndSettle(finishWrite);
    expect(screen.getByText("Timers")).toBeOnTheScreen();
  });

  test("a write error keeps the editor open with its edits", async () => {
    phone.store.unwritableKeys.add("timers");
    await pressControls("Save");
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Morning")).toBeOnTheScreen();
  });

  test("Back keeps the edits when the user chooses Keep editing", async () => {
    await pressBack();
    await pressControls("Keep editing");
    expect(screen.getByDisplayValue("Morning")).toBeOnTheScreen();
  });

  test("Back stores nothing when the user chooses Discard", async () => {
    await pressBack();
    await pressControls("Discard");
    expect(screen.getByText("No timers yet")).toBeOnTheScreen();
  });
});

describe("the task list", () => {
  beforeEach(async () => {
    await phone.saveTimer({
      tasks: [buildTask("dialog"), buildTask("wifi"), buildTask("vibrate")],
    });
    await renderApp(phone);
    await openTimer();
  });

  const openTaskMenu = (index) =>
    runAndSettle(() =>
      fireEvent.press(screen.getAllByLabelText("Task actions")[index])
    );

  async function saveAndReadTaskTypes() {
    await pressControls("Save");
    return phone.readTimer().tasks.map(({ type }) => type);
  }

  test("is left without a question when nothing changed", async () => {
    await pressBack();
    expect(screen.getByText("Timers")).toBeOnTheScreen();
  });

  test("is reordered at the end of a drag", async () => {
    fireEvent(screen.UNSAFE_getByType(DraggableFlatList), "dragEnd", {
      from: 0,
      to: 2,
    });
    expect(await saveAndReadTaskTypes()).toEqual(["wifi", "vibrate", "dialog"]);
  });

  test.each([
    ["Move up", 2],
    ["Move down", 1],
  ])("is reordered by %s", async (label, index) => {
    await openTaskMenu(index);
    await pressControls(label);
    expect(await saveAndReadTaskTypes()).toEqual(["dialog", "vibrate", "wifi"]);
  });

  test("withdraws Undo when another screen opens", async () => {
    await openTaskMenu(1);
    await pressControls("Delete", "Add task");
    expect(screen.queryByText("Undo")).toBeNull();
  });

  test("removes a task through the Delete that a swipe reveals", async () => {
    fireEvent(
      screen.UNSAFE_getAllByType(Swipeable)[1],
      "swipeableOpenStartDrag"
    );
    await pressControls("Delete");
    expect(await saveAndReadTaskTypes()).toEqual(["dialog", "vibrate"]);
  });

  test("restores a deleted task at its index through Undo", async () => {
    await openTaskMenu(1);
    await pressControls("Delete", "Undo");
    expect(await saveAndReadTaskTypes()).toEqual(["dialog", "wifi", "vibrate"]);
  });

  test("keeps an edited task at its index", async () => {
    await pressControls("Switch Wi-Fi", "Turn on", "Done", "Save");
    expect(phone.readTimer().tasks[1]).toMatchObject({
      id: "task-wifi",
      params: { on: true },
    });
  });
});

test("at 20 tasks, the limit replaces Add task", async () => {
  await phone.saveTimer({
    tasks: Array.from({ length: 20 }, (_, index) =>
      buildTask("wifi", {}, `task-${index}`)
    ),
  });
  await renderApp(phone);
  await openTimer();
  expect(screen.queryByText("Add task")).toBeNull();
  expect(screen.getByText(/20 tasks at most/)).toBeOnTheScreen();
});
