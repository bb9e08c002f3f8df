import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceBy,
  advanceTo,
  openNewTask,
  pressControls,
  pressBack,
  runAndSettle,
  typeText,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

const RINGTONE = { uri: "content://ringtones/1", title: "Daybreak" };

let phone;
beforeEach(() => {
  phone = createTestPhone();
  phone.pickers.answers = {
    ringtone: RINGTONE,
    imageUri: "file:///cache/image.jpg",
  };
  phone.apps.installedApps = [
    { packageName: "org.example.resume", label: "Résumé" },
    { packageName: "org.example.radio", label: "Radio" },
  ];
});

async function fillGroupText() {
  await typeText("Phone number", "202 555 0101");
  await typeText("Message", "Hello");
}

test.each([
  ["Dialog", () => typeText("Title", "Hello"), /^Dialog, ok: You tapped OK/],
  [
    "Notification",
    () => typeText("Message", "Hello"),
    "Notification, ok: Posted",
  ],
  ["Group text", fillGroupText, "Group text, ok: Sent to 1 person"],
  [
    "Ringtone",
    () => pressControls("Choose a ringtone"),
    "Ringtone, ok: Started Daybreak at 60%",
  ],
  [
    "Vibrate",
    () => typeText("Count (times)", "5"),
    "Vibrate, ok: Asked for 5 vibrations",
  ],
  [
    "Sound profile",
    () => pressControls("Loud"),
    "Sound profile, ok: Set to loud",
  ],
  [
    "Recording",
    () => pressControls("Record a clip"),
    "Recording, ok: Recorded 30 s",
  ],
  [
    "Brightness",
    () => pressControls("Automatic"),
    "Brightness, ok: Set to automatic",
  ],
  [
    "Wi-Fi",
    () => pressControls("Turn off"),
    /^Wi-Fi off, skipped: Android needs a tap/,
  ],
  [
    "Wallpaper",
    () => pressControls("Choose an image", "Lock"),
    "Wallpaper, ok: Lock screen changed",
  ],
  [
    "App",
    () => pressControls("Choose an app", "Radio"),
    "Open Radio, ok: Asked Android to open Radio",
  ],
])(
  "a %s task that is added in its editor fires",
  async (taskName, fillForm, expectedResult) => {
    await openNewTask(phone, taskName);
    await fillForm();
    await pressControls("Done", "Save", "Run log");
    await advanceTo(phone, "2027-01-08T08:01");
    await runAndSettle(() =>
      phone.readPendingDialogs().forEach(phone.getEngine().acknowledgeDialog)
    );
    expect(screen.getByLabelText(expectedResult)).toBeOnTheScreen();
  }
);

describe("Test", () => {
  test("shows a failure in place", async () => {
    phone.setPermission("writeSettings", "denied");
    await openNewTask(phone, "Brightness");
    await pressControls("Test");
    expect(
      screen.getByText("Permission to change system settings is off.")
    ).toBeOnTheScreen();
  });

  test("uses the slider's value", async () => {
    await openNewTask(phone, "Brightness");
    fireEvent(screen.getByLabelText("Level"), "valueChange", 20);
    await pressControls("Test");
    expect(phone.device.brightness).toBe(51);
  });

  test("of an invalid task shows the field's error and runs nothing", async () => {
    await openNewTask(phone, "Notification");
    await pressControls("Test");
    expect(screen.getByRole("alert")).toHaveTextContent(
      /Enter a title or a message/
    );
    expect(phone.notifier.notifications).toEqual([]);
  });

  test("of a dialog covers the editor until OK", async () => {
    await openNewTask(phone, "Dialog");
    await typeText("Title", "Hello");
    await pressControls("Test");
    expect(screen.queryByLabelText("Title")).toBeNull();
    await pressControls("OK");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Hello");
  });

  test.each(["Stop", "Done"])("of a ringtone ends at %s", async (label) => {
    await openNewTask(phone, "Ringtone");
    await pressControls("Choose a ringtone", "Test");
    await advanceBy(phone, 1000);
    await pressControls(label);
    expect(phone.audioPlayer.playbacks).toMatchObject([{ isPlaying: false }]);
  });
});

test("the dialog editor asks for its missing permissions one at a time", async () => {
  phone.setPermission("overlay", "denied");
  phone.setPermission("fullScreenAlerts", "denied");
  await openNewTask(phone, "Dialog");
  expect(screen.getByText(/while you use other apps/)).toBeOnTheScreen();
  await pressControls("Grant");
  expect(screen.getByText(/on the lock screen/)).toBeOnTheScreen();
});

