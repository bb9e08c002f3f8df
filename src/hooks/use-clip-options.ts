import { useClips, useTimerSelection } from "@/context/engine-state";
import {
  useDraftDisplayName,
  useDraftId,
  useDraftTasks,
} from "@/context/timer-editor-store";
import type { Clip } from "@/db/clip";
import type { Task } from "@/tasks/task";

export type ClipOption = {
  clipId: string;
  /** Absent for a clip that a record task has yet to make. */
  clip?: Clip;
  /** The timers that play or record this clip, the one being edited included. */
  timerNames: string[];
};

/** Returns the stored clips, followed by those that record tasks will make. */
export function useClipOptions(): ClipOption[] {
  const clips = useClips();
  const draft = {
    id: useDraftId(),
    name: useDraftDisplayName(),
    tasks: useDraftTasks(),
  };
  const timers: (typeof draft)[] = [
    ...useTimerSelection((storedTimers) => storedTimers),
    draft,
  ];

  const usages = timers.flatMap((timer) =>
    timer.tasks.flatMap((task: Task) =>
      task.type === "recordPlay" ? { timer, ...task.params } : []
    )
  );
  const plannedClipIds = usages
    .filter(({ action }) => action === "record")
    .map(({ clipId }) => clipId);

  return [...new Set([...clips.map(({ id }) => id), ...plannedClipIds])].map(
    (clipId) => {
      const namesByTimerId = new Map(
        usages
          .filter((usage) => usage.clipId === clipId)
          .map(({ timer }) => [timer.id, timer.name])
      );
      return {
        clipId,
        clip: clips.find(({ id }) => id === clipId),
        timerNames: [...namesByTimerId.values()],
      };
    }
  );
}
