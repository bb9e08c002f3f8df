import { StyleSheet } from "react-native";
import {
  type ColorName,
  SPACING,
  type TextVariant,
  TOUCH_TARGET_SIZE,
} from "@/constants/theme";
import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

type TextButtonProps = TouchableProps & {
  label: string;
  color?: ColorName;
  variant?: TextVariant;
};

export function TextButton({
  label,
  color = "accent",
  variant = "label",
  style,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
  },
});