test("a message past its limit is kept whole and refused at Done", async () => {
  await openNewTask(phone, "Dialog");
  await typeText("Message", "a".repeat(1001));
  await pressControls("Done");
  expect(screen.getByText("1001/1000")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent(/Shorten this to 1000/);
});

test("Back asks before it discards a changed task", async () => {
  await openNewTask(phone, "Dialog");
  await typeText("Title", "Hello");
  await pressBack();
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("the vibration's total length follows its fields", async () => {
  await openNewTask(phone, "Vibrate");
  await typeText("Duration (ms)", "1,000");
  expect(screen.getByText("3.6 s")).toBeOnTheScreen();
});

test.each([
  ["Wi-Fi", 36, [], /Android 10 and later need a tap/],
  ["Wi-Fi", 28, [], /switches by itself/],
  ["App", 34, ["Close"], /this phone will skip the task/],
  ["Sound profile", 36, ["Silent"], /also turns on Do Not Disturb/],
])(
  "the %s editor says what API level %i will do",
  async (taskName, apiLevel, choices, expectedText) => {
    phone.device.apiLevel = apiLevel;
    await openNewTask(phone, taskName);
    await pressControls(...choices);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);

describe("pickers", () => {
  test("a ringtone that cannot be opened is refused when it is picked", async () => {
    phone.audioPlayer.unplayableUris.add(RINGTONE.uri);
    await openNewTask(phone, "Ringtone");
    await pressControls("Choose a ringtone");
    expect(screen.getByRole("alert")).toHaveTextContent(
      /won’t let this app play Daybreak/
    );
  });

  test.each([
    ["Ringtone", "Choose a ringtone", "No ringtone was chosen."],
    ["Wallpaper", "Choose an image", "No image was chosen."],
  ])("a cancelled %s picker says so", async (taskName, label, expectedText) => {
    phone.pickers.answers = {};
    await openNewTask(phone, taskName);
    await pressControls(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("the app search ignores case and accents", async () => {
    await openNewTask(phone, "App");
    await pressControls("Choose an app");
    await typeText("Search apps", " RESUME");
    expect(screen.getByRole("radio")).toHaveTextContent(/Résumé/);
  });

  test("an app search without a match says so", async () => {
    await openNewTask(phone, "App");
    await pressControls("Choose an app");
    await typeText("Search apps", "chess");
    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });

  test("an app list that fails to load can be retried", async () => {
    jest
      .spyOn(phone.apps, "listLaunchableApps")
      .mockRejectedValueOnce(new Error("package manager died"));
    await openNewTask(phone, "App");
    await pressControls("Choose an app", "Retry");
    expect(screen.getByText("Radio")).toBeOnTheScreen();
  });
});

test("a choice made while the gallery is open is kept", async () => {
  let finishPick;
  phone.files.cachedUris.add("file:///cache/slow.jpg");
  phone.pickers.pickImage = () =>
    new Promise((resolve) => (finishPick = resolve));
  await openNewTask(phone, "Wallpaper");
  await pressControls("Choose an image", "Lock");
  await runAndSettle(() => finishPick("file:///cache/slow.jpg"));
  await pressControls("Done", "Save");
  expect(phone.readTimer().tasks[0].params.target).toBe("lock");
});

test("the brightness level survives a switch to Automatic and back", async () => {
  await openNewTask(phone, "Brightness");
  fireEvent(screen.getByLabelText("Level"), "valueChange", 15);
  await pressControls("Automatic", "Set level", "Done");
  expect(screen.getByText("15%")).toBeOnTheScreen();
});

test("a ringtone takes its volume and length from its fields", async () => {
  await openNewTask(phone, "Ringtone");
  fireEvent(screen.getByLabelText("Volume"), "valueChange", 25);
  await typeText("Play for (sec)", "90");
  await pressControls("Choose a ringtone", "Done");
  expect(screen.getByText("Daybreak at 25% for 1 min 30 s")).toBeOnTheScreen();
});

test.each(["Dialog", "Notification"])(
  "the %s preview follows the title",
  async (taskName) => {
    await openNewTask(phone, taskName);
    await typeText("Title", "Hello");
    expect(screen.getByText("Hello")).toBeOnTheScreen();
  }
);
