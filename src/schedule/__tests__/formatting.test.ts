import { getIanaTimeZone } from "@test/fakes/iana-time-zone";
import {
  addRepeat,
  buildCountdownSchedule,
  buildOnceSchedule,
  buildWeeklySchedule,
} from "@test/support/builders";
import { MONTHS, parseIsoTime } from "../calendar";
import {
  formatLocalTime,
  formatRelativeDay,
  formatTimeUntil,
} from "../format-date-time";
import { formatDigitalDuration } from "../format-duration";
import {
  formatScheduleSummary,
  formatSkippedMonths,
} from "../schedule-summary";

const context = {
  nowMs: Date.parse("2027-01-08T07:18Z"),
  timeZone: getIanaTimeZone("UTC"),
  uses24HourClock: true,
};
const yearly = {
  mode: "yearlyMonth",
  time: "17:00",
  months: MONTHS,
  inDayRepeat: false,
};

test.each([
  ["Mon–Fri 08:00", buildWeeklySchedule("08:00", [1, 2, 3, 4, 5])],
  ["Every day 19:30", buildWeeklySchedule("19:30")],
  ["Thursday 10:00", buildWeeklySchedule("10:00", [4])],
  ["Mon, Sat, Sun 10:00", buildWeeklySchedule("10:00", [1, 6, 7])],
  [
    "Every day 09:00–11:00, every 30 min",
    addRepeat(buildWeeklySchedule("09:00"), 30, "11:10"),
  ],
  ["Tue 1 Feb 2028 08:00", buildOnceSchedule("2028-02-01", "08:00")],
  [
    "Every 3 days 18:00",
    {
      mode: "everyNDays",
      time: "18:00",
      everyNDays: 3,
      startDate: "2027-01-08",
      inDayRepeat: false,
    },
  ],
  [
    "Last Friday of every month 17:00",
    { ...yearly, monthSubMode: "weeks", monthWeeks: [-1], weekdays: [5] },
  ],
  [
    "Last day of every month 17:00",
    { ...yearly, monthSubMode: "days", monthDays: [-1] },
  ],
  [
    "1st, 11th–13th and 22nd of Jan, Apr 17:00",
    {
      ...yearly,
      months: [1, 4],
      monthSubMode: "days",
      monthDays: [1, 11, 12, 13, 22],
    },
  ],
  ["4 min countdown", buildCountdownSchedule(240)],
  [
    "1 h 5 s countdown from Sat 9 Jan 06:00",
    buildCountdownSchedule(3605, "2027-01-09", "06:00"),
  ],
])("the summary reads %s", (expectedSummary, schedule) => {
  expect(formatScheduleSummary(schedule, context)).toBe(expectedSummary);
});

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "a Once date is the same in %s",
  (zoneName) => {
    const timeZone = getIanaTimeZone(zoneName);
    expect(
      formatScheduleSummary(buildOnceSchedule("2027-02-01", "00:30"), {
        ...context,
        timeZone,
      })
    ).toBe("Mon 1 Feb 00:30");
  }
);

test("the months that a late day skips are named", () => {
  expect(formatSkippedMonths([1, 2, 4], [28, 29, 31])).toEqual([
    "The 29th skips February, except in leap years.",
    "The 31st skips February and April.",
  ]);
});

test.each([
  ["00:00", "12:00\u00a0AM"],
  ["12:00", "12:00\u00a0PM"],
  ["20:05", "8:05\u00a0PM"],
])("%s reads %s on a 12-hour clock", (time, expectedText) => {
  expect(formatLocalTime(parseIsoTime(time), false)).toBe(expectedText);
});

test.each([
  ["2027-01-07T23:59Z", "Yesterday"],
  ["2027-01-09T00:00Z", "Tomorrow"],
  ["2027-01-11T08:00Z", "Mon 11 Jan"],
])("the day of %s reads %s", (timestamp, expectedText) => {
  expect(formatRelativeDay(Date.parse(timestamp), context)).toBe(expectedText);
});

test.each([
  ["2027-01-08T08:00Z", "in 42 min"],
  ["2027-01-08T19:30Z", "in 12 h 12 min"],
  ["2027-01-11T06:00Z", "in 3 days"],
  ["2027-05-08T08:00Z", "in 4 months"],
  ["2032-02-29T08:00Z", "in 5 years"],
])("the time until %s reads %s", (timestamp, expectedText) => {
  expect(formatTimeUntil(Date.parse(timestamp), context)).toBe(expectedText);
});

test.each([
  [161, "02:41"],
  [359_999, "99:59:59"],
])("%i seconds read %s", (seconds, expectedText) => {
  expect(formatDigitalDuration(seconds)).toBe(expectedText);
});
