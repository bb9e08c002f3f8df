import { useEffect, useRef } from "react";
import type { FlatList, ListRenderItemInfo } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { RunningBars } from "@/components/countdown/RunningBars";
import { IconButton } from "@/components/IconButton";
import { LoadingList } from "@/components/LoadingList";
import { Screen } from "@/components/Screen";
import { LoadErrorMessage } from "@/components/StateMessage";
import { EmptyTimerList } from "@/components/timers/EmptyTimerList";
import { TimerListBanners } from "@/components/timers/TimerListBanners";
import { TimerListHeader } from "@/components/timers/TimerListHeader";
import { TimerRow } from "@/components/timers/TimerRow";
import { GUTTER, RADIUS, SPACING } from "@/constants/theme";
import {
  useIsRunLogRequested,
  useLoadStatus,
  useSoundSources,
  useTimerIds,
  useTimerSelection,
} from "@/context/engine-state";
import { useEngine } from "@/context/services";
import { useDisplayContext } from "@/context/time-provider";
import { isCountdownRunning } from "@/engine/timers/countdown";
import type { ScreenProps } from "@/hooks/use-app-navigation";
import { useOpenTimerEditor } from "@/hooks/use-open-timer-editor";
import { useScrollToNewItem } from "@/hooks/use-scroll-to-new-item";
import { createStylesHook } from "@/hooks/use-theme";

const FLOATING_BUTTON_SIZE = 56;

const getKey = (timerId: string) => timerId;
const renderRow = ({ item }: ListRenderItemInfo<string>) => (
  <TimerRow timerId={item} />
);

export function TimerListScreen({ navigation }: ScreenProps<"TimerList">) {
  const styles = useStyles();
  const engine = useEngine();
  const { createTimer } = useOpenTimerEditor();
  const { nowMs } = useDisplayContext();
  const status = useLoadStatus("timers");
  const timerIds = useTimerIds();
  const countdowns = useTimerSelection((timers) =>
    timers.filter((timer) => isCountdownRunning(timer, nowMs))
  );
  const soundSource = useSoundSources().at(-1);
  const hasTimers = timerIds.length > 0;

  const listRef = useRef<FlatList<string>>(null);
  useScrollToNewItem(
    listRef,
    status === "ready" ? timerIds.length : null,
    "start"
  );

  // This screen is always mounted, so it answers a tap on a problem notification.
  const isRunLogRequested = useIsRunLogRequested();
  useEffect(() => {
    if (!isRunLogRequested) return;
    engine.clearRunLogRequest();
    navigation.navigate("RunLog", {});
  }, [engine, isRunLogRequested, navigation]);

  return (
    <Screen
      header={<TimerListHeader hasTimers={hasTimers} />}
      footer={
        (countdowns.length > 0 || soundSource) && (
          <RunningBars countdowns={countdowns} soundSource={soundSource} />
        )
      }
      floatingButton={
        hasTimers && (
          <IconButton
            icon="plus"
            label="New timer"
            color="onAccentFill"
            style={styles.floatingButton}
            onPress={() => createTimer()}
          />
        )
      }
    >
      {status === "loading" && <LoadingList rowHeight={148} />}
      {status === "error" && (
        <LoadErrorMessage subject="your timers" onRetry={engine.refreshState} />
      )}
      {status === "ready" && !hasTimers && <EmptyTimerList />}
      {hasTimers && (
        <Animated.FlatList
          ref={listRef}
          data={timerIds}
          keyExtractor={getKey}
          renderItem={renderRow}
          initialNumToRender={6}
          windowSize={7}
          skipEnteringExitingAnimations
          itemLayoutAnimation={LinearTransition}
          ListHeaderComponent={TimerListBanners}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: FLOATING_BUTTON_SIZE + SPACING.xl,
  },
  floatingButton: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
    // The ring keeps the button apart from the amber switches that scroll below it.
    outlineStyle: "solid",
    outlineWidth: SPACING.xs,
    outlineColor: colors.background,
  },
}));
