import { MINUTE_MS } from "@/constants/time";
import { RETRY_DELAY_MS } from "@test/fakes/fake-alarms";
import { buildTask } from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

/** Holds the next call of `name`, such as "device.getVolume". Returns its `resolve`. */
function holdNextCall(name) {
  const [service, method] = name.split(".");
  let resolveCall;
  const call = new Promise((resolve) => (resolveCall = resolve));
  jest.spyOn(phone[service], method).mockReturnValueOnce(call);
  return resolveCall;
}

test.each([
  ["device.getVolume", buildTask("ringtone")],
  ["device.setVolume", buildTask("ringtone")],
  [
    "activities.startAlertActivity",
    buildTask("recordPlay", { action: "record" }),
  ],
])("a task works again after one call of %s hung", async (name, task) => {
  await phone.saveTimer({ tasks: [task] });
  holdNextCall(name);
  await phone.advanceTo("2027-01-09T08:01");
  expect(phone.readRunLog()).toMatchObject([
    { results: [{ status: "ok" }] },
    { results: [{ status: "failed" }] },
  ]);
});

test("a run closes although its problem notification hangs", async () => {
  await phone.saveTimer({ tasks: [buildTask("appControl")] });
  holdNextCall("notifier.post");
  await phone.advanceTo("2027-01-08T08:01");
  expect(phone.readTimer().lastRun).toMatchObject({ outcome: "failed" });
});

test.each(["notifier.isShown", "notifier.post"])(
  "a failed step is retried although %s hangs",
  async (name) => {
    await phone.saveTimer();
    phone.store.unwritableKeys.add("timers");
    holdNextCall(name);
    await phone.advanceTo("2027-01-08T08:00");
    phone.store.unwritableKeys.clear();
    await phone.advanceBy(RETRY_DELAY_MS);
    expect(phone.getNotifications("reminders")).toHaveLength(1);
  }
);

test.each([
  ["brightness", "permissions.getStatus", "granted", "device.setBrightness"],
  ["wifi", "device.isWifiEnabled", true, "notifier.openWifiPanel"],
  ["wallpaper", "files.exists", true, "device.setWallpaper"],
  ["appControl", "apps.isInstalled", true, "apps.openApp"],
])(
  "a %s task does nothing when %s answers after the timeout",
  async (type, checkName, answer, effectName) => {
    const callNames = [];
    phone.onCall((name) => callNames.push(name));
    const resolveCheck = holdNextCall(checkName);
    phone
      .getEngine()
      .testTask({ task: buildTask(type), timerName: "Morning", onResult() {} });
    await phone.advanceBy(MINUTE_MS);
    resolveCheck(answer);
    await phone.settle();
    expect(callNames).not.toContain(effectName);
  }
);
