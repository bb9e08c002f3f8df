import { PERMISSION_NAMES } from "@/constants/permissions";
import type { Session } from "./session";

const LONGEST_NAME =
  "Grandmother’s afternoon medication and blood pressure check!";
const LONGEST_BODY =
  "Take the white tablet first, then wait ten minutes before the yellow one. "
    .repeat(14)
    .slice(0, 1000);

export const SCENARIOS: Record<string, (session: Session) => Promise<void>> = {
  async list({
    page,
    openPreview,
    tapControls,
    fillField,
    captureScreen,
    scrollToText,
  }) {
    await openPreview();
    await captureScreen("empty");
    await tapControls("Run log");
    await captureScreen("empty-log");
    await openPreview("sampleData");
    await page.clock.fastForward("01:17");
    await captureScreen("timers");
    await tapControls("Tea");
    await captureScreen("countdown");
    await tapControls("Cancel", "Run log");
    await captureScreen("run-log");
    await tapControls("Back", "Permissions");
    await captureScreen("permissions");
    await scrollToText("Nothing leaves");
    await captureScreen("permissions-end");
    await tapControls("Back");
    await page.getByLabel("More actions").nth(1).click();
    await captureScreen("menu");
    await tapControls("Pause until…");
    await fillField("Select date", "2027-01-25");
    await tapControls("OK");
    await captureScreen("paused");
    await page.getByLabel("More actions").nth(1).click();
    await tapControls("Delete");
    await captureScreen("delete");
    await tapControls("Cancel");
    await page.clock.fastForward("41:00");
    await captureScreen("dialog");
    await tapControls("OK");
    await captureScreen("after-run");
  },

  async editor({ openPreview, tapControls, captureScreen, scrollToText }) {
    await openPreview("sampleData");
    await tapControls("3 tasks");
    await captureScreen("weekly");
    await scrollToText("Add task");
    await captureScreen("tasks");
    await tapControls("Task actions");
    await captureScreen("task-menu");
    await tapControls("Delete");
    await captureScreen("undo");
    await tapControls("Back");
    await captureScreen("discard");
    await tapControls("Discard", "New timer", "Once");
    await captureScreen("once");
    await tapControls("Every N days", "Repeat during the day");
    await captureScreen("every-n-days");
    await tapControls("Countdown");
    await captureScreen("countdown");
    await tapControls("Yearly by month", "Save");
    await captureScreen("invalid");
    await tapControls("Every month", "31");
    await scrollToText("skips");
    await captureScreen("month-days");
    await tapControls("Weeks", "Last", "Friday");
    await captureScreen("month-weeks");
    await tapControls("Add task");
    await captureScreen("task-picker");
  },

  async tasks({ openPreview, tapControls, fillField, captureScreen }) {
    await openPreview();
    await tapControls("Create");
    await fillField("Name", "Morning medication");
    await tapControls("Add task", "Dialog");
    await fillField("Title", "Time for your tablets");
    await fillField(
      "Message",
      "One white and one yellow, with a full glass of water. Eat something first."
    );
    await captureScreen("dialog");
    await tapControls("Done", "Add task", "Notification");
    await fillField("Title", "Stand up");
    await fillField("Message", "Stretch for a minute.");
    await captureScreen("notification");
    await tapControls(
      "Done",
      "Add task",
      "Group text",
      "Choose from contacts",
      "Ana Almeida",
      "Ben Dubois"
    );
    await captureScreen("contacts");
    await fillField("Search contacts", "xyz");
    await captureScreen("no-match");
    await tapControls("Done");
    await fillField("Message", "Home safe. Sleep well, all of you!");
    await fillField("Phone number", "(202) 555-0199");
    await tapControls("Add number");
    await fillField("Phone number", "call me");
    await tapControls("Add number");
    await captureScreen("group-text");
    await fillField("Phone number", "");
    await tapControls(
      "Done",
      "Add task",
      "Ringtone",
      "Choose a ringtone",
      "Daybreak",
      "Test"
    );
    await captureScreen("ringtone");
    for (const name of [
      "Vibrate",
      "Sound profile",
      "Brightness",
      "Wi-Fi",
      "Recording",
    ]) {
      await tapControls("Done", "Add task", name);
      await captureScreen(name.toLowerCase().replace(" ", "-"));
    }
    await tapControls("Record");
    await captureScreen("recorder");
    await tapControls("Stop", "Record a clip");
    await captureScreen("record-task");
    await tapControls("Test");
    await captureScreen("recording-screen");
    await tapControls("Stop", "Done", "Add task", "Wallpaper");
    await captureScreen("no-wallpaper");
    await tapControls("Choose an image", "Sunrise", "Both");
    await captureScreen("wallpaper");
    await tapControls("Done", "Add task", "App", "Choose an app");
    await captureScreen("apps");
    await tapControls("Calendar", "Close");
    await captureScreen("app");
  },

  async states({
    page,
    openPreview,
    tapControls,
    fillField,
    captureScreen,
    scrollToText,
  }) {
    await openPreview("sampleData");
    await tapControls("Cancel");
    await captureScreen("cancelled-countdown");
    await page.getByText("Water the plants").click();
    await scrollToText("Disabled until");
    await captureScreen("disabled-preview");
    await tapControls("Repeat during the day", "8 h", "Count");
    await scrollToText("In total");
    await captureScreen("repeat-error");
    await tapControls("Countdown");
    await fillField("Minutes", "4.5");
    await captureScreen("duration-error");
    await tapControls("Add task", "Recording", "Record", "Stop", "Delete clip");
    await captureScreen("delete-clip");
    await tapControls("Delete");
    await captureScreen("deleted-clip");
    await openPreview();
    await page.getByLabel("More actions").first().click();
    await tapControls("Run now");
    await page.getByRole("alertdialog").waitFor();
    await page.clock.fastForward("42:00");
    await captureScreen("repeated-dialog");
    await tapControls("OK");
    // The log formats times while it renders, so this makes it throw.
    await page.evaluate("Date.prototype.toISOString = null");
    await tapControls("Run log");
    await captureScreen("error-boundary");
  },

  async limits({
    page,
    openPreview,
    tapControls,
    fillField,
    captureScreen,
    setStoredValue,
  }) {
    await openPreview();
    await tapControls("Create");
    await fillField("Name", LONGEST_NAME);
    await tapControls("Add task", "Dialog");
    await fillField("Title", LONGEST_NAME);
    await fillField("Message", LONGEST_BODY);
    await captureScreen("longest-editor");
    await tapControls("Test");
    await captureScreen("longest-dialog");
    await tapControls("OK", "Done", "Save");
    await captureScreen("longest-name");

    const stored = JSON.parse(
      await page.evaluate(() => localStorage.getItem("timers") ?? "")
    );
    const items = Array.from({ length: 400 }, (_, index) => ({
      ...stored.items[0],
      id: `timer-${index}`,
      name: `Timer ${index + 1}`,
    }));
    await setStoredValue("timers", { ...stored, items });
    await openPreview();
    await tapControls("New timer");
    await captureScreen("400-timers");
  },

  async faults({
    page,
    openPreview,
    tapControls,
    captureScreen,
    setStoredValue,
  }) {
    await openPreview("sampleData");
    await setStoredValue(
      "permissions",
      Object.fromEntries(PERMISSION_NAMES.map((name) => [name, "denied"]))
    );
    await setStoredValue("runLog", "damaged");
    await openPreview();
    await page.clock.fastForward("00:10");
    await captureScreen("denied-list");
    await tapControls("Permissions");
    await captureScreen("denied-permissions");
    await tapControls(
      "Back",
      "3 tasks",
      "Add task",
      "Group text",
      "Choose from contacts"
    );
    await captureScreen("denied-contacts");
    await tapControls("Back", "Done");
    await captureScreen("invalid-task");
    await tapControls("Back", "Brightness", "Test");
    await captureScreen("failed-test");
    await page.evaluate("Storage.prototype.setItem = null");
    await tapControls("Done", "Save");
    await captureScreen("write-error");
    await openPreview();
    await setStoredValue("timers", { formatVersion: 2 });
    await openPreview();
    await page.clock.fastForward("00:10");
    await captureScreen("read-error");
  },
};
