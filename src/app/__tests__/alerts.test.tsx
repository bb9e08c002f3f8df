import { render, screen } from "@testing-library/react-native";
import {
  addRepeat,
  buildTask,
  buildWeeklySchedule,
} from "@test/support/builders";
import {
  advanceTo,
  openTimer,
  pressControls,
  pressBack,
  renderApp,
  runAndSettle,
  typeText,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";
import { AlertApp } from "../AlertApp";

const dialog = buildTask("dialog");

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

describe("in the main activity", () => {
  async function fireOverEditor() {
    await phone.saveTimer({ tasks: [dialog] });
    await renderApp(phone);
    await openTimer();
    await typeText("Name", "Unsaved name");
    await advanceTo(phone, "2027-01-08T08:00");
  }

  test("unsaved edits survive a dialog", async () => {
    await fireOverEditor();
    await pressControls("OK");
    expect(screen.getByDisplayValue("Unsaved name")).toBeOnTheScreen();
  });

  test("Back reaches neither the dialog nor the screen under it", async () => {
    await fireOverEditor();
    await pressBack();
    await pressControls("OK");
    expect(screen.queryByText("Discard changes?")).toBeNull();
  });

  test("a dialog from before a reboot shows with its day", async () => {
    await phone.saveTimer({ tasks: [dialog] });
    await phone.advanceTo("2027-01-09T07:00");
    phone.reboot();
    await renderApp(phone);
    expect(screen.getByText("Yesterday")).toBeOnTheScreen();
  });
});

describe("in the alert activity", () => {
  async function renderAlertApp(overrides, localDateTime = "2027-01-08T08:00") {
    await phone.saveTimer({ tasks: [dialog], ...overrides });
    phone.killProcess();
    await phone.advanceTo(localDateTime);
    const { engine, platform } = phone.getProcess();
    render(<AlertApp engine={engine} platform={platform} />);
    await runAndSettle();
  }

  test("OK is the only control", async () => {
    await renderAlertApp();
    expect(screen.getByRole("button")).toHaveAccessibleName("OK");
  });

  test("OK on the last dialog finishes the activity", async () => {
    await renderAlertApp();
    await pressControls("OK");
    expect(phone.activities.getResumedActivity()).toBeNull();
  });

  test("Back finishes the activity and leaves the dialog pending", async () => {
    await renderAlertApp();
    await pressBack();
    expect(phone.activities.getResumedActivity()).toBeNull();
    expect(phone.readPendingDialogs()).toHaveLength(1);
  });

  test("queued dialogs show in turn", async () => {
    await renderAlertApp({
      tasks: [dialog, buildTask("dialog", { title: "Second" }, "task-2")],
    });
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
    await pressControls("OK");
    expect(screen.getByText("Second")).toBeOnTheScreen();
  });

  test("repeats of one dialog are counted", async () => {
    await renderAlertApp(
      { schedule: addRepeat(buildWeeklySchedule("08:00"), 30, 3) },
      "2027-01-08T09:00"
    );
    expect(screen.getByText("3 times since 08:00")).toBeOnTheScreen();
  });

  test("an OK that cannot be stored shows the error", async () => {
    await renderAlertApp();
    phone.store.unwritableKeys.add("pendingDialogs");
    await pressControls("OK");
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  test("Back during a scheduled recording saves the clip", async () => {
    await renderAlertApp({
      tasks: [buildTask("recordPlay", { action: "record" })],
    });
    await pressBack();
    expect(phone.readClips()).toHaveLength(1);
  });

  test("a scheduled recording covers the dialog until Stop", async () => {
    await renderAlertApp({
      tasks: [dialog, buildTask("recordPlay", { action: "record" })],
    });
    expect(screen.queryByText("OK")).toBeNull();
    await pressControls("Stop");
    expect(screen.getByText("OK")).toBeOnTheScreen();
  });
});
