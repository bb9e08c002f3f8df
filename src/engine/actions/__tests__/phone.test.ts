import { buildTask } from "@test/support/builders";
import { fireTask, fireTasks } from "@test/support/fire-tasks";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone();
  phone.apps.installedApps = [
    { packageName: "org.example.radio", label: "Radio" },
  ];
});

async function tapShortcut() {
  phone.tapNotification(phone.getNotifications("shortcuts")[0]);
  await phone.settle();
}

test.each(["brightness", "wallpaper"])(
  "a %s that Android refuses is failed",
  async (type) => {
    phone.files.cachedUris.add(buildTask("wallpaper").params.imageUri);
    phone.device.ignoresChanges = true;
    expect(await fireTask(phone, buildTask(type))).toMatchObject({
      status: "failed",
      message: expect.stringMatching(/^Android didn’t/),
    });
  }
);

describe("notification", () => {
  test("without a title takes the timer's name", async () => {
    await fireTask(
      phone,
      buildTask("notification", { title: "", body: "Drink water" })
    );
    expect(phone.getNotifications("reminders")).toMatchObject([
      { title: "Morning", body: "Drink water" },
    ]);
  });

  test("is failed when notifications are denied", async () => {
    phone.setPermission("notifications", "denied");
    expect(await fireTask(phone, buildTask("notification"))).toMatchObject({
      status: "failed",
      missingPermission: "notifications",
    });
  });
});

describe("brightness", () => {
  test.each([
    [1, 3],
    [100, 255],
    ["auto", "auto"],
  ])("level %s writes %s", async (level, expectedValue) => {
    phone.device.brightness = 128;
    await fireTask(phone, buildTask("brightness", { level }));
    expect(phone.device.brightness).toBe(expectedValue);
  });

  test("names the missing permission", async () => {
    phone.setPermission("writeSettings", "denied");
    expect(await fireTask(phone, buildTask("brightness"))).toMatchObject({
      status: "failed",
      missingPermission: "writeSettings",
    });
  });
});

describe("Wi-Fi", () => {
  const wifiOff = buildTask("wifi", { on: false });

  test("already in the requested state is ok", async () => {
    expect(
      await fireTask(phone, buildTask("wifi", { on: true }))
    ).toMatchObject({ status: "ok", message: "Wi-Fi was already on" });
  });

  test("switches directly on Android 9", async () => {
    phone.device.apiLevel = 28;
    await fireTask(phone, wifiOff);
    expect(phone.device.isWifiOn).toBe(false);
  });

  test("is skipped from Android 10", async () => {
    expect(await fireTask(phone, wifiOff)).toMatchObject({ status: "skipped" });
  });

  test("posts a shortcut that opens the panel", async () => {
    await fireTask(phone, wifiOff);
    await tapShortcut();
    expect(phone.device.wifiPanelOpenCount).toBe(1);
  });

  test("is failed when that shortcut cannot be posted", async () => {
    phone.setPermission("notifications", "denied");
    expect(await fireTask(phone, wifiOff)).toMatchObject({
      status: "failed",
      missingPermission: "notifications",
    });
  });
});

describe("app", () => {
  const closeTask = buildTask("appControl", { action: "close" });

  test("opens from the background with the overlay permission", async () => {
    await fireTask(phone, buildTask("appControl"));
    expect(phone.apps.openedPackageNames).toEqual(["org.example.radio"]);
  });

  test("is skipped without the overlay permission", async () => {
    phone.setPermission("overlay", "denied");
    expect(await fireTask(phone, buildTask("appControl"))).toMatchObject({
      status: "skipped",
      missingPermission: "overlay",
    });
  });

  test("opens from its shortcut while the run that posted it is still active", async () => {
    phone.setPermission("overlay", "denied");
    phone.sms.getPartResult = () => new Promise(() => {});
    await fireTasks(phone, [buildTask("appControl"), buildTask("groupSms")], {
      elapsedMs: 3000,
    });
    await tapShortcut();
    expect(phone.apps.openedPackageNames).toEqual(["org.example.radio"]);
  });

  test("that is not installed fails by name", async () => {
    phone.apps.installedApps = [];
    expect(await fireTask(phone, buildTask("appControl"))).toMatchObject({
      status: "failed",
      message: "Radio is not installed.",
    });
  });

  test("closing says that only background processes were asked to end", async () => {
    phone.device.apiLevel = 33;
    expect((await fireTask(phone, closeTask)).message).toBe(
      "Asked Android to end the background processes of Radio"
    );
    expect(phone.apps.killedPackageNames).toEqual(["org.example.radio"]);
  });

  test("closing is skipped from Android 14", async () => {
    expect(await fireTask(phone, closeTask)).toMatchObject({
      status: "skipped",
    });
  });
});
