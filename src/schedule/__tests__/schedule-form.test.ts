import { getIanaTimeZone } from "@test/fakes/iana-time-zone";
import storedValues from "@test/fixtures/stored-format-1.json";
import { buildCountdownSchedule } from "@test/support/builders";
import { extractSchedule } from "../schedule";
import {
  convertToForm,
  convertToSchedule,
  createDefaultScheduleForm,
} from "../schedule-form";

const createForm = (now) =>
  createDefaultScheduleForm({
    nowMs: Date.parse(now),
    timeZone: getIanaTimeZone("UTC"),
  });
const schedules = [
  ...storedValues.timers.items.map(extractSchedule),
  buildCountdownSchedule(90, "2027-02-01", "06:30"),
];

test.each(schedules)(
  "a $mode schedule is unchanged by a round trip through the form (%#)",
  (schedule) => {
    expect(
      convertToSchedule(
        convertToForm(schedule, createForm("2027-06-01T12:00Z"))
      )
    ).toEqual(schedule);
  }
);

test.each([
  ["07:18", "08:00"],
  ["23:30", "23:59"],
])("at %s the default time is %s today", (time, expectedTime) => {
  expect(createForm(`2027-01-08T${time}Z`)).toMatchObject({
    date: "2027-01-08",
    time: expectedTime,
  });
});
