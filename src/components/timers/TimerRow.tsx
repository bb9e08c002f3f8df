import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { SPACING } from "@/constants/theme";
import { useTimer } from "@/context/engine-state";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine } from "@/context/services";
import type { Timer } from "@/db/timer";
import { EditRequiredError } from "@/engine/timers/enable-timer";
import { useOpenTimerEditor } from "@/hooks/use-open-timer-editor";
import { useTimerMenu } from "@/hooks/use-timer-menu";
import { IconButton } from "../IconButton";
import { Toggle } from "../Toggle";
import { Touchable, WIDE_PRESSED_SCALE } from "../Touchable";
import { TimerCard } from "./TimerCard";

/** Subscribes to its own timer, so a change to one timer renders one row. */
export const TimerRow = memo(function TimerRow({
  timerId,
}: {
  timerId: string;
}) {
  const timer = useTimer(timerId);
  return timer && <TimerControls timer={timer} />;
});

// The switch and the menu button lie over the card, so TalkBack reaches each on its own.
function TimerControls({ timer }: { timer: Timer }) {
  const engine = useEngine();
  const { showError } = useOverlayActions();
  const { editTimer } = useOpenTimerEditor();
  const openMenu = useTimerMenu(timer);

  function setEnabled(isEnabled: boolean) {
    engine.setTimerEnabled(timer.id, isEnabled).catch((error: unknown) => {
      if (error instanceof EditRequiredError) editTimer(timer, error.message);
      else showError(error);
    });
  }

  return (
    <Animated.View entering={FadeIn} exiting={FadeOut}>
      <Touchable
        pressedScale={WIDE_PRESSED_SCALE}
        onPress={() => editTimer(timer)}
        onLongPress={openMenu}
      >
        <TimerCard timer={timer} />
      </Touchable>
      <Toggle
        label={timer.name}
        isOn={timer.enabled}
        style={styles.toggle}
        onChange={setEnabled}
      />
      <IconButton
        icon="ellipsis-vertical"
        label="More actions"
        accessibilityHint={`For ${timer.name}`}
        size={16}
        style={styles.menuButton}
        onPress={openMenu}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    position: "absolute",
    top: SPACING.xl,
    right: 0,
    paddingHorizontal: SPACING.lg,
  },
  menuButton: { position: "absolute", right: 0, bottom: 1 },
});
