import { MAX_TIMER_COUNT } from "@/constants/limits";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine, usePlatform } from "@/context/services";
import { useTimerEditorActions } from "@/context/timer-editor-store";
import { extractTimerDraft, type Timer, type TimerDraft } from "@/db/timer";
import { readTimeContext } from "@/engine/time-context";
import { TIMER_LIMIT_MESSAGE } from "@/engine/timers/upsert-timer";
import {
  convertToForm,
  createDefaultScheduleForm,
} from "@/schedule/schedule-form";
import { useAppNavigation } from "./use-app-navigation";

/** The content of a timer that is not stored yet. */
export type TimerTemplate = Omit<TimerDraft, "id">;

export function useOpenTimerEditor() {
  const engine = useEngine();
  const platform = usePlatform();
  const navigation = useAppNavigation();
  const { startEdit } = useTimerEditorActions();
  const { showToast } = useOverlayActions();

  function openEditor(
    id: string,
    { name = "", tasks = [], schedule }: Partial<TimerTemplate>,
    notice?: string
  ) {
    const defaults = createDefaultScheduleForm(readTimeContext(platform));
    startEdit(
      { id, name, tasks },
      schedule ? convertToForm(schedule, defaults) : defaults
    );
    navigation.navigate("TimerEditor", { notice });
  }

  return {
    editTimer: (timer: Timer, notice?: string) =>
      openEditor(timer.id, extractTimerDraft(timer), notice),

    /** The timer and its tasks get new ids. Nothing is stored until Save. */
    createTimer(template?: TimerTemplate) {
      if (engine.state.timers.getState().items.length >= MAX_TIMER_COUNT) {
        return showToast({ message: TIMER_LIMIT_MESSAGE });
      }
      const tasks = template?.tasks.map((task) => ({
        ...task,
        id: platform.generateId(),
      }));
      openEditor(platform.generateId(), { ...template, tasks });
    },
  };
}
