import * as fc from "fast-check";
import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { getIanaTimeZone } from "@test/fakes/iana-time-zone";
import { scanFireTimes } from "@test/support/reference-fire-times";
import { formatIsoDate, formatIsoTime, getMonthStartDay } from "../calendar";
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

test("the first day of a month equals that of Date.UTC", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1900, max: 2500 }),
      fc.integer({ min: 1, max: 120 }),
      (year, month) => {
        expect(getMonthStartDay(year, month) * DAY_MS).toBe(
          Date.UTC(year, month - 1)
        );
      }
    )
  );
});
