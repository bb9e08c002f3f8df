import { screen } from "@testing-library/react-native";
import { buildTask } from "@test/support/builders";
import {
  advanceBy,
  advanceTo,
  openNewTask,
  openTimer,
  pressControls,
  runAndSettle,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(async () => {
  phone = createTestPhone();
  await openNewTask(phone, "Recording");
});

async function recordClip() {
  await pressControls("Record");
  await advanceBy(phone, 4000);
  await pressControls("Stop");
}

test("Record shows the elapsed time", async () => {
  await pressControls("Record");
  await advanceBy(phone, 4000);
  expect(screen.getByText("00:04")).toBeOnTheScreen();
});

test("Stop saves a clip and selects it", async () => {
  await recordClip();
  await pressControls("Done", "Save");
  expect(phone.readClips()).toMatchObject([
    { id: phone.readTimer().tasks[0].params.clipId, durationSec: 4 },
  ]);
});

test("leaving the editor closes the microphone and keeps the clip", async () => {
  await pressControls("Record");
  await advanceBy(phone, 2000);
  await pressControls("Back", "Discard");
  expect(phone.audioRecorder.isRecording).toBe(false);
  expect(phone.readClips()).toHaveLength(1);
});

test("Record says why it did nothing when the microphone is refused", async () => {
  phone.setPermission("microphone", "denied");
  phone.permissions.answerRequest = async () => "denied";
  await pressControls("Record");
  expect(
    screen.getByText("To record, this needs the microphone.")
  ).toBeOnTheScreen();
});

test("a clip plays from the list", async () => {
  await recordClip();
  await pressControls("Play clip");
  expect(phone.audioPlayer.getPlayingUris()).toEqual([
    phone.readClips()[0].fileUri,
  ]);
});

test("deleting a clip that a timer uses names that timer first", async () => {
  await recordClip();
  await pressControls(
    "Done",
    "Save",
    "New timer",
    "Add task",
    "Recording",
    "Delete clip"
  );
  expect(screen.getByText(/^It is used by Morning\./)).toBeOnTheScreen();
});

test("a confirmed Delete removes the clip and its file", async () => {
  await recordClip();
  await pressControls("Delete clip", "Delete");
  expect([...phone.readClips(), ...phone.files.documents]).toEqual([]);
});

test("a play task can choose the clip that a record task has yet to make", async () => {
  await pressControls(
    "Record a clip",
    "Done",
    "Add task",
    "Recording",
    "Clip of Morning",
    "Done",
    "Save"
  );
  await advanceTo(phone, "2027-01-08T08:01");
  expect(phone.audioPlayer.playbacks).toMatchObject([
    { uri: phone.readClips()[0].fileUri },
  ]);
});

test("Done during a second recording keeps that recording", async () => {
  await recordClip();
  await pressControls("Record");
  await advanceBy(phone, 7000);
  await pressControls("Done", "Save");
  expect(phone.readClips()[0]).toMatchObject({
    id: phone.readTimer().tasks[0].params.clipId,
    durationSec: 7,
  });
});

test("a dialog that covers the editor closes the microphone", async () => {
  await runAndSettle(() => phone.saveTimer({ tasks: [buildTask("dialog")] }));
  await advanceTo(phone, "2027-01-08T07:59");
  await pressControls("Record");
  await advanceTo(phone, "2027-01-08T08:00");
  await runAndSettle();
  expect(phone.audioRecorder.isRecording).toBe(false);
});

test("a record task keeps its values after a switch to Play and back", async () => {
  await pressControls("Record a clip", "Done", "Save");
  const { params } = phone.readTimer().tasks[0];
  await openTimer();
  await pressControls(
    "Record a clip",
    "Play a clip",
    "Record a clip",
    "Done",
    "Save"
  );
  expect(phone.readTimer().tasks[0].params).toEqual(params);
});
