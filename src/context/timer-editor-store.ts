import type { TimerDraft } from "@/db/timer";
import { convertToSchedule, type ScheduleForm } from "@/schedule/schedule-form";
import type { Task } from "@/tasks/task";
import { createStoreContext } from "./store-context";

type TimerEdit = {
  initialDraft: TimerDraft;
  /** Its `schedule` is derived from `form`, and keeps its identity until `form` changes. */
  draft: TimerDraft;
  form: ScheduleForm;
};

type TimerEditorState = {
  edit: TimerEdit | null;
  actions: {
    startEdit(timer: Omit<TimerDraft, "schedule">, form: ScheduleForm): void;
    getDraft(): TimerDraft;
    setName(name: string): void;
    updateForm(changes: Partial<ScheduleForm>): void;
    /** Replaces the task with the same id, or else inserts `task` at `index`, by default last. */
    upsertTask(task: Task, index?: number): void;
    removeTask(taskId: string): void;
    moveTask(fromIndex: number, toIndex: number): void;
  };
};

function getEdit({ edit }: TimerEditorState): TimerEdit {
  if (!edit)
    throw new Error("startEdit must be called before the timer editor opens");
  return edit;
}

const [TimerEditorProvider, useEditorState] =
  createStoreContext<TimerEditorState>("TimerEditorStore", (set, get) => {
    const getDraft = () => getEdit(get()).draft;

    function updateDraft(
      changes: Partial<TimerDraft>,
      form = getEdit(get()).form
    ) {
      set({
        edit: { ...getEdit(get()), form, draft: { ...getDraft(), ...changes } },
      });
    }

    return {
      edit: null,
      actions: {
        getDraft,
        startEdit({ id, name, tasks }, form) {
          const draft = { id, name, tasks, schedule: convertToSchedule(form) };
          set({ edit: { initialDraft: draft, draft, form } });
        },
        setName: (name) => updateDraft({ name }),
        updateForm(changes) {
          const form = { ...getEdit(get()).form, ...changes };
          updateDraft({ schedule: convertToSchedule(form) }, form);
        },
        upsertTask(task, index = Infinity) {
          const tasks = getDraft().tasks.map((item) =>
            item.id === task.id ? task : item
          );
          if (!tasks.includes(task)) tasks.splice(index, 0, task);
          updateDraft({ tasks });
        },
        removeTask: (taskId) =>
          updateDraft({
            tasks: getDraft().tasks.filter(({ id }) => id !== taskId),
          }),
        moveTask(fromIndex, toIndex) {
          const tasks = [...getDraft().tasks];
          tasks.splice(toIndex, 0, ...tasks.splice(fromIndex, 1));
          updateDraft({ tasks });
        },
      },
    };
  });

export { TimerEditorProvider };
export const useTimerEditorActions = () =>
  useEditorState((state) => state.actions);
export const useDraftId = () =>
  useEditorState((state) => getEdit(state).draft.id);
export const useDraftName = () =>
  useEditorState((state) => getEdit(state).draft.name);
export const useDraftSchedule = () =>
  useEditorState((state) => getEdit(state).draft.schedule);
export const useDraftTasks = () =>
  useEditorState((state) => getEdit(state).draft.tasks);
export const useScheduleForm = () =>
  useEditorState((state) => getEdit(state).form);

/** The name that previews and tests show, also before the user has typed one. */
export const useDraftDisplayName = () => useDraftName().trim() || "Your timer";

export const useIsDraftChanged = () =>
  useEditorState((state) => {
    const { draft, initialDraft } = getEdit(state);
    return JSON.stringify(draft) !== JSON.stringify(initialDraft);
  });
