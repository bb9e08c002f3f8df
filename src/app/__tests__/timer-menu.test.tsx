import { screen } from "@testing-library/react-native";
import {
  buildCountdownSchedule,
  buildOnceSchedule,
  buildTask,
} from "@test/support/builders";
import {
  advanceTo,
  getPreviewTimes,
  getTimerRow,
  openTimer,
  pressControls,
  pressBack,
  renderApp,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone();
  phone.pickers.answers.date = "2027-01-25";
});

async function openMenu(overrides) {
  await phone.saveTimer(overrides);
  await renderApp(phone);
  await pressControls("More actions");
}

test.each([
  [
    "a repeating timer",
    {},
    ["Run now", "Skip next", "Pause until…", "Duplicate", "Delete"],
  ],
  [
    "a Once timer",
    { schedule: buildOnceSchedule("2027-01-09", "08:00") },
    ["Run now", "Duplicate", "Delete"],
  ],
  [
    "a countdown",
    { schedule: buildCountdownSchedule(240) },
    ["Run now", "Duplicate", "Delete"],
  ],
  ["a timer without tasks", { tasks: [] }, ["Duplicate", "Delete"]],
])(
  "the menu of %s offers only what applies",
  async (_name, overrides, expectedLabels) => {
    await openMenu(overrides);
    expect(
      screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel)
    ).toEqual(expectedLabels);
  }
);

test("Back closes the menu", async () => {
  await openMenu();
  await pressBack();
  expect(screen.queryByText("Run now")).toBeNull();
});

test("Run now is logged as a manual run", async () => {
  await openMenu();
  await pressControls("Run now", "Details");
  expect(screen.getByText("Manual run")).toBeOnTheScreen();
});

test("Run now asks before it sends texts", async () => {
  await openMenu({ tasks: [buildTask("groupSms")] });
  await pressControls("Run now");
  expect(phone.sms.submittedMessages).toHaveLength(0);
  await pressControls("Run and send");
  expect(phone.sms.submittedMessages).toHaveLength(1);
});

test("Skip next shows on the row", async () => {
  await openMenu();
  await pressControls("Skip next");
  expect(getTimerRow()).toHaveTextContent(
    /08:00Tomorrow.*Skips today at 08:00/
  );
});

test("Pause until shows on the row", async () => {
  await openMenu();
  await pressControls("Pause until…");
  expect(getTimerRow()).toHaveTextContent(/Paused until Mon 25 Jan/);
});

test("Pause until shows in the editor's preview", async () => {
  await openMenu();
  await pressControls("Pause until…");
  await openTimer();
  expect(getPreviewTimes()[0]).toBe("Mon 25 Jan 08:00");
});

test("Resume restores the next fire time", async () => {
  await openMenu();
  await pressControls("Pause until…", "More actions", "Resume");
  expect(getTimerRow()).toHaveTextContent(/08:00Today/);
});

test("Duplicate stores nothing until Save", async () => {
  await openMenu();
  await pressControls("Duplicate");
  expect(screen.getByDisplayValue("Morning copy")).toBeOnTheScreen();
  expect(phone.readTimers()).toHaveLength(1);
});

test("a saved duplicate has new timer and task ids", async () => {
  await openMenu();
  await pressControls("Duplicate", "Save");
  expect(
    new Set(phone.readTimers().flatMap(({ id, tasks }) => [id, tasks[0].id]))
      .size
  ).toBe(4);
});

test("cancelling Delete keeps the timer", async () => {
  await openMenu();
  await pressControls("Delete", "Cancel");
  expect(getTimerRow()).toBeOnTheScreen();
});

test("Skip next in a menu that stayed open past its time skips nothing", async () => {
  await openMenu();
  await advanceTo(phone, "2027-01-08T08:00");
  await pressControls("Skip next");
  expect(phone.readTimer().nextFireAt).toBe("2027-01-09T08:00:00+01:00");
});
