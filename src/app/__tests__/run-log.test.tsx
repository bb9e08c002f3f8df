import { screen } from "@testing-library/react-native";
import { buildTask, TIMER_ID } from "@test/support/builders";
import {
  advanceTo,
  openTimer,
  pressControls,
  renderApp,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(async () => {
  phone = createTestPhone();
  await phone.saveTimer();
});

async function openLog() {
  await renderApp(phone);
  await pressControls("Run log");
}

test("an empty log fills as a timer fires", async () => {
  await openLog();
  expect(screen.getByText("No runs yet")).toBeOnTheScreen();
  await advanceTo(phone, "2027-01-08T08:00");
  expect(screen.getByText("Posted")).toBeOnTheScreen();
});

test("runs are grouped by day, newest first", async () => {
  await phone.advanceTo("2027-01-10T09:00");
  await openLog();
  expect(
    screen.getAllByRole("heading").map(({ props }) => props.children)
  ).toEqual(["Run log", "Today", "Yesterday", "Friday 8 January"]);
});

test("a missed entry shows its count and reason", async () => {
  phone.powerOff();
  await phone.advanceTo("2027-01-09T09:00");
  phone.powerOn();
  await openLog();
  expect(
    screen.getByText("Missed 2 times. The phone was off.")
  ).toBeOnTheScreen();
});

test("a late run shows its delay", async () => {
  phone.alarms.removeAll();
  await phone.advanceTo("2027-01-08T08:04");
  phone.alarms.fireAlarm(TIMER_ID);
  await openLog();
  expect(screen.getByText("4 min late")).toBeOnTheScreen();
});

test("a run in progress reads Running", async () => {
  phone.sms.getPartResult = () => new Promise(() => {});
  await phone.saveTimer({ tasks: [buildTask("groupSms")] });
  await phone.advanceTo("2027-01-08T08:00");
  await openLog();
  expect(screen.getByText("Running")).toBeOnTheScreen();
});

test("a read error offers Retry", async () => {
  phone.killProcess();
  phone.store.unreadableKeys.add("runLog");
  await openLog();
  phone.store.unreadableKeys.clear();
  await pressControls("Retry");
  expect(screen.getByText("No runs yet")).toBeOnTheScreen();
});

describe("with one ok run and one failed run", () => {
  beforeEach(async () => {
    phone.setPermission("sms", "denied");
    await phone.saveTimer({
      id: "family",
      name: "Family",
      tasks: [buildTask("groupSms")],
    });
    await phone.advanceTo("2027-01-08T08:00");
  });

  const getListedNames = () =>
    screen
      .queryAllByText(/^(Morning|Family)$/)
      .map(({ props }) => props.children);

  test("Problems lists only the failed one", async () => {
    await openLog();
    await pressControls("Problems · 1");
    expect(getListedNames()).toEqual(["Family"]);
  });

  test("the failure links to Permissions", async () => {
    await openLog();
    await pressControls("Open permissions");
    expect(screen.getByText("Needed by Family")).toBeOnTheScreen();
  });

  test("Clear empties the log only after its confirmation", async () => {
    await openLog();
    await pressControls("Clear");
    expect(phone.readRunLog()).toHaveLength(2);
    await pressControls("Clear");
    expect(getListedNames()).toEqual([]);
  });

  test("an editor links to its own timer's runs", async () => {
    await renderApp(phone);
    await openTimer();
    await pressControls("Runs");
    expect(getListedNames()).toEqual(["Morning"]);
  });

  test("the problem notification opens the log from a cold start", async () => {
    phone.killProcess();
    phone.tapNotification(phone.getNotifications("problems")[0]);
    await renderApp(phone);
    expect(
      screen.getByText("Permission to send texts is off.")
    ).toBeOnTheScreen();
  });
});
