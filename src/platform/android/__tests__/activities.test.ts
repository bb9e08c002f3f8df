import { createActivities } from "../activities";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);

const notification = { title: "Stand up", body: "Stretch", isFullScreen: true };
let activities;

beforeEach(() => {
  activities = createActivities();
});

function setResumedActivity(activity) {
  nativeModule.getResumedActivity.mockReturnValue(activity);
  nativeModule.emit("onResumedActivityChange", { activity });
}

test("reports each resumed activity until the listener unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = activities.onResumedActivityChange(listener);

  nativeModule.emit("onResumedActivityChange", { activity: "alert" });
  nativeModule.emit("onResumedActivityChange", { activity: null });
  unsubscribe();
  nativeModule.emit("onResumedActivityChange", { activity: "main" });

  expect(listener.mock.calls).toEqual([["alert"], [null]]);
});

test("a resume refreshes the colour scheme", () => {
  setResumedActivity("alert");

  expect(nativeModule.refreshColorScheme).toHaveBeenCalledTimes(1);
});

describe("finishAlertActivity", () => {
  test("reports no resumed activity before Android pauses it", () => {
    setResumedActivity("alert");

    activities.finishAlertActivity();

    expect(activities.getResumedActivity()).toBeNull();
  });

  test("does not affect the next alert activity", () => {
    setResumedActivity("alert");
    activities.finishAlertActivity();

    setResumedActivity(null);
    setResumedActivity("alert");

    expect(activities.getResumedActivity()).toBe("alert");
  });

  test("does not affect a resumed main activity", () => {
    setResumedActivity("main");

    activities.finishAlertActivity();

    expect(activities.getResumedActivity()).toBe("main");
  });
});

test("posts no alert notification while notifications are off", async () => {
  nativeModule.canPostAlertNotification.mockResolvedValue(false);

  expect(await activities.postAlertNotification(notification)).toBe(false);
  expect(nativeModule.postAlertNotification).not.toHaveBeenCalled();
});

describe("with notifications on", () => {
  beforeEach(() => {
    nativeModule.canPostAlertNotification.mockResolvedValue(true);
  });

  test("posts the alert notification", async () => {
    expect(await activities.postAlertNotification(notification)).toBe(true);
    expect(nativeModule.postAlertNotification).toHaveBeenCalledWith(
      "Stand up",
      "Stretch",
      true
    );
  });

  test("a full-screen notification first cancels the previous one", async () => {
    const calls = [];
    nativeModule.cancelAlertNotification.mockImplementation(() =>
      calls.push("cancel")
    );
    nativeModule.postAlertNotification.mockImplementation(() =>
      calls.push("post")
    );

    await activities.postAlertNotification(notification);

    expect(calls).toEqual(["cancel", "post"]);
  });

  test("a silent notification updates the previous one in place", async () => {
    await activities.postAlertNotification({
      ...notification,
      isFullScreen: false,
    });

    expect(nativeModule.cancelAlertNotification).not.toHaveBeenCalled();
  });
});
