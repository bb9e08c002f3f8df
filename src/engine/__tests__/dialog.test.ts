import {
  addRepeat,
  buildTask,
  buildWeeklySchedule,
  TIMER_ID,
} from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

const dialog = buildTask("dialog");

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

async function fireTimer(tasks = [dialog], overrides = {}) {
  await phone.saveTimer({ tasks, ...overrides });
  await phone.advanceTo("2027-01-08T08:01");
  return phone.readRunLog()[0].results[0];
}

async function acknowledgeFirstDialog() {
  await phone.getEngine().acknowledgeDialog(phone.readPendingDialogs()[0]);
  await phone.settle();
}

describe("showing", () => {
  test("with the app in front, no alert activity starts", async () => {
    phone.openApp();
    expect(await fireTimer()).toMatchObject({ status: "ok" });
    expect(phone.activities.getResumedActivity()).toBe("main");
  });

  test("in the background, the alert activity starts directly", async () => {
    expect(await fireTimer()).toMatchObject({ status: "ok" });
    expect(phone.activities.getResumedActivity()).toBe("alert");
  });

  test("on a locked phone without the overlay permission, a full-screen notification opens it", async () => {
    phone.setPermission("overlay", "denied");
    phone.activities.isLocked = true;
    expect(await fireTimer()).toMatchObject({ status: "ok" });
  });

  test("a start that Android blocks silently falls back to the notification", async () => {
    phone.activities.blocksBackgroundStarts = true;
    expect(await fireTimer()).toMatchObject({ status: "skipped" });
    expect(phone.activities.alertNotification).toMatchObject({
      title: "Time for your tablets",
      isFullScreen: true,
    });
  });

  test("when only the notification shows, the result is skipped with the reason", async () => {
    phone.setPermission("overlay", "denied");
    expect(await fireTimer()).toMatchObject({
      status: "skipped",
      message:
        "Sent as a notification. Permission to display over other apps is off.",
    });
  });

  test("when nothing can show, the result is failed and the dialog stays queued", async () => {
    phone.setPermission("overlay", "denied");
    phone.setPermission("notifications", "denied");
    expect(await fireTimer()).toMatchObject({
      status: "failed",
      missingPermission: "overlay",
    });
    expect(phone.readPendingDialogs()).toHaveLength(1);
  });

  test("a dialog that cannot be stored still reaches the user as a notification", async () => {
    phone.store.unwritableKeys.add("pendingDialogs");
    await fireTimer();
    expect(phone.getNotifications("reminders")).toMatchObject([
      { title: "Time for your tablets" },
    ]);
  });
});

describe("the queue", () => {
  test("is oldest first", async () => {
    await fireTimer([
      dialog,
      buildTask("dialog", { title: "Second" }, "task-2"),
    ]);
    expect(phone.readPendingDialogs().map(({ title }) => title)).toEqual([
      "Time for your tablets",
      "Second",
    ]);
  });

  test("joins a repeat to its pending entry, with the current text", async () => {
    const schedule = addRepeat(buildWeeklySchedule("08:00"), 30, 3);
    await fireTimer([dialog], { schedule });
    await phone.saveTimer({
      schedule,
      tasks: [buildTask("dialog", { title: "Edited" })],
    });
    await phone.advanceTo("2027-01-08T09:00");
    expect(phone.readPendingDialogs()).toMatchObject([
      {
        title: "Edited",
        fireCount: 3,
        firstFiredAt: "2027-01-08T08:00:00+01:00",
      },
    ]);
  });

  test("alerts again for a repeat", async () => {
    await fireTimer();
    phone.leaveApp();
    await phone.advanceTo("2027-01-09T08:00");
    expect(phone.activities.getResumedActivity()).toBe("alert");
  });

  test.each(["leaveApp", "reboot"])(
    "posts a silent notification after %s",
    async (eventName) => {
      await fireTimer();
      phone[eventName]();
      await phone.settle();
      expect(phone.activities.alertNotification).toMatchObject({
        title: "Time for your tablets",
        isFullScreen: false,
      });
    }
  );

  test("removes the dialogs of a deleted timer", async () => {
    await fireTimer();
    await phone.getEngine().deleteTimer(TIMER_ID);
    expect(phone.readPendingDialogs()).toEqual([]);
  });
});

describe("OK", () => {
  test("adds its time to the log entry", async () => {
    await fireTimer();
    await acknowledgeFirstDialog();
    expect(phone.readRunLog()[0].results[0].acknowledgedAt).toBe(
      "2027-01-08T08:01:00+01:00"
    );
  });

  test("removes the dialog without restoring a cleared log entry", async () => {
    await fireTimer();
    await phone.getEngine().clearRunLog();
    await acknowledgeFirstDialog();
    expect([...phone.readPendingDialogs(), ...phone.readRunLog()]).toEqual([]);
  });

  test("leaves the dialog pending when a repeat has joined it meanwhile", async () => {
    await fireTimer();
    const [shownDialog] = phone.readPendingDialogs();
    await phone.advanceTo("2027-01-09T08:00");
    await phone.getEngine().acknowledgeDialog(shownDialog);
    expect(phone.readPendingDialogs()).toHaveLength(1);
  });

  test("is logged although the reminder cannot be cancelled", async () => {
    await fireTimer();
    jest
      .spyOn(phone.activities, "cancelAlertNotification")
      .mockRejectedValue(new Error("refused"));
    await acknowledgeFirstDialog();
    expect(phone.readRunLog()[0].results[0].acknowledgedAt).toBeDefined();
  });

  test("stops a 600-second ringtone that preceded the dialog", async () => {
    await fireTimer([buildTask("ringtone", { playSeconds: 600 }), dialog]);
    expect(phone.audioPlayer.getPlayingUris()).toHaveLength(1);
    await acknowledgeFirstDialog();
    expect(phone.audioPlayer.getPlayingUris()).toHaveLength(0);
  });

  test("stops the run's vibration", async () => {
    await fireTimer([
      dialog,
      buildTask("vibrate", { count: 50, durationMs: 5000 }),
    ]);
    await acknowledgeFirstDialog();
    expect(phone.device.vibrationCancelCount).toBe(1);
  });

  test("leaves another timer's sound playing", async () => {
    await phone.saveTimer({
      id: "other",
      tasks: [buildTask("ringtone", { playSeconds: 600 })],
    });
    await fireTimer();
    await acknowledgeFirstDialog();
    expect(phone.audioPlayer.getPlayingUris()).toHaveLength(1);
  });
});
