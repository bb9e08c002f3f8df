import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useDisplayContext } from "@/context/time-provider";
import type { CountdownInterval } from "@/engine/timers/countdown";
import { useCountdown } from "@/hooks/use-countdown";
import { useColors } from "@/hooks/use-theme";
import {
  formatTime,
  formatTimePhrase,
  isToday,
} from "@/schedule/format-date-time";
import { formatDigitalDuration } from "@/schedule/format-duration";
import { AppText } from "../AppText";
import { Figure } from "../Figure";

const DIAL_SIZE = 284;
const DOT_RADIUS = 12;
const CENTER = DIAL_SIZE / 2;
const RING_RADIUS = CENTER - DOT_RADIUS;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: "none",
  strokeWidth: 8,
};

export function CountdownDial({ interval }: { interval: CountdownInterval }) {
  const colors = useColors();
  const context = useDisplayContext();
  const { remainingSeconds, remainingFraction } = useCountdown(interval);
  const { endMs } = interval;
  const endsToday = isToday(endMs, context);
  const angle = remainingFraction * 2 * Math.PI;

  return (
    <View accessible role="timer" style={styles.dial}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.pageCell} />
        <Circle
          {...RING}
          stroke={colors.info}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
        <Circle
          cx={CENTER + RING_RADIUS * Math.sin(angle)}
          cy={CENTER - RING_RADIUS * Math.cos(angle)}
          r={DOT_RADIUS}
          fill={colors.accentFill}
        />
      </Svg>
      <Figure
        value={formatDigitalDuration(remainingSeconds)}
        size={remainingSeconds < 3600 ? "large" : "medium"}
      />
      <AppText color="secondary" isCentered>
        Ends{" "}
        {endsToday ?
          `at ${formatTime(endMs, context)}`
        : formatTimePhrase(endMs, context)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    padding: 36,
  },
});
