import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { SPACING } from "@/constants/theme";
import { SECOND_MS } from "@/constants/time";
import { useUses24HourClock } from "@/context/time-provider";
import { formatLocalTime } from "@/schedule/format-date-time";
import { formatDuration } from "@/schedule/format-duration";
import { convertToSchedule } from "@/schedule/schedule-form";
import {
  countTimesOfDay,
  getTimesOfDay,
  type TimesOfDay,
} from "@/schedule/times-of-day";
import { validateSchedule } from "@/schedule/validate-schedule";
import { ChoiceChips } from "../ChoiceChips";
import { Columns } from "../Columns";
import { Field } from "../fields/Field";
import { NumberField } from "../fields/NumberField";
import { Toggle } from "../Toggle";
import { TimeField } from "./DateTimeFields";
import type { ScheduleFieldsProps } from "./schedule-fields";
import { ShortcutRow } from "./ShortcutRow";

const INTERVAL_SHORTCUTS = [30, 60, 240, 480].map((value) => ({
  value,
  label: formatDuration(value * 60),
}));

const END_CHOICES = [
  { value: "time", label: "End time" },
  { value: "count", label: "Count" },
] as const;

export function RepeatFields({
  form,
  onChange,
}: Omit<ScheduleFieldsProps, "errors">) {
  const uses24HourClock = useUses24HourClock();
  const schedule = convertToSchedule(form);
  // These fields depend on each other, so their errors show as the user types.
  const errors = validateSchedule(schedule);
  const error =
    errors.repeatIntervalMin ?? errors.repeatEndTime ?? errors.repeatCount;

  return (
    <>
      <Toggle
        label="Repeat during the day"
        showsLabel
        isOn={form.inDayRepeat}
        style={styles.toggle}
        onChange={(inDayRepeat) => onChange({ inDayRepeat })}
      />
      {form.inDayRepeat && (
        <Animated.View entering={FadeIn} style={styles.fields}>
          <ChoiceChips
            label="Stop by"
            choices={END_CHOICES}
            value={form.repeatEnd}
            onChange={(repeatEnd) => onChange({ repeatEnd })}
          />
          <Field
            error={error}
            hint={
              error ? undefined : (
                formatRepeatHint(getTimesOfDay(schedule), uses24HourClock)
              )
            }
          >
            <Columns>
              <NumberField
                label="Every"
                unit="min"
                value={form.repeatIntervalMin}
                onChange={(repeatIntervalMin) =>
                  onChange({ repeatIntervalMin })
                }
              />
              {form.repeatEnd === "time" ?
                <TimeField
                  label="Until"
                  value={form.repeatEndTime}
                  onChange={(repeatEndTime) => onChange({ repeatEndTime })}
                />
              : <NumberField
                  label="In total"
                  unit="times"
                  value={form.repeatCount}
                  onChange={(repeatCount) => onChange({ repeatCount })}
                />
              }
            </Columns>
            <ShortcutRow
              shortcuts={INTERVAL_SHORTCUTS}
              onChange={(repeatIntervalMin) => onChange({ repeatIntervalMin })}
            />
          </Field>
        </Animated.View>
      )}
    </>
  );
}

function formatRepeatHint(
  timesOfDay: TimesOfDay,
  uses24HourClock: boolean
): string {
  const count = countTimesOfDay(timesOfDay);
  if (count === 1) return "That leaves room for the first time only.";
  const lastTime = formatLocalTime(timesOfDay.lastMs, uses24HourClock);
  return `${count} times a day, ${formatDuration(timesOfDay.intervalMs / SECOND_MS)} apart, the last at ${lastTime}.`;
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -SPACING.sm },
  fields: { gap: SPACING.md },
});
