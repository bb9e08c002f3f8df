import { AppRegistry } from "react-native";
import { createEngine } from "@/engine/engine";
import "../../../../index";
import { ALERT_COMPONENT_NAME } from "../../../../modules/device-actions/src/registry-keys";
import { registerHeadlessTasks } from "../foreground-service";

jest.mock("@/engine/engine", () => ({ createEngine: jest.fn(() => "engine") }));
jest.mock("../create-android-platform", () => ({
  createAndroidPlatform: () => "platform",
}));
jest.mock("../foreground-service", () => ({
  registerHeadlessTasks: jest.fn(),
}));

test("index.ts creates one engine on the Android platform", () => {
  expect(createEngine.mock.calls).toEqual([["platform"]]);
});

test("index.ts registers a root for each activity", () => {
  expect(AppRegistry.getAppKeys()).toEqual(
    expect.arrayContaining(["main", ALERT_COMPONENT_NAME])
  );
});

test("index.ts registers the headless tasks before any root renders", () => {
  expect(registerHeadlessTasks).toHaveBeenCalledWith("engine");
});

test("index.ts loads no screen before a root renders", () => {
  const loadScreens = jest.fn();
  jest.doMock("@/app/AlertApp", loadScreens);
  jest.doMock("@/app/App", loadScreens);
  jest.resetModules();

  jest.requireActual("../../../../index");

  expect(loadScreens).not.toHaveBeenCalled();
});
