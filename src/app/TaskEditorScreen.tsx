import { useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { ErrorScrollArea } from "@/components/fields/ErrorScrollArea";
import { Notice } from "@/components/Notice";
import { PermissionNotice } from "@/components/permissions/PermissionNotice";
import { OUTCOME_APPEARANCES } from "@/components/run-log/outcome-appearance";
import { Screen, screenStyles } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { TASK_APPEARANCES } from "@/components/tasks/task-appearance";
import { TaskForm } from "@/components/tasks/TaskForm";
import { useOverlayActions } from "@/context/overlay-store";
import {
  useEditedTask,
  useIsTaskChanged,
  useTaskEditorActions,
} from "@/context/task-editor-store";
import { useTimerEditorActions } from "@/context/timer-editor-store";
import type { TaskOutcome } from "@/engine/runs/run-entries";
import type { ScreenProps } from "@/hooks/use-app-navigation";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useTaskTest } from "@/hooks/use-task-test";
import { formatRecipients } from "@/tasks/group-sms";
import {
  getTaskPermissions,
  normalizeTask,
  type Task,
  validateTask,
} from "@/tasks/task";
import { getFirstError } from "@/utils/validation";

/** A result can list 50 phone numbers, and must not push the form off screen. */
const MAX_RESULT_HEIGHT = 160;

export function TaskEditorScreen({ navigation }: ScreenProps<"TaskEditor">) {
  const task = useEditedTask();
  const { updateParams } = useTaskEditorActions();
  const { upsertTask } = useTimerEditorActions();
  const { showConfirmation } = useOverlayActions();
  const { isActive, outcome, startTest, stopTest, clearOutcome } =
    useTaskTest();
  const disableGuard = useDiscardGuard(useIsTaskChanged(), "task");
  const scrollViewRef = useRef<ScrollView>(null);
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);

  // The request for the permission that a test lacked may be outside the viewport.
  useEffect(() => {
    if (outcome?.missingPermission) scrollViewRef.current?.scrollToEnd();
  }, [outcome]);

  function submitTask(onValid: (validTask: Task) => void) {
    if (getFirstError(validateTask(task)))
      setRejectedSubmitCount(rejectedSubmitCount + 1);
    else onValid(normalizeTask(task));
  }

  function confirmTest(validTask: Task) {
    if (validTask.type !== "groupSms") return startTest(validTask);
    showConfirmation({
      title: "Send this text now?",
      message: `A test sends a real text to ${formatRecipients(validTask.params.recipients)}.`,
      confirmLabel: "Send",
      onConfirm: () => startTest(validTask),
    });
  }

  function commitTask(validTask: Task) {
    upsertTask(validTask);
    disableGuard();
    navigation.popTo("TimerEditor", {});
  }

  function changeParams(changes: Partial<Task["params"]>) {
    if (!isActive) clearOutcome();
    updateParams(task, changes);
  }

  return (
    <Screen
      header={<ScreenHeader title={TASK_APPEARANCES[task.type].name} />}
      footer={
        <>
          {outcome && <TestResult outcome={outcome} />}
          <Columns>
            {isActive && outcome ?
              <Button
                label="Stop"
                icon="stop"
                variant="secondary"
                onPress={stopTest}
              />
            : <Button
                label="Test"
                icon="play"
                variant="secondary"
                isBusy={isActive}
                onPress={() => submitTask(confirmTest)}
              />
            }
            <Button label="Done" onPress={() => submitTask(commitTask)} />
          </Columns>
        </>
      }
    >
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <ErrorScrollArea
          rejectedSubmitCount={rejectedSubmitCount}
          scrollToOffset={(y) => scrollViewRef.current?.scrollTo({ y })}
          style={screenStyles.content}
        >
          <TaskForm
            task={task}
            errors={rejectedSubmitCount > 0 ? validateTask(task) : {}}
            onChange={changeParams}
          />
          <PermissionNotice names={getTaskPermissions(task)} />
        </ErrorScrollArea>
      </ScrollView>
    </Screen>
  );
}

function TestResult({
  outcome: { status, message },
}: {
  outcome: TaskOutcome;
}) {
  return (
    <ScrollView style={{ maxHeight: MAX_RESULT_HEIGHT }}>
      <Notice
        tone={OUTCOME_APPEARANCES[status].tone}
        title={status === "ok" ? "Test OK" : `Test ${status}`}
        message={message}
      />
    </ScrollView>
  );
}
