import { StyleSheet, Text } from "react-native";
import { type ColorName, MAX_LARGE_TEXT_SCALE } from "@/constants/theme";
import { useUses24HourClock } from "@/context/time-provider";
import { getTimeParts } from "@/schedule/format-date-time";
import { AppText } from "./AppText";

const FONT_SIZES = { small: 26, medium: 36, large: 56 };

type FigureStyleProps = { size: keyof typeof FONT_SIZES; color?: ColorName };

/** A large value in tabular figures, with `unit` at half size. */
export function Figure({
  value,
  unit,
  size,
  color,
}: FigureStyleProps & { value: string; unit?: string }) {
  const fontSize = FONT_SIZES[size];

  return (
    <AppText
      color={color}
      maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
      style={[
        styles.figure,
        { fontSize, lineHeight: Math.round(fontSize * 1.2) },
      ]}
    >
      {value}
      {unit ?
        <Text style={{ fontSize: fontSize / 2 }}> {unit}</Text>
      : null}
    </AppText>
  );
}

export function TimeFigure({
  localMs,
  ...styleProps
}: FigureStyleProps & { localMs: number }) {
  const { digits, period } = getTimeParts(localMs, useUses24HourClock());
  return <Figure value={digits} unit={period} {...styleProps} />;
}

const styles = StyleSheet.create({
  figure: {
    fontWeight: "500",
    fontVariant: ["tabular-nums"],
    letterSpacing: -0.5,
  },
});
