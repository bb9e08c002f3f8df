import * as Audio from "expo-audio";
import * as Brightness from "expo-brightness";
import * as Contacts from "expo-contacts";
import * as Notifications from "expo-notifications";
import { createPermissions } from "../permissions";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);
jest.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock("expo-brightness", () => mockPermissionFunctions());
jest.mock("expo-contacts", () => mockPermissionFunctions());
jest.mock("expo-notifications", () => mockPermissionFunctions());

function mockPermissionFunctions() {
  return { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
}

describe.each([
  [
    "notifications",
    Notifications,
    "getPermissionsAsync",
    "requestPermissionsAsync",
  ],
  ["contacts", Contacts, "getPermissionsAsync", "requestPermissionsAsync"],
  [
    "writeSettings",
    Brightness,
    "getPermissionsAsync",
    "requestPermissionsAsync",
  ],
  [
    "microphone",
    Audio,
    "getRecordingPermissionsAsync",
    "requestRecordingPermissionsAsync",
  ],
  ["sms", nativeModule, "getSmsPermission", "requestSmsPermission"],
])("%s", (name, library, getterName, requesterName) => {
  test.each([
    { status: "granted", canAskAgain: true, expected: "granted" },
    { status: "undetermined", canAskAgain: true, expected: "denied" },
    { status: "denied", canAskAgain: true, expected: "denied" },
    { status: "denied", canAskAgain: false, expected: "blocked" },
  ])(
    "$status with canAskAgain $canAskAgain is $expected",
    async ({ expected, ...response }) => {
      library[getterName].mockResolvedValueOnce(response);

      expect(await createPermissions().getStatus(name)).toBe(expected);
    }
  );

  test(`is requested through ${requesterName}`, async () => {
    await createPermissions().request(name);

    expect(library[requesterName]).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ["exactAlarms", "canScheduleExactAlarms", "exactAlarms"],
  ["batteryExemption", "isIgnoringBatteryOptimizations", "batteryExemption"],
  ["hibernationExemption", "isExemptFromHibernation", "appDetails"],
  ["overlay", "canDrawOverlays", "overlay"],
  ["fullScreenAlerts", "canUseFullScreenIntent", "fullScreenIntent"],
  ["notificationPolicy", "hasNotificationPolicyAccess", "notificationPolicy"],
])("%s", (name, getterName, expectedPage) => {
  test.each([
    [true, "granted"],
    [false, "denied"],
  ])(`${getterName} %s is %s`, async (isGranted, expectedStatus) => {
    nativeModule[getterName].mockResolvedValue(isGranted);

    expect(await createPermissions().getStatus(name)).toBe(expectedStatus);
  });

  test(`is requested on the page ${expectedPage}`, async () => {
    await createPermissions().request(name);

    expect(nativeModule.openSettingsPage).toHaveBeenCalledWith(expectedPage);
  });
});

test("Android 9 does not require the overlay permission", async () => {
  nativeModule.apiLevel = 28;
  nativeModule.canDrawOverlays.mockResolvedValue(false);

  expect(await createPermissions().getStatus("overlay")).toBe("granted");
});

test("Android 11 has its own page for the hibernation exemption", async () => {
  nativeModule.apiLevel = 30;

  await createPermissions().request("hibernationExemption");

  expect(nativeModule.openSettingsPage).toHaveBeenCalledWith("autoRevoke");
});

test("opens the app's settings", async () => {
  await createPermissions().openAppSettings();

  expect(nativeModule.openSettingsPage).toHaveBeenCalledWith("appDetails");
});
