import type { ComponentType } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { SPACING } from "@/constants/theme";
import { useTimer } from "@/context/engine-state";
import { usePlatform } from "@/context/services";
import {
  useDraftId,
  useDraftSchedule,
  useScheduleForm,
  useTimerEditorActions,
} from "@/context/timer-editor-store";
import { readTimeContext } from "@/engine/time-context";
import { validateTimerDraft } from "@/engine/timers/apply-draft";
import { WEEKDAYS } from "@/schedule/calendar";
import type { ScheduleMode } from "@/schedule/schedule";
import { Card, CardDivider } from "../Card";
import { type Choice, ChoiceChips } from "../ChoiceChips";
import { Columns } from "../Columns";
import { Field } from "../fields/Field";
import { NumberField } from "../fields/NumberField";
import { PermissionNotice } from "../permissions/PermissionNotice";
import { Section } from "../Section";
import { CountdownFields } from "./CountdownFields";
import { DateField, LargeTimeField } from "./DateTimeFields";
import { RepeatFields } from "./RepeatFields";
import type { ScheduleFieldsProps } from "./schedule-fields";
import { ShortcutRow } from "./ShortcutRow";
import { WeekdayChips } from "./WeekdayChips";
import { YearlyFields } from "./YearlyFields";

/** An idle phone may deliver alarms that are closer than this late. */
const MIN_IDLE_INTERVAL_MIN = 10;

const MODE_CHOICES: Choice<ScheduleMode>[] = [
  { value: "once", label: "Once" },
  { value: "weekly", label: "Weekly" },
  { value: "everyNDays", label: "Every N days" },
  { value: "yearlyMonth", label: "Yearly by month" },
  { value: "countdown", label: "Countdown" },
];

const WEEKDAY_SHORTCUTS = [
  { label: "Every day", value: WEEKDAYS },
  { label: "Mon–Fri", value: [1, 2, 3, 4, 5] },
];

const MODE_FIELDS: Record<ScheduleMode, ComponentType<ScheduleFieldsProps>> = {
  once: OnceFields,
  weekly: WeeklyFields,
  everyNDays: EveryNDaysFields,
  yearlyMonth: YearlyFields,
  countdown: CountdownFields,
};

export function ScheduleSection({ showsErrors }: { showsErrors: boolean }) {
  const platform = usePlatform();
  const form = useScheduleForm();
  const schedule = useDraftSchedule();
  const storedTimer = useTimer(useDraftId());
  const { getDraft, updateForm } = useTimerEditorActions();

  const errors =
    showsErrors ?
      validateTimerDraft(getDraft(), storedTimer, readTimeContext(platform))
    : {};
  const fieldsProps = { form, errors, onChange: updateForm };
  const ModeFields = MODE_FIELDS[form.mode];
  const isCountdown = form.mode === "countdown";

  return (
    <Section title="When">
      <ChoiceChips
        label="Mode"
        choices={MODE_CHOICES}
        value={form.mode}
        minChipWidth={91}
        onChange={(mode) => updateForm({ mode })}
      />
      <Card style={[styles.card, styles.fields]}>
        {!isCountdown && (
          <LargeTimeField
            label="Time"
            value={form.time}
            error={errors.time}
            onChange={(time) => updateForm({ time })}
          />
        )}
        <Animated.View key={form.mode} entering={FadeIn} style={styles.fields}>
          <ModeFields {...fieldsProps} />
        </Animated.View>
        {!isCountdown && (
          <>
            <CardDivider />
            <RepeatFields form={form} onChange={updateForm} />
          </>
        )}
      </Card>
      {schedule.inDayRepeat &&
        schedule.repeatIntervalMin < MIN_IDLE_INTERVAL_MIN && (
          <PermissionNotice names={["batteryExemption"]} />
        )}
    </Section>
  );
}

function OnceFields({ form, errors, onChange }: ScheduleFieldsProps) {
  return (
    <DateField
      label="Date"
      value={form.date}
      error={errors.date}
      onChange={(date) => onChange({ date })}
    />
  );
}

function WeeklyFields({ form, errors, onChange }: ScheduleFieldsProps) {
  const setWeekdays = (weekdays: number[]) => onChange({ weekdays });

  return (
    <Field error={errors.weekdays}>
      <WeekdayChips values={form.weekdays} onChange={setWeekdays} />
      <ShortcutRow
        emptyValue={[]}
        shortcuts={WEEKDAY_SHORTCUTS}
        onChange={setWeekdays}
      />
    </Field>
  );
}

function EveryNDaysFields({ form, errors, onChange }: ScheduleFieldsProps) {
  return (
    <Columns>
      <NumberField
        label="Every"
        unit="days"
        value={form.everyNDays}
        error={errors.everyNDays}
        onChange={(everyNDays) => onChange({ everyNDays })}
      />
      <DateField
        label="Start date"
        value={form.startDate}
        error={errors.startDate}
        onChange={(startDate) => onChange({ startDate })}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  fields: { gap: SPACING.md },
});
