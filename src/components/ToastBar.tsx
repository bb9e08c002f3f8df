import { useEffect } from "react";
import Animated, { FadeInDown } from "react-native-reanimated";
import { RADIUS, SPACING } from "@/constants/theme";
import { SECOND_MS } from "@/constants/time";
import { useOverlayActions, useToast } from "@/context/overlay-store";
import { usePlatform } from "@/context/services";
import { createStylesHook } from "@/hooks/use-theme";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

const MESSAGE_DURATION_MS = 5 * SECOND_MS;
const ACTION_DURATION_MS = 10 * SECOND_MS;

export function ToastBar() {
  const styles = useStyles();
  const toast = useToast();
  const { clock } = usePlatform();
  const { hideToast } = useOverlayActions();

  // A toast belongs to its screen, so an Undo cannot reach a later draft.
  useEffect(() => {
    if (!toast) return;
    const cancelTimeout = clock.setTimeout(
      () => hideToast(toast),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS
    );
    return () => {
      cancelTimeout();
      hideToast(toast);
    };
  }, [clock, hideToast, toast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      role="alert"
      aria-live="polite"
      style={styles.toast}
    >
      <AppText
        variant="smallBody"
        color="background"
        numberOfLines={4}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="inverseAccent"
          onPress={() => {
            hideToast(toast);
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
