import * as fc from "fast-check";
import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { getIanaTimeZone } from "@test/fakes/iana-time-zone";
import { formatIsoDate, formatIsoTime } from "../calendar";
import { getNextFireTimes } from "../fire-times";
import { getLocalMs, resolveLocalMs } from "../time-zone";
import { validateSchedule } from "../validate-schedule";

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

const ZONE_NAMES = [
  "UTC",
  "Europe/Berlin",
  "America/Santiago",
  "America/Nuuk",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
const REFERENCE_DAY_COUNT = 45;

const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) });
const dates = instants.map(formatIsoDate);
const times = fc
  .integer({ min: 0, max: 1439 })
  .map((minute) => formatIsoTime(minute * MINUTE_MS));
const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const months = fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], {
  minLength: 1,
});
const timeZones = fc.constantFrom(...ZONE_NAMES).map(getIanaTimeZone);

const modeFields = fc.oneof(
  fc.record({ mode: fc.constant("once"), date: dates }),
  fc.record({ mode: fc.constant("weekly"), weekdays }),
  fc.record({
    mode: fc.constant("everyNDays"),
    startDate: dates,
    everyNDays: fc.integer({ min: 1, max: 40 }),
  }),
  fc.record({
    mode: fc.constant("yearlyMonth"),
    monthSubMode: fc.constant("days"),
    months,
    monthDays: fc.subarray([-1, 1, 15, 28, 29, 30, 31], { minLength: 1 }),
  }),
  fc.record({
    mode: fc.constant("yearlyMonth"),
    monthSubMode: fc.constant("weeks"),
    months,
    weekdays,
    monthWeeks: fc.subarray([-1, 1, 2, 3, 4], { minLength: 1 }),
  })
);
const repeatFields = fc.oneof(
  fc.constant({ inDayRepeat: false }),
  fc.record({
    inDayRepeat: fc.constant(true),
    repeatIntervalMin: fc.integer({ min: 7, max: 300 }),
    repeatEndTime: times,
    repeatCount: fc.constant(null),
  })
);
const schedules = fc
  .tuple(modeFields, times, repeatFields)
  .map(([mode, time, repeat]) => ({ ...mode, time, ...repeat }))
  .filter((schedule) => Object.keys(validateSchedule(schedule)).length === 0);

function matchesDate(schedule, date) {
  const day = date.getUTCDate();
  const monthLength = new Date(
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)
  ).getUTCDate();
  const matchesWeekday = schedule.weekdays?.includes(date.getUTCDay() || 7);

  if (schedule.mode === "once")
    return date.toISOString().startsWith(schedule.date);
  if (schedule.mode === "weekly") return matchesWeekday;
  if (schedule.mode === "everyNDays") {
    const elapsedDays = (date - Date.parse(schedule.startDate)) / DAY_MS;
    return elapsedDays >= 0 && elapsedDays % schedule.everyNDays === 0;
  }
  if (!schedule.months.includes(date.getUTCMonth() + 1)) return false;
  if (schedule.monthSubMode === "days") {
    return schedule.monthDays.some(
      (monthDay) => day === (monthDay === -1 ? monthLength : monthDay)
    );
  }
  return (
    matchesWeekday &&
    schedule.monthWeeks.some((week) =>
      week === -1 ? day + 7 > monthLength : week === Math.ceil(day / 7)
    )
  );
}

/** The reference: tests every day, and resolves every time of each matching one. */
function scanFireTimes(schedule, afterEpochMs, untilEpochMs, timeZone) {
  const fireTimes = new Set();
  for (
    let dayMs = afterEpochMs - 2 * DAY_MS;
    dayMs < untilEpochMs + 2 * DAY_MS;
    dayMs += DAY_MS
  ) {
    const date = formatIsoDate(dayMs);
    if (!matchesDate(schedule, new Date(date))) continue;
    const lastMs = Date.parse(
      `${date}T${schedule.repeatEndTime ?? schedule.time}Z`
    );
    const intervalMs = (schedule.repeatIntervalMin ?? 1) * MINUTE_MS;
    for (
      let localMs = Date.parse(`${date}T${schedule.time}Z`);
      localMs <= lastMs;
      localMs += intervalMs
    ) {
      fireTimes.add(resolveLocalMs(localMs, timeZone));
    }
  }
  return [...fireTimes]
    .filter((time) => time > afterEpochMs && time <= untilEpochMs)
    .sort((a, b) => a - b);
}

test("the result equals a day-by-day scan", () => {
  fc.assert(
    fc.property(
      schedules,
      instants,
      timeZones,
      (schedule, afterEpochMs, timeZone) => {
        const untilEpochMs = afterEpochMs + REFERENCE_DAY_COUNT * DAY_MS;
        expect(
          getNextFireTimes(schedule, {
            afterEpochMs,
            untilEpochMs,
            fireTimeCount: Infinity,
            timeZone,
          })
        ).toEqual(
          scanFireTimes(schedule, afterEpochMs, untilEpochMs, timeZone)
        );
      }
    )
  );
});

test("continuing from the first fire time gives the remaining ones", () => {
  fc.assert(
    fc.property(
      schedules,
      instants,
      timeZones,
      (schedule, afterEpochMs, timeZone) => {
        const [first, ...remaining] = getNextFireTimes(schedule, {
          afterEpochMs,
          fireTimeCount: 8,
          timeZone,
        });
        fc.pre(first !== undefined);
        expect(
          getNextFireTimes(schedule, {
            afterEpochMs: first,
            fireTimeCount: 7,
            timeZone,
          })
        ).toEqual(remaining);
      }
    )
  );
});

test("resolving the local time of an instant gives an instant with that local time", () => {
  fc.assert(
    fc.property(instants, timeZones, (epochMs, timeZone) => {
      const localMs = getLocalMs(epochMs, timeZone);
      expect(getLocalMs(resolveLocalMs(localMs, timeZone), timeZone)).toBe(
        localMs
      );
    })
  );
});
