import Svg, { Path } from "react-native-svg";
import { useColors } from "@/hooks/use-theme";
import { getVibrationLengthMs, type VibrateParams } from "@/tasks/vibrate";

const WIDTH = 300;
const HEIGHT = 56;
const MARGIN = 8;
const CYCLE_WIDTH = 12;

/** Draws a pattern to scale: a wave for each vibration, and a flat line for each pause. */
export function VibrationWave({ params }: { params: VibrateParams | null }) {
  const colors = useColors();

  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`${-MARGIN} ${-HEIGHT / 2} ${WIDTH + 2 * MARGIN} ${HEIGHT}`}
    >
      <Path
        d={`M${-MARGIN} 0${params ? drawPulses(params) : ""}H${WIDTH + MARGIN}`}
        fill="none"
        stroke={colors.info}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function drawPulses(params: VibrateParams): string {
  const widthPerMs = WIDTH / getVibrationLengthMs(params);
  const pulseWidth = params.durationMs * widthPerMs;
  const periodWidth = pulseWidth + params.intervalMs * widthPerMs;
  const cycleCount = Math.ceil(pulseWidth / CYCLE_WIDTH);
  const halfWidth = pulseWidth / cycleCount / 2;
  const cycle = `q${halfWidth / 2} ${MARGIN - HEIGHT} ${halfWidth} 0t${halfWidth} 0`;

  return Array.from(
    { length: params.count },
    (_, index) => `H${index * periodWidth}${cycle.repeat(cycleCount)}`
  ).join("");
}
