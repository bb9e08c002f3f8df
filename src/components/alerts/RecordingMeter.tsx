import { View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { SECOND_MS } from "@/constants/time";
import type { ActiveRecording } from "@/engine/recorder";
import { createStylesHook } from "@/hooks/use-theme";
import { useTickingTime } from "@/hooks/use-ticking-time";
import { formatDigitalDuration } from "@/schedule/format-duration";
import { clampNumber } from "@/utils/numbers";
import { Figure } from "../Figure";

const SAMPLE_INTERVAL_MS = 100;
const METER_HEIGHT = 44;
const BAR_WIDTH = 6;

/** Each bar's share of `METER_HEIGHT` at full level. */
const BAR_WEIGHTS = [
  0.2, 0.35, 0.55, 0.4, 0.7, 0.9, 0.65, 1, 0.75, 0.9, 0.6, 0.45, 0.55, 0.3, 0.2,
];

/** Shows a recording's elapsed time and input level. */
export function RecordingMeter({
  recording,
}: {
  recording: ActiveRecording | null;
}) {
  const styles = useStyles();
  const { input, maxSeconds = 0 } = recording ?? {};
  const nowMs = useTickingTime(SAMPLE_INTERVAL_MS, recording !== null);
  const elapsedSeconds =
    input ? Math.floor((nowMs - input.startedAtMs) / SECOND_MS) : 0;
  const level = input?.getLevel() ?? 0;

  return (
    <View style={styles.meter}>
      <Figure
        value={formatDigitalDuration(
          clampNumber(elapsedSeconds, 0, maxSeconds)
        )}
        size="large"
        color={recording ? "text" : "tertiary"}
      />
      <View accessible role="img" aria-label="Input level" style={styles.bars}>
        {BAR_WEIGHTS.map((weight, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              recording && styles.activeBar,
              { height: Math.max(BAR_WIDTH, METER_HEIGHT * weight * level) },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  meter: { alignItems: "center", gap: SPACING.sm },
  bars: {
    height: METER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: BAR_WIDTH,
  },
  bar: {
    width: BAR_WIDTH,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tertiary,
  },
  activeBar: { backgroundColor: colors.error },
}));
