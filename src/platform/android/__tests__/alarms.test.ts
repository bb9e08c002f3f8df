import { alarms } from "../alarms";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);

test("sets the alarm of a timer", async () => {
  await alarms.set("timer-1", 1_800_000_000_000);

  expect(nativeModule.setTimerAlarm).toHaveBeenCalledWith(
    "timer-1",
    1_800_000_000_000
  );
});

test("cancels the alarm of a timer", async () => {
  await alarms.cancel("timer-1");

  expect(nativeModule.cancelTimerAlarm).toHaveBeenCalledWith("timer-1");
});

test("rejects when Android refuses an exact alarm", async () => {
  nativeModule.setTimerAlarm.mockRejectedValue(new Error("SecurityException"));

  await expect(alarms.set("timer-1", 0)).rejects.toThrow("SecurityException");
});

test.each([
  ["setRetry", "setRetryAlarm"],
  ["cancelRetry", "cancelRetryAlarm"],
])("%s calls %s", async (methodName, nativeFunctionName) => {
  await alarms[methodName]();

  expect(nativeModule[nativeFunctionName]).toHaveBeenCalledTimes(1);
});
