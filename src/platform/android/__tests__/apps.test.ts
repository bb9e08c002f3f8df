import { apps } from "../apps";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);

test("lists a package with two launcher entries once, by its first label", async () => {
  nativeModule.listLauncherEntries.mockResolvedValue([
    { packageName: "org.example.search", label: "Search" },
    { packageName: "org.example.radio", label: "Radio" },
    { packageName: "org.example.search", label: "Voice search" },
  ]);

  expect(await apps.listLaunchableApps()).toEqual([
    { packageName: "org.example.search", label: "Search" },
    { packageName: "org.example.radio", label: "Radio" },
  ]);
});

test("returns an icon as a data URI", async () => {
  nativeModule.getAppIconPngBase64.mockResolvedValue("aWNvbg==");

  expect(await apps.getIconUri("org.example.radio")).toBe(
    "data:image/png;base64,aWNvbg=="
  );
});

test("an app that is not installed has no icon", async () => {
  nativeModule.getAppIconPngBase64.mockResolvedValue(null);

  expect(await apps.getIconUri("org.example.radio")).toBeNull();
});

test("ends background processes on Android 13", async () => {
  nativeModule.apiLevel = 33;

  await apps.killBackgroundProcesses("org.example.radio");

  expect(nativeModule.killBackgroundProcesses).toHaveBeenCalledWith(
    "org.example.radio"
  );
});
