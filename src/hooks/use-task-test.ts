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
  const [activeTest, setActiveTest] = useState<{
    task: Task;
    execution: Execution;
  } | null>(null);
  const [outcome, setOutcome] = useState<TaskOutcome | null>(null);

  useEffect(() => activeTest?.execution.stop, [activeTest]);

  async function startTest(task: Task) {
    setOutcome(null);
    const test = {
      task,
      execution: engine.testTask({ task, timerName, onResult: setOutcome }),
    };
    setActiveTest(test);
    await test.execution.completion;
    setActiveTest((current) => (current === test ? null : current));
  }

  return {
    /** The task under test, until its sound or vibration has ended too. */
    activeTask: activeTest?.task ?? null,
    outcome,
    startTest,
    stopTest: () => activeTest?.execution.stop(),
    clearOutcome: () => setOutcome(null),
  };
}
