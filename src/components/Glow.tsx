import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

/** Fills its parent with a gradient that fades out from the top centre. */
export function Glow({ color = "accentSurface" }: { color?: ColorName }) {
  const stopColor = useColors()[color];
  const gradientId = useId();

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={50}
            cy={0}
            r={90}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={stopColor} />
            <Stop offset={0.8} stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
