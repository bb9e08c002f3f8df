import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import {
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
} from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { useCellColor } from "../Card";

export type InputCellProps = TextInputProps & {
  hasError?: boolean;
  /** Drawn over the start and the end of the cell. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function InputCell({
  hasError,
  leading,
  trailing,
  style,
  ...inputProps
}: InputCellProps) {
  const colors = useColors();
  const backgroundColor = useCellColor();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accentFill : colors.transparent;

  return (
    <View>
      <TextInput
        placeholderTextColor={colors.tertiary}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        selectionColor={colors.progressFill}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          leading !== undefined && {
            paddingLeft: TOUCH_TARGET_SIZE - SPACING.xs,
          },
          trailing !== undefined && { paddingRight: TOUCH_TARGET_SIZE },
          {
            backgroundColor,
            color: colors.text,
            outlineColor: hasError ? colors.error : focusColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {leading && (
        <View style={[styles.adornment, { left: 0 }]}>{leading}</View>
      )}
      {trailing && (
        <View style={[styles.adornment, { right: 0 }]}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.cell,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 2,
    outlineOffset: -2,
  },
  multilineInput: { minHeight: 112, maxHeight: 220, textAlignVertical: "top" },
  adornment: {
    position: "absolute",
    top: 0,
    bottom: 0,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
});
