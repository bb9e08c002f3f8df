import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry } from "react-native";
import { DAY_MS } from "@/constants/time";
import { createEngine } from "@/engine/engine";
import {
  buildTask,
  buildWeeklySchedule,
  TIMER_ID,
} from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";
import { DISPATCH_TASK_KEY } from "../../../../modules/device-actions/src/registry-keys";
import { createAndroidPlatform } from "../create-android-platform";
import { registerHeadlessTasks } from "../foreground-service";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock"
  )
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-audio", () => ({ RecordingPresets: {} }));
jest.mock("expo-contacts", () => ({}));
jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FIRE_TIME_MS = Date.parse("2027-01-08T08:00Z");

async function storeDialogTimer() {
  const phone = createTestPhone({ now: "2027-01-08T07:00", zoneName: "UTC" });
  await phone.saveTimer({
    schedule: buildWeeklySchedule("08:00"),
    tasks: [buildTask("dialog")],
  });
  await AsyncStorage.clear();
  await AsyncStorage.setItem("timers", phone.store.values.get("timers"));
}

/** Does what EngineService does in a new process, and resolves with the engine. */
async function runDispatchTask() {
  const registerTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation();
  const engine = createEngine(createAndroidPlatform());
  registerHeadlessTasks(engine);

  const [, provideTask] = registerTask.mock.calls.find(
    ([taskKey]) => taskKey === DISPATCH_TASK_KEY
  );
  await provideTask()();
  return engine;
}

beforeEach(async () => {
  await storeDialogTimer();
  jest.spyOn(Date, "now").mockReturnValue(FIRE_TIME_MS);
  nativeModule.getUtcOffsetMs.mockReturnValue(0);
  nativeModule.getElapsedRealtimeMs.mockReturnValue(DAY_MS);
  nativeModule.getResumedActivity.mockReturnValue(null);
  nativeModule.canScheduleExactAlarms.mockResolvedValue(true);
  nativeModule.canDrawOverlays.mockResolvedValue(true);
  nativeModule.startAlertActivity.mockImplementation(async () => {
    nativeModule.getResumedActivity.mockReturnValue("alert");
    nativeModule.emit("onResumedActivityChange", { activity: "alert" });
  });
});

afterEach(() => {
  Date.now.mockRestore();
  AppRegistry.registerHeadlessTask.mockRestore();
});

test("an alarm in a new process opens the alert activity with its dialog", async () => {
  const engine = await runDispatchTask();

  expect(nativeModule.startAlertActivity).toHaveBeenCalledTimes(1);
  expect(engine.state.pendingDialogs.getState().items).toMatchObject([
    { timerId: TIMER_ID },
  ]);
});

test("an alarm in a new process sets the next alarm", async () => {
  await runDispatchTask();

  expect(nativeModule.setTimerAlarm).toHaveBeenLastCalledWith(
    TIMER_ID,
    FIRE_TIME_MS + DAY_MS
  );
});

test("the result is stored before the headless task ends", async () => {
  await runDispatchTask();

  const runLog = JSON.parse(await AsyncStorage.getItem("runLog"));
  expect(runLog.items).toMatchObject([{ results: [{ status: "ok" }] }]);
});
