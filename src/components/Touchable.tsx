import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";

/** A full-width surface scales less, so that its edges move as far as a button's. */
export const WIDE_PRESSED_SCALE = 0.98;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<
  PressableProps,
  "style" | "onPressIn" | "onPressOut"
> & {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
};

/** A button that scales down and dims while it is pressed. */
export function Touchable({
  style,
  pressedScale = 0.95,
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressProgress.set(withSpring(0, { duration: 250 }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
