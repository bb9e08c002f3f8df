import { fireEvent, screen } from "@testing-library/react-native";
import { buildTask, buildWeeklySchedule } from "@test/support/builders";
import {
  addMessageTask,
  advanceBy,
  advanceTo,
  getPreviewTimes,
  getTimerRow,
  openNewTimer,
  pickValue,
  pressControls,
  renderApp,
  runAndSettle,
  typeText,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone({ now: "2027-01-08T07:18" });
});

test("1. a fresh install shows No timers yet and Create", async () => {
  await renderApp(phone);
  expect(screen.getByText("No timers yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create" })).toBeOnTheScreen();
});

test("2. a Once timer posts its notification, logs ok and disables itself", async () => {
  await openNewTimer(phone);
  await pressControls("Once");
  await pickValue(phone, "Time", "07:20");
  await addMessageTask("Notification", "Stand up");
  await pressControls("Save");
  await advanceTo(phone, "2027-01-08T07:20");

  expect(phone.notifier.notifications).toMatchObject([{ title: "Stand up" }]);
  expect(getTimerRow()).toHaveTextContent(/Disabled/);
  await pressControls("Run log");
  expect(screen.getByLabelText("Notification, ok: Posted")).toBeOnTheScreen();
});

test("3. on a Saturday, Mon–Fri 08:00 previews next Monday to Friday", async () => {
  phone = createTestPhone({ now: "2027-01-09T12:00" });
  await openNewTimer(phone);
  await pressControls("Weekly", "Saturday", "Sunday");
  await pickValue(phone, "Time", "08:00");
  expect(getPreviewTimes()).toEqual([
    "Mon 11 Jan 08:00",
    "Tue 12 Jan 08:00",
    "Wed 13 Jan 08:00",
    "Thu 14 Jan 08:00",
    "Fri 15 Jan 08:00",
  ]);
});

test("4. every 3 days from today, after 08:00, fires first in 3 days", async () => {
  phone = createTestPhone({ now: "2027-01-08T09:00" });
  await openNewTimer(phone);
  await pressControls("Every N days");
  await typeText("Every (days)", "3");
  await pickValue(phone, "Time", "08:00");
  expect(getPreviewTimes()[0]).toBe("Mon 11 Jan 08:00");
});

test("5. 31 April previews No upcoming times and cannot be saved", async () => {
  await openNewTimer(phone);
  await pressControls("Yearly by month", "April", "31", "Save");
  expect(screen.getByText("No upcoming times")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent(
    /None of these months has that day/
  );
  expect(phone.readTimers()).toEqual([]);
});

test("6. the last Friday of every month previews each final Friday", async () => {
  await openNewTimer(phone);
  await pressControls(
    "Yearly by month",
    "Every month",
    "Weeks",
    "Last",
    "Friday"
  );
  expect(getPreviewTimes()).toEqual([
    "Fri 29 Jan 08:00",
    "Fri 26 Feb 08:00",
    "Fri 26 Mar 08:00",
    "Fri 30 Apr 08:00",
    "Fri 28 May 08:00",
  ]);
});

test("7. every 30 minutes from 09:00 to 11:00 previews 5 times a day", async () => {
  await openNewTimer(phone);
  await pickValue(phone, "Time", "09:00");
  await pressControls("Repeat during the day");
  await typeText("Every (min)", "30");
  await pickValue(phone, "Until", "11:00");
  expect(getPreviewTimes()).toEqual([
    "Today 09:00",
    "Today 09:30",
    "Today 10:00",
    "Today 10:30",
    "Today 11:00",
  ]);
  expect(screen.getByText(/^5 times a day/)).toBeOnTheScreen();
});

test("8. a 10-second countdown counts down and vibrates three times at zero", async () => {
  await openNewTimer(phone);
  await pressControls("Countdown");
  await typeText("Minutes", "0");
  await typeText("Seconds", "10");
  await pressControls("Add task", "Vibrate");
  await typeText("Count (times)", "3");
  await typeText("Duration (ms)", "200");
  await typeText("Interval (ms)", "300");
  await pressControls("Done", "Save");

  expect(screen.getByText("00:10")).toBeOnTheScreen();
  await advanceBy(phone, 9000);
  expect(screen.getByText("00:01")).toBeOnTheScreen();
  expect(phone.device.vibrationPatterns).toEqual([]);
  await advanceBy(phone, 1000);
  expect(phone.device.vibrationPatterns).toEqual([
    [0, 200, 300, 200, 300, 200],
  ]);
});

test("9. a group text without permission fails, and the later dialog still shows", async () => {
  phone.setPermission("sms", "denied");
  await openNewTimer(phone);
  await pressControls("Add task", "Group text");
  await typeText("Phone number", "202 555 0101, 202 555 0102");
  await typeText("Message", "Good morning");
  await pressControls("Done");
  await addMessageTask("Dialog", "Still here");
  await pressControls("Save");
  await advanceTo(phone, "2027-01-08T08:00");

  expect(screen.getByText("Still here")).toBeOnTheScreen();
  await pressControls("OK", "Run log");
  expect(
    screen.getByLabelText(
      "Group text, failed: Permission to send texts is off."
    )
  ).toBeOnTheScreen();
});

test("10. after a reboot, a weekly timer keeps its next fire time and fires on time", async () => {
  const { nextFireAt } = await phone.saveTimer({
    schedule: buildWeeklySchedule("08:00", [1]),
    tasks: [buildTask("dialog")],
  });
  phone.reboot();
  await phone.settle();
  expect(phone.readTimer().nextFireAt).toBe(nextFireAt);

  await phone.advanceTo("2027-01-11T09:00");
  await renderApp(phone);
  expect(screen.getByText("Time for your tablets")).toBeOnTheScreen();
  expect(phone.readRunLog()).toMatchObject([{ startedAt: nextFireAt }]);
});

test("11. a deleted timer leaves the list and does not fire", async () => {
  await phone.saveTimer();
  await renderApp(phone);
  await runAndSettle(() => fireEvent(getTimerRow(), "longPress"));
  await pressControls("Delete", "Delete");
  expect(phone.alarms.timesByTimerId.size).toBe(0);
  await advanceTo(phone, "2027-01-08T08:05");

  expect(screen.getByText("No timers yet")).toBeOnTheScreen();
  expect(phone.notifier.notifications).toEqual([]);
});
