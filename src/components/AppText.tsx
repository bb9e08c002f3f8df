import type { Ref } from "react";
import { Text, type TextProps } from "react-native";
import {
  type ColorName,
  MAX_LARGE_TEXT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<Text>;
};

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const isLarge = TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.heading.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_SCALE : undefined}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
