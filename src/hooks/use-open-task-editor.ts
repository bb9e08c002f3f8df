import { useTaskEditorActions } from "@/context/task-editor-store";
import type { Task } from "@/tasks/task";
import { useAppNavigation } from "./use-app-navigation";

export function useOpenTaskEditor(): (task: Task) => void {
  const navigation = useAppNavigation();
  const { startEdit } = useTaskEditorActions();

  return function openTaskEditor(task) {
    startEdit(task);
    navigation.navigate("TaskEditor");
  };
}
