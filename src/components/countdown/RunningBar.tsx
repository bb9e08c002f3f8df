import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { RADIUS, SPACING } from "@/constants/theme";
import { SECOND_MS } from "@/constants/time";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { createStylesHook } from "@/hooks/use-theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { TextButton } from "../TextButton";
import { Touchable, WIDE_PRESSED_SCALE } from "../Touchable";

export const RUNNING_BAR_HEIGHT = 64;

type RunningBarProps = PropsWithChildren<{
  icon: string;
  title: string;
  /** From 0 to 1. */
  progress?: number;
  action: { label: string; onPress(): void };
  onPress(): void;
}>;

/** The bottom bar for something that is running. `children` follow the title. */
export function RunningBar({
  icon,
  title,
  progress = 0,
  action,
  onPress,
  children,
}: RunningBarProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scaleX: withTiming(progress, {
          duration: SECOND_MS,
          easing: Easing.linear,
        }),
      },
    ],
  }));

  return (
    <View style={styles.bar}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.fill, fillStyle]}
      />
      <Touchable
        pressedScale={WIDE_PRESSED_SCALE}
        style={styles.content}
        onPress={onPress}
      >
        <Icon name={icon} size={18} color="text" />
        <View style={[styles.text, !isCompact && styles.wideText]}>
          <AppText
            variant="label"
            numberOfLines={1}
            style={!isCompact && styles.title}
          >
            {title}
          </AppText>
          {children}
        </View>
      </Touchable>
      <TextButton
        color="text"
        ignoresSecondTap
        accessibilityHint={title}
        style={styles.action}
        {...action}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: RUNNING_BAR_HEIGHT,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: colors.infoSurface,
  },
  fill: { transformOrigin: "left", backgroundColor: colors.progressFill },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1 },
  wideText: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  action: { paddingHorizontal: SPACING.lg },
}));
