import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { Screen, screenStyles } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Section } from "@/components/Section";
import {
  TASK_APPEARANCES,
  TASK_GROUPS,
  type TaskGroup,
} from "@/components/tasks/task-appearance";
import { TaskIcon } from "@/components/tasks/TaskSummary";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/theme";
import { usePlatform } from "@/context/services";
import { useOpenTaskEditor } from "@/hooks/use-open-task-editor";
import { createTask, TASK_TYPES, type TaskType } from "@/tasks/task";

export function TaskPickerScreen() {
  return (
    <Screen header={<ScreenHeader title="Add task" />}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        {TASK_GROUPS.map((group) => (
          <TaskGroupSection key={group.title} group={group} />
        ))}
      </ScrollView>
    </Screen>
  );
}

function TaskGroupSection({ group }: { group: TaskGroup }) {
  const cards = TASK_TYPES.filter(
    (type) => TASK_APPEARANCES[type].group === group
  ).map((type) => <TaskTypeCard key={type} type={type} />);
  // In a group of odd size, the first card takes the whole row.
  const wideCardCount = cards.length % 2;

  return (
    <Section title={group.title}>
      {cards.slice(0, wideCardCount)}
      <Columns minColumnWidth={160}>{cards.slice(wideCardCount)}</Columns>
    </Section>
  );
}

function TaskTypeCard({ type }: { type: TaskType }) {
  const { generateId } = usePlatform();
  const openTaskEditor = useOpenTaskEditor();
  const { name, description } = TASK_APPEARANCES[type];

  return (
    <Touchable
      aria-label={name}
      accessibilityHint={description}
      onPress={() => openTaskEditor(createTask(type, generateId()))}
    >
      <Card style={styles.card}>
        <TaskIcon type={type} />
        <View style={styles.text}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="tertiary">
            {description}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
