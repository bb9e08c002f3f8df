import { useState } from "react";
import { Pressable } from "react-native";
import { ScaleDecorator } from "react-native-draggable-flatlist";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { type MenuItem, useOverlayActions } from "@/context/overlay-store";
import {
  useDraftTasks,
  useTimerEditorActions,
} from "@/context/timer-editor-store";
import { useOpenTaskEditor } from "@/hooks/use-open-task-editor";
import { createStylesHook } from "@/hooks/use-theme";
import { formatTaskTitle, type Task } from "@/tasks/task";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { TaskSummary } from "../tasks/TaskSummary";
import { Touchable, WIDE_PRESSED_SCALE } from "../Touchable";

type DraftTaskRowProps = {
  task: Task;
  isDragging: boolean;
  onDragStart(): void;
};

export function DraftTaskRow({
  task,
  isDragging,
  onDragStart,
}: DraftTaskRowProps) {
  const styles = useStyles();
  const tasks = useDraftTasks();
  const openTaskEditor = useOpenTaskEditor();
  const { moveTask, removeTask, upsertTask } = useTimerEditorActions();
  const { showMenu, showToast } = useOverlayActions();
  const [isSwiped, setIsSwiped] = useState(false);
  const index = tasks.indexOf(task);

  function deleteTask() {
    removeTask(task.id);
    showToast({
      message: "Task deleted.",
      action: { label: "Undo", onPress: () => upsertTask(task, index) },
    });
  }

  function openMenu() {
    const items: MenuItem[] = [];
    if (index > 0)
      items.push({
        icon: "arrow-up",
        label: "Move up",
        onPress: () => moveTask(index, index - 1),
      });
    if (index < tasks.length - 1)
      items.push({
        icon: "arrow-down",
        label: "Move down",
        onPress: () => moveTask(index, index + 1),
      });
    items.push({
      icon: "trash",
      label: "Delete",
      isDestructive: true,
      onPress: deleteTask,
    });
    showMenu({
      title: formatTaskTitle(task),
      message: `Task ${index + 1} of ${tasks.length}`,
      items,
    });
  }

  const renderDeleteButton = () => (
    <Touchable
      aria-label="Delete"
      aria-hidden={!isSwiped}
      style={styles.deleteButton}
      onPress={deleteTask}
    >
      <Icon name="trash" size={14} color="onDangerFill" />
      <AppText variant="smallLabel" color="onDangerFill">
        Delete
      </AppText>
    </Touchable>
  );

  return (
    <ScaleDecorator activeScale={1.03}>
      <Swipeable
        enabled={!isDragging}
        overshootRight={false}
        containerStyle={styles.row}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <Card style={[styles.card, isDragging && styles.draggedCard]}>
          <Touchable
            disabled={isSwiped}
            pressedScale={WIDE_PRESSED_SCALE}
            style={styles.summary}
            onPress={() => openTaskEditor(task)}
          >
            <TaskSummary task={task} style={styles.summaryContent} />
          </Touchable>
          <IconButton
            icon="ellipsis-vertical"
            label="Task actions"
            accessibilityHint={formatTaskTitle(task)}
            size={16}
            style={styles.menuButton}
            onPress={openMenu}
          />
          {/* TalkBack reorders through the menu. */}
          <Pressable
            aria-hidden
            focusable={false}
            style={styles.dragHandle}
            onPressIn={onDragStart}
          >
            <Icon name="grip-lines" color="tertiary" />
          </Pressable>
        </Card>
      </Swipeable>
    </ScaleDecorator>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { marginBottom: SPACING.sm, overflow: "visible" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: GUTTER,
  },
  draggedCard: {
    boxShadow: [
      { offsetX: 0, offsetY: 6, blurRadius: 16, color: colors.shadow },
    ],
  },
  summary: { flex: 1 },
  summaryContent: { paddingRight: 0 },
  menuButton: { marginHorizontal: -6 },
  dragHandle: {
    width: TOUCH_TARGET_SIZE,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  deleteButton: {
    minWidth: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    marginRight: GUTTER,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerFill,
  },
}));
