import { MONTHS } from "@/schedule/calendar";
import { formatMonth } from "@/schedule/format-date-time";
import { LAST_IN_MONTH } from "@/schedule/schedule";
import {
  formatOrdinal,
  formatSkippedMonths,
} from "@/schedule/schedule-summary";
import { ChipGrid, type GridOption } from "../ChipGrid";
import { ChoiceChips } from "../ChoiceChips";
import { Field } from "../fields/Field";
import type { ScheduleFieldsProps } from "./schedule-fields";
import { ShortcutRow } from "./ShortcutRow";
import { WeekdayChips } from "./WeekdayChips";

const MONTH_OPTIONS: GridOption[] = MONTHS.map((month) => ({
  value: month,
  label: formatMonth(month, "short"),
  accessibilityLabel: formatMonth(month, "long"),
}));

const DAY_OPTIONS: GridOption[] = [
  ...Array.from({ length: 31 }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  })),
  { value: LAST_IN_MONTH, label: "Last day", columnSpan: 4 },
];

const WEEK_OPTIONS: GridOption[] = [
  ...[1, 2, 3, 4].map((week) => ({ value: week, label: formatOrdinal(week) })),
  { value: LAST_IN_MONTH, label: "Last" },
];

const SUB_MODE_CHOICES = [
  { value: "days", label: "Days" },
  { value: "weeks", label: "Weeks" },
] as const;

export function YearlyFields({ form, errors, onChange }: ScheduleFieldsProps) {
  const setMonths = (months: number[]) => onChange({ months });
  const skippedMonths = formatSkippedMonths(form.months, form.monthDays).join(
    " "
  );

  return (
    <>
      <Field label="In these months" error={errors.months}>
        <ChipGrid
          options={MONTH_OPTIONS}
          columnCount={6}
          values={form.months}
          onChange={setMonths}
        />
        <ShortcutRow
          emptyValue={[]}
          shortcuts={[{ label: "Every month", value: MONTHS }]}
          onChange={setMonths}
        />
      </Field>
      <Field label="Choose by">
        <ChoiceChips
          label="Choose by"
          choices={SUB_MODE_CHOICES}
          value={form.monthSubMode}
          onChange={(monthSubMode) => onChange({ monthSubMode })}
        />
      </Field>

      {form.monthSubMode === "days" ?
        <Field
          label="On these days"
          hint={skippedMonths || undefined}
          error={errors.monthDays}
        >
          <ChipGrid
            options={DAY_OPTIONS}
            columnCount={7}
            values={form.monthDays}
            onChange={(monthDays) => onChange({ monthDays })}
          />
        </Field>
      : <>
          <Field label="On the" error={errors.monthWeeks}>
            <ChipGrid
              options={WEEK_OPTIONS}
              columnCount={5}
              values={form.monthWeeks}
              onChange={(monthWeeks) => onChange({ monthWeeks })}
            />
          </Field>
          <Field error={errors.weekdays}>
            <WeekdayChips
              values={form.monthWeekdays}
              onChange={(monthWeekdays) => onChange({ monthWeekdays })}
            />
          </Field>
        </>
      }
    </>
  );
}
