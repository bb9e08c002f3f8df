import { buildTask, TIMER_ID } from "@test/support/builders";
import { fireTask, fireTasks } from "@test/support/fire-tasks";
import { createTestPhone } from "@test/support/test-phone";

const recordTask = buildTask(
  "recordPlay",
  { action: "record", recordSeconds: 10 },
  "task-record"
);
const playTask = buildTask("recordPlay", { action: "play" }, "task-play");

let phone;
let previousClip;
beforeEach(async () => {
  phone = createTestPhone();
  const { signal } = new AbortController();
  phone.openApp().engine.recordClip({
    clipId: "clip-1",
    source: "editor",
    timerName: "Morning",
    maxSeconds: 3,
    signal,
  });
  await phone.advanceBy(3000);
  [previousClip] = phone.readClips();
});

describe("play", () => {
  test("after record in one timer plays the new recording", async () => {
    await fireTasks(phone, [recordTask, playTask], { elapsedMs: 10_000 });
    expect(phone.readClips()).toMatchObject([
      { durationSec: 10, fileUri: phone.audioPlayer.getPlayingUris()[0] },
    ]);
  });

  test.each([
    ["file", () => phone.files.remove(previousClip.fileUri)],
    ["clip", () => phone.getEngine().deleteClip("clip-1")],
  ])("of a deleted %s fails as clip missing", async (_name, deleteClip) => {
    await deleteClip();
    expect(await fireTask(phone, playTask)).toMatchObject({
      status: "failed",
      message: expect.stringMatching(/^Clip missing/),
    });
  });

  test("fails when the media volume is muted", async () => {
    phone.device.volumeIndexes.media = 0;
    expect(await fireTask(phone, playTask)).toMatchObject({
      status: "failed",
      message: "The media volume was muted.",
    });
  });
});

describe("record", () => {
  test("shows the alert activity while the microphone is open", async () => {
    await fireTask(phone, recordTask, { elapsedMs: 1000 });
    expect([
      phone.activities.getResumedActivity(),
      phone.audioRecorder.isRecording,
    ]).toEqual(["alert", true]);
  });

  test("removes the audio that it replaces", async () => {
    await fireTask(phone, recordTask);
    expect(await phone.files.exists(previousClip.fileUri)).toBe(false);
  });

  test("keeps what was recorded before Stop", async () => {
    await fireTask(phone, recordTask, { elapsedMs: 4000 });
    phone.getEngine().state.activeRecording.getState().stop();
    await phone.settle();
    expect(phone.readRunLog()[0].results).toMatchObject([
      { status: "ok", message: "Recorded 4 s" },
    ]);
  });

  test("ends when the user leaves the screen", async () => {
    await fireTask(phone, recordTask, { elapsedMs: 1000 });
    phone.leaveApp();
    await phone.advanceBy(2000);
    expect(phone.audioRecorder.isRecording).toBe(false);
  });

  test.each([
    [
      "the microphone is unavailable",
      () => (phone.audioRecorder.isAvailable = false),
    ],
    [
      "the permission is denied",
      () => phone.setPermission("microphone", "denied"),
    ],
    [
      "the clip cannot be stored",
      () => phone.store.unwritableKeys.add("clips"),
    ],
  ])(
    "fails and keeps the previous audio when %s",
    async (_name, injectFault) => {
      injectFault();
      expect(await fireTask(phone, recordTask)).toMatchObject({
        status: "failed",
      });
      expect([...phone.files.documents.keys()]).toEqual([previousClip.fileUri]);
    }
  );

  test("is discarded when its timer is disabled", async () => {
    await fireTask(phone, recordTask, { elapsedMs: 1000 });
    await phone.getEngine().setTimerEnabled(TIMER_ID, false);
    await phone.settle();
    expect(phone.readClips()).toEqual([previousClip]);
  });

  describe("when its screen cannot appear", () => {
    beforeEach(() => phone.setPermission("overlay", "denied"));

    test("posts Tap to record and is skipped", async () => {
      expect(await fireTask(phone, recordTask)).toMatchObject({
        status: "skipped",
      });
      expect(phone.getNotifications("shortcuts")).toMatchObject([
        { title: "Tap to record" },
      ]);
    });

    test("records after that tap", async () => {
      await fireTask(phone, recordTask);
      phone.tapNotification(phone.getNotifications("shortcuts")[0]);
      await phone.advanceBy(10_000);
      expect(phone.readClips()).toMatchObject([{ durationSec: 10 }]);
    });
  });
});

test("deleting a timer leaves its clip in place", async () => {
  await phone.saveTimer({ tasks: [playTask] });
  await phone.getEngine().deleteTimer(TIMER_ID);
  expect(await phone.files.exists(phone.readClips()[0].fileUri)).toBe(true);
});
