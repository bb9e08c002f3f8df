import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { SPACING } from "@/constants/theme";
import { useUses24HourClock } from "@/context/time-provider";
import { formatLocalTime } from "@/schedule/format-date-time";
import { formatDuration } from "@/schedule/format-duration";
import { convertToSchedule, type ScheduleForm } from "@/schedule/schedule-form";
import { countTimesOfDay, getTimesOfDay } from "@/schedule/times-of-day";
import { validateSchedule } from "@/schedule/validate-schedule";
import { ChoiceChips } from "../ChoiceChips";
import { Columns } from "../Columns";
import { Field } from "../fields/Field";
import { NumberField } from "../fields/NumberField";
import { Toggle } from "../Toggle";
import { TimeField } from "./DateTimeFields";
import type { ScheduleFieldsProps } from "./schedule-fields";

const END_CHOICES = [
  { value: "time", label: "End time" },
  { value: "count", label: "Count" },
] as const;

export function RepeatFields({ form, errors, onChange }: ScheduleFieldsProps) {
  const uses24HourClock = useUses24HourClock();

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
          <Field hint={formatRepeatHint(form, uses24HourClock)}>
            <Columns>
              <NumberField
                label="Every"
                unit="min"
                initialValue={form.repeatIntervalMin}
                error={errors.repeatIntervalMin}
                onChange={(repeatIntervalMin) =>
                  onChange({ repeatIntervalMin })
                }
              />
              {form.repeatEnd === "time" ?
                <TimeField
                  label="Until"
                  value={form.repeatEndTime}
                  error={errors.repeatEndTime}
                  onChange={(repeatEndTime) => onChange({ repeatEndTime })}
                />
              : <NumberField
                  label="In total"
                  unit="times"
                  initialValue={form.repeatCount}
                  error={errors.repeatCount}
                  onChange={(repeatCount) => onChange({ repeatCount })}
                />
              }
            </Columns>
          </Field>
        </Animated.View>
      )}
    </>
  );
}

function formatRepeatHint(
  form: ScheduleForm,
  uses24HourClock: boolean
): string | undefined {
  const schedule = convertToSchedule(form);
  const { repeatIntervalMin, repeatEndTime, repeatCount } =
    validateSchedule(schedule);
  if (repeatIntervalMin || repeatEndTime || repeatCount) return undefined;

  const timesOfDay = getTimesOfDay(schedule);
  const count = countTimesOfDay(timesOfDay);
  if (count === 1) return "That leaves room for the first time only.";
  const lastTime = formatLocalTime(timesOfDay.lastMs, uses24HourClock);
  return `${count} times a day, ${formatDuration(form.repeatIntervalMin * 60)} apart, the last at ${lastTime}.`;
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -SPACING.sm },
  fields: { gap: SPACING.md },
});
