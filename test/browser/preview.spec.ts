import { expect, test as baseTest } from "@playwright/test";
import { createPageActions } from "./page-actions";

const test = baseTest.extend({
  async app({ page }, provide) {
    const errors = [];
    page.on(
      "console",
      (message) => message.type() === "error" && errors.push(message.text())
    );
    page.on("pageerror", (error) => errors.push(error.message));
    page.on(
      "request",
      (request) =>
        !/^(http:\/\/localhost|data:)/.test(request.url()) &&
        errors.push(request.url())
    );
    await page.clock.install({ time: "2027-01-08T07:18:00+01:00" });
    await page.goto("/");

    await provide(createPageActions(page));
    expect(errors).toEqual([]);
  },
});

async function createDialogTimer({ tapControls, fillField }) {
  await tapControls("Create");
  await fillField("Name", "Tablets");
  await tapControls("Time, 08:00");
  await fillField("Select time", "07:30");
  await tapControls("OK", "Add task", "Dialog");
  await fillField("Title", "<b>Take one</b>");
  await tapControls("Done", "Save");
}

test("the preview starts empty", async ({ app }) => {
  await expect(app.getText("No timers yet")).toBeVisible();
});

test("a timer raises its dialog at its time, with its text as typed", async ({
  page,
  app,
}) => {
  await createDialogTimer(app);
  await expect(app.getText("Every day 07:30")).toBeVisible();
  await page.clock.fastForward("12:00");
  await expect(page.getByRole("alertdialog")).toContainText("<b>Take one</b>");
});

test("a timer keeps its next fire time across a reload", async ({
  page,
  app,
}) => {
  await createDialogTimer(app);
  await expect(app.getText("Every day 07:30")).toBeVisible();
  await page.reload();
  await expect(
    page.getByRole("button", { name: /^Tablets 07:30 Today/ })
  ).toBeVisible();
});

test("OK stays in view below 1,000 characters on a small phone", async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.tapControls("Create", "Add task", "Dialog");
  await app.fillField("Message", "word ".repeat(200));
  await app.tapControls("Test");
  await expect(page.getByRole("button", { name: "OK" })).toBeInViewport({
    ratio: 1,
  });
});

test("Save scrolls to the first error", async ({ app }) => {
  await app.tapControls(
    "Daily reminder",
    "Yearly by month",
    "Every month",
    "Save"
  );
  await expect(
    app.getText("Choose at least one day.").first()
  ).toBeInViewport();
});

test("a task that was just added is scrolled into view", async ({ app }) => {
  await app.tapControls("Create", "Add task", "Wi-Fi", "Done");
  await expect(app.getText("Switch Wi-Fi")).toBeInViewport();
});

test("a swipe reveals a task's Delete", async ({ page, app }) => {
  await app.tapControls("Create", "Add task", "Wi-Fi", "Done");
  await app.getText("Switch Wi-Fi").hover();
  const { x, y, width } = await app.getText("Switch Wi-Fi").boundingBox();
  await page.mouse.move(x + width - 10, y);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
  await page.mouse.up();
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(app.getText("No tasks yet")).toBeVisible();
});

test("dragging a task by its handle reorders the list", async ({
  page,
  app,
}) => {
  await app.tapControls("Daily reminder", "Add task", "Wi-Fi", "Done");
  // The handle has no accessible name. It follows the menu button.
  const handle = page.locator('[aria-label="Task actions"] + *').first();
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height * 1.7, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByText(/^(Show a dialog|Switch Wi-Fi)$/)).toHaveText([
    "Switch Wi-Fi",
    "Show a dialog",
  ]);
});

test("a double tap on OK answers only one of two dialogs", async ({
  page,
  app,
}) => {
  await app.tapControls("Daily reminder", "Add task", "Dialog");
  await app.fillField("Title", "Second");
  await app.tapControls("Done", "Save", "More actions", "Run now");
  await expect(app.getText("1 of 2")).toBeVisible();
  // On a paused clock, the result does not depend on the machine's speed.
  await page.clock.pauseAt("2027-01-08T07:30:00+01:00");
  await page.getByRole("button", { name: "OK" }).dblclick();
  await expect(page.getByRole("alertdialog")).toContainText("Second");
});

test("a countdown runs its task at zero", async ({ page, app }) => {
  await app.tapControls("Create", "Countdown", "Add task", "Vibrate", "Done");
  await app.fillField("Name", "Tea");
  await app.tapControls("Save", "Run log");
  await page.clock.fastForward("05:00");
  await expect(app.getText("Asked for 3 vibrations")).toBeVisible();
});

test("a failed run leads to its permission, and succeeds after the grant", async ({
  page,
  app,
}) => {
  await page.goto("/?sampleData");
  await app.tapControls(
    "Run log",
    "Open permissions",
    "Grant: Text messages",
    "Allow",
    "Back",
    "Back"
  );
  await page.getByRole("button", { name: "More actions" }).nth(1).click();
  await app.tapControls("Run now", "Run and send");
  await expect(app.getText("Text the family ran.")).toBeVisible();
});

test("a timer can be paused until a date", async ({ app }) => {
  await app.tapControls(
    "Daily reminder",
    "Save",
    "More actions",
    "Pause until…"
  );
  await app.fillField("Select date", "2027-01-25");
  await app.tapControls("OK");
  await expect(app.getText("Paused until Mon 25 Jan")).toBeVisible();
});

test("a long press leads to a confirmed Delete", async ({ page, app }) => {
  await app.tapControls("Daily reminder", "Save");
  await page
    .getByRole("button", { name: /^Daily reminder 08:00/ })
    .click({ delay: 800 });
  await app.tapControls("Delete");
  await expect(app.getText("Delete “Daily reminder”?")).toBeVisible();
  await expect(app.getText("Duplicate")).toBeHidden();
  await app.tapControls("Delete");
  await expect(app.getText("No timers yet")).toBeVisible();
});

test("the panel reboots the phone and jumps to the next fire time", async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.tapControls(
    "Quiet at night",
    "Save",
    "Reboot",
    "Jump to the next fire time"
  );
  await expect(page.getByTestId("phone-events")).toContainText(
    "Ringer set to silent"
  );
});
