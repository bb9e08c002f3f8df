import type { Task, TaskParams, TaskType } from "@/tasks/task";
import { createStoreContext } from "./store-context";

type TaskEditorState = {
  initialTask: Task | null;
  task: Task | null;
  actions: {
    startEdit(task: Task): void;
    /** Merges into the current state. A picker that answers after `task` was left is ignored. */
    updateParams<Type extends TaskType>(
      task: Task<Type>,
      changes: Partial<TaskParams<Type>>
    ): void;
  };
};

function mergeParams<Type extends TaskType>(
  task: Task<Type>,
  changes: object
): Task<Type> {
  return { ...task, params: { ...task.params, ...changes } };
}

/** Shared by the task editor and the contact and app pickers that it opens. */
const [TaskEditorProvider, useEditorState] =
  createStoreContext<TaskEditorState>("TaskEditorStore", (set) => ({
    initialTask: null,
    task: null,
    actions: {
      startEdit: (task) => set({ initialTask: task, task }),
      updateParams: ({ id }, changes) =>
        set(({ task }) => ({
          task: task?.id === id ? mergeParams(task, changes) : task,
        })),
    },
  }));

export { TaskEditorProvider };
export const useTaskEditorActions = () =>
  useEditorState((state) => state.actions);

export const useIsTaskChanged = () =>
  useEditorState(
    ({ task, initialTask }) =>
      JSON.stringify(task) !== JSON.stringify(initialTask)
  );

export function useEditedTask(): Task {
  const task = useEditorState((state) => state.task);
  if (!task)
    throw new Error("startEdit must be called before the task editor opens");
  return task;
}
