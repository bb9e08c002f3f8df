import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { Chip } from "./Chip";

export type Choice<Value> = { value: Value; label: string };

type ChoiceChipsProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  minChipWidth?: number;
  onChange(value: Value): void;
};

/** A single choice, as equal chips that wrap. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  minChipWidth = 88,
  onChange,
}: ChoiceChipsProps<Value>) {
  const flexBasis = minChipWidth * useWindowDimensions().fontScale;

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          style={[styles.chip, { flexBasis }]}
          onPress={() => {
            if (choice.value !== value) onChange(choice.value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
