import {
  type DurationParts,
  getTotalSeconds,
} from "@/schedule/format-duration";
import { ChoiceChips } from "../ChoiceChips";
import { Columns } from "../Columns";
import { Field } from "../fields/Field";
import { NumberField } from "../fields/NumberField";
import { DateField, TimeField } from "./DateTimeFields";
import type { ScheduleFieldsProps } from "./schedule-fields";

const DURATION_FIELDS: { part: keyof DurationParts; label: string }[] = [
  { part: "hours", label: "Hours" },
  { part: "minutes", label: "Minutes" },
  { part: "seconds", label: "Seconds" },
];

const START_CHOICES = [
  { value: "now", label: "Now" },
  { value: "later", label: "Date and time" },
] as const;

export function CountdownFields({
  form,
  errors,
  onChange,
}: ScheduleFieldsProps) {
  const parts = form.countdownDuration;
  const durationError =
    Number.isNaN(getTotalSeconds(parts)) ? "Use whole numbers." : (
      errors.countdownSeconds
    );

  return (
    <>
      <Field error={durationError}>
        <Columns minColumnWidth={64}>
          {DURATION_FIELDS.map(({ part, label }) => (
            <NumberField
              key={part}
              label={label}
              isLarge
              value={parts[part]}
              emptyValue={0}
              onChange={(value) =>
                onChange({ countdownDuration: { ...parts, [part]: value } })
              }
            />
          ))}
        </Columns>
      </Field>
      <Field
        label="Start"
        hint={
          form.countdownStart === "now" ?
            "Starts when you save a new duration, or switch it on."
          : undefined
        }
      >
        <ChoiceChips
          label="Start"
          choices={START_CHOICES}
          value={form.countdownStart}
          onChange={(countdownStart) => onChange({ countdownStart })}
        />
      </Field>
      {form.countdownStart === "later" && (
        <Columns>
          <DateField
            label="Start date"
            value={form.date}
            error={errors.date}
            onChange={(date) => onChange({ date })}
          />
          <TimeField
            label="Start time"
            value={form.time}
            error={errors.time}
            onChange={(time) => onChange({ time })}
          />
        </Columns>
      )}
    </>
  );
}
