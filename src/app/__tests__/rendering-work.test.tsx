import { screen } from "@testing-library/react-native";
import * as appText from "@/components/AppText";
import * as timerCard from "@/components/timers/TimerCard";
import * as fireTimes from "@/schedule/fire-times";
import { buildCountdownSchedule } from "@test/support/builders";
import {
  advanceBy,
  openTimer,
  pressControls,
  renderApp,
  runAndSettle,
  typeText,
} from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

const renderText = jest.spyOn(appText, "AppText");
const renderCard = jest.spyOn(timerCard, "TimerCard");
const getNextFireTimes = jest.spyOn(fireTimes, "getNextFireTimes");

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

async function saveTimers(timerCount) {
  for (let index = 0; index < timerCount; index++) {
    await phone.saveTimer({ id: `timer-${index}`, name: `Timer ${index}` });
  }
}

const saveCountdown = () =>
  phone.saveTimer({
    id: "tea",
    name: "Tea",
    schedule: buildCountdownSchedule(240),
  });

test("a toggle renders one row", async () => {
  await saveTimers(4);
  await renderApp(phone);
  renderCard.mockClear();
  await pressControls("Timer 2");
  expect(renderCard.mock.calls.map(([{ timer }]) => timer.name)).toEqual([
    "Timer 2",
  ]);
});

test("a countdown tick renders only the countdown's bar", async () => {
  await saveTimers(2);
  await saveCountdown();
  await renderApp(phone);
  renderText.mockClear();
  await advanceBy(phone, 1000);
  expect(
    renderText.mock.calls.map(([{ children }]) => [children].flat()[0])
  ).toEqual(["Tea", "03:59", "Cancel"]);
});

test("typing a name does not recompute fire times", async () => {
  await saveTimers(1);
  await renderApp(phone);
  await openTimer("Timer 0");
  expect(getNextFireTimes).toHaveBeenCalled();
  getNextFireTimes.mockClear();
  await typeText("Name", "Evening");
  expect(getNextFireTimes).not.toHaveBeenCalled();
});

test("in the background, nothing but the alarm is pending", async () => {
  await saveCountdown();
  await renderApp(phone);
  await runAndSettle(phone.leaveApp);
  expect(phone.clock.getTimeoutCount()).toBe(phone.alarms.timesByTimerId.size);
});

describe("with 200 timers that have each run", () => {
  beforeEach(async () => {
    await saveTimers(200);
    await phone.setLocalTime("2027-01-08T08:00");
    await renderApp(phone);
  });

  test("the list mounts only a window of rows", () => {
    expect(screen.getAllByRole("switch").length).toBeLessThan(40);
  });

  test("the log mounts only a window of entries", async () => {
    await pressControls("Run log");
    expect(screen.getAllByText("Posted").length).toBeLessThan(40);
  });
});
