import type { StyleProp, ViewStyle } from "react-native";
import {
  formatTaskSummary,
  formatTaskTitle,
  type Task,
  type TaskType,
} from "@/tasks/task";
import { IconTile } from "../IconTile";
import { ListItem } from "../ListItem";
import { TASK_APPEARANCES } from "./task-appearance";

export function TaskIcon({ type }: { type: TaskType }) {
  const { icon, group } = TASK_APPEARANCES[type];
  return <IconTile icon={icon} tone={group.tone} />;
}

export function TaskSummary({
  task,
  style,
}: {
  task: Task;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <ListItem
      leading={<TaskIcon type={task.type} />}
      title={formatTaskTitle(task)}
      subtitle={formatTaskSummary(task)}
      subtitleLineCount={1}
      style={style}
    />
  );
}
