import { StyleSheet } from "react-native";
import {
  MAX_LARGE_TEXT_SCALE,
  RADIUS,
  TOUCH_TARGET_SIZE,
} from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { AppText } from "./AppText";
import { useCellColor } from "./Card";
import { Touchable, type TouchableProps } from "./Touchable";

type ChipProps = TouchableProps & {
  label: string;
  role: "radio" | "checkbox";
  isSelected: boolean;
};

export function Chip({
  label,
  isSelected,
  style,
  ...touchableProps
}: ChipProps) {
  const colors = useColors();
  const cellColor = useCellColor();

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.accentFill : cellColor },
        style,
      ]}
      {...touchableProps}
    >
      <AppText
        variant="smallLabel"
        color={isSelected ? "onAccentFill" : "secondary"}
        isCentered
        // Checkbox chips form grids with a fixed number of columns.
        maxFontSizeMultiplier={
          touchableProps.role === "checkbox" ? MAX_LARGE_TEXT_SCALE : undefined
        }
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.cell,
  },
  selectedLabel: { fontWeight: "700" },
});
