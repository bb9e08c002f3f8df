import Svg, { Circle, Path } from "react-native-svg";
import { useColors } from "@/hooks/use-theme";

const DIAL_RADIUS = 39;

/** The dots from one to eleven o'clock, which brighten towards twelve. */
const DOTS = Array.from({ length: 11 }, (_, index) => {
  const angle = ((index + 1) * Math.PI) / 6;
  return {
    cx: 50 + DIAL_RADIUS * Math.sin(angle),
    cy: 50 - DIAL_RADIUS * Math.cos(angle),
    opacity: 0.2 + index * 0.04,
  };
});

export function Logo({ size }: { size: number }) {
  const colors = useColors();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {DOTS.map((dot) => (
        <Circle key={dot.opacity} r={3.2} fill={colors.text} {...dot} />
      ))}
      <Circle cx={50} cy={50 - DIAL_RADIUS} r={10.5} fill={colors.accentFill} />
      <Path
        d="M50 30V50L64 58"
        fill="none"
        stroke={colors.text}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
