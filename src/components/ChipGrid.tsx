import { StyleSheet, View } from "react-native";
import { Chip } from "./Chip";

const CELL_PADDING = 2.5;

export type GridOption = {
  value: number;
  label: string;
  accessibilityLabel?: string;
  columnSpan?: number;
};

type ChipGridProps = {
  options: readonly GridOption[];
  columnCount: number;
  values: number[];
  /** Receives the selection in ascending order. */
  onChange(values: number[]): void;
};

/** A multiple choice, as a grid of check cells. */
export function ChipGrid({
  options,
  columnCount,
  values,
  onChange,
}: ChipGridProps) {
  function toggleValue(value: number) {
    onChange(
      values.includes(value) ?
        values.filter((item) => item !== value)
      : [...values, value].sort((a, b) => a - b)
    );
  }

  return (
    <View style={styles.grid}>
      {options.map(
        ({ value, label, accessibilityLabel = label, columnSpan = 1 }) => (
          // Rounding down keeps the last column from wrapping.
          <View
            key={value}
            style={[
              styles.cell,
              {
                width: `${Math.floor((10_000 * columnSpan) / columnCount) / 100}%`,
              },
            ]}
          >
            <Chip
              role="checkbox"
              label={label}
              aria-label={accessibilityLabel}
              isSelected={values.includes(value)}
              hitSlop={CELL_PADDING}
              onPress={() => toggleValue(value)}
            />
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
