import { setImmediate as flushPromises } from "node:timers/promises";
import { AppRegistry } from "react-native";
import {
  DISPATCH_TASK_KEY,
  KEEP_ALIVE_TASK_KEY,
} from "../../../../modules/device-actions/src/registry-keys";
import {
  foregroundService,
  registerHeadlessTasks,
} from "../foreground-service";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);

const taskProviders = new Map();
let engine;

function runHeadlessTask(taskKey) {
  const task = taskProviders.get(taskKey)();
  return task();
}

beforeEach(() => {
  jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation((taskKey, provider) =>
      taskProviders.set(taskKey, provider)
    );
  engine = { dispatchDueTimers: jest.fn(), waitUntilIdle: jest.fn() };
  registerHeadlessTasks(engine);
});

// Ends the keep-alive task that a test may have requested.
afterEach(() => runHeadlessTask(KEEP_ALIVE_TASK_KEY));

test("the dispatch task waits for idle only after the step", async () => {
  const calls = [];
  engine.dispatchDueTimers.mockImplementationOnce(async () => {
    await flushPromises();
    calls.push("dispatched");
  });
  engine.waitUntilIdle.mockImplementationOnce(() => calls.push("waiting"));

  await runHeadlessTask(DISPATCH_TASK_KEY);

  expect(calls).toEqual(["dispatched", "waiting"]);
});

test.each([DISPATCH_TASK_KEY, KEEP_ALIVE_TASK_KEY])(
  "%s lasts while the engine is busy",
  async (taskKey) => {
    engine.waitUntilIdle.mockReturnValueOnce(new Promise(() => {}));
    const onFinish = jest.fn();

    runHeadlessTask(taskKey).then(onFinish);
    await flushPromises();

    expect(onFinish).not.toHaveBeenCalled();
  }
);

test("the keep-alive task dispatches nothing", async () => {
  await runHeadlessTask(KEEP_ALIVE_TASK_KEY);

  expect(engine.dispatchDueTimers).not.toHaveBeenCalled();
});

test("runs that start together start the service once", async () => {
  await Promise.all([foregroundService.start(), foregroundService.start()]);

  expect(nativeModule.startKeepAliveTask).toHaveBeenCalledTimes(1);
});

test("a run after an idle period starts the service again", async () => {
  await foregroundService.start();
  await runHeadlessTask(KEEP_ALIVE_TASK_KEY);
  await foregroundService.start();

  expect(nativeModule.startKeepAliveTask).toHaveBeenCalledTimes(2);
});

test("a refused start does not block the next one", async () => {
  nativeModule.startKeepAliveTask.mockRejectedValueOnce(new Error("refused"));
  await expect(foregroundService.start()).rejects.toThrow("refused");

  await foregroundService.start();

  expect(nativeModule.startKeepAliveTask).toHaveBeenCalledTimes(2);
});

test("reports Stop until the listener unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = foregroundService.onStopRequest(listener);

  nativeModule.emit("onStopRequest", {});
  unsubscribe();
  nativeModule.emit("onStopRequest", {});

  expect(listener.mock.calls).toEqual([[]]);
});
