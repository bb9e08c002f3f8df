import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { App } from "@/app/App";
import { flushPromises } from "../fakes/fake-clock";

afterEach(cleanup);

/** Runs `action`, and then lets the engine and React finish what it started. */
export function runAndSettle(action = () => {}) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

export async function renderApp(phone) {
  const { engine, platform } = phone.openApp();
  render(<App engine={engine} platform={platform} />);
  await runAndSettle();
}

/** Presses each element in turn, found by its accessibility label or else by its text. */
export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
    await runAndSettle();
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle();
}

/** Answers the date or time picker that the field `label` opens. */
export function pickValue(phone, label, value) {
  phone.pickers.answers = { date: value, time: value };
  return pressControls(new RegExp(`^${label}, `));
}

export const pressBack = () =>
  runAndSettle(() => DeviceEventEmitter.emit("hardwareBackPress"));
export const advanceTo = (phone, localDateTime) =>
  runAndSettle(() => phone.advanceTo(localDateTime));
export const advanceBy = (phone, durationMs) =>
  runAndSettle(() => phone.advanceBy(durationMs));

export function getTimerRow(name = "Morning") {
  return screen.getByRole("button", { name });
}

export async function openTimer(name = "Morning") {
  fireEvent.press(getTimerRow(name));
  await runAndSettle();
}

export async function openNewTimer(phone, name = "Morning") {
  await renderApp(phone);
  await pressControls(/^(Create|New timer)$/);
  await typeText("Name", name);
}

export async function openNewTask(phone, taskName) {
  await openNewTimer(phone);
  await pressControls("Add task", taskName);
}

export async function addMessageTask(taskName, title) {
  await pressControls("Add task", taskName);
  await typeText("Title", title);
  await pressControls("Done");
}

/** Returns the rows of "Next 5 fire times", such as "Mon 11 Jan 08:00". */
export function getPreviewTimes() {
  return screen
    .queryAllByRole("listitem")
    .map((row) => row.props["aria-label"]);
}
