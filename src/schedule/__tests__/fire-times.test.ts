import { readFileSync } from "node:fs";
import { getIanaTimeZone } from "@test/fakes/iana-time-zone";
import {
  addRepeat,
  buildCountdownSchedule,
  buildWeeklySchedule,
} from "@test/support/builders";
import { getNextFireTimes } from "../fire-times";
import { formatTimestamp, resolveLocalDateTime } from "../time-zone";

const referenceCases = readFileSync(
  "test/fixtures/fire-time-cases.jsonl",
  "utf8"
)
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

function getLocalFireTimes(
  schedule,
  after,
  fireTimeCount,
  zoneName = "Europe/Berlin"
) {
  const timeZone = getIanaTimeZone(zoneName);
  const afterEpochMs = resolveLocalDateTime(after, timeZone);
  return getNextFireTimes(schedule, {
    afterEpochMs,
    fireTimeCount,
    timeZone,
  }).map((fireTime) => formatTimestamp(fireTime, timeZone));
}

function buildMonthDaySchedule(month, monthDay) {
  return {
    mode: "yearlyMonth",
    time: "09:00",
    months: [month],
    monthSubMode: "days",
    monthDays: [monthDay],
    inDayRepeat: false,
  };
}

describe("cases computed by python-dateutil and zoneinfo", () => {
  test.each(referenceCases)(
    "$schedule.mode in $timeZone after $after",
    ({ schedule, after, timeZone, expected }) => {
      const fireTimes = getNextFireTimes(schedule, {
        afterEpochMs: Date.parse(after),
        fireTimeCount: 5,
        timeZone: getIanaTimeZone(timeZone),
      });
      expect(fireTimes).toEqual(expected.map(Date.parse));
    }
  );
});

describe("days", () => {
  test("weekday 1 is Monday", () => {
    expect(
      getLocalFireTimes(
        buildWeeklySchedule("08:00", [1]),
        "2027-01-08T07:00",
        1
      )
    ).toEqual(["2027-01-11T08:00:00+01:00"]);
  });

  test("a time equal to afterEpochMs is excluded", () => {
    expect(
      getLocalFireTimes(buildWeeklySchedule("08:00"), "2027-01-08T08:00", 1)
    ).toEqual(["2027-01-09T08:00:00+01:00"]);
  });

  test("31 April has no fire time", () => {
    expect(
      getLocalFireTimes(buildMonthDaySchedule(4, 31), "2027-01-08T07:00", 5)
    ).toEqual([]);
  });

  test("29 February is found across the eight years around 2100", () => {
    expect(
      getLocalFireTimes(buildMonthDaySchedule(2, 29), "2096-02-29T10:00", 1)
    ).toEqual(["2104-02-29T09:00:00+01:00"]);
  });
});

describe("offset changes", () => {
  test("a time in a gap moves forward by the gap", () => {
    expect(
      getLocalFireTimes(buildWeeklySchedule("02:30"), "2027-03-28T00:00", 1)
    ).toEqual(["2027-03-28T03:30:00+02:00"]);
  });

  test("a time that occurs twice fires at its first occurrence only", () => {
    expect(
      getLocalFireTimes(buildWeeklySchedule("02:30"), "2027-10-31T00:00", 2)
    ).toEqual(["2027-10-31T02:30:00+02:00", "2027-11-01T02:30:00+01:00"]);
  });

  test("two repeats that resolve to one instant fire once", () => {
    const schedule = addRepeat(buildWeeklySchedule("02:00", [7]), 60, 3);
    expect(getLocalFireTimes(schedule, "2027-03-28T00:00", 3)).toEqual([
      "2027-03-28T03:00:00+02:00",
      "2027-03-28T04:00:00+02:00",
      "2027-04-04T02:00:00+02:00",
    ]);
  });

  test("times that a gap moves past midnight interleave with the next day's", () => {
    const schedule = addRepeat(buildWeeklySchedule("00:10"), 700, 3);
    expect(
      getLocalFireTimes(schedule, "2027-03-27T20:00", 2, "America/Nuuk")
    ).toEqual(["2027-03-28T00:10:00-01:00", "2027-03-28T00:30:00-01:00"]);
  });

  test("a countdown lasts its duration in elapsed time", () => {
    const schedule = buildCountdownSchedule(7200, "2027-03-28", "01:00");
    expect(getLocalFireTimes(schedule, "2027-03-28T00:00", 5)).toEqual([
      "2027-03-28T04:00:00+02:00",
    ]);
  });
});

test("the next 5 weekdays take at most 4 offset lookups", () => {
  const getUtcOffsetMs = jest.fn(() => 0);
  getNextFireTimes(buildWeeklySchedule("08:00", [1, 2, 3, 4, 5]), {
    afterEpochMs: Date.parse("2027-01-08T09:00Z"),
    fireTimeCount: 5,
    timeZone: { getUtcOffsetMs },
  });
  expect(getUtcOffsetMs.mock.calls.length).toBeLessThanOrEqual(4);
});

describe("in-day repeat", () => {
  test.each([
    ["an end before its start", 30, "08:00"],
    ["an interval of 0", 0, 3],
  ])("with %s has no fire time", (_name, intervalMin, end) => {
    const schedule = addRepeat(buildWeeklySchedule("09:00"), intervalMin, end);
    expect(getLocalFireTimes(schedule, "2027-01-08T07:00", 5)).toEqual([]);
  });

  test.each([
    ["the end time is inclusive", "10:00"],
    ["the count includes the first fire", 3],
  ])("%s", (_name, end) => {
    expect(
      getLocalFireTimes(
        addRepeat(buildWeeklySchedule("09:00"), 30, end),
        "2027-01-08T09:45",
        2
      )
    ).toEqual(["2027-01-08T10:00:00+01:00", "2027-01-09T09:00:00+01:00"]);
  });
});
