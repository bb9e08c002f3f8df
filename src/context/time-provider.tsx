import { type PropsWithChildren, useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { shallow } from "zustand/vanilla/shallow";
import { MINUTE_MS } from "@/constants/time";
import type { Platform } from "@/platform/platform";
import type { DisplayContext } from "@/schedule/format-date-time";
import { createRequiredContext } from "./required-context";
import { useEngine, usePlatform } from "./services";

type TimeState = DisplayContext & {
  firstWeekday: number;
  /** `timeZone` keeps its identity, so this is what reveals a zone change. */
  utcOffsetMs: number;
};

const [TimeStoreContext, useTimeStore] =
  createRequiredContext<StoreApi<TimeState>>("TimeStoreContext");

function readTimeState({
  clock,
  timeZone,
  getCalendarSettings,
}: Platform): TimeState {
  const nowMs = Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS;
  return {
    nowMs,
    timeZone,
    utcOffsetMs: timeZone.getUtcOffsetMs(nowMs),
    ...getCalendarSettings(),
  };
}

/** Publishes the current minute. It ticks only while one of the app's activities is resumed. */
export function TimeProvider({ children }: PropsWithChildren) {
  const engine = useEngine();
  const platform = usePlatform();
  const [store] = useState(() => createStore(() => readTimeState(platform)));

  useEffect(() => {
    const { activities, clock } = platform;
    let cancelTick = () => {};

    function updateTime() {
      const state = readTimeState(platform);
      if (!shallow(state, store.getState())) store.setState(state);

      cancelTick();
      if (activities.getResumedActivity() === null) return;
      cancelTick = clock.setTimeout(
        updateTime,
        state.nowMs + MINUTE_MS - clock.getNowMs()
      );
    }

    updateTime();
    const unsubscribeFromSteps = engine.state.stepCount.subscribe(updateTime);
    const unsubscribeFromActivities =
      activities.onResumedActivityChange(updateTime);
    return () => {
      cancelTick();
      unsubscribeFromSteps();
      unsubscribeFromActivities();
    };
  }, [engine, platform, store]);

  return <TimeStoreContext value={store}>{children}</TimeStoreContext>;
}

/** `nowMs` is the start of the current minute. */
export const useDisplayContext = (): DisplayContext => useStore(useTimeStore());
export const useUses24HourClock = () =>
  useStore(useTimeStore(), (state) => state.uses24HourClock);
export const useFirstWeekday = () =>
  useStore(useTimeStore(), (state) => state.firstWeekday);
