import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { SPACING, TONES } from "@/constants/theme";
import type { TaskType } from "@/tasks/task";
import { Card } from "../Card";
import { Glow } from "../Glow";
import { TASK_APPEARANCES } from "./task-appearance";

/** The card at the top of a task's editor that shows what the task will do. */
export function PreviewCard({
  type,
  children,
}: PropsWithChildren<{ type: TaskType }>) {
  return (
    <Card style={styles.card}>
      <Glow color={TONES[TASK_APPEARANCES[type].group.tone].surface} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    overflow: "hidden",
    paddingHorizontal: SPACING.lg,
    paddingVertical: 20,
  },
});
