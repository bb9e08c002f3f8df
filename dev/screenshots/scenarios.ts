import { PERMISSION_NAMES } from "@/constants/permissions";
import type { Session } from "./session";

const LONGEST_NAME =
  "Grandmother’s afternoon medication and blood pressure check!";
const LONGEST_BODY =
  "Take the white tablet first, then wait ten minutes before the yellow one. "
    .repeat(14)
    .slice(0, 1000);

export const SCENARIOS: Record<string, (session: Session) => Promise<void>> = {
  async list({ page, open, tap, fill, capture, scrollTo }) {
    await open();
    await capture("empty");
    await tap("Run log");
    await capture("empty-log");
    await open("sampleData");
    await page.clock.fastForward("01:17");
    await capture("timers");
    await tap("Tea");
    await capture("countdown");
    await tap("Cancel", "Run log");
    await capture("run-log");
    await tap("Back", "Permissions");
    await capture("permissions");
    await scrollTo("Nothing leaves");
    await capture("permissions-end");
    await tap("Back");
    await page.getByLabel("More actions").nth(1).click();
    await capture("menu");
    await tap("Pause until…");
    await fill("Select date", "2027-01-25");
    await tap("OK");
    await capture("paused");
    await page.getByLabel("More actions").nth(1).click();
    await tap("Delete");
    await capture("delete");
    await tap("Cancel");
    await page.clock.fastForward("41:00");
    await capture("dialog");
    await tap("OK");
    await capture("after-run");
  },

  async editor({ open, tap, capture, scrollTo }) {
    await open("sampleData");
    await tap("3 tasks");
    await capture("weekly");
    await scrollTo("Add task");
    await capture("tasks");
    await tap("Task actions");
    await capture("task-menu");
    await tap("Delete");
    await capture("undo");
    await tap("Back");
    await capture("discard");
    await tap("Discard", "New timer", "Once");
    await capture("once");
    await tap("Every N days", "Repeat during the day");
    await capture("every-n-days");
    await tap("Countdown");
    await capture("countdown");
    await tap("Yearly by month", "Save");
    await capture("invalid");
    await tap("Every month", "31");
    await scrollTo("skips");
    await capture("month-days");
    await tap("Weeks", "Last", "Friday");
    await capture("month-weeks");
    await tap("Add task");
    await capture("task-picker");
  },

  async tasks({ open, tap, fill, capture }) {
    await open();
    await tap("Create");
    await fill("Name", "Morning medication");
    await tap("Add task", "Dialog");
    await fill("Title", "Time for your tablets");
    await fill(
      "Message",
      "One white and one yellow, with a full glass of water. Eat something first."
    );
    await capture("dialog");
    await tap("Done", "Add task", "Notification");
    await fill("Title", "Stand up");
    await fill("Message", "Stretch for a minute.");
    await capture("notification");
    await tap(
      "Done",
      "Add task",
      "Group text",
      "Choose from contacts",
      "Ana Almeida",
      "Ben Dubois"
    );
    await capture("contacts");
    await fill("Search contacts", "xyz");
    await capture("no-match");
    await tap("Done");
    await fill("Message", "Home safe. Sleep well, all of you!");
    await fill("Phone number", "(202) 555-0199");
    await tap("Add number");
    await fill("Phone number", "call me");
    await tap("Add number");
    await capture("group-text");
    await fill("Phone number", "");
    await tap(
      "Done",
      "Add task",
      "Ringtone",
      "Choose a ringtone",
      "Daybreak",
      "Test"
    );
    await capture("ringtone");
    for (const name of [
      "Vibrate",
      "Sound profile",
      "Brightness",
      "Wi-Fi",
      "Recording",
    ]) {
      await tap("Done", "Add task", name);
      await capture(name.toLowerCase().replace(" ", "-"));
    }
    await tap("Record");
    await capture("recorder");
    await tap("Stop", "Record a clip");
    await capture("record-task");
    await tap("Test");
    await capture("recording-screen");
    await tap("Stop", "Done", "Add task", "Wallpaper");
    await capture("no-wallpaper");
    await tap("Choose an image", "Sunrise", "Both");
    await capture("wallpaper");
    await tap("Done", "Add task", "App", "Choose an app");
    await capture("apps");
    await tap("Calendar", "Close");
    await capture("app");
  },

  async limits({ page, open, tap, fill, capture, setStoredValue }) {
    await open();
    await tap("Create");
    await fill("Name", LONGEST_NAME);
    await tap("Add task", "Dialog");
    await fill("Title", LONGEST_NAME);
    await fill("Message", LONGEST_BODY);
    await capture("longest-editor");
    await tap("Test");
    await capture("longest-dialog");
    await tap("OK", "Done", "Save");
    await capture("longest-name");

    const stored = JSON.parse(
      await page.evaluate(() => localStorage.getItem("timers") ?? "")
    );
    const items = Array.from({ length: 400 }, (_, index) => ({
      ...stored.items[0],
      id: `timer-${index}`,
      name: `Timer ${index + 1}`,
    }));
    await setStoredValue("timers", { ...stored, items });
    await open();
    await tap("New timer");
    await capture("400-timers");
  },

  async faults({ page, open, tap, capture, setStoredValue }) {
    await open("sampleData");
    await setStoredValue(
      "permissions",
      Object.fromEntries(PERMISSION_NAMES.map((name) => [name, "denied"]))
    );
    await setStoredValue("runLog", "damaged");
    await open();
    await page.clock.fastForward("00:10");
    await capture("denied-list");
    await tap("Permissions");
    await capture("denied-permissions");
    await tap(
      "Back",
      "3 tasks",
      "Add task",
      "Group text",
      "Choose from contacts"
    );
    await capture("denied-contacts");
    await tap("Back", "Done");
    await capture("invalid-task");
    await tap("Back", "Brightness", "Test");
    await capture("failed-test");
    await page.evaluate("Storage.prototype.setItem = null");
    await tap("Done", "Save");
    await capture("write-error");
    await open();
    await setStoredValue("timers", { formatVersion: 2 });
    await open();
    await page.clock.fastForward("00:10");
    await capture("read-error");
  },
};
