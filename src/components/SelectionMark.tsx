import { View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import { Icon } from "./Icon";

type SelectionMarkProps = { shape: "radio" | "checkbox"; isSelected: boolean };

/** Draws a row's selection. The row itself is the control. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps) {
  const styles = useStyles();
  const borderRadius = shape === "radio" ? RADIUS.pill : RADIUS.cell;

  return (
    <View
      style={[styles.mark, isSelected && styles.selectedMark, { borderRadius }]}
    >
      {isSelected && <Icon name="check" size={13} color="onAccentFill" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.tertiary,
  },
  selectedMark: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
}));
