import { setImmediate as flushPromises } from "node:timers/promises";
import * as Notifications from "expo-notifications";
import { NotificationPermissionError } from "../../notifier";
import { createNotifier } from "../notifier";
import { createMockEmitter } from "./mock-emitter";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  AndroidNotificationPriority: { HIGH: "high" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test("notifications also show while the app is in front", async () => {
  createNotifier();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  ["problem-1", true],
  ["problem-2", false],
])(
  "isShown(%p) is %s while only problem-1 is presented",
  async (id, expected) => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: "problem-1" } },
    ]);

    expect(await createNotifier().isShown(id)).toBe(expected);
  }
);

test("dismiss removes the notification with that identifier", async () => {
  await createNotifier().dismiss("problem-1");

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(
    "problem-1"
  );
});

describe("posting", () => {
  const postReminder = () => createNotifier().post("Stand up", "", "reminders");
  const getLastRequest = () =>
    Notifications.scheduleNotificationAsync.mock.lastCall[0];

  beforeEach(() => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });
    Notifications.setNotificationChannelAsync.mockImplementation(
      async (_channelId, channel) => channel
    );
  });

  test("passes on the text, channel, id and target", async () => {
    const target = { type: "runLog" };

    await createNotifier().post("Missed", "Wake up", "problems", {
      id: "problem-1",
      target,
    });

    expect(getLastRequest()).toMatchObject({
      identifier: "problem-1",
      content: { title: "Missed", body: "Wake up", data: target },
      trigger: { channelId: "problems" },
    });
  });

  test("the Wi-Fi shortcut targets the Wi-Fi panel", async () => {
    await createNotifier().openWifiPanel("Turn Wi-Fi on", "Tap to switch it.");

    expect(getLastRequest()).toMatchObject({
      content: { data: { type: "wifiPanel" } },
      trigger: { channelId: "shortcuts" },
    });
  });

  test.each([
    ["the permission is denied", { status: "denied", granted: false }],
    [
      "the permission was never requested",
      { status: "undetermined", granted: false },
    ],
    [
      "notifications are off despite the permission",
      { status: "denied", granted: true },
    ],
  ])("rejects when %s", async (_description, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    await expect(postReminder()).rejects.toThrow(NotificationPermissionError);
  });

  test("rejects when the user has turned the channel off", async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    await expect(postReminder()).rejects.toThrow(NotificationPermissionError);
  });

  test("works on Android 7, which has no channels", async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValue(null);

    await postReminder();

    expect(getLastRequest().content.title).toBe("Stand up");
  });
});

describe("taps", () => {
  const target = { type: "task", timerId: "timer-1", taskId: "task-1" };
  let emitter;
  let listener;

  function storeResponse(data) {
    const response = { notification: { request: { content: { data } } } };
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    return response;
  }

  beforeEach(() => {
    emitter = createMockEmitter();
    listener = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockImplementation(
      (callback) => emitter.addListener("response", callback)
    );
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null)
    );
  });

  test("reports each tap while the app runs", () => {
    createNotifier().onTap(listener);

    emitter.emit("response", storeResponse(target));
    emitter.emit("response", storeResponse(target));

    expect(listener.mock.calls).toEqual([[target], [target]]);
  });

  test("reports the tap that started the process", async () => {
    storeResponse(target);

    createNotifier().onTap(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[target]]);
  });

  test("reports a tap once when it is both stored and emitted", async () => {
    const response = storeResponse(target);
    createNotifier().onTap(listener);
    await flushPromises();

    emitter.emit("response", response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("ignores a notification without a target", () => {
    createNotifier().onTap(listener);

    emitter.emit("response", storeResponse({}));

    expect(listener).not.toHaveBeenCalled();
  });
});
