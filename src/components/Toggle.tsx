import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import { AppText } from "./AppText";
import {
  Touchable,
  type TouchableProps,
  WIDE_PRESSED_SCALE,
} from "./Touchable";

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 160 };

type ToggleProps = Pick<TouchableProps, "style"> & {
  label: string;
  /** Draws `label` beside the switch, as part of the touch target. */
  showsLabel?: boolean;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function Toggle({
  label,
  showsLabel,
  isOn,
  style,
  onChange,
}: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) },
      { scale: withTiming(isOn ? 1 : 0.72, THUMB_TIMING) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      pressedScale={showsLabel ? WIDE_PRESSED_SCALE : undefined}
      style={[styles.row, style]}
      onPress={() => onChange(!isOn)}
    >
      {showsLabel && (
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.onThumb, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  label: { flex: 1 },
  track: {
    width: 52,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.pageCell,
  },
  onTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tertiary,
  },
  onThumb: { backgroundColor: colors.onAccentFill },
}));
