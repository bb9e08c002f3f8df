import { getIanaTimeZone } from "@test/fakes/iana-time-zone";
import {
  addRepeat,
  buildCountdownSchedule,
  buildOnceSchedule,
  buildWeeklySchedule,
} from "@test/support/builders";
import { isSameSchedule } from "../schedule";
import { validateSchedule, validateUpcomingTime } from "../validate-schedule";

const context = {
  nowMs: Date.parse("2027-01-08T07:18Z"),
  timeZone: getIanaTimeZone("UTC"),
};
const daily = buildWeeklySchedule("22:00");
const everyNDays = {
  mode: "everyNDays",
  time: "08:00",
  startDate: "2027-01-08",
  inDayRepeat: false,
};
const yearly = {
  mode: "yearlyMonth",
  time: "08:00",
  months: [4],
  monthSubMode: "days",
  monthDays: [1],
  inDayRepeat: false,
};

test.each([
  ["weekly without a weekday", buildWeeklySchedule("08:00", []), "weekdays"],
  ["every 0 days", { ...everyNDays, everyNDays: 0 }, "everyNDays"],
  ["every 366 days", { ...everyNDays, everyNDays: 366 }, "everyNDays"],
  ["an empty day count", { ...everyNDays, everyNDays: NaN }, "everyNDays"],
  ["yearly without a month", { ...yearly, months: [] }, "months"],
  ["yearly without a day", { ...yearly, monthDays: [] }, "monthDays"],
  [
    "yearly without a week",
    { ...yearly, monthSubMode: "weeks", monthWeeks: [], weekdays: [1] },
    "monthWeeks",
  ],
  ["a countdown of 4 seconds", buildCountdownSchedule(4), "countdownSeconds"],
  [
    "a countdown of 100 hours",
    buildCountdownSchedule(360_000),
    "countdownSeconds",
  ],
  [
    "an end time equal to the start",
    addRepeat(daily, 30, "22:00"),
    "repeatEndTime",
  ],
  [
    "an end time on the next day",
    addRepeat(daily, 30, "01:00"),
    "repeatEndTime",
  ],
  ["an interval of 0", addRepeat(daily, 0, 3), "repeatIntervalMin"],
])("%s is refused", (_name, schedule, expectedField) => {
  expect(Object.keys(validateSchedule(schedule))).toEqual([expectedField]);
});

test.each([5, 359_999])("a countdown of %i seconds is valid", (seconds) => {
  expect(validateSchedule(buildCountdownSchedule(seconds))).toEqual({});
});

test("a count that passes midnight is refused with the largest that fits", () => {
  expect(validateSchedule(addRepeat(daily, 30, 5)).repeatCount).toMatch(
    /most that fit is 4\./
  );
});

test("the largest count that fits is valid", () => {
  expect(validateSchedule(addRepeat(daily, 30, 4))).toEqual({});
});

test.each([
  ["a past date", buildOnceSchedule("2027-01-07", "09:00"), "date"],
  ["a past time today", buildOnceSchedule("2027-01-08", "07:18"), "time"],
  [
    "a countdown that has ended",
    buildCountdownSchedule(60, "2027-01-08", "07:00"),
    "time",
  ],
  ["31 April", { ...yearly, monthDays: [31] }, "monthDays"],
])("%s has no upcoming time", (_name, schedule, expectedField) => {
  expect(Object.keys(validateUpcomingTime(schedule, context))).toEqual([
    expectedField,
  ]);
});

test("the order of a selection does not make a schedule different", () => {
  expect(
    isSameSchedule(
      buildWeeklySchedule("08:00", [5, 1]),
      buildWeeklySchedule("08:00", [1, 5])
    )
  ).toBe(true);
});
