import Slider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Card } from "../Card";
import { Figure } from "../Figure";
import { Icon } from "../Icon";
import { Field } from "./Field";

type PercentSliderProps = {
  label: string;
  hint?: string;
  icons: { min: string; max: string };
  range: { min: number; max: number };
  value: number;
  onChange(value: number): void;
};

export function PercentSlider({
  label,
  hint,
  icons,
  range,
  value,
  onChange,
}: PercentSliderProps) {
  const colors = useColors();
  // Passing each new value back would make the native thumb jitter during a drag.
  const [initialValue] = useState(value);

  return (
    <Field label={label} hint={hint}>
      <Card style={styles.card}>
        <Figure value={String(value)} unit="%" size="medium" />
        <View style={styles.row}>
          <Icon name={icons.min} size={14} color="tertiary" />
          <Slider
            accessibilityLabel={label}
            minimumValue={range.min}
            maximumValue={range.max}
            step={1}
            value={initialValue}
            minimumTrackTintColor={colors.accentFill}
            maximumTrackTintColor={colors.tertiary}
            thumbTintColor={colors.accentFill}
            style={styles.slider}
            onValueChange={(newValue) => onChange(Math.round(newValue))}
          />
          <Icon name={icons.max} size={18} color="tertiary" />
        </View>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  row: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
