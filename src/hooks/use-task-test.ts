import { useEffect, useState } from "react";
import { useEngine } from "@/context/services";
import { useDraftDisplayName } from "@/context/timer-editor-store";
import type { TaskOutcome } from "@/engine/runs/run-entries";
import type { Execution } from "@/engine/runs/task-executor";
import type { Task } from "@/tasks/task";

/** Runs one task at a time outside any timer. Unmounting stops its sound. */
export function useTaskTest() {
  const engine = useEngine();
  const timerName = useDraftDisplayName();
  const [execution, setExecution] = useState<Execution | null>(null);
  const [outcome, setOutcome] = useState<TaskOutcome | null>(null);

  useEffect(() => execution?.stop, [execution]);

  async function startTest(task: Task) {
    setOutcome(null);
    const newExecution = engine.testTask({
      task,
      timerName,
      onResult: setOutcome,
    });
    setExecution(newExecution);
    await newExecution.completion;
    setExecution((current) => (current === newExecution ? null : current));
  }

  return {
    /** True until the test's sound or vibration has ended too. */
    isActive: execution !== null,
    outcome,
    startTest,
    stopTest: () => execution?.stop(),
    clearOutcome: () => setOutcome(null),
  };
}
