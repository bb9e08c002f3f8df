import { useFirstWeekday } from "@/context/time-provider";
import { WEEKDAYS } from "@/schedule/calendar";
import { formatWeekday } from "@/schedule/format-date-time";
import { ChipGrid } from "../ChipGrid";

type WeekdayChipsProps = {
  values: number[];
  onChange(weekdays: number[]): void;
};

/** Starts at the phone's first day of the week. The values stay 1 for Monday to 7 for Sunday. */
export function WeekdayChips(props: WeekdayChipsProps) {
  const firstIndex = useFirstWeekday() - 1;
  const options = [
    ...WEEKDAYS.slice(firstIndex),
    ...WEEKDAYS.slice(0, firstIndex),
  ].map((weekday) => {
    const name = formatWeekday(weekday, "long");
    return { value: weekday, label: name.charAt(0), accessibilityLabel: name };
  });

  return (
    <ChipGrid options={options} columnCount={WEEKDAYS.length} {...props} />
  );
}
