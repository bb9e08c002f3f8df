import * as v from "valibot";
import { createIntegerSchema } from "@/utils/validation";

/** In `monthDays`, the last day of the month; in `monthWeeks`, the last occurrence. */
export const LAST_IN_MONTH = -1;

const EVERY_N_DAYS_RANGE = { min: 1, max: 365 };
const REPEAT_INTERVAL_RANGE = { min: 1, max: 1439 };
const REPEAT_COUNT_RANGE = { min: 1, max: 1440 };
const COUNTDOWN_SECONDS_RANGE = { min: 5, max: 100 * 3600 - 1 };

const COUNTDOWN_MESSAGE = "Enter a duration from 5 seconds to 99:59:59.";

/** A non-empty set of integers, sorted so that equal selections compare equal. */
function createSelectionSchema(
  itemSchema: v.GenericSchema<number>,
  itemName: string
) {
  return v.pipe(
    v.array(itemSchema),
    v.nonEmpty(`Choose at least one ${itemName}.`),
    v.transform((items) => [...new Set(items)].sort((a, b) => a - b))
  );
}

function createOrdinalSchema(max: number) {
  return v.union([
    v.literal(LAST_IN_MONTH),
    createIntegerSchema({ min: 1, max }),
  ]);
}

const timeSchema = v.pipe(v.string(), v.isoTime("Choose a time."));
const dateSchema = v.pipe(v.string(), v.isoDate("Choose a date."));

/** 1 is Monday and 7 is Sunday. */
const weekdaysSchema = createSelectionSchema(
  createIntegerSchema({ min: 1, max: 7 }),
  "weekday"
);

const yearlyEntries = {
  mode: v.literal("yearlyMonth"),
  time: timeSchema,
  months: createSelectionSchema(
    createIntegerSchema({ min: 1, max: 12 }),
    "month"
  ),
};

const modeSchema = v.variant("mode", [
  v.object({ mode: v.literal("once"), time: timeSchema, date: dateSchema }),
  v.object({
    mode: v.literal("weekly"),
    time: timeSchema,
    weekdays: weekdaysSchema,
  }),
  v.object({
    mode: v.literal("everyNDays"),
    time: timeSchema,
    startDate: dateSchema,
    everyNDays: createIntegerSchema(EVERY_N_DAYS_RANGE),
  }),
  v.variant("monthSubMode", [
    v.object({
      ...yearlyEntries,
      monthSubMode: v.literal("days"),
      monthDays: createSelectionSchema(createOrdinalSchema(31), "day"),
    }),
    v.object({
      ...yearlyEntries,
      monthSubMode: v.literal("weeks"),
      monthWeeks: createSelectionSchema(createOrdinalSchema(4), "week"),
      weekdays: weekdaysSchema,
    }),
  ]),
  v.object({
    mode: v.literal("countdown"),
    time: timeSchema,
    /** Null starts the countdown when it is saved or enabled; `time` is then unused. */
    date: v.nullable(dateSchema),
    countdownSeconds: v.message(
      v.pipe(
        v.number(),
        v.integer(),
        v.minValue(COUNTDOWN_SECONDS_RANGE.min),
        v.maxValue(COUNTDOWN_SECONDS_RANGE.max)
      ),
      COUNTDOWN_MESSAGE
    ),
  }),
]);

/** A repeat has either `repeatEndTime` or `repeatCount`. Countdowns do not repeat. */
const inDayRepeatSchema = v.variant("inDayRepeat", [
  v.object({ inDayRepeat: v.literal(false) }),
  v.object({
    inDayRepeat: v.literal(true),
    repeatIntervalMin: createIntegerSchema(REPEAT_INTERVAL_RANGE),
    repeatEndTime: v.nullable(timeSchema),
    repeatCount: v.nullable(createIntegerSchema(REPEAT_COUNT_RANGE)),
  }),
]);

export const scheduleSchema = v.intersect([modeSchema, inDayRepeatSchema]);

export type Schedule = v.InferOutput<typeof scheduleSchema>;
export type ScheduleMode = Schedule["mode"];
export type CountdownSchedule = Extract<Schedule, { mode: "countdown" }>;
export type YearlySchedule = Extract<Schedule, { mode: "yearlyMonth" }>;
export type CalendarSchedule = Exclude<Schedule, CountdownSchedule>;

/** Returns only the schedule fields of a valid `source`, in canonical order. */
export function extractSchedule(source: Schedule): Schedule {
  return v.parse(scheduleSchema, source);
}

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return (
    JSON.stringify(extractSchedule(first)) ===
    JSON.stringify(extractSchedule(second))
  );
}
