import { createClock } from "../clock";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);

afterEach(() => jest.useRealTimers());

function emitTimeout(delayMs) {
  const [timeoutId] = nativeModule.startTimeout.mock.calls.find(
    (call) => call[1] === delayMs
  );
  nativeModule.emit("onTimeout", { timeoutId });
}

test("the boot time is the wall clock minus the time since boot", () => {
  jest.useFakeTimers({ now: 1_000_000 });
  nativeModule.getElapsedRealtimeMs.mockReturnValue(60_000);

  expect(createClock().getBootTimeMs()).toBe(940_000);
});

test("a native timeout calls only its own callback", () => {
  const clock = createClock();
  const elapsedDelays = [];
  clock.setTimeout(() => elapsedDelays.push(500), 500);
  clock.setTimeout(() => elapsedDelays.push(100), 100);

  emitTimeout(100);

  expect(elapsedDelays).toEqual([100]);
});

test("cancelling removes the native timeout", () => {
  const cancelTimeout = createClock().setTimeout(jest.fn(), 100);
  const [timeoutId] = nativeModule.startTimeout.mock.lastCall;

  cancelTimeout();

  expect(nativeModule.cancelTimeout).toHaveBeenCalledWith(timeoutId);
});

test("an event that was emitted before the cancellation arrived is ignored", () => {
  const callback = jest.fn();
  const cancelTimeout = createClock().setTimeout(callback, 100);

  cancelTimeout();
  emitTimeout(100);

  expect(callback).not.toHaveBeenCalled();
});
