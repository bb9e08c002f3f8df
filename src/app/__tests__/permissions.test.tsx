import { screen } from "@testing-library/react-native";
import { PERMISSION_LABELS, PERMISSION_NAMES } from "@/constants/permissions";
import { buildTask, TIMER_ID } from "@test/support/builders";
import {
  pressControls,
  renderApp,
  runAndSettle,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

async function openPermissions() {
  await renderApp(phone);
  await pressControls("Permissions");
}

test.each(PERMISSION_NAMES)("Grant requests %s", async (name) => {
  phone.setPermission(name, "denied");
  await openPermissions();
  await pressControls(`Grant: ${PERMISSION_LABELS[name]}`);
  expect(screen.getAllByText("Granted")).toHaveLength(11);
});

test("a permission names the timers that need it", async () => {
  await phone.saveTimer({
    id: "dim",
    name: "Dim",
    tasks: [buildTask("brightness")],
  });
  await phone.saveTimer({
    id: "bright",
    name: "Bright",
    tasks: [buildTask("brightness")],
  });
  await openPermissions();
  expect(screen.getByText("Needed by Dim and Bright")).toBeOnTheScreen();
});

test("statuses refresh on the return from Settings", async () => {
  await openPermissions();
  await runAndSettle(phone.leaveApp);
  phone.setPermission("notifications", "denied");
  await runAndSettle(phone.openApp);
  expect(screen.getByLabelText("Grant: Notifications")).toBeOnTheScreen();
});

test("a permission that can no longer be requested opens the app's settings", async () => {
  phone.setPermission("microphone", "blocked");
  await openPermissions();
  await pressControls("Settings: Microphone");
  expect(phone.permissions.appSettingsOpenCount).toBe(1);
});

test("granting exact alarms sets every alarm at once", async () => {
  phone.setPermission("exactAlarms", "denied");
  await phone.saveTimer();
  await phone.saveTimer({ id: "timer-2" });
  await openPermissions();
  await pressControls("Grant: Exact alarms");
  expect([...phone.alarms.timesByTimerId.keys()]).toEqual([
    TIMER_ID,
    "timer-2",
  ]);
});

test.each([
  [35, 1],
  [34, 0],
])(
  "API level %i gives %i note on restricted settings",
  async (apiLevel, expectedCount) => {
    phone.device.apiLevel = apiLevel;
    phone.setPermission("sms", "denied");
    await openPermissions();
    expect(screen.queryAllByText(/Allow restricted settings/)).toHaveLength(
      expectedCount
    );
  }
);

test("a status that cannot be read does not hide the others", async () => {
  phone.permissions.getStatus = async (name) => {
    if (name === "contacts") throw new Error("status is unavailable");
    return "denied";
  };
  await openPermissions();
  expect(screen.getAllByText("Grant")).toHaveLength(10);
});
