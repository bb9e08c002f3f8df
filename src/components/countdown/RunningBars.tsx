import { FlatList, StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { useEngine } from "@/context/services";
import type { Timer } from "@/db/timer";
import type { RunContext } from "@/engine/runs/run-tasks";
import {
  type CountdownInterval,
  getCountdownInterval,
} from "@/engine/timers/countdown";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useCancelCountdown } from "@/hooks/use-cancel-countdown";
import { useCountdown } from "@/hooks/use-countdown";
import { formatDigitalDuration } from "@/schedule/format-duration";
import { Figure } from "../Figure";
import { RUNNING_BAR_HEIGHT, RunningBar } from "./RunningBar";

type RunningBarsProps = {
  countdowns: Timer[];
  soundSource: RunContext | undefined;
};

export function RunningBars({ countdowns, soundSource }: RunningBarsProps) {
  const bars = countdowns
    .flatMap((timer) => {
      const interval = getCountdownInterval(timer);
      return interval ? { key: timer.id, timer, interval } : [];
    })
    .sort((a, b) => a.interval.endMs - b.interval.endMs);

  return (
    <FlatList
      data={bars}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={soundSource && <SoundBar source={soundSource} />}
      renderItem={({ item }) => (
        <CountdownBar timer={item.timer} interval={item.interval} />
      )}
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
  const navigation = useAppNavigation();
  const cancelCountdown = useCancelCountdown();
  const { remainingSeconds, remainingFraction } = useCountdown(interval);

  return (
    <RunningBar
      icon="hourglass-half"
      title={timer.name}
      progress={1 - remainingFraction}
      action={{
        label: "Cancel",
        onPress: () => cancelCountdown(timer),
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
