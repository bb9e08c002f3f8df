import { StyleSheet } from "react-native";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { AppText } from "../AppText";
import { useCellColor } from "../Card";
import { Icon } from "../Icon";
import { Touchable, WIDE_PRESSED_SCALE } from "../Touchable";
import { Field, type FieldProps } from "./Field";

type PickerFieldProps = Pick<FieldProps, "error"> & {
  label: string;
  value: string;
  icon: string;
  onPress(): void;
};

/** An input cell that opens one of Android's pickers. */
export function PickerField({
  label,
  value,
  icon,
  error,
  onPress,
}: PickerFieldProps) {
  const backgroundColor = useCellColor();

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${value}`}
        pressedScale={WIDE_PRESSED_SCALE}
        style={[styles.cell, { backgroundColor }]}
        onPress={onPress}
      >
        <AppText style={styles.value}>{value}</AppText>
        <Icon name={icon} size={14} color="tertiary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.cell,
  },
  value: { flex: 1 },
});
