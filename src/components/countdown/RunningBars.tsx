import { FlatList, StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine } from "@/context/services";
import type { Timer } from "@/db/timer";
import type { RunContext } from "@/engine/runs/run-tasks";
import {
  type CountdownInterval,
  getCountdownInterval,
} from "@/engine/timers/countdown";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useCountdown } from "@/hooks/use-countdown";
import { formatDigitalDuration } from "@/schedule/format-duration";
import { Figure } from "../Figure";
import { RUNNING_BAR_HEIGHT, RunningBar } from "./RunningBar";

type RunningBarsProps = {
  countdowns: Timer[];
  soundSource: RunContext | undefined;
};

export function RunningBars({ countdowns, soundSource }: RunningBarsProps) {
  return (
    <FlatList
      data={countdowns}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={soundSource && <SoundBar source={soundSource} />}
      renderItem={({ item: timer }) => {
        const interval = getCountdownInterval(timer);
        return interval && <CountdownBar timer={timer} interval={interval} />;
      }}
    />
  );
}

function CountdownBar({
  timer,
  interval,
}: {
  timer: Timer;
  interval: CountdownInterval;
}) {
  const engine = useEngine();
  const navigation = useAppNavigation();
  const { showError } = useOverlayActions();
  const { remainingSeconds, remainingFraction } = useCountdown(interval);

  return (
    <RunningBar
      icon="hourglass-half"
      title={timer.name}
      progress={1 - remainingFraction}
      action={{
        label: "Cancel",
        onPress: () => engine.setTimerEnabled(timer.id, false).catch(showError),
      }}
      onPress={() => navigation.navigate("Countdown", { timerId: timer.id })}
    >
      <Figure value={formatDigitalDuration(remainingSeconds)} size="small" />
    </RunningBar>
  );
}

function SoundBar({ source: { timerId, timerName } }: { source: RunContext }) {
  const engine = useEngine();
  const navigation = useAppNavigation();

  return (
    <RunningBar
      icon="volume-high"
      title={timerName}
      action={{ label: "Stop", onPress: engine.stopAllSounds }}
      onPress={() => navigation.navigate("RunLog", { timerId })}
    />
  );
}

const styles = StyleSheet.create({
  // Part of a third bar shows that the list scrolls.
  list: { flexGrow: 0, maxHeight: RUNNING_BAR_HEIGHT * 2.6 },
  content: { gap: SPACING.sm },
});
