import type { Task } from "@/tasks/task";
import { createStoreContext } from "./store-context";

type TaskEditorState = {
  initialTask: Task | null;
  task: Task | null;
  actions: {
    startEdit(task: Task): void;
    setTask(task: Task): void;
  };
};

/** Shared by the task editor and the contact and app pickers that it opens. */
const [TaskEditorProvider, useEditorState] =
  createStoreContext<TaskEditorState>("TaskEditorStore", (set) => ({
    initialTask: null,
    task: null,
    actions: {
      startEdit: (task) => set({ initialTask: task, task }),
      setTask: (task) => set({ task }),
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
