import { Vibration } from "react-native";
import { createDevice } from "../device";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);

test("vibrates a pattern once", () => {
  const vibrate = jest.spyOn(Vibration, "vibrate");

  createDevice().startVibration([0, 200, 300, 200]);

  expect(vibrate.mock.calls).toEqual([[[0, 200, 300, 200]]]);
});

describe("brightness", () => {
  beforeEach(() => {
    nativeModule.setAutomaticBrightness.mockResolvedValue(true);
    nativeModule.setBrightnessValue.mockResolvedValue(true);
  });

  test("a value turns automatic brightness off", async () => {
    expect(await createDevice().setBrightness(128)).toBe(true);
    expect(nativeModule.setAutomaticBrightness).toHaveBeenCalledWith(false);
    expect(nativeModule.setBrightnessValue).toHaveBeenCalledWith(128);
  });

  test("auto sets only the mode", async () => {
    expect(await createDevice().setBrightness("auto")).toBe(true);
    expect(nativeModule.setAutomaticBrightness).toHaveBeenCalledWith(true);
    expect(nativeModule.setBrightnessValue).not.toHaveBeenCalled();
  });

  test.each(["setAutomaticBrightness", "setBrightnessValue"])(
    "resolves false when %s is refused",
    async (functionName) => {
      nativeModule[functionName].mockResolvedValue(false);

      expect(await createDevice().setBrightness(128)).toBe(false);
    }
  );
});

describe("Wi-Fi", () => {
  test("is switched directly on Android 9", async () => {
    nativeModule.apiLevel = 28;
    nativeModule.setWifiEnabled.mockResolvedValue(true);

    expect(await createDevice().setWifiEnabled(false)).toBe(true);
    expect(nativeModule.setWifiEnabled).toHaveBeenCalledWith(false);
  });

  test("is refused from Android 10 without a native call", async () => {
    nativeModule.apiLevel = 29;

    expect(await createDevice().setWifiEnabled(true)).toBe(false);
    expect(nativeModule.setWifiEnabled).not.toHaveBeenCalled();
  });

  test.each([
    [28, "wifiSettings"],
    [29, "wifiPanel"],
  ])("API %i shows the page %s", async (apiLevel, expectedPage) => {
    nativeModule.apiLevel = apiLevel;

    await createDevice().showWifiPanel();

    expect(nativeModule.openSettingsPage).toHaveBeenCalledWith(expectedPage);
  });
});

describe("wallpaper", () => {
  const FILE_URI = "file:///documents/hills.jpg";

  test.each([
    [7, true],
    [0, false],
  ])("wallpaper id %i resolves %s", async (wallpaperId, expectedResult) => {
    nativeModule.canSetWallpaper.mockResolvedValue(true);
    nativeModule.setWallpaper.mockResolvedValue(wallpaperId);

    expect(await createDevice().setWallpaper(FILE_URI, "both")).toBe(
      expectedResult
    );
  });

  test("is not set where the phone forbids it", async () => {
    nativeModule.canSetWallpaper.mockResolvedValue(false);

    expect(await createDevice().setWallpaper(FILE_URI, "home")).toBe(false);
    expect(nativeModule.setWallpaper).not.toHaveBeenCalled();
  });
});
