import { useRef } from "react";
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
import { recordTap } from "./double-tap";

/** A full-width surface scales less, so that its edges move as far as a button's. */
export const WIDE_PRESSED_SCALE = 0.98;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<
  PressableProps,
  "style" | "onPressIn" | "onPressOut"
> & {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  /** For an action that must not catch a double tap on whatever was here before it. */
  ignoresSecondTap?: boolean;
};

/** A button that scales down and dims while it is pressed. */
export function Touchable({
  style,
  pressedScale = 0.95,
  ignoresSecondTap,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const isSecondTapRef = useRef(false);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={(event) => {
        isSecondTapRef.current = recordTap(event);
        pressProgress.set(withTiming(1, { duration: 80 }));
      }}
      onPress={(event) => {
        if (!(ignoresSecondTap && isSecondTapRef.current)) onPress?.(event);
        // TalkBack activates a control without a touch.
        isSecondTapRef.current = false;
      }}
      onPressOut={() => pressProgress.set(withSpring(0, { duration: 250 }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
