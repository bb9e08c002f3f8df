import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { useOverlayActions } from "@/context/overlay-store";
import { usePlatform } from "@/context/services";
import { useDisplayContext, useUses24HourClock } from "@/context/time-provider";
import { parseIsoDate, parseIsoTime } from "@/schedule/calendar";
import { formatDay, formatLocalTime } from "@/schedule/format-date-time";
import { Field } from "../fields/Field";
import { PickerField } from "../fields/PickerField";
import { TimeFigure } from "../Figure";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

const EDIT_ICON_SIZE = 13;

type DateTimeFieldProps = {
  label: string;
  value: string;
  error?: string;
  onChange(value: string): void;
};

export function DateField({
  label,
  value,
  error,
  onChange,
}: DateTimeFieldProps) {
  const { pickers } = usePlatform();
  const { showError } = useOverlayActions();
  const text = formatDay(parseIsoDate(value), useDisplayContext());

  async function pickDate() {
    const date = await pickers.pickDate(value).catch(showError);
    if (date) onChange(date);
  }

  return (
    <PickerField
      label={label}
      value={text}
      icon="calendar"
      error={error}
      onPress={pickDate}
    />
  );
}

function useTimePicker({ value, onChange }: DateTimeFieldProps) {
  const { pickers } = usePlatform();
  const { showError } = useOverlayActions();
  const text = formatLocalTime(parseIsoTime(value), useUses24HourClock());

  async function pickTime() {
    const time = await pickers.pickTime(value).catch(showError);
    if (time) onChange(time);
  }

  return { text, pickTime };
}

export function TimeField(props: DateTimeFieldProps) {
  const { text, pickTime } = useTimePicker(props);
  return (
    <PickerField
      label={props.label}
      value={text}
      icon="clock"
      error={props.error}
      onPress={pickTime}
    />
  );
}

/** The time as the card's one large figure. */
export function LargeTimeField(props: DateTimeFieldProps) {
  const { text, pickTime } = useTimePicker(props);

  return (
    <Field error={props.error}>
      <Touchable
        aria-label={`${props.label}, ${text}`}
        style={styles.largeTime}
        onPress={pickTime}
      >
        <TimeFigure localMs={parseIsoTime(props.value)} size="large" />
        <Icon name="pen" size={EDIT_ICON_SIZE} color="tertiary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  largeTime: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    // Offsets the icon, so that the figure itself is centred.
    paddingLeft: SPACING.md + EDIT_ICON_SIZE,
  },
});
