import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList, {
  type RenderItemParams,
} from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import { FadeIn } from "react-native-reanimated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { ErrorScrollArea } from "@/components/fields/ErrorScrollArea";
import { IconTile } from "@/components/IconTile";
import { ListItem } from "@/components/ListItem";
import { Notice } from "@/components/Notice";
import { PermissionNotice } from "@/components/permissions/PermissionNotice";
import { Screen, screenStyles } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Section } from "@/components/Section";
import { TaskCount } from "@/components/tasks/TaskCount";
import { TextButton } from "@/components/TextButton";
import { DraftTaskRow } from "@/components/timer-editor/DraftTaskRow";
import {
  FireTimePreview,
  PREVIEW_FIRE_TIME_COUNT,
} from "@/components/timer-editor/FireTimePreview";
import { NameField } from "@/components/timer-editor/NameField";
import { ScheduleSection } from "@/components/timer-editor/ScheduleSection";
import { MAX_TASK_COUNT } from "@/constants/limits";
import { GUTTER, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useTimer } from "@/context/engine-state";
import {
  useDraftId,
  useDraftTasks,
  useTimerEditorActions,
} from "@/context/timer-editor-store";
import { TASK_LIMIT_MESSAGE } from "@/engine/timers/apply-draft";
import { type ScreenProps, useAppNavigation } from "@/hooks/use-app-navigation";
import { useSaveTimer } from "@/hooks/use-save-timer";
import { useScrollToNewItem } from "@/hooks/use-scroll-to-new-item";
import type { Task } from "@/tasks/task";

/** Limits the drag gesture to the column of handles, so it never competes with scrolling elsewhere. */
const DRAG_AREA = { right: 0, width: GUTTER + TOUCH_TARGET_SIZE };

const getKey = (task: Task) => task.id;
const renderRow = ({ item, isActive, drag }: RenderItemParams<Task>) => (
  <DraftTaskRow task={item} isDragging={isActive} onDragStart={drag} />
);

export function TimerEditorScreen({
  navigation,
  route: {
    params: { notice },
  },
}: ScreenProps<"TimerEditor">) {
  const timerId = useDraftId();
  const tasks = useDraftTasks();
  const { moveTask } = useTimerEditorActions();
  const listRef = useRef<FlatList<Task>>(null);
  const [isNewTimer] = useState(useTimer(timerId) === undefined);
  const [rejectedSaveCount, setRejectedSaveCount] = useState(0);
  const showsErrors = rejectedSaveCount > 0;

  useScrollToNewItem(listRef, tasks.length, "end");

  return (
    <Screen
      header={
        <ScreenHeader
          title={isNewTimer ? "New timer" : "Edit timer"}
          action={
            !isNewTimer && (
              <TextButton
                label="Runs"
                onPress={() => navigation.navigate("RunLog", { timerId })}
              />
            )
          }
        />
      }
      footer={
        <Footer onInvalid={() => setRejectedSaveCount(rejectedSaveCount + 1)} />
      }
    >
      <DraggableFlatList
        ref={listRef}
        data={tasks}
        keyExtractor={getKey}
        renderItem={renderRow}
        initialNumToRender={MAX_TASK_COUNT}
        itemEnteringAnimation={FadeIn}
        activationDistance={10}
        dragHitSlop={DRAG_AREA}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        onDragEnd={({ from, to }) => moveTask(from, to)}
        ListHeaderComponent={
          <ErrorScrollArea
            rejectedSubmitCount={rejectedSaveCount}
            scrollToOffset={(offset) =>
              listRef.current?.scrollToOffset({ offset })
            }
            style={[screenStyles.content, styles.form]}
          >
            {notice !== undefined && <Notice tone="accent" message={notice} />}
            <NameField showsError={showsErrors} />
            <ScheduleSection showsErrors={showsErrors} />
            <Section title={`Next ${PREVIEW_FIRE_TIME_COUNT} fire times`}>
              <PermissionNotice names={["exactAlarms"]} />
              <FireTimePreview />
            </Section>
            <Section
              title="Tasks"
              accessory={tasks.length > 0 && <TaskCount tasks={tasks} />}
            />
          </ErrorScrollArea>
        }
        ListFooterComponent={
          <View style={[screenStyles.content, styles.listFooter]}>
            {tasks.length > 0 ?
              <AddTaskButton />
            : <Card>
                <ListItem
                  leading={<IconTile icon="list-check" />}
                  title="No tasks yet"
                  subtitle="Add one to switch this timer on."
                />
              </Card>
            }
          </View>
        }
      />
    </Screen>
  );
}

/** Offers Add task beside Save until there is a task, since the list starts off screen. */
function Footer({ onInvalid }: { onInvalid(): void }) {
  const hasTasks = useDraftTasks().length > 0;
  const { saveTimer, isSaving, saveError } = useSaveTimer(onInvalid);

  return (
    <>
      {saveError !== null && <Notice tone="error" message={saveError} />}
      <Columns>
        {!hasTasks && <AddTaskButton />}
        <Button
          label="Save"
          ignoresSecondTap
          isBusy={isSaving}
          onPress={saveTimer}
        />
      </Columns>
    </>
  );
}

function AddTaskButton() {
  const navigation = useAppNavigation();
  if (useDraftTasks().length >= MAX_TASK_COUNT)
    return <Notice tone="info" message={TASK_LIMIT_MESSAGE} />;
  return (
    <Button
      label="Add task"
      icon="plus"
      variant="secondary"
      onPress={() => navigation.navigate("TaskPicker")}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // Leaves room for the Undo toast below Add task.
  listFooter: { paddingBottom: 80 },
  form: { paddingBottom: SPACING.sm },
});
