import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import type { Choice } from "../ChoiceChips";
import { TextButton } from "../TextButton";

type ShortcutRowProps<Value> = {
  shortcuts: Choice<Value>[];
  /** Adds a Clear button that selects this value. */
  emptyValue?: Value;
  onChange(value: Value): void;
};

/** Sets the control directly above it with one tap. */
export function ShortcutRow<Value>({
  shortcuts,
  emptyValue,
  onChange,
}: ShortcutRowProps<Value>) {
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, value }) => (
        <TextButton
          key={label}
          label={label}
          variant="smallLabel"
          onPress={() => onChange(value)}
        />
      ))}
      {emptyValue !== undefined && (
        <TextButton
          label="Clear"
          variant="smallLabel"
          color="secondary"
          style={styles.clear}
          onPress={() => onChange(emptyValue)}
        />
      )}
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
