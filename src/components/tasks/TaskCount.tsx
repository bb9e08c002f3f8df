import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import type { Task } from "@/tasks/task";
import { formatCount } from "@/utils/text";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { TASK_APPEARANCES } from "./task-appearance";

const MAX_ICON_COUNT = 3;
const ICON_SIZE = 26;

/** The icons of the first tasks, and how many there are. */
export function TaskCount({ tasks }: { tasks: Task[] }) {
  return (
    <View style={styles.row}>
      {tasks.slice(0, MAX_ICON_COUNT).map(({ id, type }) => (
        <IconTile
          key={id}
          icon={TASK_APPEARANCES[type].icon}
          size={ICON_SIZE}
        />
      ))}
      <AppText
        variant="caption"
        color="tertiary"
        style={tasks.length > 0 && styles.count}
      >
        {tasks.length === 0 ? "No tasks" : formatCount(tasks.length, "task")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ICON_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  count: { marginLeft: SPACING.xs },
});
