import { useOverlayActions } from "@/context/overlay-store";
import { useTaskEditorActions } from "@/context/task-editor-store";
import type { Task } from "@/tasks/task";
import { useAppNavigation } from "./use-app-navigation";

export function useOpenTaskEditor(): (task: Task) => void {
  const navigation = useAppNavigation();
  const { startEdit } = useTaskEditorActions();
  const { hideToast } = useOverlayActions();

  return function openTaskEditor(task) {
    startEdit(task);
    hideToast();
    navigation.navigate("TaskEditor");
  };
}
