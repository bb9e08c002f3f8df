import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { TextButton } from "../TextButton";

type SelectionShortcutsProps = {
  shortcuts: { label: string; values: number[] }[];
  onChange(values: number[]): void;
};

/** Sets a whole chip grid with one tap. It goes directly below the grid. */
export function SelectionShortcuts({
  shortcuts,
  onChange,
}: SelectionShortcutsProps) {
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, values }) => (
        <TextButton
          key={label}
          label={label}
          variant="smallLabel"
          onPress={() => onChange(values)}
        />
      ))}
      <TextButton
        label="Clear"
        variant="smallLabel"
        color="secondary"
        style={styles.clear}
        onPress={() => onChange([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -SPACING.md,
    marginTop: -6,
    marginBottom: -SPACING.md,
  },
  clear: { marginLeft: "auto" },
});
