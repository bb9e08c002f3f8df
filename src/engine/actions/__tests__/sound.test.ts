import { buildTask, buildWeeklySchedule } from "@test/support/builders";
import { fireTask, fireTasks } from "@test/support/fire-tasks";
import { createTestPhone } from "@test/support/test-phone";

const ringtone = buildTask("ringtone", { playSeconds: 600 });
const secondRingtone = buildTask(
  "ringtone",
  { uri: "content://ringtones/2", volumePct: 100 },
  "task-second"
);

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

describe("ringtone", () => {
  test("reports once it has started", async () => {
    expect(await fireTask(phone, ringtone, { elapsedMs: 0 })).toMatchObject({
      status: "ok",
      message: "Started Daybreak at 60%",
    });
  });

  test("plays for its whole length, past the timeout", async () => {
    await fireTask(phone, ringtone, { elapsedMs: 599_000 });
    expect(phone.audioPlayer.getPlayingUris()).toHaveLength(1);
    await phone.advanceBy(1000);
    expect(phone.audioPlayer.getPlayingUris()).toHaveLength(0);
  });

  test("sets the media volume and restores it afterwards", async () => {
    await fireTask(phone, ringtone);
    expect(phone.device.volumeIndexes.media).toBe(9);
    await phone.advanceTo("2027-01-08T08:10");
    expect(phone.device.volumeIndexes.media).toBe(5);
  });

  test("fails when Android keeps the volume muted", async () => {
    phone.device.volumeIndexes.media = 0;
    phone.device.ignoresChanges = true;
    expect(await fireTask(phone, ringtone)).toMatchObject({
      status: "failed",
      message: expect.stringContaining("muted"),
    });
  });

  test("fails and restores the volume when the tone cannot be played", async () => {
    phone.audioPlayer.unplayableUris.add(ringtone.params.uri);
    expect(await fireTask(phone, ringtone)).toMatchObject({ status: "failed" });
    expect(phone.device.volumeIndexes.media).toBe(5);
  });

  test("times out when the player never starts", async () => {
    phone.audioPlayer.play = () => new Promise(() => {});
    expect(await fireTask(phone, ringtone)).toMatchObject({
      status: "failed",
      message: expect.stringMatching(/^Timeout/),
    });
  });

  test("waits for the run's previous audio task to end", async () => {
    const results = await fireTasks(phone, [ringtone, secondRingtone], {
      elapsedMs: 600_000,
    });
    expect(results[1].status).toBe("ok");
    expect(phone.audioPlayer.getPlayingUris()).toEqual([
      secondRingtone.params.uri,
    ]);
  });

  test("ends at Stop in the service's notification, with the audio tasks behind it", async () => {
    await fireTasks(phone, [ringtone, secondRingtone]);
    phone.tapStop();
    await phone.settle();
    expect(phone.audioPlayer.getPlayingUris()).toEqual([]);
  });

  describe("of a later run", () => {
    beforeEach(async () => {
      await phone.saveTimer({
        id: "later",
        schedule: buildWeeklySchedule("08:01"),
        tasks: [secondRingtone],
      });
      await fireTask(phone, ringtone, { elapsedMs: 60_000 });
    });

    test("replaces the earlier one", () => {
      expect(phone.audioPlayer.getPlayingUris()).toEqual([
        secondRingtone.params.uri,
      ]);
    });

    test("restores the volume from before both", async () => {
      await phone.advanceTo("2027-01-08T08:15");
      expect(phone.device.volumeIndexes.media).toBe(5);
    });
  });
});

describe("vibrate", () => {
  test("starts the whole pattern at once", async () => {
    await fireTask(phone, buildTask("vibrate"));
    expect(phone.device.vibrationPatterns).toEqual([
      [0, 200, 300, 200, 300, 200],
    ]);
  });

  test("waits for the run's previous vibration to end", async () => {
    await fireTasks(phone, [
      buildTask("vibrate"),
      buildTask("vibrate", { count: 1 }, "task-second"),
    ]);
    expect(phone.device).toMatchObject({
      vibrationCancelCount: 0,
      vibrationPatterns: { length: 2 },
    });
  });

  test("names Battery Saver when it is on", async () => {
    phone.device.isBatterySaverEnabled = true;
    expect((await fireTask(phone, buildTask("vibrate"))).message).toContain(
      "Battery Saver"
    );
  });

  test("fails on a device without a vibrator", async () => {
    phone.device.isVibratorPresent = false;
    expect(await fireTask(phone, buildTask("vibrate"))).toMatchObject({
      status: "failed",
    });
  });
});

describe("sound profile", () => {
  const setProfile = (profile) =>
    fireTask(phone, buildTask("soundProfile", { profile }));

  test.each(["silent", "vibrate"])(
    "%s sets that ringer mode",
    async (profile) => {
      expect(await setProfile(profile)).toMatchObject({
        status: "ok",
        message: `Set to ${profile}`,
      });
      expect(phone.device.ringerMode).toBe(profile);
    }
  );

  test("loud is normal at full ring volume", async () => {
    phone.device.ringerMode = "vibrate";
    await setProfile("loud");
    expect(phone.device).toMatchObject({
      ringerMode: "normal",
      volumeIndexes: { ring: 7 },
    });
  });

  test("fails when the mode does not change although the call returned", async () => {
    phone.device.ignoresChanges = true;
    expect(await setProfile("vibrate")).toMatchObject({ status: "failed" });
  });

  test("silent names the missing Do Not Disturb access", async () => {
    phone.setPermission("notificationPolicy", "denied");
    expect(await setProfile("silent")).toMatchObject({
      status: "failed",
      missingPermission: "notificationPolicy",
    });
  });
});
